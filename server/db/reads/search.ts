// `matchesSearch` in SQL. A search is a test of each row, which fills a page quickly when many rows
// pass. When few do, one sweep of a narrow index names them first.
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

/** Null when they are many. */
async function fewMatches(view: View, words: SearchWord[]): Promise<Match[] | null> {
  const customersWith = (wanted: SearchWord[]): Sql =>
    allOf(sql`customers where ${ofBusiness(view)}`, ...wanted.map(customerHas));
  const eachSomewhere = words.map((word) =>
    anyOf(labelHas(word), sql`customer_id in (select id from ${customersWith([word])})`),
  );
  // The case keeps the order of the tests, so customers are swept again only if a label has a word.
  const labelled = sql`mandates where ${ofBusiness(view)} and search_text <> ''
    and case when ${anyOf(...words.map(labelHas))} then ${allOf(...eachSomewhere)} end`;
  const { rows } = await sql<Match>`
    select id as customer_id, null as mandate_id from ${customersWith(words)}
    union all select customer_id, id from ${labelled}
    limit ${FEW + 1}`.execute(view.db);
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
