import type { ReactNode } from 'react';
import { type Option, Select } from './fields';

interface FilterProps<Value extends string> {
  label: string;
  /** Names the choice of no filter. */
  all: string;
  options: Option<Value>[];
  value: Value | '';
  onChange: (value: Value | '') => void;
}

export function Filter<Value extends string>({
  label,
  all,
  options,
  value,
  onChange,
}: FilterProps<Value>): ReactNode {
  return (
    <div className={`field-box filter ${value ? 'set' : ''}`}>
      <Select
        aria-label={label}
        blank={all}
        options={options}
        value={value}
        onChange={(event) => onChange(event.target.value as Value | '')}
      />
    </div>
  );
}
