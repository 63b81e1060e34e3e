import { type ReactNode, useId } from 'react';
import { DATE_ORDERS } from '../../../domain/batch-words';
import type { Batch, BatchRow } from '../../../domain/schemas/batches';
import { Button } from '../../components/controls/button';
import { Form } from '../../components/controls/form';
import { Notice } from '../../components/feedback/notice';
import { problemOfRow, type RowField } from '../../components/wording/batches';
import { useDates } from '../../components/wording/dates';
import { useTranslation } from '../../components/wording/use-translation';
import { useTask } from '../../store/api/use-task';
import { useValuesForm } from '../../store/forms/use-values-form';
import { changePreview } from '../../store/records/batches';
import { ChooseParty } from './choose-party';
import { ValueField } from './value-field';

interface Props {
  batch: Batch;
  row: BatchRow;
  onClose: () => void;
}

const BILL_FIELDS: RowField[] = ['label', 'amountPaise', 'date'];
const MANDATE_FIELDS: RowField[] = ['name', 'mobile', 'amountPaise', 'label'];
/** Shown only where the problem lies in one, or the sheet has it. */
const RARER_FIELDS: RowField[] = [
  'email',
  'frequency',
  'startDate',
  'endDate',
  'totalDebits',
  'maxAmountPaise',
  'rail',
];

function fieldsOf({ kind, columns = {} }: Batch, { problem }: BatchRow): RowField[] {
  if (kind === 'bills') return BILL_FIELDS;
  const inSheet = Object.entries(columns).flatMap(([name, place]) => (place === null ? [] : name));
  const wanted = [...inSheet, problem?.field, problem?.code === 'amount_above_upi_limit' && 'rail'];
  return [...MANDATE_FIELDS, ...RARER_FIELDS.filter((name) => wanted.includes(name))];
}

function RowForm({ batch, row, onClose, children }: Props & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  // The sheet puts the cursor in the first field.
  const isFaulty = (name: RowField): number => Number(name === row.problem?.field);
  const names = [...fieldsOf(batch, row)].sort((one, other) => isFaulty(other) - isFaulty(one));
  const form = useValuesForm({
    names,
    values: { rail: batch.defaults?.rail ?? null, ...row.values },
    faulty: row.problem?.field,
    save: (edited) => changePreview(batch.id, edited, row.line).then(onClose),
  });
  return (
    <Form id={id} onSubmit={form.submit}>
      {names.map((name) => (
        <ValueField key={name} form={form} kind={batch.kind} name={name} />
      ))}
      {form.problem && <Notice tone="bad">{form.problem}</Notice>}
      <div className="pair">
        {children}
        <Button submits={id} writes busy={form.busy}>
          {t('common.save')}
        </Button>
      </div>
    </Form>
  );
}

/** A preview's row, to be corrected, left out or taken back in. */
export function MendRow(props: Props): ReactNode {
  const { batch, row, onClose } = props;
  const { t } = useTranslation();
  const dates = useDates();
  const task = useTask();
  const change = (body: object, line?: number): Promise<void> =>
    task.run(() => changePreview(batch.id, body, line).then(onClose));
  const { problem, leftOut, line, values } = row;
  const lacksParty =
    batch.kind === 'bills' && problem && !BILL_FIELDS.some((name) => name === problem.field);
  const hasForm = batch.sheet !== undefined && !leftOut;
  const leave = (
    <Button
      look="tonal"
      writes
      busy={task.busy}
      onClick={() => change({ leaveOut: !leftOut }, line)}
    >
      {leftOut ? t('batch.takeIn') : t('batch.leaveOut')}
    </Button>
  );
  return (
    <>
      {problem && (
        <Notice tone="waiting" title={String(values.name ?? '')}>
          {problemOfRow(t, dates, batch.kind, row)}
        </Notice>
      )}
      {leftOut && <Notice>{t(`batch.leftOut.${leftOut}`)}</Notice>}
      {task.problem && <Notice tone="bad">{task.problem}</Notice>}
      {problem?.code === 'date_order_unclear' && (
        <div className="pair">
          {DATE_ORDERS.map((dateOrder) => (
            <Button key={dateOrder} look="tonal" writes onClick={() => change({ dateOrder })}>
              {t(`batch.dateOrder.${dateOrder}`)}
            </Button>
          ))}
        </div>
      )}
      {lacksParty && (
        <ChooseParty
          likelyIds={problem.mandateIds ?? []}
          onChoose={(mandateId) => change({ mandateId }, line)}
        />
      )}
      {hasForm && !lacksParty ? <RowForm {...props}>{leave}</RowForm> : leave}
    </>
  );
}
