import { describe, expect, test } from 'vitest';
import { addMonths } from '../../../domain/schedule';
import { booksForFile } from './setting';

const at = booksForFile();

const offered = (mandate) => at.shop.get(`/mandates/${mandate.id}/send-again`);
const sendAgain = async (old, changes = {}) =>
  at.shop.activeMandate({ ...(await offered(old)), ...changes });

describe('after an ending', () => {
  test('the dues stay owed, turn overdue on their dates, and can be paid in cash', async () => {
    const mandate = await at.shop.activeMandate();
    const other = await at.shop.activeMandate({ amountPaise: 9000_00, startDate: at.day(9) });
    await Promise.all([mandate, other].map(at.revoke));
    expect(await at.statuses(mandate)).toEqual([]);
    await at.moveTo(3, '23:59');
    expect(await at.balance(mandate)).toEqual({ uncollected: 7500 });

    const whoOwes = async () =>
      (await at.shop.list('/customers?sort=overdue')).map(({ overduePaise }) => overduePaise / 100);
    await at.moveTo(4, '00:01');
    expect(await at.balance(mandate)).toEqual({ overdue: 2500, uncollected: 5000 });
    expect(await whoOwes()).toEqual([2500, 0]);
    await at.moveTo(10);
    expect(await whoOwes()).toEqual([9000, 2500]);
    expect((await at.home()).overduePaise).toBe(11_500_00);

    await at.pay(mandate, 3000);
    expect(await at.balance(mandate)).toEqual({ paid: 3000, uncollected: 4500 });
    expect(await at.statuses(mandate)).toEqual([]);
  });

  test.each([
    [undefined, { overdue: 2500, uncollected: 5000 }, ['failed']],
    ['future', { overdue: 2500, waived: 5000 }, ['failed']],
    ['all', { waived: 7500 }, ['skipped']],
  ])('Cancel with writeOff %s leaves %j', async (writeOff, balance, statuses) => {
    const { mandate } = await at.withFailedDebit();
    await at.shop.post(`/mandates/${mandate.id}/cancel`, { writeOff });
    expect(await at.balance(mandate)).toEqual(balance);
    expect(await at.statuses(mandate)).toEqual(statuses);
  });

  test('a write-off takes everything, and can be undone', async () => {
    const { mandate } = await at.withFailedDebit();
    await at.revoke(mandate);
    await at.shop.post(`/mandates/${mandate.id}/write-off`);
    expect(await at.entries(mandate)).toEqual(['waived 7500']);
    expect(await at.refusal(`/mandates/${mandate.id}/write-off`)).toBe('409 nothing_to_write_off');
    await at.shop.post(`/payments/${(await at.payments(mandate))[0].id}/undo`);
    expect(await at.balance(mandate)).toEqual({ overdue: 2500, uncollected: 5000 });
    expect((await at.debit(mandate)).failureReason).toBe('payer_declined');
  });

  test('deleting the customer writes off what they owe, for good', async () => {
    const { mandate, debit } = await at.withFailedDebit();
    await at.revoke(mandate);
    await at.shop.delete(`/customers/${mandate.customerId}`);
    expect((await at.shop.mandate(mandate.id)).balance.waivedPaise).toBe(7500_00);
    expect((await at.home()).overduePaise).toBe(0);
    expect(await at.refusal(`/debits/${debit.id}/restore`)).toBe('404 not_found');
  });

  test('a chargeback brings a deleted customer back to the list of who is overdue', async () => {
    const mandate = await at.shop.activeMandate({ startDate: at.day(3) });
    await at.moveTo(5);
    const { providerPaymentRef } = await at.debit(mandate);
    await at.revoke(mandate);
    await at.shop.delete(`/customers/${mandate.customerId}`);
    await at.server.event('chargeback', providerPaymentRef);
    expect((await at.home()).overduePaise).toBe(2500_00);
    const [first] = await at.shop.list('/customers?sort=overdue');
    expect(first).toMatchObject({ id: mandate.customerId, overduePaise: 2500_00 });
  });
});

describe('a mandate that was never approved', () => {
  test('owes nothing, but cash for it counts', async () => {
    const mandate = await at.shop.pendingMandate();
    await at.pay(mandate, 1000);
    await at.moveTo(5);
    expect(await at.balance(mandate)).toEqual({ paid: 1000 });
    await at.pay(mandate, 500, { mandateId: mandate.id });
    expect(await at.balance(mandate)).toEqual({ paid: 1500 });
    expect((await at.home()).overduePaise).toBe(0);
  });

  test.each(['when it is made', 'after it lapsed'])(
    'is owed if its dues are kept %s',
    async (when) => {
      const mandate = await at.shop.pendingMandate({ keepDues: when === 'when it is made' });
      await at.moveTo(5);
      if (!mandate.keepDues) await at.shop.post(`/mandates/${mandate.id}/keep-dues`);
      expect(await at.balance(mandate)).toEqual({ overdue: 2500, uncollected: 5000 });
      expect((await at.home()).overduePaise).toBe(2500_00);
      await sendAgain(mandate);
      expect(await at.balance(mandate)).toEqual({ toCome: 7500 });
    },
  );

  test('is free to correct when it was mistyped', async () => {
    const mistyped = await at.shop.pendingMandate({ amountPaise: 250_00, startDate: at.day(10) });
    await at.shop.post(`/mandates/${mistyped.id}/cancel`);
    expect(await offered(mistyped)).toMatchObject({
      amountPaise: 250_00,
      totalDebits: 3,
      startDate: at.day(10),
      owedPaise: 0,
    });
    await sendAgain(mistyped, { amountPaise: 2500_00 });
    expect(await at.balance(mistyped)).toEqual({ toCome: 7500 });
    expect(await at.refusal(`/mandates/${mistyped.id}/keep-dues`)).toBe('409 already_replaced');
  });
});

