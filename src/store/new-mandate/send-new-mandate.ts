import { isLive } from '../../../domain/mandate-lifecycle';
import { MAX_PAGE_SIZE } from '../../../domain/schemas/queries';
import type { Customer, Mandate, Page } from '../../../domain/schemas/records';
import type { MandateRequest } from '../../../domain/schemas/requests';
import { request } from '../api/request';
import { write } from '../api/write';
import { addCustomer, changeCustomer } from '../records/customers';
import { actOnMandate, keepMandate } from '../records/mandates';
import type { Saved } from '../saved';
import type { CheckedForm } from './mandate-form';
import type { UnsentDraft } from './unsent';

interface SendSteps {
  /** Puts a customer who has just been added or read into the saved form. */
  keepCustomer: (customer: Customer) => Promise<void>;
  confirmDuplicate: (existing: Mandate) => Promise<boolean>;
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

async function findDuplicate(body: MandateRequest): Promise<Mandate | undefined> {
  const { customerId, purpose, amountPaise } = body;
  const query = { customerId, purpose, limit: MAX_PAGE_SIZE };
  const { items } = await request<Page<Mandate>>('/mandates', { query });
  return items.find((mandate) => isLive(mandate.status) && mandate.amountPaise === amountPaise);
}

/**
 * Adds the customer, makes the draft and sends it. Each step saves its result before the next, so
 * that after a timeout, a refusal or a restart another Send carries on and makes no second mandate.
 * Null where the merchant thought better of a duplicate.
 */
export async function sendNewMandate(form: CheckedForm, steps: SendSteps): Promise<Sent | null> {
  const body: MandateRequest = { ...form.terms, customerId: await saveCustomer(form, steps) };

  const unfinished = await steps.draft.read();
  const earlier = unfinished && (await request<Mandate>(`/mandates/${unfinished.id}`));
  if (earlier && isLive(earlier.status) && earlier.customerId === body.customerId) {
    return { mandate: keepMandate(earlier), earlier: true };
  }

  let draft = earlier?.status === 'draft' ? earlier : null;
  if (!draft || JSON.stringify(unfinished?.request) !== JSON.stringify(body)) {
    const duplicate = form.customer.id ? await findDuplicate(body) : undefined;
    if (duplicate && !(await steps.confirmDuplicate(duplicate))) return null;
    if (draft?.customerId === body.customerId) await actOnMandate(draft.id, 'cancel');
    draft = await write<Mandate>('/mandates', {
      body,
      keep: ({ id }) => steps.draft.write({ id, request: body }),
    });
  }
  return { mandate: await actOnMandate(draft.id, 'send'), earlier: false };
}
