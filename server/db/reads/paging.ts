// A list is read in two steps: an index gives the page's ids, and then only those records are built.
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod/mini';
import { Refusal } from '../../../domain/problems';
import type { PageQuery } from '../../../domain/schemas/queries';
import type { Page } from '../../../domain/schemas/records';
import type { Database } from '../database';

export type Sql = RawBuilder<unknown>;

// PostgreSQL has no year 0.
const inCommonEra = z.refine<string>((value) => !value.startsWith('0000'));

/** What a cursor may hold for each SQL type, so that the database never has to refuse one. */
const KEY_TYPES = {
  text: z.string().check(z.refine((value) => !value.includes('\0'))),
  date: z.iso.date().check(inCommonEra),
  timestamptz: z.iso.datetime({ precision: 3 }).check(inCommonEra),
  bigint: z.int(),
  float8: z.number(),
};

export interface Listing {
  /** Each is `table where …`. Several are merged, each in the order of its own index range. */
  sources: Sql[];
  /** Never null, and together unique. */
  keys: [expression: Sql, type: keyof typeof KEY_TYPES][];
  descending?: boolean;
}

export type Order = Omit<Listing, 'sources'>;

/** One part of a list whose parts each have an order of their own. */
export interface Section<Name extends string = string> extends Listing {
  name: Name;
}

/** A row's id and sort keys. */
export interface Place<Id = string> {
  id: Id;
  keys: unknown[];
}

export const BY_ID: Listing['keys'][number] = [sql`id`, 'text'];

const badCursor = (): Refusal => new Refusal('invalid_cursor', 'cursor');

/** Joins the conditions that apply. */
export function allOf(...conditions: (Sql | '' | false | null)[]): Sql {
  return sql.join(conditions.filter(Boolean), sql` and `);
}

function decodeCursor(cursor: string | null): unknown[] | null {
  if (!cursor) return null;
  try {
    return z.array(z.unknown()).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badCursor();
  }
}

function beyond({ keys, descending }: Listing, after: unknown[]): Sql {
  const fits = keys.every(([, type], index) => KEY_TYPES[type].safeParse(after[index]).success);
  if (!fits || after.length !== keys.length) throw badCursor();
  const columns = sql.join(keys.map(([expression]) => expression));
  const values = sql.join(keys.map(([, type], index) => sql`${after[index]}::${sql.raw(type)}`));
  return sql`(${columns}) ${sql.raw(descending ? '<' : '>')} (${values})`;
}

export async function readPlaces<Id = string>(
  db: Database,
  listing: Listing,
  { after, count }: { after: unknown[] | null; count: number },
): Promise<Place<Id>[]> {
  const { sources, keys, descending } = listing;
  const names = keys.map((_, index) => `key${index}`);
  const columns = sql.join(keys.map(([key], index) => sql`${key} as ${sql.raw(`key${index}`)}`));
  const order = sql.raw(names.map((name) => `${name} ${descending ? 'desc' : 'asc'}`).join());
  const first = sql`order by ${order} limit ${count}`;
  const start = after && beyond(listing, after);
  const ranges = sources.map(
    (source) => sql`(select id, ${columns} from ${allOf(source, start)} ${first})`,
  );

  const { rows } = await sql<{ id: Id } & Record<string, unknown>>`
    select * from (${sql.join(ranges, sql` union all `)}) as ranges ${first}`.execute(db);
  return rows.map((row) => ({ id: row.id, keys: names.map((name) => row[name]) }));
}

/** From up to `limit + 1` places: the last one only tells that there are more. */
function toPage<Item extends Place<unknown>>(places: Item[], limit: number): Page<Item> {
  const last = places.length > limit ? places[limit - 1] : undefined;
  return {
    items: places.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(last.keys)).toString('base64url') : null,
  };
}

export function byId<Item extends { id: unknown }>(items: Item[]): Map<Item['id'], Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export async function loadPage<Item extends { id: unknown }>(
  { items, nextCursor }: Page<Place<Item['id']>>,
  load: (ids: Item['id'][]) => Promise<Item[]>,
): Promise<Page<Item>> {
  const ids = items.map(({ id }) => id);
  const loaded = byId(ids.length > 0 ? await load(ids) : []);
  return { items: ids.flatMap((id) => loaded.get(id) ?? []), nextCursor };
}

export async function readPage<Item extends { id: unknown }>(
  db: Database,
  listing: Listing,
  { limit, cursor }: PageQuery,
  load: (ids: Item['id'][]) => Promise<Item[]>,
): Promise<Page<Item>> {
  const after = decodeCursor(cursor);
  const places = await readPlaces<Item['id']>(db, listing, { after, count: limit + 1 });
  return loadPage(toPage(places, limit), load);
}

/** Reads section after section until the page is full. A cursor starts with its section's name. */
export async function readSections<Name extends string>(
  db: Database,
  sections: Section<Name>[],
  query: PageQuery,
): Promise<Page<Place & { section: Name }>> {
  const cursor = decodeCursor(query.cursor);
  const first = cursor ? sections.findIndex(({ name }) => name === cursor[0]) : 0;
  if (first < 0) throw badCursor();

  const places: (Place & { section: Name })[] = [];
  for (const section of sections.slice(first)) {
    const count = query.limit + 1 - places.length;
    if (count === 0) break;
    const after = cursor && section === sections[first] ? cursor.slice(1) : null;
    for (const { id, keys } of await readPlaces(db, section, { after, count })) {
      places.push({ id, section: section.name, keys: [section.name, ...keys] });
    }
  }
  return toPage(places, query.limit);
}

const CHUNK_ROWS = 500;

/** A whole list, a page at a time. */
export async function* readChunks<Item extends { id: string }>(
  db: Database,
  listing: Listing,
  load: (ids: string[]) => Promise<Item[]>,
): AsyncGenerator<Item[]> {
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await readPage(db, listing, { limit: CHUNK_ROWS, cursor }, load);
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

export function found<Item>([item]: Item[]): Item {
  if (item === undefined) throw new Refusal('not_found');
  return item;
}
