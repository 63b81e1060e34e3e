// The payer's two buttons. Each is a call to the provider, and anyone who has the link can tap.
import { PAY_CHOICES } from '../../../domain/book/pay-requests';
import { DAY_MS, MINUTE_MS } from '../../../domain/calendar';
import { type ProblemCode, Refusal } from '../../../domain/problems';
import type { UpiForm } from '../../../domain/upi';
import { countTries } from '../../actions/accounts/try-limits';
import type { Context } from '../../actions/context';
import { requestApproval } from '../../actions/mandates/request-approval';
import { payNow } from '../../actions/payments/pay-now';
import type { PayerLink } from './payer-link';
import type { Visit } from './visit';

export type Tap = Pick<Visit, 'hitch' | 'approval' | 'payRequestId'> & { status?: number };

const REFUSED: Partial<Record<ProblemCode, Tap>> = {
  too_many_requests: { status: 429, hitch: 'too_many_taps' },
  collection_held: { status: 409, hitch: 'held' },
  rail_unavailable: { status: 409, hitch: 'unavailable' },
};

async function tapped(
  { db }: Context,
  { mandate }: PayerLink,
  work: () => Promise<Tap>,
): Promise<Tap> {
  try {
    await countTries(db, [
      { name: `tap on ${mandate.id}`, most: 10, windowMs: 10 * MINUTE_MS },
      { name: `day's taps on ${mandate.id}`, most: 100, windowMs: DAY_MS },
    ]);
    return await work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // Should the mandate have just ended, the page finds that out by itself.
    return REFUSED[error.code] ?? { status: 502, hitch: 'provider_down' };
  }
}

export function tapApprove(context: Context, link: PayerLink, form: UpiForm): Promise<Tap> {
  const { businessId, id } = link.mandate;
  return tapped(context, link, async () => ({
    approval: await requestApproval(context, businessId, id, form),
  }));
}

export async function tapPay(
  context: Context,
  link: PayerLink,
  { what, form }: { what: string | null; form: UpiForm },
): Promise<Tap> {
  const choice = PAY_CHOICES.find((each) => each === (what?.trim().toLowerCase() || 'overdue'));
  if (!choice) return { status: 422, hitch: 'unknown_choice' };
  const nothingToPay = { status: 409, hitch: 'nothing_to_pay' } as const;
  if (link.state === 'waiting' || link.state === 'with_bank') return nothingToPay;
  return tapped(context, link, async () => {
    const payRequestId = await payNow(context, link.mandate.id, { choice, form });
    return payRequestId ? { payRequestId } : nothingToPay;
  });
}
