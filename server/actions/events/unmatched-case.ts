import type { RaisedCase } from '../../../domain/book/cases';
import { dayOf } from '../../../domain/calendar';
import { formatRupees } from '../../../domain/money';
import type { RailName } from '../../../domain/vocabulary';
import { VERDICT_COLUMNS } from '../../db/account-tables';
import type { Database } from '../../db/database';
import type { ProviderEventRow } from '../../db/tables';

/** The business that has a provider's account, in words for the operator. */
export async function nameHolder(
  db: Database,
  rail: RailName,
  account: string,
): Promise<string | null> {
  const business = await db
    .selectFrom('businesses')
    .select(['id', 'name'])
    .where(VERDICT_COLUMNS[rail].account, '=', account)
    .executeTakeFirst();
  return business ? `${JSON.stringify(business.name)} (${business.id})` : null;
}

/** With enough for the operator to tell the right merchant. */
export async function unmatchedCase(
  db: Database,
  { id, rail, providerRef, payload: { event } }: ProviderEventRow,
  now: Date,
): Promise<RaisedCase> {
  const { kind, account, at } = event;
  const facts = [
    kind,
    'amountPaise' in event && formatRupees(event.amountPaise),
    dayOf(new Date(at)),
    'paymentRef' in event && event.paymentRef && `payment ${event.paymentRef}`,
    account && `account ${account}`,
    account && (await nameHolder(db, rail, account)),
  ];
  const detail = `${providerRef} matches nothing in the books: ${facts.filter(Boolean).join(', ')}.`;
  const about = { subject: id, mandateId: null, debitId: null };
  return { kind: 'unmatched_event', ...about, detail, raisedAt: now };
}
