import { afterEach, describe, expect, test, vi } from 'vitest';
import { reconcile } from '../../../server/actions/holds/reconcile';
import { readAdyenReport } from '../../../server/providers/adyen/report';
import { payerOf } from '../../support/payer';
import { booksForFile } from './setting';

const at = booksForFile();
afterEach(() => vi.restoreAllMocks());

const payer = (mandate) => payerOf(at.server, mandate);
const minutesFrom = (instant, minutes) => new Date(+new Date(instant) + minutes * 60_000);
const wait = async (minutes) => at.server.moveClock(minutesFrom(await at.server.now(), minutes));

/** Its first ₹2,500 failed on day 3, and the retry, on day 6, has had its notice. */
async function withNotifiedRetry() {
  const { mandate } = await at.withFailedDebit({}, 'insufficient_funds');
  await at.moveTo(5);
  const debit = await at.debit(mandate);
  expect(debit.status).toBe('notified');
  return { mandate, debit, startsAt: debit.nextAttemptAt };
}

describe('a payment by link, racing', () => {
  test('a retry that is notified: one payment, and no attempt spent', async () => {
    const { mandate } = await withNotifiedRetry();
    await payer(mandate).pay();
    await at.moveTo(20);
    expect(await at.taken(mandate)).toEqual([]);
    expect(await at.entries(mandate)).toEqual(['pay_link 2500']);
    expect(await at.debit(mandate)).toMatchObject({ status: 'succeeded', attempts: 1 });
    expect(await at.balance(mandate)).toEqual({ paid: 2500, toCome: 5000 });
  });

  test('the minute in which the retry would start: it waits, and is dropped', async () => {
    const { mandate, startsAt } = await withNotifiedRetry();
    await at.server.moveClock(minutesFrom(startsAt, -0.5));
    expect((await payer(mandate).tapPay()).status).toBe(200);
    await wait(4);
    const { status, payingUntil } = await at.debit(mandate);
    expect(status).toBe('notified');
    // Twenty minutes from the tap.
    expect(Math.floor((Date.parse(payingUntil) - Date.parse(startsAt)) / 60_000)).toBe(19);
    await payer(mandate).answer('paid_by_link');
    await at.moveTo(20);
    expect(await at.taken(mandate)).toEqual([]);
    expect(await at.entries(mandate)).toEqual(['pay_link 2500']);
  });

  test('a retry that was paid after the request expired: the later one is refunded', async () => {
    const { mandate } = await withNotifiedRetry();
    await payer(mandate).tapPay();
    await at.moveTo(7);
    await payer(mandate).answer('paid_by_link');
    await wait(1);
    expect(await at.entries(mandate)).toEqual(['refund -2500', 'pay_link 2500', 'autopay 2500']);
    expect(await payer(mandate).ledger('refunds')).toEqual(['succeeded 2500']);
    expect(await at.balance(mandate)).toEqual({ paid: 2500, toCome: 5000 });
  });

  test('itself, in two tabs: both get the one request', async () => {
    const { mandate } = await at.withFailedDebit();
    const onPhone = { 'user-agent': 'Android' };
    const tabs = await Promise.all([1, 2].map(() => payer(mandate).tapPay('', onPhone)));
    const links = tabs.map(({ body }) => /href="(upi:\/\/pay[^"]+)"/.exec(body)![1]);
    expect(links[0]).toBe(links[1]);
    expect((await payer(mandate).tapPay()).text).toContain('Scan this');
    await payer(mandate).answer('paid_by_link');
    expect(await payer(mandate).ledger('linkPayments')).toEqual(['succeeded 2500']);
    expect((await payer(mandate).tapPay()).status).toBe(409);
  });

  test('itself, for the overdue and for all: what was paid twice goes back', async () => {
    const { mandate } = await at.withFailedDebit();
    await payer(mandate).tapPay();
    await payer(mandate).pay('what=all');
    await payer(mandate).answer('paid_by_link');
    await wait(1);
    expect(await at.entries(mandate)).toEqual(['refund -2500', 'pay_link 2500', 'pay_link 7500']);
    expect(await at.balance(mandate)).toEqual({ paid: 7500 });
    expect((await at.shop.mandate(mandate.id)).status).toBe('completed');
  });

  test('cash: the page withdraws the request, and if it is paid the merchant chooses', async () => {
    const { mandate } = await at.withFailedDebit();
    await payer(mandate).tapPay();
    await at.pay(mandate, 2500);
    expect((await payer(mandate).open()).text).not.toContain('Scan this');
    await payer(mandate).answer('paid_by_link');
    await wait(60);
    expect(await at.balance(mandate)).toEqual({ paid: 5000, overpaid: 2500, toCome: 5000 });
    const [row] = await at.shop.list('/attention');
    expect(row.kind).toBe('overpaid');
    await at.shop.post(`/payments/${row.paymentId}/refund`);
    await wait(1);
    expect(await payer(mandate).ledger('refunds')).toEqual(['succeeded 2500']);
    expect(await at.balance(mandate)).toEqual({ paid: 2500, toCome: 5000 });
  });
});

