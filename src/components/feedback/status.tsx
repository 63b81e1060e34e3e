import type { ReactNode } from 'react';
import type { Debit, Mandate } from '../../../domain/schemas/records';
import type { MandateStatus, StoredDebitStatus } from '../../../domain/vocabulary';
import { useTranslation } from '../wording/use-translation';
import type { Tone } from './notice';

const MANDATE_TONES: Record<MandateStatus, Tone> = {
  draft: 'neutral',
  pending_authorisation: 'waiting',
  active: 'good',
  paused: 'waiting',
  revoked: 'neutral',
  expired: 'neutral',
  completed: 'good',
  failed: 'bad',
};

const DEBIT_TONES: Record<StoredDebitStatus, Tone> = {
  scheduled: 'neutral',
  notified: 'waiting',
  processing: 'waiting',
  succeeded: 'good',
  failed: 'bad',
  skipped: 'neutral',
  removed: 'neutral',
};

export function Pill({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return <span className={`pill tone-${tone}`}>{children}</span>;
}

export function MandatePill({ mandate }: { mandate: Mandate }): ReactNode {
  const { t } = useTranslation();
  const { status, awaitingBank } = mandate;
  return (
    <Pill tone={MANDATE_TONES[status]}>
      {status === 'pending_authorisation' && awaitingBank
        ? t('approval.withBank')
        : t(`mandateStatus.${status}`)}
    </Pill>
  );
}

export function DebitPill({ debit }: { debit: Debit }): ReactNode {
  const { t } = useTranslation();
  const { status, skipReason, outstandingPaise, waivedPaise } = debit;
  // An ending's debits stay `removed` whatever is entered on them.
  const isClosed = status === 'removed' && outstandingPaise === 0;
  const skipped = status === 'skipped' ? skipReason : null;
  if (debit.carriedOver && outstandingPaise === 0) {
    return <Pill tone="neutral">{t('debit.moved')}</Pill>;
  }
  if (skipped === 'written_off' || (isClosed && waivedPaise > 0)) {
    return <Pill tone="neutral">{t('debit.writtenOff')}</Pill>;
  }
  if (skipped === 'paid_outside' || (isClosed && debit.paidPaise > 0)) {
    return <Pill tone="good">{t('debit.paidOutside')}</Pill>;
  }
  // Such a bill may be on a mandate that is still live.
  const isByHand = status === 'removed' && debit.billLabel !== null;
  return (
    <Pill tone={DEBIT_TONES[status]}>
      {isByHand ? t('debit.byHand') : t(`debitStatus.${status}`)}
    </Pill>
  );
}
