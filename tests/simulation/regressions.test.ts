// Orders of events that are easy to get wrong, each as the shortest story that shows it.
import pino from 'pino';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Random } from '../../bench/support/random';
import { applyResult } from '../../domain/book/payments';
import { createSandbox } from '../../sandbox/sandbox';
import { sandboxSettings } from '../../sandbox/settings';
import { changeDebit } from '../../server/actions/change-books';
import { retryDebit } from '../../server/actions/debits/retry-debit';
import { createWebhookInbox } from '../../server/actions/events/webhook-inbox';
import { cancelMandate } from '../../server/actions/mandates/cancel-mandate';
import { createMandate } from '../../server/actions/mandates/create-mandate';
import { pauseMandate } from '../../server/actions/mandates/pause-mandate';
import { sendMandate } from '../../server/actions/mandates/send-mandate';
import { claimDebits } from '../../server/collector/claim-debits';
import { createCollector } from '../../server/collector/collector';
import { performJob } from '../../server/collector/debit-jobs';
import { recordReports } from '../../server/collector/record-reports';
import { embeddedWatch } from '../../server/actions/holds/watch';
import { createProviders } from '../../server/providers/providers';
import { readProviderSettings } from '../../server/providers/settings';
import { openDatabase } from './machinery/database';
import { openBusiness } from './people/businesses';
import { mandateRequest } from './people/sales';

let database;
beforeAll(async () => (database = await openDatabase()));
afterAll(() => database.close());

/** An approved mandate whose first debit is due on 10 March. Nothing happens until it is told to. */
async function approvedMandate(rail) {
  await database.empty();
  const { db } = database;
  const random = new Random(1);
  const publicUrl = 'http://server.invalid';
  const sandbox = createSandbox({
    publicUrl,
    realNow: () => Date.parse('2027-03-01T08:00+05:30'),
    deliver: async ({ url, ...webhook }) =>
      (await inbox({ ...webhook, endpoint: url.split('/webhooks/')[1] })) === 'accepted',
  });
  const transport = async (request) => ({ kind: 'answered', ...(await sandbox.handle(request)) });
  const settings = readProviderSettings(sandboxSettings('http://sandbox.invalid'));
  const context = {
    db,
    providers: createProviders(settings, { transport, now: sandbox.now }),
    clock: { now: sandbox.now, sync: async () => {} },
    watch: embeddedWatch(db),
    newId: () => random.id(),
    log: pino(),
    publicUrl,
    noticeLeadHours: 24,
    providerTimeoutMs: 30_000,
  };
  const inbox = createWebhookInbox(context);
  const collector = createCollector(context, { callsInFlight: 1 });
  const goTo = (time) => sandbox.setClock(new Date(`2027-03-${time}+05:30`));
  async function work() {
    for (let round = 0; round < 2; round += 1) {
      await collector.drain();
      await sandbox.settle();
    }
  }

  const business = await openBusiness(context, sandbox, 0);
  await work();
  const id = random.id();
  const terms = { amountType: 'fixed', amountPaise: 250_000, frequency: 'monthly', totalDebits: 2 };
  const request = mandateRequest(business.customers[0], {
    ...terms,
    rail,
    startDate: '2027-03-10',
  });
  await createMandate(context, business.id, request, id);
  await sendMandate(context, business.id, id);
  const mandate = await db.selectFrom('mandates').selectAll().executeTakeFirstOrThrow();
  sandbox.sendEvent({ type: 'authorised', providerRef: mandate.providerMandateRef });
  await work();

  const debit = () => db.selectFrom('debits').selectAll().orderBy('sequenceNo').executeTakeFirst();
  return {
    context,
    sandbox,
    goTo,
    debit,
    work,
    async workAt(...times) {
      for (const time of times) {
        goTo(time);
        await work();
      }
    },
    cancel: () => cancelMandate(context, business.id, id),
    pause: () => pauseMandate(context, business.id, id),
    retry: async () => retryDebit(context, business.id, (await debit()).id),
    change: async (change) => changeDebit(context, business.id, (await debit()).id, change),
  };
}

describe.each(['upi', 'enach'])('on %s', (rail) => {
  test('Retry after a refused notice never collects before the agreed date', async () => {
    const { sandbox, workAt, retry, debit } = await approvedMandate(rail);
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
    { call: 'notice', before: [], day: '08', status: 'removed' },
    { call: 'charge', before: ['08T06:00'], day: '10', status: 'succeeded' },
  ])('Cancel keeps the token until a $call on its way has arrived', async (story) => {
    const { context, sandbox, goTo, work, workAt, cancel, debit } = await approvedMandate(rail);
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
    expect(await debit()).toMatchObject({ status: story.status, leasedUntil: null, dueAt: null });
  });
});

describe('while the collector is behind', () => {
  test('Pause does not forgive a debit whose date was already lost', async () => {
    const { goTo, pause, debit } = await approvedMandate('upi');
    goTo('11T09:00');
    await pause();
    expect(await debit()).toMatchObject({ status: 'failed', failureReason: 'missed' });
  });

  test('Cancel does not make a debit owed whose date passed in a pause', async () => {
    const { goTo, pause, cancel, debit } = await approvedMandate('upi');
    await pause();
    goTo('11T09:00');
    await cancel();
    expect(await debit()).toMatchObject({ status: 'skipped', skipReason: 'paused' });
  });
});

test('a debit with any attempt in dispute stays processing when a later one is never sent', async () => {
  const { context, sandbox, goTo, workAt, retry, change, debit } = await approvedMandate('upi');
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
