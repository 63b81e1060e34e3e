// Books what the providers' own records show and ours lack. Running it again changes nothing.
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { readAttemptRef } from '../../../domain/book/attempts';
import { addDebit } from '../../../domain/book/debits';
import { DAY_MS, dayOf, later } from '../../../domain/calendar';
import type { RailEvent } from '../../../domain/rail-events';
import type { RailName } from '../../../domain/vocabulary';
import { readWatch } from '../../db/watch';
import type { ListedDebit, ListedPayment } from '../../providers/rail';
import { changeBooks } from '../change-books';
import type { Context } from '../context';
import { isAboutLink } from '../events/find-subjects';
import { receiveEvents } from '../events/receive-events';
import { refuseWhileClockInDoubt } from './clock-in-doubt';
import { noteReconciled } from './operate-hold';

/** Before the gap too, since a bank takes days to decide a payment that was started then. */
const LOOK_BACK_MS = 10 * DAY_MS;
const PAYMENTS_AT_ONCE = 500;
const ACCOUNTS_AT_ONCE = 4;

type Decided = ListedPayment & RailEvent;

export interface Reconciled {
  payments: number;
  failures: number;
  /** The providers' references of payments that name no record of ours. */
  unmatched: string[];
  /** Why an account's payments could not be listed. */
  unlisted: string[];
}

const isDebit = (payment: Decided): payment is ListedDebit & RailEvent => 'attemptRef' in payment;

/** A listed failure may since have turned into a success, so it never reopens a closed attempt. */
async function notYetBooked({ db }: Context, listed: Decided[]): Promise<Decided[]> {
  const attempts = await db
    .selectFrom('attempts')
    .select(['id', 'state', 'paymentRef'])
    .where('id', '=', sql<string>`any(${listed.filter(isDebit).map((each) => each.attemptRef)})`)
    .where('closedAt', 'is not', null)
    .execute();
  const closed = new Map(attempts.map((attempt) => [attempt.id, attempt]));
  const linkRefs = listed.filter(isAboutLink).map(({ paymentRef }) => paymentRef);
  const links = await db
    .selectFrom('payments')
    .select('providerRef')
    .where('providerRef', '=', sql<string>`any(${linkRefs})`)
    .execute();
  const paidLinks = new Set(links.map(({ providerRef }) => providerRef));
  return listed.filter((payment) => {
    if (paidLinks.has(payment.paymentRef)) return false;
    const attempt = isDebit(payment) && closed.get(payment.attemptRef);
    if (!attempt) return true;
    const isBooked = attempt.state !== 'failed' && attempt.paymentRef === payment.paymentRef;
    return payment.kind === 'succeeded' && !isBooked;
  });
}

/** A debit that the merchant asked for in the gap is itself missing from the books. */
async function bringBackDebit(context: Context, payment: ListedDebit): Promise<void> {
  const { drawnOn, account, amountPaise, at } = payment;
  const id = readAttemptRef(payment.attemptRef)?.debitId;
  if (!id || payment.kind !== 'succeeded') return;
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

/** As events, so that each has the effect that its webhook had, and one that fits nothing is raised. */
async function bookSome(
  context: Context,
  rail: RailName,
  some: Decided[],
  tally: Reconciled,
): Promise<void> {
  const idOf = ({ kind, paymentRef }: Decided): string => `listed:${rail}:${paymentRef}:${kind}`;
  const missing = await notYetBooked(context, some);
  const stored = async (): Promise<Map<string, boolean>> => {
    const rows = await context.db
      .selectFrom('providerEvents')
      .select(['id', 'processed'])
      .where('id', '=', sql<string>`any(${missing.map(idOf)})`)
      .execute();
    return new Map(rows.map(({ id, processed }) => [id, processed]));
  };

  const before = await stored();
  for (const payment of missing.filter(isDebit)) await bringBackDebit(context, payment);
  await receiveEvents(
    context,
    missing.map((event) => ({ id: idOf(event), rail, type: 'listed', event, original: null })),
  );
  const after = await stored();
  for (const payment of missing) {
    if (!after.get(idOf(payment))) tally.unmatched.push(String(payment.paymentRef));
    else if (!before.has(idOf(payment)))
      tally[payment.kind === 'failed' ? 'failures' : 'payments'] += 1;
  }
}

export async function reconcile(
  context: Context,
  adyenReport: ListedPayment[],
): Promise<Reconciled> {
  refuseWhileClockInDoubt(context);
  const { db, providers, clock } = context;
  const tally: Reconciled = { payments: 0, failures: 0, unmatched: [], unlisted: [] };

  async function book(rail: RailName, listed: ListedPayment[]): Promise<void> {
    const decided = listed
      .filter((payment): payment is Decided => payment.kind !== 'pending')
      .toSorted((first, second) => first.at.localeCompare(second.at));
    for (let from = 0; from < decided.length; from += PAYMENTS_AT_ONCE) {
      await bookSome(context, rail, decided.slice(from, from + PAYMENTS_AT_ONCE), tally);
    }
  }

  await book('upi', adyenReport);
  const since = later((await readWatch(db)).restoredTo ?? clock.now(), -LOOK_BACK_MS);
  const accounts = await db
    .selectFrom('mandates')
    .select('providerAccount')
    .distinct()
    .where('rail', '=', 'enach')
    .where('providerAccount', 'is not', null)
    .$narrowType<{ providerAccount: string }>()
    .execute();
  await pLimit(ACCOUNTS_AT_ONCE).map(accounts, async ({ providerAccount }) => {
    const listed = await providers.rails.enach?.listPayments?.(providerAccount, since);
    if (listed?.kind === 'ok') return book('enach', listed.value);
    tally.unlisted.push(
      `${providerAccount} was not listed: ${listed?.detail ?? 'eNACH has no keys'}`,
    );
  });
  await noteReconciled(context);
  return tally;
}
