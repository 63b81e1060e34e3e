// What the merchant can say about a whole sheet.
import { type ReactNode, useId, useState } from 'react';
import type { SheetField } from '../../../domain/batch-words';
import type { Batch } from '../../../domain/schemas/batches';
import type { Purpose } from '../../../domain/vocabulary';
import { Button } from '../../components/controls/button';
import { SelectField } from '../../components/controls/fields';
import { Form } from '../../components/controls/form';
import { Notice } from '../../components/feedback/notice';
import { Sheet } from '../../components/layout/sheet';
import { Row } from '../../components/lists/row';
import { nameColumn, nameField, type RowField, termsOf } from '../../components/wording/batches';
import { useDates } from '../../components/wording/dates';
import { dotted } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import type { Task } from '../../store/api/use-task';
import { useValuesForm } from '../../store/forms/use-values-form';
import { usePageShown } from '../../store/navigation/page-shown';
import { changePreview, useFirstCells } from '../../store/records/batches';
import { ValueField } from './value-field';

interface Props {
  batch: Batch;
  task: Task;
}

const changeOf =
  ({ batch, task }: Props) =>
  (body: object): Promise<void> =>
    task.run(() => changePreview(batch.id, body));

const BILL_COLUMNS: SheetField[] = [
  'name',
  'mobile',
  'mandateLabel',
  'label',
  'amountPaise',
  'date',
];
const MANDATE_COLUMNS: SheetField[] = [
  'name',
  'mobile',
  'amountPaise',
  'label',
  'block',
  'surname',
  'email',
  'frequency',
  'startDate',
  'endDate',
  'totalDebits',
];
const NO_COLUMN = 'none';

function ColumnField({
  field,
  cells,
  ...props
}: Props & { field: SheetField; cells: string[][] }): ReactNode {
  const { t } = useTranslation();
  const { batch, task } = props;
  const { kind, headings = [], columns, questions } = batch;
  const isAsked = questions?.some((question) => question.field === field);
  const options = headings.map((_, place) => ({
    value: String(place),
    label: dotted(nameColumn(t, batch, place), cells.find((row) => row[place])?.[place]),
  }));
  return (
    <SelectField
      label={nameField(t, kind, field)}
      blank={isAsked ? t('common.choose') : undefined}
      options={[...options, { value: NO_COLUMN, label: t('batch.noColumn') }]}
      value={isAsked ? '' : (columns?.[field] ?? NO_COLUMN)}
      disabled={task.busy}
      onChange={({ target: { value } }) =>
        changeOf(props)({ columns: { [field]: value === NO_COLUMN ? null : Number(value) } })
      }
    />
  );
}

/** Start waits for these. */
function AskedColumns(props: Props): ReactNode {
  const { t } = useTranslation();
  const { batch } = props;
  const cells = useFirstCells(batch);
  return batch.questions?.map(({ field, columns }) => (
    <div key={field} className="card padded">
      <Notice
        tone="waiting"
        title={t('batch.whichColumn', { field: nameField(t, batch.kind, field) })}
      >
        {columns.length > 0 &&
          t('batch.likely', {
            columns: columns.map((place) => nameColumn(t, batch, place)).join(', '),
          })}
      </Notice>
      <ColumnField {...props} field={field} cells={cells} />
    </div>
  ));
}

export function Questions(props: Props): ReactNode {
  return props.batch.questions?.[0] && <AskedColumns {...props} />;
}

function Columns(props: Props): ReactNode {
  const { t } = useTranslation();
  const { batch, task } = props;
  const { kind, sheet = '', sheets = [], columns = {} } = batch;
  const cells = useFirstCells(batch);
  const usual = kind === 'bills' ? BILL_COLUMNS : MANDATE_COLUMNS;
  const fields = new Set([...usual, ...(Object.keys(columns) as SheetField[])]);
  return (
    <>
      <p className="quiet">{t('batch.columnsNote')}</p>
      {task.problem && <Notice tone="bad">{task.problem}</Notice>}
      {sheets.length > 1 && (
        <SelectField
          label={t('batch.tab')}
          options={sheets.map((label, place) => ({ value: String(place), label }))}
          value={sheets.indexOf(sheet)}
          disabled={task.busy}
          onChange={({ target }) => changeOf(props)({ sheet: Number(target.value) })}
        />
      )}
      {[...fields].map((field) => (
        <ColumnField key={field} {...props} field={field} cells={cells} />
      ))}
    </>
  );
}

