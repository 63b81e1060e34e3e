import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runCommand, spawnCommand, startCommand } from '../support/command';
import { SandboxClient } from '../support/sandbox-client';

function newDataDir() {
  const parent = mkdtempSync(join(tmpdir(), 'upi-autopay-data-'));
  onTestFinished(() => rmSync(parent, { recursive: true }));
  return join(parent, 'data');
}

test('with a public address and no MODE, it refuses before it opens anything', async () => {
  const DATA_DIR = newDataDir();
  const refused = await runCommand([], { DATA_DIR, PUBLIC_URL: 'https://pay.example.com' });
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringMatching(/^MODE .*PUBLIC_URL/) });
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('Ctrl-C while the first start makes its database does not spoil the next', async () => {
  const DATA_DIR = newDataDir();
  const { child, exited } = spawnCommand([], { DATA_DIR });
  onTestFinished(() => void child.kill('SIGKILL'));
  const isThere = () => existsSync(join(DATA_DIR, 'database', 'PG_VERSION'));
  await vi.waitUntil(isThere, { timeout: 100_000, interval: 1 });
  child.kill('SIGINT');
  await exited;

  const server = await startCommand([], { DATA_DIR });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  expect((await new SandboxClient(server.url).merchant()).business.status).toBe('active');
});
