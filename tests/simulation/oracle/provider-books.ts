import { judgeCharge } from './guard-checks';
import { isSendingHour } from './rulebook';

/** Follows the providers' own books row by row, and judges each notice and charge as it is entered. */
export class ProviderBooks {
  charges = new Map();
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

  #followCharge(row) {
    const world = this.#world;
    let charge = this.charges.get(row.paymentRef);
    if (!charge) {
      const debit = world.ours.debits.get(row.reference.slice(1, 21));
      const notice = this.notices.get(row.noticeId);
      judgeCharge(world, debit, row, notice);
      charge = { ...row, debit, failedAt: null };
      this.charges.set(row.paymentRef, charge);
      debit.charges.push(charge);
      notice.isUsed = true;
      world.hit(`${debit.mandate.terms.rail}: attempt ${debit.charges.length}`);
      world.news.emit('charge', charge);
    }
    charge.status = row.status;
    if (row.status === 'failed') charge.failedAt ??= world.scheduler.now;
    if (row.status !== 'pending') world.news.emit(`charge ${row.status}`, charge);
  }

  /** Two refusals are beyond any sender's control. Neither moves money. */
  #followViolation({ rule, detail }) {
    const world = this.#world;
    const wasReversed = ({ debit, status, failedAt }) =>
      status === 'succeeded' && failedAt && detail.includes(debit.row.notice_ref.split(':')[0]);
    if (rule === 'order_paid' && [...this.charges.values()].some(wasReversed)) {
      world.hit('excused: a retry met a failure that the bank had turned into a success');
    } else if (rule === 'dead_token' && world.isRequestOverdue) {
      world.hit('excused: a request arrived after its timeout, at a token since cancelled');
    } else {
      world.check(false, "no provider's rule is broken", `${rule}: ${detail}`);
    }
  }
}
