import { type ReactNode, useId } from 'react';
import type { PreviewedRefusal } from '../../../domain/schemas/term-changes';
import { Button } from '../../components/controls/button';
import { Form } from '../../components/controls/form';
import { Notice } from '../../components/feedback/notice';
import { NotLoaded } from '../../components/feedback/placeholders';
import { useDates } from '../../components/wording/dates';
import { adviceOn, wordProblem } from '../../components/wording/refusals';
import { useTranslation } from '../../components/wording/use-translation';
import type { PreviewedForm } from '../../store/forms/use-previewed-form';

interface Props<Name extends string, Answer> {
  form: PreviewedForm<Name, Answer>;
  /** The field that takes the date which a refusal offers. */
  dateField?: Name;
  confirm: string;
  result: (answer: Answer) => ReactNode;
  children: ReactNode;
}

/** Fields, then their result or why they would be refused. It is confirmed only once that shows. */
export function ChangeForm<Name extends string, Answer extends { refusal: PreviewedRefusal }>(
  props: Props<Name, Answer>,
): ReactNode {
  const { form, dateField, confirm, result, children } = props;
  const { t } = useTranslation();
  const dates = useDates();
  const formId = useId();
  const { preview, problem, busy } = form;
  const refusal = preview.data?.refusal;
  const reason = refusal && wordProblem(t, refusal.code);
  const advice =
    refusal &&
    [!form.isFieldRefused && reason, adviceOn(t, dates, refusal)].filter(Boolean).join(' ');
  const offered = refusal?.nextDate ?? refusal?.lastDate;

  return (
    <Form id={formId} onSubmit={form.submit} onDiscardDraft={form.discardDraft}>
      {children}
      {advice && (
        <Notice
          tone="bad"
          action={
            offered &&
            dateField && (
              <Button look="plain" onClick={() => form.fill(dateField, offered)}>
                {t('limit.useDate', { date: dates.day(offered) })}
              </Button>
            )
          }
        >
          {advice}
        </Notice>
      )}
      {preview.data ? result(preview.data) : <NotLoaded {...preview} />}
      <div className="sheet-action">
        {problem && problem !== reason && <Notice tone="bad">{problem}</Notice>}
        <Button submits={formId} writes busy={busy} disabled={!preview.isCurrent}>
          {confirm}
        </Button>
      </div>
    </Form>
  );
}
