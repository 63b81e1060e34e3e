import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { AttentionRow } from '../../../domain/schemas/records';
import { Button, CallLink } from '../controls/button';
import { MoneyRow } from '../lists/row';
import { useDates } from '../wording/dates';
import { dotted } from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';

export function causeOf(t: TFunction, { kind, action, debit, mandate }: AttentionRow): string {
  if (kind === 'link_expiring') return t('attention.linkExpiring');
  if (kind === 'overpaid' && action !== 'refund') return t('attention.money.tooSmall');
  if (kind === 'overpaid' || kind === 'charged_twice') return t(`attention.money.${kind}`);
  if (kind === 'debit_failed') return t(`cause.${debit?.failureReason ?? 'other'}`);
  if (kind === 'approval_declined' && mandate.endReason === 'approval_rejected') {
    return t('cause.approval_rejected');
  }
  return t(
    `cause.${kind === 'mandate_revoked' ? (mandate.endReason ?? 'revoked_by_payer') : kind}`,
  );
}

interface SummaryProps {
  row: AttentionRow;
  onOpen?: () => void;
}

export function AttentionSummary({ row, onOpen }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { action, customerName, amountPaise, kind, failedDebits } = row;
  const { lastTextedAt } = row.mandate;
  const about = dotted(
    row.label,
    failedDebits <= 1 && row.debit?.billLabel,
    failedDebits > 1 && t('attention.failures', { number: failedDebits }),
  );
  return (
    <MoneyRow title={customerName} amount={formatRupees(amountPaise)} onOpen={() => onOpen?.()}>
      {about && <span className="quiet one-line">{about}</span>}
      <span className="row-line quiet">
        <span className={`grow ${kind === 'link_expiring' ? 'text-waiting' : 'text-bad'}`}>
          {causeOf(t, row)}
        </span>
        {row.debit && <span>{dates.nearDay(row.debit.scheduledDate)}</span>}
      </span>
      {action === 'call' && kind !== 'overpaid' && row.debit?.retryBar === 'attempts_exhausted' && (
        <span className="quiet">{t('attention.askToPay')}</span>
      )}
      {lastTextedAt && (
        <span className="quiet">
          {t('texts.last', { time: dates.moment(lastTextedAt, 'shortMoment') })}
        </span>
      )}
    </MoneyRow>
  );
}

interface ButtonsProps {
  row: AttentionRow;
  running: string | null;
  onAct: () => void;
  onDismiss: () => void;
  /** Comes after the row's own action, but before Call. */
  remind: ReactNode;
}

export function AttentionButtons({
  row,
  running,
  onAct,
  onDismiss,
  remind,
}: ButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { action, failedDebits } = row;
  return (
    <div className="attention-actions">
      {action !== 'call' && (
        <Button look="tonal" writes={action !== 'share'} busy={running === 'act'} onClick={onAct}>
          {action === 'retry' && failedDebits > 1
            ? t('attention.retryAll.action')
            : t(`attention.action.${action}`)}
        </Button>
      )}
      {remind}
      {action === 'call' && <CallLink mobile={row.customerMobile} />}
      {row.canDismiss && (
        <Button look="plain" writes busy={running === 'dismiss'} onClick={onDismiss}>
          {t('attention.dismiss')}
        </Button>
      )}
    </div>
  );
}
