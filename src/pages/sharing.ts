import { formatRupees } from '../../domain/money';
import type { Payment } from '../../domain/schemas/payments';
import type { Mandate } from '../../domain/schemas/records';
import { useDates } from '../components/wording/dates';
import { receiptOf } from '../components/wording/payments';
import { amountOf, dotted, roomOf, subjectOf } from '../components/wording/phrases';
import { useTranslation } from '../components/wording/use-translation';
import { copyText, shareText } from '../store/device/share';
import { showToast } from './overlays';
import { useOwnBusiness } from '../store/records/business';

interface Sharing {
  shareLink: (mandate: Mandate) => Promise<void>;
  copyLink: (link: string) => Promise<void>;
  shareReceipt: (payment: Payment) => Promise<void>;
  shareReminder: (text: string) => Promise<void>;
}

/** The messages that a merchant sends to a customer, in the merchant's language. */
export function useSharing(): Sharing {
  const { t } = useTranslation();
  const dates = useDates();
  const { name: business } = useOwnBusiness();

  async function share(title: string, text: string): Promise<void> {
    const outcome = await shareText({ title, text });
    if (outcome === 'copied') showToast(t('share.copied'));
    if (outcome === 'failed') showToast(t('share.failed'));
  }

  function termsOf(mandate: Mandate): string {
    const terms = t(`share.terms.${mandate.frequency === 'one_time' ? 'once' : 'repeated'}`, {
      amount: amountOf(t, mandate),
      times: mandate.periodCount,
      frequency: t(`every.${mandate.frequency}`),
      start: dates.day(mandate.startDate),
    });
    const lastPaise = mandate.lastAmountPaise;
    const last = lastPaise ? t('share.last', { amount: formatRupees(lastPaise) }) : null;
    const besides = dotted(last, roomOf(t, mandate));
    return besides ? `${terms} (${besides})` : terms;
  }

  return {
    shareLink: (mandate) =>
      share(
        t('share.linkTitle'),
        t('share.link', {
          customer: mandate.customerName,
          business,
          subject: subjectOf(t, mandate),
          terms: termsOf(mandate),
          deadline: dates.moment(mandate.approveBy ?? mandate.updatedAt),
          link: mandate.authUrl,
        }),
      ),
    shareReminder: (text) => share(t('remind.action'), text),
    copyLink: async (link) =>
      showToast((await copyText(link)) ? t('share.linkCopied') : t('share.failed')),
    shareReceipt: (payment) =>
      share(t('share.receiptTitle'), receiptOf(t, dates, payment, business)),
  };
}
