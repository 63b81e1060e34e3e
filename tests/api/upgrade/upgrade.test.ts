// Opens a database and sandbox that release 1.0.0 wrote (see store-release.ts), and goes on with them.
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { DEBIT_STATUSES, MANDATE_STATUSES } from '../../../domain/vocabulary';
import { checkBooks } from '../../../server/admin/check-books';
import { createDatabase } from '../../support/postgres';
import { startTestServer } from '../../support/server';

const stored = JSON.parse(
  String(gunzipSync(readFileSync(join(import.meta.dirname, '1.0.0.json.gz')))),
);
const dataDir = mkdtempSync(join(tmpdir(), 'upi-autopay-upgrade-'));
const { TEST_DATABASE_URL } = process.env;
const database = TEST_DATABASE_URL ? await createDatabase(TEST_DATABASE_URL) : undefined;

if (database) {
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(stored.database).finally(() => client.end());
} else {
  const pglite = await PGlite.create({ dataDir: join(dataDir, 'database') });
  await pglite.exec(stored.database).finally(() => pglite.close());
}
// The sandbox keeps its clock as a distance from real time, which has moved on since.
const clock = [['clock', 'offsetMs', Date.parse(stored.storedAt) - Date.now()]];
mkdirSync(join(dataDir, 'sandbox'));
writeFileSync(
  join(dataDir, 'sandbox/journal.jsonl'),
  `${stored.journal}${JSON.stringify(clock)}\n`,
);

const env = { DATA_DIR: dataDir, ...(database && { DATABASE_URL: database.url }) };
const server = await startTestServer({ env, start: null });
const shop = await server.signIn(stored.mobile);
afterAll(async () => {
  await server.close();
  await database?.drop();
  rmSync(dataDir, { recursive: true });
});

const named = (label: string) => stored.mandates.find((mandate) => mandate.label === label);
const paymentsOf = async (label: string) =>
  (await shop.list(`/customers/${named(label).customerId}/payments`)).map(
    ({ kind, amountPaise, receivedOn }) => `${kind} ${amountPaise / 100} ${receivedOn}`,
  );
const statusesIn = (records) => new Set(records.map(({ status }) => status));
const expectSoundBooks = () => checkBooks(server.context, { repair: false });

test('the stored data holds every status', () => {
  expect(statusesIn(stored.mandates)).toEqual(new Set(MANDATE_STATUSES));
  expect(statusesIn(stored.debits)).toEqual(new Set(DEBIT_STATUSES));
});

test('stored names and labels are found by the new search', async () => {
  const { id, customerName } = named('charged back');
  const q = encodeURIComponent(`back ${customerName} charged`);
  expect(await shop.list(`/mandates?q=${q}`)).toMatchObject([{ id }]);
});

test('a UPI link still opens, and an eNACH mandate has gained a link of its own', async () => {
  const sent = stored.mandates.filter(({ authUrl }) => authUrl !== null);
  expect(new Set(sent.map(({ rail }) => rail))).toEqual(new Set(['upi', 'enach']));
  for (const { id, rail, authUrl } of sent) {
    const path = new URL((await shop.mandate(id)).authUrl).pathname;
    expect(path).toMatch(rail === 'upi' ? new URL(authUrl).pathname : /^\/a\/\w{40}$/);
    const { deletedAt } = await server.context.db
      .selectFrom('customers')
      .innerJoin('mandates', 'mandates.customerId', 'customers.id')
      .select('deletedAt')
      .where('mandates.id', '=', id)
      .executeTakeFirstOrThrow();
    expect((await server.call('GET', path)).status).toBe(deletedAt ? 404 : 200);
  }
});

test("every mandate, debit and provider's record reads as it did", async () => {
  for (const { balance: _, owedPaise: __, canSendAgain: ___, ...mandate } of stored.mandates) {
    const { id, label, status, amountPaise, nextDebitDate, providerMandateRef, endedAt } = mandate;
    const kept = { label, status, amountPaise, nextDebitDate, providerMandateRef, endedAt };
    expect(await shop.mandate(id)).toMatchObject({ ...kept, maxAmountPaise: amountPaise });
  }
  const chargedBack = ({ label, sequenceNo }) => label === 'charged back' && sequenceNo === 1;
  for (const debit of stored.debits) {
    const now = await shop.get(`/debits/${debit.id}`);
    const truth = { status: 'failed', failureReason: 'charged_back', canRetry: false };
    expect(now).toMatchObject(chargedBack(debit) ? truth : debit);
  }
  const { notices, charges } = stored.ledger;
  expect(await server.ledger()).toMatchObject({ notices, charges, violations: [] });
  await expectSoundBooks();
});

