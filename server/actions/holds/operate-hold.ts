// What the operator does to the hold on everyone.
import { sql } from 'kysely';
import { DAY_MS, latest } from '../../../domain/calendar';
import type { Database } from '../../db/database';
import { isHeldForRestore, type WatchRow } from '../../db/watch';
import type { Context } from '../context';
import { restoreHold } from './judge-reading';
import { missingSpans } from './report-coverage';

/** A mandate's own debit and a retry. */
const NOTICES_A_DAY = 2;
/** Notices go this long ahead, so a gap of a moment can hold several days' worth. */
const NOTICE_DAYS_AHEAD = 2;

async function changeWatch<Result>(
  { db, watch }: Context,
  change: (row: WatchRow, trx: Database) => Promise<Result>,
): Promise<Result> {
  if ((await watch.check()).hold === 'own_clock') {
    throw new Error("This machine's clock disagrees with the database's. Put that right first.");
  }
  return db.transaction().execute(async (trx) => {
    const row = await trx.selectFrom('watch').selectAll().forUpdate().executeTakeFirstOrThrow();
    return change(row, trx);
  });
}

const trustClock = (now: Date): Partial<WatchRow> => ({
  clockDoubtedAt: null,
  endingsWaitUntil: null,
  beatAt: new Date(),
  beatOnBooks: now,
});

/** Adyen refuses a notice whose number it has seen, and the numbers drawn in the gap are lost. */
async function passUsedNoticeNumbers(row: WatchRow, trx: Database, now: Date): Promise<void> {
  const { restoredTo, restoreSeenAt, reconciledAt } = row;
  if (!restoredTo || !restoreSeenAt || reconciledAt) return;
  const gapDays = Math.ceil(Math.max(0, restoreSeenAt.getTime() - restoredTo.getTime()) / DAY_MS);
  await sql`
    update mandates set notices_sent = notices_sent + ${NOTICES_A_DAY * (gapDays + NOTICE_DAYS_AHEAD)}
    where id in (
      select id from mandates where ended_at is null and status <> 'draft'
      order by id for no key update)`.execute(trx);
  await trx.updateTable('watch').set({ reconciledAt: now }).execute();
}

export function noteReconciled(context: Context): Promise<void> {
  return changeWatch(context, async (row, trx) => {
    await passUsedNoticeNumbers(row, trx, context.clock.now());
    if ((await missingSpans(trx, row, 'received')).length > 0) return;
    await trx.updateTable('watch').set({ upiUnchecked: false }).execute();
  });
}

/** For a restore that kept the database's identity, as a disk snapshot does. */
export function holdForRestore(context: Context, restoredTo: Date): Promise<void> {
  const now = context.clock.now();
  if (restoredTo > now) throw new Error('That time is in the future.');
  return changeWatch(context, async (row, trx) => {
    // The restore explains a long silence.
    const trust = row.clockDoubtedAt ? trustClock(now) : {};
    await trx
      .updateTable('watch')
      .set({ ...trust, ...restoreHold(row, restoredTo, now) })
      .execute();
  });
}

export type Resumed = 'nothing' | 'clock' | 'clock_only' | 'restore' | 'restore_upi_unchecked';

const NOT_RECONCILED =
  'The hold stays, since payers may have paid after the backup. First run: upi-autopay admin reconcile';
const noReport = (missing: string[]): string =>
  [
    "The hold stays, since only Adyen's report shows who paid by UPI after the backup. None covers:",
    ...missing,
    'First run: upi-autopay admin reconcile --adyen-report FILE',
    'If you cannot get the report, resume with --no-adyen-report. Then only new mandates collect, until it is read.',
  ].join('\n');

async function hasSentMandate(trx: Database): Promise<boolean> {
  const sent = trx.selectFrom('mandates').select('id').where('status', '<>', 'draft').limit(1);
  return (await sent.execute()).length > 0;
}

/** Lifts one hold, the clock's first: a restore cannot be reconciled while the clock is in doubt. */
export function resumeCollection(
  context: Context,
  { withoutReport }: { withoutReport: boolean },
): Promise<Resumed> {
  return changeWatch(context, async (row, trx) => {
    const now = context.clock.now();
    const watch = trx.updateTable('watch');
    if (row.clockDoubtedAt) {
      await watch.set(trustClock(now)).execute();
      return isHeldForRestore(row) ? 'clock_only' : 'clock';
    }
    if (!isHeldForRestore(row)) return 'nothing';

    const hasUpi = context.providers.rails.upi !== undefined;
    const missing = row.upiUnchecked && hasUpi ? await missingSpans(trx, row, 'received') : [];
    const upiUnchecked = missing.length > 0;
    if (upiUnchecked && !withoutReport) throw new Error(noReport(missing));
    if (!row.reconciledAt && (await hasSentMandate(trx))) throw new Error(NOT_RECONCILED);
    await watch.set({ resumedAt: latest(now, row.beatOnBooks ?? now), upiUnchecked }).execute();
    await trx.updateTable('cancellations').set({ dueAt: now }).where('dueAt', 'is', null).execute();
    return upiUnchecked ? 'restore_upi_unchecked' : 'restore';
  });
}
