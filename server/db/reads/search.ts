// `matchesSearch` in SQL. A search is a test of each row, which fills a page quickly when many rows
// pass. When few do, an index of trigrams names them first.
import { sql } from 'kysely';
import { type SearchWord, searchWords } from '../../../domain/search/search';
import { allOf, type Sql } from './paging';
import { ownedBy, type View } from './view';

/** Above this many matches, walking the list in its own order is the quicker way. */
const FEW = 400;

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

const eitherHasAll = (words: SearchWord[]): Sql =>
  allOf(...words.map((word) => anyOf(labelHas(word), customerHas(word))));

interface Match {
  customerId: string;
  /** Null where the customer matches with no label's help. */
  mandateId: string | null;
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

/** Null when they are many. Every match has the rarest word in its customer or in its label. */
async function fewMatches(view: View, words: SearchWord[]): Promise<Match[] | null> {
  const rarest = words.reduce((best, word) => (rarity(word) > rarity(best) ? word : best));
  const customers = sql`customers where ${mayHave(view, CUSTOMER_TEXT, rarest)}`;
  const labels = sql`labels as mandates where ${mayHave(view, sql`search_text`, rarest)}`;
  const customerHasAll = allOf(...words.map(customerHas));
  const ways =
    words.length === 1
      ? [
          sql`select id as customer_id, null as mandate_id from ${customers} and ${customerHasAll}`,
          sql`select customer_id, id from ${labels} and ${labelHas(rarest)}`,
        ]
      : [
          sql`select id as customer_id, unnest(case when ${customerHasAll} then array[null] else array(
              select id from mandates where customer_id = customers.id and ${eitherHasAll(words)}) end
            ) as mandate_id from ${customers} and ${customerHas(rarest)}`,
          sql`select customer_id, id from ${labels} and ${labelHas(rarest)}
            and (select ${eitherHasAll(words)} from customers where id = mandates.customer_id)`,
        ];
  const { rows } = await sql<Match>`${sql.join(ways, sql` union all `)} limit ${FEW + 1}`.execute(
    view.db,
  );
  return rows.length > FEW ? null : rows;
}

/** A condition on `customers`: the business's own, found by themselves or with one of their labels. */
export async function customerSearch(view: View, typed: string | null): Promise<Sql> {
  const words = searchWords(typed ?? '');
  if (words.length === 0) return ofBusiness(view);
  const matches = await fewMatches(view, words);
  if (matches) {
    const ids = matches.map(({ customerId }) => customerId);
    return sql`id = any(${ids}) and ${ownedBy(view, 'customers')}`;
  }
  const withLabel = sql`(
    select true from mandates where customer_id = customers.id and ${eitherHasAll(words)} limit 1)`;
  return allOf(ofBusiness(view), anyOf(allOf(...words.map(customerHas)), withLabel));
}

/** A condition on `mandates`: the business's own, found by their label and their customer. */
export async function mandateSearch(view: View, typed: string | null): Promise<Sql> {
  const words = searchWords(typed ?? '');
  if (words.length === 0) return ofBusiness(view);
  const matches = await fewMatches(view, words);
  if (matches) {
    const customerIds = matches.flatMap((match) => (match.mandateId ? [] : match.customerId));
    const mandateIds = matches.flatMap(({ mandateId }) => mandateId ?? []);
    return sql`(customer_id = any(${customerIds}) or id = any(${mandateIds}))
      and ${ownedBy(view, 'mandates')}`;
  }
  return sql`${ofBusiness(view)}
    and (select ${eitherHasAll(words)} from customers where id = mandates.customer_id)`;
}
