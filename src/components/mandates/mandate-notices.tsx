import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { Mandate } from '../../../domain/schemas/records';
import { Button } from '../controls/button';
import { OverpaidNotice } from '../customers/balance-panel';
import { Notice } from '../feedback/notice';
import { Row } from '../lists/row';
import { useDates } from '../wording/dates';
import { useTranslation } from '../wording/use-translation';
import { isUnapproved } from './is-unapproved';

interface Props {
  mandate: Mandate;
  onOpenMandate: (id: string) => void;
}

function Ending({ mandate }: Pick<Props, 'mandate'>): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { endReason, endedAt, balance, linkExpired, status } = mandate;
  if (!endReason || !endedAt) return null;
  const leftPaise = balance.overduePaise + balance.uncollectedPaise;
  const sentences = [
    t('mandate.endedAt', { time: dates.moment(endedAt) }),
    status === 'failed' && linkExpired && t('approval.linkExpired'),
    leftPaise > 0 && t('mandate.left', { amount: formatRupees(leftPaise) }),
  ];
  const tone =
    leftPaise > 0 || status === 'failed' ? 'bad' : status === 'completed' ? 'good' : 'neutral';
  return (
    <Notice tone={tone} title={t(`cause.${endReason}`)}>
      {sentences.filter(Boolean).join(' ')}
    </Notice>
  );
}

/** What the status word alone does not say. */
export function MandateNotices({ mandate, onOpenMandate }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { status, pausedUntil, processingDebits, replacedByMandateId: successorId } = mandate;
  return (
    <>
      <Ending mandate={mandate} />
      {mandate.keepDues && isUnapproved(mandate) && <Notice>{t('dues.keep.note')}</Notice>}
      <OverpaidNotice
        overpaidPaise={mandate.balance.overpaidPaise}
        refundingPaise={mandate.refundingPaise}
      />
      {status === 'draft' && <Notice>{t('mandate.draftNote')}</Notice>}
      {status === 'paused' && (
        <Notice tone="waiting">
          {pausedUntil
            ? t('change.pause.note', { date: dates.day(pausedUntil) })
            : t('mandate.pausedNote')}
        </Notice>
      )}
      {status === 'pending_authorisation' && mandate.awaitingBank && (
        <Notice tone="waiting">{t('approval.withBankNote')}</Notice>
      )}
      {status !== 'active' && processingDebits > 0 && (
        <Notice tone="waiting">{t('mandate.processingNote')}</Notice>
      )}
      {successorId && (
        <Notice
          action={
            <Button look="plain" onClick={() => onOpenMandate(successorId)}>
              {t('mandate.openSuccessor')}
            </Button>
          }
        >
          {t('mandate.replacedNote')}
        </Notice>
      )}
    </>
  );
}

/** Lists leave out a mandate that was never approved and was sent again, so this is the way to it. */
export function EarlierMandate({ mandate, onOpenMandate }: Props): ReactNode {
  const { t } = useTranslation();
  const { replacesMandateId: earlierId } = mandate;
  if (!earlierId) return null;
  return (
    <div className="card">
      <Row
        title={t('mandate.earlier')}
        note={t('mandate.earlierNote')}
        onOpen={() => onOpenMandate(earlierId)}
      />
    </div>
  );
}
