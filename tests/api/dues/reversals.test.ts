import { describe, expect, test } from 'vitest';
import { settleCase } from '../../../server/actions/settle-case';
import { booksForFile } from './setting';

const at = booksForFile();

const refundsOf = async (mandate) =>
  (await at.server.ledger()).refunds
    .filter(
      ({ mandateRef, amountPaise }) =>
        mandateRef === mandate.providerMandateRef && amountPaise > 200,
    )
    .map(({ amountPaise, status }) => `${amountPaise / 100} ${status}`);
const attention = async () => (await at.shop.list('/attention')).map(({ kind }) => kind);
const caseKinds = async (mandate) => (await at.cases(mandate)).map(({ kind }) => kind);

describe.each(['upi', 'enach'])('on %s', (rail) => {
  /** The first try is reported failed, the retry is paid, and then the first turns out paid too. */
  async function chargedTwice(refunds: string) {
    const { mandate, debit } = await at.withFailedDebit({ rail });
    await at.shop.post(`/debits/${debit.id}/retry`);
    await at.moveTo(8);
    await at.server.behave({ refunds });
    await at.server.event('debit_succeeded', debit.providerPaymentRef);
    await at.moveTo(8, '09:00');
    return { mandate, paymentRef: debit.providerPaymentRef };
  }

  test('a chargeback is in the books and before the merchant, and is never retried', async () => {
    const mandate = await at.shop.activeMandate({ rail, startDate: at.day(3) });
    await at.moveTo(5);
    const { id, providerPaymentRef } = await at.debit(mandate);
    await at.server.event('chargeback', providerPaymentRef);
    expect(await at.entries(mandate)).toEqual(['chargeback -2500', 'autopay 2500']);
    expect(await at.balance(mandate)).toEqual({ overdue: 2500, toCome: 5000 });
    expect(await at.debit(mandate)).toMatchObject({
      failureReason: 'charged_back',
      canRetry: false,
    });
    expect(await at.refusal(`/debits/${id}/retry`)).toBe('409 charged_back');
    expect(await attention()).toEqual(['charged_back']);
  });

  test('a second chargeback is a second row and case, and a redelivery is neither', async () => {
    const mandate = await at.shop.activeMandate({ rail, startDate: at.day(3) });
    await at.moveTo(5);
    const { providerPaymentRef } = await at.debit(mandate);
    const first = { id: `first-${rail}`, amountPaise: 1000_00 };
    await at.server.event('chargeback', providerPaymentRef, first);
    await at.server.event('chargeback', providerPaymentRef, first);
    await at.server.event('chargeback', providerPaymentRef, { amountPaise: 1500_00 });
    expect(await at.entries(mandate)).toEqual([
      'chargeback -1500',
      'chargeback -1000',
      'autopay 2500',
    ]);
    expect(await caseKinds(mandate)).toEqual(['chargeback', 'chargeback']);
  });

  test('a double charge shows twice, and the later payment is refunded by itself', async () => {
    const { mandate } = await chargedTwice('succeed');
    expect(await at.entries(mandate)).toEqual(['refund -2500', 'autopay 2500', 'autopay 2500']);
    expect(await refundsOf(mandate)).toEqual(['2500 succeeded']);
    expect(await at.balance(mandate)).toEqual({ paid: 2500, toCome: 5000 });
    expect((await at.debit(mandate)).status).toBe('succeeded');
    expect(await attention()).toEqual(['charged_twice']);
  });

  test.each(['drop_reply', 'unreachable'])('a refund that meets %s is made once', async (fault) => {
    const { mandate } = await chargedTwice(fault);
    await at.server.behave({ refunds: 'succeed' });
    await at.moveTo(9);
    expect(await refundsOf(mandate)).toEqual(['2500 succeeded']);
    expect(await at.balance(mandate)).toEqual({ paid: 2500, toCome: 5000 });
  });

  test.each([
    { fault: 'unreachable', backPaise: 2500_00, refunds: [], overdue: {} },
    { fault: 'unreachable', backPaise: 1000_00, refunds: ['1500 succeeded'], overdue: {} },
    {
      fault: 'drop_reply',
      backPaise: 2500_00,
      refunds: ['2500 succeeded'],
      overdue: { paid: undefined, overdue: 2500 },
    },
  ])(
    'a chargeback of $backPaise paise cuts a refund only if it never left ($fault)',
    async (story) => {
      const { mandate, paymentRef } = await chargedTwice(story.fault);
      await at.server.event('chargeback', paymentRef, { amountPaise: story.backPaise });
      await at.server.behave({ refunds: 'succeed' });
      await at.moveTo(9);
      expect(await refundsOf(mandate)).toEqual(story.refunds);
      expect(await at.balance(mandate)).toEqual({ paid: 2500, toCome: 5000, ...story.overdue });
    },
  );

  test('a refund that fails is raised, and the merchant can try again', async () => {
    const { mandate } = await chargedTwice('fail');
    expect(await at.balance(mandate)).toEqual({ paid: 5000, overpaid: 2500, toCome: 5000 });
    expect(await caseKinds(mandate)).toEqual(['second_success', 'refund_failed']);
    await at.server.behave({ refunds: 'succeed' });
    await at.shop.post(`/payments/${(await at.payments(mandate))[0].id}/refund`);
    await at.moveTo(9);
    expect(await refundsOf(mandate)).toEqual(['2500 failed', '2500 succeeded']);
  });

  test('a single payment above a lowered amount is refunded once', async () => {
    const { mandate, debit } = await at.withFailedDebit({ rail });
    await at.server.behave({ refunds: 'hold' });
    await at.shop.put(`/debits/${debit.id}`, { amountPaise: 2000_00 });
    await at.server.event('debit_succeeded', debit.providerPaymentRef);
    const refund = `/payments/${(await at.payments(mandate))[0].id}/refund`;
    await at.shop.post(refund);
    await at.shop.post(refund);
    await at.moveTo(8);
    await at.server.event('refund_succeeded', debit.providerPaymentRef);
    expect(await refundsOf(mandate)).toEqual(['500 succeeded']);
    expect(await at.balance(mandate)).toEqual({ paid: 2000, toCome: 5000 });
  });

  test('a refund that the bank sends back is overpaid again', async () => {
    const { mandate, paymentRef } = await chargedTwice('succeed');
    await at.server.event('refund_failed', paymentRef);
    expect((await at.entries(mandate)).slice(0, 2)).toEqual(['undo 2500', 'refund -2500']);
    expect(await at.balance(mandate)).toEqual({ paid: 5000, overpaid: 2500, toCome: 5000 });
  });

  test('a refund with no result waits for the operator', async () => {
    const { mandate } = await chargedTwice('hold');
    await at.moveTo(23);
    const raised = (await at.cases(mandate)).at(-1);
    expect(raised.kind).toBe('unresolved_refund');
    await settleCase(at.server.context, raised.id, { note: 'Seen paid', result: 'succeeded' });
    expect(await at.balance(mandate)).toEqual({ paid: 2500, toCome: 5000 });
  });
});

