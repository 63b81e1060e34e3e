import { afterEach, beforeEach, expect, test } from 'vitest';
import { UPI_APPS } from '../../domain/upi';
import { debitCall, newId } from './fixtures';
import { startRig, valueOf } from './rig';

let rig;
beforeEach(async () => {
  rig = await startRig('upi');
});
afterEach(() => rig.close());

test.each(['qr', 'intent'])(
  'a %s request is short-lived, and its token keeps its type',
  async (form) => {
    const { terms, mandateRef, link } = await rig.registered();
    expect([mandateRef, link]).toEqual([`M${terms.mandateId}`, null]);
    const request = valueOf(await rig.rail.requestApproval({ ...terms, requestId: newId() }, form));
    expect(request.uri).toMatch(/^upi:\/\/mandate\?/);
    expect(request.expiresAt - rig.now()).toBeLessThanOrEqual(5 * 60_000);
    expect(await rig.send('authorised', mandateRef)).toMatchObject([
      { details: { upiType: `upi_${form}` } },
    ]);
  },
);

test('a notice sent again is the same notice', async () => {
  const call = debitCall(await rig.approved(), rig.now());
  const noticeRef = valueOf(await rig.rail.notify(call));
  expect(valueOf(await rig.rail.notify(call))).toBe(noticeRef);
  expect((await rig.control.ledger()).notices).toHaveLength(1);
});

test("one date's notice does not pass for another's", async () => {
  const call = debitCall(await rig.approved(), rig.now());
  valueOf(await rig.rail.notify(call));
  const keys = () => rig.exchanges.at(-1).request.headers['idempotency-key'];
  const first = keys();
  await rig.wait(1);
  await rig.rail.notify(debitCall(call.mandate, rig.now(), { debitId: call.debitId }));
  expect(keys()).not.toBe(first);
});

test.each([1, 998])('notice number %i has a sequence number that Adyen takes', async (noticeNo) => {
  const call = await rig.notified(await rig.approved(), { noticeNo });
  expect((await rig.rail.charge(call)).kind).toBe('pending');
});

test('sequence numbers never start over', async () => {
  const call = debitCall(await rig.approved(), rig.now(), { noticeNo: 999 });
  expect(await rig.rail.notify(call)).toMatchObject({
    kind: 'refused',
    detail: expect.stringContaining('998 notices'),
  });
  expect(await rig.control.ledger()).toMatchObject({ notices: [], violations: [] });
});

test.each(Object.keys(UPI_APPS))('a request can be for the app %s alone', async (app) => {
  const { terms } = await rig.registered();
  const { uri } = valueOf(await rig.rail.requestApproval({ ...terms, requestId: newId() }, app));
  expect(uri).toContain(`${app}://upi/mandate?`);
});

test("a timeout under the acquirer's own code is no failure that could be retried", async () => {
  await rig.control.setBehaviour({ debits: 'fail', failureReason: 'timed_out' });
  expect((await rig.rail.charge(await rig.notified(await rig.approved()))).kind).toBe('pending');
  expect(await rig.news()).toEqual([]);
  expect(rig.webhooks.at(-1).body).toContain('MD299:');
});

test("a mandate's approval is found by its shopper, for as long as its token lives", async () => {
  const mandate = await rig.approved();
  const { mandateRef, token, details } = mandate;
  const find = async () => valueOf(await rig.rail.findApprovals({ ...mandate, token: null }));
  expect(await find()).toMatchObject([{ kind: 'approved', mandateRef, token, details }]);
  valueOf(await rig.rail.cancel(mandate));
  expect(await find()).toEqual([]);
});
