import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { endOfDay, startOfDay } from '../../../domain/calendar';
import type { Page } from '../../../domain/schemas/records';
import type { Language } from '../../../domain/vocabulary';
import { type DebitRow, readDebitRows } from './debit-records';
import { byScheduledDate } from './debits';
import { BY_ID, type Listing, readPage } from './paging';
import { type Period, statementRow } from './statement-row';
import { HEADINGS } from './statement-words';
import type { View } from './view';

const CHUNK_ROWS = 500;

function settledButDueElsewhere(view: View, { from, to }: Period): Listing {
  const source = sql`debits where business_id = ${view.businessId}
    and (settled_at at time zone interval '05:30')::date <> scheduled_date
    and settled_at >= ${startOfDay(from)} and settled_at < ${endOfDay(to)}
    and scheduled_date not between ${from} and ${to}`;
  return { sources: [source], keys: [[sql`settled_at`, 'timestamptz'], BY_ID] };
}

/** Each chunk is a query of its own, so a slow reader holds no connection. */
async function* chunks(view: View, period: Period, language: Language): AsyncGenerator<string> {
  const columns = Object.entries(HEADINGS).map(([key, words]) => ({
    key,
    header: words[language],
  }));
  const format = { columns, record_delimiter: 'windows', escape_formulas: true } as const;
  // Without the byte order mark, Excel misreads Hindi.
  yield stringify([], { ...format, header: true, bom: true });

  for (const listing of [settledButDueElsewhere(view, period), byScheduledDate(view, period)]) {
    let cursor: string | null = null;
    do {
      const page: Page<DebitRow> = await readPage<DebitRow>(
        view.db,
        listing,
        { limit: CHUNK_ROWS, cursor },
        (ids) => readDebitRows(view, ids),
      );
      const approved = page.items.filter((debit) => debit.approvedAt);
      yield stringify(
        approved.map((debit) => statementRow(debit, period, language)),
        format,
      );
      cursor = page.nextCursor;
    } while (cursor);
  }
}

export function streamStatement(view: View, period: Period, language: Language): Readable {
  return Readable.from(chunks(view, period, language), { objectMode: false });
}
