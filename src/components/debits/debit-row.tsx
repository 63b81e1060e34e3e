import type { ReactNode } from 'react';
import type { Debit } from '../../../domain/schemas/records';
import { DebitPill } from '../feedback/status';
import { MoneyRow } from '../lists/row';
import { useDates } from '../wording/dates';
import {
  amountAsked,
  amountOfDebit,
  dotted,
  leftOfDebit,
  nameDebit,
  subjectOf,
} from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';

interface DebitRowProps {
  debit: Debit;
  /** In a mandate's schedule, where the date and not the customer tells rows apart. */
  inSchedule?: boolean;
  /** On the customer's own page, where their name would only repeat. */
  withoutName?: boolean;
  /** Shows what the bank is asked for, where the list adds that up. */
  asAsked?: boolean;
  onOpen: () => void;
}

export function DebitRow({
  debit,
  inSchedule,
  withoutName,
  asAsked,
  onOpen,
}: DebitRowProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { status, failureReason, nextAttemptAt, scheduledDate, runDate } = debit;
  const warning = dotted(
    status === 'failed' && failureReason && t(`cause.${failureReason}`),
    nextAttemptAt && t('debit.retryOn', { day: dates.moment(nextAttemptAt, 'dayAndMonth') }),
    debit.carriedOver && t('debit.carriedOver'),
  );
  const part = leftOfDebit(t, debit);
  const note = inSchedule
    ? nameDebit(t, debit)
    : dotted(!withoutName && dates.nearDay(runDate ?? scheduledDate), subjectOf(t, debit));
  return (
    <MoneyRow
      title={inSchedule || withoutName ? dates.day(scheduledDate) : debit.customerName}
      amount={asAsked ? amountAsked(debit) : amountOfDebit(debit)}
      onOpen={onOpen}
    >
      <span className="row-line">
        <span className="quiet grow one-line">{note}</span>
        <DebitPill debit={debit} />
      </span>
      {part && <span className="quiet">{part}</span>}
      {warning && <span className="row-warning">{warning}</span>}
    </MoneyRow>
  );
}
