import { expect, test } from 'vitest';
import { serverForFile } from '../../support/shared-server';
import { pasted, preview, rowsOf, runBatch } from '../../support/sheets';

const server = await serverForFile();
const merchant = await server.merchant();

async function party(name: string, mobile: string, label: string) {
  const { id: customerId } = await merchant.addCustomer({ name, mobile });
  const terms = { customerId, label, amountType: 'variable_max', amountPaise: 10_000_00 };
  return (await merchant.activeMandate(terms)).id;
}

const gupta = await party('Gupta Stores', '9811111111', 'G-1');
const north = await party('Balaji Traders', '9822222222', 'North');
const south = await party('Balaji Traders', '9833333333', 'South');

const previewOf = (...rows) =>
  preview(
    merchant,
    pasted([['Party', 'Mobile', 'Bill no', 'Amount', 'Due date'], ...rows]),
    'bills',
  );

test.each([
  ['its name', 'GUPTA STORES.', '', gupta],
  ['its label', 'north', '', north],
  ['its mobile, under any name', 'M/s Gupta', '98111 11111', gupta],
  ['its mobile, between two of one name', 'Balaji Traders', '9833333333', south],
  ['a name that two have', 'Balaji Traders', '', 'party_unclear'],
  ["one party's name and another's mobile", 'Gupta Stores', '9822222222', 'party_unclear'],
  ["a party's name and nobody's mobile", 'Gupta Stores', '9844444444', 'party_unclear'],
  ['part of a name', 'Gupta', '', 'party_not_found'],
])('a bill with %s', async (_, name, mobile, outcome) => {
  const [row] = await rowsOf(merchant, await previewOf([name, mobile, 1, 500, '']));
  expect(row.problem?.code ?? row.mandateId).toBe(outcome);
});

test('each bill shows as it would be made, and an unclear one is mended by its mandate', async () => {
  const batch = await previewOf(
    ['Gupta Stores', '', 'INV-1', '4,000.00 Dr', '03/02/2040'],
    ['Gupta Stores', '', 'inv 1', 4000, '03/02/2040'],
    ['Gupta Stores', '', 'INV-2', 10_001, '03/02/2040'],
    ['Balaji Traders', '', 'INV-3', 700, '01/12/2039'],
  );
  const before = await rowsOf(merchant, batch);
  expect(before[3].problem.mandateIds.toSorted()).toEqual([north, south].toSorted());
  await merchant.put(`/batches/${batch.id}/rows/5`, { mandateId: south });

  expect(await rowsOf(merchant, batch)).toMatchObject([
    { status: 'ready', values: { label: 'INV-1', amountPaise: 4000_00, date: '2040-02-03' } },
    { problem: { field: 'label', code: 'duplicate_row' } },
    { problem: { field: 'amountPaise', code: 'amount_above_maximum' } },
    // Overdue already, so it runs on the mandate's first day.
    { status: 'ready', mandateId: south, values: { date: '2040-01-05' } },
  ]);
});

const outcomes = async (batch) =>
  (await rowsOf(merchant, batch)).map((row) => row.problem?.code ?? row.status);

test("earlier rows use up a period's room, and the same sheet again makes nothing", async () => {
  const mandateId = await party('Jain Agencies', '9855555555', 'J-1');
  const rows = [
    ['Jain Agencies', '', 'J/1', 6000, '10/01/2040'],
    ['Jain Agencies', '', 'J/2', 4001, '11/01/2040'],
    ['Jain Agencies', '', 'J/3', 4000, '12/01/2040'],
    ['Jain Agencies', '', '', 900, '10/02/2040'],
  ];
  const [first, twin] = [await previewOf(...rows), await previewOf(...rows)];
  expect(await outcomes(first)).toEqual(['ready', 'no_room_in_period', 'ready', 'ready']);
  await merchant.post(`/batches/${first.id}/start`);
  await runBatch(merchant, twin);
  expect(await runBatch(merchant, first)).toMatchObject({
    counts: { done: 3 },
    totalPaise: 10_900_00,
  });

  const again = ['exists', 'no_room_in_period', 'exists', 'exists'];
  expect(await outcomes(twin)).toEqual(again);
  expect(await outcomes(await previewOf(...rows))).toEqual(again);
  expect(await outcomes(await previewOf(['Jain Agencies', '', 'j 1', 50, '10/02/2040']))).toEqual([
    'label_used',
  ]);
  const debits = (await merchant.debitsOf(mandateId)).map((debit) => [
    debit.scheduledDate,
    debit.billLabel,
    debit.amountPaise,
  ]);
  expect(debits.toSorted()).toEqual([
    ['2040-01-10', 'J/1', 6000_00],
    ['2040-01-12', 'J/3', 4000_00],
    ['2040-02-10', null, 900_00],
  ]);
});

test("a levy goes within a fixed mandate's room", async () => {
  const { id: customerId } = await merchant.addCustomer({ name: 'Meena Shah' });
  await merchant.activeMandate({ customerId, amountPaise: 3600_00, maxAmountPaise: 5000_00 });
  const batch = await previewOf(
    ['Meena Shah', '', 'Lift', 1400, '20/01/2040'],
    ['Meena Shah', '', 'Paint', 1, '21/01/2040'],
    ['Meena Shah', '', '', 100, '20/02/2040'],
  );
  await runBatch(merchant, batch);
  expect(await outcomes(batch)).toEqual(['done', 'no_room_in_period', 'not_variable']);
});
