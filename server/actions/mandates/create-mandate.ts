import { type Insertable, sql } from 'kysely';
import type { MandateState } from '../../../domain/book/book';
import { periodCount, validUntil } from '../../../domain/schedule';
import type { MandateRequest } from '../../../domain/schemas/requests';
import { searchText } from '../../../domain/search/search';
import { inserting, write } from '../../db/books/bulk';
import { gathered } from '../../db/gathered';
import type { Tables } from '../../db/tables';
import type { Transact } from '../change-together';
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

const findMade = gathered((trx, ids: string[]) =>
  trx.selectFrom('mandates').select('id').where('id', 'in', ids).execute(),
);

const addDrafts = gathered(async (trx, drafts: Insertable<Tables['mandates']>[]) => {
  const created = drafts.map(({ id, createdAt }) => ({
    mandateId: id,
    toStatus: 'draft',
    cause: 'created',
    at: createdAt,
  }));
  await trx.insertInto('mandates').values(drafts).execute();
  await write(trx, inserting('history', created));
  // Locked in order, so that two transactions cannot deadlock.
  await sql`
    update customers set last_used_at = ${drafts.at(-1)?.createdAt}
    where id = any(array(
      select id from customers where id = any(${drafts.map(({ customerId }) => customerId)})
      order by id for no key update))`.execute(trx);
});

/** Does nothing if `id` exists, so that a request repeated after a crash makes one draft. */
export function createMandate(
  context: Context,
  businessId: string,
  request: MandateRequest,
  id: string,
  transact: Transact = (work) => context.db.transaction().execute(work),
): Promise<void> {
  return transact(async (trx) => {
    if ((await findMade(trx, id)).some((made) => made.id === id)) return;
    const { succession } = await checkMandate(context, trx, { ...request, businessId });

    const now = context.clock.now();
    await addDrafts(trx, {
      ...draftColumns(request),
      id,
      businessId,
      status: 'draft',
      providerDetails: {},
      awaitingBank: false,
      takesOverPaise: succession.takesOverPaise,
      unpaidPaise: succession.unpaidPaise,
      noticesSent: 0,
      lastDebitPaid: false,
      dismissed: false,
      createdAt: now,
      updatedAt: now,
    });
  });
}
