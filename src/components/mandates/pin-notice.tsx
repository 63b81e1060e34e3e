import type { ReactNode } from 'react';
import { formatRupees, UPI_PIN_THRESHOLD_PAISE } from '../../../domain/money';
import { Notice } from '../feedback/notice';
import { useTranslation } from '../wording/use-translation';

export function PinNotice({ action }: { action?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="waiting" action={action}>
      {t('newMandate.pinHint', { limit: formatRupees(UPI_PIN_THRESHOLD_PAISE) })}
    </Notice>
  );
}
