// A sheet's bills tried on their mandate's book, in order, so that each uses up room for the next.
import { addBill, earliestBillDate, labelKey } from '../book/bills';
import type { Book } from '../book/book';
import { latest } from '../calendar';
import { PastLimit, type ProblemCode, refusalOf } from '../problems';
import type { RowValues } from '../schemas/batches';
import { type BillRequest, billRequest } from '../schemas/term-changes';
import type { PlannedRow } from './planned-row';

/** The cell in which the merchant can mend a refusal. Any other is about the mandate. */
const FIELD_OF: Partial<Record<ProblemCode, string>> = {
  label_used: 'label',
  not_variable: 'label',
  period_already_collected: 'label',
  amount_above_maximum: 'amountPaise',
  no_room_in_period: 'amountPaise',
  past_validity: 'date',
};

/** A bill that is overdue already runs as soon as it can. */
function billOf(book: Book, values: RowValues): BillRequest {
  const bill = billRequest.parse(values);
  const earliest = earliestBillDate(book);
  return { ...bill, date: latest(bill.date ?? earliest, earliest) };
}

/** Without a number, only its amount tells a bill from one that is still to be debited. */
export function billKey({ label, amountPaise }: Omit<BillRequest, 'date'>): string {
  return `${label === null ? '' : labelKey(label)} ${amountPaise}`;
}

function billsOn({ mandate, loadedDebits }: Book): Set<string> {
  const bills = loadedDebits.filter(
    ({ billLabel, status }) =>
      billLabel !== null ||
      (mandate.amountType !== 'fixed' && ['scheduled', 'notified', 'processing'].includes(status)),
  );
  return new Set(bills.map(({ billLabel: label, amountPaise }) => billKey({ label, amountPaise })));
}

/** `coming` are the bills that a running import has yet to make. The book is never saved. */
export function placeBills(book: Book, rows: PlannedRow[], coming: RowValues[]): void {
  const tryBill = (bill: BillRequest) => refusalOf(() => addBill(book, { ...bill, id: '' }));
  for (const values of coming) tryBill(billOf(book, values));
  const made = billsOn(book);
  for (const row of rows) {
    const bill = billOf(book, row.values);
    if (made.has(billKey(bill))) {
      row.status = 'exists';
      continue;
    }
    row.values.date = bill.date;
    const refusal = tryBill(bill);
    if (!refusal) continue;
    const { code } = refusal;
    const limits = refusal instanceof PastLimit && refusal.limits;
    row.status = 'problem';
    row.problem = { field: FIELD_OF[code] ?? 'mandateId', code, ...limits };
  }
}