describe('a request that is not paid', () => {
  test('lets the retry go as soon as it has failed', async () => {
    const { mandate, startsAt } = await withNotifiedRetry();
    await at.server.moveClock(minutesFrom(startsAt, -1));
    await payer(mandate).tapPay();
    await wait(2);
    await payer(mandate).answer('link_failed');
    expect((await payer(mandate).open()).status).toBe(200);
    await wait(1);
    expect(await at.taken(mandate)).toEqual([2500]);
  });

  test.each(['upi', 'enach'])(
    'cannot keep a %s debit from its day, however often',
    async (rail) => {
      const mandate = await at.shop.activeMandate({ rail, startDate: at.day(7) });
      await at.moveTo(6, '23:55');
      for (let taps = 0; (await at.charges(mandate)).length === 0; taps += 1) {
        expect(taps).toBeLessThan(100);
        await at.server.context.db.deleteFrom('tryCounts').execute();
        await payer(mandate).tapPay('what=all');
        await wait(18);
      }
      expect(await at.server.today()).toBe(at.day(7));
      await at.moveTo(10);
      expect(await at.debit(mandate)).toMatchObject({ status: 'succeeded', attempts: 1 });
      const causes = (await at.shop.list(`/mandates/${mandate.id}/timeline`)).map(
        (row) => row.cause,
      );
      expect(causes).not.toContain('missed');
    },
  );

  test.each([
    ['never_sent', null],
    ['refused', null],
    ['unknown', expect.any(String)],
  ])('after a call that was %s holds its debit until %s', async (kind, payingUntil) => {
    const { mandate } = await at.withFailedDebit();
    const { db, providers } = at.server.context;
    vi.spyOn(providers.rails.upi!, 'requestPayment').mockImplementation(
      async ({ payRequestId }) => {
        await db
          .selectFrom('payRequests')
          .select('id')
          .where('id', '=', payRequestId)
          .executeTakeFirstOrThrow();
        return { kind, detail: 'No' } as never;
      },
    );
    const { status, text } = await payer(mandate).tapPay();
    expect([status, text]).toEqual([502, expect.stringContaining('Pay now: ₹2,500')]);
    expect(await at.debit(mandate)).toMatchObject({ payingUntil });
  });
});

