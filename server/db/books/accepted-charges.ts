import { sql } from 'kysely';
import type { Database } from '../database';

/** The provider took an attempt's first call, and will give its result later. */
export interface AcceptedCharge {
  attemptId: string;
  paymentRef: string | null;
  /** The lease under which the call was made. */
  leaseEnd: Date;
  dueAt: Date;
}

/**
 * The usual answer changes no status and no figure, so it is saved without opening the book. It
 * passes over an attempt or lease that has moved on since the claim, and returns those that it
 * saved. The caller holds the locks.
 */
export async function saveAcceptedCharges(
  trx: Database,
  charges: AcceptedCharge[],
): Promise<Set<string>> {
  if (charges.length === 0) return new Set();
  const { rows } = await sql<{ id: string }>`
    with accepted as (
      update attempts a set state = 'pending', payment_ref = answer."paymentRef"
      from json_to_recordset(${JSON.stringify(charges)}::json) as answer(
        "attemptId" text collate "C", "paymentRef" text, "leaseEnd" timestamptz, "dueAt" timestamptz)
      where a.id = answer."attemptId" and (
        select a.state = 'sending' and a.payment_ref is null and d.status = 'processing'
          and d.attempts = a.attempt_no and d.leased_until = answer."leaseEnd"
        from debits d where d.id = a.debit_id)
      returning a.id, a.debit_id, a.payment_ref, answer."dueAt" as due_at)
    update debits d
    set provider_payment_ref = accepted.payment_ref, due_at = accepted.due_at, leased_until = null
    from accepted where d.id = accepted.debit_id
    returning accepted.id`.execute(trx);
  return new Set(rows.map(({ id }) => id));
}
