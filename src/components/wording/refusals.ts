import type { TFunction } from 'i18next';
import { formatRupees, MIN_DEBIT_PAISE } from '../../../domain/money';
import { isProblemCode } from '../../../domain/problems';
import type { PreviewedRefusal } from '../../../domain/schemas/term-changes';
import type { Dates } from './dates';

type Refusal = NonNullable<PreviewedRefusal>;

const PAST_APPROVAL = ['amount_above_maximum', 'no_room_in_period', 'past_validity'];

/** The limit that a change ran into, and what can be done instead. */
export function adviceOn(t: TFunction, dates: Dates, refusal: Refusal): string {
  const { code, minPaise, maxPaise, nextDate, lastDate } = refusal;
  const most = (paise: number): string =>
    paise < MIN_DEBIT_PAISE ? t('limit.noRoom') : t('limit.most', { amount: formatRupees(paise) });
  const sentences = [
    maxPaise !== undefined && most(maxPaise),
    minPaise !== undefined && t('limit.least', { amount: formatRupees(minPaise) }),
    nextDate && t('limit.first', { date: dates.day(nextDate) }),
    lastDate && t('limit.last', { date: dates.day(lastDate) }),
    code === 'period_already_collected' && t('limit.giveLabel'),
    code === 'label_used' && t('limit.otherLabel'),
    PAST_APPROVAL.includes(code) && !nextDate && t('limit.newMandate'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** A newer server may give a code that this app has no words for. */
export function wordProblem(t: TFunction, code: string): string {
  return t(`problems.${isProblemCode(code) ? code : 'invalid_value'}`);
}
