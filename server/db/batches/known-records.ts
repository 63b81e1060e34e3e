// What a business has already, for a sheet's rows to be matched against.
import { sql } from 'kysely';
import { dayOf } from '../../../domain/calendar';
import { LIVE_STATUSES } from '../../../domain/mandate-lifecycle';
import type { RowValues } from '../../../domain/schemas/batches';
import type { Party } from '../../../domain/sheets/bill-rows';
import type { Known } from '../../../domain/sheets/find-existing';
import { successorId } from '../reads/successors';
import type { View } from '../reads/view';
import { IS_TO_RUN } from './rows';

/**
 * A mandate that the payer ended or never approved still counts, since the way on from it is Send
 * again, which carries its dues over. So does a row that a running import has yet to make.
 */
export async function knownPeople(view: View, mobiles: string[]): Promise<Known[]> {
  const { db, businessId, now } = view;
  const { rows } = await sql<Known>`
    select customers.id as customer_id, name, mobile, email, mandates.id as mandate_id, label,
      amount_paise
    from customers left join mandates on mandates.customer_id = customers.id and (
      mandates.status = any(${[...LIVE_STATUSES]})
      or (valid_until >= ${dayOf(now)} and end_reason not in ('cancelled_by_merchant', 'completed')
        and not exists (select from mandates as successor
          where successor.replaces_mandate_id = mandates.id and successor.status <> 'draft')))
    where customers.business_id = ${businessId} and deleted_at is null
      and mobile in (select json_array_elements_text(${JSON.stringify(mobiles)}::json))
    union
    select customer_id, fields->>'name', fields->>'mobile', fields->>'email',
      case when amount_paise is not null then batch_rows.id end, fields->>'label', amount_paise
    from batches join batch_rows on batch_id = batches.id
    where business_id = ${businessId} and kind = 'mandates' and ${IS_TO_RUN}
    order by 1, 5`.execute(db);
  return rows.filter(
    (row, index) => !row.mandateId || row.mandateId !== rows[index - 1]?.mandateId,
  );
}

/** Also a mandate that is collected by hand, until its last day or until it is sent again. */
export function liveParties({ db, businessId, now }: View): Promise<Party[]> {
  const isByHand = sql<boolean>`keep_dues and approved_at is null and provider_mandate_ref is not null
    and valid_until >= ${dayOf(now)} and deleted_at is null and ${successorId} is null`;
  return db
    .selectFrom('mandates')
    .innerJoin('customers', 'customers.id', 'mandates.customerId')
    .select(['mandates.id as mandateId', 'name', 'mobile', 'label', 'amountType'])
    .select(['amountPaise', 'maxAmountPaise'])
    .where('mandates.businessId', '=', businessId)
    .where((where) => where.or([where('status', 'in', LIVE_STATUSES), isByHand]))
    .execute();
}

/** The bills that running imports have yet to make. */
export async function billsComing({
  db,
  businessId,
}: View): Promise<{ mandateId: string; fields: RowValues }[]> {
  const { rows } = await sql<{ mandateId: string; fields: RowValues }>`
    select mandate_id, fields from batches join batch_rows on batch_id = batches.id
    where business_id = ${businessId} and kind = 'bills' and ${IS_TO_RUN}
    order by created_at, line`.execute(db);
  return rows;
}
