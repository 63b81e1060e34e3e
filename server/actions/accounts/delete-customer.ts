import { isWithBank } from '../../../domain/book/attempts';
import { writeOff } from '../../../domain/book/recorded-payments';
import { isLive } from '../../../domain/mandate-lifecycle';
import { Refusal } from '../../../domain/problems';
import type { Context } from '../context';
import { changeCustomerBooks, mandateIdsOf } from '../payments/customer-books';

/** The customer leaves the list, and what they owe is written off. Past mandates keep their name. */
export function deleteCustomer(context: Context, businessId: string, id: string): Promise<void> {
  return changeCustomerBooks(context, { businessId, customerId: id }, async (books, trx) => {
    // A new draft takes a share lock on this row, so none is made between the checks and the change.
    await trx.selectFrom('customers').select('id').where('id', '=', id).forUpdate().execute();
    const hasNewMandate = (await mandateIdsOf(trx, businessId, id)).length > books.length;
    if (hasNewMandate || books.some(({ mandate }) => isLive(mandate.status))) {
      throw new Refusal('customer_has_mandate');
    }
    if (books.some((book) => book.loadedDebits.some((debit) => isWithBank(book, debit)))) {
      throw new Refusal('customer_has_debit');
    }

    writeOff(books, 'all', context.newId());
    await trx
      .updateTable('customers')
      .set({ deletedAt: context.clock.now() })
      .where('id', '=', id)
      .execute();
  });
}
