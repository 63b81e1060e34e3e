import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { Mandate } from '../../../domain/schemas/records';
import type { MandateStatus } from '../../../domain/vocabulary';
import { Choice } from '../../components/controls/choice';
import { optionsOf } from '../../components/controls/fields';
import { Screen } from '../../components/layout/screen';
import { WaitingScreen } from '../../components/layout/waiting-screen';
import { byId, LongList } from '../../components/lists/long-list';
import { EarlierMandate, MandateNotices } from '../../components/mandates/mandate-notices';
import { MandateSummary, MandateTerms } from '../../components/mandates/mandate-summary';
import { TimelineRow } from '../../components/mandates/timeline-row';
import { useTranslation } from '../../components/wording/use-translation';
import { useTask } from '../../store/api/use-task';
import { refreshShown } from '../../store/cache/query-client';
import { confirmTap } from '../../store/device/haptics';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { showToast } from '../overlays';
import { useSchedule } from '../../store/records/debits';
import { useMandate, useTimeline } from '../../store/records/mandates';
import { DebitList } from '../debits/debit-list';
import { RecordPayment } from '../payments/record-payment';
import { ApprovalCard } from './approval-card';
import { MandateActions } from './mandate-actions';
import { MandateMenu } from './mandate-menu';
import { PausedDebits } from './paused-debits';
import { Remind } from './remind';

const VIEWS = ['schedule', 'timeline', 'terms'] as const;

function Schedule({ mandate }: { mandate: Mandate }): ReactNode {
  const { t } = useTranslation();
  const { status, amountType, endedAt } = mandate;
  const unsent = status === 'draft' && amountType === 'fixed';
  const ending = mandate.owedPaise > 0 ? 'owed' : 'ended';
  const why = endedAt ? ending : unsent ? 'draft' : 'variable';
  return (
    <DebitList
      inSchedule
      label={t('mandate.view.schedule')}
      list={useSchedule(mandate.id)}
      empty={<p className="card padded quiet">{t(`mandate.noDebits.${why}`)}</p>}
    />
  );
}

function Timeline({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <LongList label={t('mandate.view.timeline')} list={useTimeline(id)} keyOf={byId} empty={null}>
      {(entry) => <TimelineRow entry={entry} />}
    </LongList>
  );
}

/** The payer answers on their own phone, and only the mandate itself is polled for it. */
function usePayerAnswer(status: MandateStatus | undefined): void {
  const { t } = useTranslation();
  const before = useRef(status);
  useEffect(() => {
    if (before.current === 'pending_authorisation' && status !== before.current) {
      void refreshShown();
      if (status === 'active') {
        confirmTap();
        showToast(t('approval.approved'));
      }
    }
    before.current = status;
  }, [status, t]);
}

export function MandatePage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { open, back } = useNavigation(paths.mandates);
  const loaded = useMandate(id);
  const task = useTask();
  const [view, setView] = useState<(typeof VIEWS)[number]>('schedule');
  const mandate = loaded.data;
  usePayerAnswer(mandate?.status);
  if (!mandate) return <WaitingScreen title={t('mandate.title')} onBack={back} awaited={loaded} />;

  const awaitsPayer = mandate.status === 'pending_authorisation' && !mandate.awaitingBank;
  return (
    <Screen
      title={t('mandate.title')}
      onBack={back}
      headerEnd={<MandateMenu mandate={mandate} task={task} />}
      scrollKey={mandate.status}
      onRefresh={refreshShown}
      footer={<MandateActions mandate={mandate} task={task} />}
    >
      <MandateNotices mandate={mandate} onOpenMandate={(other) => open(paths.mandate(other))} />
      <MandateSummary
        mandate={mandate}
        onOpenCustomer={() => open(paths.customer(mandate.customerId))}
      />
      <EarlierMandate mandate={mandate} onOpenMandate={(other) => open(paths.mandate(other))} />
      {awaitsPayer && mandate.authUrl && <ApprovalCard mandate={mandate} link={mandate.authUrl} />}
      <RecordPayment
        customerName={mandate.customerName}
        look="tonal"
        offered={mandate.takesPayment}
        target={{ customerId: mandate.customerId, mandateId: id }}
      >
        <Remind offered={mandate.balance.overduePaise > 0} target={{ mandateId: id }} />
      </RecordPayment>
      <PausedDebits mandate={mandate} />
      <Choice
        look="segments"
        label={t('mandate.show')}
        options={optionsOf(VIEWS, (each) => t(`mandate.view.${each}`))}
        value={view}
        onChange={setView}
      />
      {view === 'schedule' && <Schedule mandate={mandate} />}
      {view === 'timeline' && <Timeline id={id} />}
      {view === 'terms' && <MandateTerms mandate={mandate} />}
    </Screen>
  );
}
