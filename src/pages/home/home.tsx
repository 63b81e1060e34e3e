import type { ReactNode } from 'react';
import type { AttentionRow } from '../../../domain/schemas/records';
import { HoldBanner } from '../../components/business/hold-banner';
import { KycBanner } from '../../components/business/kyc-banner';
import { Button } from '../../components/controls/button';
import { NotLoaded } from '../../components/feedback/placeholders';
import { FirstMandate } from '../../components/home/first-mandate';
import { Screen } from '../../components/layout/screen';
import { Section } from '../../components/layout/section';
import { lazyPart } from '../../components/lazy-part';
import { useTranslation } from '../../components/wording/use-translation';
import { refreshShown } from '../../store/cache/query-client';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useOwnBusiness } from '../../store/records/business';
import { useConfig } from '../../store/records/config';
import { useAttention, useDashboard } from '../../store/records/home';
import { NewMandateBar } from '../new-mandate/new-mandate-bar';
import { AttentionItem, attentionKey } from './attention-item';
import { HomeFigures } from './home-figures';
import { WeekAhead } from './week-ahead';

const SupportWays = lazyPart(async () => (await import('../support')).SupportWays);

/** The rest are one tap away, so that the week ahead is never pushed far down. */
const ATTENTION_ROWS_SHOWN = 3;

function NeedsAttention({ rows, hasMore }: { rows: AttentionRow[]; hasMore: boolean }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const seeAll = (
    <Button look="plain" onClick={() => open(paths.attention)}>
      {t('attention.seeAll', { number: `${rows.length}${hasMore ? '+' : ''}` })}
    </Button>
  );
  return (
    <Section title={t('attention.title')} end={rows.length > ATTENTION_ROWS_SHOWN && seeAll}>
      <ul className="card rows">
        {rows.slice(0, ATTENTION_ROWS_SHOWN).map((row) => (
          <li key={attentionKey(row)}>
            <AttentionItem row={row} />
          </li>
        ))}
      </ul>
    </Section>
  );
}

export function HomePage(): ReactNode {
  const { open } = useNavigation();
  const business = useOwnBusiness();
  const config = useConfig().data;
  const loaded = useDashboard();
  const attention = useAttention();
  const dashboard = loaded.data;
  return (
    <Screen title={business.name} onRefresh={dashboard && refreshShown} footer={<NewMandateBar />}>
      <HoldBanner business={business} config={config} />
      {business.suspended && <SupportWays />}
      <KycBanner business={business} onCorrect={() => open(paths.profile)} />
      {!dashboard && <NotLoaded {...loaded} />}
      {dashboard?.hasMandates === false && <FirstMandate />}
      {dashboard && <HomeFigures dashboard={dashboard} />}
      {attention.data?.[0] && <NeedsAttention rows={attention.data} hasMore={attention.hasMore} />}
      {dashboard?.hasMandates && <WeekAhead dashboard={dashboard} />}
    </Screen>
  );
}
