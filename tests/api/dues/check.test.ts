import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runJob } from '../../../server/admin/admin';
import { booksForFile } from './setting';

const at = booksForFile();
const check = (...args: string[]) => runJob(['check', ...args], (job) => job(at.server.context));

test.each([
  ['daily_totals set overdue_paise = overdue_paise + 1', 'A running total is out by'],
  ['mandate_totals set active_mandates = 7', '"activeMandates":-6'],
  ['customer_totals set overdue_paise = 0', '"overduePaise":150000'],
  ['debits set outstanding_paise = 1', 'is out by ₹6,499.97'],
  ['debits set paid_paise = 0', 'stores paidPaise 0, but its rows give 100000'],
])('admin check finds a wrong figure in %s, and --repair mends it', async (damage, finding) => {
  const { mandate } = await at.withFailedDebit();
  await at.pay(mandate, 1000);
  const figures = async () => [await at.home(), await at.balance(mandate)];
  const truth = await figures();
  expect(await check()).toEqual([expect.stringContaining('Money is conserved')]);

  const businessId = at.shop.business.id;
  await sql`update ${sql.raw(damage)} where business_id = ${businessId}`.execute(
    at.server.context.db,
  );
  await expect(check()).rejects.toThrow(finding);
  expect((await check('--repair'))[0]).toMatch(/^Repaired: \d+/);
  expect(await figures()).toEqual(truth);
});
