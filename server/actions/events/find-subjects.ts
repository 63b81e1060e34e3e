import { sql } from 'kysely';
import { readAttemptRef } from '../../../domain/book/attempts';
import { firstDebitOf } from '../../../domain/book/pay-requests';
import { debitOfRefund } from '../../../domain/book/refunds';
import type {
  LinkPaymentEvent,
  MandateEvent,
  PaymentEvent,
  RailEvent,
  RefundEvent,
} from '../../../domain/rail-events';
import type { Database } from '../../db/database';
import type { BookKey } from '../change-books';

export interface Subject extends BookKey {
  attemptId?: string;
}

export const isAboutPayment = (event: RailEvent): event is RailEvent & PaymentEvent =>
  'attemptRef' in event;
export const isAboutMandate = (event: RailEvent): event is RailEvent & MandateEvent =>
  'mandateRef' in event;
export const isAboutRefund = (event: RailEvent): event is RailEvent & RefundEvent =>
  'refundId' in event;
export const isAboutLink = (event: RailEvent): event is RailEvent & LinkPaymentEvent =>
  'payRequestId' in event;

/** The name by which an event finds its record: ours where it has one, or else the provider's. */
export function refOf(event: RailEvent): string | null {
  if (isAboutPayment(event)) return event.attemptRef ?? event.paymentRef;
  if (isAboutMandate(event)) return event.mandateRef ?? event.token;
  if (isAboutRefund(event)) return event.refundId;
  if (isAboutLink(event)) return event.payRequestId;
  return event.account;
}

type Found = Subject & { ref: string };

async function attemptsBy(
  db: Database,
  column: 'id' | 'paymentRef',
  refs: string[],
): Promise<Found[]> {
  if (refs.length === 0) return [];
  const { rows } = await sql<Found>`
    select ${sql.ref(column)} as ref, id as attempt_id, debit_id,
      (select mandate_id from debits where id = debit_id) as mandate_id
    from attempts where ${sql.ref(column)} = any(${refs})`.execute(db);
  return rows;
}

/** An attempt's key also names its debit, which a restore may have kept when it lost the attempt. */
async function debitsNamedIn(db: Database, attemptRefs: string[]): Promise<Found[]> {
  if (attemptRefs.length === 0) return [];
  const debitIds = attemptRefs.map((ref) => readAttemptRef(ref)?.debitId ?? null);
  const { rows } = await sql<Found>`
    select ref, ref as attempt_id, debit_id, mandate_id
    from unnest(${attemptRefs}::text[], ${debitIds}::text[]) as named(ref, debit_id)
    join debits on debits.id = named.debit_id collate "C"`.execute(db);
  return rows;
}

async function mandatesBy(
  db: Database,
  column: 'providerMandateRef' | 'token',
  refs: string[],
): Promise<Found[]> {
  if (refs.length === 0) return [];
  const { rows } = await sql<Found>`
    select ${sql.ref(column)} as ref, id as mandate_id
    from mandates where ${sql.ref(column)} = any(${refs})`.execute(db);
  return rows;
}

/** By their debit, so that a refund which a restore lost is found too. */
async function refundsBy(db: Database, ids: string[]): Promise<Found[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<Found>`
    select ref, mandate_id, debit_id
    from unnest(${ids}::text[], ${ids.map(debitOfRefund)}::text[]) as named(ref, debit_id)
    join debits on debits.id = named.debit_id collate "C"`.execute(db);
  return rows;
}

/** By their first debit, so that a request which a restore lost is found too. */
async function payRequestsBy(db: Database, ids: string[]): Promise<Found[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<Found>`
    select ref, ref as pay_request_id, mandate_id, 'everything' as holding
    from unnest(${ids}::text[], ${ids.map(firstDebitOf)}::text[]) as named(ref, debit_id)
    join debits on debits.id = named.debit_id collate "C"`.execute(db);
  return rows;
}

/** The records that the events are about, by `refOf`. */
export async function findSubjects(
  db: Database,
  events: RailEvent[],
): Promise<Map<string | null, Subject>> {
  const payments = events.filter(isAboutPayment);
  const mandates = events.filter(isAboutMandate);
  const refundIds = events.filter(isAboutRefund).map((event) => event.refundId);
  const payRequestIds = events.filter(isAboutLink).map((event) => event.payRequestId);
  const found = [
    ...(await payRequestsBy(db, payRequestIds)),
    ...(await refundsBy(db, refundIds)),
    ...(await attemptsBy(
      db,
      'id',
      payments.flatMap((event) => event.attemptRef ?? []),
    )),
    ...(await attemptsBy(
      db,
      'paymentRef',
      payments.flatMap((event) => (event.attemptRef ? [] : (event.paymentRef ?? []))),
    )),
    ...(await mandatesBy(
      db,
      'providerMandateRef',
      mandates.flatMap((event) => event.mandateRef ?? []),
    )),
    ...(await mandatesBy(
      db,
      'token',
      mandates.flatMap((event) => (event.mandateRef ? [] : (event.token ?? []))),
    )),
  ];
  const known = new Set(found.map(({ ref }) => ref));
  const unknown = payments.flatMap(({ attemptRef }) =>
    attemptRef && !known.has(attemptRef) ? attemptRef : [],
  );
  found.push(...(await debitsNamedIn(db, unknown)));
  return new Map(found.map((subject) => [subject.ref, subject]));
}
