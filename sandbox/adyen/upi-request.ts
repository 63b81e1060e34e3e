// A request that the payer answers in their UPI app: to approve a mandate, or to pay once.
import { z } from 'zod';
import { type Answer, reply } from '../protocol';
import { iso, MINUTE_MS } from '../time';
import { upiType } from './fields';

const REQUEST_LIFE_MS = 5 * MINUTE_MS;
export const MAX_UPI_PAISE = 1_00_000_00;

const APP_IDS =
  'gpay phonepe bhim paytm amazonpay cred wapay jupiter navi supermoney mobikwik freecharge';

export const upiMethod = z
  .object({ type: upiType, appId: z.enum(APP_IDS.split(' ')).optional() })
  .refine(({ type, appId }) => !appId || type === 'upi_intent', 'only an intent names an app');

export interface Names {
  pspReference: string;
  merchantReference: string;
}

export function refuseRequest(names: Names): Answer {
  const refusal = { refusalReason: 'Transaction Not Permitted', refusalReasonCode: '23' };
  return reply({ ...names, ...refusal, resultCode: 'Refused' });
}

export function awaitPayer(
  names: Names,
  { type, appId }: z.infer<typeof upiMethod>,
  request: { path: 'mandate' | 'pay'; amountPaise: number; terms?: Record<string, string> },
  now: number,
): Answer {
  const query = new URLSearchParams({
    // No bank has this handle, so a real UPI app can pay nothing to it.
    pa: 'sandbox@invalid',
    tr: names.merchantReference,
    am: (request.amountPaise / 100).toFixed(2),
    cu: 'INR',
    ...request.terms,
  });
  const base = appId ? `${appId}://upi/` : 'upi://';
  const uri = `${base}${request.path}?${query.toString().replaceAll('+', '%20')}`;
  const form =
    type === 'upi_qr'
      ? { type: 'qrCode', qrCodeData: uri, expiresAt: iso(now + REQUEST_LIFE_MS) }
      : { type: 'await', url: uri };
  const action = { ...form, paymentMethodType: type, paymentData: names.pspReference };
  return reply({ ...names, resultCode: 'Pending', action });
}
