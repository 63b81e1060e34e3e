/** Past these a file is refused. */
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ROWS = 10_000;
/** The header is looked for among this many rows that are not empty. */
export const MAX_TITLE_ROWS = 30;

export interface SheetRow {
  /** The row's number as the merchant's spreadsheet shows it. */
  line: number;
  /** A stored number is written out in full, and a stored date as YYYY-MM-DD. */
  cells: string[];
}

/** One tab of a file, without its empty rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** Cells merged down a column, by their first and last line. */
  merges: { column: number; from: number; to: number }[];
  /** Far past the limit, so only its first rows are here. */
  cutShort: boolean;
}
