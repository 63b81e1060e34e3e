import type {
  Language,
  PaymentKind,
  PaymentMethod,
  StoredDebitStatus,
} from '../../domain/vocabulary';

type Wording = Record<Language, string>;

export const HEADINGS = {
  scheduledDate: { en: 'Due date', hi: 'देय तारीख' },
  settledDate: { en: 'Collected on', hi: 'वसूली की तारीख' },
  receivedOn: { en: 'Received on', hi: 'मिलने की तारीख' },
  customer: { en: 'Customer', hi: 'ग्राहक' },
  mobile: { en: 'Mobile', hi: 'मोबाइल' },
  label: { en: 'Label', hi: 'लेबल' },
  purpose: { en: 'Purpose', hi: 'किस लिए' },
  kind: { en: 'Entry', hi: 'एंट्री' },
  rail: { en: 'Method', hi: 'तरीका' },
  sequenceNo: { en: 'Debit no.', hi: 'किस्त नंबर' },
  firstDue: { en: 'First due date', hi: 'पहली देय तारीख' },
  bills: { en: 'Bills', hi: 'बिल' },
  debits: { en: 'Debits', hi: 'किस्तें' },
  amount: { en: 'Amount (₹)', hi: 'रकम (₹)' },
  collected: { en: 'Collected in period (₹)', hi: 'इस अवधि में वसूली (₹)' },
  failed: { en: 'Failed (₹)', hi: 'असफल (₹)' },
  paidOutside: { en: 'Paid outside (₹)', hi: 'अलग से मिला (₹)' },
  since: { en: 'Overdue since', hi: 'कब से बकाया' },
  overdue: { en: 'Overdue (₹)', hi: 'बकाया (₹)' },
  status: { en: 'Status', hi: 'स्थिति' },
  reference: { en: 'Reference', hi: 'रेफ़रेंस' },
  reason: { en: 'Reason', hi: 'कारण' },
  note: { en: 'Note', hi: 'नोट' },
} satisfies Record<string, Wording>;

export const SUMMARY_WORDS = {
  summary: { en: 'Summary', hi: 'सारांश' },
  payments: { en: 'Payments', hi: 'भुगतान' },
  dues: { en: 'Dues by age', hi: 'कितना पुराना बकाया' },
  from: { en: 'From', hi: 'कब से' },
  to: { en: 'To', hi: 'कब तक' },
  collected: {
    en: 'Collected, less chargebacks and refunds (₹)',
    hi: 'वसूली, चार्जबैक और रिफ़ंड घटाकर (₹)',
  },
  paidOutside: HEADINGS.paidOutside,
  received: { en: 'Received in all (₹)', hi: 'कुल मिला (₹)' },
  due: { en: 'Due in the period (₹)', hi: 'इस अवधि में देय (₹)' },
  outstanding: { en: 'Of that, not yet paid (₹)', hi: 'उसमें से अभी बाकी (₹)' },
  failed: { en: 'Of that, failed (₹)', hi: 'उसमें से असफल (₹)' },
  today: { en: 'Overdue as on', hi: 'इस तारीख को बकाया' },
  overdue: { en: 'Overdue in all (₹)', hi: 'कुल बकाया (₹)' },
} satisfies Record<string, Wording>;

export function ageWords(
  { fromDays, toDays }: { fromDays: number; toDays: number | null },
  language: Language,
): string {
  const words: Wording = toDays
    ? { en: `${fromDays} to ${toDays} days (₹)`, hi: `${fromDays} से ${toDays} दिन (₹)` }
    : { en: `Over ${fromDays - 1} days (₹)`, hi: `${fromDays - 1} दिन से ज़्यादा (₹)` };
  return words[language];
}

export const KIND_WORDS: Record<PaymentKind, Wording> = {
  autopay: { en: 'Autopay', hi: 'ऑटोपे' },
  pay_link: { en: 'Pay link', hi: 'पेमेंट लिंक' },
  paid_outside: { en: 'Paid outside', hi: 'अलग से मिला' },
  waived: { en: 'Waived', hi: 'माफ़ किया' },
  carried_over: { en: 'Moved to a new mandate', hi: 'नए मैंडेट में शामिल' },
  undo: { en: 'Undone', hi: 'वापस लिया' },
  chargeback: { en: 'Chargeback', hi: 'चार्जबैक' },
  chargeback_won: { en: 'Chargeback won', hi: 'चार्जबैक रद्द' },
  refund: { en: 'Refund', hi: 'रिफ़ंड' },
};

export const METHOD_WORDS: Record<PaymentMethod, Wording> = {
  cash: { en: 'Cash', hi: 'नकद' },
  upi: { en: 'UPI', hi: 'UPI' },
  bank: { en: 'Bank transfer', hi: 'बैंक ट्रांसफ़र' },
  cheque: { en: 'Cheque', hi: 'चेक' },
};

export const STATUS_WORDS: Record<StoredDebitStatus | 'paid_outside' | 'carried_over', Wording> = {
  scheduled: { en: 'Scheduled', hi: 'तय है' },
  notified: { en: 'Notice sent', hi: 'सूचना भेजी' },
  processing: { en: 'With the bank', hi: 'बैंक के पास' },
  succeeded: { en: 'Collected', hi: 'वसूल हुआ' },
  failed: { en: 'Failed', hi: 'असफल' },
  skipped: { en: 'Skipped', hi: 'छोड़ी गई' },
  removed: { en: 'Mandate ended', hi: 'मैंडेट बंद है' },
  paid_outside: KIND_WORDS.paid_outside,
  carried_over: KIND_WORDS.carried_over,
};
