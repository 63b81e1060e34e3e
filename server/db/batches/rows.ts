import { sql } from 'kysely';
import type { PlannedRow } from '../../../domain/sheets/planned-row';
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
  const records = rows.map((row) => ({
    id: row.id,
    line: row.line,
    status: row.status,
    amount_paise: row.status === 'ready' ? row.values.amountPaise : undefined,
    problem: row.problem,
    left_out: row.leftOut,
    customer_id: row.customerId,
    mandate_id: row.mandateId,
    debit_id: row.debitId,
    due_at: row.dueAt,
  }));
  if (!records[0]) return;
  const columns = sql.raw(Object.keys(records[0]).join(', '));
  // The values are most of the bytes. Inside the records, PostgreSQL would parse them once more.
  await sql`
    insert into batch_rows (batch_id, fields, ${columns})
    select ${batchId}, cells, ${columns} from rows from (
      json_array_elements(${JSON.stringify(rows.map((row) => row.values))}::json),
      json_populate_recordset(null::batch_rows, ${JSON.stringify(records)}::json)
    ) as planned (cells)`.execute(trx);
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
