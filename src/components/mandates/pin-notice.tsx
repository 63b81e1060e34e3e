import type { ReactNode } from 'react';
import { formatRupees, UPI_PIN_THRESHOLD_PAISE } from '../../../domain/money';
import { useTranslation } from '../../store/language/use-translation';
import { Notice } from '../feedback/notice';

export function PinNotice({ action }: { action?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="waiting" action={action}>
      {t('newMandate.pinHint', { limit: formatRupees(UPI_PIN_THRESHOLD_PAISE) })}
    </Notice>
  );
}
