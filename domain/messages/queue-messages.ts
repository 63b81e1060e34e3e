// What gives reason for a message: a change in a book, or the merchant's asking.
import type { Book, DebitState } from '../book/book';
import { refuseIfHeld } from '../book/guard';
import { mayBePaidUnseen } from '../book/unchecked';
import { addDays, latest, startOfDay } from '../calendar';
import { Refusal } from '../problems';
import { nextSendingTime } from '../sending-hours';
import {
  awaitsApproval,
  canBeReminded,
  isAtDailyLimit,
  isLeftUnpaid,
  type Told,
  whenGapEnds,
} from './judge-message';
import { type Message, MESSAGE_HOURS, REMINDER_DAYS } from './message';

function newMessage(
  { mandate, customerMobile: mobile, now }: Book,
  about: Pick<Message, 'id' | 'kind' | 'debitId' | 'wantedAt'>,
): Message {
  const { id: mandateId, businessId } = mandate;
  // A customer may be waiting at the counter for the request to approve.
  const dueAt =
    about.kind === 'approve' ? now : nextSendingTime(latest(now, about.wantedAt), MESSAGE_HOURS);
  return {
    ...about,
    businessId,
    mandateId,
    mobile,
    state: 'waiting',
    dueAt,
    sentAt: null,
    waits: 0,
  };
}

/** For a closed book. Its reminders take the place of any that still wait for the same debit. */
export function messagesAfterChange(
  book: Book,
  debit: DebitState,
  before: DebitState | undefined,
): Message[] {
  if (!debit.countedOverdue) return [];
  const { now, today } = book;
  const debitId = debit.id;
  const messages: Message[] = [];

  // Only a try at the payer's bank is a failure to them: a date that we lost is not.
  if (before?.status === 'processing' && debit.lastFailedAt?.getTime() === now.getTime()) {
    const id = `${debitId}F${debit.attempts}`;
    messages.push(newMessage(book, { id, kind: 'failure', debitId, wantedAt: now }));
  }
  // The payer may have paid the merchant in the time that a restore lost.
  const fellInRestore =
    book.hold === 'restore' ||
    mayBePaidUnseen(book) ||
    (!!book.resumedAt && !!before?.dueAt && before.dueAt < book.resumedAt);
  if (isLeftUnpaid(debit) && !(before && isLeftUnpaid(before)) && !fellInRestore) {
    for (const days of REMINDER_DAYS) {
      const id = `${debitId}R${days}T${now.getTime()}`;
      const wantedAt = startOfDay(addDays(today, days));
      messages.push(newMessage(book, { id, kind: 'reminder', debitId, wantedAt }));
    }
  }
  return messages;
}

/** The link to approve, or else a reminder. Null when the same is already waiting to go. */
export function askForMessage(book: Book, told: Told, id: string): Message | null {
  refuseIfHeld(book);
  const kind = awaitsApproval(book) ? 'approve' : 'reminder';
  if (kind === 'reminder' && !canBeReminded(book)) throw new Refusal('nothing_to_tell');
  if (!book.business.active && !book.business.underReview) throw new Refusal('kyc_not_approved');

  const asked = told.messages.filter((each) => each.state === 'waiting' && !each.debitId);
  if (asked.some((each) => each.kind === kind)) return null;
  const message = newMessage(book, { id, kind, debitId: null, wantedAt: book.now });
  if (whenGapEnds(book, message, told) > book.now) throw new Refusal('told_recently');
  if (isAtDailyLimit({ ...told, todayToNumber: told.todayToNumber + told.askedForNumber })) {
    throw new Refusal('daily_messages_used');
  }
  return message;
}
