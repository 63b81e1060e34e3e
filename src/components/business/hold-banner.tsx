import type { ReactNode } from 'react';
import type { Business, SteadyConfig } from '../../../domain/schemas/accounts';
import { Notice } from '../feedback/notice';
import { useDates } from '../wording/dates';
import { useTranslation } from '../wording/use-translation';

interface HoldBannerProps {
  business: Business;
  config: SteadyConfig | undefined;
}

/** That collection is on hold, and after a restore, from when the merchant's entries are lost. */
export function HoldBanner({ business, config }: HoldBannerProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const check = config?.restoredTo && t('hold.check', { time: dates.moment(config.restoredTo) });

  if (business.suspended || config?.collectionHeld) {
    return (
      <Notice tone="bad" title={t('hold.title')}>
        {business.suspended ? t('hold.suspended') : t('hold.everyone')} {check}
      </Notice>
    );
  }
  if (!check) return null;
  return (
    <Notice tone="waiting" title={t('hold.checkTitle')}>
      {check} {t('hold.retry')}
    </Notice>
  );
}
