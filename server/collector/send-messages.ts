import type { Book } from '../../domain/book/book';
import { dayOf, later } from '../../domain/calendar';
import { groupBy } from '../../domain/group-by';
import { type Message, MESSAGE_HOURS } from '../../domain/messages/message';
import {
  type Delivery,
  dropMessage,
  finishMessage,
  mostTellingFirst,
  stepMessage,
} from '../../domain/messages/step-message';
import { batched, isolating } from '../actions/batching';
import { changeBooks, type OpenBooks } from '../actions/change-books';
import type { Context } from '../actions/context';
import { countMessages, loadMessages, readTold, saveMessages } from '../db/books/messages';
import type { Database } from '../db/database';
import type { MessageAddress, PayerMessage } from '../providers/rail';
import type { InSlot } from './lanes';
import { leaseEnd, sendingDeadline } from './lease';

/** A leased message on its way through a worker. */
interface Errand {
  leased: Message;
  /** Set once the decision to send it is committed. */
  call?: PayerMessage;
  delivery?: Delivery;
}

/** Those whose lease has passed to another worker, or that were replaced meanwhile, are left out. */
async function stillLeased(trx: Database, errands: readonly Errand[]): Promise<Message[]> {
  const leases = new Map(errands.map(({ leased }) => [leased.id, leased.dueAt?.getTime()]));
  const messages = await loadMessages(trx, [...leases.keys()]);
  return messages.filter(({ id, dueAt }) => dueAt?.getTime() === leases.get(id));
}

function addressOf(context: Context, book: Book, { kind }: Message): MessageAddress {
  const { business, mandate, now } = book;
  return {
    mobile: book.customerMobile,
    language: business.language,
    businessName: business.name,
    linkToken: mandate.approvalToken ?? '',
    sendBy:
      kind === 'approve'
        ? later(now, context.providerTimeoutMs)
        : sendingDeadline(context, now, MESSAGE_HOURS),
  };
}

/** Steps the messages, and returns the calls to make by their ids. */
async function stepMessages(
  context: Context,
  open: OpenBooks,
  trx: Database,
  messages: Message[],
): Promise<Map<string, PayerMessage>> {
  const today = dayOf(context.clock.now());
  const businessIds = new Set(messages.map(({ businessId }) => businessId));
  const counts = new Map(
    [...businessIds].map((businessId) => [businessId, { businessId, sent: 0 }]),
  );
  await countMessages(trx, today, [...counts.values()]);
  const toldBefore = await readTold(trx, open.all);

  const calls = new Map<string, PayerMessage>();
  const going: Message[] = [];
  for (const message of messages.toSorted(mostTellingFirst)) {
    const { mandateId, businessId } = message;
    const [book, before, count] = [
      open.book(mandateId),
      toldBefore.get(mandateId),
      counts.get(businessId),
    ];
    if (!before || !count) continue;
    const toNumber = going.filter(
      (other) => other.businessId === businessId && other.mobile === book.customerMobile,
    );
    const told = {
      ...before,
      messages: [...before.messages, ...toNumber.filter((other) => other.mandateId === mandateId)],
      todayToNumber: before.todayToNumber + toNumber.length,
      todayFromBusiness: before.todayFromBusiness + count.sent,
    };
    const wording = stepMessage(book, message, told, leaseEnd(context, book.now));
    if (!wording) continue;
    going.push(message);
    count.sent += 1;
    calls.set(message.id, { ...addressOf(context, book, message), ...wording });
  }
  if (calls.size > 0) await countMessages(trx, today, [...counts.values()]);
  return calls;
}

async function decide(context: Context, errands: readonly Errand[]): Promise<void> {
  const keys = errands.map(({ leased }) => ({
    mandateId: leased.mandateId,
    holding: 'dues' as const,
  }));
  const calls = await changeBooks(context, keys, async (open, trx) => {
    const messages = await stillLeased(trx, errands);
    if (!context.providers.sendMessage) messages.forEach(dropMessage);
    const decided = await stepMessages(context, open, trx, messages);
    await saveMessages(trx, messages);
    return decided;
  });
  for (const errand of errands) errand.call = calls.get(errand.leased.id);
}

async function record(context: Context, errands: readonly Errand[]): Promise<void> {
  const deliveries = new Map(errands.map(({ leased, delivery }) => [leased.id, delivery]));
  const keys = errands.map(({ leased }) => ({ mandateId: leased.mandateId }));
  await changeBooks(context, keys, async (open, trx) => {
    const messages = await loadMessages(trx, [...deliveries.keys()]);
    for (const message of messages) {
      finishMessage(open.book(message.mandateId), message, deliveries.get(message.id) ?? 'unknown');
    }
    await saveMessages(trx, messages);
    // What certainly did not go uses none of the business's day.
    const unsent = groupBy(
      messages.filter(({ sentAt }) => sentAt === null),
      ({ businessId }) => businessId,
    );
    const counts = [...unsent].map(([businessId, { length }]) => ({ businessId, sent: -length }));
    await countMessages(trx, dayOf(context.clock.now()), counts);
  });
}

export function createMessenger(
  context: Context,
  inSlot: InSlot,
): (leased: Message) => Promise<void> {
  const together = (step: typeof decide): ((errand: Errand) => Promise<void>) =>
    batched((errands) =>
      isolating(
        errands,
        (some) => step(context, some),
        ({ leased }, err) => context.log.error({ err, messageId: leased.id }, 'A message failed'),
      ),
    );
  const [decideOn, recordResult] = [together(decide), together(record)];

  return async (leased) => {
    const errand: Errand = { leased };
    // Decided only once a slot is free, so that little time is left for a payment or a crash.
    await inSlot(async () => {
      await decideOn(errand);
      if (errand.call) errand.delivery = (await context.providers.sendMessage?.(errand.call))?.kind;
    });
    if (errand.call) await recordResult(errand);
  };
}
