// What each bulk action would do to each mandate, by the rule that Start will run.
import type { BulkAction } from '../../../domain/batch-words';
import type { Book } from '../../../domain/book/book';
import { previewChange, previewPause } from '../../../domain/book/previews';
import { resume } from '../../../domain/book/pauses';
import { restorePaused } from '../../../domain/book/skips';
import { groupBy } from '../../../domain/group-by';
import { hasEnded } from '../../../domain/mandate-lifecycle';
import { askForMessage } from '../../../domain/messages/queue-messages';
import { changeByPercent } from '../../../domain/percent';
import { type ProblemCode, Refusal, refusalOf } from '../../../domain/problems';
import type { BulkRequest } from '../../../domain/schemas/batches';
import * as field from '../../../domain/schemas/fields';
import { type Limits, limits } from '../../../domain/schemas/term-changes';
import type { Mandate } from '../../../domain/schemas/records';
import { firstProblem, type PlannedRow } from '../../../domain/sheets/planned-row';
import { readTold } from '../../db/books/messages';
import { loadDebits } from '../../db/reads/debit-records';
import type { View } from '../../db/reads/view';
import type { Context } from '../context';
import { proposeSuccessor } from '../mandates/propose-successor';
import { readBooks, readWholeBooks } from '../read-books';

export type Row = Omit<PlannedRow, 'line'>;
/** The rows for some mandates, in their order. */
type Planner = (
  context: Context,
  view: View,
  mandates: Mandate[],
  request: BulkRequest,
) => Promise<Row[]>;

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

const isSoAlready = (row: Row): Row => ({ ...row, status: 'exists' });

function judged(row: Row, refusal: ({ code: string } & Limits) | null): Row {
  if (!refusal) return row;
  const problem = {
    field: 'mandateId',
    code: refusal.code as ProblemCode,
    ...limits.parse(refusal),
  };
  return { ...row, status: 'problem', problem };
}

interface BookRule {
  /** Reading books is most of a preview's time, so no more of one is read than the rule needs. */
  read: typeof readWholeBooks;
  /** The row of a mandate whose book need not be read at all. */
  unread?(mandate: Mandate, request: BulkRequest): Row | false;
  plan(mandate: Mandate, book: Book, request: BulkRequest): Row;
}

async function booksOf(
  context: Context,
  mandates: Mandate[],
  read: BookRule['read'],
): Promise<Map<string, Book>> {
  const ids = mandates.map(({ id }) => id);
  return new Map((await read(context, context.db, ids)).map((book) => [book.mandate.id, book]));
}

function onBooks({ read, unread, plan }: BookRule): Planner {
  return async (context, _view, mandates, request) => {
    const toRead = mandates.filter((mandate) => !unread?.(mandate, request));
    const books = await booksOf(context, toRead, read);
    return mandates.flatMap((mandate) => {
      const book = books.get(mandate.id);
      return book ? plan(mandate, book, request) : unread?.(mandate, request) || [];
    });
  };
}

const planPause = onBooks({
  read: readBooks,
  unread: (mandate, { until }) =>
    mandate.status === 'paused' &&
    (!until || until === mandate.pausedUntil) &&
    isSoAlready(rowFor(mandate, { until: mandate.pausedUntil })),
  plan(mandate, book, { until }) {
    const { refusal, skippedPaise, stillOwedPaise } = previewPause(book, until);
    return judged(rowFor(mandate, { until, skippedPaise, stillOwedPaise }), refusal);
  },
});

const planResume = onBooks({
  read: readBooks,
  unread: (mandate) => mandate.status === 'active' && isSoAlready(rowFor(mandate)),
  plan: (mandate, book) =>
    judged(
      rowFor(mandate),
      refusalOf(() => resume(book)),
    ),
});

const planRestore = onBooks({
  read: readWholeBooks,
  unread: (mandate, { from }) =>
    mandate.skippedInPausePaise === 0 &&
    judged(rowFor(mandate, { from, amountPaise: 0 }), { code: 'nothing_to_restore' }),
  plan(mandate, book, { from }) {
    let amountPaise = 0;
    const refusal = refusalOf(() => (amountPaise = restorePaused(book, from)));
    return judged(rowFor(mandate, { from, amountPaise }), refusal);
  },
});

