import { usualPurpose } from '../../../domain/usual-purpose';
import type { BusinessCategory } from '../../../domain/vocabulary';
import { type Saved, saved, savedKeys } from '../saved';
import type { KeptForm, MandateForm, Presets } from './mandate-form';

export interface UnsentDraft {
  id: string;
}

/** Each address has its own, so that starting a mandate for one customer keeps another's. */
interface Unsent {
  /** What was typed and not yet sent. */
  form: Saved<KeptForm>;
  /** The draft that an unfinished Send made, which the next Send takes up in place of a new one. */
  draft: Saved<UnsentDraft>;
}

const DRAFT_KEY = 'unsent-draft:';

export function unsentAt(path: string): Unsent {
  return { form: saved(`unsent-form:${path}`), draft: saved(`${DRAFT_KEY}${path}`) };
}

/** Release 1 kept one form for all addresses. Its draft may be a Send whose answer was lost. */
async function moveSingleForm(): Promise<void> {
  const single = saved<{ path: string; form: MandateForm }>('unsent-form');
  const singleDraft = saved<UnsentDraft>('unsent-draft');
  const [typed, draft] = [await single.read(), await singleDraft.read()];
  if (!typed) return;
  await unsentAt(typed.path).form.write({ form: typed.form, blank: {} });
  if (draft) await unsentAt(typed.path).draft.write(draft);
  await single.remove();
  await singleDraft.remove();
}

export const lastPresets = saved<Presets>('last-presets');

function firstPresets(category: BusinessCategory): Presets {
  return {
    purpose: usualPurpose(category),
    frequency: 'monthly',
    totalDebits: '12',
  };
}

export interface FormStart {
  presets: Presets;
  unsent: KeptForm | undefined;
}

/** A form that starts afresh is another mandate, so it takes up no earlier draft. */
export async function readFormStart(path: string, category: BusinessCategory): Promise<FormStart> {
  await moveSingleForm();
  const unsent = (await unsentAt(path).form.read()) ?? undefined;
  if (!unsent) await forgetUnsent(path);
  return { unsent, presets: (await lastPresets.read()) ?? firstPresets(category) };
}

export async function forgetUnsent(path: string): Promise<void> {
  await unsentAt(path).form.remove();
  await unsentAt(path).draft.remove();
}

/** A draft that was sent or deleted on its own page leaves the form nothing to finish. */
export async function forgetUnsentOf(mandateId: string): Promise<void> {
  await moveSingleForm();
  for (const key of (await savedKeys()).filter((each) => each.startsWith(DRAFT_KEY))) {
    const path = key.slice(DRAFT_KEY.length);
    if ((await unsentAt(path).draft.read())?.id === mandateId) await forgetUnsent(path);
  }
}
