import { execFile } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach } from 'vitest';
import { findPostgres } from '../../scripts/find-programs';
import { startPostgres } from '../support/postgres';
import { Cluster } from './cluster';

export const run = promisify(execFile);
// On the path there may be only links, and none to the client programs.
const programs = dirname(realpathSync(join(findPostgres()!, 'initdb')));
export let cluster: Cluster, postgres, scratch: string, owner;

/** Gives each test of the file a PostgreSQL and processes of its own. */
export function restoresForFile() {
  beforeEach(async () => {
    postgres = await startPostgres();
    scratch = await mkdtemp(join(tmpdir(), 'upi-autopay-backup-'));
    cluster = new Cluster();
    await cluster.start({ postgresUrl: postgres.url });
    owner = await cluster.visitor().merchant({ enach: true });
  });
  afterEach(async () => {
    await cluster.close();
    await postgres.stop();
    await rm(scratch, { recursive: true });
  });
}

export const shop = () => cluster.through(0, owner);
export const config = () => cluster.visitor().get('/config');
export const charges = async () => (await cluster.sandbox.ledger()).charges;
export const statuses = async ({ id }) => (await shop().debitsOf(id)).map(({ status }) => status);
const client = (name: string, ...args: string[]) =>
  run(join(programs, name), [`--dbname=${cluster.databaseUrl}`, ...args]);

/** With every process of ours stopped, as they are for a restore. */
export async function whileStopped(work: () => Promise<unknown>) {
  const running = [...cluster.servers, ...cluster.workers];
  await Promise.all(running.map((process) => cluster.stop(process, 'SIGTERM')));
  await work();
  await Promise.all([cluster.addServer(), cluster.addWorker()]);
}

/** A retry's notice goes now, and is a day old only a moment after the next day opens. */
export async function runRetryDay(date: string) {
  await cluster.rest();
  await cluster.sandbox.setClock(new Date(`${date}T07:00:00+05:30`));
  await cluster.rest();
}

export async function reconcile(reports = ['adyen-report', 'adyen-accounting-report']) {
  const options = [];
  for (const name of reports) {
    const file = join(scratch, `${name}.csv`);
    await writeFile(file, await (await fetch(`${cluster.servers[0].url}/test/${name}`)).text());
    options.push(`--${name}`, file);
  }
  return cluster.admin('reconcile', ...options);
}

/** Takes a dump, and gives the step that restores it. */
export async function backUp() {
  await cluster.rest();
  await config();
  const dump = join(scratch, 'autopay.dump');
  await client('pg_dump', '--format=custom', `--file=${dump}`);
  return async () => {
    await whileStopped(() => client('pg_restore', '--clean', '--single-transaction', dump));
    await cluster.rest();
  };
}

export const firstDebit = async ({ id }) => (await shop().debitsOf(id))[0];
export const retry = async (mandate) =>
  shop().call('POST', `/debits/${(await firstDebit(mandate)).id}/retry`);
