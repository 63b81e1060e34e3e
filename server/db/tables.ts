import type { Generated } from 'kysely';
import type {
  Attempt,
  Cancellation,
  DebitState,
  HistoryEntry,
  MandateState,
  PaymentRow,
} from '../../domain/book/book';
import type { RaisedCase } from '../../domain/book/cases';
import type { PayRequest } from '../../domain/book/pay-requests';
import type { Refund } from '../../domain/book/refunds';
import type { DayTotals } from '../../domain/book/totals';
import type { Day } from '../../domain/calendar';
import type { Message } from '../../domain/messages/message';
import type { RailEvent } from '../../domain/rail-events';
import type { RailName } from '../../domain/vocabulary';
import type { AccountTables } from './account-tables';
import type { BatchTables } from './batches/tables';
import type { ReportSpanRow, WatchRow } from './watch';

export interface StoredDebit extends DebitState {
  /** A worker is calling the provider about it, and no other takes it until then. */
  leasedUntil: Date | null;
}

export interface ProviderEventRow {
  id: string;
  rail: RailName;
  type: string;
  /** The reference or token by which it finds its record. */
  providerRef: string | null;
  payload: { event: RailEvent; original: unknown };
  receivedAt: Date;
  processed: boolean;
  /** When to look again for its record, while it is not processed. */
  dueAt: Date | null;
}

export interface CancellationRow extends Omit<Cancellation, 'mandateId'> {
  id: Generated<number>;
  /** Null for a mandate that a restore lost. */
  mandateId: string | null;
  /** Null until that restore's hold is lifted. */
  dueAt: Date | null;
  waits: Generated<number>;
}

export interface CaseRow extends RaisedCase {
  id: Generated<number>;
  settledAt: Generated<Date | null>;
  settlement: Generated<string | null>;
}

/** Keys are camelCase here and snake_case in the database. */
export interface Tables extends AccountTables, BatchTables {
  /** `searchText` is that of the label, and is written with it. */
  mandates: MandateState & { searchText: string };
  debits: StoredDebit;
  attempts: Attempt;
  payments: PaymentRow & { seq: Generated<number> };
  refunds: Refund;
  payRequests: PayRequest & { seq: Generated<number> };
  history: HistoryEntry & { id: Generated<number> };
  providerEvents: ProviderEventRow;
  cancellations: CancellationRow;
  messages: Message;
  messageCounts: { businessId: string; day: Day; sent: number };
  cases: CaseRow;
  watch: WatchRow;
  reportSpans: ReportSpanRow;
  dailyTotals: DayTotals & { businessId: string; day: Day };
  customerTotals: { customerId: string; businessId: string; overduePaise: number };
  mandateTotals: { businessId: string; activeMandates: number };
}
