// The sample shop's people, all made up. Days are counted back from today.

export interface SamplePayer {
  name: { en: string; hi: string };
  mobile: string;
  terms: {
    purpose: 'emi_credit' | 'subscription' | 'rent_maintenance';
    frequency: 'daily' | 'weekly' | 'monthly';
    amountPaise: number;
    totalDebits: number;
    label?: string;
  };
  /** Without it the mandate was sent just now, and waits for approval. */
  firstDebitDaysAgo?: number;
  /** The days, both included, on which the account is empty. */
  shortOfMoney?: { fromDaysAgo: number; toDaysAgo: number };
  paysCash?: { daysAgo: number; amountPaise: number };
  paysByLinkDaysAgo?: number;
}

const instalments = (totalDebits: number, rupees: number, label: string): SamplePayer['terms'] => ({
  purpose: 'emi_credit',
  frequency: 'monthly',
  amountPaise: rupees * 100,
  totalDebits,
  label,
});

export const SAMPLE_PAYERS: readonly SamplePayer[] = [
  {
    name: { en: 'Anita Desai', hi: 'अनीता देसाई' },
    mobile: '9000000001',
    terms: instalments(8, 2500, 'INV-1041'),
    firstDebitDaysAgo: 88,
  },
  {
    name: { en: 'Imran Sheikh', hi: 'इमरान शेख़' },
    mobile: '9000000002',
    terms: instalments(3, 1800, 'INV-1057'),
    firstDebitDaysAgo: 80,
  },
  {
    name: { en: 'Ramesh Yadav', hi: 'रमेश यादव' },
    mobile: '9000000003',
    terms: instalments(6, 3200, 'INV-1063'),
    firstDebitDaysAgo: 68,
    shortOfMoney: { fromDaysAgo: 15, toDaysAgo: 0 },
  },
  {
    name: { en: 'Farhan Ali', hi: 'फ़रहान अली' },
    mobile: '9000000004',
    terms: instalments(10, 1450, 'INV-1070'),
    firstDebitDaysAgo: 65,
    shortOfMoney: { fromDaysAgo: 40, toDaysAgo: 20 },
    paysByLinkDaysAgo: 20,
  },
  {
    name: { en: 'Gurpreet Singh', hi: 'गुरप्रीत सिंह' },
    mobile: '9000000005',
    terms: { ...instalments(11, 9000, 'B-2'), purpose: 'rent_maintenance' },
    firstDebitDaysAgo: 57,
  },
  {
    name: { en: 'Meena Iyer', hi: 'मीना अय्यर' },
    mobile: '9000000006',
    terms: instalments(6, 4000, 'INV-1088'),
    firstDebitDaysAgo: 50,
    shortOfMoney: { fromDaysAgo: 25, toDaysAgo: 0 },
    paysCash: { daysAgo: 2, amountPaise: 1500_00 },
  },
  {
    name: { en: 'Joseph Thomas', hi: 'जोसेफ़ थॉमस' },
    mobile: '9000000007',
    terms: { ...instalments(20, 600, 'INV-1102'), frequency: 'weekly' },
    firstDebitDaysAgo: 27,
    shortOfMoney: { fromDaysAgo: 13, toDaysAgo: 13 },
  },
  {
    name: { en: 'Kavita Patil', hi: 'कविता पाटिल' },
    mobile: '9000000008',
    terms: { purpose: 'subscription', frequency: 'daily', amountPaise: 120_00, totalDebits: 60 },
    firstDebitDaysAgo: 4,
  },
  {
    name: { en: 'Sunita Rao', hi: 'सुनीता राव' },
    mobile: '9000000009',
    terms: instalments(6, 2150, 'INV-1124'),
  },
  {
    name: { en: 'Vijay Nair', hi: 'विजय नायर' },
    mobile: '9000000010',
    terms: instalments(12, 1250, 'INV-1125'),
  },
];