/** The row holds the figure, so a percentage is applied once however often the row runs. */
function changeRow(mandate: Mandate, book: Book, request: BulkRequest): Row {
  const { amountPaise: figure, percent, nextDate } = request;
  const oldAmountPaise = mandate.amountPaise;
  const amountPaise = percent ? changeByPercent(oldAmountPaise, percent) : figure;
  const row = rowFor(mandate, {
    nextDate,
    ...(amountPaise !== null && { amountPaise, oldAmountPaise }),
  });
  const { error } = field.orBlank(field.amountPaise).safeParse(amountPaise);
  if (error) return judged(row, firstProblem(error));
  const { refusal, debits } = previewChange(book, { amountPaise, nextDate, fromDebitId: null });
  const isSame = debits.every(
    (each) => each.newPaise === each.oldPaise && each.newDate === each.oldDate,
  );
  return !refusal && isSame ? isSoAlready(rowFor(mandate)) : judged(row, refusal);
}

const planMessages: Planner = async (context, view, mandates) => {
  const books = await booksOf(context, mandates, readBooks);
  const toldOf = await readTold(view.db, [...books.values()]);
  return mandates.flatMap((mandate) => {
    const book = books.get(mandate.id);
    if (!book) return [];
    const row = rowFor(mandate, {
      amountPaise: mandate.balance.overduePaise || mandate.amountPaise,
    });
    const told = toldOf.get(mandate.id);
    if (!told || !context.providers.sendMessage)
      return judged(row, { code: 'messages_unavailable' });
    let isNew = false;
    const refusal = refusalOf(() => (isNew = askForMessage(book, told, '') !== null));
    return refusal || isNew ? judged(row, refusal) : isSoAlready(row);
  });
};

/** A row for each failed debit that can be retried, or else one that says why none can. */
const planRetries: Planner = async (_context, view, mandates) => {
  const mandateIds = mandates.map(({ id }) => id);
  const failed = await view.db
    .selectFrom('debits')
    .select('id')
    .where('mandateId', 'in', mandateIds)
    .where('status', '=', 'failed')
    .execute();
  const debitIds = failed.map(({ id }) => id);
  const debits = debitIds.length > 0 ? await loadDebits(view, debitIds) : [];
  const inOrder = debits.toSorted((one, other) => one.sequenceNo - other.sequenceNo);
  const byMandate = groupBy(inOrder, (debit) => debit.mandateId);
  return mandates.flatMap((mandate): Row[] => {
    const own = byMandate.get(mandate.id) ?? [];
    const rows = own
      .filter((debit) => debit.canRetry)
      .map(({ id, outstandingPaise: amountPaise, scheduledDate: date }) => ({
        ...rowFor(mandate, { amountPaise, date }),
        debitId: id,
      }));
    if (rows.length > 0) return rows;
    const code = own.at(-1)?.retryBar ?? 'nothing_failed';
    const row = rowFor(mandate);
    return [code === 'retry_booked' ? isSoAlready(row) : judged(row, { code })];
  });
};

async function successorRow(context: Context, mandate: Mandate): Promise<Row> {
  if (!hasEnded(mandate.status)) return judged(rowFor(mandate), { code: 'wrong_mandate_status' });
  try {
    return rowFor(mandate, await proposeSuccessor(context, mandate.businessId, mandate.id));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const row = rowFor(mandate);
    return error.code === 'already_replaced' ? isSoAlready(row) : judged(row, error);
  }
}

/** One whose link is still open needs no successor, so its payer is texted that link. */
const planSendAgain: Planner = async (context, view, mandates, request) => {
  const open = mandates.filter(({ status }) => status === 'pending_authorisation');
  const toText = open.filter(({ awaitingBank }) => !awaitingBank);
  const texts = groupBy(
    await planMessages(context, view, toText, request),
    (row) => row.mandateId ?? '',
  );
  const rows: Row[] = [];
  const replaced = new Set<unknown>();
  for (const mandate of mandates) {
    if (mandate.status === 'pending_authorisation') {
      const [text] = texts.get(mandate.id) ?? [];
      if (text?.status === 'ready') text.values.linkOnly = true;
      rows.push(text ?? isSoAlready(rowFor(mandate)));
      continue;
    }
    const row = await successorRow(context, mandate);
    // A mandate and its successor that came to nothing stand for the same dues.
    if (row.status === 'ready' && replaced.has(row.values.replacesMandateId)) row.status = 'exists';
    replaced.add(row.values.replacesMandateId);
    rows.push(row);
  }
  return rows;
};

export const ACTION_PLANNERS: Record<BulkAction, Planner> = {
  retry: planRetries,
  pause: planPause,
  resume: planResume,
  restore: planRestore,
  send_again: planSendAgain,
  message: planMessages,
  change: onBooks({ read: readWholeBooks, plan: changeRow }),
};
