import { sql } from 'kysely';
import type { ImportKind } from '../../../domain/batch-words';
import { Refusal } from '../../../domain/problems';
import { likeliestSheet } from '../../../domain/sheets/layout';
import { replaceRows } from '../../db/batches/rows';
import type { StoredBatch } from '../../db/batches/tables';
import type { View } from '../../db/reads/view';
import { viewIn, type Context } from '../context';
import { type OpenSheets, planSheet } from './plan-sheet';
import { addPreview } from './previews';

/** Works the preview out afresh, since any one choice can change every row. */
export async function savePreview(
  context: Context,
  view: View,
  id: string,
  open: OpenSheets,
): Promise<void> {
  const { db } = view;
  const { rows, facts } = await planSheet(context, view, open);
  await replaceRows(db, id, rows);
  await db
    .updateTable('batches')
    .set({ facts: sql`${JSON.stringify(facts)}::json` })
    .where('id', '=', id)
    .execute();
}

/** Null for a bulk action, and once the batch has started. */
export async function openSheets(
  { db }: View,
  { id, kind }: StoredBatch,
): Promise<OpenSheets | null> {
  const stored = await db
    .selectFrom('batchSheets')
    .selectAll()
    .where('batchId', '=', id)
    .executeTakeFirst();
  if (!stored) return null;
  return {
    kind: kind as ImportKind,
    sheets: JSON.parse(stored.sheets),
    choices: JSON.parse(stored.choices),
  };
}

export async function importSheet(
  context: Context,
  businessId: string,
  { kind, bytes }: { kind: ImportKind; bytes: Buffer },
  id: string,
): Promise<void> {
  // Loaded here so that the build gives it a chunk of its own, beside the reader.
  const { readFile } = await import('../../sheets/read-file');
  const sheets = await readFile(bytes);
  const sheet = likeliestSheet(kind, sheets);
  if (sheet < 0)
    throw new Refusal(sheets.some((tab) => tab.cutShort) ? 'too_many_rows' : 'no_table', 'file');

  const choices = { sheet, columns: {}, defaults: {}, addCustomers: true, mends: {} };
  await context.db.transaction().execute(async (trx) => {
    const view = viewIn(context, trx, businessId);
    if (!(await addPreview(view, id, kind))) return;
    await savePreview(context, view, id, { kind, sheets, choices });
    const stored = { sheets: JSON.stringify(sheets), choices: JSON.stringify(choices) };
    await trx
      .insertInto('batchSheets')
      .values({ batchId: id, ...stored })
      .execute();
  });
}
