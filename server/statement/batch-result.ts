import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { decimalRupees } from '../../domain/money';
import type { BatchRow } from '../../domain/schemas/batches';
import type { Page } from '../../domain/schemas/records';
import type { Language } from '../../domain/vocabulary';
import { listBatchRows } from '../db/reads/batches';
import type { View } from '../db/reads/view';
import { keptAsText } from './kept-as-text';
import { HEADINGS } from './words';

const CHUNK_ROWS = 500;

const COLUMNS = [
  { en: 'Line', hi: 'लाइन' },
  HEADINGS.customer,
  HEADINGS.mobile,
  HEADINGS.label,
  HEADINGS.amount,
  HEADINGS.status,
  { en: 'Link', hi: 'लिंक' },
];

const OUTCOMES = {
  approved: { en: 'Approved', hi: 'मंज़ूर' },
  waiting: { en: 'Waiting for approval', hi: 'मंज़ूरी बाकी' },
  ended: { en: 'Not approved', hi: 'मंज़ूर नहीं हुआ' },
  ready: { en: 'To do', hi: 'बाकी' },
  problem: { en: 'Has a problem', hi: 'दिक्कत है' },
  exists: { en: 'Already there', hi: 'पहले से है' },
  done: { en: 'Done', hi: 'हो गया' },
  failed: { en: 'Failed', hi: 'असफल' },
  left_out: { en: 'Left out', hi: 'छोड़ा गया' },
};

function outcomeOf({ status, mandate }: BatchRow, sendsMandates: boolean): keyof typeof OUTCOMES {
  if (!sendsMandates || !mandate || (status !== 'done' && status !== 'exists')) return status;
  if (mandate.approved) return 'approved';
  return mandate.status === 'pending_authorisation' ? 'waiting' : 'ended';
}

export interface ResultOptions {
  language: Language;
  sendsMandates: boolean;
}

function cellsOf(row: BatchRow, { language, sendsMandates }: ResultOptions): unknown[] {
  const { name, mobile, label, amountPaise: amount } = row.values;
  const asText = (cell: unknown): string | null => keptAsText(String(cell ?? ''));
  const rupees = typeof amount === 'number' ? decimalRupees(amount) : asText(amount);
  const outcome = OUTCOMES[outcomeOf(row, sendsMandates)][language];
  return [row.line, ...[name, mobile, label].map(asText), rupees, outcome, row.mandate?.authUrl];
}

async function* chunks(
  view: View,
  batchId: string,
  options: ResultOptions,
): AsyncGenerator<string> {
  const format = { record_delimiter: 'windows' } as const;
  yield stringify([COLUMNS.map((words) => words[options.language])], { ...format, bom: true });
  let cursor: string | null = null;
  do {
    const query = { limit: CHUNK_ROWS, cursor, status: null };
    const page: Page<BatchRow> = await listBatchRows(view, batchId, query);
    yield stringify(
      page.items.map((row) => cellsOf(row, options)),
      format,
    );
    cursor = page.nextCursor;
  } while (cursor);
}

/** Each row with what came of it and its link, as CSV. */
export function streamResult(view: View, batchId: string, options: ResultOptions): Readable {
  return Readable.from(chunks(view, batchId, options), { objectMode: false });
}
