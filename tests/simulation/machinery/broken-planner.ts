import { guardRefusal } from '../../../domain/book/guard';
import { indianDay } from '../../../sandbox/time';
import { LoadedBooks } from '../../../server/db/books/loaded-books';
import { judgeAdmission } from '../oracle/guard-checks';
import { plusDays } from '../oracle/rulebook';

/** A planner that works keeps debits from reaching the guard early, so this plays a broken one. */
export function startBrokenPlanner(world) {
  const { random, scheduler, ours } = world;
  const { db } = world.database;
  const noticed = new Set();
  world.news.on('debit notified', (debit) => noticed.add(debit));

  /** Puts debits before the guard whether they are due or not. The oracle judges any that pass. */
  async function tryGuard(debits) {
    const loaded = new LoadedBooks(db, { now: new Date(scheduler.now), noticeLeadHours: 24 });
    await loaded.load(
      [...new Set(debits.map(({ mandate }) => mandate.id))],
      debits.map(({ id }) => id),
    );
    for (const book of loaded.books.values()) {
      for (const debit of book.loadedDebits) {
        const refusal = guardRefusal(book, debit);
        if (refusal) world.hit(`guard bars: ${refusal}`);
        else judgeAdmission(world, ours.debits.get(debit.id));
      }
    }
  }

  async function wake(debits) {
    world.isDatabaseTouched = true;
    world.hit('debit woken early');
    const ids = debits.map(({ id }) => id);
    await db
      .updateTable('debits')
      .set({ dueAt: new Date(scheduler.now) })
      .where('id', 'in', ids)
      .where('leasedUntil', 'is', null)
      // A look-up waits so that a slow request can land first, and that wait is its only guard.
      .where('status', '<>', 'processing')
      .execute();
  }

  world.daily(async () => {
    const yesterday = plusDays(indianDay(scheduler.now), -1);
    for (const debit of noticed) if (debit.row.notice_date < yesterday) noticed.delete(debit);
    if (noticed.size > 0) await (random.chance(0.15) ? wake : tryGuard)([...noticed]);
  });
}
