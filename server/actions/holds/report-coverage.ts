// Which part of what a restore lost Adyen's reports have been shown to cover.
import { sql } from 'kysely';
import {
  DAY_MS,
  dayOf,
  earliest,
  later,
  latest,
  MINUTE_MS,
  msIntoDay,
  startOfDay,
} from '../../../domain/calendar';
import { groupBy } from '../../../domain/group-by';
import { inserting, write } from '../../db/books/bulk';
import type { Database } from '../../db/database';
import type { ReportSpanRow, WatchRow } from '../../db/watch';

/** Before the gap too, since a bank takes days to decide a payment that was started then. */
export const LOOK_BACK_MS = 10 * DAY_MS;

type Report = ReportSpanRow['report'];
type Span = Pick<ReportSpanRow, 'startsAt' | 'endsAt'>;

export interface Coverage extends Span {
  report: Report;
  /** Those that its rows name. */
  accounts: string[];
  /** The operator's word that it was made for the others too. */
  allAccounts: boolean;
}

/** What each account that has sent a mandate needs covered. */
async function neededSpans(db: Database, watch: WatchRow): Promise<(Span & { account: string })[]> {
  const { restoredTo, restoreSeenAt } = watch;
  if (!restoredTo || !restoreSeenAt) return [];
  const { rows } = await sql<{ account: string; firstAt: Date }>`
    select provider_merchant_id as account, min(mandates.created_at) as first_at
    from mandates join businesses on businesses.id = business_id
    where mandates.status <> 'draft' and provider_merchant_id is not null
    group by 1 order by 1`.execute(db);
  // The gap ends with the restore itself, in which nothing ran. Reports give whole seconds.
  const restoringMs = Math.min(MINUTE_MS, (restoreSeenAt.getTime() - restoredTo.getTime()) / 10);
  const stoppedBy = later(restoreSeenAt, -restoringMs);
  const endsAt = later(stoppedBy, -stoppedBy.getUTCMilliseconds());
  return rows.map(({ account, firstAt }) => {
    const firstDay = dayOf(latest(later(restoredTo, -LOOK_BACK_MS), firstAt));
    return { account, startsAt: startOfDay(firstDay), endsAt };
  });
}

/** A report that was made for these accounts would name them. */
async function accountsDebitedIn(db: Database, { startsAt, endsAt }: Span): Promise<Set<string>> {
  const { rows } = await sql<{ account: string }>`
    select distinct provider_account as account
    from attempts join debits on debits.id = debit_id join mandates on mandates.id = mandate_id
    where rail = 'upi' and state = 'succeeded'
      and started_at >= ${startsAt} and closed_at <= ${endsAt}`.execute(db);
  return new Set(rows.map(({ account }) => account));
}

/** Only once the report's entries are booked. */
export async function keepCoverage(db: Database, watch: WatchRow, read: Coverage): Promise<void> {
  const { restoreSeenAt } = watch;
  const { report, startsAt, endsAt } = read;
  const named = new Set(read.accounts);
  // The accounting report can be filtered down to reversals, so there silence shows nothing.
  const mustBeNamed =
    read.allAccounts && report === 'received' ? await accountsDebitedIn(db, read) : new Set();
  const rows = (await neededSpans(db, watch))
    .filter(({ account }) => named.has(account) || (read.allAccounts && !mustBeNamed.has(account)))
    .map(({ account }) => ({ restoreSeenAt, report, account, startsAt, endsAt }));
  await write(db, inserting('reportSpans', rows, sql`on conflict do nothing`));
}

/** `covered` is in order of start. */
function uncovered(needed: Span, covered: readonly Span[]): Span[] {
  const holes: Span[] = [];
  let { startsAt } = needed;
  for (const span of [...covered, { startsAt: needed.endsAt, endsAt: needed.endsAt }]) {
    const endsAt = earliest(span.startsAt, needed.endsAt);
    if (startsAt < endsAt) holes.push({ startsAt, endsAt });
    startsAt = latest(startsAt, span.endsAt);
  }
  return holes;
}

/** As the operator would type it. */
export const indianTime = (at: Date): string =>
  `${dayOf(at)}T${new Date(msIntoDay(at)).toISOString().slice(11, 19)}+05:30`;

/** One line for each span that no report of this kind covers, with the accounts that lack it. */
export async function missingSpans(
  db: Database,
  watch: WatchRow,
  report: Report,
): Promise<string[]> {
  const kept = await db
    .selectFrom('reportSpans')
    .selectAll()
    .where('restoreSeenAt', '=', watch.restoreSeenAt)
    .where('report', '=', report)
    .orderBy('startsAt')
    .execute();
  const covered = groupBy(kept, ({ account }) => account);

  const holes = (await neededSpans(db, watch)).flatMap(({ account, ...needed }) =>
    uncovered(needed, covered.get(account) ?? []).map(({ startsAt, endsAt }) => ({
      account,
      span: `${indianTime(startsAt)} to ${indianTime(endsAt)}`,
    })),
  );
  return [...groupBy(holes, ({ span }) => span)].map(
    ([span, lacking]) => `  ${span} on ${lacking.map(({ account }) => account).join(', ')}`,
  );
}
