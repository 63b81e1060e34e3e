import {
  cashOutline,
  createOutline,
  pauseOutline,
  playOutline,
  sendOutline,
  shareSocialOutline,
} from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { hasEnded, mandateAllows } from '../../../domain/mandate-lifecycle';
import type { Mandate } from '../../../domain/schemas/records';
import { earliestStart } from '../../../domain/terms';
import { Button } from '../../components/controls/button';
import { Notice } from '../../components/feedback/notice';
import { ActionBar } from '../../components/layout/action-bar';
import { Sheet } from '../../components/layout/sheet';
import { useDates } from '../../components/wording/dates';
import { useTranslation } from '../../components/wording/use-translation';
import type { Task } from '../../store/api/use-task';
import { usePageShown } from '../../store/navigation/page-shown';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { sendDraft } from '../../store/new-mandate/send-new-mandate';
import { useOwnBusiness } from '../../store/records/business';
import { useConfig } from '../../store/records/config';
import { BillForm } from '../changes/bill-form';
import { useConfirmDuplicate } from '../new-mandate/use-confirm-duplicate';
import { showToast } from '../overlays';
import { actOnMandate } from '../../store/records/mandates';
import { useSharing } from '../sharing';

const ICONS = { send: sendOutline, pause: pauseOutline, resume: playOutline };
const OPPOSITE = { pause: 'resume', resume: 'pause' } as const;

type Action = keyof typeof ICONS;

function useAct(mandate: Mandate): (action: Action) => Promise<void> {
  const { t } = useTranslation();
  const confirmDuplicate = useConfirmDuplicate();
  const { id, customerName: name } = mandate;

  return async (action) => {
    if (action === 'send') return sendDraft(mandate, confirmDuplicate);
    await actOnMandate(id, action);
    showToast(t(`mandate.done.${action}`, { name }), () => actOnMandate(id, OPPOSITE[action]));
  };
}

/** A draft whose first debit could no longer have its notice. */
function useIsStale(mandate: Mandate): boolean {
  const config = useConfig().data;
  if (mandate.status !== 'draft' || !config) return false;
  return mandate.startDate < earliestStart(mandate, config.today, config.noticeLeadHours);
}

/** The lifecycle table decides which of these show. What is final is in the header's menu. */
export function MandateActions({ mandate, task }: { mandate: Mandate; task: Task }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { open } = useNavigation();
  const act = useAct(mandate);
  const isStale = useIsStale(mandate);
  const shown = usePageShown();
  const [collecting, setCollecting] = useState(false);
  const close = (): void => setCollecting(false);
  const { shareLink } = useSharing();
  const { id, status, canSendAgain } = mandate;
  const canShare = mandateAllows(status, 'resend') && !mandate.awaitingBank;
  const isVariable = mandate.amountType === 'variable_max';
  const { suspended } = useOwnBusiness();
  const isHeld = useConfig().data?.collectionHeld || suspended;
  const canCollect = isVariable && mandateAllows(status, 'collect') && !isHeld;

  const button = (action: Action, look: 'main' | 'tonal'): ReactNode =>
    mandateAllows(status, action) && (
      <Button
        look={look}
        icon={ICONS[action]}
        writes
        busy={task.running === action}
        onClick={() => task.run(() => act(action), action)}
      >
        {t(`mandate.action.${action}`)}
      </Button>
    );

  return (
    <>
      <ActionBar
        problem={task.problem}
        detail={task.detail}
        writes={!hasEnded(status) || canSendAgain}
      >
        {canCollect && (
          <Button icon={cashOutline} writes onClick={() => setCollecting(true)}>
            {t('collect.title')}
          </Button>
        )}
        {button('pause', 'tonal')}
        {button('resume', 'main')}
        {isStale ? (
          <>
            <Notice tone="waiting">
              {t('mandate.draft.stale', { date: dates.day(mandate.startDate) })}
            </Notice>
            <Button icon={createOutline} writes onClick={() => open(paths.editDraft(id))}>
              {t('mandate.draft.edit')}
            </Button>
          </>
        ) : (
          button('send', 'main')
        )}
        {canShare && (
          <Button icon={shareSocialOutline} onClick={() => shareLink(mandate)}>
            {t('approval.share')}
          </Button>
        )}
        {canSendAgain && (
          <Button icon={sendOutline} writes onClick={() => open(paths.sendAgain(id))}>
            {t('attention.action.send_again')}
          </Button>
        )}
      </ActionBar>
      {isVariable && (
        <Sheet title={t('collect.title')} open={collecting && canCollect && shown} onClose={close}>
          <BillForm mandate={mandate} isBill={false} onClose={close} />
        </Sheet>
      )}
    </>
  );
}
