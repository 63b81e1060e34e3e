import { afterEach, expect, test } from 'vitest';
import { RAILS } from '../../domain/vocabulary';
import { readAdyenReport } from '../../server/providers/adyen/report';
import { debitCall } from './fixtures';
import { startRig, valueOf } from './rig';

let rig;
afterEach(() => rig.close());

const listed = async ({ account }, since) =>
  rig.rail.listPayments
    ? valueOf(await rig.rail.listPayments(account, since))
    : readAdyenReport(Buffer.from(await rig.control.adyenReport()));

test.each(RAILS)("the provider's records on %s show each debit, and no set-up", async (name) => {
  rig = await startRig(name);
  const since = rig.now();
  const mandate = await rig.approved();
  const drawnOn = name === 'upi' ? { mandateRef: mandate.mandateRef } : { token: mandate.token };
  const states = {
    succeed: { kind: 'succeeded' },
    fail: { kind: 'failed', reason: 'insufficient_funds' },
    hold: { kind: 'pending' },
  };
  const expected = [];
  for (const [debits, state] of Object.entries(states)) {
    await rig.control.setBehaviour({ debits });
    const call = await rig.notified(mandate, {
      noticeNo: expected.length + 1,
      amountPaise: 1_999_05,
    });
    const { paymentRef } = await rig.rail.charge(call);
    const { attemptRef, amountPaise, billingDate } = call;
    const at = expect.stringContaining(`${billingDate}T01:3`);
    const { account } = mandate;
    expected.push({ ...state, account, attemptRef, paymentRef, amountPaise, at, drawnOn });
  }
  expect(await listed(mandate, since)).toMatchObject(expected);
});

test("Razorpay's list starts at the time given, and goes past its first page", async () => {
  rig = await startRig('enach');
  const mandate = await rig.approved();
  await rig.rail.charge(await rig.notified(mandate));
  const calls = Array.from({ length: 101 }, () => debitCall(mandate, rig.now()));
  for (const call of calls) call.noticeRef = valueOf(await rig.rail.notify(call));
  await rig.goTo(calls[0].billingDate);
  const since = rig.now();
  for (const call of calls) await rig.rail.charge({ ...call, sendBy: undefined });
  const refs = (items) => items.map(({ attemptRef }) => attemptRef);
  expect(refs(await listed(mandate, since))).toEqual(refs(calls));
}, 60_000);
