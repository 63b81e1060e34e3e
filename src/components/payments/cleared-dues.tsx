import type { ReactNode } from 'react';
import { allocate } from '../../../domain/allocation';
import { formatRupees, sumPaise } from '../../../domain/money';
import type { PaymentPreview } from '../../../domain/schemas/payment-requests';
import { useDates } from '../wording/dates';
import { dotted, subjectOf } from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';

/** A year of daily dues would push the rest of the sheet out of reach. */
const SHOWN_DUES = 5;

interface Props {
  dues: PaymentPreview['dues'];
  amountPaise: number;
}

/** Where an amount would go, by the rule that the server records it with. */
export function ClearedDues({ dues, amountPaise }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const shares = allocate(dues, amountPaise);
  if (shares.length === 0) return null;
  // The last is always shown: it is the one that may be paid only in part.
  const folded = shares.slice(SHOWN_DUES - 1, -1);

  const lines = (some: typeof shares): ReactNode =>
    some.map(({ due, amountPaise: sharePaise }) => {
      const leftPaise = due.outstandingPaise - sharePaise;
      return (
        <li key={due.id} className="row">
          <span className="grow lines">
            <span className="one-line">
              {dotted(dates.nearDay(due.scheduledDate), due.billLabel ?? subjectOf(t, due))}
            </span>
            <span className="quiet">
              {leftPaise > 0
                ? t('record.leaves', { amount: formatRupees(leftPaise) })
                : t('record.cleared')}
            </span>
          </span>
          <b>{formatRupees(sharePaise)}</b>
        </li>
      );
    });

  return (
    <ul className="card rows" aria-label={t('record.goesTo')}>
      {lines(shares.slice(0, SHOWN_DUES - 1))}
      {folded.length > 0 && (
        <li className="row">
          <span className="grow">{t('record.moreCleared', { number: folded.length })}</span>
          <b>{formatRupees(sumPaise(folded))}</b>
        </li>
      )}
      {lines(shares.slice(SHOWN_DUES - 1 + folded.length))}
    </ul>
  );
}