describe('cash and a late success on one debit', () => {
  async function paidBothWays() {
    const { mandate, debit } = await at.withFailedDebit();
    const cash = await at.pay(mandate, 1000);
    await at.server.event('debit_succeeded', debit.providerPaymentRef);
    await at.moveTo(5);
    expect(await at.balance(mandate)).toEqual({ paid: 3500, overpaid: 1000, toCome: 5000 });
    expect(await refundsOf(mandate)).toEqual([]);
    expect(await attention()).toEqual(['overpaid']);
    const autopay = (await at.payments(mandate)).find(({ kind }) => kind === 'autopay');
    return { mandate, cash, autopay };
  }

  test('wait for the merchant, whose Refund sends back only the excess, once', async () => {
    const { mandate, cash, autopay } = await paidBothWays();
    expect(await at.refusal(`/payments/${cash.id}/refund`)).toBe('409 nothing_to_refund');
    await Promise.all([1, 2].map(() => at.shop.call('POST', `/payments/${autopay.id}/refund`)));
    await at.moveTo(6);
    expect(await refundsOf(mandate)).toEqual(['1000 succeeded']);
    expect(await at.balance(mandate)).toEqual({ paid: 2500, toCome: 5000 });
    expect(await at.refusal(`/payments/${autopay.id}/refund`)).toBe('409 nothing_to_refund');
  });

  test('an undo stops a Refund that has not left', async () => {
    const { mandate, cash, autopay } = await paidBothWays();
    await at.server.behave({ refunds: 'unreachable' });
    await at.shop.post(`/payments/${autopay.id}/refund`);
    await at.shop.post(`/payments/${cash.id}/undo`);
    await at.server.behave({ refunds: 'succeed' });
    await at.moveTo(6);
    expect(await refundsOf(mandate)).toEqual([]);
    expect(await at.balance(mandate)).toEqual({ paid: 2500, toCome: 5000 });
  });

  test('may be the same money, in which case the merchant undoes their entry', async () => {
    const { mandate, cash, autopay } = await paidBothWays();
    await at.shop.post(`/payments/${cash.id}/undo`);
    expect(await at.balance(mandate)).toEqual({ paid: 2500, toCome: 5000 });
    expect(await at.refusal(`/payments/${autopay.id}/refund`)).toBe('409 nothing_to_refund');
    expect(await attention()).toEqual([]);
  });
});

describe('an excess of 50 paise', () => {
  async function overpaidOn(rail) {
    const { mandate, debit } = await at.withFailedDebit({ rail });
    await at.shop.put(`/debits/${debit.id}`, { amountPaise: 2499_50 });
    await at.server.event('debit_succeeded', debit.providerPaymentRef);
    const [payment] = await at.payments(mandate);
    const [row] = await at.shop.list('/attention');
    const { kind, mandateId, debitId } = row;
    const dismiss = () => at.shop.post('/attention/dismiss', { kind, mandateId, debitId });
    return { mandate, payment, row, dismiss };
  }

  test('on eNACH has no Refund and can be put away, but stays in the books', async () => {
    const { mandate, payment, row, dismiss } = await overpaidOn('enach');
    expect(row).toMatchObject({
      kind: 'overpaid',
      amountPaise: 50,
      action: 'call',
      canDismiss: true,
    });
    expect(payment).toMatchObject({ canRefund: false, refundablePaise: 0, tooSmallToRefund: true });
    expect(await at.refusal(`/payments/${payment.id}/refund`)).toBe('409 refund_too_small');
    await dismiss();
    expect(await attention()).toEqual([]);
    expect(await at.balance(mandate)).toEqual({ paid: 2500, overpaid: 0.5, toCome: 5000 });
  });

  test('on UPI stays until it is refunded', async () => {
    const { mandate, payment, row, dismiss } = await overpaidOn('upi');
    expect(row).toMatchObject({ action: 'refund', paymentId: payment.id, canDismiss: false });
    expect(payment).toMatchObject({ refundablePaise: 50, tooSmallToRefund: false });
    await dismiss();
    expect(await attention()).toEqual(['overpaid']);
    await at.shop.post(`/payments/${payment.id}/refund`);
    await at.moveTo(4);
    expect(await at.balance(mandate)).toEqual({ paid: 2499.5, toCome: 5000 });
  });
});
