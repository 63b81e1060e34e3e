import { sql } from 'kysely';
import { hasEnded } from '../../../domain/mandate-lifecycle';
import type { MandateQuery } from '../../../domain/schemas/queries';
import type { Mandate, Page } from '../../../domain/schemas/records';
import { balanceOf, carriedOver, debitSums, owedOn, successorOf } from './dues';
import { allOf, BY_ID, found, type Listing, readPage, readPlaces, type Sql } from './paging';
import { mandateSearch } from './search';
import { ownedBy, type View } from './view';

const COLUMNS = [
  'mandates.id',
  'mandates.businessId',
  'customerId',
  'customers.name as customerName',
  'customers.mobile as customerMobile',
  'customers.deletedAt as customerDeletedAt',
  'purpose',
  'label',
  'amountPaise',
  'amountType',
  'frequency',
  'rail',
  'startDate',
  'endDate',
  'totalDebits',
  'periodCount',
  'validUntil',
  'status',
  'providerLink',
  'approvalToken',
  'approveBy',
  'approvedAt',
  'awaitingBank',
  'providerMandateRef',
  'nextDebitDate',
  'replacesMandateId',
  'endedAt',
  'endReason',
  'mandates.createdAt',
  'mandates.updatedAt',
] as const;

function readRows(view: View, which: Sql) {
  return view.db
    .selectFrom('mandates')
    .innerJoin('customers', 'customers.id', 'mandates.customerId')
    .crossJoinLateral(debitSums)
    .select(COLUMNS)
    .selectAll('sums')
    .select([
      carriedOver.as('carriedOver'),
      successorOf('mandates.id', sql<string>`successor.id`).as('replacedByMandateId'),
    ])
    .where(ownedBy(view, 'mandates'))
    .where(which.$castTo<boolean>())
    .execute();
}

type MandateRow = Awaited<ReturnType<typeof readRows>>[number];

const wasSent = (row: MandateRow): boolean =>
  row.status !== 'draft' && row.providerMandateRef !== null;

function canSendAgain(row: MandateRow): boolean {
  const isFree = !row.customerDeletedAt && row.processingDebits === 0 && !row.replacedByMandateId;
  const ceilingNotApproved =
    row.amountType === 'variable_max' && row.status === 'failed' && !row.replacesMandateId;
  return hasEnded(row.status) && wasSent(row) && isFree && (owedOn(row) > 0 || ceilingNotApproved);
}

function toMandate(row: MandateRow, publicUrl: string): Mandate {
  return {
    id: row.id,
    businessId: row.businessId,
    customerId: row.customerId,
    customerName: row.customerName,
    customerMobile: row.customerMobile,
    purpose: row.purpose,
    label: row.label,
    amountPaise: row.amountPaise,
    amountType: row.amountType,
    frequency: row.frequency,
    rail: row.rail,
    startDate: row.startDate,
    endDate: row.endDate,
    totalDebits: row.totalDebits,
    periodCount: row.periodCount,
    validUntil: row.validUntil,
    status: row.status,
    authUrl: wasSent(row) ? (row.providerLink ?? `${publicUrl}/a/${row.approvalToken}`) : null,
    approveBy: row.approveBy?.toISOString() ?? null,
    linkExpired: wasSent(row) && !row.approvedAt && hasEnded(row.status),
    awaitingBank: row.awaitingBank,
    providerMandateRef: row.providerMandateRef,
    nextDebitDate: row.nextDebitDate,
    paidDebits: row.paidDebits,
    processingDebits: row.processingDebits,
    balance: balanceOf(row),
    owedPaise: owedOn(row),
    canSendAgain: canSendAgain(row),
    replacesMandateId: row.replacesMandateId,
    replacedByMandateId: row.replacedByMandateId,
    endedAt: row.endedAt?.toISOString() ?? null,
    endReason: row.endReason,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

async function mandatesWhere(view: View, which: Sql): Promise<Mandate[]> {
  return (await readRows(view, which)).map((row) => toMandate(row, view.publicUrl));
}

export async function loadMandates(view: View, ids: string[]): Promise<Mandate[]> {
  return ids.length > 0 ? mandatesWhere(view, sql`mandates.id = any(${ids})`) : [];
}

export function loadMandatesOf(view: View, customerId: string): Promise<Mandate[]> {
  return mandatesWhere(view, sql`mandates.customer_id = ${customerId}`);
}

export async function findMandate(view: View, id: string): Promise<Mandate> {
  return found(await loadMandates(view, [id]));
}

export async function requireMandate(view: View, id: string): Promise<void> {
  const own = view.db.selectFrom('mandates').select('id').where(ownedBy(view, 'mandates'));
  found(await own.where('id', '=', id).execute());
}

const SOONEST_THEN_NEWEST: Listing['keys'] = [
  [sql`coalesce(next_debit_date, date '9999-12-31')`, 'date'],
  [sql`date_part('epoch', to_timestamp(0) - created_at)`, 'float8'],
  BY_ID,
];

/** Asked in the list's order, since otherwise the planner may search the whole table for one. */
export async function hasMandates({ db, businessId }: View): Promise<boolean> {
  const sources = [sql`mandates where business_id = ${businessId}`];
  const first = await readPlaces(
    db,
    { sources, keys: SOONEST_THEN_NEWEST },
    { after: null, count: 1 },
  );
  return first.length > 0;
}

export async function listMandates(view: View, query: MandateQuery): Promise<Page<Mandate>> {
  const { status, purpose, customerId, q } = query;
  const source = allOf(
    sql`mandates where ${await mandateSearch(view, q)}`,
    status && sql`status = ${status}`,
    purpose && sql`purpose = ${purpose}`,
    customerId && sql`customer_id = ${customerId}`,
  );
  const listing = { sources: [source], keys: SOONEST_THEN_NEWEST };
  return readPage(view.db, listing, query, (ids) => loadMandates(view, ids));
}
