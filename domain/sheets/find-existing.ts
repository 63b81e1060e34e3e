// The same sheet a second time makes nothing twice. A customer is a mobile and a name, since
// brothers and sisters share a parent's mobile.
import { groupBy } from '../group-by';
import { matchKey } from './cells';
import type { PlannedRow } from './planned-row';

/** A customer, with one of their mandates where `mandateId` is set. */
export interface Known {
  customerId: string;
  name: string;
  mobile: string;
  email: string | null;
  mandateId: string | null;
  label: string | null;
  amountPaise: number | null;
}

interface Keyed<Item> {
  item: Item;
  mobile: string;
  person: string;
  label: string;
  amountPaise: unknown;
}

export const personOf = ({ mobile, name }: Record<string, unknown>): string =>
  `${mobile} ${matchKey(String(name))}`;

function keyed<Item>(item: Item, values: Record<string, unknown>): Keyed<Item> {
  const { mobile, label, amountPaise } = values;
  return {
    item,
    mobile: String(mobile),
    person: personOf(values),
    label: matchKey(label as string | null),
    amountPaise,
  };
}

type Likeness = (record: Keyed<unknown>) => string;
const sameAmount: Likeness = ({ person, amountPaise }) => `${person} ₹${amountPaise}`;
const sameTerms: Likeness = (record) =>
  record.label ? `${record.person} ${record.label}` : sameAmount(record);

/** Pairs of row and mandate, surest first. Each mandate stands for one row. */
const LIKENESSES: [ofRow: Likeness, ofMandate: Likeness][] = [
  [sameTerms, sameTerms],
  // The same flat and mobile, with the name spelt another way.
  [
    ({ mobile, label }) => label && `${mobile} ${label}`,
    ({ mobile, label }) => `${mobile} ${label}`,
  ],
  // The same person and amount, where only one of the two has a label.
  [sameAmount, (mandate) => (mandate.label ? '' : sameAmount(mandate))],
  [(row) => (row.label ? '' : sameAmount(row)), sameAmount],
];

function markMandatesMade(rows: Keyed<PlannedRow>[], mandates: Keyed<Known>[]): void {
  const unclaimed = new Set(mandates);
  for (const [ofRow, ofMandate] of LIKENESSES) {
    if (unclaimed.size === 0) return;
    const alike = groupBy([...unclaimed], ofMandate);
    alike.delete('');
    for (const row of rows) {
      const mandate = row.item.status === 'ready' && alike.get(ofRow(row))?.pop();
      if (!mandate) continue;
      unclaimed.delete(mandate);
      row.item.status = 'exists';
      row.item.mandateId = mandate.item.mandateId ?? undefined;
    }
  }
}

function refuse(row: PlannedRow, problem: PlannedRow['problem']): void {
  row.status = 'problem';
  row.problem = problem;
}

/** Marks the ready rows that exist already or repeat an earlier row, and finds each one's customer. */
export function markExisting(rows: PlannedRow[], known: Known[]): void {
  const ready = rows.filter((row) => row.status === 'ready').map((row) => keyed(row, row.values));
  const records = known.map((record) => keyed(record, { ...record }));
  const customers = new Map(records.map(({ person, item }) => [person, item]));
  // Start looks again, and what the preview found for one row stands for no other.
  const claimed = new Set(rows.map((row) => row.mandateId));
  const withAmount = ready.filter((row) => row.amountPaise !== undefined);
  markMandatesMade(
    withAmount,
    records.filter(({ item }) => item.mandateId && !claimed.has(item.mandateId)),
  );

  const seenTerms = new Set<string>();
  const seenPeople = new Set<string>();
  const emails = new Map(
    ready.filter((row) => row.item.values.email).map((row) => [row.person, row.item.values.email]),
  );
  for (const row of ready) {
    const { item, person } = row;
    const customer = customers.get(person);
    item.customerId = customer?.customerId;
    item.values.email = customer?.email ?? emails.get(person) ?? null;
    if (row.amountPaise === undefined) {
      if (customer || seenPeople.has(person)) item.status = 'exists';
    } else if (item.status === 'ready' && seenTerms.has(sameTerms(row))) {
      refuse(item, { field: 'label', code: 'duplicate_row' });
    } else if (item.status === 'ready' && item.values.rail === 'enach' && !item.values.email) {
      refuse(item, { field: 'email', code: 'email_needed' });
    }
    seenTerms.add(sameTerms(row));
    if (item.status === 'ready') seenPeople.add(person);
  }
}
