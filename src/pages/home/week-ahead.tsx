import type { ReactNode } from 'react';
import { formatRupees, sumPaise } from '../../../domain/money';
import type { Dashboard } from '../../../domain/schemas/records';
import { DebitRow } from '../../components/debits/debit-row';
import { WeekBars } from '../../components/home/week-bars';
import { Section } from '../../components/layout/section';
import { lazyPart } from '../../components/lazy-part';
import { useTranslation } from '../../components/wording/use-translation';
import { afterDrawing } from '../../store/device/after-drawing';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';

const Upcoming = lazyPart(async () => {
  await afterDrawing();
  return (await import('./upcoming')).Upcoming;
}, FirstRows);

/** As many as a tall phone has room for under the figures. */
const FIRST_ROWS = 3;

/** Shown with the figures, until the whole list and its virtualiser have come. */
function FirstRows({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { open } = useNavigation();
  return (
    <div className="card rows">
      {dashboard.upcoming.slice(0, FIRST_ROWS).map((debit) => (
        <DebitRow key={debit.id} debit={debit} onOpen={() => open(paths.debit(debit.id))} />
      ))}
    </div>
  );
}

export function WeekAhead({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const totalPaise = sumPaise(dashboard.upcomingDays);
  return (
    <Section
      title={t('home.weekAhead')}
      end={totalPaise > 0 && <span className="amount">{formatRupees(totalPaise)}</span>}
    >
      {totalPaise > 0 && <WeekBars days={dashboard.upcomingDays} />}
      {dashboard.upcoming.length === 0 ? (
        <p className="card padded quiet">{t('home.noUpcoming')}</p>
      ) : (
        <Upcoming dashboard={dashboard} />
      )}
    </Section>
  );
}
