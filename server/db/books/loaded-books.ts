import { type RawBuilder, sql } from 'kysely';
import {
  type Attempt,
  type Book,
  type DebitState,
  type MandateState,
  type PaymentRow,
} from '../../../domain/book/book';
import type { Opening } from '../../../domain/book/close-book';
import { forgetBefore, type PayRequest } from '../../../domain/book/pay-requests';
import { sharesPeriodFrom } from '../../../domain/book/periods';
import type { Refund } from '../../../domain/book/refunds';
import { messagesAfterChange } from '../../../domain/messages/queue-messages';
import type { Database } from '../database';
import { type BookTime, loadBareBooks } from './bare-books';
import { inserting, type Write } from './bulk';
import { raisingCases } from './cases';
import { addingMessages } from './messages';
import { Tally } from './save-totals';
import { TrackedRows } from './tracked-rows';

/** The books that one transaction has open. It must hold their mandates' locks before it loads them. */
export class LoadedBooks {
  readonly books = new Map<string, Book>();
  private readonly mandates = new TrackedRows<MandateState>('mandates');
  private readonly debits = new TrackedRows<DebitState>('debits');
  private readonly attempts = new TrackedRows<Attempt>('attempts');
  private readonly refunds = new TrackedRows<Refund>('refunds');
  private readonly payRequests = new TrackedRows<PayRequest>('payRequests');
  private readonly storedPayments = new Set<PaymentRow>();
  private readonly trx: Database;
  private readonly time: BookTime;

  constructor(trx: Database, time: BookTime) {
    this.trx = trx;
    this.time = time;
  }

  /** Opens those of the mandates that are not open yet, each holding the debits named. */
  async load(wanted: string[], debitIds: string[] = []): Promise<void> {
    const mandateIds = wanted.filter((id) => !this.books.has(id));
    if (mandateIds.length === 0) return;
    for (const book of await loadBareBooks(this.trx, mandateIds, this.time)) {
      this.mandates.track(book.mandate);
      this.books.set(book.mandate.id, book);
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
    await this.loadPeriods(debits.rows.filter(({ status }) => status === 'notified'));
  }

  /** The guard adds up what autopay has taken in the period of a debit that is about to run. */
  private async loadPeriods(notified: DebitState[]): Promise<void> {
    const periods = notified.flatMap((debit) => {
      const book = this.books.get(debit.mandateId);
      const from = book && sharesPeriodFrom(book.mandate, debit);
      return from ? { id: debit.mandateId, from } : [];
    });
    const [ids, days] = [periods.map(({ id }) => id), periods.map(({ from }) => from)];
    await this.loadMore(
      ids,
      sql`attempts > 0 and exists (
        select from unnest(${ids}::text[], ${days}::date[]) as period(mandate, first_day)
        where period.mandate = mandate_id collate "C" and scheduled_date >= period.first_day)`,
    );
  }

  /** Adds every debit that still owes something, and all those of a mandate that held no dues. */
  loadDues(mandateIds: string[]): Promise<void> {
    return this.loadMore(mandateIds, sql`outstanding_paise > 0 or not holds_dues`);
  }

  async loadWhole(mandateIds: string[], payRequestIds: string[] = []): Promise<void> {
    if (mandateIds.length === 0) return;
    await this.load(mandateIds);
    await this.loadMore(mandateIds, sql`true`);
    const requests = await sql<PayRequest>`
      select * from pay_requests where mandate_id = any(${mandateIds})
        and (state = 'paid' or expires_at > ${forgetBefore(this.time.now)}
          or id = any(${payRequestIds}))
      order by seq`.execute(this.trx);
    for (const request of requests.rows.filter(({ id }) => !this.payRequests.loaded.has(id))) {
      this.books.get(request.mandateId)?.payRequests.push(this.payRequests.track(request));
    }
  }

  private async loadMore(mandateIds: string[], which: RawBuilder<unknown>): Promise<void> {
    if (mandateIds.length === 0) return;
    const debits = await sql<DebitState>`
      select * from debits where mandate_id = any(${mandateIds}) and (${which})
      order by mandate_id, sequence_no`.execute(this.trx);
    await this.addDebits(debits.rows.filter((debit) => !this.debits.loaded.has(debit.id)));
  }

  private async addDebits(debits: DebitState[]): Promise<void> {
    const bookOf = new Map<string, Book>();
    for (const debit of debits) {
      const book = this.books.get(debit.mandateId);
      if (!book) continue;
      book.loadedDebits.push(this.debits.track(debit));
      bookOf.set(debit.id, book);
    }
    const tried = debits.filter((debit) => debit.attempts > 0);
    for (const attempt of await this.rowsOf<Attempt>('attempts', tried, 'attemptNo')) {
      bookOf.get(attempt.debitId)?.attempts.push(this.attempts.track(attempt));
    }
    const entered = debits.filter((debit) => debit.paymentRows > 0);
    for (const row of await this.rowsOf<PaymentRow>('payments', entered, 'seq')) {
      this.storedPayments.add(row);
      bookOf.get(row.debitId)?.payments.push(row);
    }
    for (const refund of await this.rowsOf<Refund>('refunds', entered, 'id')) {
      bookOf.get(refund.debitId)?.refunds.push(this.refunds.track(refund));
    }
  }

  private async rowsOf<Row>(table: string, debits: DebitState[], order: string): Promise<Row[]> {
    if (debits.length === 0) return [];
    const { rows } = await sql<Row>`
      select * from ${sql.table(table)} where debit_id = any(${debits.map(({ id }) => id)})
      order by debit_id, ${sql.ref(order)}`.execute(this.trx);
    return rows;
  }

  opening({ mandate }: Book): Opening {
    return this.mandates.loaded.get(mandate.id) ?? mandate;
  }

  /** What stores the books as they now are. */
  writes(): Write[] {
    const books = [...this.books.values()];
    const all = <Row>(rowsIn: (book: Book) => Row[]): Row[] => books.flatMap(rowsIn);
    const after = {
      mandates: books.map((book) => book.mandate),
      debits: all((book) => book.loadedDebits),
      attempts: all((book) => book.attempts),
      payments: all((book) => book.payments).filter((row) => !this.storedPayments.has(row)),
    };
    const before = {
      mandates: this.mandates.loaded.values(),
      debits: this.debits.loaded.values(),
      attempts: this.attempts.loaded.values(),
      payments: [],
    };
    const refunds = all((book) => book.refunds);
    const payRequests = all((book) => book.payRequests);
    const history = all((book) => book.history);
    const messages = all((book) =>
      book.loadedDebits.flatMap((debit) =>
        messagesAfterChange(book, debit, this.debits.loaded.get(debit.id)),
      ),
    );
    const cases = all((book) => book.cases);
    const cancellations = all(({ cancellations: asked, now }) =>
      asked.map((cancellation) => ({ ...cancellation, dueAt: now })),
    );

    return [
      ...this.mandates.writes(after.mandates),
      ...this.debits.writes(after.debits),
      ...this.attempts.writes(after.attempts),
      ...inserting('payments', after.payments),
      ...this.refunds.writes(refunds),
      ...this.payRequests.writes(payRequests),
      ...inserting('history', history),
      ...inserting('cancellations', cancellations),
      ...addingMessages(messages),
      ...raisingCases(cases),
      ...new Tally().count(before, -1).count(after).writes(),
    ];
  }
}
