import type { DebitStatus, Language } from '../../../domain/vocabulary';

type Wording = Record<Language, string>;

export const HEADINGS = {
  scheduledDate: { en: 'Due date', hi: 'देय तारीख' },
  settledDate: { en: 'Collected on', hi: 'वसूली की तारीख' },
  customer: { en: 'Customer', hi: 'ग्राहक' },
  mobile: { en: 'Mobile', hi: 'मोबाइल' },
  label: { en: 'Label', hi: 'लेबल' },
  purpose: { en: 'Purpose', hi: 'किस लिए' },
  rail: { en: 'Method', hi: 'तरीका' },
  sequenceNo: { en: 'Debit no.', hi: 'किस्त नंबर' },
  amount: { en: 'Amount (₹)', hi: 'रकम (₹)' },
  collected: { en: 'Collected in period (₹)', hi: 'इस अवधि में वसूली (₹)' },
  failed: { en: 'Failed (₹)', hi: 'असफल (₹)' },
  paidOutside: { en: 'Paid outside (₹)', hi: 'अलग से मिला (₹)' },
  status: { en: 'Status', hi: 'स्थिति' },
  reference: { en: 'Reference', hi: 'रेफ़रेंस' },
  reason: { en: 'Reason', hi: 'कारण' },
} satisfies Record<string, Wording>;

export const STATUS_WORDS: Record<DebitStatus | 'paid_outside' | 'carried_over', Wording> = {
  scheduled: { en: 'Scheduled', hi: 'तय है' },
  notified: { en: 'Notice sent', hi: 'सूचना भेजी' },
  processing: { en: 'With the bank', hi: 'बैंक के पास' },
  succeeded: { en: 'Collected', hi: 'वसूल हुआ' },
  failed: { en: 'Failed', hi: 'असफल' },
  skipped: { en: 'Skipped', hi: 'छोड़ी गई' },
  paid_outside: { en: 'Paid outside', hi: 'अलग से मिला' },
  carried_over: { en: 'Failed; moved to a new mandate', hi: 'असफल; नए मैंडेट में शामिल' },
};
