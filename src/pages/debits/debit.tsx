import { refreshOutline, shareSocialOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/button';
import { DebitFacts, DebitNotices, DebitSummary } from '../../components/debits/debit-details';
import { ActionBar } from '../../components/layout/action-bar';
import { Screen } from '../../components/layout/screen';
import { WaitingScreen } from '../../components/layout/waiting-screen';
import { useDates } from '../../components/wording/dates';
import { namesOfDebit } from '../../components/wording/phrases';
import { useTask } from '../../store/api/use-task';
import { refreshShown } from '../../store/cache/query-client';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { ask, showToast } from '../overlays';
import { actOnDebit, useDebit } from '../../store/records/debits';
import { useSharing } from '../sharing';
import { useRetry } from './use-retry';

export function DebitPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { open, back } = useNavigation();
  const dates = useDates();
  const loaded = useDebit(id);
  const task = useTask();
  const retry = useRetry();
  const { shareReceipt } = useSharing();
  const debit = loaded.data;
  if (!debit) return <WaitingScreen title={t('debit.title')} onBack={back} awaited={loaded} />;

  const { canRetry, canSkip, canMarkPaid, status } = debit;
  const named = namesOfDebit(dates, debit);

  async function settle(action: 'skip' | 'paid-outside'): Promise<void> {
    const agreed = await ask({
      title: t(`debit.confirm.${action}.title`),
      message: t(`debit.confirm.${action}.text`, named),
      yes: t(`debit.confirm.${action}.yes`),
    });
    if (!agreed) return;
    await actOnDebit(id, action);
    showToast(t(`debit.confirm.${action}.done`));
  }

  const settleButton = (action: 'skip' | 'paid-outside', label: string): ReactNode => (
    <Button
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
      title={t('debit.numbered', { number: debit.sequenceNo })}
      onBack={back}
      onRefresh={refreshShown}
      footer={
        <ActionBar problem={task.problem} writes={canRetry || canSkip || canMarkPaid}>
          {(canRetry || canSkip || canMarkPaid) && (
            <div className="pair">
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
          {status === 'succeeded' && (
            <Button icon={shareSocialOutline} onClick={() => shareReceipt(debit)}>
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
      <DebitFacts debit={debit} />
    </Screen>
  );
}
