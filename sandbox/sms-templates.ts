import { CREDENTIALS } from './settings';

/** What the operator would have registered, by template id. docs/providers.md gives the same. */
export const TEMPLATES = new Map<string, string>([
  [
    CREDENTIALS.MSG91_NOTICE_TEMPLATE_EN,
    'Rs ##amount## will be debited from your bank account on ##date## for ##business##, under your eNACH mandate. Please keep enough balance. To stop it, contact them or your bank.',
  ],
  [
    CREDENTIALS.MSG91_NOTICE_TEMPLATE_HI,
    '##business## के लिए ##date## को आपके बैंक खाते से eNACH मैंडेट के तहत ₹##amount## कटेंगे। कृपया खाते में पर्याप्त राशि रखें। रोकने के लिए उनसे या अपने बैंक से संपर्क करें।',
  ],
  [
    CREDENTIALS.MSG91_APPROVE_TEMPLATE_EN,
    '##business## asks you to approve automatic payments. See the terms and approve: PUBLIC_URL/a?##token##',
  ],
  [
    CREDENTIALS.MSG91_APPROVE_TEMPLATE_HI,
    '##business## ने ऑटोपे के लिए आपकी मंज़ूरी माँगी है। शर्तें देखें और मंज़ूर करें: PUBLIC_URL/a?##token##',
  ],
  [
    CREDENTIALS.MSG91_FAILED_TEMPLATE_EN,
    'Your autopay of Rs ##amount## to ##business## failed. See what is due and how to pay: PUBLIC_URL/a?##token##',
  ],
  [
    CREDENTIALS.MSG91_FAILED_TEMPLATE_HI,
    '##business## को आपका ₹##amount## का ऑटोपे नहीं हो सका। बकाया और भुगतान का तरीका देखें: PUBLIC_URL/a?##token##',
  ],
  [
    CREDENTIALS.MSG91_RETRY_TEMPLATE_EN,
    'Your autopay of Rs ##amount## to ##business## failed. It will be tried again on ##date##. See what is due: PUBLIC_URL/a?##token##',
  ],
  [
    CREDENTIALS.MSG91_RETRY_TEMPLATE_HI,
    '##business## को आपका ₹##amount## का ऑटोपे नहीं हो सका। ##date## को फिर कोशिश होगी। बकाया देखें: PUBLIC_URL/a?##token##',
  ],
  [
    CREDENTIALS.MSG91_REMINDER_TEMPLATE_EN,
    'Rs ##amount## is overdue to ##business##. See the details and how to pay: PUBLIC_URL/a?##token##',
  ],
  [
    CREDENTIALS.MSG91_REMINDER_TEMPLATE_HI,
    '##business## के ₹##amount## बकाया हैं। विवरण और भुगतान का तरीका देखें: PUBLIC_URL/a?##token##',
  ],
]);
