// Books what the providers' own records show and ours lack. Running it again changes nothing.
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { readAttemptRef } from '../../../domain/book/attempts';
import { addDebit } from '../../../domain/book/debits';
import { awaitForgottenAttempt } from '../../../domain/book/forgotten-attempts';
import { DAY_MS, dayOf, later } from '../../../domain/calendar';
import type { RailName } from '../../../domain/vocabulary';
import { saveCases } from '../../db/books/cases';
import type { Database } from '../../db/database';
import type { ProviderEventRow } from '../../db/tables';
import { readWatch } from '../../db/watch';
import type {
  ListedDebit,
  ListedMandate,
  ListedPayment,
  ListedReversal,
  Outcome,
} from '../../providers/rail';
import { changeBooks } from '../change-books';
import type { Context } from '../context';
import { LISTED } from '../events/apply-events';
import { receiveEvents } from '../events/receive-events';
import { unmatchedCase } from '../events/unmatched-case';
import { refuseWhileClockInDoubt } from './clock-in-doubt';
import { type Decided, isDebit, paymentsNotBooked, reversalsNotBooked } from './not-yet-booked';
import { noteReconciled } from './operate-hold';
import { raiseLostMandates, recoverApprovals, type Recovered } from './recover-mandates';
import { type Coverage, keepCoverage, LOOK_BACK_MS, missingSpans } from './report-coverage';

const PAYMENTS_AT_ONCE = 500;
const ACCOUNTS_AT_ONCE = 4;

export interface Reconciled extends Recovered {
  payments: number;
  failures: number;
  reversals: number;
  /** What names no record of ours, in words. */
  unmatched: string[];
  /** What each of Adyen's reports has yet to cover, in words. */
  missing: Record<Coverage['report'], string[]>;
}

/** Each is absent where the operator gave no such report. */
export interface AdyenReports {
  payments?: ListedPayment[];
  mandates?: ListedMandate[];
  reversals?: ListedReversal[];
  coverage?: Coverage[];
}

type Entry = Decided | ListedReversal;

/** A debit that the merchant asked for in the gap is itself missing from the books. */
async function bringBackDebit(context: Context, payment: ListedDebit): Promise<void> {
  const { drawnOn, account, amountPaise, at } = payment;
  const id = readAttemptRef(payment.attemptRef)?.debitId;
  if (!id || payment.kind === 'failed') return;
  const mandate = await context.db
    .selectFrom('mandates')
    .select('id')
    .where(drawnOn.token ? 'token' : 'providerMandateRef', '=', drawnOn.token ?? drawnOn.mandateRef)
    .where('providerAccount', '=', account)
    .where(sql<boolean>`not exists (select from debits where id = ${id})`)
    .executeTakeFirst();
  if (!mandate) return;

  await changeBooks(context, [{ mandateId: mandate.id }], async (open, trx) => {
    const { last } = await trx
      .selectFrom('debits')
      .select(sql<number>`coalesce(max(sequence_no), 0)`.as('last'))
      .where('mandateId', '=', mandate.id)
      .executeTakeFirstOrThrow();
    const scheduledDate = dayOf(new Date(at));
    addDebit(open.book(mandate.id), { id, sequenceNo: last + 1, scheduledDate, amountPaise });
  });
}

async function awaitUndecided(context: Context, payment: ListedDebit): Promise<void> {
  const { attemptRef: id, amountPaise, paymentRef, noticeRef = id } = payment;
  await bringBackDebit(context, payment);
  const debit = await context.db
    .selectFrom('debits')
    .select(['id as debitId', 'mandateId'])
    .where('id', '=', readAttemptRef(id)?.debitId ?? '')
    .where(sql<boolean>`not exists (select from attempts where id = ${id})`)
    .executeTakeFirst();
  if (!debit) return;
  await changeBooks(context, [debit], (open) => {
    const { book, debit: state } = open.debit(debit.mandateId, debit.debitId);
    const startedAt = new Date(payment.at);
    awaitForgottenAttempt(book, state, { id, amountPaise, paymentRef, noticeRef, startedAt });
  });
}

function referenceOf(entry: Entry): string {
  if ('refundId' in entry) return entry.refundId;
  return 'chargebackRef' in entry ? entry.chargebackRef : String(entry.paymentRef);
}

function counterOf(entry: Entry): 'payments' | 'failures' | 'reversals' {
  if ('refundId' in entry || 'chargebackRef' in entry) return 'reversals';
  return entry.kind === 'failed' ? 'failures' : 'payments';
}

