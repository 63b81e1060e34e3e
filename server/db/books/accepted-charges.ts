import { sql } from 'kysely';
import type { Database } from '../database';
import { jsonRecords } from './bulk';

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
  const answers = jsonRecords(['attemptId', 'debitId', 'paymentRef', 'leaseEnd', 'dueAt'], charges);
  const { rows } = await sql<{ id: string }>`
    with accepted as materialized (
      select * from json_to_recordset(${answers}) as answer(
        attempt_id text collate "C", debit_id text collate "C", payment_ref text,
        lease_end timestamptz, due_at timestamptz)
      where (select attempt_no from attempts
             where id = answer.attempt_id and state = 'sending' and attempts.payment_ref is null)
          = (select case when status = 'processing' and leased_until = lease_end then attempts end
             from debits where id = answer.debit_id)
    ), pending as (
      update attempts set state = 'pending', payment_ref = accepted.payment_ref
      from accepted where id = attempt_id)
    update debits
    set provider_payment_ref = accepted.payment_ref, due_at = accepted.due_at, leased_until = null
    from accepted where id = debit_id
    returning attempt_id as id`.execute(trx);
  return new Set(rows.map(({ id }) => id));
}
