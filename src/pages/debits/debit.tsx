import { refreshOutline, shareSocialOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { Debit } from '../../../domain/schemas/records';
import { Button } from '../../components/controls/button';
import { DebitFacts, DebitNotices, DebitSummary } from '../../components/debits/debit-details';
import { ActionBar } from '../../components/layout/action-bar';
import { Screen } from '../../components/layout/screen';
import { Section } from '../../components/layout/section';
import { WaitingScreen } from '../../components/layout/waiting-screen';
import { useDates } from '../../components/wording/dates';
import { nameDebit, namesOfDebit } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { useTask } from '../../store/api/use-task';
import { refreshShown } from '../../store/cache/query-client';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useDebitChanges } from '../changes/use-change-sheets';
import { HeaderMenu } from '../header-menu';
import { showToast } from '../overlays';
import { actOnDebit, type DebitAction, useDebit } from '../../store/records/debits';
import { hasReceipt, usePayments } from '../../store/records/payments';
import { Remind } from '../mandates/remind';
import { PaymentList } from '../payments/payment-list';
import { RecordPayment } from '../payments/record-payment';
import { useConfirmCompletion } from '../payments/use-confirm-completion';
import { useConfirmWaiver } from '../payments/use-confirm-waiver';
import { useSharing } from '../sharing';
import { useRetry } from './use-retry';

type Settling = Exclude<DebitAction, 'retry'>;

function DebitScreen({ debit }: { debit: Debit }): ReactNode {
  const { t } = useTranslation();
  const { open, back } = useNavigation();
  const dates = useDates();
  const task = useTask();
  const changes = useDebitChanges(debit);
  const retry = useRetry();
  const { shareReceipt } = useSharing();
  const { id, customerId, canRetry, canSkip, canMarkPaid, canRestore } = debit;
  const payments = usePayments(customerId, id);
  const confirmCompletion = useConfirmCompletion({ customerId, debitId: id }, debit.customerName);
  const confirmWaiver = useConfirmWaiver({ customerId, debitId: id }, debit.customerName);
  const paid = debit.outstandingPaise === 0 ? payments.data?.find(hasReceipt) : undefined;
  const writes = canRetry || canSkip || canMarkPaid || canRestore;

  async function settle(action: Settling): Promise<void> {
    if (action === 'paid-outside' && !(await confirmCompletion(debit.outstandingPaise))) return;
    if (action === 'skip' && !(await confirmWaiver('all', namesOfDebit(dates, debit).amount)))
      return;
    const changed = await actOnDebit(id, action);
    if (action === 'restore')
      return showToast(t('debit.done.restore', namesOfDebit(dates, changed)));
    showToast(t(`debit.done.${action}`, namesOfDebit(dates, debit)), () =>
      actOnDebit(id, 'restore'),
    );
  }

  const settleButton = (action: Settling, label: string): ReactNode => (
    <Button
      key={action}
      look="tonal"
      writes
      busy={task.running === action}
      onClick={() => task.run(() => settle(action), action)}
    >
      {label}
    </Button>
  );

  return (
    <Screen
      title={nameDebit(t, debit)}
      onBack={back}
      headerEnd={<HeaderMenu title={debit.customerName} items={changes.items} />}
      onRefresh={refreshShown}
      footer={
        <ActionBar problem={task.problem} writes={writes}>
          {writes && (
            <div className="pair">
              {canRestore && settleButton('restore', t('debit.restore'))}
              {canSkip && settleButton('skip', t('debit.skip'))}
              {canMarkPaid && settleButton('paid-outside', t('debit.paidOutside'))}
              {canRetry && (
                <Button
                  icon={refreshOutline}
                  writes
                  busy={task.running === 'retry'}
                  onClick={() => task.run(() => retry(debit), 'retry')}
                >
                  {t('attention.action.retry')}
                </Button>
              )}
            </div>
          )}
          {paid && (
            <Button icon={shareSocialOutline} onClick={() => shareReceipt(paid)}>
              {t('debit.shareReceipt')}
            </Button>
          )}
        </ActionBar>
      }
    >
      <DebitNotices debit={debit} />
      <DebitSummary
        debit={debit}
        onOpenCustomer={() => open(paths.customer(debit.customerId))}
        onOpenMandate={() => open(paths.mandate(debit.mandateId))}
      />
      <RecordPayment
        customerName={debit.customerName}
        look="tonal"
        offered={canMarkPaid}
        target={{ customerId, debitId: id }}
      >
        <Remind offered={debit.standing === 'overdue'} target={{ mandateId: debit.mandateId }} />
      </RecordPayment>
      <DebitFacts debit={debit} />
      {Boolean(payments.data?.length) && (
        <Section title={t('payment.list')}>
          <PaymentList label={t('payment.list')} list={payments} empty={null} />
        </Section>
      )}
      {changes.sheets}
    </Screen>
  );
}

export function DebitPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation();
  const loaded = useDebit(id);
  if (loaded.data) return <DebitScreen debit={loaded.data} />;
  return <WaitingScreen title={t('debit.title')} onBack={back} awaited={loaded} />;
}
