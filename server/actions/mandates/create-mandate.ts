import type { MandateState } from '../../../domain/book/book';
import { periodCount, validUntil } from '../../../domain/schedule';
import type { MandateRequest } from '../../../domain/schemas/requests';
import { searchText } from '../../../domain/search/search';
import type { Context } from '../context';
import { checkMandate } from './check-mandate';

type DraftColumns = MandateRequest &
  Pick<MandateState, 'periodCount' | 'validUntil' | 'maxAmountPaise'> & { searchText: string };

/** What a request stores, whether it makes a draft or edits one. */
export function draftColumns(request: MandateRequest): DraftColumns {
  return {
    ...request,
    maxAmountPaise: request.maxAmountPaise ?? request.amountPaise,
    searchText: searchText(request.label),
    periodCount: periodCount(request),
    validUntil: validUntil(request),
  };
}

/** Does nothing if `id` exists, so that a request repeated after a crash makes one draft. */
export async function createMandate(
  context: Context,
  businessId: string,
  request: MandateRequest,
  id: string,
): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    if (await trx.selectFrom('mandates').select('id').where('id', '=', id).executeTakeFirst())
      return;
    const { succession } = await checkMandate(context, trx, { ...request, businessId });

    const now = context.clock.now();
    await trx
      .insertInto('mandates')
      .values({
        ...draftColumns(request),
        id,
        businessId,
        status: 'draft',
        providerDetails: {},
        awaitingBank: false,
        takesOverPaise: succession.takesOverPaise,
        noticesSent: 0,
        lastDebitPaid: false,
        dismissed: false,
        createdAt: now,
        updatedAt: now,
      })
      .execute();
    await trx
      .insertInto('history')
      .values({ mandateId: id, toStatus: 'draft', cause: 'created', at: now })
      .execute();
    await trx
      .updateTable('customers')
      .set({ lastUsedAt: now })
      .where('id', '=', request.customerId)
      .execute();
  });
}
