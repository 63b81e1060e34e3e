import { expect, test } from 'vitest';
import { addDays } from '../../../domain/calendar';
import { serverForFile } from '../../support/shared-server';
import { pasted, preview, rowsOf, runBatch, society } from '../../support/sheets';

const server = await serverForFile();
const idsOf = (mandates) => mandates.map(({ id }) => id);

test('the selected are paused only at Start, and all that a filter finds resume', async () => {
  const merchant = await server.merchant();
  const [first, spared, ended] = [
    await merchant.activeMandate(),
    await merchant.activeMandate(),
    await merchant.activeMandate(),
  ];
  const mandateIds = idsOf([first, spared, ended, await merchant.pendingMandate(), first]);
  const batch = await merchant.post('/batches', { action: 'pause', mandateIds });
  await merchant.put(`/batches/${batch.id}/rows/2`, { leaveOut: true });
  await merchant.post(`/mandates/${ended.id}/cancel`);
  expect(await merchant.list('/mandates?status=paused')).toEqual([]);

  await runBatch(merchant, batch);
  expect(await rowsOf(merchant, batch)).toMatchObject([
    { line: 1, status: 'done' },
    { line: 3, status: 'failed', problem: { code: 'wrong_mandate_status' } },
    { line: 4, status: 'problem', problem: { code: 'wrong_mandate_status' } },
  ]);
  expect(idsOf(await merchant.list('/mandates?status=paused'))).toEqual([first.id]);

  const resume = await merchant.post('/batches', {
    action: 'resume',
    filter: { status: 'paused' },
  });
  expect(await runBatch(merchant, resume)).toMatchObject({ counts: { done: 1, exists: 0 } });
  expect(await merchant.list('/mandates?status=active')).toHaveLength(2);
});

test('Retry for all that need attention books each failed debit once', async () => {
  const merchant = await server.merchant();
  const failing = [await merchant.activeMandate(), await merchant.activeMandate()];
  await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
  await server.moveTo(failing[0].startDate, '09:00');
  await server.behave({ debits: 'succeed' });

  const batch = await merchant.post('/batches', { action: 'retry', filter: { attention: true } });
  expect(batch).toMatchObject({ counts: { ready: 2 }, totalPaise: 5000_00 });
  await runBatch(merchant, batch);
  const again = await merchant.post('/batches', { action: 'retry', mandateIds: idsOf(failing) });
  expect(again.counts.ready).toBe(0);

  await server.moveTo('2040-01-12');
  for (const mandate of failing) {
    const { charges } = await server.ledger(mandate);
    expect(charges.map(({ status }) => status)).toEqual(['failed', 'succeeded']);
  }
});

test('a request that selects nothing is refused', async () => {
  const answer = await (await server.merchant()).call('POST', '/batches', { action: 'pause' });
  expect(answer).toMatchObject({ status: 422, body: { field: 'mandateIds', code: 'required' } });
});

const outcomes = async (merchant, batch) =>
  (await rowsOf(merchant, batch)).map((row) => row.problem?.code ?? row.status);
const act = (merchant, action, mandates, fields = {}) =>
  merchant.post('/batches', { action, mandateIds: idsOf(mandates), ...fields });

test('Pause until shows what it skips, and the pause ends by itself', async () => {
  const merchant = await server.merchant();
  const mandate = await merchant.activeMandate({ frequency: 'weekly', totalDebits: 4 });
  const short = await merchant.activeMandate({ frequency: 'daily', totalDebits: 1 });
  const until = addDays(mandate.startDate, 14);
  const batch = await act(merchant, 'pause', [mandate, short], { until: addDays(until, 200) });
  expect(await outcomes(merchant, batch)).toEqual(['past_validity', 'past_validity']);

  const pause = await act(merchant, 'pause', [mandate], { until });
  expect((await rowsOf(merchant, pause))[0].values).toMatchObject({ until, skippedPaise: 5000_00 });
  await runBatch(merchant, pause);
  expect(await outcomes(merchant, await act(merchant, 'pause', [mandate], { until }))).toEqual([
    'exists',
  ]);
  await server.moveTo(until, '09:00');
  const statuses = (await merchant.debitsOf(mandate.id)).map(({ status }) => status);
  expect(statuses).toEqual(['skipped', 'skipped', 'succeeded', 'scheduled']);
});

