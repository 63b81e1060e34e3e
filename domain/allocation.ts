// Which dues an amount clears. The preview of a payment and the payment itself both use it.
import type { Day } from './calendar';

export interface Due {
  id: string;
  scheduledDate: Day;
  outstandingPaise: number;
  /** False on a mandate that is not approved yet, whose debits may never be owed. */
  holdsDues: boolean;
  /** It falls in a pause, so it too comes after all that will be owed. */
  willBeSkipped?: boolean;
}

export interface Share<Owed extends Due> {
  due: Owed;
  amountPaise: number;
}

const placeOf = (due: Due): string =>
  `${due.holdsDues && !due.willBeSkipped ? 0 : 1}${due.scheduledDate}${due.id}`;

export function sumOutstanding(dues: readonly Pick<Due, 'outstandingPaise'>[]): number {
  return dues.reduce((sum, due) => sum + due.outstandingPaise, 0);
}

/** Oldest first, each in full before the next. The shares fall short only if the dues do. */
export function allocate<Owed extends Due>(
  dues: readonly Owed[],
  amountPaise: number,
): Share<Owed>[] {
  const shares: Share<Owed>[] = [];
  let leftPaise = amountPaise;
  for (const due of [...dues].sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1))) {
    const sharePaise = Math.min(leftPaise, due.outstandingPaise);
    if (sharePaise > 0) shares.push({ due, amountPaise: sharePaise });
    leftPaise -= sharePaise;
  }
  return shares;
}
