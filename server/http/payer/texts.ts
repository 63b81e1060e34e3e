import type { Frequency, Language } from '../../../domain/vocabulary';
import { WORDS } from '../../../domain/words/words';
import type { OfferState } from './offer';

/** What the page can say in place of an offer. */
export type Notice = Exclude<OfferState, 'waiting'> | 'unknown' | 'broken';
/** Why a tap gave no request. The offer stays on the page. */
export type Hitch = 'provider_down' | 'too_many_taps';

const en = {
  title: 'Approve UPI Autopay',
  ownName: 'English',
  asks: 'asks you to approve UPI Autopay',
  upTo: 'Up to',
  frequency: {
    one_time: 'once',
    daily: 'every day',
    weekly: 'every week',
    monthly: 'every month',
    quarterly: 'every three months',
    half_yearly: 'every six months',
    yearly: 'every year',
  } satisfies Record<Frequency, string>,
  purpose: WORDS.en.purpose,
  reason: 'For',
  payments: 'Payments',
  mostPayments: 'Payments, at most',
  paymentDate: 'Payment date',
  firstPayment: 'First payment',
  lastPayment: 'Last payment',
  starts: 'Starts',
  total: 'Total',
  validUntil: 'Valid until',
  check: (amount: string) => `${amount} is taken now to check your account, and refunded.`,
  rights: 'You get a notice before each payment, and can cancel at any time in your UPI app.',
  pin: (amount: string) => `Each payment above ${amount} asks for your UPI PIN.`,
  approve: 'Approve with UPI',
  atBank: 'Approve at your bank',
  openApp: 'Open UPI app',
  pickApp: 'Choose your UPI app',
  openNamed: (app: string) => `Open ${app}`,
  namedHint: 'Enter your PIN there, then come back to this page.',
  openHint: 'Choose your UPI app and enter your PIN.',
  scanHint: 'Scan this with any UPI app and enter your PIN.',
  qr: 'UPI QR code',
  useQr: 'Show a QR code',
  lasts: (time: string) => `This request works until ${time}.`,
  again: 'Get a new request',
  sandbox: 'Sandbox: no real money moves.',
  sandboxHint: 'Answer as the payer would.',
  sandboxApprove: 'Approve',
  sandboxDecline: 'Decline',
  hitch: {
    provider_down: 'UPI could not be reached. Nothing was taken. Try again in a minute.',
    too_many_taps: 'Too many tries. Wait a few minutes, then try again.',
  } satisfies Record<Hitch, string>,
  notice: {
    approved: [
      'Autopay approved',
      'You get a notice before each payment. You can close this page.',
    ],
    lapsed: ['This link has expired', 'Nothing was set up. Ask for a new link.'],
    declined: ['Autopay declined', 'Nothing was set up. Ask for a new link if you want one.'],
    cancelled: ['Autopay cancelled', 'No new payments will be started.'],
    finished: ['This autopay has ended', 'No new payments will be started.'],
    unknown: [
      'This link is not valid',
      'Check that you have the whole link, or ask for a new one.',
    ],
    broken: ['This page could not be opened', 'Nothing was taken. Try again in a minute.'],
  } satisfies Record<Notice, [string, string]>,
};

export type Texts = typeof en;

const hi: Texts = {
  title: 'UPI ऑटोपे मंज़ूर करें',
  ownName: 'हिन्दी',
  asks: 'ने UPI ऑटोपे के लिए आपकी मंज़ूरी माँगी है',
  upTo: 'अधिकतम',
  frequency: {
    one_time: 'एक बार',
    daily: 'हर दिन',
    weekly: 'हर हफ़्ते',
    monthly: 'हर महीने',
    quarterly: 'हर तीन महीने',
    half_yearly: 'हर छह महीने',
    yearly: 'हर साल',
  },
  purpose: WORDS.hi.purpose,
  reason: 'किसलिए',
  payments: 'किस्तें',
  mostPayments: 'अधिकतम किस्तें',
  paymentDate: 'भुगतान की तारीख़',
  firstPayment: 'पहली किस्त',
  lastPayment: 'आख़िरी किस्त',
  starts: 'शुरुआत',
  total: 'कुल',
  validUntil: 'कब तक मान्य',
  check: (amount) => `खाते की जाँच के लिए अभी ${amount} कटेंगे, जो वापस मिल जाएँगे।`,
  rights: 'हर भुगतान से पहले आपको सूचना मिलेगी। आप अपने UPI ऐप में इसे कभी भी रद्द कर सकते हैं।',
  pin: (amount) => `${amount} से ऊपर के हर भुगतान पर आपका UPI पिन माँगा जाएगा।`,
  approve: 'UPI से मंज़ूर करें',
  atBank: 'अपने बैंक में मंज़ूर करें',
  openApp: 'UPI ऐप खोलें',
  pickApp: 'अपना UPI ऐप चुनें',
  openNamed: (app) => `${app} खोलें`,
  namedHint: 'वहाँ पिन डालें, फिर इस पेज पर लौटें।',
  openHint: 'अपना UPI ऐप चुनें और पिन डालें।',
  scanHint: 'इसे किसी भी UPI ऐप से स्कैन करें और पिन डालें।',
  qr: 'UPI QR कोड',
  useQr: 'QR कोड दिखाएँ',
  lasts: (time) => `यह अनुरोध ${time} तक चलेगा।`,
  again: 'नया अनुरोध लें',
  sandbox: 'सैंडबॉक्स: असली पैसा नहीं कटता।',
  sandboxHint: 'ग्राहक की तरह जवाब दें।',
  sandboxApprove: 'मंज़ूर करें',
  sandboxDecline: 'मना करें',
  hitch: {
    provider_down: 'UPI से संपर्क नहीं हो सका। कोई पैसा नहीं कटा। एक मिनट बाद फिर कोशिश करें।',
    too_many_taps: 'बहुत बार कोशिश हो चुकी है। कुछ मिनट रुककर फिर कोशिश करें।',
  },
  notice: {
    approved: ['ऑटोपे मंज़ूर हो गया', 'हर भुगतान से पहले सूचना मिलेगी। आप यह पेज बंद कर सकते हैं।'],
    lapsed: ['इस लिंक का समय ख़त्म हो गया', 'ऑटोपे चालू नहीं हुआ। नया लिंक माँगें।'],
    declined: ['ऑटोपे नामंज़ूर हुआ', 'ऑटोपे चालू नहीं हुआ। चाहें तो नया लिंक माँगें।'],
    cancelled: ['ऑटोपे रद्द हो गया', 'अब कोई नया भुगतान शुरू नहीं होगा।'],
    finished: ['यह ऑटोपे ख़त्म हो चुका है', 'अब कोई नया भुगतान शुरू नहीं होगा।'],
    unknown: ['यह लिंक सही नहीं है', 'देख लें कि लिंक पूरा है, या नया लिंक माँगें।'],
    broken: ['यह पेज खुल नहीं सका', 'कोई पैसा नहीं कटा। एक मिनट बाद फिर कोशिश करें।'],
  },
};

export const TEXTS: Record<Language, Texts> = { en, hi };

export function inIndia(
  instant: Date,
  language: Language,
  style: Intl.DateTimeFormatOptions,
): string {
  return instant.toLocaleString(`${language}-IN`, { timeZone: 'Asia/Kolkata', ...style });
}
