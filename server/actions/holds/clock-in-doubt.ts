import { Refusal } from '../../../domain/problems';
import type { Context } from '../context';

/** Whatever a wrong clock writes into the books stays there once the clock is put right. */
export function refuseWhileClockInDoubt({ watch }: Pick<Context, 'watch'>): void {
  if (!watch.trustsClock()) throw new Refusal('clock_in_doubt');
}
