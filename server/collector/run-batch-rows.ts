import pLimit from 'p-limit';
import { later } from '../../domain/calendar';
import { type ProblemCode, Refusal } from '../../domain/problems';
import { ROW_WORK } from '../actions/batches/row-work';
import { changingTogether, transactingTogether } from '../actions/change-together';
import type { Context } from '../actions/context';
import { finishRow, type RowResult } from '../db/batches/rows';
import type { StoredBatch, StoredRow } from '../db/batches/tables';
import { leaseEnd } from './lease';

/** Rows that wait for a provider cost nothing, but those at the database slow everyone's requests. */
const ROWS_SAVING_AT_ONCE = 4;
/** After this long a worker gives the next row back to the queue, so that it can stop promptly. */
const TURN_MS = 3000;
/** Someone is watching the progress bar, so a row that keeps failing is given up within minutes. */
const RETRY_WAITS_MS = [5000, 20_000, 80_000];
const MAY_PASS: ProblemCode[] = ['provider_unreachable', 'internal_error', 'clock_in_doubt'];

export function createRowRunner(context: Context): (row: StoredRow) => Promise<void> {
  const { db, clock, log } = context;
  const change = changingTogether(context);
  const transact = transactingTogether(context);
  const inTurn = pLimit(ROWS_SAVING_AT_ONCE);

  const keepDraft = (err: unknown): void => log.warn({ err }, "A failed row's mandate was kept");

  /** Null when the row is to be tried again. */
  async function run({ businessId, kind }: StoredBatch, row: StoredRow): Promise<RowResult | null> {
    const work = ROW_WORK[kind];
    let mandateId: string | null = null;
    try {
      if (!row.id) throw new Error(`A row of ${kind} is due that was never started`);
      const job = {
        businessId,
        id: row.id,
        values: row.fields,
        customerId: row.customerId ?? '',
        mandateId: row.mandateId ?? '',
        debitId: row.debitId ?? '',
        change,
        transact,
      };
      mandateId = await (work.savesTogether
        ? work.save(context, job)
        : inTurn(work.save, context, job));
      if (!mandateId) return { status: 'done', problem: null, mandateId };
      await work.call?.(context, { ...job, mandateId });
      const problem = (await work.finish?.(context, { ...job, mandateId })) ?? null;
      return { status: 'done', problem, mandateId };
    } catch (error) {
      if (!(error instanceof Refusal))
        log.error({ err: error, rowId: row.id }, "A batch's row failed");
      const { code, field = 'mandateId' } =
        error instanceof Refusal ? error : new Refusal('internal_error');
      if (MAY_PASS.includes(code) && row.tries < RETRY_WAITS_MS.length) return null;
      if (mandateId) await work.undo?.(context, businessId, mandateId).catch(keepDraft);
      return { status: 'failed', problem: { field, code }, mandateId: row.mandateId };
    }
  }

  async function tryLater({ id, tries }: StoredRow): Promise<void> {
    await db
      .updateTable('batchRows')
      .set({ tries: tries + 1, dueAt: later(clock.now(), RETRY_WAITS_MS[tries] ?? 0) })
      .where((where) => where.and({ id, status: 'ready' }))
      .execute();
  }

  // Each row that finishes takes the batch's next, without waiting for the collector to look again.
  return async (claimed) => {
    const batch = await db
      .selectFrom('batches')
      .selectAll()
      .where('id', '=', claimed.batchId)
      .executeTakeFirstOrThrow();
    const turnEnds = later(clock.now(), TURN_MS);
    for (let row: StoredRow | undefined = claimed; row;) {
      const result = await run(batch, row);
      if (!result) return tryLater(row);
      const now = clock.now();
      const goesOn = now < turnEnds;
      row = await finishRow(db, row, result, goesOn ? leaseEnd(context, now) : now);
      if (!goesOn) return;
    }
  };
}
