import { sql } from 'kysely';
import { Refusal } from '../../../domain/problems';
import { personOf } from '../../../domain/sheets/find-existing';
import { IS_TO_RUN, loadRows, replaceRows, type RowToSave } from '../../db/batches/rows';
import type { View } from '../../db/reads/view';
import { viewIn, type Context } from '../context';
import { markWhatExists, tryBills } from './plan-sheet';
import { lockBatch } from './previews';

/**
 * Only this many of a batch's rows are due at a time, so a large batch stands in nobody's way. It is
 * enough for a hundred calls a second to a provider that takes 300 ms over each.
 */
const ROWS_UNDER_WAY = 45;
const MAX_RUNNING_BATCHES = 3;

/** Starts of one business take turns, so that each sees the rows of the one before. */
async function checkBusiness({ db, businessId }: View): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${`start ${businessId}`}))`.execute(db);
  const { rows } = await sql<{ status: string; running: number }>`
    select status, (
      select count(*) from batches where business_id = ${businessId}
        and exists (select from batch_rows where batch_id = batches.id and ${IS_TO_RUN})) as running
    from businesses where id = ${businessId}`.execute(db);
  if (rows[0]?.status !== 'active') throw new Refusal('kyc_not_approved');
  if (rows[0].running >= MAX_RUNNING_BATCHES) throw new Refusal('too_many_batches');
}

/** One owner with two flats is one new customer. */
function nameNewCustomers(context: Context, rows: RowToSave[]): void {
  const ids = new Map<string, string>();
  for (const row of rows) {
    const person = personOf(row.values);
    row.customerId ??= ids.get(person) ?? context.newId();
    ids.set(person, row.customerId);
  }
}

/** Hands the ready rows to the collector. A second Start changes nothing. */
export function startBatch(context: Context, businessId: string, id: string): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const view = viewIn(context, trx, businessId);
    const batch = await lockBatch(view, id);
    if (batch.startedAt) return;
    const [question] = batch.facts?.questions ?? [];
    if (question) throw new Refusal('column_needed', `columns.${question.field}`);
    await checkBusiness(view);

    const rows: RowToSave[] = await loadRows(trx, id);
    // Another import may have made some of them since the preview.
    if (batch.kind === 'mandates') await markWhatExists(view, rows);
    if (batch.kind === 'bills') await tryBills(context, view, rows);
    const ready = rows.filter((row) => row.status === 'ready');
    if (batch.kind === 'mandates') nameNewCustomers(context, ready);
    ready.forEach((row, index) => {
      row.id = context.newId();
      if (index < ROWS_UNDER_WAY) row.dueAt = view.now;
    });

    await replaceRows(trx, id, rows);
    await trx.deleteFrom('batchSheets').where('batchId', '=', id).execute();
    await trx
      .updateTable('batches')
      .set({ startedAt: view.now, expiresAt: null })
      .where('id', '=', id)
      .execute();
  });
}