test('Change amount goes to a figure or by a percentage, and never past a maximum', async () => {
  const merchant = await server.merchant();
  const mandates = [
    await merchant.activeMandate({ amountPaise: 2499_00, maxAmountPaise: 3000_00 }),
    await merchant.activeMandate({ amountPaise: 2000_00 }),
    await merchant.activeMandate({ amountType: 'variable_max' }),
  ];
  const amounts = async (index) =>
    (await merchant.debitsOf(mandates[index].id)).map((debit) => debit.amountPaise);

  // 2,499 and 7.5% of it is 2,686.425.
  const rise = await act(merchant, 'change', mandates, { percent: 7.5 });
  expect(rise.totalPaise).toBe(2686_00);
  await runBatch(merchant, rise);
  await runBatch(merchant, rise);
  expect(await outcomes(merchant, rise)).toEqual(['done', 'amount_above_maximum', 'not_fixed']);
  expect(await amounts(0)).toEqual([2686_00, 2686_00, 2686_00]);

  const level = await act(merchant, 'change', mandates.slice(0, 2), { amountPaise: 2000_00 });
  await runBatch(merchant, level);
  expect(await outcomes(merchant, level)).toEqual(['done', 'exists']);
  await runBatch(merchant, await act(merchant, 'change', [mandates[1]], { percent: -10 }));
  expect([(await amounts(0))[0], (await amounts(1))[0]]).toEqual([2000_00, 1800_00]);
});

test.each([
  ['change', {}, 'amountPaise', 'nothing_to_change'],
  ['change', { amountPaise: 100_00, percent: 5 }, 'percent', 'figure_or_percent'],
  ['change', { percent: -100 }, 'percent', 'invalid_percent'],
  ['pause', { until: '2039-12-31' }, 'until', 'date_not_future'],
])('%s with %o is refused', async (action, fields, field, code) => {
  const answer = await (
    await server.merchant()
  ).call('POST', '/batches', { action, mandateIds: [], ...fields });
  expect(answer).toMatchObject({ status: 422, body: { field, code } });
});

const textsTo = async (mobile) =>
  (await server.ledger()).messages.filter(({ to }) => to.endsWith(mobile)).length;

test('Remind texts those who owe or have yet to approve, once', async () => {
  const merchant = await server.merchant();
  await merchant.put('/business', { reminders: false });
  const owing = await merchant.activeMandate();
  await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
  await server.moveTo(owing.startDate, '11:00');
  await server.behave({ debits: 'succeed' });
  const mandates = [owing, await merchant.pendingMandate(), await merchant.activeMandate()];

  const batch = await act(merchant, 'message', mandates);
  await runBatch(merchant, batch);
  expect(await outcomes(merchant, batch)).toEqual(['done', 'done', 'nothing_to_tell']);
  await server.moveTo(owing.startDate, '11:05');
  expect(await Promise.all(mandates.map((each) => textsTo(each.customerMobile)))).toEqual([
    1, 1, 0,
  ]);
  expect((await act(merchant, 'message', mandates)).counts.ready).toBe(0);
});

test('an import texts each link, and Send again texts an open one after three days', async () => {
  const merchant = await server.merchant();
  const batch = await preview(merchant, pasted(society(1)));
  const today = await server.today();
  await merchant.put(`/batches/${batch.id}`, { defaults: { startDate: addDays(today, 20) } });
  await runBatch(merchant, batch);
  await server.moveTo(today, '12:00');
  expect(await textsTo('9800000001')).toBe(1);
  const sendAgain = () => merchant.post(`/batches/${batch.id}/send-again`);
  expect(await outcomes(merchant, await sendAgain())).toEqual(['told_recently']);

  await server.moveTo(addDays(today, 3), '13:00');
  await runBatch(merchant, await sendAgain());
  await server.moveTo(addDays(today, 3), '13:05');
  expect(await textsTo('9800000001')).toBe(2);
  expect(await merchant.list('/mandates')).toHaveLength(1);
});

test('after a late Resume, the fees skipped from a day on are restored for all at once', async () => {
  const merchant = await server.merchant();
  const weekly = { frequency: 'weekly', totalDebits: 4 };
  const late = [await merchant.activeMandate(weekly), await merchant.activeMandate(weekly)];
  const neverPaused = await merchant.activeMandate(weekly);
  const { startDate } = neverPaused;
  await runBatch(merchant, await act(merchant, 'pause', late));
  await server.moveTo(addDays(startDate, 16), '09:00');
  await runBatch(merchant, await act(merchant, 'resume', late));

  // The first week was the break that was meant.
  const from = addDays(startDate, 7);
  const batch = await act(merchant, 'restore', [...late, neverPaused], { from });
  expect(batch.totalPaise).toBe(2 * 2 * 2500_00);
  expect((await merchant.get('/dashboard')).overduePaise).toBe(0);
  await runBatch(merchant, batch);
  expect(await outcomes(merchant, batch)).toEqual(['done', 'done', 'nothing_to_restore']);
  for (const { id } of late) {
    const { balance } = await merchant.mandate(id);
    expect(balance).toMatchObject({ overduePaise: 5000_00, waivedPaise: 2500_00 });
  }
});
