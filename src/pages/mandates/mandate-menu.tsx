import {
  closeCircleOutline,
  createOutline,
  handLeftOutline,
  removeCircleOutline,
  trashOutline,
} from 'ionicons/icons';
import type { ReactNode } from 'react';
import { isLive } from '../../../domain/mandate-lifecycle';
import type { Mandate } from '../../../domain/schemas/records';
import { owedOf } from '../../components/customers/balance-panel';
import { isUnapproved } from '../../components/mandates/is-unapproved';
import { useDates } from '../../components/wording/dates';
import { nameMandate, paragraphs } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import type { Task } from '../../store/api/use-task';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { forgetUnsentOf } from '../../store/new-mandate/unsent';
import { deleteDraft } from '../../store/records/mandates';
import { useMandateChanges } from '../changes/use-change-sheets';
import { HeaderMenu } from '../header-menu';
import { ask, showToast } from '../overlays';
import { useSettleDues } from './use-settle-dues';

export function MandateMenu({ mandate, task }: { mandate: Mandate; task: Task }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { open, back } = useNavigation(paths.mandates);
  const { cancel, writeOff, keepDues } = useSettleDues(mandate);
  const changes = useMandateChanges(mandate);
  const { id, status, customerName: name } = mandate;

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

  const hasDuesToKeep = mandate.amountType === 'fixed' && !mandate.keepDues && mandate.takesPayment;
  const isDraft = status === 'draft';
  return (
    <>
      {changes.sheets}
      <HeaderMenu
        title={name}
        items={[
          ...changes.items,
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
          isUnapproved(mandate) &&
            hasDuesToKeep && {
              label: t('dues.keep.action'),
              icon: handLeftOutline,
              onChoose: () => task.run(keepDues, 'keep-dues'),
            },
          owedOf(mandate.balance) > 0 && {
            label: t('dues.writeOff.action'),
            icon: removeCircleOutline,
            danger: true,
            onChoose: () => task.run(writeOff, 'write-off'),
          },
          isLive(status) && {
            label: t('mandate.action.cancel'),
            icon: closeCircleOutline,
            danger: true,
            onChoose: () => task.run(cancel, 'cancel'),
          },
        ]}
      />
    </>
  );
}
