// What both providers ask of a refund, and how the script decides one.
import type { Chargeback, Refund, Taken } from './books/records';
import { enforce, Refusal } from './protocol';
import type { Behaviour } from './script';
import type { World } from './world';

export type RefundResult = Exclude<Refund['status'], 'pending'>;

export function refundedPaise(world: World, paymentRef: string): number {
  const standing = world.books.refunds.group(paymentRef).filter((one) => one.status !== 'failed');
  return standing.reduce((sum, refund) => sum + refund.amountPaise, 0);
}

export function openRefund(
  world: World,
  { paymentRef, mandateRef, status, amountPaise: takenPaise }: Taken,
  refund: Pick<Refund, 'id' | 'reference' | 'notes' | 'amountPaise'>,
): Refund {
  enforce(status === 'succeeded', 'refund_unpaid', `${paymentRef} has not been captured.`);
  enforce(
    refundedPaise(world, paymentRef) + refund.amountPaise <= takenPaise,
    'refund_too_large',
    `The refunds of ${paymentRef} would total more than was captured.`,
  );
  if (world.behaviour.refunds === 'refuse') {
    throw new Refusal(null, 'Your account does not have enough balance for this refund.');
  }
  const opened = { ...refund, paymentRef, mandateRef, status: 'pending' as const, at: world.now() };
  return world.books.refunds.put(refund.id, opened);
}

/** Null while the refund is held for an event to decide. */
export function scriptedRefundResult({ refunds }: Behaviour): RefundResult | null {
  if (refunds === 'hold') return null;
  return refunds === 'fail' ? 'failed' : 'succeeded';
}

/** Money that a bank sent back stays with the merchant, whatever is said later. */
export function bookRefundResult(world: World, refund: Refund, status: RefundResult): void {
  if (refund.status !== 'failed') world.books.refunds.update(refund.id, { status });
}

export function bookChargeback(
  world: World,
  taken: Taken,
  amountPaise = taken.amountPaise,
): Chargeback {
  const { chargebacks, payments } = world.books;
  const { paymentRef, mandateRef } = taken;
  const id = payments.get(paymentRef) ? world.newId('disp') : world.newReference();
  return chargebacks.put(id, { id, paymentRef, mandateRef, amountPaise, at: world.now() });
}
