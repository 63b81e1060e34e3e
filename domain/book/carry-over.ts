// Send again: a successor takes its predecessor's dues over when the payer approves it.
import { allocate } from '../allocation';
import { sumPaise } from '../money';
import type { Book, MandateState } from './book';
import { skipDebit } from './debits';
import { outstanding } from './dues';
import { followOutstanding } from './follow-outstanding';
import { addRow } from './ledger';
import { openDues } from './open-dues';

export type Succession = Pick<MandateState, 'replacesMandateId' | 'takesOverPaise' | 'unpaidPaise'>;

/** At Send. The terms still stand for what was owed when they were drafted, even if less is now. */
export function fixSuccession(mandate: MandateState, atSend: Succession): void {
  mandate.replacesMandateId = atSend.replacesMandateId;
  mandate.takesOverPaise = Math.max(mandate.takesOverPaise, atSend.takesOverPaise);
  // Dues that are still owed on the old mandate must not be owed on this one too.
  if (mandate.takesOverPaise > 0) mandate.keepDues = false;
}

/** Both books hold all their dues. */
export function carryOver(successor: Book, predecessor: Book): void {
  const { id, takesOverPaise } = successor.mandate;
  // Up to its own total, since an undo or a chargeback may have added to the dues meanwhile.
  const taken = allocate(openDues([predecessor]), sumPaise(successor.loadedDebits));
  for (const { due, amountPaise } of taken) {
    addRow(predecessor, due.debit, { source: 'carried_over', amountPaise, paymentId: `${id}C` });
    followOutstanding(predecessor, due.debit, 'carried_over');
  }

  // What was paid or written off while the link waited is in the new terms too: never collect it.
  const settledPaise = takesOverPaise - sumPaise(taken);
  for (const { due, amountPaise } of allocate(openDues([successor]), settledPaise)) {
    const reason = 'settled_earlier';
    addRow(successor, due.debit, {
      source: 'carried_over',
      reason,
      amountPaise,
      paymentId: `${id}S`,
    });
    if (outstanding(due.debit) === 0) skipDebit(successor, due.debit, reason);
  }
}
