import type { ReactNode } from 'react';
import type { Period } from '../../../domain/calendar';
import { formatRupees } from '../../../domain/money';
import { NotLoaded } from '../../components/feedback/placeholders';
import { type Fact, Facts, Section } from '../../components/layout/section';
import { useTranslation } from '../../components/wording/use-translation';
import { useStatementTotals } from '../../store/records/statement';

export function StatementTotals({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const loaded = useStatementTotals(period);
  const totals = loaded.data;
  if (!totals) return <NotLoaded {...loaded} />;

  const ages = totals.overdueByAge.map(({ fromDays, toDays, amountPaise }): Fact => [
    toDays === null
      ? t('statement.olderThan', { days: fromDays - 1 })
      : t('statement.aged', { fromDays, toDays }),
    amountPaise > 0 && formatRupees(amountPaise),
  ]);
  return (
    <>
      <div className="card headline">
        <p className="quiet">{t('statement.received')}</p>
        <p className="amount large">{formatRupees(totals.receivedPaise)}</p>
      </div>
      <Facts
        facts={[
          [t('statement.collected'), formatRupees(totals.collectedPaise)],
          [t('home.figure.paid-outside'), formatRupees(totals.paidOutsidePaise)],
          [t('statement.due'), formatRupees(totals.duePaise)],
          [t('statement.outstanding'), formatRupees(totals.outstandingPaise)],
        ]}
      />
      {totals.overduePaise > 0 && (
        <Section
          title={t('statement.overdueToday')}
          end={<span className="amount">{formatRupees(totals.overduePaise)}</span>}
        >
          <Facts facts={ages} />
        </Section>
      )}
    </>
  );
}
