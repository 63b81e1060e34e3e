import { undoEntry } from '../../../domain/book/recorded-payments';
import { refundByHand } from '../../../domain/book/refunds';
import type { PaymentRow } from '../../../domain/book/book';
import { Refusal } from '../../../domain/problems';
import { type BookKey, changeBooks } from '../change-books';
import type { Context } from '../context';
import { requireCustomer, requireLatestTry } from './customer-books';

type Part = Pick<PaymentRow, 'customerId' | 'mandateId' | 'debitId'>;

async function partsOf(
  { db }: Context,
  businessId: string,
  paymentId: string,
): Promise<[Part, ...Part[]]> {
  const [first, ...rest] = await db
    .selectFrom('payments')
    .select(['customerId', 'mandateId', 'debitId'])
    .where((where) => where.and({ paymentId, businessId }))
    .execute();
  if (!first) throw new Refusal('not_found');
  return [first, ...rest];
}

const wholeBooks = (parts: Part[]): BookKey[] =>
  parts.map((part) => ({ ...part, holding: 'everything' }));

export async function undoPayment(
  context: Context,
  businessId: string,
  paymentId: string,
): Promise<void> {
  const parts = await partsOf(context, businessId, paymentId);
  await changeBooks(context, wholeBooks(parts), async (open, trx) => {
    await requireCustomer(trx, businessId, parts[0].customerId);
    undoEntry(open.all, paymentId);
    for (const { mandate } of open.all)
      await requireLatestTry(trx, mandate.id, 'counted_in_later_mandate');
  });
}

/** Commits the refund. The collector calls the provider. */
export async function refundPayment(
  context: Context,
  businessId: string,
  paymentId: string,
): Promise<void> {
  const parts = await partsOf(context, businessId, paymentId);
  await changeBooks(context, wholeBooks(parts), (open) => {
    const debits = parts.map(({ mandateId, debitId }) => open.debit(mandateId, debitId));
    refundByHand(debits, paymentId);
  });
}
