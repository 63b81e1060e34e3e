// Writes the data that upgrade.test.ts opens, by using release 1.0.0 for five weeks of sandbox time:
//   CLI_PATH=<1.0.0's dist/cli.js> npx tsx tests/api/upgrade/store-release.ts
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { startCommand } from '../../support/command';
import { startPostgres } from '../../support/postgres';
import { START } from '../../support/samples';
import { SandboxClient } from '../../support/sandbox-client';

const postgres = await startPostgres();
const dataDir = mkdtempSync(join(tmpdir(), 'upi-autopay-release-'));
const release = await startCommand(['serve'], { DATABASE_URL: postgres.url, DATA_DIR: dataDir });
const server = new SandboxClient(release.url);
await server.moveClock(START);
const shop = await server.merchant({ enach: true });

/** Each is ₹2,500 monthly × 3 unless it says otherwise, and its label is its name. */
const made = {};
async function add(label: string, start: string, terms = {}, make = shop.activeMandate) {
  made[label] = await make.call(shop, { label, startDate: `2040-${start}`, ...terms });
}
const act = (label: string, step: string, body?) =>
  shop.post(`/mandates/${made[label].id}/${step}`, body);
const debit = async (label: string, index = 0) => (await shop.debitsOf(made[label].id))[index];
const onDebit = async (label: string, index: number, step: string) =>
  shop.post(`/debits/${(await debit(label, index)).id}/${step}`);
const tell = (type: string, label: string) => server.event(type, made[label].providerMandateRef);
const replacing = (label: string) => ({
  customerId: made[label].customerId,
  replacesMandateId: made[label].id,
});
async function failOn(day: string, failureReason: string) {
  await server.moveTo(`2040-${day}`, '05:00');
  await server.behave({ debits: 'fail', failureReason });
  await server.moveTo(`2040-${day}`);
  await server.behave({ debits: 'succeed' });
}

await add('with bank', '01-05');
await add('with bank eNACH', '02-05', { rail: 'enach' });
await add('notified', '02-06');
await add('notified eNACH', '02-06', { rail: 'enach' });
await add('retrying', '02-03');
for (const label of ['failed', 'charged twice']) await add(label, '01-08');
await add('expired', '01-08', { frequency: 'one_time' });
await add('completed', '01-09', { frequency: 'one_time' });
await add('charged back', '01-09');
await add('by hand', '01-10');
await add('paused', '01-12');
await add('variable', '01-02', { amountType: 'variable_max' });
await add('revoked', '01-15', { totalDebits: 12 });
await add('cancelled', '01-15');
await add('deleted', '01-15');
await add('lapsed', '01-20', {}, shop.pendingMandate);
await add('declined', '01-20', {}, shop.pendingMandate);
await add('draft', '03-01', {}, shop.draftMandate);

await onDebit('by hand', 0, 'skip');
await onDebit('by hand', 1, 'paid-outside');
await onDebit('lapsed', 0, 'paid-outside');
await act('paused', 'pause');
await act('variable', 'collect', { amountPaise: 700_00 });
await act('cancelled', 'cancel');
await act('deleted', 'cancel');
await shop.delete(`/customers/${made['deleted'].customerId}`);
await tell('declined', 'declined');
await tell('revoked', 'revoked');
await add('small successor', '03-01', { ...replacing('revoked'), totalDebits: 1 });

await failOn('01-08', 'payer_declined');
const { providerPaymentRef: firstTry } = await debit('charged twice');
await onDebit('charged twice', 0, 'retry');
await server.moveTo('2040-01-12');
await server.event('debit_succeeded', firstTry);
await server.event('chargeback', (await debit('charged back')).providerPaymentRef);
await failOn('02-03', 'insufficient_funds');
await server.behave({ debits: 'hold' });
await server.moveTo('2040-02-05');
await server.behave({ debits: 'succeed' });
await add('pending successor', '03-01', replacing('cancelled'), shop.pendingMandate);

const mandates = await shop.list('/mandates');
const answers = { mandates, debits: await shop.list('/debits'), ledger: await server.ledger() };
const storedAt = await server.now();
await release.stop();

const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', postgres.url], {
  encoding: 'utf8',
  maxBuffer: 2 ** 26,
});
const stored = {
  storedAt,
  mobile: shop.mobile,
  // Lines for psql alone, and settings that an older PostgreSQL may lack.
  database: dump.replace(/^(?:\\|SET ).*\n/gm, ''),
  journal: readFileSync(join(dataDir, 'sandbox/journal.jsonl'), 'utf8'),
  ...answers,
};
writeFileSync(join(import.meta.dirname, '1.0.0.json.gz'), gzipSync(JSON.stringify(stored)));
await postgres.stop();
rmSync(dataDir, { recursive: true });
