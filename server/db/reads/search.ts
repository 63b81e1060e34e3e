// A search is a test of each row, which fills a page quickly when many rows pass. When few can, the
// trigram indexes name them first, and only those are tested.
import { sql } from 'kysely';
import { asciiDigits, normaliseMobile } from '../../../domain/normalise';
import { allOf, type Sql } from './paging';
import { ownedBy, type View } from './view';

/** Above this many candidates, walking the list in its own order is the quicker way. */
const FEW = 400;

/** Folds only A to Z, and so gives the same in a database of any locale. */
export const folded = (column: 'name' | 'label'): Sql => sql`lower(${sql.ref(column)} collate "C")`;

/** Text that a row must contain, and the exact test for it. */
interface Clue {
  text: string;
  test: Sql;
}

const anyOf = (conditions: Sql[]): Sql => sql`(${sql.join(conditions, sql` or `)})`;
const passesAny = (clues: Clue[]): Sql => anyOf(clues.map(({ test }) => test));
const literally = (text: string): string => text.replace(/[!-/:-@[-`{-~]/g, '\\$&');
const needsFoldingHere = (text: string): boolean => /[^\P{Cased}A-Za-z]/u.test(text);

function contains(column: Sql, text: string): Sql {
  if (!needsFoldingHere(text)) return sql`${column} like ${`%${literally(text.toLowerCase())}%`}`;
  const inEitherCase = literally(text).replace(
    /\p{Cased}/gu,
    (letter) => `(?:${letter}|${letter.toLowerCase()}|${letter.toUpperCase()})`,
  );
  return sql`${column} ~ ${inEitherCase}`;
}

function textClues(column: 'name' | 'label', typed: string): Clue[] {
  const spellings = new Set([typed, asciiDigits(typed) || typed]);
  return [...spellings].map((text) => ({ text, test: contains(folded(column), text) }));
}

// A bare 91 may be part of the number itself, so it is a country code only when set apart.
const DIALLING_PREFIX = /^\(?(?:(?:\+|00) ?91|91(?=[ )-])|0)/;

function customerClues(typed: string): Clue[] {
  const clues = textClues('name', typed);
  const text = asciiDigits(typed);
  const part = normaliseMobile(text);
  if (/^\d+$/.test(part)) clues.push({ text: part, test: sql`mobile like ${`%${part}%`}` });
  const start = normaliseMobile(text.replace(DIALLING_PREFIX, ''));
  if (DIALLING_PREFIX.test(text) && /^\d*$/.test(start)) {
    clues.push({ text: start, test: sql`mobile like ${`${start}%`}` });
  }
  return clues;
}

const INDEXED_WORDS = { customers: sql`name || ' ' || mobile`, labels: sql`label` };

const areIndexed = (clues: Clue[]): boolean =>
  clues.every(({ text }) => [...text].length >= 3 && !needsFoldingHere(text));

/** The ids of all rows that could pass. Null when they are many, or the index cannot tell. */
async function candidates(
  { db, businessId }: View,
  table: keyof typeof INDEXED_WORDS,
  clues: Clue[],
): Promise<string[] | null> {
  if (!areIndexed(clues)) return null;
  const indexed = sql`trigrams(business_id, ${INDEXED_WORDS[table]})`;
  const holds = clues.map(({ text }) => sql`${indexed} @> trigrams(${businessId}, ${text})`);
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.table(table)} where ${anyOf(holds)} limit ${FEW + 1}`.execute(db);
  return rows.length > FEW ? null : rows.map(({ id }) => id);
}

const ofBusiness = ({ businessId }: View): Sql => sql`business_id = ${businessId}`;

/** A condition on `customers`: the business's own, with `typed` in the name or mobile. */
export async function customerSearch(view: View, typed: string | null): Promise<Sql> {
  if (!typed) return ofBusiness(view);
  const clues = customerClues(typed);
  const ids = await candidates(view, 'customers', clues);
  return allOf(
    ids ? sql`id = any(${ids}) and ${ownedBy(view, 'customers')}` : ofBusiness(view),
    passesAny(clues),
  );
}

/** A condition on `mandates`: the business's own, with `typed` in the label or the customer. */
export async function mandateSearch(view: View, typed: string | null): Promise<Sql> {
  if (!typed) return ofBusiness(view);
  const [ofCustomer, ofLabel] = [customerClues(typed), textClues('label', typed)];
  const customerIds = await candidates(view, 'customers', ofCustomer);
  const mandateIds = await candidates(view, 'labels', ofLabel);
  const byLabel = allOf(passesAny(ofLabel), mandateIds && sql`id = any(${mandateIds})`);
  const byCustomer = allOf(
    customerIds && sql`customer_id = any(${customerIds})`,
    // Where nothing is known of how many pass, one sweep of the customers bounds the work.
    areIndexed(ofCustomer)
      ? sql`(select ${passesAny(ofCustomer)} from customers where id = mandates.customer_id)`
      : sql`customer_id in (
          select id from customers where ${ofBusiness(view)} and ${passesAny(ofCustomer)})`,
  );
  const owner = customerIds && mandateIds ? ownedBy(view, 'mandates') : ofBusiness(view);
  return allOf(owner, anyOf([byLabel, byCustomer]));
}