/** As events, so that each has the effect that its webhook had, and one that fits nothing is raised. */
async function bookEntries(
  context: Context,
  rail: RailName,
  entries: Entry[],
  tally: Reconciled,
): Promise<void> {
  const missing = new Map(
    entries.map((entry) => [`${LISTED}:${rail}:${referenceOf(entry)}:${entry.kind}`, entry]),
  );
  const stored = async (): Promise<Map<string, ProviderEventRow>> => {
    const rows = await context.db
      .selectFrom('providerEvents')
      .selectAll()
      .where('id', '=', sql<string>`any(${[...missing.keys()]})`)
      .execute();
    return new Map(rows.map((row) => [row.id, row]));
  };

  const before = await stored();
  await receiveEvents(
    context,
    [...missing].map(([id, event]) => ({ id, rail, type: LISTED, event, original: null })),
  );
  const after = await stored();
  for (const [id, entry] of missing) {
    const row = after.get(id);
    if (row?.processed === false) {
      const raised = await unmatchedCase(context.db, row, context.clock.now());
      await saveCases(context.db, [raised]);
      tally.unmatched.push(raised.detail);
    } else if (!before.has(id)) tally[counterOf(entry)] += 1;
  }
}

const oldestFirst = <Item extends { at: string }>(items: Item[]): Item[] =>
  items.toSorted((first, second) => first.at.localeCompare(second.at));

async function bookPayments(
  context: Context,
  rail: RailName,
  listed: ListedPayment[],
  tally: Reconciled,
): Promise<void> {
  const decided = oldestFirst(listed).filter((each): each is Decided => each.kind !== 'pending');
  for (let from = 0; from < decided.length; from += PAYMENTS_AT_ONCE) {
    const some = decided.slice(from, from + PAYMENTS_AT_ONCE);
    const missing = await paymentsNotBooked(context.db, some);
    for (const payment of missing.filter(isDebit)) await bringBackDebit(context, payment);
    await bookEntries(context, rail, missing, tally);
  }
  for (const payment of listed.filter(isDebit)) {
    if (payment.kind === 'pending') await awaitUndecided(context, payment);
  }
}

/** Also those whose every mandate the restore lost. */
async function enachAccounts(db: Database): Promise<string[]> {
  const { rows } = await sql<{ account: string | null }>`
    select provider_account as account from mandates where rail = 'enach'
    union select enach_merchant_id from businesses where enach_status = 'active'`.execute(db);
  return rows.flatMap(({ account }) => account ?? []);
}

/** Books an account's payments, and returns its reversals. */
async function reconcileAccount(
  context: Context,
  account: string,
  restoredTo: Date | null,
  tally: Reconciled,
): Promise<Outcome<ListedReversal[]> | undefined> {
  const { enach } = context.providers.rails;
  const since = later(restoredTo ?? context.clock.now(), -LOOK_BACK_MS);
  const paid = await enach?.listPayments?.(account, since);
  if (paid?.kind !== 'ok') return paid;
  await bookPayments(context, 'enach', paid.value, tally);
  if (restoredTo) {
    const approved = await enach?.listMandates?.(account, later(restoredTo, -DAY_MS));
    if (approved?.kind !== 'ok') return approved;
    await raiseLostMandates(context, 'enach', approved.value, tally);
  }
  return enach?.listReversals?.(account, since);
}

export async function reconcile(context: Context, adyen: AdyenReports): Promise<Reconciled> {
  refuseWhileClockInDoubt(context);
  const { db } = context;
  const watch = await readWatch(db);
  const { restoredTo } = watch;
  const counts = { payments: 0, failures: 0, reversals: 0, approvals: 0, lostMandates: 0 };
  const missing = { received: [], accounting: [] };
  const tally: Reconciled = { ...counts, unmatched: [], unlisted: [], missing };
  const reversals: [RailName, ListedReversal[]][] = [['upi', adyen.reversals ?? []]];

  await recoverApprovals(context, tally);
  await bookPayments(context, 'upi', adyen.payments ?? [], tally);
  if (restoredTo) await raiseLostMandates(context, 'upi', adyen.mandates ?? [], tally);
  await pLimit(ACCOUNTS_AT_ONCE).map(await enachAccounts(db), async (account) => {
    const reversed = await reconcileAccount(context, account, restoredTo, tally);
    if (reversed?.kind === 'ok') reversals.push(['enach', reversed.value]);
    else
      tally.unlisted.push(`${account} was not listed: ${reversed?.detail ?? 'eNACH has no keys'}`);
  });
  // Last, since a debit that was paid twice may have one payment on each rail.
  for (const [rail, listed] of reversals) {
    await bookEntries(context, rail, await reversalsNotBooked(db, oldestFirst(listed)), tally);
  }
  for (const read of adyen.coverage ?? []) await keepCoverage(db, watch, read);
  tally.missing.received = await missingSpans(db, watch, 'received');
  tally.missing.accounting = await missingSpans(db, watch, 'accounting');
  await noteReconciled(context);
  return tally;
}
