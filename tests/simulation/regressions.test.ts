// Orders of events that are easy to get wrong, each as the shortest story that shows it.
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { applyResult } from '../../domain/book/payments';
import { changeDebitTerms } from '../../server/actions/debits/change-debit-terms';
import { payNow } from '../../server/actions/payments/pay-now';
import { refundPayment } from '../../server/actions/payments/reverse-payment';
import { claimDebits } from '../../server/collector/claim-debits';
import { performJob } from '../../server/collector/debit-jobs';
import { recordReports } from '../../server/collector/record-reports';
import { sendRefund } from '../../server/collector/send-refund';
import { leaseDueRows } from '../../server/db/books/due-work';
import { openDatabase } from './machinery/database';
import { approvedMandate } from './story';

const TURNS_OVERDUE = new Date('2027-03-11T00:00+05:30');
let database;
beforeAll(async () => (database = await openDatabase()));
afterAll(() => database.close());

describe.each(['upi', 'enach'])('on %s', (rail) => {
  test('Retry after a refused notice never collects before the agreed date', async () => {
    const { sandbox, workAt, retry, debit } = await approvedMandate(database, rail);
    sandbox.setBehaviour({ notices: 'refuse' });
    await workAt('08T06:00');
    expect(await debit()).toMatchObject({ status: 'failed', failureReason: 'notice_refused' });

    sandbox.setBehaviour({ notices: 'accept' });
    await retry();
    await workAt('08T06:01', '09T06:01');
    expect(sandbox.ledger().charges).toEqual([]);
    await workAt('10T06:00');
    expect(await debit()).toMatchObject({ status: 'succeeded', attempts: 1 });
  });

  test.each([
    { call: 'notice', before: [], day: '08', status: 'removed', dueAt: TURNS_OVERDUE },
    { call: 'charge', before: ['08T06:00'], day: '10', status: 'succeeded', dueAt: null },
  ])('Cancel keeps the token until a $call on its way has arrived', async (story) => {
    const { context, sandbox, goTo, work, workAt, cancel, debit } = await approvedMandate(
      database,
      rail,
    );
    await workAt(...story.before);
    goTo(`${story.day}T06:00`);
    const [job] = (await claimDebits(context, 10)).jobs;
    expect(job.kind).toBe(story.call);
    await cancel();
    await work();
    expect(sandbox.ledger().tokens).toMatchObject([{ status: 'active' }]);

    await recordReports(context, [await performJob(context, job)]);
    await workAt(`${story.day}T06:01`);
    expect(sandbox.ledger()).toMatchObject({ violations: [], tokens: [{ status: 'cancelled' }] });
    const { status, dueAt } = story;
    expect(await debit()).toMatchObject({ status, leasedUntil: null, dueAt });
  });

  test.each(['before', 'after'])(
    'a worker that stalls %s it starts a refund does not send it late',
    async (moment) => {
      const story = await approvedMandate(database, rail);
      const { context, sandbox, workAt } = story;
      sandbox.setBehaviour({ debits: 'fail' });
      await workAt('08T06:00', '10T06:00');
      await story.pay(100_000);
      await story.tell('debit_succeeded', sandbox.ledger().charges[0].paymentRef);
      const autopay = context.db.selectFrom('payments').selectAll().where('kind', '=', 'autopay');
      const { businessId, paymentId } = await autopay.executeTakeFirstOrThrow();
      await refundPayment(context, businessId, paymentId);
      const lease = { now: sandbox.now(), leaseEnd: new Date(+sandbox.now() + 90_000), limit: 1 };
      const [stalled] = await leaseDueRows(context.db, { table: 'refunds', rail }, lease);

      async function refusedAndAskedAnew() {
        sandbox.setBehaviour({ refunds: 'refuse' });
        await workAt('10T06:05');
        sandbox.setBehaviour({ refunds: 'succeed' });
        await refundPayment(context, businessId, paymentId);
        await workAt('10T06:06');
      }
      async function refund(call) {
        if (moment === 'after') await refusedAndAskedAnew();
        return context.providers.rails[rail].refund(call);
      }
      if (moment === 'before') await refusedAndAskedAnew();
      await sendRefund({ ...context, providers: { rails: { [rail]: { refund } } } }, stalled);
      expect(sandbox.ledger().refunds).toMatchObject([{ amountPaise: 100_000 }]);
    },
  );
});

describe('while the collector is behind', () => {
  test('Pause does not forgive a debit whose date was already lost', async () => {
    const { goTo, pause, debit } = await approvedMandate(database, 'upi');
    goTo('11T09:00');
    await pause();
    expect(await debit()).toMatchObject({ status: 'failed', failureReason: 'missed' });
  });

  test('Cancel does not make a debit owed whose date passed in a pause', async () => {
    const { goTo, pause, cancel, debit } = await approvedMandate(database, 'upi');
    await pause();
    goTo('11T09:00');
    await cancel();
    expect(await debit()).toMatchObject({ status: 'skipped', skipReason: 'paused' });
  });
});

test('a debit with any attempt in dispute stays processing when a later one is never sent', async () => {
  const { context, sandbox, goTo, workAt, retry, change, debit } = await approvedMandate(
    database,
    'upi',
  );
  sandbox.setBehaviour({ debits: 'fail' });
  await workAt('08T06:00', '10T06:00');
  await retry();
  await workAt('10T06:00', '11T06:00');
  await retry();
  await workAt('11T06:00');
  goTo('12T06:00');
  const [job] = (await claimDebits(context, 10)).jobs;
  expect(await debit()).toMatchObject({ status: 'processing', attempts: 3 });

  await change((book, held) => {
    const taken = { kind: 'succeeded', paymentRef: null, amountPaise: 100 };
    applyResult({ book, debit: held, attempt: book.attempts[0] }, taken, book.now);
  });
  await recordReports(context, [{ ...job, outcome: { kind: 'never_sent', detail: 'Refused' } }]);
  expect(await debit()).toMatchObject({ status: 'processing', attempts: 2 });
});

