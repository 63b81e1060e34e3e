// What a cell says, beyond what can be typed into a form.
import { addDays, SPREADSHEET_DAY_ZERO, type Day } from '../calendar';
import { parseRupees } from '../money';
import { asciiDigits } from '../normalise';
import { FREQUENCIES, type Frequency } from '../vocabulary';

/** One form for words that differ only in case, spacing, punctuation or invisible marks. */
export function fold(text: string): string {
  return asciiDigits(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** By which two spellings of a name or a flat are the same: "A-101" and "a 101" are "A101". */
export function matchKey(text: string | null | undefined): string {
  // Between digits a separator tells flat 1-101 from flat 11-01.
  return text ? fold(text).replace(/(?<!\d) | (?!\d)/g, '') : '';
}

/** One ledger has "M/s. Gupta & Sons" where another has "Gupta and Sons". */
export function partyKey(name: string | undefined): string {
  return matchKey(name?.replace(/^m\/s\b/i, '').replaceAll('&', ' and '));
}

/** Most cells: they begin and end with a letter or digit, and are too long to stand for nothing. */
const CLEAN = /^[A-Za-z\d][ -~]{3,}[A-Za-z\d]$/;

/** Without the marks that keep a spreadsheet from converting a cell, or that stand for nothing. */
export function cleanCell(cell: string): string {
  if (CLEAN.test(cell)) return cell;
  return cell
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .trim()
    .replace(/^=?"(.*)"$|^'(?=[\d+=@-])/, '$1')
    .replace(/^(?:\p{Pd}+|n\/a|n\.a\.|na|nil|null|none)$/iu, '');
}

/** As in 9.88E+09: the digits are gone, though it would expand to a number that looks valid. */
export function isRounded(cell: string): boolean {
  return /^\d(?:[.,]\d+)?e\+?\d+$/i.test(cell);
}

/** Without the commas and decimals that a column formatted as numbers adds. */
export function mobileText(cell: string): string {
  return cell.replace(/^([\d,]{10,})\.0+$/, '$1').replace(/,(?=\d{2,3}\b)/g, '');
}

const ADVANCE = /^\(-\)|^\((.*)\)$|(?<![a-z])cr\.?$|^cr\b\.?|(?<=^\D{0,5})[-−–]|(?<=\d)-$/i;

/** Paise, negative for an advance, or null when the cell is no amount. */
export function readAmount(cell: string): number | null {
  const bare = cell.replace(/(?<![a-z])dr\.?$|^dr\b\.?/i, '');
  const paise = parseRupees(bare.replace(ADVANCE, '$1').replace(/(\.\d\d)00+$/, '$1'));
  return paise && ADVANCE.test(bare) ? -paise : paise;
}

const FREQUENCY_WORDS: Record<Frequency, RegExp> = {
  one_time: /^(?:one ?time|once|एक बार|एकमुश्त)$/,
  daily: /^(?:daily|दैनिक|रोज़?ाना|रोज़?)$/,
  weekly: /^(?:week(?:ly)?|साप्ताहिक|हर हफ़?्ते)$/,
  monthly: /^(?:(?:per )?month(?:ly)?|मासिक|हर महीने)$/,
  quarterly: /^(?:quarter(?:ly)?|तिमाही|त्रैमासिक)$/,
  half_yearly: /^(?:(?:half|semi) ?(?:year|annual)(?:ly)?|छमाही|अर्धवार्षिक)$/,
  yearly: /^(?:year(?:ly)?|annual(?:ly)?|सालाना|वार्षिक)$/,
};

export function readFrequency(cell: string): Frequency | null {
  const words = fold(cell);
  return FREQUENCIES.find((frequency) => FREQUENCY_WORDS[frequency].test(words)) ?? null;
}

/** As in "Quarterly maintenance". The word "year" alone may be only the year that it is for. */
export function frequencyInHeading(heading: string): Frequency | null {
  const words = fold(heading)
    .replace(/(?<=^| )(half|semi|one|अर्ध) /, '$1')
    .replace(/\bper year\b/, 'yearly');
  const named = words
    .split(' ')
    .filter((word) => word !== 'year')
    .flatMap((word) => readFrequency(word) ?? []);
  return new Set(named).size === 1 ? (named[0] ?? null) : null;
}

const MONTHS = [
  'jan|जन',
  'feb|फ़?र',
  'mar|मार्च',
  'apr|अप्रै',
  'may|मई',
  'jun|जून',
  'jul|जुल',
  'aug|अग',
  'sep|सित',
  'oct|अक्[टत]',
  'nov|नव',
  'dec|दिस',
].map((names) => new RegExp(`^(?:${names})`));

const TIME_OF_DAY = /[ T,]+\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]* /;

function dayFrom(year: string, month: number, date: string): Day | null {
  if (!/^(?:\d\d){1,2}$/.test(year) || !/^\d\d?$/.test(date)) return null;
  const day = `${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-${date.padStart(2, '0')}`;
  return new Date(day).toJSON()?.startsWith(day) ? day : null;
}

/** Null when the cell is no date. `monthFirst` matters only where day and month are both numbers. */
export function readDate(cell: string, monthFirst = false): Day | null {
  const text = asciiDigits(cell).replace(TIME_OF_DAY, '');
  if (/^\d{5}(?:\.\d+)?$/.test(text))
    return addDays(SPREADSHEET_DAY_ZERO, Math.trunc(Number(text)));
  const parts = fold(text.replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3'))
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b/, '')
    .match(/\d+|[^\d ]+/g);
  if (parts?.length !== 3) return null;
  const [first = '', second = '', third = ''] = parts;
  const named = (word: string): number => MONTHS.findIndex((month) => month.test(word)) + 1;
  const month = named(second) || Number(second);

  if (named(first)) return dayFrom(third, named(first), second);
  if (first.length === 4) return dayFrom(first, month, third);
  if (monthFirst && !named(second)) return dayFrom(third, Number(first), second);
  return dayFrom(third, month, first);
}
