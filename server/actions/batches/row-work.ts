// What Start does with one row of each kind, by the same actions as the single routes.
import type { BatchKind } from '../../../domain/batch-words';
import { type FieldProblem, PastLimit, Refusal } from '../../../domain/problems';
import type { RowValues } from '../../../domain/schemas/batches';
import { restoreRequest } from '../../../domain/schemas/payment-requests';
import { customerRequest, mandateRequest } from '../../../domain/schemas/requests';
import { billRequest, pauseRequest, termsChange } from '../../../domain/schemas/term-changes';
import type { MandateStatus } from '../../../domain/vocabulary';
import { createCustomer } from '../accounts/create-customer';
import type { changeMandate } from '../change-books';
import type { Transact } from '../change-together';
import type { Context } from '../context';
import { retryDebit } from '../debits/retry-debit';
import { deleteDraft } from '../mandates/change-draft';
import { changeTerms } from '../mandates/change-terms';
import { collectNow } from '../mandates/collect-now';
import { createMandate } from '../mandates/create-mandate';
import { messagePayer } from '../mandates/message-payer';
import { pauseMandate } from '../mandates/pause-mandate';
import { restorePausedDebits } from '../mandates/restore-paused';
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
  /** These two share their transactions with the other rows that are under way. */
  change: typeof changeMandate;
  transact: Transact;
}

/** The steps run again after a crash, so each does nothing the second time. */
export interface RowWork {
  /** The part that needs only the database. Returns the mandate that the row is now about. */
  save(context: Context, job: Job): Promise<string | null>;
  /** Its `save` shares transactions, so any number may run at once. */
  savesTogether?: true;
  /** The part that waits for a provider. */
  call?(context: Context, job: Job): Promise<void>;
  /** The part after the provider. What stopped it is noted on the row, which is done all the same. */
  finish?(context: Context, job: Job): Promise<FieldProblem | null>;
  /** Removes what `save` made, once `call` has failed for good. */
  undo?(context: Context, businessId: string, mandateId: string): Promise<void>;
}

async function statusOf({ db }: Context, mandateId: string): Promise<MandateStatus | undefined> {
  const mandate = db.selectFrom('mandates').select('status').where('id', '=', mandateId);
  return (await mandate.executeTakeFirst())?.status;
}

async function sendDraft(context: Context, { businessId, mandateId, change }: Job): Promise<void> {
  try {
    await sendMandate(context, businessId, mandateId, change);
  } catch (error) {
    // An earlier run of this row has sent it, or one that outlived its lease.
    if (!(error instanceof Refusal && error.code === 'wrong_mandate_status')) throw error;
  }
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

async function textLink(
  context: Context,
  { businessId, mandateId, id, change }: Job,
): Promise<FieldProblem | null> {
  try {
    await messagePayer(context, businessId, mandateId, id, change);
    return null;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // The payer has answered already.
    return error.code === 'nothing_to_tell' ? null : { field: 'mobile', code: error.code };
  }
}

async function bookBill(
  context: Context,
  { businessId, mandateId, id, values }: Job,
): Promise<void> {
  const bill = billRequest.parse(values);
  try {
    await collectNow(context, businessId, mandateId, bill, id);
  } catch (error) {
    // The time for its notice has passed since Start.
    const date =
      error instanceof PastLimit && error.code === 'date_too_early' && error.limits.nextDate;
    if (!date) throw error;
    await collectNow(context, businessId, mandateId, { ...bill, date }, id);
  }
}

async function restoreSkipped(
  context: Context,
  { businessId, mandateId, values }: Job,
): Promise<void> {
  try {
    await restorePausedDebits(context, businessId, mandateId, restoreRequest.parse(values).from);
  } catch (error) {
    // An earlier run of this row has restored them.
    if (!(error instanceof Refusal && error.code === 'nothing_to_restore')) throw error;
  }
}

const onMandate = (act: (context: Context, job: Job) => Promise<unknown>): RowWork => ({
  save: (context, job) => act(context, job).then(() => job.mandateId),
});

export const ROW_WORK: Record<BatchKind, RowWork> = {
  mandates: {
    savesTogether: true,
    async save(context, { businessId, id, values, customerId, transact }) {
      const customer = customerRequest.parse(values);
      await transact((db) => createCustomer({ ...context, db }, businessId, customer, customerId));
      if (values.rail === 'enach') await addMissingEmail(context, customerId, customer.email);
      if (values.amountPaise === undefined) return null;
      await createMandate(
        context,
        businessId,
        mandateRequest.parse({ ...values, customerId }),
        id,
        transact,
      );
      return id;
    },
    call: sendDraft,
    finish: textLink,
    undo: deleteDraft,
  },
  bills: onMandate(bookBill),
  send_again: {
    async save(context, { businessId, id, values, mandateId }) {
      if (values.linkOnly)
        return messagePayer(context, businessId, mandateId, id).then(() => mandateId);
      await createMandate(context, businessId, mandateRequest.parse(values), id);
      return id;
    },
    call: sendDraft,
    finish: textLink,
    undo: deleteDraft,
  },
  retry: onMandate((context, { businessId, debitId }) => retryDebit(context, businessId, debitId)),
  pause: onMandate(async (context, { businessId, mandateId, values }) => {
    const { until } = pauseRequest.parse(values);
    if (until || (await statusOf(context, mandateId)) !== 'paused')
      await pauseMandate(context, businessId, mandateId, until);
  }),
  resume: onMandate(async (context, { businessId, mandateId }) => {
    if ((await statusOf(context, mandateId)) !== 'active')
      await resumeMandate(context, businessId, mandateId);
  }),
  restore: onMandate(restoreSkipped),
  message: onMandate((context, { businessId, mandateId, id }) =>
    messagePayer(context, businessId, mandateId, id),
  ),
  change: onMandate((context, { businessId, mandateId, values }) => {
    // A row that only moves dates shows the instalment, but must not level the debits to it.
    const amountPaise = values.oldAmountPaise ? values.amountPaise : null;
    return changeTerms(
      context,
      businessId,
      mandateId,
      termsChange.parse({ ...values, amountPaise }),
    );
  }),
};
