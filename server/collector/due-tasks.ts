import type { Selectable } from 'kysely';
import type { MandateState, Refund } from '../../domain/book/book';
import { batched } from '../actions/batching';
import type { Context } from '../actions/context';
import type { StoredRow } from '../db/batches/tables';
import { leaseDueRows, type Queue, type Turn } from '../db/books/due-work';
import type { CancellationRow, ProviderEventRow } from '../db/tables';
import { cancelAtProvider } from './cancel-at-provider';
import { claimDebits } from './claim-debits';
import { type DebitReport, performJob } from './debit-jobs';
import { leaseEnd } from './lease';
import { recordReports } from './record-reports';
import { replayEvents } from './replay-events';
import { type MandateNews, pollMandate, reviewMandates } from './review-mandates';
import { createRowRunner } from './run-batch-rows';
import { sendRefund } from './send-refund';

/** Runs a provider call when one of the worker's slots is free. */
export type InSlot = <Result>(call: () => Promise<Result>) => Promise<Result>;

/** Claims up to `limit` due rows and starts their work. Null when it found none to claim. */
export type Claimer = (limit: number) => Promise<Promise<void>[] | null>;

export function createClaimers(context: Context, inSlot: InSlot): Record<Queue, Claimer> {
  const record = batched<DebitReport>((reports) => recordReports(context, reports));
  const review = batched<MandateNews>((news) => reviewMandates(context, news));
  const runRows = createRowRunner(context);
  let turn: Turn | null = null;

  function leasing<Row>(
    queue: Exclude<Queue, 'debits'>,
    start: (rows: Row[]) => Promise<void>[],
  ): Claimer {
    return async (limit) => {
      const now = context.clock.now();
      const rows = await leaseDueRows<Row>(context.db, queue, {
        now,
        leaseEnd: leaseEnd(context, now),
        limit,
      });
      return rows.length > 0 ? start(rows) : null;
    };
  }

  async function debits(limit: number): ReturnType<Claimer> {
    const wasMidLap = turn !== null;
    const { jobs, handled, nextTurn } = await claimDebits(context, limit, turn);
    turn = nextTurn;
    if (handled === 0) return wasMidLap ? debits(limit) : null;
    return jobs.map((job) => inSlot(() => performJob(context, job)).then(record));
  }

  return {
    debits,
    providerEvents: leasing<ProviderEventRow>('providerEvents', (rows) => [
      replayEvents(context, rows),
    ]),
    mandates: leasing<MandateState>('mandates', (rows) =>
      rows.map((mandate) => inSlot(() => pollMandate(context, mandate)).then(review)),
    ),
    refunds: leasing<Refund>('refunds', (rows) =>
      rows.map((refund) => inSlot(() => sendRefund(context, refund))),
    ),
    // These take none of the slots, which are left for notices and debits.
    batchRows: leasing<StoredRow>('batchRows', (rows) => rows.map(runRows)),
    cancellations: leasing<Selectable<CancellationRow>>('cancellations', (rows) =>
      rows.map((row) => inSlot(() => cancelAtProvider(context, row))),
    ),
  };
}
