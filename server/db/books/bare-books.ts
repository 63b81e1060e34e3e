import { sql } from 'kysely';
import { type Book, emptyLists, type MandateState } from '../../../domain/book/book';
import { dayOf } from '../../../domain/calendar';
import { type Verdicts, whyNotOnRail } from '../../../domain/rail-standing';
import type { Database } from '../database';

export type BookTime = Pick<Book, 'now' | 'noticeLeadHours'>;

/** What the books of one business share. */
interface Shared {
  business: Omit<Book['business'], 'active'> & Verdicts & { suspended: boolean };
  watch: Pick<Book, 'endingsWait' | 'upiUnchecked'> & { held: boolean; resumedAt: string | null };
}

interface LoadedMandate extends MandateState {
  customerMobile: string;
  /** Only the first mandate of each business has it. */
  shared: Shared | null;
}

/** The mandates' books, with no debits in them yet. */
export async function loadBareBooks(
  trx: Database,
  mandateIds: string[],
  { now, noticeLeadHours }: BookTime,
): Promise<Book[]> {
  const { rows } = await sql<LoadedMandate>`
    select m.*,
      (select mobile from customers c where c.id = m.customer_id) as customer_mobile,
      case when row_number() over (partition by m.business_id) = 1 then (
        select json_build_object(
          'business', json_build_object('name', b.name, 'language', b.language,
            'autoRetry', b.auto_retry, 'status', b.status, 'enachStatus', b.enach_status,
            'underReview', b.status = 'kyc_pending' or (b.status = 'active' and b.enach_awaits_bank),
            'upiAccount', case b.status when 'active' then b.provider_merchant_id end,
            'suspended', b.suspended),
          'watch', (select json_build_object('held', restored_to is not null and resumed_at is null,
              'resumedAt', resumed_at, 'upiUnchecked', upi_unchecked,
              'endingsWait', coalesce(endings_wait_until > ${now}, false))
            from watch))
        from businesses b where b.id = m.business_id) end as shared
    from mandates m where m.id = any(${mandateIds})`.execute(trx);

  const sharedIn = new Map(
    rows.flatMap((row) => (row.shared ? [[row.businessId, row.shared]] : [])),
  );
  const today = dayOf(now);
  return rows.map((mandate): Book => {
    const { business, watch } = sharedIn.get(mandate.businessId) as Shared;
    const suspension = business.suspended ? 'suspension' : null;
    return {
      now,
      today,
      noticeLeadHours,
      business: { active: !whyNotOnRail(business, mandate.rail), ...business },
      hold: watch.held ? 'restore' : suspension,
      resumedAt: watch.resumedAt === null ? null : new Date(watch.resumedAt),
      upiUnchecked: watch.upiUnchecked,
      endingsWait: watch.held || watch.endingsWait,
      customerMobile: mandate.customerMobile,
      mandate,
      ...emptyLists(),
    };
  });
}
