import { sql } from 'kysely';
import type { CustomerQuery } from '../../../domain/schemas/queries';
import type { Balance, Customer, CustomerDetail, Page } from '../../../domain/schemas/records';
import { loadMandatesOf } from './mandates';
import { allOf, BY_ID, found, type Listing, readPage } from './paging';
import { customerSearch } from './search';
import { ownedBy, type View } from './view';

const activeMandates = sql<number>`(
  select count(*) from mandates where customer_id = customers.id and status = 'active')`;

async function loadCustomers(view: View, ids: string[]): Promise<Customer[]> {
  const rows = await view.db
    .selectFrom('customers')
    .select(['id', 'businessId', 'name', 'mobile', 'upiId', 'email', 'notes'])
    .select([activeMandates.as('activeMandates'), 'createdAt', 'updatedAt'])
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
  const mandates = await loadMandatesOf(view, id);
  const total = (figure: keyof Balance): number =>
    mandates.reduce((sum, { balance }) => sum + balance[figure], 0);
  return {
    ...customer,
    balance: {
      paidPaise: total('paidPaise'),
      overduePaise: total('overduePaise'),
      toComePaise: total('toComePaise'),
      uncollectedPaise: total('uncollectedPaise'),
    },
  };
}

const ORDERS: Record<'name' | 'recent', Omit<Listing, 'sources'>> = {
  // Folds only A to Z, and so gives one order in a database of any locale.
  name: { keys: [[sql`lower(name collate "C")`, 'text'], BY_ID] },
  recent: { keys: [[sql`last_used_at`, 'timestamptz'], BY_ID], descending: true },
};

export async function listCustomers(view: View, query: CustomerQuery): Promise<Page<Customer>> {
  const source = allOf(
    sql`customers where deleted_at is null`,
    await customerSearch(view, query.q),
  );
  const listing = { sources: [source], ...ORDERS[query.sort ?? 'name'] };
  return readPage(view.db, listing, query, (ids) => loadCustomers(view, ids));
}
