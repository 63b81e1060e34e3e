import { formatRupees } from '../../../domain/money';
import type { Payment } from '../../../domain/schemas/payments';
import { useDates } from '../../components/wording/dates';
import { namesOfPayment } from '../../components/wording/payments';
import { useTranslation } from '../../components/wording/use-translation';
import { reversePayment } from '../../store/records/payments';
import { ask, showToast } from '../overlays';

/** Asks first, since money that has gone back cannot be recalled. */
export function useRefund(): (payment: Payment) => Promise<void> {
  const { t } = useTranslation();
  const dates = useDates();
  return async (payment) => {
    const named = {
      ...namesOfPayment(dates, payment),
      refund: formatRupees(payment.refundablePaise),
    };
    const agreed = await ask({
      title: t('payment.refund.title'),
      message: t('payment.refund.text', named),
      yes: t('payment.refund.yes'),
    });
    if (!agreed) return;
    await reversePayment(payment.id, 'refund');
    showToast(t('payment.refund.done', named));
  };
}
