import { expect, test } from 'vitest';
import { serverForFile } from '../../support/shared-server';
import { pasted, preview, rowsOf } from '../../support/sheets';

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
