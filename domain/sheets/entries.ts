// From a sheet's cells to entries: each row's fields under the API's names, not yet checked.
import type { DateOrder, ImportKind, LeftOutReason, SheetField } from '../batch-words';
import type { FieldProblem } from '../problems';
import type { RowMend } from '../schemas/batches';
import {
  cleanCell,
  fold,
  isRounded,
  mobileText,
  readAmount,
  readDate,
  readFrequency,
} from './cells';
import { meaningOf } from './headings';
import { isMobile, type Layout, rowsUnder } from './layout';
import type { Sheet, SheetRow } from './sheet';

type Texts = Partial<Record<SheetField, string>>;

export interface Entry {
  line: number;
  /** A cell that could not be read stays as its text, for the forms' rules to refuse. */
  fields: Omit<Texts, 'amountPaise' | 'totalDebits'> & {
    amountPaise?: number | string;
    totalDebits?: number | string;
    mandateId?: string;
  };
  problem?: FieldProblem;
  leftOut?: LeftOutReason;
}

export interface Reading {
  kind: ImportKind;
  layout: Layout;
  dateOrder?: DateOrder;
  /** By line. */
  mends: Record<number, RowMend>;
}

const DATE_FIELDS = ['startDate', 'endDate', 'date'] as const;
/** A merged cell names each of its rows, but its amount is owed once. */
const FILLED_DOWN: SheetField[] = ['name', 'surname', 'mobile', 'email', 'block', 'mandateLabel'];
// The whole cell, so that a party called Total Solutions is no total.
const TOTAL =
  /^(?:(?:grand|sub|net) ?)?totals?(?: (?:amount|dues?|outstanding|(?:for|of) .*|\d.*))?$| total$|^sum$|^(?:कुल|योग|जोड़|महायोग|कुल (?:योग|राशि|जोड़))$/;

function textsOf(sheet: Sheet, rows: SheetRow[], { columns }: Layout): Texts[] {
  const used = Object.entries(columns).filter(([, column]) => column != null) as [
    SheetField,
    number,
  ][];
  const mergedUntil = new Map(
    sheet.merges.map((merge) => [`${merge.column} ${merge.from}`, merge.to]),
  );
  const above: Partial<Record<SheetField, { text: string; until: number }>> = {};
  return rows.map(({ line, cells }) => {
    const texts: Texts = {};
    for (const [field, column] of used) {
      const text = cleanCell(cells[column] ?? '');
      const merged = above[field];
      if (text) texts[field] = text;
      else if (merged && line <= merged.until) texts[field] = merged.text;
      const until = text && mergedUntil.size > 0 && mergedUntil.get(`${column} ${line}`);
      if (until && FILLED_DOWN.includes(field)) above[field] = { text, until };
    }
    return texts;
  });
}

const namesSomeone = (texts: Texts): boolean =>
  Boolean(texts.name ?? texts.mobile ?? texts.mandateLabel);

/** Marg and Tally put a party and its total on one row, and its bills, unnamed, below it. */
function nameBillsUnderParties(all: Texts[]): Set<Texts> {
  const parties = new Set<Texts>();
  let party: Texts | undefined;
  for (const texts of all) {
    if (namesSomeone(texts)) party = texts.label ? undefined : texts;
    else if (party && texts.label) {
      parties.add(party);
      Object.assign(texts, {
        name: party.name,
        mobile: party.mobile,
        mandateLabel: party.mandateLabel,
      });
    }
  }
  return parties;
}

/** Folding every cell would take longer than all the rest, so most are ruled out first. */
const saysTotal = (cell: string): boolean =>
  /total|sum|कुल|योग|जो/i.test(cell) && TOTAL.test(fold(cell));

function notARecord({ cells }: SheetRow, texts: Texts, layout: Layout): LeftOutReason | undefined {
  const repeatsHeader = cells.every((cell) => !cell || layout.headings.includes(cell));
  if (repeatsHeader && cells.filter(Boolean).length > 1) return 'heading';
  return cells.some(saysTotal) && !isMobile(texts.mobile ?? '') ? 'total' : undefined;
}

