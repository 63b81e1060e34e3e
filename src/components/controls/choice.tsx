import { type ReactNode, useId } from 'react';
import type { Option } from './fields';

interface ChoiceProps<Value extends string> {
  label: string;
  options: (Option<Value> & { disabled?: boolean; lang?: string })[];
  value: string;
  onChange: (value: Value) => void;
  /** Chips wrap onto further lines. Segments share one. */
  look?: 'chips' | 'segments';
}

/** One of a few options, all in sight. */
export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange, look = 'chips' } = props;
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className={`choice ${look}`}>
      {options.map((option) => (
        <label key={option.value} lang={option.lang}>
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            disabled={option.disabled}
            onChange={() => onChange(option.value)}
          />
          <span>{option.label}</span>
        </label>
      ))}
    </div>
  );
}
