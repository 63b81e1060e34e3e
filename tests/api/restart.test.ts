import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '../../domain/calendar';
import { startCommand } from '../support/command';
import { Merchant } from '../support/merchant';
import { START } from '../support/samples';
import { SandboxClient } from '../support/sandbox-client';

test('the embedded server loses nothing when it is stopped, or killed, in the middle of a year', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'upi-autopay-restart-'));
  let process = await startCommand(['serve'], { DATA_DIR: dataDir });
  onTestFinished(async () => {
    await process.stop('SIGKILL');
    await rm(dataDir, { recursive: true });
  });
  let server = new SandboxClient(process.url);
  await server.moveClock(START);
  let merchant = await server.merchant();
  const mandate = await merchant.activeMandate({ startDate: '2040-01-05', totalDebits: 12 });

  const everything = async () => ({
    today: await server.today(),
    ledger: await server.ledger(),
    debits: await merchant.debitsOf(mandate.id),
    dashboard: await merchant.get('/dashboard'),
  });

  async function restart(signal: NodeJS.Signals) {
    const before = await everything();
    const stoppedAt = await server.now();
    const exitCode = await process.stop(signal);
    process = await startCommand(['serve'], { DATA_DIR: dataDir });
    server = new SandboxClient(process.url);
    merchant = new Merchant(process.url, merchant.token);
    expect(await everything()).toEqual(before);
    expect((await server.now()).getTime()).toBeGreaterThanOrEqual(stoppedAt.getTime());
    return { exitCode, ...before };
  }

  // Between a notice and its debit.
  await server.moveTo('2040-04-04');
  const stopped = await restart('SIGTERM');
  expect(stopped).toMatchObject({ exitCode: 0, today: '2040-04-04' });
  expect(stopped.debits[3].status).toBe('notified');

  // The provider has taken the money, and neither its reply nor its webhook has come.
  await server.moveTo('2040-08-04');
  await server.behave({ debits: 'drop_reply' });
  await server.moveTo('2040-08-05', '06:10');
  await server.behave({ debits: 'succeed' });
  const killed = await restart('SIGKILL');
  expect(killed).toMatchObject({ exitCode: null, today: '2040-08-05' });
  expect(killed.debits[7].status).toBe('processing');
  expect(killed.ledger.charges).toHaveLength(8);

  await server.moveTo('2041-01-02');
  const { notices, charges, violations } = await server.ledger();
  expect(violations).toEqual([]);
  expect(notices).toHaveLength(12);
  expect(charges).toMatchObject(Array(12).fill({ status: 'succeeded', amountPaise: 2500_00 }));
  for (const [index, { at }] of charges.entries()) {
    expect(Date.parse(at) - Date.parse(notices[index].at)).toBeGreaterThanOrEqual(DAY_MS);
  }
  expect(await merchant.mandate(mandate.id)).toMatchObject({
    status: 'completed',
    paidDebits: 12,
    balance: { paidPaise: 30_000_00 },
  });
});
