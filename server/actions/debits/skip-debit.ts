import { skipByHand } from '../../../domain/book/skips';
import { changeDebit } from '../change-books';
import type { Context } from '../context';

export function skipDebit(context: Context, businessId: string, debitId: string): Promise<void> {
  return changeDebit(context, businessId, debitId, skipByHand);
}
