import { type Day, dayOf } from '../../../domain/calendar';
import type {
  PaymentPreview,
  PaymentRequest,
  WriteOffScope,
} from '../../../domain/schemas/payment-requests';
import type { Payment } from '../../../domain/schemas/payments';
import { MAX_PAGE_SIZE } from '../../../domain/paging';
import type { Mandate, Page } from '../../../domain/schemas/records';
import { request } from '../api/request';
import { write } from '../api/write';
import { keepRecord } from '../cache/query-client';
import { type List, useList } from '../cache/use-list';
import { type Loaded, useRecord } from '../cache/use-record';

/** Whose dues a payment goes to: all of a customer's, or one mandate's or debit's. */
export interface PaymentTarget {
  customerId: string;
  mandateId?: string;
  debitId?: string;
}

export const paymentsPath = (customerId: string): string => `/customers/${customerId}/payments`;
const previewPath = (customerId: string): string => `${paymentsPath(customerId)}/preview`;

export function usePayments(customerId: string, debitId?: string): List<Payment> {
  return useList(paymentsPath(customerId), { query: { debitId } });
}

export function usePayableDues(target: PaymentTarget): Loaded<PaymentPreview> {
  const { customerId, mandateId = '', debitId = '' } = target;
  const path = `${previewPath(customerId)}?${new URLSearchParams({ mandateId, debitId })}`;
  return useRecord(path, { fresh: true });
}

export function readPayableDues(
  { customerId, ...choice }: PaymentTarget,
  amountPaise?: number,
): Promise<PaymentPreview> {
  return request(previewPath(customerId), { query: { ...choice, amountPaise } });
}

/** Undo would bring back the dues, but not the mandate. */
export async function completesIfWaived(
  { customerId, ...choice }: PaymentTarget,
  writeOff: WriteOffScope,
): Promise<boolean> {
  const query = { ...choice, writeOff };
  return (await request<PaymentPreview>(previewPath(customerId), { query })).completesMandates > 0;
}

async function readLatestPayments(customerId: string): Promise<Payment[]> {
  const query = { limit: MAX_PAGE_SIZE };
  return (await request<Page<Payment>>(paymentsPath(customerId), { query })).items;
}

/** Money that came, and that nothing has taken back. */
export function hasReceipt({ kind, reversed }: Payment): boolean {
  return !reversed && (kind === 'autopay' || kind === 'pay_link' || kind === 'paid_outside');
}

/** A receipt says what is left, and a saved row may be older than the last payment. */
export function usePayment(known: Payment): Payment {
  return useRecord(`/payments/${known.id}`, { fromCache: () => known }).data ?? known;
}

interface Recording {
  today: Day | undefined;
  /** Asks whether this is more money, and not the earlier payment entered again. */
  isAnother: (earlier: Payment) => Promise<boolean>;
}

/**
 * Only the merchant can tell a second, equal payment from the repeat of one whose answer was lost.
 * Null where they say that it is the same one.
 */
export async function recordPayment(
  customerId: string,
  body: PaymentRequest,
  { today, isAnother }: Recording,
): Promise<Payment | null> {
  const known = await readLatestPayments(customerId);
  const twin = known.find(
    ({ kind, reversed, amountPaise, recordedAt }) =>
      kind === 'paid_outside' &&
      !reversed &&
      amountPaise === body.amountPaise &&
      dayOf(new Date(recordedAt)) === today,
  );
  if (twin && !(await isAnother(twin))) return null;

  const answer = await write<Payment>(paymentsPath(customerId), { body });
  // An unanswered write had left its key, so that one was answered and nothing was recorded.
  const earlier = known.find(({ id }) => id === answer.id);
  if (!earlier) return answer;
  if (!twin && !earlier.reversed && !(await isAnother(earlier))) return null;
  return write<Payment>(paymentsPath(customerId), { body });
}

export async function reversePayment(id: string, action: 'undo' | 'refund'): Promise<Payment> {
  return keepRecord(`/payments/${id}`, await write<Payment>(`/payments/${id}/${action}`));
}

/** A write-off is answered with its mandate, so its entry is found among the customer's. */
export async function undoWriteOff({ id, customerId }: Mandate): Promise<void> {
  const entry = (await readLatestPayments(customerId)).find(
    ({ kind, reason, covers }) =>
      kind === 'waived' && reason === 'written_off' && covers[0]?.mandateId === id,
  );
  await reversePayment(entry!.id, 'undo');
}
