import type { BulkAction } from '../../../domain/batch-words';
import { mandateAllows, type MandateStep } from '../../../domain/mandate-lifecycle';
import { type ProblemCode, Refusal } from '../../../domain/problems';
import type { BulkRequest } from '../../../domain/schemas/batches';
import type { Mandate, Page } from '../../../domain/schemas/records';
import { groupBy, type PlannedRow } from '../../../domain/sheets/planned-row';
import { MAX_ROWS } from '../../../domain/sheets/sheet';
import type { MandateStatus } from '../../../domain/vocabulary';
import { replaceRows } from '../../db/batches/rows';
import { listAttention } from '../../db/reads/attention';
import { loadDebits } from '../../db/reads/debit-records';
import { listMandates, loadMandates } from '../../db/reads/mandates';
import { byId } from '../../db/reads/paging';
import type { View } from '../../db/reads/view';
import type { Context } from '../context';
import { proposeSuccessor } from '../mandates/propose-successor';
import { addPreview, viewIn } from './previews';

const CHUNK_MANDATES = 500;

type Row = Omit<PlannedRow, 'line'>;
/** The rows for some mandates, in their order. */
type Planner = (
  context: Context,
  view: View,
  mandates: Mandate[],
  request: BulkRequest,
) => Promise<Row[]> | Row[];

function rowFor(mandate: Mandate, values: Row['values'] = {}): Row {
  const { id: mandateId, customerId, customerName: name, customerMobile: mobile } = mandate;
  const { label, amountPaise } = mandate;
  return {
    status: 'ready',
    values: { name, mobile, label, amountPaise, ...values },
    customerId,
    mandateId,
  };
}

const refused = (row: Row, code: ProblemCode): Row => ({
  ...row,
  status: 'problem',
  problem: { field: 'mandateId', code },
});

function planMove(step: MandateStep, to: MandateStatus): Planner {
  return (_context, _view, mandates) =>
    mandates.map((mandate): Row => {
      const row = rowFor(mandate);
      if (mandate.status === to) return { ...row, status: 'exists' };
      return mandateAllows(mandate.status, step) ? row : refused(row, 'wrong_mandate_status');
    });
}

/** A row for each failed debit that can be retried, or else one that says why none can. */
const planRetries: Planner = async (_context, view, mandates) => {
  const failed = await view.db
    .selectFrom('debits')
    .select('id')
    .where(
      'mandateId',
      'in',
      mandates.map(({ id }) => id),
    )
    .where('status', '=', 'failed')
    .execute();
  const debits =
    failed.length > 0
      ? await loadDebits(
          view,
          failed.map(({ id }) => id),
        )
      : [];
  const inOrder = debits.toSorted((one, other) => one.sequenceNo - other.sequenceNo);
  const byMandate = groupBy(inOrder, (debit) => debit.mandateId);
  return mandates.flatMap((mandate): Row[] => {
    const own = byMandate.get(mandate.id) ?? [];
    const rows = own
      .filter((debit) => debit.canRetry)
      .map(({ id, amountPaise, scheduledDate: date }) => ({
        ...rowFor(mandate, { amountPaise, date }),
        debitId: id,
      }));
    if (rows.length > 0) return rows;
    const bar = own.at(-1)?.retryBar ?? 'nothing_failed';
    return [
      bar === 'retry_booked'
        ? { ...rowFor(mandate), status: 'exists' }
        : refused(rowFor(mandate), bar),
    ];
  });
};

async function successorRow(context: Context, mandate: Mandate): Promise<Row> {
  const isOut = { ...rowFor(mandate), status: 'exists' } as const;
  if (mandate.status === 'pending_authorisation') return isOut;
  try {
    return rowFor(mandate, await proposeSuccessor(context, mandate.businessId, mandate.id));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return error.code === 'already_replaced' ? isOut : refused(rowFor(mandate), error.code);
  }
}

const planSendAgain: Planner = async (context, _view, mandates) => {
  const rows: Row[] = [];
  const replaced = new Set<unknown>();
  for (const mandate of mandates) {
    const row = await successorRow(context, mandate);
    // A mandate and its successor that came to nothing stand for the same dues.
    if (row.status === 'ready' && replaced.has(row.values.replacesMandateId)) row.status = 'exists';
    replaced.add(row.values.replacesMandateId);
    rows.push(row);
  }
  return rows;
};

const PLANNERS: Record<BulkAction, Planner> = {
  retry: planRetries,
  pause: planMove('pause', 'paused'),
  resume: planMove('resume', 'active'),
  send_again: planSendAgain,
};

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
  const ids = await selectedIds(view, request);
  const rows: Row[] = [];
  for (let from = 0; from < ids.length; from += CHUNK_MANDATES) {
    const chunk = ids.slice(from, from + CHUNK_MANDATES);
    const loaded = byId(await loadMandates(view, chunk));
    if (loaded.size < chunk.length) throw new Refusal('not_found');
    const mandates = chunk.flatMap((mandateId) => loaded.get(mandateId) ?? []);
    rows.push(...(await PLANNERS[request.action](context, view, mandates, request)));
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
