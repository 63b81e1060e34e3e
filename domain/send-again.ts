// Send again: whether an ended mandate may have a successor, and the terms that it is offered.
import type { Day } from './calendar';
import { type Instalments, splitTotal, termsTotal } from './instalments';
import { hasEnded } from './mandate-lifecycle';
import { MAX_DEBIT_PAISE, MIN_DEBIT_PAISE } from './money';
import type { ProblemCode } from './problems';
import { periodCount, periodOf, periodStart, type Schedule } from './schedule';
import { defaultStart, earliestStart, type Terms } from './terms';
import type { MandateStatus } from './vocabulary';

export interface Predecessor {
  status: MandateStatus;
  wasSent: boolean;
  holdsDues: boolean;
  /** All that is outstanding on it, if it holds dues. */
  owedPaise: number;
  processingDebits: number;
  hasPendingSuccessor: boolean;
  /** A successor was approved, or keeps its dues. */
  wasReplaced: boolean;
}

export function whyNoSendAgain(old: Predecessor): ProblemCode | null {
  if (!hasEnded(old.status)) return 'wrong_mandate_status';
  if (old.hasPendingSuccessor) return 'already_replaced';
  if (old.processingDebits > 0) return 'debit_processing';
  // What one successor did not cover can go to another.
  const hasMoreToCollect = old.holdsDues
    ? old.owedPaise >= MIN_DEBIT_PAISE
    : old.wasSent && !old.wasReplaced;
  if (hasMoreToCollect) return null;
  return old.wasReplaced ? 'already_replaced' : 'nothing_owed';
}

/** A fixed successor takes over up to its own total. A variable one promises nothing. */
export function duesTakenOver(successor: Terms, owedPaise: number): number {
  if (successor.amountType !== 'fixed') return 0;
  return Math.min(owedPaise, termsTotal(successor, periodCount(successor)));
}

export type SuccessorTerms = Required<Omit<Terms, 'startDate' | 'endDate'>> & {
  totalDebits: number;
};

interface Ended extends Omit<SuccessorTerms, 'totalDebits'> {
  periodCount: number;
  owedPaise: number;
  balance: { paidPaise: number };
}

/** As few instalments as cover the amount, none of them above `mostPaise`. */
function coveredBy(coverPaise: number, mostPaise: number): Instalments & { totalDebits: number } {
  const fewest = Math.ceil(coverPaise / mostPaise);
  const totalDebits = Math.min(fewest, Math.floor(coverPaise / MIN_DEBIT_PAISE));
  const split = splitTotal(coverPaise, totalDebits);
  if (split && split.amountPaise <= mostPaise) return { ...split, totalDebits };

  const restPaise = coverPaise - mostPaise * (totalDebits - 1);
  const isSmaller = restPaise >= MIN_DEBIT_PAISE && restPaise < mostPaise;
  if (isSmaller) return { amountPaise: mostPaise, lastAmountPaise: restPaise, totalDebits };
  return { amountPaise: Math.floor(coverPaise / totalDebits), lastAmountPaise: null, totalDebits };
}

/**
 * The instalment that is paid until a rise that is still ahead, since new terms cannot rise midway.
 * It is the larger of the next two, so that one discount does not set it.
 */
export function amountBeforeRise(amountPaise: number, instalmentsAhead: number[]): number {
  const nextPaise = Math.max(...instalmentsAhead.slice(0, 2));
  const rises = instalmentsAhead.some((paise) => paise > nextPaise);
  return rises ? Math.min(amountPaise, nextPaise) : amountPaise;
}

/** All that is owed, in instalments no larger than before. With no dues, the same terms again. */
export function successorTerms(ended: Ended): SuccessorTerms {
  const { amountType, amountPaise, lastAmountPaise, frequency, rail, periodCount: count } = ended;
  const isFixed = amountType === 'fixed';
  const maxAmountPaise = (ended.maxAmountPaise ?? 0) > amountPaise ? ended.maxAmountPaise : null;
  const unpaidPaise = isFixed ? termsTotal(ended, count) - ended.balance.paidPaise : 0;
  const coverPaise = ended.owedPaise || unpaidPaise;
  if (coverPaise < MIN_DEBIT_PAISE || (isFixed && coverPaise === termsTotal(ended, count))) {
    const amounts = { amountPaise, maxAmountPaise, lastAmountPaise };
    return { ...amounts, amountType, frequency, rail, totalDebits: count };
  }

  // A variable mandate's dues are of uneven sizes: they become as few debits as the rail allows.
  const instalments = coveredBy(coverPaise, isFixed ? amountPaise : MAX_DEBIT_PAISE[rail]);
  const recurring = frequency === 'one_time' ? 'monthly' : frequency;
  const isOnce = instalments.totalDebits === 1 && (!isFixed || frequency === 'one_time');
  return {
    ...instalments,
    maxAmountPaise,
    amountType: 'fixed',
    frequency: isOnce ? 'one_time' : recurring,
    rail,
  };
}

/**
 * The next agreed date that is still possible, and never before the oldest due that is unpaid. A
 * variable mandate's bills are taken together, so there it is never before the last.
 */
export function successorStart(
  agreed: Schedule,
  successor: Pick<Terms, 'amountType' | 'rail'>,
  facts: { dueDates: Day[]; today: Day; noticeLeadHours: number },
): Day {
  const { today, noticeLeadHours } = facts;
  const isVariable = agreed.amountType === 'variable_max';
  const notBefore = facts.dueDates.toSorted().at(isVariable ? -1 : 0) ?? agreed.startDate;
  const possible = earliestStart(successor, today, noticeLeadHours);
  if (notBefore >= possible) return notBefore;
  if (agreed.frequency === 'one_time' || isVariable) {
    return defaultStart(successor, today, noticeLeadHours);
  }
  const period = periodOf(agreed, possible);
  return periodStart(agreed, periodStart(agreed, period) < possible ? period + 1 : period);
}