test('a debit with under ₹1 left leaves the schedule when its mandate ends', async () => {
  const { pay, cancel, debit } = await approvedMandate(database, 'upi');
  await pay(249_950);
  await cancel();
  expect(await debit()).toMatchObject({ status: 'removed', outstandingPaise: 50 });
});

describe('a chargeback that is told days before its payment is booked', () => {
  const TAKEN_BACK = { failureReason: 'charged_back', paidPaise: 0, paymentRows: 2 };

  async function overtake(story, type, paymentRef) {
    const deliver = await story.holdingWebhooks(() => story.tell(type, paymentRef));
    await story.tell('chargeback', paymentRef);
    await story.workAt('11T07:00', '12T07:00', '13T07:00');
    await deliver();
    await story.workAt('14T07:00');
    return story.debit();
  }

  test('on a debit', async () => {
    const story = await approvedMandate(database, 'upi');
    story.sandbox.setBehaviour({ debits: 'hold' });
    await story.workAt('08T06:00', '10T06:00');
    const [{ paymentRef }] = story.sandbox.ledger().charges;
    expect(await overtake(story, 'debit_succeeded', paymentRef)).toMatchObject(TAKEN_BACK);
  });

  test('on Pay now', async () => {
    const story = await approvedMandate(database, 'enach');
    story.sandbox.setBehaviour({ debits: 'fail' });
    await story.workAt('08T06:00', '10T06:00');
    await payNow(story.context, story.id, { choice: 'overdue', form: 'qr' });
    const [{ paymentRef }] = story.sandbox.ledger().linkPayments;
    expect(await overtake(story, 'paid_by_link', paymentRef)).toMatchObject(TAKEN_BACK);
  });
});

describe('a late success that is charged back while its retry is with the bank', () => {
  async function chargeBackDuringRetry(startRetry) {
    const story = await approvedMandate(database, 'upi');
    story.sandbox.setBehaviour({ debits: 'fail' });
    await story.workAt('08T06:00', '10T06:00');
    await story.retry();
    await story.workAt('10T06:00');
    story.sandbox.setBehaviour({ debits: 'hold' });
    story.goTo('11T06:00');
    const [job] = (await claimDebits(story.context, 10)).jobs;
    await startRetry(story, job);
    const [{ paymentRef }] = story.sandbox.ledger().charges;
    await story.tell('debit_succeeded', paymentRef);
    await story.tell('chargeback', paymentRef);
    expect(await story.debit()).toMatchObject({ status: 'processing', outstandingPaise: 250_000 });
    return { ...story, job };
  }
  const TAKEN_BACK = { status: 'failed', failureReason: 'charged_back', runDate: null };

  test('is not shown as paid, and fails for good with the retry', async () => {
    const { sandbox, tell, debit } = await chargeBackDuringRetry(async ({ context }, job) =>
      recordReports(context, [await performJob(context, job)]),
    );
    await tell('debit_failed', sandbox.ledger().charges[1].paymentRef);
    expect(await debit()).toMatchObject(TAKEN_BACK);
  });

  test.each(['never_sent', 'unknown'])('is not charged after a call that is %s', async (kind) => {
    const { context, sandbox, job, workAt, debit } = await chargeBackDuringRetry(() => {});
    await recordReports(context, [{ ...job, outcome: { kind, detail: 'No answer' } }]);
    await workAt('11T06:30', '11T14:00', '12T06:00', '13T06:00');
    expect(sandbox.ledger().charges).toHaveLength(1);
    expect(await debit()).toMatchObject(kind === 'unknown' ? { status: 'processing' } : TAKEN_BACK);
  });
});

test('a successor takes over what came to be owed while its link waited, up to its total', async () => {
  const { id, pay, undo, cancel, send, approve, balance } = await approvedMandate(database, 'upi');
  const cash = await pay(100_000);
  await cancel();
  const successor = await send({ replacesMandateId: id, amountPaise: 225_000 });
  await undo(cash);
  await approve(successor);
  expect(await balance()).toMatchObject({ toComePaise: 450_000, uncollectedPaise: 50_000 });
});

test('a debit that is moved, and lowered to what was paid, keeps its new date for an undo', async () => {
  const { context, pay, undo, debit } = await approvedMandate(database, 'upi');
  const cash = await pay(100_000);
  const { businessId, id } = await debit();
  const change = { amountPaise: 100_000, scheduledDate: '2027-03-20' };
  await changeDebitTerms(context, businessId, id, change);
  await undo(cash);
  expect(await debit()).toMatchObject({ runDate: '2027-03-20', outstandingPaise: 100_000 });
});

test('Expected today does not shrink when a retry misses its morning', async () => {
  const { sandbox, workAt, goTo, retry, debit, home } = await approvedMandate(database, 'enach');
  sandbox.setBehaviour({ debits: 'fail' });
  await workAt('08T06:00', '10T06:00');
  await retry();
  await workAt('11T06:00');
  goTo('13T05:00');
  expect(await home()).toMatchObject({ todayExpectedPaise: 250_000 });
  await workAt('13T09:30');
  expect(await debit()).toMatchObject({ failureReason: 'missed' });
  expect(await home()).toMatchObject({ todayExpectedPaise: 250_000 });
});
