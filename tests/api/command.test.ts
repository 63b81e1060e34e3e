import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../../server/startup/listener';
import { runCommand, startCommand } from '../support/command';
import { Merchant } from '../support/merchant';
import { START } from '../support/samples';
import { SandboxClient } from '../support/sandbox-client';

function newDataDir() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'upi-autopay-data-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  return { DATA_DIR };
}

async function start(args: string[], env) {
  const running = await startCommand(args, env);
  onTestFinished(async () => void (await running.stop('SIGKILL')));
  return Object.assign(new SandboxClient(running.url), running);
}

test('--help lists the commands, and a wrong word or option is named', async () => {
  expect(await runCommand(['--help'])).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/serve.*worker.*sandbox.*admin/s),
  });
  for (const args of [['collect'], ['serve', '--workers'], ['admin', 'erase']]) {
    const refused = { code: 1, stderr: expect.stringContaining(args.at(-1)!) };
    expect(await runCommand(args, newDataDir())).toMatchObject(refused);
  }
});

test('a start that cannot work names each setting at fault, without a stack', async () => {
  const live = await runCommand([], { MODE: 'live' });
  expect(live.code).toBe(1);
  expect(live.stderr).toMatch(
    /^DATABASE_URL .*\nPUBLIC_URL .*\nSECRET .*\nMSG91_AUTH_KEY .*\nADYEN_API_KEY .*\n$/,
  );
  expect((await runCommand(['worker'], newDataDir())).stderr).toContain('DATABASE_URL');

  const taken = await listen({ host: '127.0.0.1', port: 0 }, 'a free port');
  onTestFinished(() => taken.close(0));
  const clash = await runCommand([], { ...newDataDir(), PORT: new URL(taken.url).port });
  expect(clash).toMatchObject({ code: 1, stderr: expect.stringMatching(/PORT.*already in use/) });
});

test('DATA_DIR serves one process at a time, and keeps everything through a stop and a kill', async () => {
  const env = newDataDir();
  let server = await start(['serve'], env);
  await server.moveClock(START);
  const first = await server.merchant();
  const mandate = await first.activeMandate();
  const merchant = () => new Merchant(server.url, first.token);
  const inUse = { code: 1, stderr: expect.stringContaining(`in use by process ${server.pid}`) };
  for (const args of [['serve'], ['sandbox'], ['admin', 'cases']]) {
    expect(await runCommand(args, env)).toMatchObject(inUse);
  }

  await server.moveTo('2040-01-10');
  expect(await server.stop()).toBe(0);
  server = await start([], env);
  await server.moveTo('2040-02-10');
  await server.stop('SIGKILL');

  server = await start([], env);
  expect(await server.today()).toBe('2040-02-10');
  await server.moveTo('2040-03-10');
  expect((await merchant().mandate(mandate.id)).status).toBe('completed');
  expect((await server.ledger(mandate)).charges).toHaveLength(3);
});

test("sandbox mode ignores the environment's provider settings", async () => {
  const calls = [];
  const mock = await listen({ host: '127.0.0.1', port: 0 }, 'a free port');
  onTestFinished(() => mock.close(0));
  mock.serve((request, response) => {
    calls.push(request.url);
    response.end();
  });
  const names = ['MSG91_URL', 'ADYEN_CHECKOUT_URL', 'ADYEN_LEGAL_ENTITY_URL', 'RAZORPAY_URL'];
  const addresses = Object.fromEntries(names.map((name) => [name, mock.url]));
  const server = await start([], { ...newDataDir(), ...addresses, ADYEN_API_KEY: 'other' });
  expect((await (await server.merchant({ enach: true })).activeMandate()).status).toBe('active');
  expect(calls).toEqual([]);
});
