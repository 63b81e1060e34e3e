// A sale that takes several tries before its mandate is approved.
import { expect, test } from 'vitest';
import { booksForFile } from './setting';

const at = booksForFile();

const proposalAfter = ({ id }) => at.shop.get(`/mandates/${id}/send-again`);
const sendAgain = async (old, change = {}) =>
  at.shop.pendingMandate({ ...(await proposalAfter(old)), ...change });

test('a correction survives a second lapse', async () => {
  const mistyped = await at.shop.pendingMandate({ amountPaise: 25_000_00 });
  await at.shop.post(`/mandates/${mistyped.id}/cancel`);
  const corrected = await sendAgain(mistyped, { amountPaise: 2500_00, label: 'Redmi' });
  await at.moveTo(10);
  const terms = { amountPaise: 2500_00, totalDebits: 3, label: 'Redmi' };
  expect(await proposalAfter(corrected)).toMatchObject(terms);
  expect(await proposalAfter(mistyped)).toMatchObject(terms);
});

test('cash paid on any try is not asked for again', async () => {
  const first = await at.shop.pendingMandate();
  await at.pay(first, 2500);
  await at.moveTo(10);
  const second = await sendAgain(first);
  await at.moveTo(40);
  expect((await at.shop.mandate(second.id)).takesPayment).toBe(true);
  await at.pay(second, 2500, { mandateId: second.id });
  expect(await proposalAfter(second)).toMatchObject({ amountPaise: 2500_00, totalDebits: 1 });
});

test('an earlier try takes no cash, which the later one would debit again', async () => {
  const first = await at.shop.pendingMandate();
  const [{ id: debitId }] = await at.shop.debitsOf(first.id);
  await at.moveTo(10);
  expect((await at.shop.mandate(first.id)).takesPayment).toBe(true);
  const second = await sendAgain(first);
  await at.server.event('authorised', second.providerMandateRef);

  expect((await at.shop.mandate(first.id)).takesPayment).toBe(false);
  for (const choice of [{ mandateId: first.id }, { debitId }]) {
    await expect(at.pay(first, 500, choice)).rejects.toThrow(/409.*already_replaced/);
  }
  expect(await at.refusal(`/debits/${debitId}/paid-outside`)).toBe('409 already_replaced');
  await at.pay(first, 500);
  expect(await at.balance(first)).toEqual({ paid: 500, toCome: 7000 });
});

test('cash that a later try allowed for is not undone, since nobody would owe it', async () => {
  const first = await at.shop.pendingMandate();
  const [{ id: debitId }] = await at.shop.debitsOf(first.id);
  const cash = await at.pay(first, 2500);
  await at.moveTo(10);
  const second = await sendAgain(first);
  await at.server.event('authorised', second.providerMandateRef);

  expect(await at.refusal(`/payments/${cash.id}/undo`)).toBe('409 counted_in_later_mandate');
  expect(await at.refusal(`/debits/${debitId}/restore`)).toBe('409 counted_in_later_mandate');
  expect(await at.balance(first)).toEqual({ paid: 2500, toCome: 5000 });
});
