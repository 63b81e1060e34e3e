import { sql } from 'kysely';
import { auditBook, type Fault, recount } from '../../domain/book/audit';
import { changeBooks } from '../actions/change-books';
import type { Context } from '../actions/context';
import { write } from '../db/books/bulk';
import { LoadedBooks } from '../db/books/loaded-books';
import { Tally, TOTALS_TABLES } from '../db/books/save-totals';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

/** With up to 730 debits each, this bounds what is in memory. */
const MANDATES_AT_ONCE = 100;
const MOST_FAULTS_SHOWN = 50;

interface Findings {
  faults: Fault[];
  /** What must be added to the running totals to make them equal their rows. */
  corrections: Tally;
}

async function examine(context: Context, trx: Database, businessId: string): Promise<Findings> {
  const findings: Findings = { faults: [], corrections: new Tally() };
  const time = { now: context.clock.now(), noticeLeadHours: context.noticeLeadHours };
  const mandates = trx.selectFrom('mandates').select('id').where('businessId', '=', businessId);
  const ids = (await mandates.execute()).map(({ id }) => id);

  while (ids.length > 0) {
    const loaded = new LoadedBooks(trx, time);
    await loaded.loadWhole(ids.splice(0, MANDATES_AT_ONCE));
    for (const book of loaded.books.values()) {
      findings.faults.push(...auditBook(book));
      findings.corrections.count({ ...book, mandates: [book.mandate], debits: book.loadedDebits });
    }
  }
  for (const table of TOTALS_TABLES) {
    const { rows } = await sql<Tables[typeof table]>`
      select * from ${sql.table(table)} where business_id = ${businessId}`.execute(trx);
    findings.corrections.subtract(table, rows);
  }
  return findings;
}

/** One snapshot shows rows and totals as of one moment, so collection can go on meanwhile. */
function inspect(context: Context, businessId: string): Promise<Findings> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((trx) => examine(context, trx, businessId));
}

function describe({ faults, corrections }: Findings): string[] {
  const wrongTotals = TOTALS_TABLES.flatMap((table) =>
    corrections.changes(table).map((row) => {
      const differences = Object.entries(row).filter(([, value]) => value !== 0);
      return `A running total is out by ${JSON.stringify(Object.fromEntries(differences))}.`;
    }),
  );
  return [...faults.map(({ detail }) => detail), ...wrongTotals];
}

/** Corrections are added rather than assigned, so that they commute with what workers add. */
async function mend(context: Context, businessId: string, { faults }: Findings): Promise<void> {
  for (const { mandateId, debitId } of faults) {
    if (!debitId) continue;
    await changeBooks(context, [{ mandateId, debitId }], (open) => {
      const { book, debit } = open.debit(mandateId, debitId);
      recount(book, debit);
    });
  }
  const { corrections } = await inspect(context, businessId);
  await context.db.transaction().execute((trx) => write(trx, corrections.writes()));
}

/** Returns the lines to print, and throws if anything is left wrong. Rows are never changed. */
export async function checkBooks(
  context: Context,
  { repair }: { repair: boolean },
): Promise<string[]> {
  const businesses = await context.db.selectFrom('businesses').select('id').orderBy('id').execute();
  const left: string[] = [];
  let found = 0;
  for (const { id } of businesses) {
    const findings = await inspect(context, id);
    let faults = describe(findings);
    found += faults.length;
    if (repair && faults.length > 0) {
      await mend(context, id, findings);
      faults = describe(await inspect(context, id));
    }
    for (const fault of faults) left.push(fault);
  }

  if (left.length === 0) {
    const verdict = `Money is conserved, and the totals equal their rows. Businesses: ${businesses.length}.`;
    return found > 0 ? [`Repaired: ${found}.`, verdict] : [verdict];
  }
  const advice = repair
    ? 'These cannot be worked out again from the rows.'
    : 'admin check --repair works stored figures out again from the rows.';
  throw new Error(
    [...left.slice(0, MOST_FAULTS_SHOWN), `Faults: ${left.length}. ${advice}`].join('\n'),
  );
}