const MANDATE_TERMS: RowField[] = [
  'frequency',
  'startDate',
  'totalDebits',
  'purpose',
  'amountType',
  'maxAmountPaise',
  'rail',
];

function termNames({ kind, columns }: Batch): RowField[] {
  if (kind === 'bills') return ['label', 'date'];
  return typeof columns?.amountPaise === 'number'
    ? MANDATE_TERMS
    : ['amountPaise', ...MANDATE_TERMS];
}

function Terms({ batch, onClose }: { batch: Batch; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  const names = termNames(batch);
  const hints: Partial<Record<RowField, string>> = {
    maxAmountPaise: t('batch.roomNote'),
    label: t('batch.labelNote'),
  };
  const form = useValuesForm({
    names,
    values: batch.defaults ?? {},
    save: (defaults) => changePreview(batch.id, { defaults }).then(onClose),
  });
  return (
    <Form id={id} onSubmit={form.submit}>
      <p className="quiet">{t('batch.termsNote')}</p>
      {names.map((name) => (
        <ValueField key={name} form={form} kind={batch.kind} name={name} hint={hints[name]} />
      ))}
      <div className="sheet-action">
        {form.problem && <Notice tone="bad">{form.problem}</Notice>}
        <Button submits={id} writes busy={form.busy}>
          {t('common.save')}
        </Button>
      </div>
    </Form>
  );
}

export function SheetChoices(props: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const shown = usePageShown();
  const [opened, setOpened] = useState<'terms' | 'columns' | null>(null);
  const close = (): void => setOpened(null);
  const { batch, task } = props;
  const { kind, defaults = {}, columns = {}, sheet, sheets = [], addCustomers } = batch;
  const used = Object.values(columns)
    .flatMap((place) => place ?? [])
    .sort((one, other) => one - other);
  const tick = (label: string, checked: boolean, changeTo: (on: boolean) => object): ReactNode => (
    <label className="row agree">
      <input
        type="checkbox"
        checked={checked}
        aria-disabled={task.busy || undefined}
        onChange={() => changeOf(props)(changeTo(!checked))}
      />
      {label}
    </label>
  );
  return (
    <>
      <div className="card rows">
        <Row
          title={t('batch.termsTitle')}
          note={dotted(
            !!defaults.purpose && t(`purpose.${defaults.purpose as Purpose}`),
            String(defaults.label ?? ''),
            termsOf(t, dates, defaults),
          )}
          onOpen={() => setOpened('terms')}
        />
        <Row
          title={t('batch.columns')}
          note={dotted(
            sheets.length > 1 && sheet,
            used.map((place) => nameColumn(t, batch, place)).join(', '),
          )}
          onOpen={() => setOpened('columns')}
        />
        {kind === 'mandates' &&
          tick(t('batch.keepDues'), defaults.keepDues === true, (keepDues) => ({
            defaults: { keepDues },
          }))}
        {kind === 'mandates' &&
          (batch.customersAlone > 0 || !addCustomers) &&
          tick(t('batch.addCustomers'), !!addCustomers, (on) => ({ addCustomers: on }))}
      </div>
      <Sheet title={t('batch.termsTitle')} open={shown && opened === 'terms'} onClose={close}>
        <Terms batch={batch} onClose={close} />
      </Sheet>
      <Sheet title={t('batch.columns')} open={shown && opened === 'columns'} onClose={close}>
        <Columns {...props} />
      </Sheet>
    </>
  );
}
