import { describe, expect, test, vi } from 'vitest';
import { receiveEvents } from '../../../server/actions/events/receive-events';
import { reconcile } from '../../../server/actions/holds/reconcile';
import { readAccountingReport } from '../../../server/providers/adyen/accounting-report';
import { payerOf } from '../../support/payer';
import { COLLECTED, columnPaise, statementOf, workbookOf } from '../reading';
import { booksForFile } from './setting';

const at = booksForFile();
const payer = (mandate) => payerOf(at.server, mandate);
const attention = async () => (await at.shop.list('/attention')).map(({ kind }) => kind);
const caseKinds = async (mandate) => (await at.cases(mandate)).map(({ kind }) => kind);
const WON = ['chargeback_won 2500', 'chargeback -2500', 'autopay 2500'];
const PAID = { paid: 2500, toCome: 5000 };

describe.each(['upi', 'enach'])('on %s', (rail) => {
  /** The first of three debits of ₹2,500 is paid. */
  async function paid() {
    const mandate = await at.shop.activeMandate({ rail, startDate: at.day(3) });
    await at.moveTo(5);
    const { providerPaymentRef } = await at.debit(mandate);
    return { mandate, tell: (type, more?) => at.server.event(type, providerPaymentRef, more) };
  }

  async function chargedBack() {
    const story = await paid();
    await story.tell('chargeback');
    return story;
  }

  /** Keeps the webhooks of these events from the books, and returns what they said. */
  async function withheld(tell, types: string[]) {
    const adapter = at.server.context.providers.rails[rail];
    const read = adapter.readWebhook;
    const events = [];
    const spy = vi.spyOn(adapter, 'readWebhook').mockImplementation((webhook) => {
      events.push(...read(webhook).map((event) => ({ ...event, rail })));
      return [];
    });
    for (const type of types) await tell(type);
    spy.mockRestore();
    return events;
  }

  test('a won chargeback is paid again, once, and its payer is not reminded', async () => {
    const { mandate, tell } = await chargedBack();
    await at.moveTo(6);
    const { messages } = await at.server.ledger();
    await tell('chargeback_won', { id: `won-${rail}` });
    await tell('chargeback_won', { id: `won-${rail}` });
    expect(await at.entries(mandate)).toEqual(WON);
    expect(await at.payments(mandate)).toMatchObject([
      { receivedOn: at.day(6), canUndo: false },
      {},
      { reversed: false },
    ]);
    expect(await at.balance(mandate)).toEqual(PAID);
    expect(await at.debit(mandate)).toMatchObject({ status: 'succeeded', failureReason: null });
    expect(await attention()).toEqual([]);
    const [from, to] = [at.day(0), at.day(6)];
    expect(columnPaise(await statementOf(at.shop, from, to), COLLECTED)).toBe(2500_00);
    const { Payments } = await workbookOf(at.shop, `from=${from}&to=${to}`);
    expect(Payments.at(-1)).toEqual(expect.arrayContaining(['Chargeback won', 2500]));
    const { text } = await payer(mandate).open();
    expect(text).toContain('Restored by your bank');
    expect(text).toContain('₹0 overdue');

    await at.moveTo(20);
    const isTheirs = ({ text }) => text.includes(mandate.authUrl.split('/').at(-1));
    expect((await at.server.ledger()).messages.filter(isTheirs)).toEqual(messages.filter(isTheirs));
  });

  test('winning one of two leaves the other owed, with no Retry', async () => {
    const { mandate, tell } = await paid();
    await tell('chargeback', { amountPaise: 1000_00 });
    await tell('chargeback', { amountPaise: 1500_00 });
    await tell('chargeback_won');
    expect(await at.balance(mandate)).toEqual({ paid: 1500, overdue: 1000, toCome: 5000 });
    expect(await at.debit(mandate)).toMatchObject({ retryBar: 'charged_back' });
    expect(await attention()).toEqual(['charged_back']);
  });

  test.each(['012', '021', '102', '120', '201', '210'])(
    'a chargeback, its win and a second one, told in the order %s, never owe it twice',
    async (order) => {
      const { mandate, tell } = await paid();
      const events = await withheld(tell, ['chargeback', 'chargeback_won', 'chargeback']);
      for (const place of order + order) {
        await receiveEvents(at.server.context, [events[place]]);
        expect((await at.debit(mandate)).outstandingPaise).toBeLessThanOrEqual(2500_00);
      }
      await at.moveTo(5, '08:01');
      expect(await at.entries(mandate)).toEqual(['chargeback -2500', ...WON]);
      expect(await at.balance(mandate)).toEqual({ overdue: 2500, toCome: 5000 });
      expect(await caseKinds(mandate)).toEqual(['chargeback', 'chargeback']);
      expect(await attention()).toEqual(['charged_back']);
    },
  );

  test('a payer who has paid by link meanwhile gets that payment back', async () => {
    const { mandate, tell } = await chargedBack();
    await payer(mandate).pay();
    await tell('chargeback_won');
    await at.moveTo(6);
    const [refund] = await at.payments(mandate);
    expect(refund).toMatchObject({ kind: 'refund', source: 'pay_link', amountPaise: -2500_00 });
    expect(await at.balance(mandate)).toEqual(PAID);
    expect(await attention()).toEqual(['charged_twice']);
  });

  test('beside cash it is overpaid, and the merchant chooses', async () => {
    const { mandate, tell } = await chargedBack();
    const cash = await at.pay(mandate, 2500);
    await tell('chargeback_won');
    await at.moveTo(6);
    expect(await at.balance(mandate)).toEqual({ paid: 5000, overpaid: 2500, toCome: 5000 });
    expect(await attention()).toEqual(['overpaid']);
    await at.shop.post(`/payments/${cash.id}/undo`);
    expect(await at.balance(mandate)).toEqual(PAID);
    expect((await at.debit(mandate)).status).toBe('succeeded');
  });

  test("a win and a second chargeback that the books lost are in the provider's records", async () => {
    const { mandate, tell } = await chargedBack();
    await withheld(tell, ['chargeback_won', 'chargeback']);
    const report = await at.server.call('GET', '/test/adyen-accounting-report');
    const adyen = { reversals: readAccountingReport(Buffer.from(report.body)) };
    expect(await reconcile(at.server.context, adyen)).toMatchObject({
      reversals: 2,
      unmatched: [],
    });
    expect(await reconcile(at.server.context, adyen)).toMatchObject({ reversals: 0 });
    expect(await at.entries(mandate)).toEqual(['chargeback -2500', ...WON]);
  });
});

test("a won part of a link's payment goes back to its oldest debits first", async () => {
  const { mandate } = await at.withFailedDebit();
  await payer(mandate).pay('what=all');
  const [{ reference }] = await at.payments(mandate);
  const owed = async () =>
    (await at.shop.debitsOf(mandate.id)).map(({ outstandingPaise }) => outstandingPaise / 100);
  await at.server.event('chargeback', reference, { amountPaise: 1000_00 });
  await at.server.event('chargeback', reference, { amountPaise: 3000_00 });
  expect(await owed()).toEqual([0, 1500, 2500]);
  await at.server.event('chargeback_won', reference);
  expect(await owed()).toEqual([0, 0, 1000]);
  await at.server.event('chargeback_won', reference);
  expect(await at.balance(mandate)).toEqual({ paid: 7500 });
});
