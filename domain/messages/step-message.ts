// A message from its turn until its result. The SMS provider takes no idempotency key, so one that
// may have gone is never sent again.
import type { Book } from '../book/book';
import { note } from '../book/moves';
import { backOff } from '../book/timing';
import type { HistoryCause } from '../vocabulary';
import { judgeMessage, type Told, type Wording } from './judge-message';
import type { Message } from './message';

export type Delivery = 'ok' | 'unknown' | 'refused' | 'never_sent';

const SENT_CAUSES: Record<Message['kind'], HistoryCause> = {
  approve: 'link_texted',
  failure: 'failure_texted',
  reminder: 'reminder_texted',
};

/** Of a mandate's messages that are due together one goes, and stands for the rest. */
export function mostTellingFirst(one: Message, other: Message): number {
  const failuresFirst = Number(other.kind === 'failure') - Number(one.kind === 'failure');
  return failuresFirst || other.wantedAt.getTime() - one.wantedAt.getTime();
}

export function dropMessage(message: Message): void {
  message.state = 'dropped';
  message.dueAt = null;
}

/** Returns what to send, once the message is saved. It is next due at `leaseEnd`, should we die. */
export function stepMessage(
  book: Book,
  message: Message,
  told: Told,
  leaseEnd: Date,
): Wording | null {
  if (message.state === 'sending') finishMessage(book, message, 'unknown');
  if (message.state !== 'waiting') return null;

  const verdict = judgeMessage(book, message, told);
  if (verdict === 'drop') {
    dropMessage(message);
  } else if ('waitUntil' in verdict) {
    message.dueAt = verdict.waitUntil;
  } else {
    message.state = 'sending';
    message.sentAt = book.now;
    message.mobile = book.customerMobile;
    message.dueAt = leaseEnd;
    return verdict.send;
  }
  return null;
}

export function finishMessage(book: Book, message: Message, delivery: Delivery): void {
  if (message.state !== 'sending') return;
  message.dueAt = null;
  if (delivery === 'never_sent') {
    message.state = 'waiting';
    message.sentAt = null;
    message.waits += 1;
    message.dueAt = backOff(book.now, message.waits);
  } else if (delivery === 'refused') {
    message.state = 'refused';
    message.sentAt = null;
    note(book, null, 'text_refused');
  } else {
    message.state = delivery === 'ok' ? 'sent' : 'unconfirmed';
    // The gap to the next is counted from when this one had certainly left.
    message.sentAt = book.now;
    note(book, null, delivery === 'ok' ? SENT_CAUSES[message.kind] : 'text_unconfirmed');
  }
}
