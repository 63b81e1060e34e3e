import {
  cashOutline,
  closeCircleOutline,
  pauseOutline,
  playOutline,
  sendOutline,
  shareSocialOutline,
} from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mandateAllows } from '../../../domain/mandate-lifecycle';
import type { Mandate } from '../../../domain/schemas/records';
import { Button } from '../../components/controls/button';
import { ActionBar } from '../../components/layout/action-bar';
import { useTask } from '../../store/api/use-task';
import { confirmTap } from '../../store/device/haptics';
import { usePageShown } from '../../store/navigation/page-shown';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { forgetUnsentOf } from '../../store/new-mandate/unsent';
import { ask, showToast } from '../overlays';
import { actOnMandate, type MandateAction } from '../../store/records/mandates';
import { useSharing } from '../sharing';
import { CollectSheet } from './collect-sheet';

type Action = Exclude<MandateAction, 'resend'>;

const ICONS = {
  send: sendOutline,
  pause: pauseOutline,
  resume: playOutline,
  cancel: closeCircleOutline,
};

function useAct(mandate: Mandate): (action: Action) => Promise<void> {
  const { t } = useTranslation();

  function confirmCancel(): Promise<boolean> {
    const sentences = [
      t('mandate.cancel.text', { name: mandate.customerName }),
      mandate.processingDebits > 0 && t('mandate.processingNote'),
    ];
    return ask({
      title: t('mandate.cancel.title'),
      message: sentences.filter(Boolean).join('\n\n'),
      yes: t('mandate.cancel.yes'),
      no: t('mandate.cancel.no'),
      destructive: true,
    });
  }

  return async (action) => {
    if (action === 'cancel' && !(await confirmCancel())) return;
    if (action === 'cancel' || action === 'send') confirmTap();
    await actOnMandate(mandate.id, action);
    await forgetUnsentOf(mandate.id);
    if (action !== 'send') showToast(t(`mandate.done.${action}`));
  };
}

/** The lifecycle table decides which of these show. */
export function MandateActions({ mandate }: { mandate: Mandate }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const task = useTask();
  const act = useAct(mandate);
  const shown = usePageShown();
  const [collecting, setCollecting] = useState(false);
  const { shareLink } = useSharing();
  const { id, status, canSendAgain } = mandate;
  const canShare = mandateAllows(status, 'resend') && !mandate.awaitingBank;
  const isVariable = mandate.amountType === 'variable_max';
  const canCollect = isVariable && mandateAllows(status, 'collect');
  const canCancel = mandateAllows(status, 'revoke');

  const button = (action: Action, look: 'main' | 'tonal' | 'danger'): ReactNode =>
    mandateAllows(status, action === 'cancel' ? 'revoke' : action) && (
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
      <ActionBar problem={task.problem} writes={canCancel || canSendAgain}>
        {canCollect && (
          <Button icon={cashOutline} writes onClick={() => setCollecting(true)}>
            {t('collect.title')}
          </Button>
        )}
        {canCancel && (
          <div className="pair">
            {button('cancel', 'danger')}
            {button('pause', 'tonal')}
            {button('resume', 'main')}
            {button('send', 'main')}
            {canShare && (
              <Button icon={shareSocialOutline} onClick={() => shareLink(mandate)}>
                {t('approval.share')}
              </Button>
            )}
          </div>
        )}
        {canSendAgain && (
          <Button icon={sendOutline} writes onClick={() => open(paths.sendAgain(id))}>
            {t('attention.action.send_again')}
          </Button>
        )}
      </ActionBar>
      {isVariable && (
        <CollectSheet
          mandate={mandate}
          open={collecting && canCollect && shown}
          onClose={() => setCollecting(false)}
        />
      )}
    </>
  );
}
