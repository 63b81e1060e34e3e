// A sale that was never approved is sent again less the cash paid on it. If that cash is then undone,
// the earlier try owes nothing and the later one does not ask for it, so it becomes a due there.
import { MAX_DEBIT_PAISE, MIN_DEBIT_PAISE, sumPaise } from '../money';
import type { Language } from '../vocabulary';
import type { Book } from './book';
import { addDueByHand } from './by-hand';
import { holdsDues } from './dues';
import type { Undone } from './skips';

const LABELS: Record<Language, string> = {
  en: 'Earlier payment undone',
  hi: 'पिछला भुगतान रद्द',
};

/** The try that now stands for the sale, if it came after this one. */
function laterTry(books: readonly Book[], earlier: Book): Book | undefined {
  if (holdsDues(earlier.mandate)) return undefined;
  // Every try names the first mandate as the one that it replaces.
  const firstId = earlier.mandate.replacesMandateId ?? earlier.mandate.id;
  const place = ({ mandate: { id, endedAt } }: Book): string =>
    id === firstId ? '0' : endedAt ? `1${endedAt.toISOString()}${id}` : '2';
  const tries = books
    .filter(({ mandate }) => mandate.id === firstId || mandate.replacesMandateId === firstId)
    .filter(({ mandate }) => mandate.providerMandateRef !== null)
    .sort((one, other) => (place(one) < place(other) ? -1 : 1));
  const standing = tries.find(({ mandate }) => holdsDues(mandate)) ?? tries.at(-1);
  return standing && place(standing) > place(earlier) ? standing : undefined;
}

function unusedLabel({ business, loadedDebits }: Book): string {
  const label = LABELS[business.language];
  const used = loadedDebits.filter(({ billLabel }) => billLabel?.startsWith(label)).length;
  return used === 0 ? label : `${label} ${used + 1}`;
}

/** A due is from ₹1 to ₹10,00,000, so more is split evenly and less is let go. */
function asDues(paise: number): number[] {
  const length = paise < MIN_DEBIT_PAISE ? 0 : Math.ceil(paise / MAX_DEBIT_PAISE.enach);
  return Array.from({ length }, (_, index) => Math.floor((paise + index) / length));
}

/** `books` hold every debit, of every try at the sales that the entry went to. */
export function oweOnLaterTries(
  books: readonly Book[],
  undone: readonly Undone[],
  newId: () => string,
): void {
  for (const earlier of books) {
    const cash = undone.filter(
      ({ book, row }) => book === earlier && row.source === 'paid_outside',
    );
    const later = laterTry(books, earlier);
    if (!cash[0] || !later) continue;
    const scheduledDate = cash[0].row.receivedOn;
    for (const amountPaise of asDues(sumPaise(cash))) {
      addDueByHand(later, {
        id: newId(),
        amountPaise,
        billLabel: unusedLabel(later),
        scheduledDate,
      });
    }
  }
}
