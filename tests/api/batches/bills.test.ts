import { expect, test } from 'vitest';
import { addDays } from '../../../domain/calendar';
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
  ['its name as a ledger has it', 'M/s. Gupta Stores', '', gupta],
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

test('a levy is named once for the sheet, and one that does not fit is told what would', async () => {
  const society = await server.merchant();
  const terms = { frequency: 'weekly', maxAmountPaise: 4000_00 };
  await society.activeMandate({ ...terms, label: 'A-1' });
  const { startDate } = await society.activeMandate({ ...terms, label: 'A-2' });
  await society.post(`/mandates/${(await society.list('/mandates?q=A-2'))[0].id}/collect`, {
    amountPaise: 1000_00,
    label: 'Parking',
  });
  const sheet = pasted([
    ['Flat', 'Holi levy'],
    ['A-1', 1500],
    ['A-2', 1500],
  ]);
  const batch = await preview(society, sheet, 'bills');
  await society.put(`/batches/${batch.id}`, { defaults: { label: 'Holi' } });
  const nextDate = addDays(startDate, 7);
  expect(await rowsOf(society, batch)).toMatchObject([
    { status: 'ready', values: { label: 'Holi', amountPaise: 1500_00 } },
    { problem: { code: 'no_room_in_period', maxPaise: 500_00, nextDate } },
  ]);
});

test("the second line of Tally's header is no bill", async () => {
  const sheet = [
    ['Ref. No.', "Party's Name", 'Pending', 'Overdue'],
    ['', '', 'Amount', 'by days'],
    ['T-1', 'Gupta Stores', '10.00 Dr', 3],
  ];
  const { counts } = await preview(merchant, pasted(sheet), 'bills');
  expect(counts).toMatchObject({ problem: 0, left_out: 1 });
});
