// What the payer approved: a maximum for each period, a last day, and no debit before its date.
import { indianDay } from '../../../sandbox/time';
import { isCollectedByHand, owedOn, sum } from './dues';
import { dateOfPeriod, periodsBy, periodsIn } from './rulebook';

const WITHIN_MAXIMUM = "a period's debits never total more than the maximum";

export const maximumOf = ({ terms }) => terms.maxAmountPaise ?? terms.amountPaise;

/** Counted from 1. The last period runs on to the last day. */
const periodOn = (terms, day) => Math.min(Math.max(1, periodsBy(terms, day)), periodsIn(terms));

const inPeriodOf = ({ mandate, period }) => mandate.debits.filter((one) => one.period === period);

export function instalmentOf(terms, period) {
  const isLast = period === periodsIn(terms);
  const amountPaise = (isLast && terms.lastAmountPaise) || terms.amountPaise;
  return { period, amountPaise, date: dateOfPeriod(terms, period - 1), isInstalment: true };
}

export function totalOf(terms) {
  if (terms.amountType !== 'fixed') return 0;
  return terms.amountPaise * (periodsIn(terms) - 1) + (terms.lastAmountPaise ?? terms.amountPaise);
}

/** Null for a debit that is neither an instalment nor a bill that the merchant asked for. */
export function agreedDebit(world, mandate, row) {
  const { terms, bills, undone } = mandate;
  const bill = bills.get(row.id);
  if (!bill && undone?.leftPaise > 0) {
    // An earlier try's cash that was undone. It is in no period, since autopay never takes it.
    const { amount_paise: amountPaise, bill_label: label } = row;
    undone.leftPaise -= amountPaise;
    world.hit('cash undone on an earlier try');
    return { amountPaise, label, date: undone.date, period: 0, isByHand: true, mayMove: true };
  }
  if (!bill) {
    const isAgreed = terms.amountType === 'fixed' && row.sequence_no <= periodsIn(terms);
    return isAgreed ? instalmentOf(terms, row.sequence_no) : null;
  }
  const period = periodOn(terms, bill.date ?? indianDay(world.scheduler.now));
  return { ...bill, period, date: bill.date ?? row.scheduled_date };
}

/** For a debit that the merchant has just added or changed. */
export function judgeTerms(world, debit, { isLarger }) {
  const { id, mandate, date, label } = debit;
  const others = mandate.debits.filter((other) => other !== debit);
  const isBound = !debit.isByHand && !isCollectedByHand(mandate);
  if (isCollectedByHand(mandate)) world.hit('terms changed by hand');
  const counted = isBound ? inPeriodOf(debit).filter(({ recorded }) => recorded !== 'skipped') : [];
  world.check(!isLarger || sum(counted) <= maximumOf(mandate), WITHIN_MAXIMUM, id);
  const isInTerm = mandate.terms.startDate <= date && date <= mandate.validUntil;
  world.check(isInTerm || debit.isByHand, 'no debit is dated past the last day', id);
  const isSecond = label
    ? others.some((other) => other.label === label)
    : isLarger && counted.some((other) => other !== debit && !other.label);
  world.check(!isSecond, 'a label is used once, and a period has one debit without', id);
}

/** For a change that the merchant was told was made. */
export function changeDebit(world, debit, amountPaise, date) {
  const { id, row } = debit;
  const isOpen = isCollectedByHand(debit.mandate)
    ? row.status === 'removed' && owedOn(debit) > 0 && !date
    : ['scheduled', 'notified', 'failed'].includes(row.status);
  world.check(isOpen, 'a debit that is paid or with the bank is not changed', id);
  const isLarger = amountPaise > debit.amountPaise;
  const isMoved = date > (row.run_date ?? debit.date);
  if (!isMoved && (amountPaise ?? debit.amountPaise) === debit.amountPaise) return;
  debit.amountPaise = amountPaise ?? debit.amountPaise;
  debit.mayMove = !isMoved && (debit.mayMove || debit.noticed);
  if (isMoved) Object.assign(debit, { date, mayRetry: true });
  if (debit.noticed) world.hit('change after the notice');
  judgeTerms(world, debit, { isLarger });
  world.changed.push(debit);
}

/** By the provider's books. A bank that takes back its word of failure is nobody's breach. */
export function judgePeriod(world, debit, amountPaise) {
  const charges = inPeriodOf(debit).flatMap((one) => one.charges);
  const takenPaise = sum(charges.filter(({ failedAt }) => !failedAt));
  world.check(takenPaise + amountPaise <= maximumOf(debit.mandate), WITHIN_MAXIMUM, debit.id);
}
