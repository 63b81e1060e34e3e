import { sumOutstanding } from '../../../domain/allocation';
import { formatRupees } from '../../../domain/money';
import type { AttentionRow, Debit } from '../../../domain/schemas/records';
import { useDates } from '../../components/wording/dates';
import { paragraphs } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { actOnDebit } from '../../store/records/debits';
import { readRetriable } from '../../store/records/home';
import { useRetry } from '../debits/use-retry';
import { ask, showToast } from '../overlays';

/** Retries every debit that a row of Needs attention stands for, after one question. */
export function useRetryRow(): (row: AttentionRow, last: Debit) => Promise<void> {
  const { t } = useTranslation();
  const dates = useDates();
  const retry = useRetry();
  return async (row, last) => {
    const debits = row.failedDebits > 1 ? await readRetriable(row.mandateId) : [];
    if (debits.length <= 1) return retry(debits[0] ?? last);

    const totalPaise = sumOutstanding(debits);
    const restPaise = row.amountPaise - totalPaise;
    const named = {
      name: row.customerName,
      amount: formatRupees(totalPaise),
      dates: debits.map(({ scheduledDate }) => dates.day(scheduledDate, 'dayAndMonth')).join(', '),
    };
    const agreed = await ask({
      title: t('attention.retryAll.title', { number: debits.length }),
      message: paragraphs(
        t('attention.retryAll.text', named),
        restPaise > 0 && t('attention.retryAll.rest', { amount: formatRupees(restPaise) }),
        last.rail === 'enach' && t('debit.confirm.retry.enach'),
      ),
      yes: t('attention.retryAll.yes'),
    });
    if (!agreed) return;
    for (const { id } of debits) await actOnDebit(id, 'retry');
    showToast(t('attention.retryAll.done', named));
  };
}
