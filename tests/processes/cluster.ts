import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { later, MINUTE_MS } from '../../domain/calendar';
import { remoteControl, type SandboxControl } from '../../sandbox/control';
import { QUEUES } from '../../server/collector/queues';
import { countWork } from '../../server/db/books/due-work';
import type { Database } from '../../server/db/database';
import { openPostgres } from '../../server/db/postgres';
import { runCommand, startCommand } from '../support/command';
import { Merchant } from '../support/merchant';
import { createDatabase } from '../support/postgres';
import { START } from '../support/samples';
import { SandboxClient } from '../support/sandbox-client';
import { type Answer, type Call, startRelay } from './relay';

export type Process = Awaited<ReturnType<typeof startCommand>>;
type Watcher = (call: Call, pass: () => Promise<Answer>, process: Process) => Promise<Answer>;

const POLL_MS = 50;
/** Claims that stand this long with no call under way are taken for a dead worker's. */
const STILL_POLLS = 10;
/** Past a lease, and past the wait before an eNACH payment in doubt is looked up again. */
const RECOVERY_STEP_MS = 20 * MINUTE_MS;
const RECOVERY_STEPS = 4;

export const passOn: Watcher = (_call, pass) => pass();

/** Real `serve`, `worker` and `sandbox` processes on one fresh PostgreSQL database. */
export class Cluster {
  readonly servers: Process[] = [];
  readonly workers: Process[] = [];
  /** Sees each call to a provider, with the process that makes it. */
  onProviderCall = passOn;
  /** Sees each webhook, with the server whose turn it is. */
  onWebhook = passOn;
  sandbox!: SandboxControl;
  /** Only for watching: every change goes through the API. */
  db!: Database;
  databaseUrl = '';

  readonly #closers: (() => unknown)[] = [];
  readonly #everyProcess: Process[] = [];
  #env: Record<string, string | number> = {};
  #sandboxUrl = '';
  #callsUnderWay = 0;

  async start({ servers = 1, workers = 1, env = {}, postgresUrl = process.env.TEST_DATABASE_URL }) {
    if (!postgresUrl) throw new Error('These tests need a PostgreSQL at TEST_DATABASE_URL.');
    const database = await createDatabase(postgresUrl);
    this.databaseUrl = database.url;
    this.db = openPostgres(database.url, { connections: 2, onError() {} });
    const dataDir = await mkdtemp(join(tmpdir(), 'upi-autopay-cluster-'));
    let turn = 0;
    const balancer = await startRelay((call) => {
      const server = this.servers[turn++ % this.servers.length];
      if (!server) throw new Error('No server is up.');
      return this.onWebhook(call, () => call.forward(server.url), server);
    });
    this.#closers.push(database.drop, () => this.db.destroy(), balancer.close);
    this.#closers.push(() => rm(dataDir, { recursive: true }));

    this.#env = { DATABASE_URL: database.url, DATA_DIR: dataDir, PUBLIC_URL: balancer.url, ...env };
    this.#sandboxUrl = (await this.#spawn(['sandbox'], {})).url;
    this.sandbox = remoteControl(this.#sandboxUrl);
    await this.sandbox.setClock(new Date(START));
    // All at once, so that they also race to migrate the empty database.
    await Promise.all([
      ...Array.from({ length: servers }, () => this.addServer()),
      ...Array.from({ length: workers }, () => this.addWorker()),
    ]);
  }

  async close() {
    for (const close of this.#closers.splice(0).toReversed()) await close();
  }

  addServer(args = ['--no-worker'], env = {}) {
    return this.#join(this.servers, ['serve', ...args], env);
  }

  addWorker(env = {}) {
    return this.#join(this.workers, ['worker'], env);
  }

  /** Takes the process out of service and signals it. Gives its exit code. */
  stop(process: Process, signal: NodeJS.Signals) {
    for (const group of [this.servers, this.workers]) {
      if (group.includes(process)) group.splice(group.indexOf(process), 1);
    }
    return process.stop(signal);
  }

  admin(...args: string[]) {
    return runCommand(['admin', ...args], { ...this.#env, SANDBOX_URL: this.#sandboxUrl });
  }

  visitor(server = 0) {
    return new SandboxClient(this.servers[server].url);
  }

  /** The same session, on the given server. */
  through(server: number, { token }: Merchant) {
    return new Merchant(this.servers[server].url, token);
  }

  /** What any process, living or dead, logged as an error. */
  errors() {
    const lines = this.#everyProcess.flatMap((process) => process.output().split('\n'));
    return lines.filter((line) => /^\{"level":[56]0/.test(line));
  }

  /** Jumps to the opening of sending hours. The workers notice by themselves. */
  openDay(day: string) {
    return this.sandbox.setClock(new Date(`${day}T06:00:00+05:30`));
  }

  /**
   * Waits until all due work is done. Unlike `/test/clock` it never concludes that there is no worker,
   * which on a busy machine would jump over a date. `afterCrash` leaves the claims that nobody holds.
   */
  async rest({ afterCrash = false } = {}) {
    const cancellations = this.db
      .selectFrom('cancellations')
      .select('id')
      .where('dueAt', 'is not', null)
      .limit(1);
    for (let stillPolls = 0, last = ''; ; await sleep(POLL_MS)) {
      await this.sandbox.retryWebhooks();
      const delivered = await this.sandbox.settle();
      const { due, claimed } = await countWork(this.db, QUEUES, await this.sandbox.now());
      const held = claimed + (await cancellations.execute()).length;
      const state = `${delivered} ${held}`;
      stillPolls = state === last && due === 0 && this.#callsUnderWay === 0 ? stillPolls + 1 : 0;
      last = state;
      if (held === 0 ? stillPolls > 0 : afterCrash && stillPolls >= STILL_POLLS) return;
    }
  }

  /** Lets enough of the morning pass for work that a crash left behind to be taken over. */
  async runMorning() {
    for (let step = 0; step < RECOVERY_STEPS; step += 1) {
      await this.rest({ afterCrash: true });
      await this.sandbox.setClock(later(await this.sandbox.now(), RECOVERY_STEP_MS));
    }
    await this.rest();
  }

  async runDays(days: string[]) {
    for (const day of days) {
      await this.openDay(day);
      await this.rest();
    }
  }

  async #spawn(args: string[], env: object) {
    const process = await startCommand(args, { ...this.#env, ...env });
    this.#everyProcess.push(process);
    this.#closers.push(() => process.stop('SIGKILL'));
    return process;
  }

  async #join(group: Process[], args: string[], env: object) {
    const relay = await startRelay(async (call) => {
      const pass = () => call.forward(this.#sandboxUrl);
      if (call.path.startsWith('/control/')) return pass();
      this.#callsUnderWay += 1;
      try {
        return await this.onProviderCall(call, pass, await starting);
      } finally {
        this.#callsUnderWay -= 1;
      }
    });
    this.#closers.push(relay.close);
    const starting = this.#spawn(args, { SANDBOX_URL: relay.url, ...env });
    const process = await starting;
    group.push(process);
    return process;
  }
}
