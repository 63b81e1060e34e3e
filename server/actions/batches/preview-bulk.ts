import { type Day, dayOf } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import type { BulkRequest } from '../../../domain/schemas/batches';
import type { Page } from '../../../domain/schemas/records';
import { MAX_ROWS } from '../../../domain/sheets/sheet';
import { replaceRows } from '../../db/batches/rows';
import { listAttention } from '../../db/reads/attention';
import { listMandates, loadMandates } from '../../db/reads/mandates';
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

async function selectedIds(view: View, { mandateIds, filter }: BulkRequest): Promise<string[]> {
  if (mandateIds) return [...new Set(mandateIds)];
  if (!filter) throw new Refusal('required', 'mandateIds');
  const ids = new Set<string>();
  let cursor: string | null = null;
  do {
    const query = { ...filter, limit: CHUNK_MANDATES, cursor };
    const page: Page<{ id: string } | { mandateId: string }> = filter.attention
      ? await listAttention(view, query)
      : await listMandates(view, query);
    for (const item of page.items) ids.add('mandateId' in item ? item.mandateId : item.id);
    if (ids.size > MAX_ROWS) throw new Refusal('too_many_rows', 'filter');
    cursor = page.nextCursor;
  } while (cursor);
  return [...ids];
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
