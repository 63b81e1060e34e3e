import type { MandateRequest } from '../../../domain/schemas/requests';
import type { BusinessCategory, Purpose } from '../../../domain/vocabulary';
import { saved } from '../saved';
import type { MandateForm, Presets } from './mandate-form';

/** What was typed and not yet sent, with the address of the page that it was typed on. */
export const unsentForm = saved<{ path: string; form: MandateForm }>('unsent-form');

/** The draft that an unfinished Send made, which the next Send takes up in place of a new one. */
export const unsentDraft = saved<{ id: string; request: MandateRequest }>('unsent-draft');

export const lastPresets = saved<Presets>('last-presets');

const USUAL_PURPOSE: Partial<Record<BusinessCategory, Purpose>> = {
  coaching: 'subscription',
  tuition: 'subscription',
  landlord: 'rent_maintenance',
  housing_society: 'rent_maintenance',
  jewellery: 'deposit_advance',
};

function firstPresets(category: BusinessCategory): Presets {
  return {
    purpose: USUAL_PURPOSE[category] ?? 'emi_credit',
    frequency: 'monthly',
    totalDebits: '12',
  };
}

export interface FormStart {
  presets: Presets;
  unsent: MandateForm | undefined;
}

/** A form that starts afresh is another mandate, so it takes up no earlier draft. */
export async function readFormStart(path: string, category: BusinessCategory): Promise<FormStart> {
  const typed = await unsentForm.read();
  const unsent = typed?.path === path ? typed.form : undefined;
  if (!unsent) await forgetUnsent();
  return { unsent, presets: (await lastPresets.read()) ?? firstPresets(category) };
}

export async function forgetUnsent(): Promise<void> {
  await unsentForm.remove();
  await unsentDraft.remove();
}

/** A draft that was sent or cancelled on its own page leaves the form nothing to finish. */
export async function forgetUnsentOf(mandateId: string): Promise<void> {
  if ((await unsentDraft.read())?.id === mandateId) await forgetUnsent();
}
