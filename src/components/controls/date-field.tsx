import type { ReactNode } from 'react';
import { day as dayRule } from '../../../domain/schemas/fields';
import { useDates } from '../wording/dates';
import { TextField, type TextFieldProps } from './fields';

interface DateFieldProps extends TextFieldProps {
  /** What the field holds now. */
  day: string | null | undefined;
  /** What it says while it holds no date. */
  blankAs?: string;
  /** In half a line there is no room for the weekday. */
  short?: boolean;
}

/** Spells the date out, because the browser's own field may show the month first. */
export function DateField({ day, blankAs, short, ...props }: DateFieldProps): ReactNode {
  const dates = useDates();
  const { data } = dayRule.safeParse(day);
  return (
    <TextField
      {...props}
      type="date"
      shownAs={data ? dates.day(data, short ? 'date' : 'fullDate') : blankAs}
    />
  );
}
