import { groupBy } from '../../domain/group-by';
import { Refusal } from '../../domain/problems';
import { batched, isolating } from './batching';
import { type BookKey, changeBooks, type changeMandate, type OpenBooks } from './change-books';
import type { Database } from '../db/database';
import type { Context } from './context';

interface Failable {
  failure?: { error: unknown };
}

const fail = (item: Failable, error: unknown): void => void (item.failure = { error });

async function submitted<Item extends Failable>(
  submit: (item: Item) => Promise<void>,
  item: NoInfer<Item>,
): Promise<void> {
  await submit(item);
  if (item.failure) throw item.failure.error;
}

interface Change extends BookKey, Failable {
  businessId: string;
  make(open: OpenBooks, trx: Database): Promise<void>;
}

/** Runs `work` in a transaction. */
export type Transact = (work: (trx: Database) => Promise<void>) => Promise<void>;

/** Waits for all of them even if one fails, so that none goes on after the rollback. */
async function sideBySide<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const results = await Promise.allSettled(items.map(work));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Shares a transaction among the work that comes together, which must be harmless when repeated. */
export function transactingTogether({ db }: Context): Transact {
  const submit = batched<Failable & { work: Parameters<Transact>[0] }>((all) =>
    isolating(
      all,
      (some) => db.transaction().execute((trx) => sideBySide(some, ({ work }) => work(trx))),
      fail,
    ),
  );
  return (work) => submitted(submit, { work });
}

/**
 * A stand-in for `changeMandate` whose changes share a transaction when they come together, for
 * work on thousands of mandates. Another's refusal can roll a change back and have it made again,
 * so it must touch nothing but its book and the transaction.
 */
export function changingTogether(context: Context): typeof changeMandate {
  async function makeAll(changes: readonly Change[]): Promise<void> {
    const owned = await context.db
      .selectFrom('mandates')
      .select(['id', 'businessId', 'replacesMandateId'])
      .where(
        'id',
        'in',
        changes.map(({ mandateId }) => mandateId),
      )
      .execute();
    const owners = new Map(owned.map(({ id, businessId }) => [id, businessId]));
    if (changes.some(({ mandateId, businessId }) => owners.get(mandateId) !== businessId)) {
      throw new Refusal('not_found');
    }
    const predecessors = owned.flatMap(({ replacesMandateId: mandateId }) =>
      mandateId ? { mandateId } : [],
    );
    await changeBooks(context, [...changes, ...predecessors], async (open, trx) => {
      // One payer's changes take turns, since each may depend on the one before.
      const byPayer = groupBy(changes, ({ mandateId }) => open.book(mandateId).customerMobile);
      await sideBySide([...byPayer.values()], async (inTurn) => {
        for (const change of inTurn) await change.make(open, trx);
      });
    });
  }

  const submit = batched<Change>((all) =>
    isolating(
      all,
      (changes) =>
        makeAll(changes).catch((error: unknown) => {
          if (error instanceof Refusal) throw error;
          // The commit may have gone through, so these are not made again.
          for (const change of changes) fail(change, error);
        }),
      fail,
    ),
  );

  return async (_context, businessId, mandateId, make, holding) => {
    let result!: Awaited<ReturnType<typeof make>>;
    const change: Change = {
      businessId,
      mandateId,
      holding,
      async make(open, trx) {
        const book = open.book(mandateId);
        const { replacesMandateId } = book.mandate;
        result = await make(book, trx, replacesMandateId ? open.book(replacesMandateId) : null);
      },
    };
    await submitted(submit, change);
    return result;
  };
}
