import { addDays, type Day } from './calendar';
import { MAX_DEBIT_PAISE } from './money';
import type { FieldProblem } from './problems';
import {
  addMonths,
  MAX_DEBITS,
  MAX_YEARS,
  periodCount,
  type Schedule,
  validUntil,
} from './schedule';
import type { RailName } from './vocabulary';

export interface Terms extends Schedule {
  amountPaise: number;
  maxAmountPaise?: number | null;
  lastAmountPaise?: number | null;
  rail: RailName;
}

/** Banks take days to register an eNACH mandate. */
const ENACH_REGISTRATION_DAYS = 7;

export function earliestStart(
  { amountType }: Pick<Terms, 'amountType'>,
  today: Day,
  noticeLeadHours: number,
): Day {
  return amountType === 'fixed' ? addDays(today, Math.ceil(noticeLeadHours / 24)) : today;
}

/** What the form offers: a day more than the earliest, so that a payer who approves late is in time. */
export function defaultStart(
  { amountType, rail }: Pick<Terms, 'amountType' | 'rail'>,
  today: Day,
  noticeLeadHours: number,
): Day {
  if (amountType === 'variable_max') return today;
  const spareDays = rail === 'enach' ? ENACH_REGISTRATION_DAYS - 1 : 1;
  return addDays(earliestStart({ amountType }, today, noticeLeadHours), spareDays);
}

/** The rules that span several fields or depend on the date; the request schema holds the rest. */
export function termsProblem(
  terms: Terms,
  today: Day,
  noticeLeadHours: number,
): FieldProblem | null {
  return amountProblem(terms) ?? scheduleProblem(terms, today, noticeLeadHours);
}

export function amountProblem(terms: Terms): FieldProblem | null {
  const { amountPaise, rail } = terms;
  const maxPaise = terms.maxAmountPaise ?? amountPaise;
  const lastPaise = terms.lastAmountPaise ?? amountPaise;
  const isFixed = terms.amountType === 'fixed';
  if (amountPaise > MAX_DEBIT_PAISE[rail])
    return { field: 'amountPaise', code: 'amount_above_upi_limit' };
  if (maxPaise < amountPaise) return { field: 'maxAmountPaise', code: 'maximum_below_amount' };
  if (maxPaise > amountPaise && !isFixed)
    return { field: 'maxAmountPaise', code: 'needs_instalments' };
  if (maxPaise > MAX_DEBIT_PAISE[rail])
    return { field: 'maxAmountPaise', code: 'amount_above_upi_limit' };
  if (lastPaise > amountPaise) return { field: 'lastAmountPaise', code: 'last_amount_too_large' };
  if (lastPaise < amountPaise && (!isFixed || periodCount(terms) === 1)) {
    return { field: 'lastAmountPaise', code: 'needs_instalments' };
  }
  return null;
}

export function scheduleProblem(
  terms: Schedule,
  today: Day,
  noticeLeadHours: number,
): FieldProblem | null {
  const { startDate, endDate, totalDebits } = terms;
  const lengthField = endDate ? 'endDate' : 'totalDebits';
  const horizon = addMonths(today, MAX_YEARS * 12);

  if (startDate < earliestStart(terms, today, noticeLeadHours)) {
    return { field: 'startDate', code: 'start_too_early' };
  }
  if (startDate > horizon) return { field: 'startDate', code: 'too_many_years' };
  if (endDate && totalDebits) return { field: 'endDate', code: 'end_date_or_count' };
  if (terms.frequency === 'one_time') {
    if ((totalDebits ?? 1) !== 1) return { field: 'totalDebits', code: 'one_time_has_one_debit' };
  } else if (!endDate && !totalDebits) {
    return { field: 'totalDebits', code: 'end_date_or_count' };
  }
  if (endDate && endDate < startDate) return { field: 'endDate', code: 'end_before_start' };
  if (periodCount(terms) > MAX_DEBITS) return { field: lengthField, code: 'too_many_debits' };
  if (validUntil(terms) > horizon) return { field: lengthField, code: 'too_many_years' };
  return null;
}
