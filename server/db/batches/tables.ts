import type { BatchKind, DateOrder, LeftOutReason, RowStatus } from '../../../domain/batch-words';
import type { Defaults, RowMend, RowValues, SheetFacts } from '../../../domain/schemas/batches';
import type { Columns } from '../../../domain/sheets/layout';
import type { RowProblem } from '../../../domain/sheets/planned-row';

/** What the merchant has said about a sheet. */
export interface SheetChoices {
  sheet: number;
  columns: Columns;
  defaults: Defaults;
  dateOrder?: DateOrder;
  addCustomers: boolean;
  mends: Record<number, RowMend>;
}

export interface StoredBatch {
  id: string;
  businessId: string;
  kind: BatchKind;
  facts: SheetFacts | null;
  createdAt: Date;
  startedAt: Date | null;
  /** A preview that is not started is deleted then, in real time. */
  expiresAt: Date | null;
}

export interface StoredRow {
  /** Given at Start, and also the id of the record that the row makes, so that a repeat finds it. */
  id: string | null;
  batchId: string;
  line: number;
  status: RowStatus;
  fields: RowValues;
  amountPaise: number | null;
  problem: RowProblem | null;
  leftOut: LeftOutReason | null;
  customerId: string | null;
  mandateId: string | null;
  debitId: string | null;
  dueAt: Date | null;
  tries: number;
}

export interface BatchTables {
  batches: StoredBatch;
  /** Every cell of the file, so that columns can be corrected. It goes at Start. Both are JSON. */
  batchSheets: { batchId: string; sheets: string; choices: string };
  batchRows: StoredRow;
}
