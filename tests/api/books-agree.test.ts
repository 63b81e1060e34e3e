import { afterAll, beforeAll, expect, test } from 'vitest';
import { sumPaise } from '../../domain/money';
import { startTestServer } from '../support/server';
import { COLLECTED, columnPaise, FAILED, statementOf } from './reading';

const MANDATES = 240;
const FAILURES = 20;

let server, merchant;
const [paying, failing] = [[], []];

beforeAll(async () => {
  server = await startTestServer();
  merchant = await server.merchant();
  for (let flat = 1; flat <= MANDATES; flat += 1) {
    const fails = flat % (MANDATES / FAILURES) === 0;
    const mandate = await merchant.activeMandate({
      label: `Flat ${flat}`,
      amountPaise: 1500_00 + flat * 10_07,
      startDate: fails ? '2040-01-06' : '2040-01-05',
    });
    (fails ? failing : paying).push(mandate);
  }
  await server.moveTo('2040-01-05');
  // Long enough for the automatic retries to fail too.
  await server.behave({ debits: 'fail' });
  await server.moveTo('2040-01-20');
});
afterAll(() => server.close());

test('all 20 failures among 240 mandates are on the first page behind Home', async () => {
  const attention = await merchant.get('/attention');
  const behindTotal = await merchant.get('/debits?status=failed&from=2040-01-01&to=2040-01-31');
  for (const { items, nextCursor } of [attention, behindTotal]) {
    expect(nextCursor).toBeNull();
    expect(items.map((row) => [row.mandateId, row.amountPaise]).sort()).toEqual(
      failing.map((mandate) => [mandate.id, mandate.amountPaise]).sort(),
    );
  }
});

test("Home, the customer pages, the statement and the provider's ledger agree to the paisa", async () => {
  const expected = { collected: sumPaise(paying), failed: sumPaise(failing) };

  const home = await merchant.get('/dashboard');
  expect(home).toMatchObject({
    activeMandates: MANDATES,
    collectedThisMonthPaise: expected.collected,
    failedThisMonthPaise: expected.failed,
  });

  const pages = { collected: 0, failed: 0 };
  for (const { id } of await merchant.list('/customers')) {
    const { balance } = await merchant.get(`/customers/${id}`);
    pages.collected += balance.paidPaise;
    pages.failed += balance.overduePaise;
  }
  expect(pages).toEqual(expected);

  const rows = await statementOf(merchant, '2040-01-01', '2040-01-31');
  expect(rows).toHaveLength(MANDATES);
  expect({ collected: columnPaise(rows, COLLECTED), failed: columnPaise(rows, FAILED) }).toEqual(
    expected,
  );

  const { charges, violations } = await server.ledger();
  const charged = (status) => sumPaise(charges.filter((charge) => charge.status === status));
  expect(charged('succeeded')).toBe(expected.collected);
  expect(charged('failed')).toBe(3 * expected.failed);
  expect(violations).toEqual([]);
});
