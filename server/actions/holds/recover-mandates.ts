// What a restore lost of mandates: the approval of one that the books hold, or the whole of one.
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { applyMandateEvent } from '../../../domain/book/approvals';
import { missDebitsOfGap } from '../../../domain/book/lost-approval';
import { dayOf } from '../../../domain/calendar';
import type { RailName } from '../../../domain/vocabulary';
import { inserting, write } from '../../db/books/bulk';
import { isHeldForRestore, readWatch } from '../../db/watch';
import { ok } from '../../providers/gateway';
import type { ListedMandate, Outcome, Rail } from '../../providers/rail';
import { changeBooks } from '../change-books';
import type { Context } from '../context';
import { isAboutMandate } from '../events/find-subjects';
import { nameHolder } from '../events/unmatched-case';
import { wakeWaitingEvents } from '../events/wake-waiting-events';

const MANDATES_AT_ONCE = 4;

export interface Recovered {
  approvals: number;
  lostMandates: number;
  /** What a provider could not be asked about, and why. */
  unlisted: string[];
}

/** Also asks about those that have lapsed since, whose tokens are then cancelled. */
export async function recoverApprovals(context: Context, tally: Recovered): Promise<void> {
  const { restoredTo, restoreSeenAt } = await readWatch(context.db);
  if (!restoredTo || !restoreSeenAt) return;
  const unapproved = await context.db
    .selectFrom('mandates')
    .select(['id', 'rail', 'token', 'providerDetails as details'])
    .select(['providerAccount as account', 'providerMandateRef as mandateRef'])
    .where('approvedAt', 'is', null)
    .where('providerMandateRef', 'is not', null)
    .where('createdAt', '<=', restoreSeenAt)
    .where((where) => where('endedAt', 'is', null).or('endedAt', '>=', restoredTo))
    .$narrowType<{ account: string; mandateRef: string }>()
    .execute();

  await pLimit(MANDATES_AT_ONCE).map(unapproved, async (mandate) => {
    const rail = context.providers.rails[mandate.rail];
    const found = await (rail?.findApprovals ?? rail?.pollApproval)?.(mandate);
    if (!found) return;
    if (found.kind !== 'ok') {
      tally.unlisted.push(`${mandate.mandateRef} was not looked up: ${found.detail}`);
      return;
    }
    const events = found.value.filter(isAboutMandate);
    if (events.length === 0) return;
    await changeBooks(context, [{ mandateId: mandate.id, holding: 'dues' }], (open) => {
      const book = open.book(mandate.id);
      if (book.mandate.approvedAt) return;
      for (const event of events) applyMandateEvent(book, event, new Date(event.at));
      if (!book.mandate.approvedAt) return;
      missDebitsOfGap(book);
      tally.approvals += 1;
    });
    await wakeWaitingEvents(
      context,
      events.flatMap((event) => event.token ?? []),
    );
  });
}

async function tokensOf(
  rail: Rail | undefined,
  mandate: ListedMandate,
): Promise<Outcome<string[]>> {
  if (mandate.token) return ok([mandate.token]);
  const found = (await rail?.findApprovals?.(mandate)) ?? ok([]);
  if (found.kind !== 'ok') return found;
  return ok(found.value.filter(isAboutMandate).flatMap(({ token }) => token ?? []));
}

async function raiseLostMandate(
  { db, providers, clock }: Context,
  rail: RailName,
  mandate: ListedMandate,
  tally: Recovered,
): Promise<void> {
  const { account, mandateRef, details } = mandate;
  const holder = await nameHolder(db, rail, account);
  // An account that no business has may be another installation's, so its tokens are left alone.
  const tokens = holder ? await tokensOf(providers.rails[rail], mandate) : ok([]);
  if (tokens.kind !== 'ok') {
    tally.unlisted.push(`${mandateRef} was not looked up: ${tokens.detail}`);
    return;
  }
  const advice = holder
    ? `We cancel it at the provider. Ask ${holder} to send it again.`
    : "No business has that account. If the restore lost one, cancel the token in the provider's console.";
  const detail = `${mandateRef}, approved by ${dayOf(new Date(mandate.at))} on account ${account}, is not in the books. ${advice}`;

  await db.transaction().execute(async (trx) => {
    const now = clock.now();
    // Held back, since the operator may yet restore a later backup that has this mandate.
    const watch = await trx.selectFrom('watch').selectAll().forShare().executeTakeFirstOrThrow();
    const dueAt = isHeldForRestore(watch) ? null : now;
    const raised = await trx
      .insertInto('cases')
      .values({ kind: 'lost_mandate', subject: mandateRef, detail, raisedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!raised) return;
    tally.lostMandates += 1;
    const rows = tokens.value.map((token) => ({
      rail,
      account,
      mandateRef,
      token,
      details,
      dueAt,
    }));
    await write(trx, inserting('cancellations', rows));
  });
}

/** Its terms are gone, so nothing can collect on it, and its payer must not be left thinking so. */
export async function raiseLostMandates(
  context: Context,
  rail: RailName,
  listed: ListedMandate[],
  tally: Recovered,
): Promise<void> {
  const newestFirst = listed.toSorted((first, second) => second.at.localeCompare(first.at));
  const lost = new Map(newestFirst.map((mandate) => [mandate.mandateRef, mandate]));
  const known = await context.db
    .selectFrom('mandates')
    .select('providerMandateRef')
    .where('providerMandateRef', '=', sql<string>`any(${[...lost.keys()]})`)
    .execute();
  for (const { providerMandateRef } of known) lost.delete(String(providerMandateRef));
  await pLimit(MANDATES_AT_ONCE).map([...lost.values()], (mandate) =>
    raiseLostMandate(context, rail, mandate, tally),
  );
}
