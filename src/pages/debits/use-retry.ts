import type { Debit } from '../../../domain/schemas/records';
import { useDates } from '../../components/wording/dates';
import { namesOfDebit, paragraphs } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { ask, showToast } from '../overlays';
import { actOnDebit } from '../../store/records/debits';

/** Asks first, since the notice goes out at once and cannot be called back. */
export function useRetry(): (debit: Debit) => Promise<void> {
  const { t } = useTranslation();
  const dates = useDates();
  return async (debit) => {
    const agreed = await ask({
      title: t('debit.confirm.retry.title'),
      message: paragraphs(
        t('debit.confirm.retry.text', namesOfDebit(dates, debit)),
        debit.rail === 'enach' && t('debit.confirm.retry.enach'),
      ),
      yes: t('debit.confirm.retry.yes'),
    });
    if (!agreed) return;
    const { nextAttemptAt } = await actOnDebit(debit.id, 'retry');
    showToast(
      nextAttemptAt
        ? t('debit.retryAt', { time: dates.moment(nextAttemptAt) })
        : t('cause.retry_booked'),
    );
  };
}
