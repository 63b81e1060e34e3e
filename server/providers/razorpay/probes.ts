import { DAY_MS, later } from '../../../domain/calendar';
import { fine, type Probe, type Verdict, wrong } from '../findings';
import type { RazorpaySettings } from '../settings';
import { authorizationOf } from './api';
import { listOf, Payment, seconds } from './entities';

/** The slowest bank takes this long, and until it answers a registration is rightly `authorized`. */
const BANK_DELAY_MS = 5 * DAY_MS;

const Payments = listOf(Payment);

/** Razorpay takes its fee for a registration from the balance, which a new account lacks. */
function judgeRegistrations(json: unknown, now: Date): Verdict {
  const payments = Payments.safeParse(json).data?.items;
  if (!payments) return wrong("The partner's key cannot read this account.");
  const registrations = payments.filter(({ amount }) => amount === 0);
  const overdueBefore = seconds(later(now, -BANK_DELAY_MS));
  const advice = 'Razorpay takes a fee for each from the balance: top the account up.';
  if (registrations.some((one) => one.status === 'authorized' && one.created_at < overdueBefore)) {
    return wrong(`Registrations are not being captured. ${advice}`);
  }
  return payments.some(({ status }) => status === 'captured')
    ? fine('Payments are being captured.')
    : { level: 'note', text: `No registration has been captured yet. ${advice}` };
}

export function razorpayProbes(settings: RazorpaySettings, accounts: string[], now: Date): Probe[] {
  const headers = { authorization: authorizationOf(settings) };
  const names = {
    keySetting: 'RAZORPAY_CLIENT_ID or RAZORPAY_CLIENT_SECRET',
    urlSetting: 'RAZORPAY_URL',
  };
  return [
    {
      ...names,
      subject: 'Razorpay',
      request: { method: 'GET', url: `${settings.url}/v2/products/payments/tnc`, headers },
      judge: (_json, status) =>
        status === 200
          ? fine('The key is accepted.')
          : wrong(`${names.keySetting} is not a partner's (HTTP ${status}).`),
    },
    ...accounts.map((account): Probe => ({
      ...names,
      subject: `Razorpay ${account}`,
      request: {
        method: 'GET',
        url: `${settings.url}/v1/payments?count=100`,
        headers: { ...headers, 'x-razorpay-account': account },
      },
      judge: (json) => judgeRegistrations(json, now),
    })),
  ];
}
