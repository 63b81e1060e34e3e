import { retryByHand } from '../../../domain/book/retries';
import { changeDebit } from '../change-books';
import type { Context } from '../context';

/** Books the earliest lawful attempt, behind a fresh notice. */
export function retryDebit(context: Context, businessId: string, debitId: string): Promise<void> {
  return changeDebit(context, businessId, debitId, retryByHand);
}
