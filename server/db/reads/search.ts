import { sql } from 'kysely';
import { asciiDigits, normaliseMobile } from '../../../domain/normalise';
import type { Sql } from './paging';

/** Folds only A to Z, and so gives the same in a database of any locale. */
export const folded = (column: 'name' | 'label'): Sql => sql`lower(${sql.ref(column)} collate "C")`;

const anyOf = (conditions: Sql[]): Sql => sql`(${sql.join(conditions, sql` or `)})`;
const literally = (text: string): string => text.replace(/[!-/:-@[-`{-~]/g, '\\$&');

function contains(column: Sql, text: string): Sql {
  const hasOtherCasedLetters = /[^\P{Cased}A-Za-z]/u.test(text);
  if (!hasOtherCasedLetters) return sql`${column} like ${`%${literally(text.toLowerCase())}%`}`;
  const inEitherCase = literally(text).replace(
    /\p{Cased}/gu,
    (letter) => `(?:${letter}|${letter.toLowerCase()}|${letter.toUpperCase()})`,
  );
  return sql`${column} ~ ${inEitherCase}`;
}

export function textMatches(column: 'name' | 'label', typed: string): Sql {
  const spellings = new Set([typed, asciiDigits(typed) || typed]);
  return anyOf([...spellings].map((text) => contains(folded(column), text)));
}

// A bare 91 may be part of the number itself, so it is a country code only when set apart.
const DIALLING_PREFIX = /^\(?(?:(?:\+|00) ?91|91(?=[ )-])|0)/;

function mobileMatches(typed: string): Sql[] {
  const text = asciiDigits(typed);
  const part = normaliseMobile(text);
  const matches = /^\d+$/.test(part) ? [sql`mobile like ${`%${part}%`}`] : [];
  const start = normaliseMobile(text.replace(DIALLING_PREFIX, ''));
  if (DIALLING_PREFIX.test(text) && /^\d*$/.test(start)) {
    matches.push(sql`mobile like ${`${start}%`}`);
  }
  return matches;
}

/** A condition on `customers`. */
export function customerMatches(typed: string): Sql {
  return anyOf([textMatches('name', typed), ...mobileMatches(typed)]);
}
