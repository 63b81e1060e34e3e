import { Refusal } from '../../domain/problems';
import { batched, isolating } from './batching';
import { type BookKey, changeBooks, type changeMandate, type OpenBooks } from './change-books';
import type { Database } from '../db/database';
import type { Context } from './context';

interface Change extends BookKey {
  businessId: string;
  make(open: OpenBooks, trx: Database): Promise<void>;
  failure?: { error: unknown };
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
      for (const change of changes) await change.make(open, trx);
    });
  }

  const fail = (change: Change, error: unknown): void => void (change.failure = { error });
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
    await submit(change);
    if (change.failure) throw change.failure.error;
    return result;
  };
}
