import { Refusal } from '../../../domain/problems';
import { sandboxSettings } from '../../../sandbox/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../sandbox/time';
import { embeddedWatch } from '../../../server/actions/holds/watch';
import { createProviders } from '../../../server/providers/providers';
import { readProviderSettings } from '../../../server/providers/settings';
import { TIMEOUT_MS } from './network';

const PROCESSES = 3;
// The pacer waits on a real timer, for at most this timeout. At 1 ms it hands calls back instead.
const SETTINGS = {
  ...readProviderSettings(sandboxSettings('http://sandbox.invalid')),
  timeoutMs: 1,
};

class DatabaseError extends Error {}

/** Server processes on one database. Each takes requests and webhooks, and collects. */
export function createServers(world, transport) {
  const { random, scheduler } = world;
  const clock = { now: () => new Date(scheduler.now), sync: async () => {} };
  const db = world.database.db.withPlugin({
    transformQuery({ node }) {
      world.isDatabaseTouched = true;
      if (world.strikes('databaseError')) throw new DatabaseError('The connection was lost.');
      return node;
    },
    transformResult: async ({ result }) => result,
  });

  function report({ err, condition }, message) {
    if (condition) world.hit(`held back: ${condition}`);
    else if (!(err instanceof DatabaseError)) {
      world.check(false, 'no error is logged', `${message}: ${err?.stack}`);
    }
  }

  const start = (startsAt) => ({
    startsAt,
    isDead: false,
    stalledUntil: 0,
    turns: {},
    context: {
      db,
      clock,
      watch: embeddedWatch(db),
      providers: createProviders(SETTINGS, { transport, now: clock.now }),
      newId: () => random.id(),
      log: { error: report, warn: report },
      publicUrl: world.publicUrl,
      noticeLeadHours: 24,
      providerTimeoutMs: TIMEOUT_MS,
    },
  });
  const servers = Array.from({ length: PROCESSES }, () => start(0));
  const readyAt = ({ startsAt, stalledUntil }) => Math.max(startsAt, stalledUntil);

  function kill(server, downMs) {
    if (server.isDead) return;
    server.isDead = true;
    servers[servers.indexOf(server)] = start(Math.max(server.startsAt, scheduler.now + downMs));
  }

  world.daily(() => {
    if (!world.strikes('serverOutage')) return;
    const downMs = random.pick([20 * MINUTE_MS, 9 * HOUR_MS, 2.5 * DAY_MS]);
    for (const server of servers.slice()) kill(server, downMs);
  });

  /** A refusal and a lost connection are a request's own failures: any other error is a fault. */
  function runOn(server, task, delayMs = 0) {
    const guarded = () =>
      task(server.context, server).catch((error) => {
        if (error instanceof Refusal) world.hit(`refused: ${error.code}`);
        else if (!(error instanceof DatabaseError)) throw error;
      });
    scheduler.after(delayMs, guarded, server);
  }

  /** Runs the task on any process, as soon as one is up. */
  function run(task, delayMs = 0) {
    scheduler.after(delayMs, () => {
      const ready = servers.filter((server) => readyAt(server) <= scheduler.now);
      if (ready.length > 0) return runOn(random.pick(ready), task);
      run(task, Math.min(...servers.map(readyAt)) - scheduler.now + random.between(0, 2000));
    });
  }

  /** The process may die or stall at any point of the work that it is starting. */
  function endanger(server) {
    const delayMs = random.pick([0, random.between(0, 600), random.between(0, 1500)]);
    if (world.strikes('crash')) {
      scheduler.after(delayMs, () => kill(server, random.between(1, 20) * SECOND_MS));
    } else if (world.strikes('stall')) {
      const lengthMs = random.pick([40 * SECOND_MS, 2 * MINUTE_MS, 40 * MINUTE_MS, 30 * HOUR_MS]);
      scheduler.after(delayMs, () => (server.stalledUntil = scheduler.now + lengthMs));
    }
  }

  /** Gathers items for one write by the same process, as the server's own batching does. */
  function batching(write) {
    const waiting = new WeakMap();
    return (server, item) => {
      if (waiting.has(server)) return waiting.get(server).push(item);
      waiting.set(server, [item]);
      const flush = () => {
        const items = waiting.get(server);
        waiting.delete(server);
        return write(server.context, items, server);
      };
      runOn(server, flush, random.pick([0, 700, 700, 1500]));
    };
  }

  return { run, runOn, endanger, batching };
}
