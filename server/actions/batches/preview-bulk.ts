import { type Day, dayOf } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import type { BulkRequest } from '../../../domain/schemas/batches';
import type { AttentionRow, Page } from '../../../domain/schemas/records';
import { MAX_ROWS } from '../../../domain/sheets/sheet';
import { replaceRows } from '../../db/batches/rows';
import { listAttention } from '../../db/reads/attention';
import { listMandateIds, loadMandates } from '../../db/reads/mandates';
import { byId } from '../../db/reads/paging';
import type { View } from '../../db/reads/view';
import { viewIn, type Context } from '../context';
import { ACTION_PLANNERS, type Row } from './plan-actions';
import { CHUNK_MANDATES } from './plan-sheet';
import { addPreview } from './previews';

function checkFields(
  { action, until, amountPaise, percent, nextDate }: BulkRequest,
  today: Day,
): void {
  if (action === 'pause' && until && until <= today) throw new Refusal('date_not_future', 'until');
  if (action !== 'change') return;
  if (amountPaise && percent) throw new Refusal('figure_or_percent', 'percent');
  if (!amountPaise && !percent && !nextDate) throw new Refusal('nothing_to_change', 'amountPaise');
}

/** It stops once it has more than a batch can take. */
async function idsNeedingAttention(view: View): Promise<string[]> {
  const ids = new Set<string>();
  let cursor: string | null = null;
  do {
    const page: Page<AttentionRow> = await listAttention(view, { limit: CHUNK_MANDATES, cursor });
    for (const { mandateId } of page.items) ids.add(mandateId);
    cursor = page.nextCursor;
  } while (cursor && ids.size <= MAX_ROWS);
  return [...ids];
}

async function selectedIds(view: View, { mandateIds, filter }: BulkRequest): Promise<string[]> {
  if (mandateIds) return [...new Set(mandateIds)];
  if (!filter) throw new Refusal('required', 'mandateIds');
  const ids = filter.attention
    ? await idsNeedingAttention(view)
    : await listMandateIds(view, filter, MAX_ROWS + 1);
  if (ids.length > MAX_ROWS) throw new Refusal('too_many_rows', 'filter');
  return ids;
}

export async function previewBulk(
  context: Context,
  businessId: string,
  request: BulkRequest,
  id: string,
): Promise<void> {
  const view = viewIn(context, context.db, businessId);
  checkFields(request, dayOf(view.now));
  const excepted = new Set(request.exceptIds);
  // Those left out are loaded too, so that one that is not this business's is refused like any other.
  const ids = [...new Set([...(await selectedIds(view, request)), ...excepted])];
  const rows: Row[] = [];
  for (let from = 0; from < ids.length; from += CHUNK_MANDATES) {
    const chunk = ids.slice(from, from + CHUNK_MANDATES);
    const loaded = byId(await loadMandates(view, chunk));
    if (loaded.size < chunk.length) throw new Refusal('not_found');
    const mandates = chunk
      .filter((mandateId) => !excepted.has(mandateId))
      .flatMap((mandateId) => loaded.get(mandateId) ?? []);
    if (mandates.length === 0) continue;
    rows.push(...(await ACTION_PLANNERS[request.action](context, view, mandates, request)));
  }
  await context.db.transaction().execute(async (trx) => {
    if (!(await addPreview({ ...view, db: trx }, id, request.action))) return;
    await replaceRows(
      trx,
      id,
      rows.map((row, index) => ({ ...row, line: index + 1 })),
    );
  });
}
