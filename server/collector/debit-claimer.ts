import type { RailName } from '../../domain/vocabulary';
import { batched } from '../actions/batching';
import type { Context } from '../actions/context';
import type { Turn } from '../db/books/due-work';
import { claimDebits, type LockedDebits } from './claim-debits';
import { type DebitJob, type DebitReport, performJob } from './debit-jobs';
import type { Claimer, Lane } from './lanes';
import { recordReports } from './record-reports';

/**
 * A full claim returns as soon as its rows are locked, so that the next is prepared
 * while the database works on this one. Its calls still wait for its commit.
 */
export function createDebitClaimer(context: Context, lane: Lane, rail: RailName): Claimer {
  const record = batched<DebitReport>((reports) => recordReports(context, reports));
  const start = (job: DebitJob): Promise<void> =>
    lane.inSlot(() => performJob(context, job)).then(record);
  let turn: Turn | null = null;

  return async function claim(limit, follow): ReturnType<Claimer> {
    let onFull!: (locked: LockedDebits) => void;
    const full = new Promise<LockedDebits>((resolve) => (onFull = resolve));
    const committed = claimDebits(context, limit, turn, rail, (locked) => {
      if (locked.nextTurn) onFull(locked);
    });
    const wasMidLap = turn !== null;
    const { handled, nextTurn } = await Promise.race([full, committed]);
    turn = nextTurn;
    if (handled === 0) return wasMidLap ? claim(limit, follow) : 0;

    lane.claiming += handled;
    follow(
      committed
        .then(({ jobs }) => jobs.map(start).forEach(follow))
        .finally(() => (lane.claiming -= handled)),
    );
    return handled;
  };
}
