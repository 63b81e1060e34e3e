import { expect, test } from 'vitest';
import { booksForFile } from './setting';

const at = booksForFile();

test('the fees that a late Resume skipped are restored at once, from the day chosen', async () => {
  const terms = { frequency: 'daily', totalDebits: 10, amountPaise: 100_00, startDate: at.day(3) };
  const mandate = await at.shop.activeMandate(terms);
  const path = `/mandates/${mandate.id}`;
  const debits = await at.shop.debitsOf(mandate.id);
  await at.shop.post(`/debits/${debits[9].id}/skip`);
  await at.shop.post(`${path}/pause`);
  await at.moveTo(14);
  expect((await at.shop.mandate(mandate.id)).skippedInPausePaise).toBe(900_00);

  const restored = await at.shop.post(`${path}/restore`, { from: at.day(7) });
  expect(restored.skippedInPausePaise).toBe(400_00);
  expect(await at.balance(mandate)).toEqual({ overdue: 500, waived: 500 });

  await at.shop.post(`${path}/restore`);
  expect(await at.balance(mandate)).toEqual({ overdue: 900, waived: 100 });
  expect(await at.refusal(`${path}/restore`)).toBe('409 nothing_to_restore');
  expect(await at.taken(mandate)).toEqual([]);
});

test('what a pause skipped is not restored once the customer is deleted', async () => {
  const terms = { frequency: 'daily', totalDebits: 3, startDate: at.day(3) };
  const mandate = await at.shop.activeMandate(terms);
  const path = `/mandates/${mandate.id}`;
  await at.shop.post(`${path}/pause`);
  await at.moveTo(7);
  await at.shop.post(`${path}/cancel`);
  await at.shop.call('DELETE', `/customers/${mandate.customerId}`);

  expect(await at.refusal(`${path}/restore`)).toBe('404 not_found');
  const { balance } = await at.shop.mandate(mandate.id);
  expect(balance).toMatchObject({ overduePaise: 0, waivedPaise: 7500_00 });
});

test("a debit's payments are those that went to it, each whole", async () => {
  const mandate = await at.shop.activeMandate();
  await at.pay(mandate, 1000);
  await at.pay(mandate, 2000);
  const amountsOf = async ({ id }) =>
    (await at.shop.list(`/customers/${mandate.customerId}/payments?debitId=${id}`)).map(
      ({ amountPaise }) => amountPaise / 100,
    );
  const debits = await at.shop.debitsOf(mandate.id);
  expect(await Promise.all(debits.map(amountsOf))).toEqual([[2000, 1000], [2000], []]);
});

test('a preview says when a payment would complete a mandate, and saves nothing', async () => {
  const mandate = await at.shop.activeMandate();
  const path = `/customers/${mandate.customerId}/payments/preview`;
  const completes = async (query) => (await at.shop.get(`${path}?${query}`)).completesMandates;
  const [, , last] = await at.shop.debitsOf(mandate.id);
  expect(await completes('amountPaise=749999')).toBe(0);
  expect(await completes(`amountPaise=250000&debitId=${last.id}`)).toBe(0);
  expect(await completes('amountPaise=750000')).toBe(1);
  expect(await at.entries(mandate)).toEqual([]);

  await at.pay(mandate, 7500);
  expect((await at.shop.mandate(mandate.id)).status).toBe('completed');
});

test('a preview says when a Skip or a write-off would complete a mandate', async () => {
  const mandate = await at.shop.activeMandate();
  const path = `/customers/${mandate.customerId}/payments/preview?writeOff=all`;
  const completes = async (query) => (await at.shop.get(`${path}&${query}`)).completesMandates;
  const [first, second, last] = await at.shop.debitsOf(mandate.id);
  expect(await completes(`mandateId=${mandate.id}`)).toBe(0);

  await at.pay(mandate, 2500, { debitId: last.id });
  expect(await completes(`mandateId=${mandate.id}`)).toBe(1);
  expect(await completes(`debitId=${first.id}`)).toBe(0);
  await at.shop.post(`/debits/${first.id}/skip`);
  expect(await completes(`debitId=${second.id}`)).toBe(1);
  expect(await at.balance(mandate)).toEqual({ paid: 2500, waived: 2500, toCome: 2500 });
});
