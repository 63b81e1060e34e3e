import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { addDays } from '../../../domain/calendar';
import { dumpDatabase } from '../../support/dump';
import { serverForFile } from '../../support/shared-server';
import { pasted, preview, rowsOf, runBatch, society, upload, xlsx } from '../../support/sheets';

const server = await serverForFile();
const HEADER = ['Name', 'Mobile', 'Flat', 'Amount'];
const statuses = async (merchant, batch) =>
  (await rowsOf(merchant, batch)).map((row) => row.problem?.code ?? row.status);

test('240 flats with titles, a total and three bad lines become 237 sent mandates', async () => {
  const merchant = await server.merchant({ business: { category: 'housing_society' } });
  const cells = society(240);
  cells[10][2] = '9.88E+09';
  cells[20][3] = 'ask';
  cells[30][1] = '';
  const batch = await preview(
    merchant,
    xlsx([['Shanti Society'], [], ...cells, ['Total', '', '', 597_500]]),
  );

  expect(batch).toMatchObject({
    status: 'preview',
    counts: { ready: 237, problem: 3, left_out: 1 },
    totalPaise: 237 * 2500_00,
    sheetTotalPaise: 597_500_00,
  });
  expect(await rowsOf(merchant, batch, 'problem')).toMatchObject([
    { line: 13, problem: { field: 'mobile', code: 'mobile_rounded' } },
    { line: 23, problem: { field: 'amountPaise', code: 'invalid_amount' } },
    { line: 33, problem: { field: 'name', code: 'required' } },
  ]);
  expect(await merchant.list('/customers')).toEqual([]);

  expect(await runBatch(merchant, batch)).toMatchObject({
    counts: { done: 237, ready: 0, failed: 0 },
    totalPaise: 237 * 2500_00,
    approvals: { approved: 0, waiting: 237, ended: 0 },
  });
  expect(await merchant.list('/mandates?status=pending_authorisation')).toHaveLength(237);
  const [first] = await rowsOf(merchant, batch);
  expect(await merchant.mandate(first.mandateId)).toMatchObject({
    customerName: 'Owner 1',
    customerMobile: '9800000001',
    label: 'A-101',
    purpose: 'rent_maintenance',
    amountPaise: 2500_00,
    startDate: first.values.startDate,
    totalDebits: 12,
  });
});

test('two flats are one customer, brothers are two, and a second import makes nothing', async () => {
  const merchant = await server.merchant();
  const file = pasted([
    HEADER,
    ['Asha Verma', '98765 43210', 'A-1', 2500],
    ['ASHA  VERMA', '+919876543210', 'A-2', 2500],
    ['Ravi', '9811111111', '', 900],
    ['Kavi', '9811111111', '', 900],
    ['Meena', '9822222222', 'A-3', ''],
    ['Asha Verma', '9876543210', 'a 1', 2500],
  ]);
  const [batch, twin] = [await preview(merchant, file), await preview(merchant, file)];
  expect(batch).toMatchObject({ customersAlone: 1, totalPaise: 6800_00 });
  await merchant.post(`/batches/${batch.id}/start`);
  expect(await runBatch(merchant, twin)).toMatchObject({ counts: { exists: 5, done: 0 } });
  await runBatch(merchant, batch);

  const again = await preview(merchant, file.replace('ASHA  VERMA', 'Verma Asha'));
  expect(await statuses(merchant, again)).toEqual([...Array(5).fill('exists'), 'duplicate_row']);
  expect(await merchant.list('/customers')).toHaveLength(4);
  expect(await merchant.list('/mandates')).toHaveLength(4);
});

test('the merchant chooses the amount, sets defaults, and mends or leaves out rows', async () => {
  const merchant = await server.merchant();
  const batch = await preview(
    merchant,
    'Name,Mobile,Aadhaar,Fee,Balance\nAsha,98765,234567890123,900,50\nRavi,9811111111,,800,60\nKavi,9822222222,,,',
  );
  const path = `/batches/${batch.id}`;
  expect(batch.questions).toEqual([{ field: 'amountPaise', columns: [3, 4] }]);
  expect((await merchant.call('POST', `${path}/start`)).body.code).toBe('column_needed');
  expect((await merchant.get(`${path}/cells`)).rows[1].cells[3]).toBe('800');

  const startDate = addDays(await server.today(), 9);
  await merchant.put(path, {
    columns: { amountPaise: 'fee' },
    defaults: { startDate, totalDebits: 3 },
  });
  await merchant.put(path, { defaults: { frequency: 'weekly' }, addCustomers: false });
  await merchant.put(`${path}/rows/2`, { mobile: '98765 43210' });
  await merchant.put(`${path}/rows/3`, { leaveOut: true });
  expect(await runBatch(merchant, batch)).toMatchObject({ counts: { done: 1, left_out: 2 } });

  expect(await merchant.list('/mandates')).toMatchObject([
    {
      customerMobile: '9876543210',
      amountPaise: 900_00,
      frequency: 'weekly',
      startDate,
      totalDebits: 3,
    },
  ]);
  expect(await dumpDatabase(server.context.db)).not.toContain('234567890123');
  expect((await merchant.call('PUT', path, {})).body.code).toBe('batch_started');
});

