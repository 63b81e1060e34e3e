// One shop's January and February, with every figure worked out by hand.
import { beforeAll, describe, expect, test } from 'vitest';
import { serverForFile } from '../support/shared-server';
import { COLLECTED, columnPaise, FAILED, pagesOf, statementOf, workbookOf } from './reading';

const server = await serverForFile();
const JANUARY = 'from=2040-01-01&to=2040-01-31';
let shop, bela, chand, cash;

async function failing(day: string) {
  await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
  await server.moveTo(day, '23:00');
  await server.behave({ debits: 'succeed' });
}

beforeAll(async () => {
  shop = await server.merchant();
  const sale = async (name, mobile, label, amountPaise, startDate) => {
    const { id: customerId } = await shop.addCustomer({ name, mobile });
    return shop.activeMandate({ customerId, label, amountPaise, startDate });
  };
  await sale('Asha', '9000000001', '007', 2000_00, '2040-01-05');
  bela = await sale('Bela', '9000000002', '3-12', 8000_00, '2040-01-10');
  chand = await sale('Chand', '9000000003', null, 500_50, '2040-01-15');
  await shop.addCustomer({ name: 'Aarav' });

  // Asha pays January and fails February. Bela fails January, brings ₹3,000 and revokes.
  // Chand pays January, is let off February, and then charges January back.
  await server.moveTo('2040-01-09');
  await failing('2040-01-10');
  await server.moveTo('2040-02-01');
  const entry = {
    amountPaise: 3000_00,
    method: 'cash',
    receivedOn: '2040-01-20',
    note: 'By her son',
  };
  cash = await shop.post(`/customers/${bela.customerId}/payments`, entry);
  await server.event('revoked', bela.providerMandateRef);
  const [january, february] = await shop.debitsOf(chand.id);
  await shop.post(`/debits/${february.id}/skip`);
  await failing('2040-02-05');
  await server.moveTo('2040-02-12');
  await server.event('chargeback', january.providerPaymentRef);
  await server.moveTo('2040-02-15');
});

describe('Home', () => {
  test('shows February, in which only a chargeback moved money', async () => {
    expect(await shop.get('/dashboard')).toMatchObject({
      month: '2040-02',
      dueThisMonthPaise: 10_000_00,
      outstandingThisMonthPaise: 10_000_00,
      collectedThisMonthPaise: -500_50,
      paidOutsideThisMonthPaise: 0,
      failedThisMonthPaise: 2000_00,
      overduePaise: 15_500_50,
      activeMandates: 2,
    });
  });

  test("opens January, and keeps today's overdue", async () => {
    expect(await shop.get('/dashboard?month=2040-01')).toMatchObject({
      dueThisMonthPaise: 10_500_50,
      outstandingThisMonthPaise: 5500_50,
      collectedThisMonthPaise: 2500_50,
      paidOutsideThisMonthPaise: 3000_00,
      failedThisMonthPaise: 5500_50,
      overduePaise: 15_500_50,
    });
    expect(await shop.call('GET', '/dashboard?month=2040-13')).toMatchObject({
      status: 422,
      body: { field: 'month' },
    });
  });

  test('has a list behind each figure', async () => {
    const amounts = async (path, field = 'amountPaise') =>
      (await shop.list(`${path}&${JANUARY}`)).map((row) => row[field]);
    expect(await amounts('/payments?source=collected')).toEqual([500_50, 2000_00]);
    expect(await amounts('/payments?source=paid_outside')).toEqual([3000_00]);
    expect(await amounts('/debits?figure=failed', 'outstandingPaise')).toEqual([500_50, 5000_00]);
  });
});

describe('customers', () => {
  test('come by who owes most, then the rest by name, in pages of any size', async () => {
    const rows = await shop.list('/customers?sort=overdue');
    expect(rows.map((row) => [row.name, row.label, row.overduePaise, row.overdueSince])).toEqual([
      ['Bela', '3-12', 13_000_00, '2040-01-10'],
      ['Asha', '007', 2000_00, '2040-02-05'],
      ['Chand', null, 500_50, '2040-01-16'],
      ['Aarav', null, 0, null],
    ]);
    for (const limit of [1, 3]) {
      expect((await pagesOf(shop, '/customers?sort=overdue', limit)).flat()).toEqual(rows);
    }
    expect(await shop.list('/customers?sort=overdue&q=007')).toEqual([rows[1]]);
  });

  test('keep the dues of a mandate that has ended', async () => {
    const dues = await shop.list(`/customers/${bela.customerId}/dues`);
    expect(dues.map((due) => [due.scheduledDate, due.outstandingPaise, due.standing])).toEqual([
      ['2040-01-10', 5000_00, 'overdue'],
      ['2040-02-10', 8000_00, 'overdue'],
      ['2040-03-10', 8000_00, 'uncollected'],
    ]);
    expect((await shop.get(`/customers/${bela.customerId}`)).balance).toEqual({
      paidPaise: 3000_00,
      overduePaise: 13_000_00,
      toComePaise: 0,
      uncollectedPaise: 8000_00,
      waivedPaise: 0,
      overpaidPaise: 0,
    });
  });

  test('have dated payments, in which a reversal is negative and takes the receipt away', async () => {
    expect(await shop.list(`/customers/${chand.customerId}/payments`)).toMatchObject([
      { kind: 'chargeback', amountPaise: -500_50, receivedOn: '2040-02-12', canUndo: false },
      { kind: 'waived', amountPaise: 500_50, receivedOn: '2040-02-01', canUndo: true },
      { kind: 'autopay', amountPaise: 500_50, receivedOn: '2040-01-15', reversed: true },
    ]);
  });

  test('get a receipt that names what a payment was for, and what is left', async () => {
    expect(await shop.get(`/payments/${cash.id}`)).toMatchObject({
      customerName: 'Bela',
      method: 'cash',
      reversed: false,
      covers: [{ label: '3-12', debits: 1, firstSequenceNo: 1, firstDate: '2040-01-10' }],
      leftPaise: 21_000_00,
    });
  });
});

