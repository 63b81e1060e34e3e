import { closeCircleOutline, createOutline, trashOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isLive } from '../../../domain/mandate-lifecycle';
import type { Mandate } from '../../../domain/schemas/records';
import { useDates } from '../../components/wording/dates';
import { nameMandate, paragraphs } from '../../components/wording/phrases';
import type { Task } from '../../store/api/use-task';
import { confirmTap } from '../../store/device/haptics';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { forgetUnsentOf } from '../../store/new-mandate/unsent';
import { actOnMandate, deleteDraft } from '../../store/records/mandates';
import { HeaderMenu } from '../header-menu';
import { ask, showToast } from '../overlays';

export function MandateMenu({ mandate, task }: { mandate: Mandate; task: Task }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { open, back } = useNavigation(paths.mandates);
  const { id, status, customerName: name, nextDebitDate, processingDebits } = mandate;

  async function cancel(): Promise<void> {
    const agreed = await ask({
      title: t('mandate.cancel.title'),
      message: paragraphs(
        nameMandate(t, dates, mandate),
        t('mandate.cancel.text'),
        processingDebits > 0
          ? t('mandate.processingNote')
          : nextDebitDate && t('mandate.cancel.next', { date: dates.day(nextDebitDate) }),
      ),
      yes: t('mandate.cancel.yes'),
      no: t('mandate.cancel.no'),
      destructive: true,
    });
    if (!agreed) return;
    confirmTap();
    await actOnMandate(id, 'cancel');
    await forgetUnsentOf(id);
    showToast(t('mandate.done.cancel', { name }));
  }

  async function remove(): Promise<void> {
    const agreed = await ask({
      title: t('mandate.draft.deleteTitle'),
      message: paragraphs(nameMandate(t, dates, mandate), t('mandate.draft.deleteText')),
      yes: t('mandate.draft.delete'),
      destructive: true,
    });
    if (!agreed) return;
    await deleteDraft(id);
    await forgetUnsentOf(id);
    showToast(t('mandate.draft.deleted', { name }));
    back();
  }

  const isDraft = status === 'draft';
  return (
    <HeaderMenu
      title={name}
      items={[
        isDraft && {
          label: t('mandate.draft.edit'),
          icon: createOutline,
          onChoose: () => open(paths.editDraft(id)),
        },
        isDraft && {
          label: t('mandate.draft.delete'),
          icon: trashOutline,
          danger: true,
          onChoose: () => task.run(remove, 'delete'),
        },
        isLive(status) && {
          label: t('mandate.action.cancel'),
          icon: closeCircleOutline,
          danger: true,
          onChoose: () => task.run(cancel, 'cancel'),
        },
      ]}
    />
  );
}
