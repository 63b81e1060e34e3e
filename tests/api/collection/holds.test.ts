import { describe, expect, test, vi } from 'vitest';
import { unsendAttempt } from '../../../domain/book/charges';
import { DAY_MS, later } from '../../../domain/calendar';
import { changeDebit } from '../../../server/actions/change-books';
import { runJob } from '../../../server/admin/admin';
import { reconcileWithReport } from '../../support/reconcile';
import { settingForFile } from './setting';

const at = settingForFile();
const admin = (...args: string[]) => runJob(args, (job) => job(at.server.context));
const monthly = (terms = {}) => at.shop.activeMandate({ startDate: at.day(3), ...terms });
const overdue = async () => (await at.shop.get('/dashboard')).overduePaise;

describe('a suspension', () => {
  test('stops notices, debits, Retry, Collect now and Send, and makes nobody overdue', async () => {
    const { debit: failed } = await at.withFailedDebit();
    const notified = await monthly({ startDate: at.day(5), frequency: 'weekly' });
    const unnotified = await monthly({ startDate: at.day(7), rail: 'enach' });
    const variable = await monthly({ startDate: at.day(5), amountType: 'variable_max' });
    const draft = await at.shop.draftMandate();
    await admin('suspend', at.shop.business.id);

    expect(await at.refusal(`/debits/${failed.id}/retry`)).toBe('409 collection_held');
    const offered = async () => (await at.shop.list('/attention')).map(({ action }) => action);
    expect(await offered()).toEqual(['call']);
    const collect = await at.refusal(`/mandates/${variable.id}/collect`, { amountPaise: 100_00 });
    expect(collect).toBe('409 collection_held');
    expect(await at.refusal(`/mandates/${draft.id}/send`)).toBe('409 collection_held');
    await at.moveTo(8);
    expect(await at.notices(unnotified)).toEqual([]);
    for (const mandate of [notified, unnotified]) {
      expect(await at.charges(mandate)).toEqual([]);
      expect(await at.debit(mandate)).toMatchObject({ status: 'skipped', skipReason: 'suspended' });
    }
    expect(await overdue()).toBe(failed.amountPaise);

    await admin('unsuspend', at.shop.business.id);
    expect(await offered()).toEqual(['retry']);
    await at.moveTo(12);
    expect(await at.statuses(notified)).toEqual(['skipped', 'succeeded', 'scheduled']);
    await at.shop.post(`/debits/${(await at.debit(notified)).id}/restore`);
    expect(await overdue()).toBe(failed.amountPaise + 2500_00);
  });

  test('lifted in time loses nothing, and lifted too late for the notice fails nothing', async () => {
    const [tooLate, inTime] = [await monthly(), await monthly({ startDate: at.day(4) })];
    await admin('suspend', at.shop.business.id);
    await at.moveTo(3, '05:00');
    await admin('unsuspend', at.shop.business.id);
    await at.moveTo(4, '09:00');
    expect(await at.debit(tooLate)).toMatchObject({ status: 'skipped', skipReason: 'suspended' });
    expect((await at.debit(inTime)).status).toBe('succeeded');
  });
});

describe.each(['upi', 'enach'])('a debit that its provider loses on %s', (rail) => {
  test.each([
    ['its charge is unreachable', { debits: 'unreachable' }],
    ['its notice is unreachable', { notices: 'unreachable' }],
    ['its notice is refused', { notices: 'refuse' }],
  ])('runs later, behind a fresh notice, when %s', async (_name, trouble) => {
    const mandate = await monthly({ rail });
    await at.server.behave(trouble);
    await at.moveTo(trouble.notices === 'refuse' ? 1 : 4);
    await at.server.behave({ debits: 'succeed', notices: 'accept' });
    await at.moveTo(8);

    expect(await at.debit(mandate)).toMatchObject({ status: 'succeeded', attempts: 1 });
    expect(await at.charges(mandate)).toHaveLength(1);
    expect((await at.notices(mandate)).at(-1).billingDate > at.day(3)).toBe(true);
  });
});

describe('booking again', () => {
  test('stops after three times, and never happens on a daily mandate or when switched off', async () => {
    const rebookings = async ({ id }) =>
      (await at.shop.list(`/mandates/${id}/timeline`)).filter(
        ({ cause }) => cause === 'auto_retry_booked',
      ).length;
    const [usual, daily] = [await monthly(), await monthly({ frequency: 'daily' })];
    const byHand = await at.server.merchant();
    await byHand.put('/business', { autoRetry: false });
    const switchedOff = await byHand.activeMandate({ startDate: at.day(3) });
    await at.server.behave({ notices: 'refuse' });
    await at.moveTo(10);

    expect([await rebookings(usual), await rebookings(daily)]).toEqual([3, 0]);
    const waiting = { status: 'failed', retryKind: null, canRetry: true };
    expect(await at.debit(usual)).toMatchObject(waiting);
    expect((await byHand.debitsOf(switchedOff.id))[0]).toMatchObject(waiting);
  });

  test('does not happen once no collector ran, whatever the provider did before', async () => {
    const mandate = await monthly();
    await at.server.behave({ debits: 'unreachable' });
    await at.moveTo(3);
    await at.moveTo(5, '08:00', { outage: true });
    expect(await at.debit(mandate)).toMatchObject({ failureReason: 'missed', retryKind: null });
  });
});

