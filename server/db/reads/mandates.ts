import { sql } from 'kysely';
import { isCollectedByHand } from '../../../domain/book/changeable';
import { holdsDues } from '../../../domain/book/dues';
import { whyNotSettled } from '../../../domain/book/skips';
import { dayOf } from '../../../domain/calendar';
import { termsTotal } from '../../../domain/instalments';
import { hasEnded } from '../../../domain/mandate-lifecycle';
import type { MandateQuery, PageQuery } from '../../../domain/schemas/queries';
import type { Mandate, Page } from '../../../domain/schemas/records';
import { whyNoSendAgain } from '../../../domain/send-again';
import { debitSums } from './dues';
import { allOf, BY_ID, byId, found, type Listing, readPage, readPlaces } from './paging';
import { mandateSearch } from './search';
import { successorFacts, successorId, wasTriedAgain } from './successors';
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
  'maxAmountPaise',
  'lastAmountPaise',
  'pausedUntil',
  'keepDues',
  'amountType',
  'frequency',
  'rail',
  'startDate',
  'endDate',
  'totalDebits',
  'periodCount',
  'validUntil',
  'status',
  'approvalToken',
  'approveBy',
  'approvedAt',
  'takesOverPaise',
  'awaitingBank',
  'providerMandateRef',
  'nextDebitDate',
  'replacesMandateId',
  'endedAt',
  'endReason',
  'mandates.createdAt',
  'mandates.updatedAt',
] as const;

const lastTextedAt = sql<Date | null>`(
  select max(sent_at) from messages where mandate_id = mandates.id
    and (kind = 'approve') = (mandates.status = 'pending_authorisation'))`;

function readRows(view: View, ids: string[]) {
  return view.db
    .selectFrom('mandates')
    .innerJoin('customers', 'customers.id', 'mandates.customerId')
    .crossJoinLateral(debitSums(dayOf(view.now)))
    .select(COLUMNS)
    .selectAll('sums')
    .select([lastTextedAt.as('lastTextedAt'), wasTriedAgain.as('wasTriedAgain')])
    .select([successorId.as('replacedByMandateId'), successorFacts.as('successors')])
    .where(ownedBy(view, 'mandates'))
    .where(sql<boolean>`mandates.id = any(${ids})`)
    .execute();
}

type MandateRow = Awaited<ReturnType<typeof readRows>>[number];

const wasSent = (row: MandateRow): boolean =>
  row.status !== 'draft' && row.providerMandateRef !== null;

const owedOn = (row: MandateRow): number =>
  hasEnded(row.status) && holdsDues(row) ? row.unsettledPaise : 0;

/** A successor that came to nothing is sent again in its predecessor's name. */
const standsFor = (row: MandateRow): string | null =>
  wasSent(row) && hasEnded(row.status) && !holdsDues(row) ? row.replacesMandateId : null;

function canSendAgain(row: MandateRow): boolean {
  const facts = { wasSent: wasSent(row), holdsDues: holdsDues(row), owedPaise: owedOn(row) };
  return !row.customerDeletedAt && !whyNoSendAgain({ ...row, ...row.successors, ...facts });
}

const takesPayment = (row: MandateRow): boolean =>
  row.unsettledPaise > 0 && !row.customerDeletedAt && !row.wasTriedAgain && !whyNotSettled(row);

/** A draft has no debits to add up. */
const totalOf = (row: MandateRow): number | null =>
  row.amountType === 'fixed' ? row.instalmentsPaise || termsTotal(row, row.periodCount) : null;

function toMandate(
  row: MandateRow,
  predecessor: MandateRow | undefined,
  publicUrl: string,
): Mandate {
  return {
    id: row.id,
    businessId: row.businessId,
    customerId: row.customerId,
    customerName: row.customerName,
    customerMobile: row.customerMobile,
    purpose: row.purpose,
    label: row.label,
    amountPaise: row.amountPaise,
    maxAmountPaise: row.maxAmountPaise,
    lastAmountPaise: row.lastAmountPaise,
    totalPaise: totalOf(row),
    pausedUntil: row.pausedUntil,
    keepDues: row.keepDues,
    amountType: row.amountType,
    frequency: row.frequency,
    rail: row.rail,
    startDate: row.startDate,
    endDate: row.endDate,
    totalDebits: row.totalDebits,
    periodCount: row.periodCount,
    validUntil: row.validUntil,
    status: row.status,
    authUrl: wasSent(row) ? `${publicUrl}/a/${row.approvalToken}` : null,
    approveBy: row.approveBy?.toISOString() ?? null,
    linkExpired: wasSent(row) && !row.approvedAt && hasEnded(row.status),
    collectedByHand: isCollectedByHand(row),
    awaitingBank: row.awaitingBank,
    providerMandateRef: row.providerMandateRef,
    nextDebitDate: row.nextDebitDate,
    paidDebits: row.paidDebits,
    processingDebits: row.processingDebits,
    balance: row.balance,
    carriedOverPaise: row.carriedOverPaise,
    skippedInPausePaise: row.skippedInPausePaise,
    refundingPaise: row.refundingPaise,
    owedPaise: owedOn(row),
    canSendAgain: canSendAgain(predecessor ?? row),
    lastTextedAt: row.lastTextedAt?.toISOString() ?? null,
    takesPayment: takesPayment(row),
    replacesMandateId: row.replacesMandateId,
    replacedByMandateId: row.replacedByMandateId,
    endedAt: row.endedAt?.toISOString() ?? null,
    endReason: row.endReason,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function loadMandates(view: View, ids: string[]): Promise<Mandate[]> {
  const rows = ids.length > 0 ? await readRows(view, ids) : [];
  const earlierIds = rows.flatMap((row) => standsFor(row) ?? []);
  const earlier = byId(earlierIds.length > 0 ? await readRows(view, earlierIds) : []);
  return rows.map((row) => toMandate(row, earlier.get(standsFor(row) ?? ''), view.publicUrl));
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

type MandateFilter = Omit<MandateQuery, keyof PageQuery>;

async function mandateListing(view: View, filter: MandateFilter): Promise<Listing> {
  const { status, purpose, customerId, q, replaced } = filter;
  const source = allOf(
    sql`mandates where ${await mandateSearch(view, q)}`,
    status && sql`status = ${status}`,
    purpose && sql`purpose = ${purpose}`,
    customerId && sql`customer_id = ${customerId}`,
    replaced !== 'show' && sql`not ${wasTriedAgain}`,
  );
  return { sources: [source], keys: SOONEST_THEN_NEWEST };
}

export async function listMandates(view: View, query: MandateQuery): Promise<Page<Mandate>> {
  const listing = await mandateListing(view, query);
  return readPage(view.db, listing, query, (ids) => loadMandates(view, ids));
}

/** The first `count` in the list's order. */
export async function listMandateIds(
  view: View,
  filter: MandateFilter,
  count: number,
): Promise<string[]> {
  const listing = await mandateListing(view, filter);
  return (await readPlaces(view.db, listing, { after: null, count })).map(({ id }) => id);
}
