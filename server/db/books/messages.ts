// A mandate's lock covers its messages too.
import { sql } from 'kysely';
import type { Book } from '../../../domain/book/book';
import { type Day, later, startOfDay } from '../../../domain/calendar';
import type { Told } from '../../../domain/messages/judge-message';
import { type Message, STALE_AFTER_MS } from '../../../domain/messages/message';
import type { Database } from '../database';
import { inserting, updating, type Write, write } from './bulk';

export function addingMessages(messages: Message[]): Write[] {
  const reminded = messages.flatMap(({ kind, debitId }) => (kind === 'reminder' && debitId) || []);
  const outdated = sql`
    delete from messages
    where debit_id = any(${reminded}) and kind = 'reminder' and state = 'waiting'`;
  return [
    ...(reminded.length > 0 ? [outdated] : []),
    ...inserting('messages', messages, sql`on conflict do nothing`),
  ];
}

export async function loadMessages(trx: Database, ids: string[]): Promise<Message[]> {
  return (await sql<Message>`select * from messages where id = any(${ids})`.execute(trx)).rows;
}

export async function saveMessages(trx: Database, messages: Message[]): Promise<void> {
  await write(trx, updating('messages', ['state', 'dueAt', 'sentAt', 'mobile', 'waits'], messages));
}

/**
 * Adds to each business's count for the day. The row stays locked, so adding nothing makes workers
 * take turns at its limits. Mandates are locked before it, and running totals after.
 */
export async function countMessages(
  trx: Database,
  day: Day,
  counts: { businessId: string; sent: number }[],
): Promise<void> {
  const inOrder = counts.toSorted((one, other) => (one.businessId < other.businessId ? -1 : 1));
  await write(
    trx,
    inserting(
      'messageCounts',
      inOrder.map((count) => ({ ...count, day })),
      sql`on conflict (business_id, day) do update set sent = message_counts.sent + excluded.sent`,
    ),
  );
}

/** By mandate. The books are all of one instant. */
export async function readTold(trx: Database, books: Book[]): Promise<Map<string, Told>> {
  if (!books[0]) return new Map();
  const { now, today } = books[0];
  const ids = books.map(({ mandate }) => mandate.id);
  const mobiles = books.map(({ customerMobile }) => customerMobile);
  const asked = sql`state = 'waiting' and debit_id is null`;
  const toNumber = sql`from messages where business_id = b.id and mobile = book.mobile`;

  const facts = await sql<Omit<Told, 'messages'> & { id: string }>`
    select m.id, b.reminders and m.reminded as reminders,
      (select count(*) ${toNumber} and sent_at >= ${startOfDay(today)}) as today_to_number,
      (select count(*) ${toNumber} and ${asked}) as asked_for_number,
      coalesce((select sent from message_counts where business_id = b.id and day = ${today}), 0)
        as today_from_business
    from unnest(${ids}::text[], ${mobiles}::text[]) as book(id, mobile)
      join mandates m on m.id = book.id collate "C" join businesses b on b.id = m.business_id`.execute(
    trx,
  );
  const recent = await sql<Message>`
    select * from messages where mandate_id = any(${ids})
      and (sent_at > ${later(now, -STALE_AFTER_MS)} or ${asked})`.execute(trx);

  const told = new Map(facts.rows.map(({ id, ...row }) => [id, { ...row, messages: [] } as Told]));
  for (const message of recent.rows) told.get(message.mandateId)?.messages.push(message);
  return told;
}
