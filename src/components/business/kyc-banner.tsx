import type { ReactNode } from 'react';
import type { Business } from '../../../domain/schemas/accounts';
import { Button } from '../controls/button';
import { Notice } from '../feedback/notice';
import { useTranslation } from '../wording/use-translation';

interface KycBannerProps {
  business: Business;
  onCorrect?: () => void;
}

export function KycBanner({ business, onCorrect }: KycBannerProps): ReactNode {
  const { t } = useTranslation();
  if (business.status === 'active') return null;
  if (business.status === 'kyc_pending') {
    return (
      <Notice tone="waiting" title={t('kyc.pending')}>
        {t('problems.kyc_not_approved')}
      </Notice>
    );
  }
  return (
    <Notice
      tone="bad"
      title={t('kyc.rejected')}
      action={
        onCorrect && (
          <Button look="plain" onClick={onCorrect}>
            {t('kyc.correct')}
          </Button>
        )
      }
    >
      {business.rejectionReason ?? t('kyc.noReason')}
    </Notice>
  );
}
