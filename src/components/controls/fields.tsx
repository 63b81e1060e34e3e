import { chevronDown } from 'ionicons/icons';
import { type ComponentProps, type ReactNode, useId } from 'react';
import { wordProblem } from '../wording/refusals';
import { useTranslation } from '../wording/use-translation';
import { Icon } from './icon';

interface FieldProps {
  label: string;
  hint?: string;
  /** A problem code. */
  problem?: string;
  optional?: boolean;
  /** Fixed text before what is typed, such as ₹ or +91. */
  prefix?: string;
  /** Drawn in place of the control's own text, except while that is being typed. */
  shownAs?: string;
  /** For a field whose heading already names it. */
  hideLabel?: boolean;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

/** Of fields that only the app has, so the API has no code for them. */
const FORM_PROBLEMS = ['down_payment_too_large', 'total_too_small'] as const;

export function FieldProblem({ code, id }: { code: string; id?: string }): ReactNode {
  const { t } = useTranslation();
  const own = FORM_PROBLEMS.find((each) => each === code);
  return (
    <p id={id} className="field-problem" role="alert">
      {own ? t(`formProblem.${own}`) : wordProblem(t, code)}
    </p>
  );
}

function Field<Rest>({
  label,
  hint,
  problem,
  optional,
  prefix,
  shownAs,
  hideLabel,
  draw,
  ...rest
}: FieldProps & Rest & { draw: (props: Rest & ControlProps) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  const noteId = `${id}-note`;
  return (
    <div className="field">
      <label htmlFor={id} className={hideLabel ? 'unseen' : undefined}>
        {label}
        {optional && <span className="quiet"> {t('common.optional')}</span>}
      </label>
      <div className="field-box" data-prefix={prefix} data-shown={shownAs}>
        {draw({ ...(rest as Rest), id, 'aria-invalid': !!problem, 'aria-describedby': noteId })}
      </div>
      {problem ? (
        <FieldProblem id={noteId} code={problem} />
      ) : (
        <p id={noteId} className="quiet">
          {hint}
        </p>
      )}
    </div>
  );
}

export type TextFieldProps = FieldProps & ComponentProps<'input'>;

export function TextField(props: TextFieldProps): ReactNode {
  return (
    <Field<ComponentProps<'input'>>
      {...props}
      draw={(input) => <input autoComplete="off" spellCheck={false} {...input} />}
    />
  );
}

export function TextArea(props: FieldProps & ComponentProps<'textarea'>): ReactNode {
  return (
    <Field<ComponentProps<'textarea'>>
      {...props}
      draw={(area) => <textarea rows={3} {...area} />}
    />
  );
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export function optionsOf<Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}

type SelectProps = ComponentProps<'select'> & { options: Option[]; blank?: string };

/** The phone's own picker. `blank` names the choice of nothing. */
export function Select({ options, blank, ...select }: SelectProps): ReactNode {
  return (
    <>
      <select {...select}>
        {blank && <option value="">{blank}</option>}
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <Icon icon={chevronDown} className="select-mark" />
    </>
  );
}

export function SelectField(props: FieldProps & SelectProps): ReactNode {
  return <Field<SelectProps> {...props} draw={(select) => <Select {...select} />} />;
}
