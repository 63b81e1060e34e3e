// Runs only in the reader's own process, since a file can take any time and memory to parse.
import { isUtf8 } from 'node:buffer';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { fileTypeFromBuffer } from 'file-type';
import { parse, type SheetJSWorkSheet } from 'node-xlsx';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { Refusal } from '../../domain/problems';
import { MAX_ROWS, MAX_TITLE_ROWS, type Sheet } from '../../domain/sheets/sheet';

/** Four times what 10,000 rows of 30 columns unpack to. */
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
/** Room for empty rows between the full ones. */
const MAX_LINES = 5 * MAX_ROWS;
/** Room for titles and subtotals, which do not count towards the limit. */
const MAX_FILLED_LINES = 1.5 * MAX_ROWS;
const MAX_COLUMNS = 200;
/** Longer than any field, so that a cell that was cut is still refused as too long. */
const MAX_CELL_LENGTH = 300;
/** All that a spreadsheet keeps, so that 0.1 + 0.2 reads as it is shown. */
const SIGNIFICANT_DIGITS = 15;

const ZIPPED = ['xlsx', 'xlsm', 'xltx', 'ods', 'zip'];
/** Left to itself, the library takes the commonest separator, and amounts have more commas. */
const PASTED_CELLS = /^[^\n\t]*\t/;

interface Cell {
  v?: string | number | boolean | Date;
  /** The text shown. */
  w?: string;
  t: string;
}

function textOf({ t: type, v: value = '', w: shown = '' }: Cell): string {
  if (type === 'e') return shown;
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? shown;
  if (typeof value !== 'number') return String(value).trim().slice(0, MAX_CELL_LENGTH);
  const exact = Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGITS));
  // Tally keeps the sign in the number's format.
  const side = /[CD]r\b/.exec(shown)?.[0];
  return side ? `${Math.abs(exact)} ${side}` : String(exact);
}

function sheetOf(name: string, stored: SheetJSWorkSheet): Sheet {
  const rows: Sheet['rows'] = [];
  (stored['!data'] as (Cell | undefined)[][] | undefined)?.forEach((row, index) => {
    const cells = Array.from(row.slice(0, MAX_COLUMNS), (cell) => (cell ? textOf(cell) : ''));
    if (cells.some(Boolean)) rows.push({ line: index + 1, cells });
  });
  const merges = (stored['!merges'] ?? [])
    .filter(({ s: first, e: last }) => last.r > first.r)
    .map(({ s: first, e: last }) => ({ column: first.c, from: first.r + 1, to: last.r + 1 }));
  const cutShort =
    rows.length > MAX_FILLED_LINES || (rows.at(-1)?.line ?? 0) > MAX_LINES - MAX_ROWS;
  return { name, rows: cutShort ? rows.slice(0, 2 * MAX_TITLE_ROWS) : rows, merges, cutShort };
}

/** Unpacks each part and throws it away. yauzl stops at one that is larger than it says. */
async function refuseHugeArchive(bytes: Buffer): Promise<void> {
  const zip = await promisify<Buffer, yauzl.Options, ZipFile>(yauzl.fromBuffer)(bytes, {});
  const entries: Entry[] = [];
  zip.on('entry', (entry) => entries.push(entry));
  await once(zip, 'end');
  if (entries.some((entry) => entry.isEncrypted())) throw new Refusal('file_locked', 'file');
  const size = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (size > MAX_UNPACKED_BYTES) throw new Refusal('file_unpacks_too_large', 'file');
  for (const entry of entries) {
    const part = await promisify(zip.openReadStream.bind(zip))(entry);
    await once(part.resume(), 'end');
  }
}

/** A byte order mark wins over the encoding that is named here. */
function decode(bytes: Buffer): string {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) throw new Refusal('not_a_spreadsheet', 'file');
  return text;
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const type = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  if (type === 'pdf' || type === 'docx') throw new Refusal('not_a_spreadsheet', 'file');
  if (ZIPPED.includes(type)) await refuseHugeArchive(bytes);
  const text = ZIPPED.includes(type) || type === 'cfb' ? null : decode(bytes);

  const stored: SheetJSWorkSheet[] = [];
  // The library garbles text in any encoding but UTF-8 with a byte order mark.
  const tabs = parse(text === null ? bytes : Buffer.from(`\uFEFF${text}`), {
    FS: PASTED_CELLS.test(text ?? '') ? '\t' : undefined,
    dense: true,
    nodim: true,
    cellDates: true,
    cellFormula: false,
    cellHTML: false,
    sheetRows: MAX_LINES,
    // Only this hook is shown the cells themselves, with their formats and merges.
    range(sheet: SheetJSWorkSheet) {
      stored.push(sheet);
      return 'A1';
    },
  });
  return tabs.map(({ name }, index) => sheetOf(name, stored[index] ?? {}));
}

/** Every tab of an xlsx, xls, ods or CSV file, or of pasted cells. Throws only refusals. */
export async function parseFile(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await readSheets(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const { message } = error as Error;
    if (/password|encrypt/i.test(message)) throw new Refusal('file_locked', 'file');
    if (/too many bytes/.test(message)) throw new Refusal('file_unpacks_too_large', 'file');
    throw new Refusal('not_a_spreadsheet', 'file');
  }
}
