import { documentTextOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { Debit } from '../../../domain/schemas/records';
import { CallLink } from '../controls/button';
import { Icon } from '../controls/icon';
import { OverpaidNotice } from '../customers/balance-panel';
import { Notice } from '../feedback/notice';
import { DebitPill } from '../feedback/status';
import { Facts } from '../layout/section';
import { Avatar, Row } from '../lists/row';
import { useDates } from '../wording/dates';
import { amountOfDebit, dotted, formatMobile, leftOfDebit, namesOfDebit } from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';

interface SummaryProps {
  debit: Debit;
  onOpenCustomer: () => void;
  onOpenMandate: () => void;
}

export function DebitSummary({ debit, onOpenCustomer, onOpenMandate }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const part = leftOfDebit(t, debit);
  return (
    <div className="card rows">
      <div className="headline">
        <div className="headline-top">
          <p className="amount large">{amountOfDebit(debit)}</p>
          <span role="status">
            <DebitPill debit={debit} />
          </span>
        </div>
        {part && <p className="quiet">{part}</p>}
      </div>
      <Row
        start={<Avatar name={debit.customerName} />}
        title={debit.customerName}
        note={formatMobile(debit.customerMobile)}
        onOpen={onOpenCustomer}
      />
      <Row
        start={<Icon icon={documentTextOutline} className="row-icon" />}
        title={t('mandate.title')}
        note={dotted(t(`purpose.${debit.purpose}`), debit.mandateLabel)}
        onOpen={onOpenMandate}
      />
    </div>
  );
}

export function DebitNotices({ debit }: { debit: Debit }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { status, failureReason, retryBar, nextAttemptAt, retryKind, skipReason } = debit;
  // A hold passes, so it is not worded as the end of retries.
  const isHeld = retryBar === 'collection_held' || retryBar === 'payments_unchecked';
  return (
    <>
      {debit.payingUntil && (
        <Notice tone="waiting" title={t('debit.beingPaid')}>
          {t('debit.waitsForPayer', { time: dates.moment(debit.payingUntil) })}
        </Notice>
      )}
      {status === 'failed' && (
        <Notice
          tone="bad"
          title={t(`cause.${failureReason ?? 'other'}`)}
          detail={debit.failureDetail}
        >
          {retryBar &&
            retryBar !== 'retry_booked' &&
            (isHeld
              ? t(`problems.${retryBar}`)
              : t('debit.noRetry', { reason: t(`problems.${retryBar}`) }))}
        </Notice>
      )}
      {status === 'failed' && retryBar === 'attempts_exhausted' && debit.canMarkPaid && (
        <Notice aside={<CallLink mobile={debit.customerMobile} iconOnly />}>
          {t('debit.askToPay', namesOfDebit(dates, debit))}
        </Notice>
      )}
      {nextAttemptAt && (
        <Notice
          tone="waiting"
          title={t(`cause.${retryKind === 'automatic' ? 'auto_retry_booked' : 'retry_booked'}`)}
        >
          {t('debit.retryAt', { time: dates.moment(nextAttemptAt) })}
        </Notice>
      )}
      {status === 'processing' && <Notice tone="waiting">{t('debit.processingNote')}</Notice>}
      {status === 'skipped' && skipReason && (
        <Notice>
          {skipReason === 'paused' ? t('debit.skippedInPause') : t(`cause.${skipReason}`)}
        </Notice>
      )}
      {status === 'removed' && debit.standing && (
        <Notice>{debit.billLabel ? t('debit.byHandNote') : t('debit.removedNote')}</Notice>
      )}
      <OverpaidNotice {...debit} />
      {debit.carriedOver && <Notice>{t('problems.already_replaced')}</Notice>}
    </>
  );
}

export function DebitFacts({ debit }: { debit: Debit }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { noticeSentAt, settledAt, status, paidPaise, waivedPaise } = debit;
  const carriedPaise =
    debit.amountPaise + debit.overpaidPaise - paidPaise - waivedPaise - debit.outstandingPaise;
  const share = (paise: number): string | false => paise > 0 && formatRupees(paise);
  return (
    <Facts
      facts={[
        [t('balance.paid'), share(paidPaise)],
        [t('balance.waived'), share(waivedPaise)],
        [debit.carriedOver ? t('balance.carried') : t('balance.onAnother'), share(carriedPaise)],
        [t('debit.scheduledDate'), dates.day(debit.scheduledDate)],
        [t('debit.noticeSent'), noticeSentAt ? dates.moment(noticeSentAt) : t('debit.notSent')],
        [t('debit.attempts'), String(debit.attempts)],
        [t('debit.paidAt'), status === 'succeeded' && settledAt && dates.moment(settledAt)],
        [t('field.rail'), debit.status === 'removed' ? t('debit.byHand') : t(`rail.${debit.rail}`)],
        [t('debit.reference'), debit.providerPaymentRef],
      ]}
    />
  );
}
