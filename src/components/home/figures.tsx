import { chevronForward } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { Figure } from '../../../domain/figures';
import { formatRupees } from '../../../domain/money';
import type { Dashboard } from '../../../domain/schemas/records';
import { Icon } from '../controls/icon';
import { useFigureNames, valueOfFigure } from '../wording/figures';
import { useTranslation } from '../wording/use-translation';

/** Money counts on the day that it came, so a month can bring more than fell due in it, or less than nothing. */
function MonthBar({ month }: { month: Dashboard | undefined }): ReactNode {
  const parts = [month?.collectedThisMonthPaise, month?.paidOutsideThisMonthPaise].map((paise) =>
    Math.max(0, paise ?? 0),
  ) as [number, number];
  const whole = Math.max(1, month?.dueThisMonthPaise ?? 0, parts[0] + parts[1]);
  return (
    <span className="month-bar" aria-hidden="true">
      <span className="collected" style={{ width: `${(parts[0] / whole) * 100}%` }} />
      <span className="outside" style={{ width: `${(parts[1] / whole) * 100}%` }} />
    </span>
  );
}

interface FiguresProps {
  dashboard: Dashboard;
  /** YYYY-MM: the month that is shown. */
  month: string;
  /** Its figures, once they have been read. */
  ofMonth: Dashboard | undefined;
  monthPicker: ReactNode;
  onOpen: (figure: Figure) => void;
}

export function Figures({
  dashboard,
  month,
  ofMonth,
  monthPicker,
  onOpen,
}: FiguresProps): ReactNode {
  const { t } = useTranslation();
  const nameOf = useFigureNames(month, dashboard.today);

  function drawFigure(
    figure: Figure,
    source: Dashboard | undefined,
    isBad = false,
    note?: ReactNode,
  ): ReactNode {
    return (
      <button type="button" className={`figure ${figure}`} onClick={() => onOpen(figure)}>
        <span className="figure-name">
          {nameOf(figure)}
          <Icon icon={chevronForward} />
        </span>
        <span className={`amount ${isBad ? 'text-bad' : ''}`}>
          {source ? valueOfFigure(figure, source) : '…'}
        </span>
        {note}
      </button>
    );
  }

  const due = ofMonth && t('home.ofDue', { amount: formatRupees(ofMonth.dueThisMonthPaise) });
  return (
    <section className="figures" aria-label={t('home.figures')}>
      {monthPicker}
      {drawFigure(
        'collected',
        ofMonth,
        false,
        <>
          <span>{due}</span>
          <MonthBar month={ofMonth} />
        </>,
      )}
      {drawFigure('paid-outside', ofMonth)}
      <div className="figure-tiles">
        {drawFigure('expected', dashboard)}
        {drawFigure('failed', ofMonth, (ofMonth?.failedThisMonthPaise ?? 0) > 0)}
        {drawFigure('active', dashboard)}
        {drawFigure('overdue', dashboard, dashboard.overduePaise > 0)}
      </div>
      {dashboard.withBankDebits > 0 && drawFigure('with-bank', dashboard)}
    </section>
  );
}
