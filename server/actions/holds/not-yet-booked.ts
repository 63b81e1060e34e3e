// Which of the entries in a provider's records the books lack.
import { sql } from 'kysely';
import { disputeEntryId } from '../../../domain/book/disputes';
import { groupBy } from '../../../domain/group-by';
import {
  type Chargeback,
  isAboutDispute,
  isWin,
  type RailEvent,
} from '../../../domain/rail-events';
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

type ListedDispute = ListedReversal & Chargeback & { paymentRef: string | null };

/** A report may name a chargeback or a win otherwise than its webhook did, so those are counted. */
async function disputesNotBooked(
  db: Database,
  listed: ListedDispute[],
): Promise<Set<ListedReversal>> {
  const rows = await db
    .selectFrom('payments')
    .select(['providerRef', 'paymentId', 'kind', 'reversesId'])
    .distinct()
    .where('providerRef', '=', sql<string>`any(${listed.map(({ paymentRef }) => paymentRef)})`)
    .execute();
  const unclaimed = groupBy(rows, ({ providerRef }) => providerRef);

  const claimsRow = (dispute: ListedDispute, { byName }: { byName: boolean }): boolean => {
    const won = isWin(dispute);
    const ofPayment = unclaimed.get(dispute.paymentRef) ?? [];
    const index = ofPayment.findIndex(
      ({ kind, paymentId, reversesId }) =>
        kind === (won ? 'chargeback_won' : 'chargeback') &&
        (!byName || paymentId === disputeEntryId(String(reversesId), { ...dispute, won })),
    );
    return index >= 0 && ofPayment.splice(index, 1).length > 0;
  };
  // The merchant may take other payments through the same account.
  const isOurs = (dispute: ListedDispute): boolean =>
    unclaimed.has(dispute.paymentRef) || !('attemptRef' in dispute) || dispute.attemptRef !== null;
  return new Set(
    listed
      .filter((dispute) => isOurs(dispute) && !claimsRow(dispute, { byName: true }))
      // A row that is left over may be the first round's, which need not be listed.
      .filter((dispute) => dispute.isSecond || !claimsRow(dispute, { byName: false })),
  );
}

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
  const disputes = await disputesNotBooked(
    db,
    listed.filter((each): each is ListedDispute => isAboutDispute(each)),
  );

  return listed.filter((reversal) => {
    if (!isAboutRefund(reversal)) return disputes.has(reversal);
    const state = refundStates.get(reversal.refundId);
    return state !== 'failed' && !(state === 'done' && reversal.kind === 'refunded');
  });
}
