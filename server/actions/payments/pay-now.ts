import type { MandateState } from '../../../domain/book/book';
import { refuseIfHeld } from '../../../domain/book/guard';
import {
  acceptPayRequest,
  dropPayRequest,
  openPayRequest,
  type PayChoice,
} from '../../../domain/book/pay-requests';
import { sumPaise } from '../../../domain/money';
import { Refusal } from '../../../domain/problems';
import type { UpiForm } from '../../../domain/upi';
import { changeBooks } from '../change-books';
import type { Context } from '../context';
import { ProviderFailure } from '../provider-failure';

export function takesPayments({ providers }: Context): boolean {
  return providers.rails.upi?.requestPayment !== undefined;
}

/** Returns the id of the request to show the payer, or null when they have nothing to pay now. */
export async function payNow(
  context: Context,
  mandateId: MandateState['id'],
  asked: { choice: PayChoice; form: UpiForm },
): Promise<string | null> {
  const rail = context.providers.rails.upi;
  if (!rail?.requestPayment) throw new Refusal('rail_unavailable');

  const key = { mandateId, holding: 'everything' } as const;
  const opened = await changeBooks(context, [key], (open) => {
    const book = open.book(mandateId);
    refuseIfHeld(book);
    const result = openPayRequest(book, { ...asked, randomId: context.newId() });
    return result && { ...result, mandate: book.mandate };
  });
  if (!opened) return null;
  const { request, isNew, mandate } = opened;
  const payRequestId = request.id;
  if (request.state === 'open') return payRequestId;

  // A tap that finds the first one's call unanswered repeats it, under the same key.
  const call = {
    account: request.account,
    mandateRef: mandate.providerMandateRef ?? mandate.id,
    payRequestId,
    amountPaise: sumPaise(request.shares),
    returnUrl: `${context.publicUrl}/a/${mandate.approvalToken}`,
  };
  const outcome = await rail.requestPayment(call, request.form);

  const isShown = await changeBooks(context, [{ ...key, payRequestId }], (open) => {
    const book = open.book(mandateId);
    const stored = book.payRequests.find(({ id }) => id === payRequestId);
    if (!stored) return false;
    if (outcome.kind === 'ok') acceptPayRequest(book, stored, outcome.value);
    else if (outcome.kind !== 'unknown' && isNew) dropPayRequest(book, stored);
    return stored.state !== 'opening' && stored.state !== 'dropped';
  });
  if (isShown) return payRequestId;
  if (outcome.kind !== 'ok') throw new ProviderFailure(outcome);
  return null;
}
