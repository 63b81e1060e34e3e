import { afterEach, beforeEach, expect, test } from 'vitest';
import { debitCall, newId, proposal, PAYER } from './fixtures';
import { startRig, valueOf } from './rig';

let rig;
beforeEach(async () => {
  rig = await startRig('enach');
});
afterEach(() => rig.close());

const kinds = (events) => events.map(({ kind }) => kind);
const retryOf = ({ debitId, noticeRef }) => ({ debitId, noticeNo: 2, earlierNoticeRef: noticeRef });

async function bounced() {
  const mandate = await rig.approved();
  await rig.control.setBehaviour({ debits: 'fail' });
  const first = await rig.notified(mandate);
  const { paymentRef } = await rig.rail.charge(first);
  return { mandate, first, paymentRef };
}

test('polling follows a slow bank whose token webhooks never come', async () => {
  await rig.control.setBehaviour({ bankDelayHours: 72, tokenWebhooks: 'withhold' });
  const mandate = await rig.registered();
  const poll = async () => kinds(valueOf(await rig.rail.pollApproval(mandate)));
  expect(await poll()).toEqual([]);
  expect(kinds(await rig.send('authorised', mandate.mandateRef))).toEqual(['payer_finished']);
  expect(await poll()).toEqual(['payer_finished']);
  await rig.wait(4);
  expect(await rig.news()).toEqual([]);
  expect(await poll()).toEqual(['payer_finished', 'approved']);
});

test('polling finds a rejection', async () => {
  const mandate = await rig.registered();
  await rig.send('declined', mandate.mandateRef);
  expect(kinds(valueOf(await rig.rail.pollApproval(mandate)))).toContain('declined');
});

test('cancelling a link that the payer has just finished deletes its token', async () => {
  const mandate = await rig.registered();
  await rig.send('authorised', mandate.mandateRef);
  valueOf(await rig.rail.cancel(mandate));
  expect((await rig.control.ledger()).tokens).toMatchObject([{ status: 'cancelled' }]);
});

test('a payer without an email address is refused before any call', async () => {
  const terms = proposal('acc_1', rig.now(), { payer: { ...PAYER, email: null } });
  expect(await rig.rail.register(terms)).toEqual({
    kind: 'refused',
    detail: expect.stringContaining('email'),
  });
  expect(rig.exchanges).toEqual([]);
});

test('a notice that is tried again keeps to the one order', async () => {
  const call = debitCall(await rig.approved(), rig.now());
  await rig.control.setBehaviour({ notices: 'unreachable' });
  await rig.rail.notify(call);
  await rig.control.setBehaviour({ notices: 'accept' });
  valueOf(await rig.rail.notify(call));
  expect(rig.exchanges.filter(({ request }) => request.url.endsWith('/orders'))).toHaveLength(1);
});

test("a look-up tells a retry's payment from the bounce before it", async () => {
  const { mandate, first, paymentRef } = await bounced();
  const retry = await rig.notified(mandate, retryOf(first));
  expect(await rig.rail.lookUp(first)).toMatchObject({ kind: 'failed', paymentRef });
  expect(await rig.rail.lookUp(retry)).toEqual({ kind: 'absent' });
  await rig.control.setBehaviour({ debits: 'hold' });
  const held = await rig.rail.charge(retry);
  expect((await rig.rail.lookUp(retry)).kind).toBe('pending');
  await rig.send('debit_succeeded', held.paymentRef);
  expect(await rig.rail.lookUp(retry)).toMatchObject({
    kind: 'succeeded',
    paymentRef: held.paymentRef,
  });
});

test('no notice goes for an order that is already paid', async () => {
  const { mandate, first, paymentRef } = await bounced();
  await rig.send('debit_succeeded', paymentRef);
  const refusal = await rig.rail.notify(debitCall(mandate, rig.now(), retryOf(first)));
  expect(refusal).toEqual({ kind: 'refused', detail: expect.stringContaining('already paid') });
  expect((await rig.control.ledger()).notices).toHaveLength(1);
});

test('a retry on an order that was paid late takes nothing, and is no failure', async () => {
  const { mandate, first, paymentRef } = await bounced();
  const retry = await rig.notified(mandate, retryOf(first));
  await rig.send('debit_succeeded', paymentRef);
  expect((await rig.rail.charge(retry)).kind).toBe('unknown');
  expect((await rig.rail.lookUp(retry)).kind).toBe('unknown');
  expect(await rig.rail.lookUp(first)).toMatchObject({ kind: 'succeeded', paymentRef });
  expect((await rig.control.ledger()).charges).toHaveLength(1);
});

test('a charge repeated on its paid order ends as its own payment', async () => {
  const call = await rig.notified(await rig.approved());
  const { paymentRef } = await rig.rail.charge(call);
  expect(await rig.rail.charge(call)).toMatchObject({ kind: 'succeeded', paymentRef });
  expect((await rig.control.ledger()).charges).toHaveLength(1);
});

test('an inactive mandate can be retried within thirty days of its confirmation', async () => {
  await rig.control.setBehaviour({ failureReason: 'mandate_inactive' });
  const { first } = await bounced();
  expect(await rig.news()).toMatchObject([{ kind: 'failed', reason: 'mandate_not_ready' }]);
  await rig.wait(40);
  expect((await rig.rail.lookUp(first)).reason).toBe('mandate_not_ready');
});

test('a refunded payment reads as collected, not as pending', async () => {
  const call = await rig.notified(await rig.approved());
  const { paymentRef } = await rig.rail.charge(call);
  const { mandate, amountPaise } = call;
  await rig.rail.refund({ account: mandate.account, paymentRef, amountPaise, refundId: newId() });
  expect(await rig.rail.lookUp(call)).toEqual({ kind: 'succeeded', paymentRef, amountPaise });
});

test('no notice goes for another amount once the first order turns out paid', async () => {
  const { mandate, first, paymentRef } = await bounced();
  await rig.send('debit_succeeded', paymentRef);
  const rest = debitCall(mandate, rig.now(), { ...retryOf(first), amountPaise: 1_000_00 });
  expect((await rig.rail.notify(rest)).detail).toContain('already paid');
});

test('a revocation that no webhook told of stops the notice', async () => {
  const mandate = await rig.approved();
  await rig.control.setBehaviour({ tokenWebhooks: 'withhold' });
  expect(await rig.send('revoked', mandate.mandateRef)).toEqual([]);
  const outcome = await rig.rail.notify(debitCall(mandate, rig.now()));
  expect(outcome).toMatchObject({ kind: 'refused', revoked: true });
  expect((await rig.control.ledger()).messages).toEqual([]);
});

test.each([
  ['payer_declined', false],
  ['account_closed', true],
])("a registration that ends in %s is the bank's doing: %s", async (reason, byBank) => {
  const { mandateRef } = await rig.registered();
  expect((await rig.send('declined', mandateRef, { reason })).at(-1)).toMatchObject({ byBank });
});
