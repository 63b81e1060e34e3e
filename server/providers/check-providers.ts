import { adyenProbes } from './adyen/probes';
import { type Finding, runProbe } from './findings';
import { msg91Probes } from './msg91/probes';
import { razorpayProbes } from './razorpay/probes';
import type { ProviderSettings } from './settings';
import type { Transport } from './transport';

/** Businesses' accounts to try the keys on, newest first. */
export interface Accounts {
  adyen: string[];
  razorpay: string[];
}

export async function checkProviders(
  { adyen, razorpay, msg91 }: ProviderSettings,
  { transport, now, accounts }: { transport: Transport; now: Date; accounts: Accounts },
): Promise<Finding[]> {
  const probes = [
    ...(adyen ? adyenProbes(adyen, accounts.adyen[0]) : []),
    ...(razorpay ? razorpayProbes(razorpay, accounts.razorpay, now) : []),
    ...(msg91 ? msg91Probes(msg91) : []),
  ];
  const absences = [
    !adyen && ['Adyen', 'It has no keys, so UPI is off.'],
    !razorpay && ['Razorpay', 'It has no keys, so eNACH is off.'],
    !msg91?.messageTemplates && [
      'Messages',
      'Their templates are not set, so none goes to payers.',
    ],
  ] satisfies (false | [string, string])[];
  return [
    ...(await Promise.all(probes.map((probe) => runProbe(probe, transport)))),
    ...absences
      .filter((absence) => absence !== false)
      .map(([subject, text]): Finding => ({ subject, level: 'note', text })),
  ];
}
