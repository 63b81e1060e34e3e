import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../../domain/money';
import type { Debit } from '../../../domain/schemas/records';
import { DebitPill } from '../feedback/status';
import { MoneyRow } from '../lists/row';
import { useDates } from '../wording/dates';
import { dotted, subjectOf } from '../wording/phrases';

interface DebitRowProps {
  debit: Debit;
  /** In a mandate's schedule, where the date and not the customer tells rows apart. */
  inSchedule?: boolean;
  onOpen: () => void;
}

export function DebitRow({ debit, inSchedule, onOpen }: DebitRowProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { status, failureReason, nextAttemptAt, scheduledDate, runDate } = debit;
  const warning = dotted(
    status === 'failed' && failureReason && t(`cause.${failureReason}`),
    nextAttemptAt && t('debit.retryOn', { day: dates.moment(nextAttemptAt, 'dayAndMonth') }),
    debit.carriedOver && t('debit.carriedOver'),
  );
  const note = inSchedule
    ? t('debit.numbered', { number: debit.sequenceNo })
    : dotted(dates.nearDay(runDate ?? scheduledDate), subjectOf(t, debit));
  return (
    <MoneyRow
      title={inSchedule ? dates.day(scheduledDate) : debit.customerName}
      amount={formatRupees(debit.outstandingPaise || debit.amountPaise)}
      onOpen={onOpen}
    >
      <span className="row-line">
        <span className="quiet grow one-line">{note}</span>
        <DebitPill debit={debit} />
      </span>
      {warning && <span className="row-warning">{warning}</span>}
    </MoneyRow>
  );
}
