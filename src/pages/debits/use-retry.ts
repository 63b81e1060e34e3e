import { useTranslation } from 'react-i18next';
import type { Debit } from '../../../domain/schemas/records';
import { useDates } from '../../components/wording/dates';
import { ask, showToast } from '../overlays';
import { actOnDebit } from '../../store/records/debits';

/** Books a retry and says when it will run. On eNACH it warns first: a return costs the payer. */
export function useRetry(): (debit: Debit) => Promise<void> {
  const { t } = useTranslation();
  const dates = useDates();
  return async ({ id, rail }) => {
    const warning = {
      title: t('debit.enachRetry.title'),
      message: t('debit.enachRetry.text'),
      yes: t('debit.enachRetry.yes'),
    };
    if (rail === 'enach' && !(await ask(warning))) return;
    const { nextAttemptAt } = await actOnDebit(id, 'retry');
    showToast(
      nextAttemptAt
        ? t('debit.retryAt', { time: dates.moment(nextAttemptAt) })
        : t('cause.retry_booked'),
    );
  };
}
