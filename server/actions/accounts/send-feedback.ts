import type { Feedback } from '../../../domain/schemas/accounts';
import type { FeedbackRequest } from '../../../domain/schemas/requests';
import type { Context } from '../context';

/** Where `id` exists, this is a repeat of the same request, and gives the first record. */
export async function sendFeedback(
  { db, clock }: Context,
  businessId: string,
  request: FeedbackRequest,
  id: string,
): Promise<Feedback> {
  const saved = await db
    .insertInto('feedback')
    .values({ id, businessId, ...request, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...saved, createdAt: saved.createdAt.toISOString() };
}
