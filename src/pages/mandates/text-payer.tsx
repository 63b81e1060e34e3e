import { chatboxOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { Mandate } from '../../../domain/schemas/records';
import { Button } from '../../components/controls/button';
import { Notice } from '../../components/feedback/notice';
import { useDates } from '../../components/wording/dates';
import { formatMobile } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { useTask } from '../../store/api/use-task';
import { useConfig } from '../../store/records/config';
import { actOnMandate } from '../../store/records/mandates';
import { showToast } from '../overlays';

/** Has the server text the mandate's link: to approve, or as a reminder. */
export function TextPayer({ mandate, label }: { mandate: Mandate; label: string }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const task = useTask();
  if (!useConfig().data?.messages) return null;
  const { id, status, lastTextedAt } = mandate;

  async function text(): Promise<void> {
    const mobile = formatMobile((await actOnMandate(id, 'message')).customerMobile);
    const kind = status === 'pending_authorisation' ? 'link' : 'reminder';
    showToast(t(`texts.asked.${kind}`, { mobile }));
  }

  return (
    <>
      <Button
        look="tonal"
        icon={chatboxOutline}
        writes
        busy={task.busy}
        onClick={() => task.run(text)}
      >
        {label}
      </Button>
      {task.problem && <Notice tone="bad">{task.problem}</Notice>}
      {lastTextedAt && (
        <p className="quiet centred">
          {t('texts.last', { time: dates.moment(lastTextedAt, 'shortMoment') })}
        </p>
      )}
    </>
  );
}
