// What Start does with one row of each kind, by the same actions as the single routes.
import type { BatchKind } from '../../../domain/batch-words';
import type { RowValues } from '../../../domain/schemas/batches';
import { customerRequest, mandateRequest } from '../../../domain/schemas/requests';
import type { MandateStatus } from '../../../domain/vocabulary';
import { createCustomer } from '../accounts/create-customer';
import type { Context } from '../context';
import { retryDebit } from '../debits/retry-debit';
import { deleteDraft } from '../mandates/change-draft';
import { createMandate } from '../mandates/create-mandate';
import { pauseMandate } from '../mandates/pause-mandate';
import { resumeMandate } from '../mandates/resume-mandate';
import { sendMandate } from '../mandates/send-mandate';

export interface Job {
  businessId: string;
  /** For the record that the row makes. */
  id: string;
  values: RowValues;
  /** Empty where the row has none. */
  customerId: string;
  mandateId: string;
  debitId: string;
}

/** Both steps run again after a crash, so each does nothing the second time. */
export interface RowWork {
  /** The part that needs only the database. Returns the mandate that the row is now about. */
  save(context: Context, job: Job): Promise<string | null>;
  /** The part that waits for a provider. */
  call?(context: Context, businessId: string, mandateId: string): Promise<void>;
  /** Removes what `save` made, once `call` has failed for good. */
  undo?(context: Context, businessId: string, mandateId: string): Promise<void>;
}

async function statusOf({ db }: Context, mandateId: string): Promise<MandateStatus | undefined> {
  const mandate = db.selectFrom('mandates').select('status').where('id', '=', mandateId);
  return (await mandate.executeTakeFirst())?.status;
}

async function sendDraft(context: Context, businessId: string, mandateId: string): Promise<void> {
  if ((await statusOf(context, mandateId)) === 'draft')
    await sendMandate(context, businessId, mandateId);
}

/** eNACH needs one. Nothing else of a customer who exists already is changed by an import. */
async function addMissingEmail(
  { db, clock }: Context,
  id: string,
  email: string | null,
): Promise<void> {
  await db
    .updateTable('customers')
    .set({ email, updatedAt: clock.now() })
    .where((where) => where.and({ id, email: null }))
    .execute();
}

function moveTo(status: MandateStatus, move: typeof resumeMandate): RowWork {
  return {
    async save(context, { businessId, mandateId }) {
      if ((await statusOf(context, mandateId)) !== status)
        await move(context, businessId, mandateId);
      return mandateId;
    },
  };
}

export const ROW_WORK: Partial<Record<BatchKind, RowWork>> = {
  mandates: {
    async save(context, { businessId, id, values, customerId }) {
      const customer = customerRequest.parse(values);
      await createCustomer(context, businessId, customer, customerId);
      if (values.rail === 'enach') await addMissingEmail(context, customerId, customer.email);
      if (values.amountPaise === undefined) return null;
      await createMandate(context, businessId, mandateRequest.parse({ ...values, customerId }), id);
      return id;
    },
    call: sendDraft,
    undo: deleteDraft,
  },
  send_again: {
    async save(context, { businessId, id, values }) {
      await createMandate(context, businessId, mandateRequest.parse(values), id);
      return id;
    },
    call: sendDraft,
    undo: deleteDraft,
  },
  retry: {
    async save(context, { businessId, mandateId, debitId }) {
      await retryDebit(context, businessId, debitId);
      return mandateId;
    },
  },
  pause: moveTo('paused', pauseMandate),
  resume: moveTo('active', resumeMandate),
};