test("a row is held to the form's rules", async () => {
  const merchant = await server.merchant();
  const batch = await preview(
    merchant,
    pasted([
      [...HEADER, 'Start date'],
      ['Asha', '9811111111', '', '1,00,001', ''],
      ['Ravi', '9811111112', '', 500, '01/01/2020'],
      ['Kavi', '9811111113', '', 500, '31/02/2041'],
      ['Ma\u0007ni', '9811111114', '', 500, ''],
      ['Rani', '9811111115', '', 500, ''],
    ]),
  );
  expect(await statuses(merchant, batch)).toEqual([
    'amount_above_upi_limit',
    'start_too_early',
    'invalid_date',
    'invalid_characters',
    'ready',
  ]);
  const onEnach = { defaults: { rail: 'enach' } };
  await merchant.put(`/batches/${batch.id}`, onEnach);
  expect((await statuses(merchant, batch)).at(-1)).toBe('enach_not_active');
  await merchant.turnOnEnach();
  await merchant.put(`/batches/${batch.id}`, onEnach);
  expect((await statuses(merchant, batch)).at(-1)).toBe('email_needed');
});

test('the result shows who approved, keeps text as text, and sends again to the rest', async () => {
  const merchant = await server.merchant();
  const cells = society(3);
  cells[1][1] = '=SUM(A1)';
  cells[3][0] = '3-12';
  const batch = await runBatch(merchant, await preview(merchant, xlsx(cells)));
  const [approved, declined, waiting] = await Promise.all(
    (await rowsOf(merchant, batch)).map((row) => merchant.mandate(row.mandateId)),
  );
  await server.event('authorised', approved.providerMandateRef);
  await server.event('declined', declined.providerMandateRef);
  const result = async () => parse(await merchant.get(`/batches/${batch.id}/result.csv`)).slice(1);
  expect(await result()).toEqual([
    ['2', "'=SUM(A1)", '9800000001', 'A-101', '2500.00', 'Approved', approved.authUrl],
    ['3', 'Owner 2', '9800000002', 'A-102', '2500.00', 'Not approved', declined.authUrl],
    ['4', 'Owner 3', '9800000003', "'3-12", '2500.00', 'Waiting for approval', waiting.authUrl],
  ]);
  expect((await preview(merchant, xlsx(cells))).counts.exists).toBe(3);

  const again = await runBatch(merchant, await merchant.post(`/batches/${batch.id}/send-again`));
  const successor = await merchant.mandate((await rowsOf(merchant, again, 'done'))[0].mandateId);
  expect(successor).toMatchObject({ label: 'A-102', amountPaise: 2500_00, totalDebits: 12 });
  expect((await result())[1].slice(-2)).toEqual(['Waiting for approval', successor.authUrl]);
  expect((await merchant.get(`/batches/${batch.id}`)).approvals).toEqual({
    approved: 1,
    waiting: 2,
    ended: 0,
  });
  expect(await merchant.list('/batches')).toHaveLength(2);

  await server.event('declined', successor.providerMandateRef);
  await runBatch(merchant, await merchant.post(`/batches/${again.id}/send-again`));
  for (const { id } of [batch, again]) {
    expect((await merchant.get(`/batches/${id}`)).approvals).toMatchObject({
      waiting: 2,
      ended: 0,
    });
  }
});

