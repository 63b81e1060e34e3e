// Where a sheet's table begins, and which column holds what.
import type { ImportKind, SheetField } from '../batch-words';
import { MAX_DEBIT_PAISE } from '../money';
import * as field from '../schemas/fields';
import { cleanCell, isRounded, mobileText, readAmount, readFrequency } from './cells';
import { type Meaning, meaningOf } from './headings';
import { MAX_TITLE_ROWS, type Sheet, type SheetRow } from './sheet';

/** Columns count from 0. Null says that the sheet has no such column. */
export type Columns = Partial<Record<SheetField, number | null>>;

export interface Layout {
  /** Null for cells that were pasted without their header. */
  headerLine: number | null;
  headings: string[];
  columns: Columns;
  /** What the merchant must choose a column for, with the likely ones. */
  questions: { field: SheetField; columns: number[] }[];
}

/** Enough to tell what a column holds. */
const SAMPLE_ROWS = 200;

export const isMobile = (cell: string): boolean => field.mobile.safeParse(mobileText(cell)).success;

/** Twelve bare digits may be an Aadhaar number that begins with 91. */
const isPlainlyMobile = (cell: string): boolean =>
  isRounded(cell) || (isMobile(cell) && !/^(?:\d{4} ?){3}$/.test(cell));
const isWords = (cell: string): boolean => /^[^\d@]*\p{L}[^\d@]*$/u.test(cell);
const isMoney = (cell: string): boolean =>
  Math.abs(readAmount(cell) ?? Infinity) <= MAX_DEBIT_PAISE.enach;

function fieldsNamed(kind: ImportKind, { cells }: SheetRow): number {
  if (cells.some(isMobile)) return 0;
  const meanings = new Set(cells.map((cell) => meaningOf(kind, cell)));
  return [...meanings].filter((meaning) => meaning && meaning !== 'unused').length;
}

/** The first of the rows that name the most fields. A title, being one cell, names at most one. */
function findHeader(kind: ImportKind, sheet: Sheet): { row?: SheetRow; fields: number } {
  let best: ReturnType<typeof findHeader> = { fields: 1 };
  for (const row of sheet.rows.slice(0, MAX_TITLE_ROWS)) {
    const fields = fieldsNamed(kind, row);
    if (fields > best.fields) best = { row, fields };
  }
  return best;
}

/** The first of the tabs whose header names the most fields, or -1 where none has a table. */
export function likeliestSheet(kind: ImportKind, sheets: Sheet[]): number {
  const scores = sheets.map((sheet) => {
    const { row, fields } = findHeader(kind, sheet);
    const hasTable = sheet.rows.some(
      ({ line, cells }) => line > (row?.line ?? 0) && cells.filter(Boolean).length > 1,
    );
    return hasTable ? fields : 0;
  });
  return scores.indexOf(scores.reduce((most, score) => Math.max(most, score), 1));
}

interface Column {
  index: number;
  meaning: Meaning | null;
  /** The share of its filled cells that pass, or 0 when it has none. */
  share(test: (cell: string) => unknown): number;
}

function describeColumns(kind: ImportKind, headings: string[], rows: SheetRow[]): Column[] {
  return headings.map((heading, index) => ({
    index,
    meaning: meaningOf(kind, heading),
    share(test) {
      const filled: string[] = [];
      for (const { cells } of rows) {
        const cell = cells[index] && cleanCell(cells[index]);
        if (cell && filled.push(cell) === SAMPLE_ROWS) break;
      }
      return filled.filter(test).length / Math.max(1, filled.length);
    },
  }));
}

function recognise(described: Column[]): Columns {
  const columns: Columns = {};
  for (const { index, meaning, share } of described) {
    if (!meaning || meaning === 'unused' || meaning === 'maybeAmount') continue;
    if (meaning === 'amountPaise' || share(Boolean) === 0) continue;
    // "Mode" as often says how they pay.
    if (meaning === 'frequency' && share(readFrequency) < 0.5) continue;
    const earlier = described[columns[meaning] ?? -1];
    if (
      !earlier ||
      (meaning === 'mobile' && earlier.share(isMobile) < 0.5 && share(isMobile) > 0.5)
    ) {
      columns[meaning] = index;
    }
  }
  const onlyUnnamed = (test: (cell: string) => boolean): number | undefined => {
    const fitting = described.filter(({ meaning, share }) => !meaning && share(test) > 0.5);
    return fitting.length === 1 ? fitting[0]?.index : undefined;
  };
  columns.mobile ??= onlyUnnamed(isPlainlyMobile);
  columns.name ??= onlyUnnamed(isWords);
  return columns;
}

/** The columns that could be the amount, and whether there is no doubt about the first. */
function amountColumns(free: Column[], hasHeader: boolean): { likely: number[]; sure: boolean } {
  const named = free.filter(
    ({ meaning, share }) =>
      (meaning === 'amountPaise' || meaning === 'maybeAmount') && share(Boolean) > 0,
  );
  const likely =
    named.length > 0
      ? named
      : free.filter(({ meaning, share }) => !meaning && share(isMoney) > 0.5);
  const sure = likely.length === 1 && (likely[0]?.meaning === 'amountPaise' || !hasHeader);
  return { likely: likely.map(({ index }) => index), sure };
}

export function rowsUnder(sheet: Sheet, headerLine: number | null): SheetRow[] {
  return sheet.rows.filter(({ line }) => line > (headerLine ?? 0));
}

/** `chosen` holds the merchant's corrections, which win over what is recognised. */
export function findLayout(kind: ImportKind, sheet: Sheet, chosen: Columns): Layout {
  const header = findHeader(kind, sheet).row;
  const headerLine = header?.line ?? null;
  const rows = rowsUnder(sheet, headerLine);
  const width = sheet.rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const headings = Array.from({ length: width }, (_, index) => header?.cells[index] ?? '');

  const taken = Object.values(chosen);
  const described = describeColumns(kind, headings, rows).map((column): Column =>
    taken.includes(column.index) ? { ...column, meaning: 'unused' } : column,
  );
  const columns = { ...recognise(described), ...chosen };
  const free = described.filter(({ index }) => !Object.values(columns).includes(index));
  const questions: Layout['questions'] = [];
  const ask = (about: SheetField, test: (cell: string) => boolean): void => {
    const fitting = free.filter(({ share }) => share(test) > 0.5);
    questions.push({ field: about, columns: fitting.map(({ index }) => index) });
  };

  const namesParty = kind === 'bills' && (columns.mobile ?? columns.mandateLabel) != null;
  if (columns.name == null && !namesParty) ask('name', isWords);
  if (
    columns.mobile === undefined &&
    kind === 'mandates' &&
    free.some((c) => c.share(isPlainlyMobile) > 0.5)
  ) {
    ask('mobile', isPlainlyMobile);
  }
  if (columns.amountPaise === undefined) {
    const { likely, sure } = amountColumns(free, header !== undefined);
    if (sure) columns.amountPaise = likely[0];
    else if (likely.length > 0 || kind === 'bills') {
      questions.push({ field: 'amountPaise', columns: likely });
    }
  }
  return { headerLine, headings, columns, questions };
}
