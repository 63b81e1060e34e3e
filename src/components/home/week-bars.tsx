import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { Dashboard } from '../../../domain/schemas/records';
import { useDates } from '../wording/dates';
import { shortAmount } from '../wording/short-amount';
import { useTranslation } from '../wording/use-translation';

export function WeekBars({ days }: { days: Dashboard['upcomingDays'] }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const highest = Math.max(1, ...days.map((day) => day.amountPaise));

  function short(paise: number): string {
    const { unit, number } = shortAmount(paise);
    return unit ? t(`home.short.${unit}`, { number }) : String(number);
  }

  return (
    <ul className="card bars" aria-label={t('home.byDay')}>
      {days.map(({ date, amountPaise }) => (
        <li key={date}>
          <span className="unseen">{`${dates.nearDay(date)}: ${formatRupees(amountPaise)}`}</span>
          <span className="bar-track" aria-hidden="true">
            {amountPaise > 0 && <b>{short(amountPaise)}</b>}
            <span
              className={amountPaise > 0 ? 'bar' : 'bar none'}
              style={{ height: `${(amountPaise / highest) * 40}px` }}
            />
          </span>
          <span aria-hidden="true">{dates.day(date, 'weekday')}</span>
          <b aria-hidden="true">{Number(date.slice(8))}</b>
        </li>
      ))}
    </ul>
  );
}
