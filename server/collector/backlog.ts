import { earliest } from '../../domain/calendar';
import type { Context } from '../actions/context';
import { countWork, nextDueTimes } from '../db/books/due-work';

export interface Backlog {
  due: number;
  /** Debits about which some worker is calling a provider. */
  claimed: number;
  nextDueAt: Date | null;
}

export async function measureBacklog({ db, clock }: Context): Promise<Backlog> {
  await clock.sync();
  const counts = await countWork(db, clock.now());
  const times = Object.values(await nextDueTimes(db)).filter((time) => time !== null);
  return { ...counts, nextDueAt: times.length > 0 ? times.reduce(earliest) : null };
}