describe('an attempt that the books do not hold', () => {
  async function forgotten(terms = {}) {
    const mandate = await monthly(terms);
    await at.server.behave({ debits: 'hold' });
    await at.moveTo(3);
    const { id } = await at.debit(mandate);
    await changeDebit(at.server.context, at.shop.business.id, id, (book, debit) =>
      unsendAttempt({ book, debit, attempt: book.attempts[0] }),
    );
    return { mandate, id, paymentRef: (await at.charges(mandate))[0].paymentRef };
  }

  test.each(['upi', 'enach'])('is booked by its success on %s', async (rail) => {
    const { mandate, paymentRef } = await forgotten({ rail });
    await at.server.event('debit_succeeded', paymentRef);
    const paid = { status: 'succeeded', attempts: 1, providerPaymentRef: paymentRef };
    expect(await at.debit(mandate)).toMatchObject(paid);
    expect(await at.cases(mandate)).toEqual([]);
  });

  test('is spent by its failure, and Retry then takes the next key', async () => {
    const { mandate, id, paymentRef } = await forgotten();
    await at.server.event('debit_failed', paymentRef);
    expect(await at.debit(mandate)).toMatchObject({
      status: 'failed',
      attempts: 1,
      retryKind: null,
    });
    await at.server.behave({ debits: 'succeed' });
    await at.shop.post(`/debits/${id}/retry`);
    await at.moveTo(5);
    expect(await at.charges(mandate)).toMatchObject([
      { reference: `D${id}A1`, status: 'failed' },
      { reference: `D${id}A2`, status: 'succeeded' },
    ]);
  });
});

test.each(['upi', 'enach'])(
  "an attempt in doubt under 1.0.0's key resolves on %s",
  async (rail) => {
    const mandate = await monthly({ rail });
    const { db, providers } = at.server.context;
    const charge = vi.spyOn(providers.inBackground.rails[rail], 'charge');
    charge.mockResolvedValue({ kind: 'unknown', detail: 'Timed out' });
    await at.moveTo(3, '06:01');
    const { id } = await at.debit(mandate);
    await db
      .updateTable('attempts')
      .set({ id: `D${id}N1` })
      .where('debitId', '=', id)
      .execute();
    charge.mockRestore();

    await at.moveTo(3, '09:00');
    expect(await at.charges(mandate)).toMatchObject([{ reference: `D${id}N1` }]);
    expect(await at.debit(mandate)).toMatchObject({ status: 'succeeded', attempts: 1 });
  },
);

test('no mandate is ended by time while endings wait', async () => {
  const pending = await at.shop.pendingMandate();
  const unused = await monthly({
    amountType: 'variable_max',
    frequency: 'daily',
    endDate: at.day(3),
  });
  const statuses = async () => [
    (await at.shop.mandate(pending.id)).status,
    (await at.shop.mandate(unused.id)).status,
  ];
  const endingsWaitUntil = later(await at.server.now(), 4 * DAY_MS);
  await at.server.context.db.updateTable('watch').set({ endingsWaitUntil }).execute();

  await at.moveTo(4, '07:00', { outage: true });
  expect(await statuses()).toEqual(['pending_authorisation', 'active']);
  await at.moveTo(4, '09:00');
  expect(await statuses()).toEqual(['failed', 'expired']);
});

test("a notice that fell in a restore's hold never leads to a debit unasked", async () => {
  const [inHold, afterIt] = [await monthly(), await monthly({ startDate: at.day(4) })];
  await expect(admin('hold', '--since', '1/2/2040')).rejects.toThrow('--since must be a date');
  await admin('hold', '--since', at.today);
  await at.moveTo(1);
  await expect(admin('resume')).rejects.toThrow('admin reconcile --adyen-report FILE');
  await expect(admin('resume', '--no-adyen-report')).rejects.toThrow('The hold stays');
  expect(await at.debit(inHold)).toMatchObject({ canRetry: false, retryBar: 'collection_held' });
  await reconcileWithReport(at.server);
  expect(await admin('resume')).toEqual(['Collection goes on.']);
  expect(await at.debit(inHold)).toMatchObject({ canRetry: true, retryBar: null });
  expect(await admin('resume')).toEqual(['Collection was not on hold.']);

  await at.moveTo(5);
  expect(await at.notices(inHold)).toEqual([]);
  expect(await at.debit(inHold)).toMatchObject({ failureReason: 'missed', retryKind: null });
  expect((await at.debit(afterIt)).status).toBe('succeeded');
  expect((await at.server.get('/config')).restoredTo).not.toBeNull();
  await at.moveTo(16);
  expect((await at.server.get('/config')).restoredTo).toBeNull();
});
