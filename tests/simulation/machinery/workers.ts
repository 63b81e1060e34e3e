import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../sandbox/time';
import { batched } from '../../../server/actions/batching';
import { cancelAtProvider } from '../../../server/collector/cancel-at-provider';
import { claimDebits } from '../../../server/collector/claim-debits';
import { performJob } from '../../../server/collector/debit-jobs';
import { leaseEnd } from '../../../server/collector/lease';
import { QUEUES } from '../../../server/collector/queues';
import { recordReports } from '../../../server/collector/record-reports';
import { replayEvents } from '../../../server/collector/replay-events';
import { pollMandate, reviewMandates } from '../../../server/collector/review-mandates';
import { createMessenger } from '../../../server/collector/send-messages';
import { sendRefund } from '../../../server/collector/send-refund';
import { leaseDueRows, nextDueTimes } from '../../../server/db/books/due-work';
import { judgeClaim } from '../oracle/guard-checks';

const TAKEN_TOGETHER = ['messages', 'providerEvents'];

/** A task can wait for only one thing, so the calls go one by one and are answered together. */
function sendMessages(context, rows) {
  const sendAll = batched(async (calls) => {
    for (const call of calls) call.outcome = await context.providers.sendMessage(call.message);
  });
  async function sendMessage(message) {
    const call = { message };
    await sendAll(call);
    return call.outcome;
  }
  const providers = { ...context.providers, sendMessage };
  return Promise.all(rows.map(createMessenger({ ...context, providers }, (call) => call())));
}

/** The collector's own steps, each as a task of its own, so that anything can fall between two. */
export function createWorkers(world, servers) {
  const { random, scheduler } = world;
  let nextLookAt = Infinity;
  let downUntil = 0;

  // Workers can run apart from the API, which then goes on taking requests and webhooks.
  world.daily(() => {
    if (world.strikes('workerOutage')) downUntil = scheduler.now + random.between(0, 4 * DAY_MS);
  });

  const record = servers.batching((context, reports) => {
    for (const { kind, debitId, outcome, leaseEnd: end } of reports) {
      const isDecided = world.ours.debits.get(debitId).recorded !== 'processing';
      if (kind === 'charge' && isDecided) world.hit('webhook ahead of the reply');
      world.hit(`${kind}: ${outcome.kind}`);
      if (end < scheduler.now) world.hit('report after its lease');
    }
    return recordReports(context, reports);
  });
  const review = servers.batching(reviewMandates);

  const START = {
    debits: (server, job) => async (context) => record(server, await performJob(context, job)),
    mandates: (server, row) => async (context) => review(server, await pollMandate(context, row)),
    cancellations: (_, row) => (context) => cancelAtProvider(context, row),
    refunds: (_, row) => (context) => sendRefund(context, row),
    messages: (_, rows) => (context) => sendMessages(context, rows),
    providerEvents: (_, rows) => (context) => replayEvents(context, rows),
  };

  const queues = QUEUES.filter(({ table }) => table in START);

  async function claim(queue, context, server) {
    const limit = random.chance(0.1) ? 4 : 250;
    const { table, rail } = queue;
    if (table === 'debits') {
      const { jobs, nextTurn } = await claimDebits(context, limit, server.turns[rail], rail);
      server.turns[rail] = nextTurn;
      for (const job of jobs) judgeClaim(world, job);
      return jobs;
    }
    const now = context.clock.now();
    const lease = { now, leaseEnd: leaseEnd(context, now), limit };
    const rows = await leaseDueRows(context.db, queue, lease);
    return TAKEN_TOGETHER.includes(table) && rows.length > 0 ? [rows] : rows;
  }

  function work(queue) {
    servers.run(async (context, server) => {
      const items = await claim(queue, context, server);
      if (items.length > 0) servers.endanger(server);
      for (const item of items) servers.runOn(server, START[queue.table](server, item), 1);
    });
  }

  async function look() {
    if (scheduler.now < downUntil) return lookAt(downUntil);
    const dueTimes = await nextDueTimes(world.database.db, queues);
    const due = queues.filter((_, index) => dueTimes[index] && dueTimes[index] <= scheduler.now);
    if (due.length > 0) return due.forEach(work);
    const next = Math.min(...dueTimes.map((time) => time?.getTime() ?? Infinity));
    // A worker that is behind finds several kinds of work due at once.
    const lagMs = random.chance(0.5) ? 0 : random.between(0, 40 * MINUTE_MS);
    if (next < Infinity) lookAt(next + lagMs);
  }

  function lookAt(at) {
    if (at >= nextLookAt) return;
    nextLookAt = at;
    scheduler.after(at - scheduler.now, () => {
      if (nextLookAt !== at) return;
      nextLookAt = Infinity;
      return look();
    });
  }

  /** To be called after every step that may have made work due. */
  return () => lookAt(scheduler.now + (random.chance(0.1) ? 20 : 3 * SECOND_MS));
}
