import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { ChangePreview } from '../../../domain/schemas/term-changes';
import { useDates } from '../wording/dates';
import { nameDebit } from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';

const SHOWN_FIRST = 2;

type Changed = ChangePreview['debits'][number];

function Line({ debit }: { debit: Changed }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { oldPaise, newPaise, oldDate, newDate, runDate } = debit;
  const before = newDate === oldDate ? formatRupees(oldPaise) : dates.day(oldDate);
  const isChanged = newDate !== oldDate || newPaise !== oldPaise;
  return (
    <li className="row">
      <span className="grow lines">
        <span>{dates.day(newDate)}</span>
        <span className="quiet">
          {isChanged
            ? t('change.was', { debit: nameDebit(t, debit), before })
            : nameDebit(t, debit)}
        </span>
        {runDate && runDate > newDate && (
          <span className="quiet">{t('change.runsOn', { date: dates.day(runDate) })}</span>
        )}
      </span>
      <b>{formatRupees(newPaise)}</b>
    </li>
  );
}

/** The first debits that a change applies to, and the last, which may differ from the rest. */
export function ChangedDebits({ debits }: { debits: Changed[] }): ReactNode {
  const { t } = useTranslation();
  const between = debits.length - SHOWN_FIRST - 1;
  const lines = (some: Changed[]): ReactNode =>
    some.map((debit) => <Line key={debit.id} debit={debit} />);
  if (debits.length === 0) return null;
  return (
    <ul className="card rows" aria-label={t('change.result')}>
      {lines(between > 1 ? debits.slice(0, SHOWN_FIRST) : debits)}
      {between > 1 && <li className="row quiet">{t('change.between', { number: between })}</li>}
      {between > 1 && lines(debits.slice(-1))}
    </ul>
  );
}
