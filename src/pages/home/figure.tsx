import { checkmarkCircleOutline, walletOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { Figure } from '../../../domain/figures';
import { formatRupees } from '../../../domain/money';
import type { Dashboard } from '../../../domain/schemas/records';
import { Empty } from '../../components/feedback/placeholders';
import { Screen } from '../../components/layout/screen';
import { WaitingScreen } from '../../components/layout/waiting-screen';
import { useDates } from '../../components/wording/dates';
import { useFigureNames, valueOfFigure } from '../../components/wording/figures';
import { useTranslation } from '../../components/wording/use-translation';
import { refreshShown } from '../../store/cache/query-client';
import type { List } from '../../store/cache/use-list';
import { useNavigation } from '../../store/navigation/use-navigation';
import { onlyOverdue, useFigureList } from '../../store/records/figures';
import { useDashboard } from '../../store/records/home';
import { CustomerList } from '../customers/customer-list';
import { DebitList } from '../debits/debit-list';
import { MandateRows } from '../mandates/mandate-list';
import { PaymentList } from '../payments/payment-list';

interface FigureProps {
  figure: Figure;
  dashboard: Dashboard;
}

function Rows({ figure, dashboard, label }: FigureProps & { label: string }): ReactNode {
  const { t } = useTranslation();
  // Each figure's list holds its own kind of record.
  const list: List<never> = useFigureList(figure, dashboard.month);
  const icon = figure === 'failed' || figure === 'overdue' ? checkmarkCircleOutline : walletOutline;
  const empty = <Empty icon={icon} title={t(`home.none.${figure}`)} />;
  if (figure === 'active') return <MandateRows list={list} empty={empty} />;
  if (figure === 'overdue') return <CustomerList list={onlyOverdue(list)} empty={empty} />;
  if (figure === 'collected' || figure === 'paid-outside') {
    return <PaymentList withName label={label} list={list} empty={empty} />;
  }
  return <DebitList label={label} list={list} empty={empty} asAsked={figure !== 'failed'} />;
}

function Total({ figure, dashboard }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const isOfMonth = figure === 'collected' || figure === 'paid-outside' || figure === 'failed';
  const notes: Partial<Record<Figure, string>> = {
    expected: t('home.received', { amount: formatRupees(dashboard.todayReceivedPaise) }),
    collected: t('home.unpaid', {
      due: formatRupees(dashboard.dueThisMonthPaise),
      unpaid: formatRupees(dashboard.outstandingThisMonthPaise),
    }),
    'with-bank': t('home.bankNote'),
  };
  return (
    <div className="card headline">
      <p className="quiet">
        {isOfMonth ? dates.day(`${dashboard.month}-01`, 'month') : dates.day(dashboard.today)}
      </p>
      <p className="amount large">{valueOfFigure(figure, dashboard)}</p>
      {notes[figure] && <p className="quiet">{notes[figure]}</p>}
    </div>
  );
}

function FigureScreen({ figure, dashboard }: FigureProps): ReactNode {
  const { back } = useNavigation();
  const title = useFigureNames(dashboard.month, dashboard.today)(figure);
  return (
    <Screen title={title} onBack={back} onRefresh={refreshShown}>
      <Total figure={figure} dashboard={dashboard} />
      <Rows figure={figure} dashboard={dashboard} label={title} />
    </Screen>
  );
}

/** One of Home's figures, over the rows that add up to it. `month` is YYYY-MM, for an earlier one. */
export function FigurePage({ figure, month }: { figure: Figure; month?: string }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation();
  const dashboard = useDashboard(month);
  if (dashboard.data) return <FigureScreen figure={figure} dashboard={dashboard.data} />;
  const title = month ? t('home.figures') : t(`home.figure.${figure}`);
  return <WaitingScreen title={title} onBack={back} awaited={dashboard} />;
}
