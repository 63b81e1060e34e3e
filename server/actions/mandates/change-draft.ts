import { Refusal } from '../../../domain/problems';
import type { MandateRequest } from '../../../domain/schemas/requests';
import type { Database } from '../../db/database';
import type { Context } from '../context';
import { checkMandate } from './check-mandate';
import { draftColumns } from './create-mandate';

/** A draft has no debits yet, so its row is all of its book. */
async function lockDraft(trx: Database, businessId: string, id: string): Promise<void> {
  const mandate = await trx
    .selectFrom('mandates')
    .select('status')
    .where((where) => where.and({ id, businessId }))
    .forUpdate()
    .executeTakeFirst();
  if (!mandate) throw new Refusal('not_found');
  if (mandate.status !== 'draft') throw new Refusal('not_a_draft');
}

export function editDraft(
  context: Context,
  businessId: string,
  id: string,
  request: MandateRequest,
): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    await lockDraft(trx, businessId, id);
    const { succession } = await checkMandate(context, trx, { ...request, businessId });
    await trx
      .updateTable('mandates')
      .set({
        ...draftColumns(request),
        takesOverPaise: succession.takesOverPaise,
        unpaidPaise: succession.unpaidPaise,
        updatedAt: context.clock.now(),
      })
      .where('id', '=', id)
      .execute();
  });
}

export function deleteDraft({ db }: Context, businessId: string, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockDraft(trx, businessId, id);
    // A Send that was overtaken leaves a link to withdraw. Nobody has seen it, so it may just lapse.
    for (const table of ['cancellations', 'cases', 'history'] as const) {
      await trx.deleteFrom(table).where('mandateId', '=', id).execute();
    }
    await trx.deleteFrom('mandates').where('id', '=', id).execute();
  });
}
