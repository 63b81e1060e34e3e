import { sql } from 'kysely';
import type { Book, HistoryEntry, MandateState } from '../../../domain/book/book';
import { holdsDues } from '../../../domain/book/dues';
import { forgetBefore } from '../../../domain/book/pay-requests';
import { isInForce } from '../../../domain/mandate-lifecycle';
import { Refusal } from '../../../domain/problems';
import type { HistoryChange } from '../../../domain/schemas/term-changes';
import type { Language } from '../../../domain/vocabulary';
import type { Context } from '../../actions/context';
import { LoadedBooks } from '../../db/books/loaded-books';
import type { Database } from '../../db/database';

export type LinkState =
  'waiting' | 'with_bank' | 'approved' | 'lapsed' | 'declined' | 'cancelled' | 'finished';

/** What a token in a payer's link stands for. */
export interface PayerLink {
  path: string;
  mandate: MandateState;
  business: { name: string; mobile: string; language: Language };
  state: LinkState;
  /** Changes when an open page should be drawn again. */
  stamp: string;
}

export type TermChange = Pick<HistoryEntry, 'cause' | 'debitId' | 'at'> & { change: HistoryChange };

export interface LinkedBook {
  book: Book;
  /** Newest first. */
  changes: TermChange[];
  successorPath: string | null;
}

function stateOf(mandate: MandateState, now: Date): LinkState {
  const { status, endReason, approveBy } = mandate;
  if (status === 'pending_authorisation') {
    if (mandate.awaitingBank) return 'with_bank';
    return approveBy && now < approveBy ? 'waiting' : 'lapsed';
  }
  if (isInForce(status)) return 'approved';
  if (status === 'failed') return endReason === 'approval_lapsed' ? 'lapsed' : 'declined';
  return status === 'revoked' ? 'cancelled' : 'finished';
}

/** Deleting a customer withdraws their links. */
export async function findLink({ db, clock }: Context, typed: string): Promise<PayerLink> {
  // A link in a sentence often takes its full stop along.
  const token = typed.replace(/[^A-Za-z0-9]+$/, '');
  const now = clock.now();
  const lastChange = sql<string>`concat_ws('.',
    (select max(id) from history where mandate_id = mandates.id),
    (select concat(id, state, expires_at > ${now}, expires_at > ${forgetBefore(now)})
      from pay_requests where mandate_id = mandates.id order by seq desc limit 1))`;
  const row = await db
    .selectFrom('mandates')
    .innerJoin('businesses', 'businesses.id', 'mandates.businessId')
    .innerJoin('owners', 'owners.id', 'businesses.ownerUid')
    .innerJoin('customers', 'customers.id', 'mandates.customerId')
    .selectAll('mandates')
    .select(['businesses.name', 'businesses.language', 'owners.mobile'])
    .select(sql<string>`md5(${lastChange})`.as('lastChange'))
    .where('approvalToken', '=', token)
    .where('customers.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  const { name, mobile, language, lastChange: changed, ...mandate } = row;
  const state = stateOf(mandate, now);
  // A request to approve is not stored, so drawing its page again would take it away.
  const stamp = state === 'waiting' ? state : `${state}.${changed}`;
  return { path: `/a/${token}`, mandate, business: { name, mobile, language }, state, stamp };
}

/** A link that nobody approved may have gone to a wrong number, so leads only to the same one. */
async function findSuccessorPath(db: Database, mandate: MandateState): Promise<string | null> {
  // Every try at a sale that nobody approved names the first mandate as the one that it replaces.
  const firstTry = holdsDues(mandate) ? null : mandate.replacesMandateId;
  const { rows } = await sql<{ approvalToken: string }>`
    select approval_token from mandates
    where customer_id = ${mandate.customerId}
      and replaces_mandate_id in (${mandate.id}, ${firstTry}) and created_at >= ${mandate.createdAt}
      and approval_token is not null
      and (${mandate.approvedAt !== null} or payer->>'mobile' = ${mandate.payer?.mobile ?? null})
      and (status = 'pending_authorisation' or approved_at is not null or keep_dues)
    order by status = 'pending_authorisation' desc, created_at desc limit 1`.execute(db);
  return rows[0] ? `/a/${rows[0].approvalToken}` : null;
}

/** The whole book as of one moment. It is neither locked nor saved. */
export function readLinkedBook(context: Context, { mandate }: PayerLink): Promise<LinkedBook> {
  const { db, clock, noticeLeadHours } = context;
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const loaded = new LoadedBooks(trx, { now: clock.now(), noticeLeadHours });
      await loaded.loadWhole([mandate.id]);
      const book = loaded.books.get(mandate.id);
      if (!book) throw new Refusal('not_found');
      book.loadedDebits.sort(
        (a, b) => a.scheduledDate.localeCompare(b.scheduledDate) || a.sequenceNo - b.sequenceNo,
      );
      const { rows: changes } = await sql<TermChange>`
        select cause, debit_id, at, change from history
        where mandate_id = ${mandate.id} and change is not null order by id desc`.execute(trx);
      const successorPath = mandate.endedAt && (await findSuccessorPath(trx, mandate));
      return { book, changes, successorPath };
    });
}
