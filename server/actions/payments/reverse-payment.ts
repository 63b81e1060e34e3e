import { undoEntry } from '../../../domain/book/recorded-payments';
import { refundByHand } from '../../../domain/book/refunds';
import type { PaymentRow } from '../../../domain/book/book';
import { Refusal } from '../../../domain/problems';
import { type BookKey, changeBooks } from '../change-books';
import type { Context } from '../context';
import { undoInBooks } from './undo-in-books';

type Part = Pick<PaymentRow, 'mandateId' | 'debitId'>;

async function partsOf(
  { db }: Context,
  businessId: string,
  paymentId: string,
): Promise<[Part, ...Part[]]> {
  const [first, ...rest] = await db
    .selectFrom('payments')
    .select(['mandateId', 'debitId'])
    .where((where) => where.and({ paymentId, businessId }))
    .execute();
  if (!first) throw new Refusal('not_found');
  return [first, ...rest];
}

export async function undoPayment(
  context: Context,
  businessId: string,
  paymentId: string,
): Promise<void> {
  const [first, ...rest] = await partsOf(context, businessId, paymentId);
  const otherIds = rest.map(({ mandateId }) => mandateId);
  await undoInBooks(context, businessId, [first.mandateId, ...otherIds], (open) =>
    undoEntry(open.all, paymentId),
  );
}

/** Commits the refund. The collector calls the provider. */
export async function refundPayment(
  context: Context,
  businessId: string,
  paymentId: string,
): Promise<void> {
  const parts = await partsOf(context, businessId, paymentId);
  const keys = parts.map((part): BookKey => ({ ...part, holding: 'everything' }));
  await changeBooks(context, keys, (open) => {
    const debits = parts.map(({ mandateId, debitId }) => open.debit(mandateId, debitId));
    refundByHand(debits, paymentId);
  });
}
