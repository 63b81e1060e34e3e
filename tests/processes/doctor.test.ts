import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runCommand, startCommand } from '../support/command';
import { freePort } from '../support/free-port';
import { startPostgres } from '../support/postgres';

const dataDir = mkdtempSync(join(tmpdir(), 'upi-autopay-doctor-'));
let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(async () => {
  await postgres.stop();
  rmSync(dataDir, { recursive: true });
});

async function run(statement: string) {
  const client = new pg.Client(postgres.url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

test('doctor passes an empty database without migrating it, and names a wrong mode', async () => {
  const env = { DATABASE_URL: postgres.url };
  const { code, stdout } = await runCommand(['doctor'], env);
  expect(stdout).toMatch(/^ok +Clock: .*the database.*^ok +Database: It is empty.*^ok +Razorpay/ms);
  expect(code).toBe(0);
  expect(await run("select * from pg_tables where schemaname = 'public'")).toEqual([]);

  const sandbox = await startCommand(['sandbox'], { DATA_DIR: dataDir });
  const shared = { ...env, SANDBOX_URL: sandbox.url };
  try {
    await (await startCommand(['worker'], shared)).stop();
    expect((await runCommand(['doctor'], shared)).stdout).toMatch(/^ok +Database: PostgreSQL/m);
    await run("update watch set identity = 'the database that was dumped'");
    expect(await runCommand(['doctor'], shared)).toMatchObject({
      code: 1,
      stdout: expect.stringContaining('wrong  Collection: This database is a restored copy'),
    });
    await run("update installation set mode = 'live', secret = null");
    expect(await runCommand(['doctor'], shared)).toMatchObject({
      code: 1,
      stdout: expect.stringContaining(
        'wrong  Database: MODE is sandbox, but it was made in live mode.',
      ),
    });
  } finally {
    await sandbox.stop();
  }
});

test('with the database down, doctor says so and still checks the keys', async () => {
  const DATABASE_URL = `postgres://postgres:hunter2@127.0.0.1:${await freePort()}/postgres`;
  const { code, stdout } = await runCommand(['doctor'], { DATABASE_URL });
  expect(stdout).toMatch(/^wrong +Database: .*ECONNREFUSED.*^ok +Adyen payments/ms);
  expect(stdout).not.toContain('hunter2');
  expect(code).toBe(1);
});

test('doctor names each setting that live mode lacks', async () => {
  const { code, stdout } = await runCommand(['doctor'], { MODE: 'live' });
  expect(stdout).toMatch(/^wrong +Settings: DATABASE_URL.*^wrong +Settings: SECRET/ms);
  expect(code).toBe(1);
});
