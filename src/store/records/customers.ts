import { normaliseMobile } from '../../../domain/normalise';
import type { CustomerEdit } from '../../../domain/schemas/edits';
import type { Customer, CustomerDetail } from '../../../domain/schemas/records';
import type { CustomerRequest } from '../../../domain/schemas/requests';
import { matchesSearch } from '../../../domain/search/search';
import { deleteRecord, write } from '../api/write';
import { cachedRows, keepRecord, queryClient, recordKey } from '../cache/query-client';
import { type List, useList } from '../cache/use-list';
import { type Freshness, type LoadedRecord, useRecord } from '../cache/use-record';
import { firstOfEach } from './search';

/** A row of a list has no balance. */
export type KnownCustomer = Customer & Partial<CustomerDetail>;

export const BY_OVERDUE = { sort: 'overdue' };
export const RECENT_CUSTOMERS = { sort: 'recent', limit: 4 };
const MOBILE_LENGTH = 10;

const cachedCustomers = (): Customer[] => firstOfEach(cachedRows<Customer>(/^\/customers$/));

export function useCustomers(q: string): List<Customer> {
  return useList('/customers', {
    query: { ...BY_OVERDUE, q },
    fromCache: () => cachedCustomers().filter((customer) => matchesSearch(q, customer)),
  });
}

/** The few customers that New Mandate offers: the most recent, or those that match. */
export function useCustomerSuggestions(q: string): List<Customer> {
  return useList('/customers', { query: { ...RECENT_CUSTOMERS, q } });
}

export function useCustomer(id: string, { fresh }: Freshness = {}): LoadedRecord<KnownCustomer> {
  return useRecord<KnownCustomer>(`/customers/${id}`, {
    fresh,
    fromCache: () => cachedCustomers().find((customer) => customer.id === id),
  });
}

/** Another customer who already has the mobile that is being typed. */
export function useMobileOwner(typed: string, exceptId?: string): Customer | undefined {
  const mobile = normaliseMobile(typed);
  const enabled = mobile.length === MOBILE_LENGTH;
  const { data } = useList<Customer>('/customers', {
    query: { q: enabled ? mobile : '-' },
    enabled,
  });
  return data?.find((customer) => customer.mobile === mobile && customer.id !== exceptId);
}

export function addCustomer(
  body: CustomerRequest,
  keep?: (customer: Customer) => Promise<void>,
): Promise<Customer> {
  return write('/customers', { body, keep });
}

export async function changeCustomer(id: string, body: CustomerEdit): Promise<void> {
  const path = `/customers/${id}`;
  const changed = await write<Customer>(path, { method: 'PUT', body });
  keepRecord(path, { ...queryClient.getQueryData<KnownCustomer>(recordKey(path)), ...changed });
}

export function deleteCustomer(id: string): Promise<void> {
  return deleteRecord(`/customers/${id}`);
}