describe('the statement', () => {
  test('has totals for the screen, where day 31 is in the second age', async () => {
    expect(await shop.get(`/statement?${JANUARY}`)).toMatchObject({
      duePaise: 10_500_50,
      collectedPaise: 2500_50,
      paidOutsidePaise: 3000_00,
      receivedPaise: 5500_50,
      overduePaise: 15_500_50,
      overdueByAge: [10_000_00, 5500_50, 0, 0].map((amountPaise) => ({ amountPaise })),
    });
  });

  test('as CSV files cash and a chargeback under their own days', async () => {
    expect(await statementOf(shop, '2040-01-20', '2040-01-20')).toMatchObject([
      {
        Customer: 'Bela',
        'Collected on': '2040-01-20',
        'Paid outside (₹)': '3000.00',
        [FAILED]: '0.00',
      },
    ]);
    const february = await statementOf(shop, '2040-02-01', '2040-02-29');
    const sums = [COLLECTED, FAILED, 'Paid outside (₹)'].map((name) => columnPaise(february, name));
    expect(sums).toEqual([-500_50, 2000_00, 0]);
  });

  test('as a workbook has numbers, dates and labels each as their own type', async () => {
    // 1 January 2040 is a spreadsheet's day 51,136.
    const day = (ofYear) => 51_135 + ofYear;
    const sheets = await workbookOf(shop, 'from=2040-01-01&to=2040-02-29');
    expect(Object.fromEntries(sheets.Summary)).toMatchObject({
      From: day(1),
      'Collected, less chargebacks and refunds (₹)': 2000,
      'Received in all (₹)': 5000,
      'Due in the period (₹)': 20_500.5,
      'Overdue in all (₹)': 15_500.5,
    });
    expect(sheets.Payments.slice(1).map((row) => [0, 1, 3, 5, 7].map((at) => row[at]))).toEqual([
      [day(5), 'Asha', '007', 'Autopay', 2000],
      [day(15), 'Chand', null, 'Autopay', 500.5],
      [day(20), 'Bela', '3-12', 'Paid outside', 3000],
      [day(43), 'Chand', null, 'Chargeback', -500.5],
    ]);
    expect(sheets['Dues by age'].slice(1)).toEqual([
      ['Asha', '9000000001', '007', 'EMI / credit', day(36), 2000, 0, 0, 0, 2000],
      ['Bela', '9000000002', '3-12', 'EMI / credit', day(10), 8000, 5000, 0, 0, 13_000],
      ['Chand', '9000000003', null, 'EMI / credit', day(16), 0, 500.5, 0, 0, 500.5],
    ]);
  });
});

describe('in another shop', () => {
  test('a failure stays in Failed and Overdue while its retry is with the bank', async () => {
    const other = await server.merchant();
    const mandate = await other.activeMandate({ amountPaise: 8000_00, startDate: '2040-02-18' });
    const figures = async () => ({
      ...(await other.get('/dashboard')),
      expected: (await other.list('/debits?figure=expected')).length,
      failed: (await other.list('/debits?figure=failed')).length,
    });
    const owed = { failedThisMonthPaise: 8000_00, overduePaise: 8000_00, failed: 1 };
    await server.moveTo('2040-02-18', '00:30');
    expect(await figures()).toMatchObject({ todayExpectedPaise: 8000_00, expected: 1, failed: 0 });
    await failing('2040-02-18');
    expect(await figures()).toMatchObject({ ...owed, todayExpectedPaise: 8000_00, expected: 1 });

    const [{ id }] = await other.debitsOf(mandate.id);
    const { runDate } = await other.post(`/debits/${id}/retry`);
    await server.behave({ debits: 'hold' });
    await server.moveTo(runDate, '23:30');
    await server.behave({ debits: 'succeed' });
    expect(await figures()).toMatchObject({
      ...owed,
      expected: 1,
      withBankPaise: 8000_00,
      withBankDebits: 1,
    });
  });

  test('the next seven days are today and six more', async () => {
    const other = await server.merchant();
    await server.moveTo('2040-03-01');
    for (const startDate of ['2040-03-07', '2040-03-08']) await other.activeMandate({ startDate });
    const { upcoming, upcomingDays } = await other.get('/dashboard');
    expect(upcoming).toMatchObject([{ scheduledDate: '2040-03-07' }]);
    expect(upcomingDays.map(({ amountPaise }) => amountPaise)).toEqual([0, 0, 0, 0, 0, 0, 2500_00]);
  });

  test('cash for five instalments and its undo are one entry each', async () => {
    const other = await server.merchant();
    const { customerId } = await other.activeMandate({ totalDebits: 6 });
    const path = `/customers/${customerId}/payments`;
    const { id } = await other.post(path, { amountPaise: 12_500_00, method: 'cash' });
    await other.post(`/payments/${id}/undo`);
    const covers = [{ debits: 5, firstSequenceNo: 1, lastSequenceNo: 5 }];
    expect((await pagesOf(other, path, 1)).flat()).toMatchObject([
      { kind: 'undo', amountPaise: -12_500_00, reversesId: id, covers, leftPaise: 15_000_00 },
      { id, amountPaise: 12_500_00, reversed: true, canUndo: false, covers },
    ]);
  });
});
