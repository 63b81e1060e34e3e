// What both rails ask of a debit, and how the script decides one.
import type { Charge, Notice, Token } from './books/records';
import type { PaymentResult } from './failures';
import { enforce } from './protocol';
import type { Behaviour } from './script';
import { DAY_MS, HOUR_MS, indianDay, iso } from './time';
import type { World } from './world';

export const MIN_DEBIT_PAISE = 100;
export const NOTICE_LEAD_MS = DAY_MS;

export function isLive(token: Token): boolean {
  return token.status === 'active' || token.status === 'pending';
}

export function enforceTerms(token: Token, amountPaise: number, debitAt: number): void {
  const { mandateRef, capPaise } = token;
  enforce(
    amountPaise <= capPaise,
    'above_cap',
    `${amountPaise} paise is above the ${capPaise} that ${mandateRef} allows.`,
  );
  enforce(debitAt <= token.endsAt, 'past_end_date', `${mandateRef} ends at ${iso(token.endsAt)}.`);
}

export function enforceNotice(notice: Notice, amountPaise: number, now: number): void {
  const subject = `The notice for ${notice.mandateRef}`;
  enforce(
    notice.amountPaise === amountPaise,
    'notice_amount',
    `${subject} named ${notice.amountPaise} paise, not ${amountPaise}.`,
  );
  enforce(
    notice.billingDate === indianDay(now),
    'notice_date',
    `${subject} named ${notice.billingDate}, not ${indianDay(now)}.`,
  );
  enforce(
    now - notice.at >= NOTICE_LEAD_MS,
    'notice_lead',
    `${subject} went at ${iso(notice.at)}, less than 24 hours ago.`,
  );
}

/** Null while the debit is held for an event to decide. */
export function scriptedResult({ debits, failureReason }: Behaviour): PaymentResult | null {
  if (debits === 'hold') return null;
  return debits === 'fail' ? failureReason : 'succeeded';
}

export function resultWebhookDelayMs({ debits }: Behaviour): number {
  return debits === 'drop_reply' ? HOUR_MS : 0;
}

export function openCharge(world: World, charge: Omit<Charge, 'status' | 'at'>): Charge {
  const opened = { ...charge, status: 'pending' as const, at: world.now() };
  return world.books.charges.put(charge.paymentRef, opened);
}

/** Money once collected stays collected, whatever is said later. */
export function bookResult(world: World, charge: Charge, result: PaymentResult): void {
  if (charge.status === 'succeeded') return;
  world.books.charges.update(
    charge.paymentRef,
    result === 'succeeded' ? { status: result } : { status: 'failed', failure: result },
  );
}
