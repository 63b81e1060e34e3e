import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { addDays } from '../../../domain/calendar';
import { runJob } from '../../../server/admin/admin';
import { payerOf } from '../../support/payer';
import { startTestServer } from '../../support/server';

const HEADER =
  'Merchant Account,Psp Reference,Merchant Reference,Creation Date,TimeZone,Amount,Acquirer Response';
let server, shop, mandate, account, today, scratch;

const day = (days) => addDays(today, days);
const time = (days, clock) => `${day(days)}T${clock}+05:30`;
const admin = async (...args) => (await runJob(args, (job) => job(server.context))).join('\n');
const row = (days, clock, on = account) => `${on},P1,Other,${day(days)} ${clock},IST,1,DECLINED`;
const report = (...rows) => [HEADER, ...rows].join('\n');

function reconcile(text, ...options) {
  writeFileSync(join(scratch, 'report.csv'), text);
  return admin('reconcile', '--adyen-report', join(scratch, 'report.csv'), ...options);
}

/** The spans for which `resume` refuses. */
async function missing() {
  const { message } = await admin('resume').then(
    () => ({ message: '' }),
    (error) => error,
  );
  return message
    .split('\n')
    .filter((line) => line.startsWith('  '))
    .map((line) => line.trim());
}

/** The restore is seen at 08:00 on day 14, so reports must reach 07:59 and some seconds. */
const untilSeen = (from, on = account) =>
  expect.stringMatching(`^${from.replace('+', '.')} to ${day(14)}T07:59:\\d\\d.05:30 on ${on}$`);
const stated = (from = 2) => ['--report-from', day(from), '--report-to', time(14, '08:00:00')];

// The backup is of day 12, so reports must start on day 2. On day 13 the payer paid all ahead.
beforeEach(async () => {
  scratch = mkdtempSync(join(tmpdir(), 'upi-autopay-report-'));
  server = await startTestServer();
  today = await server.today();
  shop = await server.merchant();
  account = (await shop.get('/business')).providerMerchantId;
  await shop.activeMandate({ startDate: day(3), totalDebits: 1 });
  mandate = await shop.activeMandate({ startDate: day(18) });
  await server.moveTo(day(13));
  const webhooks = vi.spyOn(server.context.providers.rails.upi, 'readWebhook').mockReturnValue([]);
  await payerOf(server, mandate).pay('what=all');
  webhooks.mockRestore();
  await server.context.db.deleteFrom('payRequests').execute();
  await server.moveTo(day(14), '08:00');
  await admin('hold', '--since', day(12));
});
afterEach(async () => {
  await server.close();
  rmSync(scratch, { recursive: true });
});

test('a report that ends in the gap protects as none does, until a whole one is read', async () => {
  const told = await reconcile(report(row(1, '09:00:00'), row(12, '10:00:00')));
  expect(told).toContain(`No --adyen-report covers:\n  ${time(12, '10:00:00')} to ${day(14)}`);
  expect(told).toContain(`No --adyen-accounting-report covers:\n  ${time(2, '00:00:00')} to`);
  expect(await missing()).toEqual([untilSeen(time(12, '10:00:00'))]);

  await admin('resume', '--no-adyen-report');
  await server.moveTo(day(19));
  expect((await server.ledger(mandate)).charges).toEqual([]);
  expect((await shop.debitsOf(mandate.id))[0].retryBar).toBe('payments_unchecked');

  const whole = await reconcile((await server.call('GET', '/test/adyen-report')).body);
  expect(whole).toContain('Booked 1 payment');
  expect(whole).not.toContain('No --adyen-report');
  expect((await shop.debitsOf(mandate.id))[0].outstandingPaise).toBe(0);
  expect(await server.context.watch.check()).toMatchObject({ upiUnchecked: false });
});

test('an empty report, one of other dates and one of another account count for nothing', async () => {
  await reconcile(report());
  await reconcile(report(row(-30, '09:00:00'), row(1, '09:00:00')));
  await reconcile(report(row(1, '09:00:00', 'Other'), row(14, '08:00:00', 'Other')));
  await reconcile(report(), ...stated());
  expect(await missing()).toEqual([untilSeen(time(2, '00:00:00'))]);
});

test('reports add up, and each hole between them is named', async () => {
  await reconcile(report(row(13, '06:00:00'), row(14, '08:00:00')));
  await reconcile(report(row(5, '12:00:00', 'Other'), row(3, '09:00:00')));
  expect(await missing()).toEqual([
    `${time(2, '00:00:00')} to ${time(3, '09:00:00')} on ${account}`,
    `${time(5, '12:00:00')} to ${time(13, '06:00:00')} on ${account}`,
  ]);
  await reconcile(report(row(2, '00:00:00'), row(13, '06:00:00')));
  expect(await admin('resume')).toBe('Collection goes on.');

  await admin('hold', '--since', day(12));
  expect(await missing()).toEqual([untilSeen(time(2, '00:00:00'))]);
});

test("the operator's word stands for quiet days and accounts, unless the books or rows belie it", async () => {
  const future = ['--report-from', day(2), '--report-to', day(15)];
  await expect(reconcile(report(), ...future)).rejects.toThrow('--report-to is in the future');
  await expect(reconcile(report(), '--report-from', day(2))).rejects.toThrow('--report-to');
  await expect(reconcile(report(row(1, '09:00:00')), ...stated())).rejects.toThrow(
    `has rows from ${time(1, '09:00:00')}`,
  );
  // Its debit of day 3 would be in such a report.
  await reconcile(report(), ...stated(), '--report-all-accounts');
  expect(await missing()).toEqual([untilSeen(time(2, '00:00:00'))]);

  await reconcile(report(), ...stated(4), '--report-all-accounts');
  expect(await missing()).toEqual([
    `${time(2, '00:00:00')} to ${time(4, '00:00:00')} on ${account}`,
  ]);
  await reconcile(report(row(3, '00:00:05')), '--report-from', day(2), '--report-to', day(4));
  expect(await admin('resume')).toBe('Collection goes on.');
});
