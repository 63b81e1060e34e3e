// Four merchants, each with one approval, and the provider's books to the paisa.
import { expect, test } from 'vitest';
import { termsForFile } from './setting';

const at = termsForFile();
const moveTo = (day: string) => at.server.moveTo(day);

test('a phone at ₹14,999 in 7 EMIs, moved from the 5th to the 12th', async () => {
  await moveTo('2041-01-01');
  const terms = { amountPaise: 2143_00, lastAmountPaise: 2141_00, totalDebits: 7 };
  const mandate = await at.shop.activeMandate({ ...terms, startDate: '2041-01-05' });
  expect(mandate).toMatchObject({ totalPaise: 14999_00, maxAmountPaise: 2143_00 });
  await moveTo('2041-03-04');
  const moved = await at.act(mandate, 'change', { nextDate: '2041-03-12' });
  expect(moved).toMatchObject({ nextDebitDate: '2041-03-12', totalPaise: 14999_00 });
  await moveTo('2041-08-01');

  expect(await at.ledger(mandate)).toEqual([
    ...['01-05', '02-05', '03-12', '04-12', '05-12', '06-12'].map((day) => [
      `2041-${day}`,
      2143_00,
    ]),
    ['2041-07-12', 2141_00],
  ]);
  expect((await at.shop.mandate(mandate.id)).status).toBe('completed');
  expect(await at.changes(mandate)).toMatchObject([
    {
      cause: 'dates_moved',
      change: { oldDate: '2041-03-05', newDate: '2041-03-12', firstSequenceNo: 3 },
    },
  ]);
});

test.each([
  ['upi', 2042],
  ['enach', 2044],
])("a society's quarterly ₹10,800 on %s, with a levy and the yearly rise", async (rail, year) => {
  await moveTo(`${year}-03-20`);
  const mandate = await at.shop.activeMandate({
    rail,
    label: 'A-101',
    amountPaise: 10800_00,
    maxAmountPaise: 14000_00,
    frequency: 'quarterly',
    totalDebits: 6,
    startDate: `${year}-04-01`,
  });
  await at.bill(mandate, 2000, 'Diwali levy', `${year}-10-20`);
  const fromDebitId = (await at.debit(mandate, 4)).id;
  await at.act(mandate, 'change', { amountPaise: 11880_00, fromDebitId });
  const schedule = await at.shop.list(`/mandates/${mandate.id}/debits?sort=date`);
  expect(schedule.map(({ sequenceNo }) => sequenceNo)).toEqual([1, 2, 3, 7, 4, 5, 6]);
  expect(schedule[3]).toMatchObject({ label: 'Diwali levy', mandateLabel: 'A-101' });
  await moveTo(`${year + 1}-07-05`);

  expect(await at.ledger(mandate)).toEqual([
    [`${year}-04-01`, 10800_00],
    [`${year}-07-01`, 10800_00],
    [`${year}-10-01`, 10800_00],
    [`${year}-10-20`, 2000_00],
    [`${year + 1}-01-01`, 10800_00],
    [`${year + 1}-04-01`, 11880_00],
    [`${year + 1}-07-01`, 11880_00],
  ]);
  expect(await at.shop.mandate(mandate.id)).toMatchObject({
    status: 'completed',
    amountPaise: 11880_00,
    totalPaise: 66960_00,
    paidDebits: 6,
  });
  expect(await at.changes(mandate)).toMatchObject([
    { cause: 'bill_added', billLabel: 'Diwali levy', change: { newPaise: 2000_00 } },
    { cause: 'instalment_changed', change: { oldPaise: 10800_00, newPaise: 11880_00 } },
  ]);
  const month = `from=${year}-10-01&to=${year}-10-31`;
  expect(await at.shop.get(`/statement.csv?${month}`)).toContain('A-101 · Diwali levy');
  const [levy] = (await at.shop.get(`/payments?${month}`)).items;
  expect(levy.covers).toMatchObject([{ label: 'A-101', billLabels: 'Diwali levy' }]);
});

test("a distributor's invoices, several in a week", async () => {
  const mandate = await at.variable({ amountPaise: 50000_00 });
  await at.shop.post(`/mandates/${mandate.id}/collect`, { amountPaise: 18250_50, label: 'INV-1' });
  await at.bill(mandate, 30000, 'INV-2', at.day(4));
  const third = { amountPaise: 1749_51, label: 'INV-3' };
  expect(await at.refused(mandate, 'collect', third)).toMatchObject({
    status: 409,
    code: 'no_room_in_period',
    maxPaise: 1749_50,
    nextDate: at.day(7),
  });
  await at.act(mandate, 'collect', { ...third, date: at.day(7) });
  await at.moveTo(8);
  // Paying one invoice of the last period does not end the mandate.
  await at.bill(mandate, 900, 'INV-4');
  await at.moveTo(30);

  expect(await at.ledger(mandate)).toEqual([
    [at.day(1), 18250_50],
    [at.day(4), 30000_00],
    [at.day(7), 1749_51],
    [at.day(9), 900_00],
  ]);
});

test("a tutor's summer break ends by itself", async () => {
  await moveTo('2046-04-01');
  const terms = { amountPaise: 1500_00, startDate: '2046-04-05', totalDebits: 5 };
  const mandate = await at.shop.activeMandate(terms);
  await moveTo('2046-04-25');
  const until = '2046-07-05';
  expect(await at.preview(mandate, 'pause', { until })).toMatchObject({
    skipped: [{ scheduledDate: '2046-05-05' }, { scheduledDate: '2046-06-05' }],
    skippedPaise: 3000_00,
    nextDebitDate: until,
  });
  expect(await at.act(mandate, 'pause', { until })).toMatchObject({
    status: 'paused',
    pausedUntil: until,
  });
  await moveTo('2046-07-02');
  expect((await at.shop.mandate(mandate.id)).status).toBe('paused');
  await moveTo('2046-07-03');
  expect(await at.shop.mandate(mandate.id)).toMatchObject({ status: 'active', pausedUntil: null });
  await moveTo('2046-08-06');

  expect(await at.ledger(mandate)).toEqual(
    ['2046-04-05', '2046-07-05', '2046-08-05'].map((day) => [day, 1500_00]),
  );
  expect(await at.balance(mandate)).toEqual({ paid: 4500, waived: 3000 });
});
