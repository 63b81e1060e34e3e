import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { sandboxSettings } from '../../sandbox/settings';
import { Client } from '../support/client';
import { runCommand, startCommand } from '../support/command';
import { freePort } from '../support/free-port';
import { createDatabase, startPostgres } from '../support/postgres';
import { BUSINESS, newMobile, START } from '../support/samples';
import { SandboxClient } from '../support/sandbox-client';

describe('several processes on one PostgreSQL', () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'upi-autopay-data-'));
  const started = [];
  let postgres, env, one, other;

  async function start(args: string[], settings) {
    const running = await startCommand(args, settings);
    started.push(running);
    return Object.assign(new SandboxClient(running.url), running);
  }

  /** Nothing listens at the providers' addresses, and nothing here calls them. */
  async function liveSettings(DATABASE_URL: string) {
    const providers = sandboxSettings(`https://127.0.0.1:${await freePort()}`);
    const PUBLIC_URL = 'https://pay.example.com';
    return { ...providers, MODE: 'live', SECRET: 's'.repeat(32), PUBLIC_URL, DATABASE_URL };
  }

  beforeAll(async () => {
    postgres = await startPostgres();
    const PORT = await freePort();
    const PUBLIC_URL = `http://127.0.0.1:${PORT}`;
    const sandbox = await start(['sandbox'], { DATA_DIR, PUBLIC_URL });
    env = { DATA_DIR, PUBLIC_URL, DATABASE_URL: postgres.url, SANDBOX_URL: sandbox.url };
    [one, other] = await Promise.all([
      start(['serve', '--no-worker'], { ...env, PORT, METRICS_PORT: 0 }),
      start(['serve', '--no-worker'], env),
    ]);
    await one.moveClock(START);
  });

  afterAll(async () => {
    await Promise.all(started.map((running) => running.stop('SIGKILL')));
    await postgres?.stop();
    rmSync(DATA_DIR, { recursive: true });
  });

  const onBoth = (count: number, send) =>
    Promise.all(Array.from({ length: count }, (_, index) => send(index % 2 ? one : other, index)));
  const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

  test('one key, or one owner, on two servers at once makes one record', async () => {
    const { token } = await one.signIn();
    const post = (server, path, body, key) =>
      new Client(server.url, token).call('POST', path, body, { key });
    const setUps = await onBoth(4, (server, index) =>
      post(server, '/business', BUSINESS, `k${index}`),
    );
    expect([countOf(setUps, 200), countOf(setUps, 409)]).toEqual([1, 3]);
    const customer = { name: 'Asha', mobile: newMobile() };
    const answers = await onBoth(8, (server) => post(server, '/customers', customer, 'same'));
    const [made, ...others] = await new Client(one.url, token).list('/customers');
    expect(others).toEqual([]);
    for (const { body } of answers) expect(body.id).toBe(made.id);
  });

  test('work shows as overdue until a worker runs, which stops cleanly', async () => {
    const merchant = await one.merchant();
    const { id, startDate } = await merchant.activeMandate();
    await one.moveTo('2040-01-03', '08:00', { outage: true });
    const metrics = await fetch(/Metrics: (\S+)/.exec(one.output())![1]);
    expect(await metrics.text()).toContain('\nupi_autopay_overdue_debits 1\n');

    const worker = await start(['worker'], env);
    await other.moveTo(startDate);
    expect((await merchant.debitsOf(id))[0].status).toBe('succeeded');
    expect(await worker.stop()).toBe(0);
  });

  test('admin works beside running servers', async () => {
    const owner = await one.signIn();
    await owner.post('/business', BUSINESS);
    const done = await runCommand(['admin', 'activate', owner.mobile], env);
    expect(done).toMatchObject({ code: 0, stdout: expect.stringContaining('is active on upi') });
    expect((await owner.get('/business')).status).toBe('active');
  });

  test('while the database is down the answer is 503, and afterwards all is well', async () => {
    const merchant = await one.merchant();
    await postgres.restart('fast', async () => {
      expect((await one.call('GET', '/health')).status).toBe(503);
      const down = { status: 503, body: { code: 'internal_error' } };
      expect(await merchant.call('GET', '/dashboard')).toMatchObject(down);
    });
    expect(await one.get('/health')).toEqual({ status: 'ok' });
    expect(await merchant.list('/customers')).toEqual([]);
  });

  test('a database made in one mode refuses the other', async () => {
    const asLive = await runCommand(['serve'], await liveSettings(postgres.url));
    expect(asLive).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/MODE is live.*sandbox/),
    });

    const { url } = await createDatabase(postgres.url);
    const faulty = await runCommand([], { ...(await liveSettings(url)), ADYEN_HMAC_KEY: '' });
    expect(faulty).toMatchObject({ code: 1, stderr: expect.stringContaining('ADYEN_HMAC_KEY') });
    const live = await start([], await liveSettings(url));
    expect((await live.get('/config')).mode).toBe('live');
    expect((await live.call('GET', '/test/clock')).status).toBe(404);
    expect(await live.stop()).toBe(0);
    const asSandbox = await runCommand([], { ...env, DATABASE_URL: url });
    expect(asSandbox).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/MODE is sandbox.*live/),
    });
  });
});
