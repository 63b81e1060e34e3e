// What a payer may be asked for on their page, and how long that holds the debits.
import { MINUTE_MS } from '../../../sandbox/time';
import { owedOn, standingOf } from './dues';

/** A result may come this long after its request has expired. */
const RESULT_WITHIN_MS = 15 * MINUTE_MS;

export function followPayRequest(world, { id, mandate_id, shares, state, expires_at }) {
  const { ours } = world;
  world.hit(`pay request: ${state}`);
  const latest = { state, expiresAt: Date.parse(expires_at) };
  if (ours.payRequests.has(id)) return Object.assign(ours.payRequests.get(id), latest);

  const mandate = ours.mandates.get(mandate_id);
  const debits = shares.map(({ debitId }) => ours.debits.get(debitId));
  const request = { id, mandate, shares, debits, ...latest };
  ours.payRequests.set(id, request);
  world.check(!mandate.business.isSuspended, 'a hold stops Pay now', id);
  for (const [index, debit] of debits.entries()) {
    const standing = standingOf(world, debit);
    const isChosen = standing === 'overdue' || (standing && mandate.payChoice === 'all');
    const isOwed = debit.mandate === mandate && shares[index].amountPaise <= owedOn(debit);
    const isOpen = debit.row.status !== 'processing';
    world.check(isChosen && isOwed && isOpen, 'Pay now asks only for what is owed', debit.id);
    debit.payRequests.push(request);
  }
}

export function isBeingPaid(world, { payRequests }) {
  return payRequests.some(
    ({ state, expiresAt }) =>
      ['opening', 'open'].includes(state) && world.scheduler.now < expiresAt + RESULT_WITHIN_MS,
  );
}
