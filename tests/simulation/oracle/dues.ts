// What is owed, from what was agreed and the payment rows that the oracle has accepted.
import { indianDay } from '../../../sandbox/time';
import { ENDED, LEAST_DEBIT_PAISE } from './rulebook';

export const sum = (items, paiseOf = ({ amountPaise }) => amountPaise) =>
  items.reduce((total, item) => total + paiseOf(item), 0);

export const BY_PROVIDER = ['autopay', 'pay_link'];
export const BY_MERCHANT = ['paid_outside', 'waived'];

export const netOf = ({ entries }, sources) =>
  sum(entries.filter(({ source }) => sources.includes(source)));

export const owedOn = (debit) => Math.max(0, debit.amountPaise - sum(debit.entries));
export const overpaidOn = (debit) => Math.max(0, sum(debit.entries) - debit.amountPaise);

export const holdsDues = ({ row }) => Boolean(row?.approved_at || row?.keep_dues);
/** Never approved, so no maximum binds its amounts or its bills. */
export const isCollectedByHand = ({ row }) =>
  row.keep_dues && !row.approved_at && ENDED.includes(row.status);
export const owedUnder = (mandate) => (holdsDues(mandate) ? sum(mandate.debits, owedOn) : 0);

/** What still stands of an entry, after its reversals. */
export function leftOf(entry) {
  const reversals = entry.debit.entries.filter(({ reversesId }) => reversesId === entry.paymentId);
  return entry.amountPaise + sum(reversals);
}

export const standingEntries = ({ entries }, sources) =>
  entries.filter((one) => sources.includes(one.source) && !one.reversesId && leftOf(one) > 0);

export function standingOf(world, debit) {
  const { mandate, row, hasFailed, date } = debit;
  if (!holdsDues(mandate) || owedOn(debit) === 0) return null;
  if (hasFailed) return 'overdue';
  if (row.status === 'processing') return 'toCome';
  if (date < indianDay(world.scheduler.now)) return 'overdue';
  if (willBeSkipped(debit)) return 'toBeSkipped';
  const isCollected = !ENDED.includes(mandate.row.status) && !debit.isByHand;
  return isCollected && owedOn(debit) >= LEAST_DEBIT_PAISE ? 'toCome' : 'uncollected';
}

export function balanceOf(world, debits) {
  const owed = (standing) =>
    sum(debits, (debit) => (standingOf(world, debit) === standing ? owedOn(debit) : 0));
  return {
    paidPaise: sum(debits, (debit) => netOf(debit, [...BY_PROVIDER, 'paid_outside'])),
    overduePaise: owed('overdue'),
    toComePaise: owed('toCome'),
    uncollectedPaise: owed('uncollected'),
    waivedPaise:
      sum(debits, (debit) => (holdsDues(debit.mandate) ? netOf(debit, ['waived']) : 0)) +
      owed('toBeSkipped'),
    overpaidPaise: sum(debits, overpaidOn),
  };
}

/** A pause that names its day lets off what falls before it, except bills and arrears. */
export function willBeSkipped({ mandate, row, label }) {
  const { pausedUntil } = mandate;
  if (mandate.row.status !== 'paused' || !pausedUntil || !row.run_date) return false;
  return row.run_date < pausedUntil && !label && !row.counted_overdue;
}

/** The rows of an amount that goes to the oldest dues first. Debits of one day go by id. */
export function oldestFirst(debits, amountPaise, source) {
  const comesLast = (debit) => !holdsDues(debit.mandate) || willBeSkipped(debit);
  const place = (debit) => `${Number(comesLast(debit))}${debit.date}${debit.id}`;
  const dues = debits.filter((debit) => owedOn(debit) > 0);
  const rows = [];
  let leftPaise = amountPaise;
  for (const debit of dues.sort((first, second) => (place(first) < place(second) ? -1 : 1))) {
    if (leftPaise <= 0) break;
    rows.push({ debit, source, amountPaise: Math.min(leftPaise, owedOn(debit)) });
    leftPaise -= owedOn(debit);
  }
  return rows;
}
