import { sql } from 'kysely';
import { dayOf } from '../../../domain/calendar';
import type { CustomerQuery } from '../../../domain/schemas/queries';
import type { Balance, Customer, CustomerDetail, Page } from '../../../domain/schemas/records';
import { balanceSql, isOverdue, sumOf } from './dues';
import {
  allOf,
  BY_ID,
  found,
  type Listing,
  loadPage,
  type Order,
  readPage,
  readSections,
} from './paging';
import { customerSearch } from './search';
import { ownedBy, type View } from './view';

const activeMandates = sql<number>`(
  select count(*) from mandates where customer_id = customers.id and status = 'active')`;

const label = sql<string | null>`(
  select label from mandates where customer_id = customers.id and label is not null
  order by ended_at is null and status <> 'draft' desc, created_at desc, id limit 1)`;

async function loadCustomers(view: View, ids: string[]): Promise<Customer[]> {
  // The offset keeps the planner from making a join, for which it might read every debit.
  const overdue = sql<Pick<Customer, 'overduePaise' | 'overdueSince'>>`(
    select ${sumOf('outstandingPaise')} as overdue_paise, min(overdue_from) as overdue_since
    from mandates cross join lateral (
      select outstanding_paise, overdue_from from debits
      where mandate_id = mandates.id and ${isOverdue(dayOf(view.now))} offset 0) as debits
    where customer_id = customers.id)`;
  const rows = await view.db
    .selectFrom('customers')
    .crossJoinLateral(overdue.as('overdue'))
    .select(['id', 'businessId', 'name', 'mobile', 'upiId', 'email', 'notes'])
    .select([activeMandates.as('activeMandates'), label.as('label'), 'createdAt', 'updatedAt'])
    .selectAll('overdue')
    .where(ownedBy(view, 'customers'))
    .where('deletedAt', 'is', null)
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}

export async function findCustomer(view: View, id: string): Promise<CustomerDetail> {
  const customer = found(await loadCustomers(view, [id]));
  const { rows } = await sql<{ balance: Balance; refundingPaise: number }>`
    select ${balanceSql(dayOf(view.now))} as balance, ${sumOf('refundingPaise')} as refunding_paise
    from debits
    where mandate_id = any(array(select id from mandates where customer_id = ${id}))`.execute(
    view.db,
  );
  return { ...customer, ...found(rows) };
}

export async function requireCustomer(view: View, id: string): Promise<void> {
  const own = view.db.selectFrom('customers').select('id').where(ownedBy(view, 'customers'));
  found(await own.where('id', '=', id).where('deletedAt', 'is', null).execute());
}

/** Folds only A to Z, and so gives one order in a database of any locale. */
export const BY_NAME: Order = { keys: [[sql`lower(name collate "C")`, 'text'], BY_ID] };
const RECENT_FIRST: Order = { keys: [[sql`last_used_at`, 'timestamptz'], BY_ID], descending: true };

export async function listCustomers(view: View, query: CustomerQuery): Promise<Page<Customer>> {
  const { condition, ids: few } = await customerSearch(view, query.q);
  const listed = sql`customers where deleted_at is null and ${condition}`;
  const load = (ids: string[]): Promise<Customer[]> => loadCustomers(view, ids);
  if (query.sort !== 'overdue') {
    const order = query.sort === 'recent' ? RECENT_FIRST : BY_NAME;
    return readPage(view.db, { sources: [listed], ...order }, query, load);
  }

  const among = few ? sql`customer_id = any(${few})` : sql`business_id = ${view.businessId}`;
  const owing = sql`(
      select customer_id as id, overdue_paise from customer_totals
      where ${among} and overdue_paise > 0) as owing
    where (select deleted_at is null and ${condition} from customers where id = owing.id)`;
  const clear = allOf(
    listed,
    sql`(select overdue_paise > 0 from customer_totals where customer_id = customers.id) is not true`,
  );
  const mostFirst: Listing['keys'] = [[sql`overdue_paise`, 'bigint'], BY_ID];
  const sections = [
    { name: 'owing', sources: [owing], keys: mostFirst, descending: true },
    { name: 'clear', sources: [clear], ...BY_NAME },
  ];
  return loadPage(await readSections(view.db, sections, query), load);
}
