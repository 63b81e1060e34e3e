// The collector's steps for a few mandates that no other worker can see, so nothing is claimed.
import { sql } from 'kysely';
import type { Message } from '../../domain/messages/message';
import { changeBooks } from '../actions/change-books';
import type { Context } from '../actions/context';
import { DEBIT_DUE, type DueDebit } from '../db/books/due-work';
import { stepDebits } from './claim-debits';
import { performJob } from './debit-jobs';
import { recordReports } from './record-reports';
import { createMessenger } from './send-messages';

export async function nextDueAmong({ db }: Context, mandateIds: string[]): Promise<Date | null> {
  const { rows } = await sql<{ at: Date | null }>`
    select least(
      (select min(${DEBIT_DUE}) from debits where mandate_id = any(${mandateIds})),
      (select min(due_at) from messages where mandate_id = any(${mandateIds}))) as at`.execute(db);
  return rows[0]?.at ?? null;
}

/** Takes their due debits and messages one step on, one at a time. */
export async function collectAmong(context: Context, mandateIds: string[]): Promise<void> {
  const { db, clock } = context;
  const { rows: due } = await sql<DueDebit>`
    select id as debit_id, mandate_id, business_id, ${DEBIT_DUE} as due_at from debits
    where mandate_id = any(${mandateIds}) and ${DEBIT_DUE} <= ${clock.now()}`.execute(db);
  if (due.length > 0) {
    const jobs = await changeBooks(context, due, (open) => stepDebits(context, open, due));
    return recordReports(context, await Promise.all(jobs.map((job) => performJob(context, job))));
  }

  const { rows: messages } = await sql<Message>`
    select * from messages
    where mandate_id = any(${mandateIds}) and due_at <= ${clock.now()}`.execute(db);
  const send = createMessenger(context, (call) => call());
  for (const message of messages) await send(message);
}
