import { askForMessage } from '../../../domain/messages/queue-messages';
import type { Message } from '../../../domain/messages/message';
import { Refusal } from '../../../domain/problems';
import { write } from '../../db/books/bulk';
import { addingMessages, loadMessages, readTold } from '../../db/books/messages';
import { gathered } from '../../db/gathered';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

const findAsked = gathered(loadMessages);
const findTold = gathered(readTold);
const addMessage = gathered((trx, messages: Message[]) => write(trx, addingMessages(messages)));

/** Queues the link to approve, or a reminder. Does nothing if `id` exists, so it can be repeated. */
export async function messagePayer(
  context: Context,
  businessId: string,
  mandateId: string,
  id: string,
  change: typeof changeMandate = changeMandate,
): Promise<void> {
  await change(
    context,
    businessId,
    mandateId,
    async (book, trx) => {
      if ((await findAsked(trx, id)).some((asked) => asked.id === id)) return;
      if (!context.providers.sendMessage) throw new Refusal('messages_unavailable');
      const told = (await findTold(trx, book)).get(mandateId);
      const message = told && askForMessage(book, told, id);
      if (message) await addMessage(trx, message);
    },
    'dues',
  );
}
