import { sql } from 'kysely';
import type {
  Attempt,
  Book,
  DebitState,
  MandateState,
  RaisedCase,
} from '../../../domain/book/book';
import { dayOf } from '../../../domain/calendar';
import type { Language, MandateStatus } from '../../../domain/vocabulary';
import type { Database } from '../database';
import { insertRows } from './bulk';
import { saveDailyTotals, saveMandateTotals } from './save-totals';
import { TrackedRows } from './tracked-rows';

interface LoadedMandate extends MandateState {
  /** Name, language, whether it is active on the mandate's rail, and whether it retries by itself. */
  business: [string, Language, boolean, boolean];
  hasSuccessor: boolean;
}

export async function saveCases(db: Database, cases: RaisedCase[]): Promise<void> {
  await insertRows(db, 'cases', cases, sql`on conflict do nothing`);
}

/** The books that one transaction has open. It must hold their mandates' locks before it loads them. */
export class LoadedBooks {
  readonly books = new Map<string, Book>();
  private readonly mandates = new TrackedRows<MandateState>('mandates');
  private readonly debits = new TrackedRows<DebitState>('debits');
  private readonly attempts = new TrackedRows<Attempt>('attempts');
  private readonly trx: Database;

  constructor(trx: Database) {
    this.trx = trx;
  }

  async load(
    wanted: { mandateIds: string[]; debitIds: string[] },
    { now, noticeLeadHours }: Pick<Book, 'now' | 'noticeLeadHours'>,
  ): Promise<void> {
    const { mandateIds, debitIds } = wanted;
    const mandates = await sql<LoadedMandate>`
      select m.*,
        (select json_build_array(b.name, b.language,
            b.status = 'active' and (m.rail = 'upi' or b.enach_status = 'active'), b.auto_retry)
          from businesses b where b.id = m.business_id) as business,
        m.ended_at is not null and exists (
          select from mandates s where s.replaces_mandate_id = m.id
            and (s.status = 'pending_authorisation' or s.approved_at is not null)
          offset 0) as has_successor
      from mandates m where m.id = any(${mandateIds})`.execute(this.trx);

    const today = dayOf(now);
    for (const mandate of mandates.rows) {
      const [name, language, active, autoRetry] = mandate.business;
      this.books.set(mandate.id, {
        now,
        today,
        noticeLeadHours,
        business: { name, language, active, autoRetry },
        mandate: this.mandates.track(mandate),
        hasSuccessor: mandate.hasSuccessor,
        loadedDebits: [],
        attempts: [],
        history: [],
        cases: [],
        cancellations: [],
      });
    }

    const debits = await sql<DebitState>`
      select * from debits where id = any(${debitIds})
      union all
      select * from debits
        where mandate_id = any(${mandateIds}) and run_date is not null and status <> 'scheduled'
          and id <> all(${debitIds})
      union all
      select next.* from unnest(${mandateIds}::text[]) as m(id), lateral (
        select * from debits
        where mandate_id = m.id collate "C" and status = 'scheduled' and id <> all(${debitIds})
        order by run_date limit 1) as next`.execute(this.trx);
    await this.addDebits(debits.rows);
  }

  /** Adds every scheduled debit that the books do not hold yet. */
  async loadSchedules(books: Book[]): Promise<void> {
    if (books.length === 0) return;
    const debits = await sql<DebitState>`
      select * from debits
      where mandate_id = any(${books.map((book) => book.mandate.id)}) and status = 'scheduled'
      order by mandate_id, run_date`.execute(this.trx);
    await this.addDebits(debits.rows.filter((debit) => !this.debits.loaded.has(debit.id)));
  }

  private async addDebits(debits: DebitState[]): Promise<void> {
    const tried = new Map<string, Book>();
    for (const debit of debits) {
      const book = this.books.get(debit.mandateId);
      if (!book) continue;
      book.loadedDebits.push(this.debits.track(debit));
      if (debit.attempts > 0) tried.set(debit.id, book);
    }
    if (tried.size === 0) return;
    const attempts = await sql<Attempt>`
      select * from attempts where debit_id = any(${[...tried.keys()]})
      order by debit_id, attempt_no`.execute(this.trx);
    for (const attempt of attempts.rows) {
      tried.get(attempt.debitId)?.attempts.push(this.attempts.track(attempt));
    }
  }

  statusAsLoaded({ mandate }: Book): MandateStatus {
    return (this.mandates.loaded.get(mandate.id) ?? mandate).status;
  }

  async save(): Promise<void> {
    const { trx } = this;
    const books = [...this.books.values()];
    const mandates = books.map((book) => book.mandate);
    const debits = books.flatMap((book) => book.loadedDebits);
    const cancellations = books.flatMap(({ cancellations, now }) =>
      cancellations.map((cancellation) => ({ ...cancellation, dueAt: now })),
    );

    await this.mandates.save(trx, mandates);
    await this.debits.save(trx, debits);
    await this.attempts.save(
      trx,
      books.flatMap((book) => book.attempts),
    );
    await insertRows(
      trx,
      'history',
      books.flatMap((book) => book.history),
    );
    await insertRows(trx, 'cancellations', cancellations);
    await saveCases(
      trx,
      books.flatMap((book) => book.cases),
    );
    await saveDailyTotals(trx, { before: this.debits.loaded.values(), after: debits });
    await saveMandateTotals(trx, { before: this.mandates.loaded.values(), after: mandates });
  }
}