describe('Pay now', () => {
  test('pays an eNACH debit up to the UPI limit, and a double goes back through Adyen', async () => {
    const terms = { rail: 'enach', amountPaise: 1_50_000_00, startDate: at.day(7) };
    const mandate = await at.shop.activeMandate(terms);
    expect((await payer(mandate).open()).text).toContain('Pay ahead: ₹1,00,000');
    await payer(mandate).pay('what=all');
    await payer(mandate).tapPay('what=all');
    await at.moveTo(10);
    expect(await at.taken(mandate)).toEqual([50_000]);

    await payer(mandate).answer('paid_by_link');
    await wait(1);
    expect(await payer(mandate).ledger('refunds')).toEqual(['succeeded 50000']);
    expect(await at.balance(mandate)).toEqual({ paid: 2_00_000, toCome: 2_50_000 });
  });

  test('pays the dues of a mandate that has ended', async () => {
    const { mandate } = await at.withFailedDebit();
    await at.revoke(mandate);
    await payer(mandate).pay();
    expect(await at.balance(mandate)).toEqual({ paid: 2500, uncollected: 5000 });
    await payer(mandate).pay('what=all');
    expect(await at.balance(mandate)).toEqual({ paid: 7500 });
  });

  test('passes over a debit that is with the bank, and one that was never approved', async () => {
    const { mandate } = await withNotifiedRetry();
    await at.server.behave({ bankDelayHours: 30 });
    await at.moveTo(6, '09:00');
    expect((await payer(mandate).tapPay()).status).toBe(409);
    await payer(mandate).tapPay('what=all');
    expect(await payer(mandate).ledger('linkPayments')).toEqual(['pending 5000']);

    const withdrawn = await at.shop.pendingMandate();
    expect((await payer(withdrawn).tapPay('what=all')).status).toBe(409);
    await at.shop.post(`/mandates/${withdrawn.id}/cancel`);
    expect((await payer(withdrawn).tapPay('what=all')).status).toBe(409);
  });

  test('is refused under a hold, for an unknown choice, and with no Adyen', async () => {
    const { mandate } = await at.withFailedDebit();
    const { db, providers } = at.server.context;
    const suspend = (suspended) =>
      db
        .updateTable('businesses')
        .set({ suspended })
        .where('id', '=', at.shop.business.id)
        .execute();
    const refusal = async () => {
      const { status, text } = await payer(mandate).tapPay();
      return [status, text.includes('Pay now')];
    };
    await suspend(true);
    expect(await refusal()).toEqual([409, false]);
    await suspend(false);
    expect((await payer(mandate).tapPay('what=half')).status).toBe(422);

    const { upi } = providers.rails;
    delete providers.rails.upi;
    expect(await refusal().finally(() => (providers.rails.upi = upi))).toEqual([409, false]);
    expect(await payer(mandate).ledger('linkPayments')).toEqual([]);
  });

  test('that is charged back is owed again, latest debits first', async () => {
    const { mandate } = await at.withFailedDebit();
    await payer(mandate).pay('what=all');
    const [{ reference }] = await at.payments(mandate);
    await at.server.event('chargeback', reference, { amountPaise: 3000_00 });
    const debits = await at.shop.debitsOf(mandate.id);
    expect(debits.map((debit) => debit.outstandingPaise / 100)).toEqual([0, 500, 2500]);
    expect(debits[2]).toMatchObject({ failureReason: 'charged_back', canRetry: false });
    await at.server.event('chargeback', reference, { amountPaise: 4500_00 });
    expect(await at.entries(mandate)).toEqual([
      'chargeback -4500',
      'chargeback -3000',
      'pay_link 7500',
    ]);
    expect(await at.balance(mandate)).toEqual({ overdue: 7500 });
  });

  test('is found in the report when the books have lost its request', async () => {
    const { mandate } = await at.withFailedDebit();
    const { context } = at.server;
    await payer(mandate).tapPay('what=all');
    await context.db.deleteFrom('payRequests').where('mandateId', '=', mandate.id).execute();
    const webhooks = vi.spyOn(context.providers.rails.upi!, 'readWebhook').mockReturnValue([]);
    await payer(mandate).answer('paid_by_link');
    webhooks.mockRestore();
    expect(await at.entries(mandate)).toEqual([]);

    const report = await at.server.call('GET', '/test/adyen-report');
    const links = readAdyenReport(Buffer.from(report.body)).filter(
      ({ kind }) => kind === 'link_paid',
    );
    expect(await reconcile(context, { payments: links })).toMatchObject({
      payments: 1,
      unmatched: [],
    });
    expect(await reconcile(context, { payments: links })).toMatchObject({ payments: 0 });
    expect(await at.entries(mandate)).toEqual(['pay_link 7500']);
    expect(await at.balance(mandate)).toEqual({ paid: 7500 });
  });
});

test("Record payment is told which dues the payer's open request may pay", async () => {
  const { mandate } = await at.withFailedDebit();
  const beingPaid = async () => {
    const { dues } = await at.shop.get(`/customers/${mandate.customerId}/payments/preview`);
    return dues.map((due) => due.isBeingPaid);
  };
  await payer(mandate).tapPay();
  expect(await beingPaid()).toEqual([true, false, false]);
  await at.moveTo(3, '09:00');
  expect(await beingPaid()).toEqual([false, false, false]);
});
