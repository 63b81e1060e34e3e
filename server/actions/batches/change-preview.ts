import { Refusal } from '../../../domain/problems';
import type { BatchChange, Defaults, RowMend } from '../../../domain/schemas/batches';
import { fold } from '../../../domain/sheets/cells';
import { findLayout } from '../../../domain/sheets/layout';
import type { StoredBatch } from '../../db/batches/tables';
import { requireMandate } from '../../db/reads/mandates';
import { found } from '../../db/reads/paging';
import type { View } from '../../db/reads/view';
import type { Context } from '../context';
import { openSheets, savePreview } from './import-sheet';
import type { OpenSheets } from './plan-sheet';
import { changePreview } from './previews';

async function choose(
  context: Context,
  view: View,
  batch: StoredBatch,
  change: (open: OpenSheets) => void,
): Promise<void> {
  const open = await openSheets(view, batch);
  if (!open) throw new Refusal('not_an_import');
  change(open);
  await savePreview(context, view, batch.id, open);
  const choices = JSON.stringify(open.choices);
  await view.db
    .updateTable('batchSheets')
    .set({ choices })
    .where('batchId', '=', batch.id)
    .execute();
}

function placeOf(wanted: number | string, names: string[], field: string): number {
  if (typeof wanted === 'number' && wanted < names.length) return wanted;
  const places = names.flatMap((name, place) => (fold(name) === fold(String(wanted)) ? place : []));
  if (typeof wanted === 'string' && places.length === 1) return found(places);
  throw new Refusal('not_in_file', field);
}

/** A mandate's length is given one way or the other, so the newer replaces the older. */
function merged<Terms extends Defaults>(older: Terms, newer: Terms): Terms {
  const replaced = newer.endDate
    ? { totalDebits: null }
    : newer.totalDebits
      ? { endDate: null }
      : {};
  return { ...older, ...replaced, ...newer };
}

function applyChange({ kind, sheets, choices }: OpenSheets, change: BatchChange): void {
  const names = sheets.map(({ name }) => name);
  const sheet = placeOf(change.sheet ?? choices.sheet, names, 'sheet');
  if (sheet !== choices.sheet) Object.assign(choices, { sheet, columns: {}, mends: {} });

  const { headings } = findLayout(kind, found(sheets.slice(sheet)), {});
  const columns: Record<string, number | null> = choices.columns;
  for (const [field, wanted] of Object.entries(change.columns ?? {})) {
    const place = wanted === null ? null : placeOf(wanted, headings, `columns.${field}`);
    for (const other of Object.keys(columns)) {
      if (place !== null && columns[other] === place) delete columns[other];
    }
    columns[field] = place;
  }
  choices.defaults = merged(choices.defaults, change.defaults ?? {});
  choices.dateOrder = change.dateOrder ?? choices.dateOrder;
  choices.addCustomers = change.addCustomers ?? choices.addCustomers;
}

export function changeBatch(
  context: Context,
  businessId: string,
  id: string,
  change: BatchChange,
): Promise<void> {
  return changePreview(context, businessId, id, (view, batch) =>
    choose(context, view, batch, (open) => applyChange(open, change)),
  );
}

/** A bulk action's row cannot be mended, only left out or taken back in. */
export function mendRow(
  context: Context,
  businessId: string,
  { id, line }: { id: string; line: number },
  mend: RowMend,
): Promise<void> {
  return changePreview(context, businessId, id, async (view, batch) => {
    const { db } = view;
    const thisRow = { batchId: id, line };
    const { status } = found(
      await db
        .selectFrom('batchRows')
        .select('status')
        .where((where) => where.and(thisRow))
        .execute(),
    );
    if (mend.mandateId) await requireMandate(view, mend.mandateId);
    if (batch.facts || mend.leaveOut === undefined) {
      return choose(context, view, batch, ({ choices: { mends } }) => {
        mends[line] = merged(mends[line] ?? {}, mend);
      });
    }
    if (status !== (mend.leaveOut ? 'ready' : 'left_out')) return;
    await db
      .updateTable('batchRows')
      .set(
        mend.leaveOut
          ? { status: 'left_out', leftOut: 'by_merchant' }
          : { status: 'ready', leftOut: null },
      )
      .where((where) => where.and(thisRow))
      .execute();
  });
}
