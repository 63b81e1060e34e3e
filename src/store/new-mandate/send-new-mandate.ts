import { isLive } from '../../../domain/mandate-lifecycle';
import { MAX_PAGE_SIZE } from '../../../domain/paging';
import type { Customer, Mandate, Page } from '../../../domain/schemas/records';
import type { MandateRequest } from '../../../domain/schemas/requests';
import { isRefusal } from '../api/errors';
import { request } from '../api/request';
import { write } from '../api/write';
import { confirmTap } from '../device/haptics';
import { addCustomer, changeCustomer } from '../records/customers';
import { actOnMandate, keepMandate } from '../records/mandates';
import type { Saved } from '../saved';
import type { CheckedForm } from './mandate-form';
import { forgetUnsent, forgetUnsentOf, unsentAt, type UnsentDraft } from './unsent';

export type ConfirmDuplicate = (existing: Mandate) => Promise<boolean>;

interface SendSteps {
  /** Puts a customer who has just been added or read into the saved form. */
  keepCustomer: (customer: Customer) => Promise<void>;
  confirmDuplicate: ConfirmDuplicate;
  /** The draft that the form was opened to edit. */
  draftId: string | undefined;
  draft: Saved<UnsentDraft>;
}

export interface Sent {
  mandate: Mandate;
  /** An earlier Send, whose answer was lost, had gone through. */
  earlier: boolean;
}

async function saveCustomer(
  { customer, seenEmail }: CheckedForm,
  steps: SendSteps,
): Promise<string> {
  const { id, ...details } = customer;
  if (id === null) {
    return (await addCustomer({ ...details, upiId: null, notes: null }, steps.keepCustomer)).id;
  }
  if (details.email && details.email !== seenEmail) {
    const current = await request<Customer>(`/customers/${id}`);
    const { name, mobile, upiId, notes } = current;
    const untouched = { name, mobile, upiId, notes };
    // If the email was changed elsewhere the merchant is told once, and the next Send replaces it.
    await steps.keepCustomer(current);
    const seen = { ...untouched, email: seenEmail };
    await changeCustomer(id, { ...untouched, email: details.email, seen });
  }
  return id;
}

/** False where the customer has such a mandate already, and the merchant thought better of it. */
async function isWanted(
  { customerId, purpose, amountPaise }: Pick<Mandate, 'customerId' | 'purpose' | 'amountPaise'>,
  confirmDuplicate: ConfirmDuplicate,
): Promise<boolean> {
  const query = { customerId, purpose, limit: MAX_PAGE_SIZE };
  const { items } = await request<Page<Mandate>>('/mandates', { query });
  const twin = items.find((other) => isLive(other.status) && other.amountPaise === amountPaise);
  return !twin || confirmDuplicate(twin);
}

/** Null where there was none, or it has been deleted since. */
async function readEarlier({
  draft,
  draftId,
}: Pick<SendSteps, 'draft' | 'draftId'>): Promise<Mandate | null> {
  const id = (await draft.read())?.id ?? draftId;
  if (!id) return null;
  return request<Mandate>(`/mandates/${id}`).catch((error: unknown) => {
    if (isRefusal(error, 'not_found')) return null;
    throw error;
  });
}

/** The mandate that a Send from this address made, though its answer was lost. Its form is done. */
export async function finishLostSend(path: string): Promise<Mandate | null> {
  const earlier = await readEarlier({ draft: unsentAt(path).draft, draftId: undefined });
  if (!earlier || !isLive(earlier.status)) return null;
  await forgetUnsent(path);
  return keepMandate(earlier);
}

async function saveDraft(
  body: MandateRequest,
  earlier: Mandate | null,
  steps: SendSteps,
): Promise<Mandate> {
  if (earlier?.status !== 'draft') {
    return write<Mandate>('/mandates', { body, keep: ({ id }) => steps.draft.write({ id }) });
  }
  const { unpaidPaise: _, ...terms } = body;
  const asStored = { ...terms, maxAmountPaise: body.maxAmountPaise ?? body.amountPaise };
  // Saving a successor also tells the server that its terms stand for what is unpaid now.
  const isUnchanged =
    !body.replacesMandateId &&
    Object.entries(asStored).every(([name, value]) => earlier[name as keyof Mandate] === value);
  return isUnchanged ? earlier : write<Mandate>(`/mandates/${earlier.id}`, { method: 'PUT', body });
}

/** From the draft's own page. */
export async function sendDraft(draft: Mandate, confirmDuplicate: ConfirmDuplicate): Promise<void> {
  // A Send whose answer was lost has made it live, and it is no duplicate of itself.
  const current = keepMandate(await request<Mandate>(`/mandates/${draft.id}`));
  if (current.status === 'draft') {
    if (!(await isWanted(current, confirmDuplicate))) return;
    confirmTap();
    await actOnMandate(draft.id, 'send');
  }
  await forgetUnsentOf(draft.id);
}

/**
 * Adds the customer, makes or edits the draft and sends it. Each step saves its result before the next, so
 * that after a timeout, a refusal or a restart another Send carries on and makes no second mandate.
 * Null where the merchant thought better of a duplicate.
 */
export async function sendNewMandate(form: CheckedForm, steps: SendSteps): Promise<Sent | null> {
  const body: MandateRequest = { ...form.terms, customerId: await saveCustomer(form, steps) };

  const earlier = await readEarlier(steps);
  if (earlier && isLive(earlier.status) && earlier.customerId === body.customerId) {
    return { mandate: keepMandate(earlier), earlier: true };
  }

  if (form.customer.id && !(await isWanted(body, steps.confirmDuplicate))) return null;
  const draft = await saveDraft(body, earlier, steps);
  return { mandate: await actOnMandate(draft.id, 'send'), earlier: false };
}
