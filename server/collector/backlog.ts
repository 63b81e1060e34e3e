import { earliest } from '../../domain/calendar';
import type { Context } from '../actions/context';
import { countWork, nextDueTimes } from '../db/books/due-work';
import { QUEUES, runsUnder } from './queues';

export interface Backlog {
  due: number;
  /** Debits about which some worker is calling a provider. */
  claimed: number;
  nextDueAt: Date | null;
}

export async function measureBacklog({ db, clock, watch }: Context): Promise<Backlog> {
  await clock.sync();
  const holdState = await watch.check();
  const queues = QUEUES.filter((queue) => runsUnder(holdState, queue));
  const now = clock.now();
  const dueTimes = await nextDueTimes(db, queues);
  const behind = queues.filter((_, index) => (dueTimes[index] ?? Infinity) <= now);
  const counts = await countWork(db, behind, now);
  const times = dueTimes.filter((time) => time !== null);
  return { ...counts, nextDueAt: times.length > 0 ? times.reduce(earliest) : null };
}
