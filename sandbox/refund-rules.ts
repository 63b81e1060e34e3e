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

const chargebacksOf = ({ books }: World, paymentRef: string): Chargeback[] =>
  books.chargebacks.all().filter((one) => one.paymentRef === paymentRef);

/** Straight after a win, it is that dispute's second chargeback. */
export function bookChargeback(world: World, taken: Taken, partPaise?: number): Chargeback {
  const { chargebacks, payments } = world.books;
  const { paymentRef, mandateRef } = taken;
  const last = chargebacksOf(world, paymentRef).at(-1);
  const won = last?.wonAt === undefined ? undefined : last;
  const amountPaise = partPaise ?? (won ?? taken).amountPaise;
  const id = payments.get(paymentRef) ? world.newId('disp') : world.newReference();
  const reopening = won && amountPaise <= won.amountPaise ? { reopens: won.id } : {};
  return chargebacks.put(id, {
    id,
    paymentRef,
    mandateRef,
    amountPaise,
    at: world.now(),
    ...reopening,
  });
}

/** The payment's latest chargeback that can still be won. A second chargeback is final. */
export function bookWin(world: World, paymentRef: string): Chargeback | undefined {
  const open = chargebacksOf(world, paymentRef).findLast(
    (one) => one.wonAt === undefined && !one.reopens,
  );
  return open && world.books.chargebacks.update(open.id, { wonAt: world.now() });
}