describe('Send again', () => {
  test('for ₹2,500 of ₹30,000 leaves ₹27,500 owed, which can be sent again too', async () => {
    const old = await at.shop.activeMandate({ totalDebits: 12 });
    await at.revoke(old);
    await sendAgain(old, { totalDebits: 1 });
    expect(await at.balance(old)).toEqual({ toCome: 2500, uncollected: 27_500 });
    expect(await offered(old)).toMatchObject({ totalDebits: 11, owedPaise: 27_500_00 });
    await sendAgain(old);
    expect(await at.balance(old)).toEqual({ toCome: 30_000 });
  });

  test('may be larger, and a variable one takes over nothing', async () => {
    const [first, second] = [await at.shop.activeMandate(), await at.shop.activeMandate()];
    await Promise.all([first, second].map(at.revoke));
    await sendAgain(first, { totalDebits: 5 });
    await sendAgain(second, { amountType: 'variable_max' });
    expect(await at.balance(first)).toEqual({ toCome: 12_500 });
    expect(await at.balance(second)).toEqual({ uncollected: 7500 });
  });

  test('does not bring forward a rise that is still ahead', async () => {
    const terms = { amountPaise: 2000_00, maxAmountPaise: 5000_00, totalDebits: 6 };
    const old = await at.shop.activeMandate(terms);
    const fourth = (await at.shop.debitsOf(old.id))[3];
    await at.shop.post(`/mandates/${old.id}/change`, {
      amountPaise: 5000_00,
      fromDebitId: fourth.id,
    });
    await at.revoke(old);
    // 3 × ₹2,000 + 3 × ₹5,000, in as few instalments as ₹2,000 allows.
    const offer = await offered(old);
    expect(offer).toMatchObject({ owedPaise: 21_000_00, totalDebits: 11, maxAmountPaise: 5000_00 });
    expect(offer.amountPaise).toBeLessThanOrEqual(2000_00);
  });

  test('on rent paid on 14 February starts on 14 March', async () => {
    const year = Number(at.today.slice(0, 4)) + 1;
    await at.server.moveTo(`${year}-02-10`);
    const rent = await at.shop.activeMandate({ startDate: `${year}-02-14` });
    await at.server.moveTo(`${year}-02-14`);
    await at.revoke(rent);
    expect(await offered(rent)).toMatchObject({ startDate: `${year}-03-14`, totalDebits: 2 });
  });

  test('counts recovered money once, and no longer as failed', async () => {
    const { mandate: old } = await at.withFailedDebit({ totalDebits: 1 });
    await at.revoke(old);
    const next = await sendAgain(old);
    expect(next.startDate).toBe(addMonths(old.startDate, 1));
    expect(await at.home(old.startDate)).toMatchObject({
      failedThisMonthPaise: 0,
      overduePaise: 0,
    });
    await at.server.moveTo(next.startDate);
    expect((await at.home(next.startDate)).collectedThisMonthPaise).toBe(2500_00);
    expect(await at.balance(old)).toEqual({ paid: 2500 });
  });

  test("of a successor that lapsed takes over the first mandate's dues", async () => {
    const old = await at.shop.activeMandate();
    await at.revoke(old);
    const terms = { customerId: old.customerId, keepDues: true };
    const lapsed = await at.shop.pendingMandate({ ...terms, replacesMandateId: old.id });
    await at.moveTo(2);
    expect(await at.refusal(`/mandates/${lapsed.id}/keep-dues`)).toBe('409 dues_on_old_mandate');
    await at.shop.activeMandate({ ...terms, replacesMandateId: lapsed.id });
    expect(await at.balance(old)).toEqual({ toCome: 7500 });
  });
});

describe('a mandate whose last debit is paid', () => {
  async function withEarlierFailure() {
    const { mandate, debit } = await at.withFailedDebit({ frequency: 'weekly', totalDebits: 2 });
    await at.moveTo(11);
    expect(await at.statuses(mandate)).toEqual(['failed', 'succeeded']);
    expect((await at.shop.mandate(mandate.id)).status).toBe('active');
    return { mandate, debit };
  }

  test('stays active for the Retry of an earlier one', async () => {
    const { mandate, debit } = await withEarlierFailure();
    await at.shop.post(`/debits/${debit.id}/retry`);
    await at.moveTo(13);
    expect(await at.taken(mandate)).toEqual([2500, 2500]);
    expect((await at.shop.mandate(mandate.id)).status).toBe('completed');
  });

  test('completes when none can be retried, and that one stays overdue', async () => {
    const { mandate } = await withEarlierFailure();
    await at.moveTo(26);
    expect((await at.shop.mandate(mandate.id)).status).toBe('completed');
    expect(await at.balance(mandate)).toEqual({ paid: 2500, overdue: 2500 });
  });
});
