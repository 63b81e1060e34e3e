import { sql } from 'kysely';
import type { View } from './view';

/**
 * What each payment left owed on its mandates, from the rows up to its own. A debit keeps only its
 * latest amount, so a payment is left out if the amounts there may have changed since. So is one
 * made in a pause with an end date, as the fees that it was to skip had no rows yet.
 */
export async function readLeftAfter(view: View, ids: string[]): Promise<Map<string, number>> {
  const { rows } = await sql<{ id: string; paise: number }>`
    select id, sum((
      select coalesce(sum(greatest(0, amount_paise - (
        select coalesce(sum(amount_paise), 0) from payments
        where debit_id = debits.id and (recorded_at, seq) <= (share.recorded_at, share.seq)))), 0)
      from debits where mandate_id = share.mandate_id and holds_dues))::bigint as paise
    from (
      select payment_id as id, mandate_id, max(recorded_at) as recorded_at, max(seq) as seq
      from payments where payment_id = any(${ids}) group by 1, 2) as share
    group by id
    having every((
      select true from history where mandate_id = share.mandate_id and at >= share.recorded_at
        and cause in ('instalment_changed', 'debit_changed', 'bill_added', 'collect_now')
      limit 1) is null and (
      select change is not null from history
      where mandate_id = share.mandate_id and at <= share.recorded_at and debit_id is null
        and (cause = 'paused' or (from_status = 'paused' and to_status <> 'paused'))
      order by id desc limit 1) is not true)`.execute(view.db);
  return new Map(rows.map(({ id, paise }) => [id, paise]));
}
