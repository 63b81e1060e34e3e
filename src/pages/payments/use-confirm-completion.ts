import { formatRupees } from '../../../domain/money';
import { useAppStatus } from '../../components/app-status';
import { useDates } from '../../components/wording/dates';
import { useTranslation } from '../../components/wording/use-translation';
import { type PaymentTarget, readPayableDues } from '../../store/records/payments';
import { ask } from '../overlays';

type ConfirmCompletion = (amountPaise: number, receivedOn?: string | null) => Promise<boolean>;

/** A payment that completes a mandate asks first: Undo brings back its dues, but not the mandate. */
export function useConfirmCompletion(target: PaymentTarget, name: string): ConfirmCompletion {
  const { t } = useTranslation();
  const dates = useDates();
  const { today } = useAppStatus();
  return async (amountPaise, receivedOn) => {
    const { completesMandates: count } = await readPayableDues(target, amountPaise);
    if (count === 0) return true;
    const day = receivedOn ?? today;
    const date = day ? dates.day(day) : t('common.today');
    return ask({
      title: t('record.completes.title', { count }),
      message: t('record.completes.text', { name, amount: formatRupees(amountPaise), date }),
      yes: t('record.completes.yes'),
    });
  };
}
