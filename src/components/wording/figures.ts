import type { Day } from '../../../domain/calendar';
import type { Figure } from '../../../domain/figures';
import { formatRupees } from '../../../domain/money';
import type { Dashboard } from '../../../domain/schemas/records';
import { useDates } from './dates';
import { useTranslation } from './use-translation';

const FIELDS = {
  collected: 'collectedThisMonthPaise',
  'paid-outside': 'paidOutsideThisMonthPaise',
  expected: 'todayExpectedPaise',
  failed: 'failedThisMonthPaise',
  active: 'activeMandates',
  overdue: 'overduePaise',
  'with-bank': 'withBankPaise',
} as const satisfies Record<Figure, keyof Dashboard>;

export function valueOfFigure(figure: Figure, dashboard: Dashboard): string {
  const value = dashboard[FIELDS[figure]];
  return figure === 'active' ? value.toLocaleString('en-IN') : formatRupees(value);
}

/** `month` is YYYY-MM. */
export function useFigureNames(month: string, today: Day): (figure: Figure) => string {
  const { t } = useTranslation();
  const dates = useDates();
  return (figure) =>
    (figure === 'collected' || figure === 'failed') && !today.startsWith(month)
      ? t(`home.earlier.${figure}`, { month: dates.day(`${month}-01`, 'shortMonth') })
      : t(`home.figure.${figure}`);
}
