import type { RailDetails } from '../../domain/rail-events';
import { ok } from './gateway';
import type { OnboardingProgress, Outcome } from './rail';

export interface Step {
  /** What the id is saved under. */
  name: string;
  create(): Promise<Outcome<{ id?: string }>>;
  /** Absent where the thing holds none of the merchant's details. */
  correct?(id: string): Promise<Outcome<unknown>>;
}

/** Makes or corrects one thing at the provider, saves a new id at once, and returns the id. */
export type RunStep = (step: Step) => Promise<Outcome<string>>;

export function resumeFrom(progress: OnboardingProgress): RunStep {
  let saved: RailDetails = progress.saved;
  return async ({ name, create, correct }) => {
    const known = saved[name];
    if (known) {
      const corrected = await correct?.(known);
      return corrected && corrected.kind !== 'ok' ? corrected : ok(known);
    }
    const created = await create();
    if (created.kind !== 'ok') return created;
    const { id } = created.value;
    if (!id) return { kind: 'unknown', detail: `The provider's answer had no ${name}` };
    saved = { ...saved, [name]: id };
    await progress.save(saved);
    return ok(id);
  };
}
