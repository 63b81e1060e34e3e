// Which of the entries in a provider's records the books lack.
import { sql } from 'kysely';
import type { RailEvent } from '../../../domain/rail-events';
import type { Database } from '../../db/database';
import type { ListedDebit, ListedPayment, ListedReversal } from '../../providers/rail';
import { isAboutLink, isAboutRefund } from '../events/find-subjects';

export type Decided = ListedPayment & RailEvent;

export const isDebit = <Listed extends ListedPayment>(
  payment: Listed,
): payment is Listed & ListedDebit => 'attemptRef' in payment;

/** A listed failure may since have turned into a success, so it never reopens a closed attempt. */
export async function paymentsNotBooked(db: Database, listed: Decided[]): Promise<Decided[]> {
  const attempts = await db
    .selectFrom('attempts')
    .select(['id', 'state', 'paymentRef'])
    .where('id', '=', sql<string>`any(${listed.filter(isDebit).map((each) => each.attemptRef)})`)
    .where('closedAt', 'is not', null)
    .execute();
  const closed = new Map(attempts.map((attempt) => [attempt.id, attempt]));
  const linkRefs = listed.filter(isAboutLink).map(({ paymentRef }) => paymentRef);
  const links = await db
    .selectFrom('payments')
    .select('providerRef')
    .where('providerRef', '=', sql<string>`any(${linkRefs})`)
    .execute();
  const paidLinks = new Set(links.map(({ providerRef }) => providerRef));
  return listed.filter((payment) => {
    if (paidLinks.has(payment.paymentRef)) return false;
    const attempt = isDebit(payment) && closed.get(payment.attemptRef);
    if (!attempt) return true;
    const isBooked = attempt.state !== 'failed' && attempt.paymentRef === payment.paymentRef;
    return payment.kind === 'succeeded' && !isBooked;
  });
}

/** A report may name a chargeback otherwise than its webhook did, so a payment's are counted. */
export async function reversalsNotBooked(
  db: Database,
  listed: ListedReversal[],
): Promise<ListedReversal[]> {
  const refunds = await db
    .selectFrom('refunds')
    .select(['id', 'state'])
    .where(
      'id',
      '=',
      sql<string>`any(${listed.filter(isAboutRefund).map((each) => each.refundId)})`,
    )
    .execute();
  const refundStates = new Map(refunds.map(({ id, state }) => [id, state]));
  const disputedRefs = listed.flatMap((each) => ('paymentRef' in each ? each.paymentRef : []));
  const { rows } = await sql<{ providerRef: string; chargebacks: number }>`
    select provider_ref, count(distinct payment_id) filter (where kind = 'chargeback') as chargebacks
    from payments where provider_ref = any(${disputedRefs}) group by provider_ref`.execute(db);
  const booked = new Map(rows.map((row) => [row.providerRef, row.chargebacks]));

  return listed.filter((reversal) => {
    if (isAboutRefund(reversal)) {
      const state = refundStates.get(reversal.refundId);
      return state !== 'failed' && !(state === 'done' && reversal.kind === 'refunded');
    }
    const paymentRef = String(reversal.paymentRef);
    const count = booked.get(paymentRef);
    // The merchant may take other payments through the same account.
    if (count === undefined) return reversal.kind !== 'chargeback' || reversal.attemptRef !== null;
    booked.set(paymentRef, count - 1);
    return count <= 0;
  });
}
