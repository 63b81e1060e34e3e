// A flat that never approved its mandate owes its maintenance and levies all the same.
import { expect, test } from 'vitest';
import { payerOf } from '../../support/payer';
import { pasted, preview, runBatch } from '../../support/sheets';
import { booksForFile } from './setting';

const at = booksForFile();

/** ₹2,500 on days 3, 10, 17 and 24. Its link has lapsed, and the first two are overdue. */
async function lapsedFlat(keepDues = true) {
  const terms = { keepDues, frequency: 'weekly', totalDebits: 4, startDate: at.day(3) };
  const flat = await at.shop.pendingMandate(terms);
  await at.moveTo(11);
  return flat;
}
const levy = { amountPaise: 10_000_00, label: 'Lift levy' };

test('Needs attention shows what is overdue', async () => {
  const { id } = await lapsedFlat();
  expect((await at.shop.mandate(id)).collectedByHand).toBe(true);
  expect(await at.shop.list('/attention')).toMatchObject([{ amountPaise: 5000_00 }]);
});

test('a rise applies to the dues ahead, and Send again covers it', async () => {
  const flat = await lapsedFlat();
  const raised = await at.shop.post(`/mandates/${flat.id}/change`, { amountPaise: 3000_00 });
  expect(raised).toMatchObject({ amountPaise: 3000_00, maxAmountPaise: 3000_00 });
  expect(await at.balance(flat)).toEqual({ overdue: 5000, uncollected: 6000 });
  const proposal = await at.shop.get(`/mandates/${flat.id}/send-again`);
  expect(proposal).toMatchObject({ owedPaise: 11_000_00, amountPaise: 2750_00, totalDebits: 4 });
  await at.moveTo(18);
  expect(await at.balance(flat)).toEqual({ overdue: 8000, uncollected: 3000 });
});

test('a levy is owed from its date, can be corrected, and is never debited', async () => {
  const flat = await lapsedFlat();
  const path = `/mandates/${flat.id}/collect`;
  const bill = await at.shop.post(path, { ...levy, date: at.day(12) });
  expect(await at.refusal(path, levy)).toBe('409 label_used');
  await at.shop.put(`/debits/${bill.id}`, { amountPaise: 9000_00 });
  expect(await at.balance(flat)).toEqual({ overdue: 5000, uncollected: 14_000 });
  await at.moveTo(13);
  expect(await at.home()).toMatchObject({ overduePaise: 14_000_00 });
  expect((await payerOf(at.server, flat).open()).text).toContain('Lift levy');
  const timeline = await at.shop.list(`/mandates/${flat.id}/timeline`);
  expect(timeline.filter(({ cause }) => cause === 'bill_added')).toHaveLength(1);
  expect([await at.notices(flat), await at.charges(flat)]).toEqual([[], []]);
});

test('a bill needs a label, an amount that the rail could take, and a customer', async () => {
  const flat = await lapsedFlat();
  const path = `/mandates/${flat.id}/collect`;
  expect(await at.refusal(path, { amountPaise: 500_00 })).toBe('409 not_variable');
  expect(await at.refusal(path, { ...levy, amountPaise: 100_000_01 })).toBe(
    '422 amount_above_upi_limit',
  );
  await at.shop.call('DELETE', `/customers/${flat.customerId}`);
  expect(await at.refusal(path, levy)).toBe('404 not_found');
});

test('a mandate that keeps no dues takes neither', async () => {
  const { id } = await lapsedFlat(false);
  expect((await at.shop.mandate(id)).collectedByHand).toBe(false);
  expect(await at.refusal(`/mandates/${id}/change`, { amountPaise: 2000_00 })).toBe(
    '409 mandate_not_active',
  );
  expect(await at.refusal(`/mandates/${id}/collect`, { ...levy, amountPaise: 100 })).toBe(
    '409 mandate_not_active',
  );
});

test('a sheet of levies reaches it too', async () => {
  const flat = await lapsedFlat();
  const cells = [
    ['Mobile', 'Bill no', 'Amount'],
    [flat.customerMobile, 'Lift levy', 10_000],
  ];
  await runBatch(at.shop, await preview(at.shop, pasted(cells), 'bills'));
  expect(await at.balance(flat)).toEqual({ overdue: 5000, uncollected: 15_000 });
});
