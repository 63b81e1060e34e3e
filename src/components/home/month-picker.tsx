import type { ReactNode } from 'react';
import type { Day } from '../../../domain/calendar';
import { Select } from '../controls/fields';
import { useDates } from '../wording/dates';
import { useTranslation } from '../wording/use-translation';

interface MonthPickerProps {
  /** The first day of each. */
  months: Day[];
  /** YYYY-MM. */
  value: string;
  onChange: (month: string) => void;
}

export function MonthPicker({ months, value, onChange }: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <div className="month-picker">
      <Select
        aria-label={t('home.month')}
        options={months.map((day) => ({
          value: day.slice(0, 7),
          label: dates.day(day, 'shortMonth'),
        }))}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
    </div>
  );
}
