import { type Kysely, type Migration, sql } from 'kysely';
import { searchText } from '../../../domain/search/search';

const BATCH_ROWS = 5000;

async function addSearchText(db: Kysely<unknown>, table: string, source: string): Promise<void> {
  const [rowsOf, text] = [sql.table(table), sql.ref(source)];
  await sql`alter table ${rowsOf} add search_text text collate "C" not null default ''`.execute(db);
  for (let after: string | undefined = ''; after !== undefined;) {
    const { rows }: { rows: { id: string; text: string }[] } = await sql<never>`
      select id, ${text} as text from ${rowsOf}
      where id > ${after} and ${text} is not null order by id limit ${BATCH_ROWS}`.execute(db);
    const folded = rows.map((row) => ({ id: row.id, text: searchText(row.text) }));
    await sql`
      update ${rowsOf} as stored set search_text = folded.text
      from json_to_recordset(${JSON.stringify(folded)}::json) as folded (id text, text text)
      where stored.id = folded.id`.execute(db);
    after = rows.at(-1)?.id;
  }
}

const DROPPED = [
  `drop function copy_label cascade`,
  `drop table labels`,
  `drop index customers_search`,
];

const INDEXES = [
  // Labels are indexed apart from the row that the collector keeps rewriting.
  `create table labels (
    id text collate "C" primary key references mandates on delete cascade,
    business_id text collate "C" not null,
    customer_id text collate "C" not null,
    search_text text collate "C" not null
  )`,
  `insert into labels
    select id, business_id, customer_id, search_text from mandates where search_text <> ''`,
  `create function copy_label() returns trigger language plpgsql as $$
    begin
      if tg_op = 'UPDATE' then delete from labels where id = new.id; end if;
      if new.search_text <> '' then
        insert into labels values (new.id, new.business_id, new.customer_id, new.search_text);
      end if;
      return null;
    end $$`,
  `create trigger copy_label after insert or update of search_text, customer_id on mandates
    for each row execute function copy_label()`,

  `create index customers_search on customers
    using gin (trigrams(business_id, search_text || ' ' || mobile)) with (fastupdate = off)`,
  `create index labels_search on labels
    using gin (trigrams(business_id, search_text)) with (fastupdate = off)`,
  // Words too short for a trigram sweep these, which hold all that a search reads.
  `create index customers_swept on customers (business_id) include (search_text, mobile, id)`,
  `create index labels_swept on labels (business_id) include (search_text, customer_id, id)`,
];

export const search: Migration = {
  async up(db) {
    for (const statement of DROPPED) await sql.raw(statement).execute(db);
    await addSearchText(db, 'customers', 'name');
    await addSearchText(db, 'mandates', 'label');
    for (const statement of INDEXES) await sql.raw(statement).execute(db);
  },
};
