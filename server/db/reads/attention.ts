import { sql } from 'kysely';
import type { PageQuery } from '../../../domain/schemas/queries';
import type { AttentionRow, Debit, Mandate, Page } from '../../../domain/schemas/records';
import {
  type AttentionKind,
  type DebitAttentionKind,
  isAboutDebit,
} from '../../../domain/vocabulary';
import { attentionSections, AWAITS_RETRY } from './attention-sections';
import { loadDebits } from './debit-records';
import { sumOf } from './dues';
import { loadMandates } from './mandates';
import { byId, readSections } from './paging';
import { refundablePaymentId } from './refundable';
import type { View } from './view';

interface Trouble {
  id: string;
  /** Of its whole mandate. */
  failedDebits: number;
  failedPaise: number;
  /** The last payment that a provider took on it. */
  payment: { id: string; amountPaise: number } | null;
  refundablePaymentId: string | null;
}

async function readTroubles({ db }: View, debitIds: string[]): Promise<Trouble[]> {
  if (debitIds.length === 0) return [];
  const { rows } = await sql<Trouble>`
    select id, failures.*, (
        select json_build_object('id', payment_id, 'amountPaise', amount_paise) from payments
        where debit_id = troubled.id and kind in ('autopay', 'pay_link') order by seq desc limit 1
      ) as payment,
      (select ${refundablePaymentId} from debits where id = troubled.id) as refundable_payment_id
    from debits as troubled cross join lateral (
      select count(*) as failed_debits, ${sumOf('outstandingPaise')} as failed_paise
      from debits where mandate_id = troubled.mandate_id and ${AWAITS_RETRY}) as failures
    where id = any(${debitIds})`.execute(db);
  return rows;
}

/** A mandate that was never approved is known by its instalment, until its kept dues fall overdue. */
function amountAtStake({ status, owedPaise, amountPaise, balance }: Mandate): number {
  return status === 'failed' ? balance.overduePaise || amountPaise : owedPaise;
}

function mandateRow(kind: AttentionKind, mandate: Mandate): AttentionRow {
  const isLink = kind === 'link_expiring';
  const otherwise = mandate.canSendAgain ? 'send_again' : 'call';
  return {
    kind,
    mandateId: mandate.id,
    customerName: mandate.customerName,
    customerMobile: mandate.customerMobile,
    label: mandate.label,
    amountPaise: isLink ? mandate.amountPaise : amountAtStake(mandate),
    failedDebits: 0,
    action: isLink ? 'share' : otherwise,
    canDismiss: true,
    mandate,
  };
}

function debitRow(
  kind: DebitAttentionKind,
  mandate: Mandate,
  debit: Debit,
  trouble: Trouble,
): AttentionRow {
  const row = { ...mandateRow(kind, mandate), debitId: debit.id, debit };
  const { payment, failedDebits, failedPaise } = trouble;
  if (kind === 'debit_failed') {
    const action = debit.canRetry ? 'retry' : row.action;
    return { ...row, action, failedDebits, amountPaise: failedPaise };
  }
  const paid = { ...row, paymentId: payment?.id, action: 'call' as const };
  if (kind === 'charged_back') return { ...paid, amountPaise: debit.outstandingPaise };
  if (kind === 'charged_twice') return { ...paid, amountPaise: payment?.amountPaise ?? 0 };
  const overpaid = { ...paid, amountPaise: debit.overpaidPaise };
  const { refundablePaymentId: paymentId } = trouble;
  return paymentId ? { ...overpaid, paymentId, action: 'refund', canDismiss: false } : overpaid;
}

export async function listAttention(view: View, query: PageQuery): Promise<Page<AttentionRow>> {
  const { items: places, nextCursor } = await readSections(view.db, attentionSections(view), query);
  const debitIds = places.flatMap(({ section, id }) => (isAboutDebit(section) ? id : []));
  const debits = byId(await loadDebits(view, debitIds));
  const troubles = byId(await readTroubles(view, debitIds));
  const mandateIds = places.map(({ id }) => debits.get(id)?.mandateId ?? id);
  const mandates = byId(await loadMandates(view, mandateIds));
  const predecessorIds = places.flatMap(({ section, id }) =>
    section === 'unapproved' ? (mandates.get(id)?.replacesMandateId ?? []) : [],
  );
  const predecessors = byId(await loadMandates(view, predecessorIds));

  const items = places.flatMap(({ section, id }) => {
    const [debit, trouble] = [debits.get(id), troubles.get(id)];
    const mandate = mandates.get(debit?.mandateId ?? id);
    if (!mandate) return [];
    if (isAboutDebit(section))
      return debit && trouble ? debitRow(section, mandate, debit, trouble) : [];
    if (section !== 'unapproved') return mandateRow(section, mandate);
    const kind = mandate.endReason === 'approval_lapsed' ? 'approval_lapsed' : 'approval_declined';
    const first = predecessors.get(mandate.replacesMandateId ?? id) ?? mandate;
    if (first.owedPaise > 0) return mandateRow(kind, first);
    // A sale that nobody owes is known by its latest try, which has the merchant's corrections.
    return { ...mandateRow(kind, first), label: mandate.label, amountPaise: mandate.amountPaise };
  });
  return { items, nextCursor };
}
