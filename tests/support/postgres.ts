import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findPostgres } from '../../scripts/find-programs';
import { freePort } from './free-port';

const run = promisify(execFile);

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A throwaway PostgreSQL on loopback. `stop` also deletes its data. */
export async function startPostgres({
  fsync = false,
  settings = {} as Record<string, string | number>,
} = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error("PostgreSQL's initdb was not found.");
  const user = await unprivilegedUser();
  const directory = await mkdtemp(join(tmpdir(), 'upi-autopay-postgres-'));
  if (user) await chown(directory, user.uid, user.gid);
  const program = (name: string, ...args: string[]) =>
    run(join(programs, name), ['-D', directory, ...args], { ...user, cwd: directory });
  const control = (...args: string[]) => program('pg_ctl', '-w', '-l', 'server.log', ...args);

  const port = await freePort();
  await program('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '-N');
  const configuration = {
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: '',
    max_connections: 300,
    fsync: fsync ? 'on' : 'off',
    ...settings,
  };
  const lines = Object.entries(configuration).map(([name, value]) => `${name} = '${value}'\n`);
  await appendFile(join(directory, 'postgresql.conf'), lines.join(''));
  await control('start');

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    directory,
    /** `immediate` is a crash, with recovery. `whileDown` runs between the stop and the start. */
    async restart(mode: 'fast' | 'immediate' = 'fast', whileDown?: () => Promise<unknown>) {
      await control('stop', '-m', mode);
      try {
        await whileDown?.();
      } finally {
        await control('start');
      }
    },
    async stop() {
      await control('stop', '-m', 'immediate');
      await rm(directory, { recursive: true, force: true });
    },
  };
}

/** An empty database on the PostgreSQL at `serverUrl`. */
export async function createDatabase(serverUrl: string) {
  async function execute(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  const name = `test_${randomBytes(8).toString('hex')}`;
  await execute(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => execute(`drop database ${name} with (force)`) };
}
