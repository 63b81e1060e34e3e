// Adyen's reports as CSV. Their columns can be reordered, so they are read by header.
import { parse } from 'csv-parse/sync';

export type Row = (column: string) => string;
type Line = { record: string[]; info: { lines: number } };

const ADVICE = 'Use the file as Adyen gives it: a spreadsheet changes dates and numbers.';
const DELIMITERS = [',', ';', '\t'];
/** Adyen's own default, and the settings that an Indian company would choose instead. */
const ZONES = new Map(
  Object.entries({ IST: '+05:30', UTC: 'Z', GMT: 'Z', CET: '+01:00', CEST: '+02:00' }),
);
const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)[ T](\d\d:\d\d(?::\d\d)?)$/;

/** The zone's column is TimeZone in some reports, and is named after its date in others. */
const keyOf = (heading: string): string =>
  heading
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(/^(creation|booking)datetimezone$/, 'timezone');

const isHeader = ({ record }: Line): boolean => record.map(keyOf).includes('pspreference');

/** The lines from the header on. A spreadsheet may have saved them with another separator. */
function linesOf(file: Buffer, report: string): [Line, ...Line[]] {
  for (const delimiter of DELIMITERS) {
    const options = {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      info: true,
      relax_column_count: true,
      relax_quotes: true,
    };
    const lines = parse(file, options) as unknown as Line[];
    const start = lines.findIndex(isHeader);
    if (start >= 0) return lines.slice(start) as [Line, ...Line[]];
  }
  throw new Error(`This is not a ${report} report in CSV: no line has the heading Psp Reference.`);
}

/** A report states neither its dates nor its accounts. All that it shows of them is in its rows. */
export interface Extent {
  accounts: string[];
  /** The times of its earliest and latest rows. Null without any. */
  rows: { startsAt: Date; endsAt: Date } | null;
}

export function timeIn(row: Row, column: string): string {
  const zone = row('TimeZone');
  const offset = ZONES.get(zone.toUpperCase());
  if (!offset) throw new Error(`The time zone "${zone}" is not known. Have Adyen report in IST.`);
  const [, day, time] = DATE_AND_TIME.exec(row(column)) ?? [];
  const at = new Date(`${day}T${time}${offset}`);
  if (Number.isNaN(at.getTime())) {
    throw new Error(`The ${column} "${row(column)}" is not YYYY-MM-DD HH:MM:SS.`);
  }
  return at.toISOString();
}

/** Throws an error that names the line and the fault. */
export function readReport<Item>(
  file: Buffer,
  { name, columns }: { name: string; columns: readonly string[] },
  readRow: (row: Row) => Item | null,
): Item[] {
  const [header, ...lines] = linesOf(file, name);
  const keys = header.record.map(keyOf);
  const missing = columns.filter((column) => !keys.includes(keyOf(column)));
  if (missing.length > 0) throw new Error(`The report has no column ${missing.join(', ')}.`);

  return lines.flatMap(({ record, info }) => {
    try {
      // Its cells would otherwise be read under the wrong headings.
      if (record.join('').trim() && record.length !== keys.length) {
        throw new Error(`It has ${record.length} cells, and the header has ${keys.length}.`);
      }
      return readRow((column) => record[keys.indexOf(keyOf(column))]?.trim() ?? '') ?? [];
    } catch (cause) {
      throw new Error(`Line ${info.lines} of the report: ${(cause as Error).message} ${ADVICE}`, {
        cause,
      });
    }
  });
}

/** Anyone's payments count here, so a row that cannot be read is passed over. */
export function readExtent(
  file: Buffer,
  report: { name: string; columns: readonly string[] },
  dateColumn: string,
): Extent {
  const rows = readReport(file, report, (row) => {
    try {
      return { account: row('Merchant Account'), at: timeIn(row, dateColumn) };
    } catch {
      return null;
    }
  });
  const times = rows.map(({ at }) => at).sort();
  const [first, last] = [times[0], times.at(-1)];
  return {
    accounts: [...new Set(rows.map(({ account }) => account))],
    rows: first && last ? { startsAt: new Date(first), endsAt: new Date(last) } : null,
  };
}