test('a row waits out a provider that is down, and fails at once when it refuses', async () => {
  const merchant = await server.merchant();
  await server.behave({ mandates: 'refuse' });
  const refused = await runBatch(merchant, await preview(merchant, pasted(society(1))));
  expect(await statuses(merchant, refused)).toEqual(['provider_refused']);

  await server.behave({ mandates: 'unreachable' });
  const batch = await preview(merchant, pasted(society(1)));
  await merchant.post(`/batches/${batch.id}/start`);
  const stored = server.context.db
    .selectFrom('batchRows')
    .select('tries')
    .where('batchId', '=', batch.id);
  await expect
    .poll(async () => (await stored.execute())[0].tries, { timeout: 60_000 })
    .toBeGreaterThan(0);
  await server.behave({ mandates: 'accept' });
  await server.moveClock(new Date((await server.now()).getTime() + 120_000));
  expect(await statuses(merchant, batch)).toEqual(['done']);
  expect(await merchant.list('/mandates')).toHaveLength(1);
});

test.each([
  ['10,001 rows', pasted(society(10_001)), 422, 'too_many_rows'],
  ['100,000 rows', pasted(society(100_000)), 422, 'too_many_rows'],
  ['over 10 MB', 'x'.repeat(10 * 2 ** 20 + 1), 413, 'file_too_large'],
  ['nothing', '', 422, 'no_table'],
  ['a header alone', pasted([HEADER]), 422, 'no_table'],
])('a file of %s is refused', async (_, file, status, code) => {
  expect(await upload(await server.merchant(), file)).toMatchObject({ status, body: { code } });
});

test('10,000 rows are taken', async () => {
  expect((await preview(await server.merchant(), pasted(society(10_000)))).counts.ready).toBe(
    10_000,
  );
});

test('a repeated upload is one preview, and its key serves no other file', async () => {
  const merchant = await server.merchant();
  const send = async (flats) =>
    (await upload(merchant, xlsx(society(flats)), 'mandates', 'k')).body;
  const first = await send(1);
  expect((await send(1)).id).toBe(first.id);
  expect((await send(2)).code).toBe('idempotency_key_reused');
});

test('dues that are kept are owed though nobody approves', async () => {
  const merchant = await server.merchant();
  const owedAfterDecline = async (defaults, flat) => {
    const batch = await preview(merchant, pasted([HEADER, ['Asha', '9811111111', flat, 2500]]));
    await merchant.put(`/batches/${batch.id}`, { defaults });
    await merchant.put(`/batches/${batch.id}`, { defaults: { totalDebits: 2 } });
    const [{ mandateId }] = await rowsOf(merchant, await runBatch(merchant, batch));
    await server.event('declined', (await merchant.mandate(mandateId)).providerMandateRef);
    return (await merchant.mandate(mandateId)).owedPaise;
  };
  expect(await owedAfterDecline({ keepDues: true }, 'A-1')).toBe(5000_00);
  expect(await owedAfterDecline({}, 'A-2')).toBe(0);
});

test("a mandate made by hand stands for one of its owner's flats, also at Start", async () => {
  const merchant = await server.merchant({ enach: true });
  const asha = await merchant.addCustomer({ name: 'Asha', mobile: '9811111111', email: null });
  await merchant.pendingMandate({ customerId: asha.id });
  const flats = ['A-1', 'A-2'].map((flat) => ['Asha', asha.mobile, flat, 2500, 'asha@example.com']);
  const batch = await preview(merchant, pasted([[...HEADER, 'Email'], ...flats]));
  await merchant.put(`/batches/${batch.id}`, { defaults: { rail: 'enach' } });
  await runBatch(merchant, batch);
  expect(await statuses(merchant, batch)).toEqual(['exists', 'done']);
  expect(await merchant.list('/customers')).toMatchObject([{ email: 'asha@example.com' }]);
});

test.each([
  ['Quarterly Maintenance (Rs.)', 'quarterly', 4],
  ['Maintenance per quarter', 'quarterly', 4],
  ['Half-yearly fee', 'half_yearly', 2],
  ['वार्षिक शुल्क', 'yearly', 1],
  ['Rent per year', 'yearly', 1],
  ['One-time fee', 'one_time', null],
  ['Fee for year 2040', 'monthly', 12],
])('an amount headed "%s" is collected %s', async (heading, frequency, totalDebits) => {
  const merchant = await server.merchant();
  const sheet = [
    ['Name', 'Mobile', heading],
    ['Asha', '9811111111', 10_800],
  ];
  const [row] = await rowsOf(merchant, await preview(merchant, pasted(sheet)));
  expect(row).toMatchObject({ status: 'ready', values: { frequency, totalDebits } });
});
