import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import {
  COLLECTED,
  columnPaise,
  download,
  FAILED,
  runNextDebit,
  statementOf,
  workbookOf,
} from './reading';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const everything = (merchant) => statementOf(merchant, '2040-01-01', '2050-01-01');

test('a debit due in one month and collected in the next is summed once, as on Home', async () => {
  const merchant = await server.merchant();
  const once = { frequency: 'one_time', startDate: '2040-01-31' };
  const late = await merchant.activeMandate({ ...once, amountPaise: 999_99 });
  await runNextDebit(server, merchant, late, 'insufficient_funds');
  expect(await statementOf(merchant, '2040-01-01', '2040-01-31')).toMatchObject([
    {
      [COLLECTED]: '0.00',
      [FAILED]: '999.99',
      Status: 'Failed',
      Reason: 'Not enough balance in the account',
    },
  ]);

  await runNextDebit(server, merchant, late);
  const [debit] = await merchant.debitsOf(late.id);
  const row = { 'Due date': '2040-01-31', 'Collected on': '2040-02-03', Status: 'Collected' };
  expect(await statementOf(merchant, '2040-01-01', '2040-01-31')).toMatchObject([
    { ...row, [COLLECTED]: '0.00', [FAILED]: '0.00' },
  ]);
  const february = await statementOf(merchant, '2040-02-01', '2040-02-29');
  expect(february).toMatchObject([{ ...row, [COLLECTED]: '999.99', Reason: '' }]);
  expect(february[0].Reference).toContain(debit.providerPaymentRef);
  expect((await merchant.get('/dashboard')).collectedThisMonthPaise).toBe(999_99);
  expect(await everything(merchant)).toHaveLength(1);
  expect(await statementOf(merchant, '2040-02-04', '2040-02-29')).toEqual([]);
});

test('paid outside has its own column; unapproved and removed debits have no row', async () => {
  const merchant = await server.merchant();
  await merchant.pendingMandate();
  const mandate = await merchant.activeMandate();
  await merchant.post(`/debits/${(await merchant.debitsOf(mandate.id))[0].id}/paid-outside`);
  await merchant.post(`/mandates/${mandate.id}/cancel`);
  expect(await everything(merchant)).toMatchObject([
    { Status: 'Paid outside', 'Paid outside (₹)': '2500.00', [COLLECTED]: '0.00' },
  ]);
});

test('a spreadsheet finds no formula, number or date in what people typed', async () => {
  const merchant = await server.merchant();
  const cells = [
    ['=1+1', "'=1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['+91 Mobiles', "'+91 Mobiles"],
    ['-A1', "'-A1"],
    ['356938035643809', "'356938035643809"],
    ['007', "'007"],
    ['3-12', "'3-12"],
    ['12E4', "'12E4"],
    ['1 March', "'1 March"],
    ['102', '102'],
    ['Flat 3-12', 'Flat 3-12'],
    ['सुनीता, "दीदी"', 'सुनीता, "दीदी"'],
  ];
  for (const [typed] of cells) {
    const { id } = await merchant.addCustomer({ name: typed, mobile: '9876543210' });
    await merchant.activeMandate({ customerId: id, label: typed, frequency: 'one_time' });
  }
  const rows = await everything(merchant);
  expect(rows.map((row) => [row.Customer, row.Label, row.Mobile]).sort()).toEqual(
    cells.map(([, cell]) => [cell, cell, '98765 43210']).sort(),
  );
});

test("it is UTF-8 with a byte order mark and CRLF, in the business's language", async () => {
  const merchant = await server.merchant();
  await merchant.put('/business', { language: 'hi' });
  await merchant.activeMandate({ frequency: 'one_time' });
  const text = (await download(merchant, '/statement.csv')).toString();
  expect(text).toMatch(/^\uFEFFदेय तारीख,[^\r\n]+\r\n[^\r\n\uFEFF]+,तय है,,\r\n$/);
});

test("the asker's language comes before the business's", async () => {
  const merchant = await server.merchant();
  await merchant.put('/business', { language: 'hi' });
  expect(await merchant.get('/statement.csv?lang=en')).toMatch(/^Due date,/);
  expect(Object.keys(await workbookOf(merchant, ''))).toContain('सारांश');
  expect(Object.keys(await workbookOf(merchant, 'lang=en'))).toEqual([
    'Summary',
    'Payments',
    'Dues by age',
  ]);
});

test('a workbook keeps what people typed as text, with no apostrophe', async () => {
  const merchant = await server.merchant();
  const typed = ['=1+1', '356938035643809', '007', '3-12', '<b> & "सुनीता"', '_x0041_'];
  for (const text of typed) {
    const { id } = await merchant.addCustomer({ name: text });
    await merchant.activeMandate({ customerId: id, label: text, frequency: 'one_time' });
    await merchant.post(`/customers/${id}/payments`, {
      amountPaise: 10_05,
      method: 'cash',
      note: text,
    });
  }
  const [, ...rows] = (await workbookOf(merchant, '')).Payments;
  expect(rows.map((row) => [row[1], row[3], row[7], row[11]])).toEqual(
    typed.map((text) => [text, text, 10.05, text]),
  );
});

test('a statement of many chunks has each debit once, in date order', async () => {
  const merchant = await server.merchant();
  const daily = { frequency: 'daily', totalDebits: 730 };
  for (const amountPaise of [1_01, 2_03]) await merchant.activeMandate({ ...daily, amountPaise });
  const rows = await everything(merchant);
  const dates = rows.map((row) => row['Due date']);
  expect(dates).toEqual(dates.toSorted());
  expect(new Set(rows.map((row) => row['Due date'] + row['Amount (₹)'])).size).toBe(1460);
  expect(columnPaise(rows, 'Amount (₹)')).toBe(730 * 3_04);
});

test('a period that ends before it starts is refused', async () => {
  const merchant = await server.merchant();
  expect(await merchant.call('GET', '/statement.csv?from=2040-02-02&to=2040-02-01')).toMatchObject({
    status: 422,
    body: { code: 'end_before_start', field: 'to' },
  });
});
