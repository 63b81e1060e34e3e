// `refundable` of domain/book/refunds.ts in SQL, about the nearest `payments` and its `debits`.
import { sql } from 'kysely';
import { LEAST_REFUND_PAISE } from '../../../domain/book/refunds';
import { sumOf } from './dues';

/** What its reversals have left of the row. */
export const STANDING = sql`(payments.amount_paise + (
  select ${sumOf('amountPaise')} from payments as reversal
  where debit_id = payments.debit_id and reverses_id = payments.payment_id))`;

/** As much of a provider's row as is overpaid and not on its way back. */
export const EXCESS = sql`case
  when kind not in ('autopay', 'pay_link') or overpaid_paise <= refunding_paise then 0
  else least(overpaid_paise - refunding_paise, ${STANDING} - (
    select ${sumOf('amountPaise')} from refunds
    where debit_id = payments.debit_id and payment_id = payments.payment_id
      and state in ('due', 'accepted'))) end`;

export const IS_REFUNDABLE = sql`${EXCESS} >= case when kind = 'autopay' and mandate_rail = 'enach'
  then ${sql.lit(LEAST_REFUND_PAISE.enach)} else ${sql.lit(LEAST_REFUND_PAISE.upi)} end`;

/** About the nearest `debits`: its latest payment that a provider can send back from, or null. */
export const refundablePaymentId = sql<string | null>`(
  select payment_id from payments where debit_id = debits.id and ${IS_REFUNDABLE}
  order by seq desc limit 1)`;