/** Tally writes "Pending Amount" on two lines. */
function continuesHeader(kind: ImportKind, texts: Texts): boolean {
  const { amountPaise: text = '' } = texts;
  return !namesSomeone(texts) && !/\p{N}/u.test(text) && meaningOf(kind, text) === 'amountPaise';
}

/** A column is in one order throughout, so dates that can only be month first put the rest in doubt. */
function looksMonthFirst(all: Texts[], field: SheetField): boolean {
  let lead = 0;
  for (const text of new Set(all.map((texts) => texts[field] ?? ''))) {
    lead += Number(readDate(text, true) !== null) - Number(readDate(text) !== null);
  }
  return lead > 0;
}

function entryOf(line: number, texts: Texts, reading: Reading, doubted: SheetField[]): Entry {
  const { surname, block, ...fields }: Entry['fields'] = texts;
  const entry: Entry = { line, fields };
  const { leaveOut, ...mended } = reading.mends[line] ?? {};
  const place = reading.kind === 'bills' ? 'mandateLabel' : 'label';

  if (surname) fields.name = `${texts.name ?? ''} ${surname}`;
  if (block && texts[place]) fields[place] = `${block}-${texts[place]}`;
  if (texts.mobile) fields.mobile = mobileText(texts.mobile);
  if (texts.amountPaise) fields.amountPaise = readAmount(texts.amountPaise) ?? texts.amountPaise;
  if (texts.frequency) fields.frequency = readFrequency(texts.frequency) ?? texts.frequency;
  if (texts.totalDebits) {
    const count = /^(\d+)(?: 0+)?(?: months?)?$/.exec(fold(texts.totalDebits))?.[1];
    fields.totalDebits =
      count && !texts.totalDebits.startsWith('-') ? Number(count) : texts.totalDebits;
  }
  for (const field of DATE_FIELDS) {
    const text = texts[field];
    if (!text || field in mended) continue;
    const day = readDate(text, reading.dateOrder === 'month_first');
    const inDoubt = doubted.includes(field) && day !== readDate(text, true);
    fields[field] = (!inDoubt && day) || text;
    if (inDoubt) entry.problem = { field, code: 'date_order_unclear' };
  }
  for (const [field, value] of Object.entries(mended))
    Object.assign(fields, { [field]: value ?? undefined });

  if (fields.mobile && isRounded(fields.mobile))
    entry.problem = { field: 'mobile', code: 'mobile_rounded' };
  if (typeof fields.amountPaise === 'number' && fields.amountPaise < 0) entry.leftOut = 'advance';
  if (leaveOut) entry.leftOut = 'by_merchant';
  return entry;
}

/** One entry for each row under the header that has something in a column that is used. */
export function readEntries(sheet: Sheet, reading: Reading): Entry[] {
  const { kind, layout, dateOrder, mends } = reading;
  const rows = rowsUnder(sheet, layout.headerLine);
  const all = textsOf(sheet, rows, layout);
  const skipped = rows.map((row, index) => notARecord(row, all[index] ?? {}, layout));
  if (all[0] && continuesHeader(kind, all[0])) skipped[0] = 'heading';
  const records = all.filter((_, index) => !skipped[index]);
  const parties = kind === 'bills' ? nameBillsUnderParties(records) : new Set<Texts>();
  const doubted = dateOrder ? [] : DATE_FIELDS.filter((field) => looksMonthFirst(records, field));
  const lastWithAmount = all.findLast((texts) => texts.amountPaise);
  const [question] = layout.questions;

  return rows.flatMap(({ line }, index) => {
    const texts = all[index] ?? {};
    const filled = Object.keys(texts).length;
    if (filled === 0 && !question) return [];
    const entry = entryOf(line, texts, reading, doubted);
    const isBareSum = texts === lastWithAmount && filled === 1 && !question;
    const reason = skipped[index] ?? (parties.has(texts) || isBareSum ? 'total' : undefined);
    if (reason && mends[line]?.leaveOut !== false) entry.leftOut = reason;
    if (question) entry.problem = { field: question.field, code: 'column_needed' };
    return entry;
  });
}
