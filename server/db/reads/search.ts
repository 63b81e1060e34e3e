// `matchesSearch` in SQL. A search is a test of each row, which fills a page quickly when many rows
// pass. When few do, an index of trigrams names them first.
import { sql } from 'kysely';
import { type SearchWord, searchWords } from '../../../domain/search/search';
import { allOf, type Sql } from './paging';
import { ownedBy, type View } from './view';

/**
 * Above this many matches, walking the list in its own order is the quicker way. A row costs about
 * the same either way, and among 10,000 the walk opens as many to fill a page of 50.
 */
const FEW = 700;

const anyOf = (...conditions: (Sql | false)[]): Sql =>
  sql`(${sql.join(conditions.filter(Boolean), sql` or `)})`;
const ofBusiness = ({ businessId }: View): Sql => sql`business_id = ${businessId}`;

function textHas(table: 'customers' | 'mandates', { inText }: SearchWord): Sql {
  const patterns = inText.map((part) => `%${part.replace(/[%_\\]/g, '\\$&')}%`);
  return anyOf(...patterns.map((pattern) => sql`${sql.table(table)}.search_text like ${pattern}`));
}

const labelHas = (word: SearchWord): Sql => textHas('mandates', word);

function customerHas(word: SearchWord): Sql {
  return anyOf(
    textHas('customers', word),
    word.inMobile !== null && sql`mobile like ${`%${word.inMobile}%`}`,
    word.mobileStart !== null && sql`mobile like ${`${word.mobileStart}%`}`,
  );
}

const customerHasAll = (words: SearchWord[]): Sql => allOf(...words.map(customerHas));
const eitherHasAll = (words: SearchWord[]): Sql =>
  allOf(...words.map((word) => anyOf(labelHas(word), customerHas(word))));

interface OfCustomer {
  customerId: string;
}

interface OfMandate extends OfCustomer {
  mandateId: string;
}

/** Each is null when they are many. */
interface FewMatches {
  byThemselves: OfCustomer[] | null;
  withLabel: OfMandate[] | null;
}

const CUSTOMER_TEXT = sql`customers.search_text || ' ' || mobile`;
const partsOf = ({ inText, inMobile, mobileStart }: SearchWord): string[] => [
  ...new Set([...inText, inMobile, mobileStart].filter((part) => part !== null)),
];
const hasTrigrams = (word: SearchWord): boolean =>
  partsOf(word).every((part) => [...part].length >= 3);

/** A guess at how few rows have the word: numbers are rarer than names, and long words than short. */
function rarity(word: SearchWord): number {
  const [text = ''] = word.inText;
  return hasTrigrams(word) ? text.length + (/\d/.test(text) ? 100 : 0) : 0;
}

/** The business's rows whose `text` may have the word. */
function mayHave(view: View, text: Sql, word: SearchWord): Sql {
  if (!hasTrigrams(word)) return ofBusiness(view);
  return anyOf(
    ...partsOf(word).map(
      (part) => sql`trigrams(business_id, ${text}) @> trigrams(${view.businessId}, ${part})`,
    ),
  );
}

const labelsWith = (view: View, word: SearchWord): Sql =>
  sql`labels as mandates where ${mayHave(view, sql`search_text`, word)} and ${labelHas(word)}`;

async function ifFew<Match>({ db }: View, matches: Sql): Promise<Match[] | null> {
  const { rows } = await sql<Match>`${matches} limit ${FEW + 1}`.execute(db);
  return rows.length > FEW ? null : rows;
}

/** Every match has the rarest word in its customer or in its label. */
async function fewMatches(view: View, words: SearchWord[]): Promise<FewMatches> {
  const rarest = words.reduce((best, word) => (rarity(word) > rarity(best) ? word : best));
  const others = words.filter((word) => word !== rarest);
  const customers = sql`customers where ${mayHave(view, CUSTOMER_TEXT, rarest)}`;
  const inLabel = sql`select customer_id, id as mandate_id from ${labelsWith(view, rarest)}`;
  const labelled =
    others.length === 0
      ? inLabel
      : sql`${inLabel} and (select ${eitherHasAll(others)} from customers where id = mandates.customer_id)
        union all
        select id, unnest(array(
          select id from mandates where customer_id = customers.id and ${eitherHasAll(others)}))
        from ${customers} and ${customerHas(rarest)} and not (${customerHasAll(others)})
          and ${anyOf(...others.map((word) => sql`exists (select from ${labelsWith(view, word)})`))}`;
  // Side by side, since for a word with no trigram each sweeps an index.
  const [byThemselves, withLabel] = await Promise.all([
    ifFew<OfCustomer>(
      view,
      sql`select id as customer_id from ${customers} and ${customerHasAll(words)}`,
    ),
    ifFew<OfMandate>(view, labelled),
  ]);
  return { byThemselves, withLabel };
}

const customerIdsOf = (matches: OfCustomer[]): string[] =>
  matches.map(({ customerId }) => customerId);

/**
 * A condition on `customers`: the business's own, found by themselves or with one of their labels.
 * `ids` names them when they are few.
 */
export async function customerSearch(
  view: View,
  typed: string | null,
): Promise<{ condition: Sql; ids?: string[] }> {
  const words = searchWords(typed ?? '');
  if (words.length === 0) return { condition: ofBusiness(view) };
  const { byThemselves, withLabel } = await fewMatches(view, words);
  if (byThemselves && withLabel) {
    const ids = customerIdsOf([...byThemselves, ...withLabel]);
    return { condition: sql`id = any(${ids}) and ${ownedBy(view, 'customers')}`, ids };
  }
  // All who share a first name stand together, maybe last, so the walk must not open each row.
  const byLabel = withLabel
    ? sql`id = any(${customerIdsOf(withLabel)})`
    : sql`(select true from mandates
        where customer_id = customers.id and ${eitherHasAll(words)} limit 1)`;
  return { condition: allOf(ofBusiness(view), anyOf(customerHasAll(words), byLabel)) };
}

/** A condition on `mandates`: the business's own, found by their label and their customer. */
export async function mandateSearch(view: View, typed: string | null): Promise<Sql> {
  const words = searchWords(typed ?? '');
  if (words.length === 0) return ofBusiness(view);
  const { byThemselves, withLabel } = await fewMatches(view, words);
  if (byThemselves && withLabel) {
    const mandateIds = withLabel.map(({ mandateId }) => mandateId);
    return sql`(customer_id = any(${customerIdsOf(byThemselves)}) or id = any(${mandateIds}))
      and ${ownedBy(view, 'mandates')}`;
  }
  return sql`${ofBusiness(view)}
    and (select ${eitherHasAll(words)} from customers where id = mandates.customer_id)`;
}
