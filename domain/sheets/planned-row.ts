import type * as z from 'zod/mini';
import type { LeftOutReason, RowStatus } from '../batch-words';
import { type FieldProblem, isProblemCode } from '../problems';
import type { RowValues } from '../schemas/batches';
import type { Limits } from '../schemas/term-changes';
import type { Entry } from './entries';

export interface RowProblem extends FieldProblem, Limits {
  mandateIds?: string[];
}

/** One row of a preview: what Start would do with it. */
export interface PlannedRow {
  line: number;
  status: RowStatus;
  values: RowValues;
  problem?: RowProblem;
  leftOut?: LeftOutReason;
  /** The records that it is about, where they exist already. */
  customerId?: string;
  mandateId?: string;
  debitId?: string;
}

/** A row that will not run shows its cells, less the characters that cannot be stored. */
function asWritten({ fields }: Entry): RowValues {
  const filled = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(
    filled.map(([key, value]) => [
      key,
      typeof value === 'string' ? value.replace(/[\p{Cc}\p{Cs}]/gu, ' ') : value,
    ]),
  );
}

export function problemRow(entry: Entry, problem: RowProblem): PlannedRow {
  return { line: entry.line, status: 'problem', values: asWritten(entry), problem };
}

export function leftOutRow(entry: Entry, leftOut: LeftOutReason): PlannedRow {
  return { line: entry.line, status: 'left_out', values: asWritten(entry), leftOut };
}

export function firstProblem({ issues: [issue] }: z.core.$ZodError): FieldProblem {
  const code = issue && isProblemCode(issue.message) ? issue.message : 'invalid_value';
  return { field: String(issue?.path[0]), code };
}
