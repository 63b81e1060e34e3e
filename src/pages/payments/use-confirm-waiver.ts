import type { WriteOffScope } from '../../../domain/schemas/payment-requests';
import { useTranslation } from '../../components/wording/use-translation';
import { completesIfWaived, type PaymentTarget } from '../../store/records/payments';
import { ask } from '../overlays';

type ConfirmWaiver = (scope: WriteOffScope, amount: string) => Promise<boolean>;

/** Where the last debit was paid ahead, a Skip or a write-off of the rest completes the mandate. */
export function useConfirmWaiver(target: PaymentTarget, name: string): ConfirmWaiver {
  const { t } = useTranslation();
  return async (scope, amount) =>
    !(await completesIfWaived(target, scope)) ||
    ask({
      title: t('dues.completes.title'),
      message: t('dues.completes.text', { name, amount }),
      yes: t('dues.completes.yes'),
      destructive: true,
    });
}
