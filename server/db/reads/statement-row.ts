import { type Day, dayOf } from '../../../domain/calendar';
import { decimalRupees } from '../../../domain/money';
import type { Language } from '../../../domain/vocabulary';
import { WORDS } from '../../../domain/words/words';
import type { DebitRow } from './debit-records';
import { type HEADINGS, STATUS_WORDS } from './statement-words';

export interface Period {
  from: Day;
  to: Day;
}

const SHORT_NUMBER = /^[1-9]\d{0,10}$/;
const NUMBER_OR_DATE =
  /^(?=.*\d)(?:[\d\s.,:/%()-]|(?<=\d)e\+?(?=\d)|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}(?![a-z]))+$/i;

/** A spreadsheet would round an IMEI, drop the zeros of 007 and read flat 3-12 as a date. */
function keptAsText(text: string | null): string | null {
  return text && NUMBER_OR_DATE.test(text) && !SHORT_NUMBER.test(text) ? `'${text}` : text;
}

/** The collected and failed columns count a debit exactly where Home's figures do. */
export function statementRow(
  debit: DebitRow,
  { from, to }: Period,
  language: Language,
): Record<keyof typeof HEADINGS, string | number | null> {
  const { status, customerMobile: mobile } = debit;
  const settledDate = debit.settledAt && dayOf(debit.settledAt);
  const amountIf = (counts: boolean): string => decimalRupees(counts ? debit.amountPaise : 0);
  const paidOutside = status === 'skipped' && debit.skipReason === 'paid_outside';
  const carriedOver = status === 'failed' && debit.carriedOver;
  const state = paidOutside ? 'paid_outside' : carriedOver ? 'carried_over' : status;
  const reason =
    status === 'skipped' ? debit.skipReason : status === 'failed' ? debit.failureReason : null;

  return {
    scheduledDate: debit.scheduledDate,
    settledDate,
    customer: keptAsText(debit.customerName),
    // The space keeps it from being read as a number.
    mobile: `${mobile.slice(0, 5)} ${mobile.slice(5)}`,
    label: keptAsText(debit.label),
    purpose: WORDS[language].purpose[debit.purpose],
    rail: WORDS[language].rail[debit.rail],
    sequenceNo: debit.sequenceNo,
    amount: amountIf(true),
    collected: amountIf(settledDate !== null && settledDate >= from && settledDate <= to),
    failed: amountIf(status === 'failed'),
    paidOutside: amountIf(paidOutside),
    status: STATUS_WORDS[state][language],
    reference: keptAsText(debit.providerPaymentRef),
    reason: reason && WORDS[language].reason[reason],
  };
}
