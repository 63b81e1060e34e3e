import { sql } from 'kysely';
import type { PlannedRow } from '../../../domain/sheets/planned-row';
import { insertRows } from '../books/bulk';
import type { Database } from '../database';
import type { StoredRow } from './tables';

export type RowToSave = PlannedRow & { id?: string; dueAt?: Date };

/** A row that was started and has not run yet. It is the condition of `batch_rows_to_run`. */
export const IS_TO_RUN = sql<boolean>`batch_rows.status = 'ready' and batch_rows.id is not null`;

export async function replaceRows(
  trx: Database,
  batchId: string,
  rows: RowToSave[],
): Promise<void> {
  await trx.deleteFrom('batchRows').where('batchId', '=', batchId).execute();
  const stored = rows.map((row) => ({
    id: row.id,
    batchId,
    line: row.line,
    status: row.status,
    fields: row.values,
    amountPaise: row.status === 'ready' ? row.values.amountPaise : null,
    problem: row.problem,
    leftOut: row.leftOut,
    customerId: row.customerId,
    mandateId: row.mandateId,
    debitId: row.debitId,
    dueAt: row.dueAt,
  }));
  await insertRows(trx, 'batchRows', stored);
}

export async function loadRows(trx: Database, batchId: string): Promise<PlannedRow[]> {
  const rows = trx.selectFrom('batchRows').selectAll().where('batchId', '=', batchId);
  return (await rows.orderBy('line').execute()).map(plannedRowOf);
}

export function plannedRowOf(row: StoredRow): PlannedRow {
  return {
    line: row.line,
    status: row.status,
    values: row.fields,
    problem: row.problem ?? undefined,
    leftOut: row.leftOut ?? undefined,
    customerId: row.customerId ?? undefined,
    mandateId: row.mandateId ?? undefined,
    debitId: row.debitId ?? undefined,
  };
}

export type RowResult = Pick<StoredRow, 'status' | 'problem' | 'mandateId'>;

/**
 * Records a row's result and makes its batch's next waiting row due, in one statement, so that a
 * batch keeps the same number of rows under way through any crash. Returns that next row.
 */
export async function finishRow(
  db: Database,
  { id, batchId }: StoredRow,
  { status, problem, mandateId }: RowResult,
  nextDueAt: Date,
): Promise<StoredRow | undefined> {
  const { rows } = await sql<StoredRow>`
    with finished as (
      update batch_rows
      set status = ${status}, problem = ${problem && JSON.stringify(problem)}::json,
        mandate_id = ${mandateId}, due_at = null
      where id = ${id} and status = 'ready' returning id)
    update batch_rows set due_at = ${nextDueAt}
    where exists (select from finished) and id = (
      select id from batch_rows where batch_id = ${batchId} and ${IS_TO_RUN} and due_at is null
      order by line limit 1 for no key update skip locked)
    returning *`.execute(db);
  return rows[0];
}
