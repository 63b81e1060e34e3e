import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../domain/calendar';
import { activeMandates, day, days, expectEachCollectedOnce } from './books';
import { Cluster } from './cluster';

const scratch = mkdtempSync(join(tmpdir(), 'upi-autopay-clock-'));
const CLOCK_FILE = join(scratch, 'error');
const WRONG_CLOCK = {
  CLOCK_FILE,
  NODE_OPTIONS: `--import ${new URL('wrong-clock.mjs', import.meta.url)}`,
};
const MANDATES = 5;
let cluster: Cluster, owner, mandates;

function putClockOut(ms: number) {
  writeFileSync(`${CLOCK_FILE}.next`, String(ms));
  renameSync(`${CLOCK_FILE}.next`, CLOCK_FILE);
}

beforeEach(async () => {
  putClockOut(0);
  cluster = new Cluster();
  await cluster.start({});
  owner = await cluster.visitor().merchant({ enach: true });
  mandates = await activeMandates(cluster, owner, MANDATES, { totalDebits: 1 });
  await cluster.runDays(days(1, 2));
});
afterEach(() => cluster.close());
afterAll(() => rmSync(scratch, { recursive: true }));

const says = (process, text: string) =>
  vi.waitFor(() => expect(process.output()).toContain(text), 60_000);

async function expectUntouched() {
  const { charges, tokens } = await cluster.sandbox.ledger();
  expect(charges).toEqual([]);
  expect(tokens.map(({ status }) => status)).toEqual(Array(MANDATES).fill('active'));
  for (const { id } of mandates) {
    expect((await owner.mandate(id)).status).toBe('active');
    expect(await owner.debitsOf(id)).toMatchObject([{ status: 'notified' }]);
  }
}

test.each([
  ['a year', 365 * DAY_MS],
  ['a day and 5½ hours', DAY_MS + 5.5 * HOUR_MS],
])('a process whose clock is %s ahead does no work, and says so', async (_name, ms) => {
  const worker = await cluster.addWorker(WRONG_CLOCK);
  putClockOut(ms);
  const server = await cluster.addServer([], WRONG_CLOCK);
  for (const process of [worker, server]) await says(process, "disagrees with the database's");
  expect((await cluster.visitor(1).call('GET', '/health')).status).toBe(503);
  const pause = await cluster.through(1, owner).call('POST', `/mandates/${mandates[0].id}/pause`);
  expect(pause.status).toBeOneOf([401, 503]);
  expect((await cluster.visitor(0).get('/config')).collectionHeld).toBe(false);
  await expectUntouched();

  putClockOut(0);
  await says(worker, 'no longer on hold');
  await cluster.stop(cluster.workers[0], 'SIGTERM');
  await cluster.runDays([day(3)]);
  await expectEachCollectedOnce(cluster, owner, MANDATES);
});

test('a year that passed unseen on both clocks ends no mandate until the operator says so', async () => {
  await cluster.stop(cluster.workers[0], 'SIGTERM');
  await cluster.stop(cluster.servers[0], 'SIGTERM');
  // No test can set the database's clock, so its last heartbeat is moved back instead.
  await sql`update watch set beat_at = beat_at - interval '1 year'`.execute(cluster.db);
  await cluster.openDay(day(367));
  const [, worker] = await Promise.all([cluster.addServer(), cluster.addWorker()]);
  owner = cluster.through(0, owner);

  await says(worker, 'The clock has jumped');
  expect((await cluster.visitor().get('/config')).collectionHeld).toBe(true);
  expect(await owner.call('POST', `/mandates/${mandates[0].id}/pause`)).toMatchObject({
    status: 503,
    body: { code: 'clock_in_doubt' },
  });
  await expectUntouched();

  expect((await cluster.admin('resume')).code).toBe(0);
  await cluster.rest();
  for (const { id } of mandates) expect((await owner.mandate(id)).status).toBe('expired');
});
