import type {
  DebitStatus,
  FailureReason,
  Language,
  Purpose,
  RailName,
  SkipReason,
} from '../../../domain/vocabulary';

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

export const PURPOSE_WORDS: Record<Purpose, Wording> = {
  emi_credit: { en: 'EMI or credit', hi: 'किस्त या उधार' },
  subscription: { en: 'Subscription', hi: 'सदस्यता' },
  rent_maintenance: { en: 'Rent or maintenance', hi: 'किराया या मेंटेनेंस' },
  loan: { en: 'Loan', hi: 'लोन' },
  deposit_advance: { en: 'Deposit or advance', hi: 'जमा या एडवांस' },
  other: { en: 'Other', hi: 'अन्य' },
};

export const RAIL_WORDS: Record<RailName, Wording> = {
  upi: { en: 'UPI Autopay', hi: 'UPI ऑटोपे' },
  enach: { en: 'eNACH', hi: 'eNACH' },
};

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

export const REASON_WORDS: Record<FailureReason | SkipReason, Wording> = {
  insufficient_funds: { en: 'Low balance', hi: 'खाते में पैसे कम थे' },
  bank_unavailable: { en: 'Bank was not available', hi: 'बैंक की सेवा बंद थी' },
  limit_exceeded: { en: "Above the account's limit", hi: 'खाते की सीमा से ज़्यादा' },
  payer_declined: { en: 'Customer declined', hi: 'ग्राहक ने मना किया' },
  account_closed: { en: 'Account closed', hi: 'खाता बंद है' },
  mandate_inactive: { en: 'Mandate not active at the bank', hi: 'बैंक में मैंडेट चालू नहीं है' },
  notice_refused: { en: 'Notice could not be sent', hi: 'सूचना नहीं जा सकी' },
  missed: { en: 'Could not run on its date', hi: 'तय तारीख पर नहीं कट सकी' },
  other: { en: 'Refused by the bank', hi: 'बैंक ने मना किया' },
  paused: { en: 'Mandate was paused', hi: 'मैंडेट रुका हुआ था' },
  skipped_by_merchant: { en: 'Skipped by the business', hi: 'व्यापारी ने छोड़ी' },
  paid_outside: { en: 'Cash, cheque or transfer', hi: 'नकद, चेक या ट्रांसफ़र' },
};
