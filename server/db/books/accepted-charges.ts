import { sql } from 'kysely';
import type { Database } from '../database';

/** The provider took an attempt's first call, and will give its result later. */
export interface AcceptedCharge {
  attemptId: string;
  debitId: string;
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
    with accepted as materialized (
      select * from json_to_recordset(${JSON.stringify(charges)}::json) as answer(
        "attemptId" text collate "C", "debitId" text collate "C", "paymentRef" text,
        "leaseEnd" timestamptz, "dueAt" timestamptz)
      where (select attempt_no from attempts
             where id = "attemptId" and state = 'sending' and payment_ref is null)
          = (select case when status = 'processing' and leased_until = "leaseEnd" then attempts end
             from debits where id = "debitId")
    ), pending as (
      update attempts set state = 'pending', payment_ref = "paymentRef"
      from accepted where id = "attemptId")
    update debits set provider_payment_ref = "paymentRef", due_at = "dueAt", leased_until = null
    from accepted where id = "debitId"
    returning "attemptId" as id`.execute(trx);
  return new Set(rows.map(({ id }) => id));
}
