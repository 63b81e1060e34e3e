// A sale that takes several tries before its mandate is approved.
import { describe, expect, test } from 'vitest';
import { payerOf } from '../../support/payer';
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
  expect(await at.shop.list('/attention')).toMatchObject([
    { kind: 'approval_lapsed', amountPaise: 2500_00, label: 'Redmi' },
  ]);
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

test('only the latest try is collected by hand, since it has all the cash', async () => {
  const first = await at.shop.pendingMandate();
  await at.pay(first, 2500);
  await at.moveTo(10);
  const second = await sendAgain(first);
  await at.pay(second, 1000);
  await at.moveTo(12);
  expect(await at.refusal(`/mandates/${first.id}/keep-dues`)).toBe('409 already_replaced');
  await at.shop.post(`/mandates/${second.id}/keep-dues`);
  expect(await at.balance(first)).toEqual({ paid: 3500, uncollected: 4000 });
});

describe('a cheque for ₹2,500 of ₹7,500 that bounces after the sale was sent again', () => {
  async function sentAgainLessCheque() {
    const first = await at.shop.pendingMandate();
    const [{ id: debitId }] = await at.shop.debitsOf(first.id);
    const cheque = await at.pay(first, 2500, { method: 'cheque' });
    await at.moveTo(10);
    const second = await sendAgain(first);
    const approve = () => at.server.event('authorised', second.providerMandateRef);
    const undo = () => at.shop.post(`/payments/${cheque.id}/undo`);
    return { first, second, cheque, debitId, approve, undo };
  }

  test('is overdue on the new mandate, whose autopay takes only what was approved', async () => {
    const { first, second, cheque, approve, undo } = await sentAgainLessCheque();
    await approve();
    await undo();
    expect(await at.refusal(`/payments/${cheque.id}/undo`)).toBe('409 already_undone');
    expect(await at.balance(first)).toEqual({ overdue: 2500, toCome: 5000 });
    expect(await at.home()).toMatchObject({ overduePaise: 2500_00 });
    const [due] = await at.shop.list(`/customers/${first.customerId}/dues`);
    expect(due).toMatchObject({
      mandateId: second.id,
      billLabel: 'Earlier payment undone',
      scheduledDate: at.today,
      outstandingPaise: 2500_00,
      canRetry: false,
    });

    await at.moveTo(75);
    expect(await at.taken(second)).toEqual([2500, 2500]);
    expect(await at.balance(first)).toEqual({ paid: 5000, overdue: 2500 });
    await payerOf(at.server, second).pay();
    expect(await at.balance(first)).toEqual({ paid: 7500 });
  });

  test("takes no room from its period's instalment", async () => {
    const { second, approve, undo } = await sentAgainLessCheque();
    await approve();
    await undo();
    const { id } = await at.debit(second);
    await at.shop.post(`/debits/${id}/skip`);
    expect(await at.shop.post(`/debits/${id}/restore`)).toMatchObject({ status: 'scheduled' });
  });

  test('is owed once the link that waits is approved', async () => {
    const { first, debitId, approve } = await sentAgainLessCheque();
    await at.shop.post(`/debits/${debitId}/restore`);
    expect(await at.balance(first)).toEqual({});
    await approve();
    expect(await at.balance(first)).toEqual({ overdue: 2500, toCome: 5000 });
  });

  test('is part of the sale again if that link lapses too', async () => {
    const { first, second, undo } = await sentAgainLessCheque();
    await at.moveTo(12);
    await undo();
    expect(await at.balance(first)).toEqual({});
    expect(await proposalAfter(second)).toMatchObject({ amountPaise: 2500_00, totalDebits: 3 });
    await at.shop.post(`/mandates/${second.id}/keep-dues`);
    expect(await at.balance(first)).toEqual({ overdue: 2500, uncollected: 5000 });
  });
});

describe('money that moves between the offer and Send', () => {
  const REFUSED = /409.*dues_changed/;

  async function cancelled(mandate) {
    await at.shop.post(`/mandates/${mandate.id}/cancel`);
    return proposalAfter(mandate);
  }

  test('a cheque that bounces is asked for after all', async () => {
    const first = await at.shop.pendingMandate();
    const cheque = await at.pay(first, 2500, { method: 'cheque' });
    const offer = await cancelled(first);
    await at.shop.post(`/payments/${cheque.id}/undo`);
    await expect(at.shop.draftMandate(offer)).rejects.toThrow(REFUSED);
    await at.shop.activeMandate(await proposalAfter(first));
    expect(await at.balance(first)).toEqual({ toCome: 7500 });
  });

  test.each(['pendingMandate', 'activeMandate'])('cash on a %s is not debited', async (made) => {
    const first = await at.shop[made]();
    const offer = await cancelled(first);
    await at.pay(first, 2500, { mandateId: first.id });
    await expect(at.shop.draftMandate(offer)).rejects.toThrow(REFUSED);
    await at.shop.activeMandate(await proposalAfter(first));
    expect(await at.balance(first)).toEqual({ paid: 2500, toCome: 5000 });
  });

  test('a draft that waited is sent only once it is edited', async () => {
    const first = await at.shop.pendingMandate();
    const { unpaidPaise: _, ...offer } = await cancelled(first);
    const { id } = await at.shop.draftMandate(offer);
    await at.pay(first, 2500, { mandateId: first.id });
    expect(await at.refusal(`/mandates/${id}/send`)).toBe('409 dues_changed');
    await at.shop.put(`/mandates/${id}`, { ...offer, totalDebits: 2 });
    expect(await at.shop.post(`/mandates/${id}/send`)).toMatchObject({ totalPaise: 5000_00 });
  });
});

test('a Skip on an earlier try was never left out of the later one, so its undo adds nothing', async () => {
  const first = await at.shop.pendingMandate();
  const [{ id: debitId }] = await at.shop.debitsOf(first.id);
  await at.shop.post(`/debits/${debitId}/skip`);
  await at.moveTo(10);
  await at.server.event('authorised', (await sendAgain(first)).providerMandateRef);
  await at.shop.post(`/debits/${debitId}/restore`);
  expect(await at.balance(first)).toEqual({ toCome: 7500 });
});
