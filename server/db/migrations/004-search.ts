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
  `drop function trigrams cascade`,
];

// Each holds all that a search reads, so that a sweep of one business does not touch the table.
const INDEXES = [
  `create index customers_search on customers (business_id) include (search_text, mobile, id)`,
  `create index mandates_search on mandates (business_id) include (search_text, customer_id, id)
    where search_text <> ''`,
];

export const search: Migration = {
  async up(db) {
    for (const statement of DROPPED) await sql.raw(statement).execute(db);
    await addSearchText(db, 'customers', 'name');
    await addSearchText(db, 'mandates', 'label');
    for (const statement of INDEXES) await sql.raw(statement).execute(db);
  },
};
