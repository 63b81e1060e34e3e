import { sum } from './dues';
import { judgeCharge } from './guard-checks';
import { judgeText } from './messages';
import { isSendingHour } from './rulebook';

/** Follows the providers' own books row by row, and judges each notice and charge as it is entered. */
export class ProviderBooks {
  /** Charges and Pay now payments, by the provider's reference. */
  payments = new Map();
  /** By our request's id. */
  linkPayments = new Map();
  notices = new Map();
  #world;
  #tokens = new Map();
  #noticesByDate = new Map();

  constructor(world) {
    this.#world = world;
  }

  tokensOf(mandateRef) {
    return [...(this.#tokens.get(mandateRef)?.values() ?? [])];
  }

  liveTokensOf(mandateRef) {
    return this.tokensOf(mandateRef).filter(({ status }) => ['active', 'pending'].includes(status));
  }

  noticesFor(mandateRef, billingDate) {
    return this.#noticesByDate.get(mandateRef + billingDate) ?? [];
  }

  follow([table, key, row]) {
    if (table === 'charges') this.#followCharge(row);
    else if (table === 'linkPayments') this.#followLinkPayment(row);
    else if (table === 'refunds') this.#followRefund(row);
    else if (table === 'chargebacks') this.#followChargeback(row);
    else if (table === 'messages') judgeText(this.#world, row);
    else if (table === 'notices') this.#followNotice({ ...row, isUsed: false });
    else if (table === 'violations') this.#followViolation(row);
    else if (table === 'tokens') {
      const issued = this.#tokens.get(row.mandateRef) ?? new Map();
      this.#tokens.set(row.mandateRef, issued.set(key, row));
    }
  }

  #followNotice(notice) {
    const { id, mandateRef, billingDate, at } = notice;
    this.#world.check(isSendingHour(at), 'a notice goes in sending hours', mandateRef);
    this.notices.set(id, notice);
    const sameDate = this.noticesFor(mandateRef, billingDate);
    this.#noticesByDate.set(mandateRef + billingDate, [...sameDate, notice]);
  }

  #addPayment(row, source, debits) {
    const payment = {
      ...row,
      source,
      debits,
      chargedBackPaise: 0,
      wonPaise: 0,
      refunds: [],
      entries: [],
    };
    this.payments.set(row.paymentRef, payment);
    return payment;
  }

  #followLinkPayment(row) {
    const world = this.#world;
    const request = [...world.ours.payRequests.values()].find(({ id }) =>
      row.reference.includes(id),
    );
    if (!this.payments.has(row.paymentRef)) {
      const isOwn = row.mandateRef === request.mandate.row.provider_mandate_ref;
      const isAsAsked = isOwn && row.amountPaise === sum(request.shares);
      const check = 'a Pay now request reaches the provider once, as it was saved';
      world.check(isAsAsked && !this.linkPayments.has(request.id), check, request.id);
      this.linkPayments.set(request.id, this.#addPayment(row, 'pay_link', request.debits));
    }
    const payment = Object.assign(this.payments.get(row.paymentRef), { status: row.status });
    if (row.status === 'succeeded') world.news.emit('payment succeeded', payment);
  }

  #followRefund(row) {
    const world = this.#world;
    const payment = this.payments.get(row.paymentRef);
    let refund = payment.refunds.find(({ id }) => id === row.id);
    if (!refund) {
      const ours = [...world.ours.refunds.values()].find(({ id }) => row.reference.endsWith(id));
      const isAsAsked =
        ours?.amountPaise === row.amountPaise && payment.debits.includes(ours.debit);
      const check = 'a refund reaches the provider once, as it was saved';
      world.check(isAsAsked && !ours.theirs, check, row.reference);
      refund = { ...row };
      payment.refunds.push(refund);
      if (ours) ours.theirs = refund;
      world.news.emit('refund', refund);
    }
    refund.status = row.status;
    refund.hasSucceeded ||= row.status === 'succeeded';
  }

  /** `chargedBackPaise` is net of what was won. */
  #followChargeback({ paymentRef, amountPaise, wonAt }) {
    const payment = this.payments.get(paymentRef);
    payment.chargedBackPaise += wonAt ? -amountPaise : amountPaise;
    if (wonAt) payment.wonPaise += amountPaise;
  }

  #followCharge(row) {
    const world = this.#world;
    let charge = this.payments.get(row.paymentRef);
    if (!charge) {
      const debit = world.ours.debits.get(row.reference.slice(1, 21));
      const notice = this.notices.get(row.noticeId);
      judgeCharge(world, debit, row, notice);
      charge = this.#addPayment({ ...row, debit, failedAt: null }, 'autopay', [debit]);
      debit.charges.push(charge);
      notice.isUsed = true;
      world.hit(`${debit.mandate.terms.rail}: attempt ${debit.charges.length}`);
      world.news.emit('charge', charge);
    }
    charge.status = row.status;
    if (row.status === 'failed') charge.failedAt ??= world.scheduler.now;
    if (row.status !== 'pending') world.news.emit(`payment ${row.status}`, charge);
  }

  /** Two refusals are beyond any sender's control. Neither moves money. */
  #followViolation({ rule, detail }) {
    const world = this.#world;
    const wasReversed = ({ debit, status, failedAt }) =>
      status === 'succeeded' && failedAt && detail.includes(debit.row.notice_ref.split(':')[0]);
    if (rule === 'order_paid' && [...this.payments.values()].some(wasReversed)) {
      world.hit('excused: a retry met a failure that the bank had turned into a success');
    } else if (rule === 'dead_token' && world.isRequestOverdue) {
      world.hit('excused: a request arrived after its timeout, at a token since cancelled');
    } else {
      world.check(false, "no provider's rule is broken", `${rule}: ${detail}`);
    }
  }
}