test.each([
  // Rupees paid, waived, overpaid, overdue, to come and uncollected.
  ['with bank', [2500, 0, 0, 0, 5000, 0]],
  ['notified', [0, 0, 0, 0, 7500, 0]],
  ['retrying', [0, 0, 0, 2500, 5000, 0]],
  ['failed', [0, 0, 0, 2500, 5000, 0]],
  ['charged twice', [5000, 0, 2500, 0, 5000, 0]],
  ['charged back', [0, 0, 0, 2500, 5000, 0]],
  ['expired', [0, 0, 0, 2500, 0, 0]],
  ['completed', [2500, 0, 0, 0, 0, 0]],
  ['by hand', [2500, 2500, 0, 0, 2500, 0]],
  ['paused', [0, 2500, 0, 0, 5000, 0]],
  ['variable', [700, 0, 0, 0, 0, 0]],
  ['revoked', [0, 0, 0, 0, 0, 27_500]],
  ['small successor', [0, 0, 0, 0, 2500, 0]],
  ['cancelled', [0, 0, 0, 2500, 0, 5000]],
  ['pending successor', [0, 0, 0, 0, 0, 0]],
  ['deleted', [0, 7500, 0, 0, 0, 0]],
  ['lapsed', [2500, 0, 0, 0, 0, 0]],
  ['declined', [0, 0, 0, 0, 0, 0]],
])('the balance of "%s" is true', async (label, rupees) => {
  const { balance } = await shop.mandate(named(label).id);
  const figures = ['paid', 'waived', 'overpaid', 'overdue', 'toCome', 'uncollected'];
  expect(figures.map((figure) => balance[`${figure}Paise`] / 100)).toEqual(rupees);
});

test('payments bear the day on which they came', async () => {
  expect(await paymentsOf('charged back')).toEqual([
    'chargeback -2500 2040-01-12',
    'autopay 2500 2040-01-09',
  ]);
  expect(await paymentsOf('lapsed')).toEqual(['paid_outside 2500 2040-01-02']);
  expect(await shop.get('/dashboard?month=2040-01')).toMatchObject({
    collectedThisMonthPaise: 10_700_00,
    paidOutsideThisMonthPaise: 5000_00,
    overduePaise: 12_500_00,
  });
});

test('collection goes on, and takes each debit once', async () => {
  for (const { status, providerPaymentRef } of stored.debits) {
    if (status === 'processing') await server.event('debit_succeeded', providerPaymentRef);
  }
  await server.event('authorised', named('pending successor').providerMandateRef);
  await server.moveTo('2040-05-10');

  const carriedOn = ['with bank', 'with bank eNACH', 'notified', 'notified eNACH', 'retrying'];
  for (const label of [...carriedOn, 'pending successor']) {
    const { charges } = await server.ledger(named(label));
    expect(charges.filter(({ status }) => status === 'succeeded')).toHaveLength(3);
    expect(await shop.mandate(named(label).id)).toMatchObject({
      status: 'completed',
      balance: { paidPaise: 7500_00, overduePaise: 0 },
    });
  }
  expect((await shop.mandate(named('cancelled').id)).owedPaise).toBe(0);
  // February's, March's and April's, with January's carried over.
  expect((await shop.mandate(named('revoked').id)).balance.overduePaise).toBe(7500_00);
  // The operator may have refunded 1.0.0's double charge by hand, so it waits for the merchant.
  expect(await server.ledger()).toMatchObject({ violations: [], refunds: [] });
  await expectSoundBooks();
});

test('nobody was texted about dues that may have been settled in the notebook', async () => {
  const { messages } = await server.ledger();
  expect(messages.filter(({ text }) => text.includes('/a?'))).toEqual([]);
  expect((await shop.get('/business')).reminders).toBe(true);

  await server.moveTo('2040-05-10', '10:00');
  await shop.post(`/mandates/${named('revoked').id}/message`);
  expect((await server.ledger()).messages.at(-1).text).toMatch(/^Rs 7,500\.00 is overdue/);
});
