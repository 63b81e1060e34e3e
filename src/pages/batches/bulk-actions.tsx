import { type ReactNode, useEffect, useId, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { BULK_ACTIONS, type BulkAction } from '../../../domain/batch-words';
import { addDays } from '../../../domain/calendar';
import { percent } from '../../../domain/schemas/batches';
import { day } from '../../../domain/schemas/fields';
import { pauseRequest } from '../../../domain/schemas/term-changes';
import { parsePercent } from '../../../domain/percent';
import { useAppStatus } from '../../components/app-status';
import { Button } from '../../components/controls/button';
import { Choice } from '../../components/controls/choice';
import { DateField } from '../../components/controls/date-field';
import { optionsOf, TextField } from '../../components/controls/fields';
import { Form } from '../../components/controls/form';
import { AmountField } from '../../components/controls/typed-fields';
import { Notice } from '../../components/feedback/notice';
import { Sheet } from '../../components/layout/sheet';
import { useTranslation } from '../../components/wording/use-translation';
import { useTask } from '../../store/api/use-task';
import { typedAmount } from '../../store/forms/typed-amount';
import { useApiForm } from '../../store/forms/use-api-form';
import { usePageShown } from '../../store/navigation/page-shown';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { type BulkFields, hasStarted, previewAction } from '../../store/records/batches';
import type { Chosen } from '../../store/selection';
import { toastProblem } from '../overlays';

interface FormProps {
  preview: (fields: BulkFields) => Promise<void>;
}

interface PreviewFormProps {
  form: { submit: () => void; busy: boolean; problem: string | null };
  children: ReactNode;
}

function PreviewForm({ form, children }: PreviewFormProps): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  return (
    <Form id={id} onSubmit={form.submit}>
      {children}
      {form.problem && <Notice tone="bad">{form.problem}</Notice>}
      <Button submits={id} writes busy={form.busy}>
        {t('batch.status.preview')}
      </Button>
    </Form>
  );
}

function PauseForm({ preview }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useAppStatus();
  const form = useApiForm({
    schema: pauseRequest,
    initial: { until: '' },
    save: ({ until }) => preview({ action: 'pause', until }),
  });
  const until = useWatch({ control: form.form.control, name: 'until' });
  return (
    <PreviewForm form={form}>
      <DateField
        {...form.field('until')}
        label={t('bulk.until')}
        hint={t('bulk.untilNote')}
        day={until}
        min={today ? addDays(today, 1) : undefined}
        optional
      />
    </PreviewForm>
  );
}

/** The day is asked for, since with none a break that was meant would be owed again too. */
function RestoreForm({ preview }: FormProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: z.object({ from: day }),
    initial: { from: '' },
    save: ({ from }) => preview({ action: 'restore', from }),
  });
  const from = useWatch({ control: form.form.control, name: 'from' });
  return (
    <PreviewForm form={form}>
      <DateField
        {...form.field('from')}
        label={t('dues.paused.from')}
        hint={t('bulk.restoreNote')}
        blankAs={t('change.pickDay')}
        day={from}
      />
    </PreviewForm>
  );
}

const WAYS = ['figure', 'raise', 'lower'] as const;
type Way = (typeof WAYS)[number];

function FigureForm({ preview }: FormProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: z.object({ amountPaise: typedAmount }),
    initial: { amountPaise: '' },
    save: ({ amountPaise }) => preview({ action: 'change', amountPaise }),
  });
  return (
    <PreviewForm form={form}>
      <AmountField {...form.field('amountPaise')} hint={t('bulk.changeNote')} />
    </PreviewForm>
  );
}

const typedPercent = z.pipe(z.pipe(z.string(), z.transform(parsePercent)), percent);

function PercentForm({ preview, sign }: FormProps & { sign: number }): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: z.object({ percent: typedPercent }),
    initial: { percent: '' },
    save: (typed) => preview({ action: 'change', percent: sign * typed.percent }),
  });
  return (
    <PreviewForm form={form}>
      <TextField
        {...form.field('percent')}
        label={t('bulk.percent')}
        hint={`${t('bulk.rounded')} ${t('bulk.changeNote')}`}
        inputMode="decimal"
      />
    </PreviewForm>
  );
}

function ChangeForm(props: FormProps): ReactNode {
  const { t } = useTranslation();
  const [way, setWay] = useState<Way>('figure');
  return (
    <>
      <Choice
        look="segments"
        label={t('batch.title.change')}
        options={optionsOf(WAYS, (each) => t(`bulk.way.${each}`))}
        value={way}
        onChange={setWay}
      />
      {way === 'figure' ? (
        <FigureForm {...props} />
      ) : (
        <PercentForm {...props} sign={way === 'raise' ? 1 : -1} />
      )}
    </>
  );
}

/** The actions that ask something first. */
const FORMS: Partial<Record<BulkAction, (props: FormProps) => ReactNode>> = {
  pause: PauseForm,
  restore: RestoreForm,
  change: ChangeForm,
};

/** Each leads to a preview. The ticks stay until that is started, so that Back loses nothing. */
export function BulkActions({ chosen, onDone }: { chosen: Chosen; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const shown = usePageShown();
  const task = useTask(toastProblem);
  const [asking, setAsking] = useState<BulkAction | null>(null);
  const [previewId, setPreviewId] = useState<string>();
  const close = (): void => setAsking(null);
  useEffect(() => {
    if (shown && previewId && hasStarted(previewId)) onDone();
  }, [shown, previewId, onDone]);

  async function preview(fields: BulkFields): Promise<void> {
    const { id } = await previewAction({ ...fields, ...chosen });
    close();
    setPreviewId(id);
    open(paths.batch(id));
  }

  function choose(action: BulkAction): void {
    if (FORMS[action]) setAsking(action);
    else void task.run(() => preview({ action }), action);
  }

  return (
    <>
      {BULK_ACTIONS.map((action) => (
        <Button
          key={action}
          look="tonal"
          writes
          busy={task.running === action}
          onClick={() => choose(action)}
        >
          {t(`batch.title.${action}`)}
        </Button>
      ))}
      {BULK_ACTIONS.map((action) => {
        const Asked = FORMS[action];
        return (
          Asked && (
            <Sheet
              key={action}
              title={t(`batch.title.${action}`)}
              open={shown && asking === action}
              onClose={close}
            >
              <Asked preview={preview} />
            </Sheet>
          )
        );
      })}
    </>
  );
}
