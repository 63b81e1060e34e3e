import { MAX_DEBIT_PAISE } from './money';
import type { Mandate } from './schemas/records';
import type { Terms } from './terms';

export type SuccessorTerms = Omit<Terms, 'startDate' | 'endDate'>;

/** The terms that Send again offers: the old instalment, as many times as it is still owed. */
export function successorTerms(ended: Mandate): SuccessorTerms {
  const { amountType, amountPaise, frequency, rail, owedPaise } = ended;
  if (amountType === 'fixed') {
    return { amountType, amountPaise, frequency, rail, totalDebits: owedPaise / amountPaise };
  }
  if (owedPaise === 0) {
    return { amountType, amountPaise, frequency, rail, totalDebits: ended.periodCount };
  }
  // A variable mandate's dues are of uneven sizes: they become as few equal debits as the rail allows.
  const totalDebits = Math.ceil(owedPaise / MAX_DEBIT_PAISE[rail]);
  return {
    amountType: 'fixed',
    amountPaise: Math.floor(owedPaise / totalDebits),
    frequency: totalDebits === 1 ? 'one_time' : frequency,
    rail,
    totalDebits,
  };
}
