import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { AttentionRow } from '../../../domain/schemas/records';
import { AttentionButtons, AttentionSummary } from '../../components/home/attention-card';
import { useTranslation } from '../../components/wording/use-translation';
import { useTask } from '../../store/api/use-task';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { ask, showToast, toastProblem } from '../overlays';
import { actOnAttention } from '../../store/records/home';
import { reversePayment } from '../../store/records/payments';
import { Remind } from '../mandates/remind';
import { useSharing } from '../sharing';
import { useRetryRow } from './use-retry-row';

export function attentionKey({ kind, mandateId, debitId }: AttentionRow): string {
  return `${kind} ${debitId ?? mandateId}`;
}

/** A row of several failed debits opens their mandate, whose schedule has them all. */
export function attentionPath({ debit, mandate, failedDebits }: AttentionRow): string {
  return debit && failedDebits <= 1 ? paths.debit(debit.id) : paths.mandate(mandate.id);
}

export function AttentionActions({ row }: { row: AttentionRow }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const task = useTask(toastProblem);
  const retry = useRetryRow();
  const { shareLink } = useSharing();
  const { action, debit, mandate, paymentId } = row;
  const isPaidTwice = row.kind === 'overpaid' || row.kind === 'charged_twice';
  const isAboutDues = !isPaidTwice && mandate.balance.overduePaise > 0;
  const named = { name: row.customerName, amount: formatRupees(row.amountPaise) };

  async function refund(id: string): Promise<void> {
    const agreed = await ask({
      title: t('attention.refund.title', named),
      message: t('attention.refund.text'),
      yes: t('attention.refund.yes'),
    });
    if (!agreed) return;
    await reversePayment(id, 'refund');
    showToast(t('attention.refund.asked', named));
  }

  function act(): void {
    if (action === 'retry' && debit) void task.run(() => retry(row, debit), 'act');
    if (action === 'send_again') open(paths.sendAgain(mandate.id));
    if (action === 'refund' && paymentId) void task.run(() => refund(paymentId), 'act');
    if (action === 'share') void shareLink(mandate);
  }

  async function dismiss(): Promise<void> {
    await actOnAttention(row, 'dismiss');
    showToast(t('attention.dismissed', named), () => actOnAttention(row, 'restore'));
  }

  return (
    <AttentionButtons
      row={row}
      running={task.running}
      remind={<Remind withoutIcon offered={isAboutDues} target={{ mandateId: mandate.id }} />}
      onAct={act}
      onDismiss={() => task.run(dismiss, 'dismiss')}
    />
  );
}

export function AttentionItem({ row }: { row: AttentionRow }): ReactNode {
  const { open } = useNavigation();
  return (
    <div className="attention" role="group" aria-label={row.customerName}>
      <AttentionSummary row={row} onOpen={() => open(attentionPath(row))} />
      <AttentionActions row={row} />
    </div>
  );
}
