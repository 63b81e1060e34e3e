import {
  addDays,
  HOUR_MS,
  later,
  DAY_MS,
  dayOf,
  startOfDay,
  msIntoDay,
} from '../../domain/calendar';
import { addMonths } from '../../domain/schedule';
import type { Business, Config } from '../../domain/schemas/accounts';
import type { Mandate, Page } from '../../domain/schemas/records';
import { request } from './api/request';
import { useRecord } from './cache/use-record';
import { API_ADDRESS } from './device/api-address';

export type PayerEvent = 'authorised' | 'declined' | 'approval_failed' | 'revoked';

export const CLOCK_MOVES = ['day', 'next_debit', 'month', 'year'] as const;
export type ClockMove = (typeof CLOCK_MOVES)[number];

export const DEBIT_OUTCOMES = ['succeed', 'fail'] as const;
export type DebitOutcome = (typeof DEBIT_OUTCOMES)[number];

/** A year of debits is collected before the clock's answer comes. */
const SANDBOX_TIMEOUT_MS = HOUR_MS / 6;
/** Late enough for a debit of that day to have run, whenever its notice went out. */
const LATE_EVENING_MS = 23.5 * HOUR_MS;

function tell<Answer>(route: string, body: object): Promise<Answer> {
  return request(`/test/${route}`, { method: 'POST', body, timeoutMs: SANDBOX_TIMEOUT_MS });
}

export function decideKyc(business: Business, approved: boolean): Promise<unknown> {
  const type = approved ? 'kyc_approved' : 'kyc_rejected';
  return tell('events', { type, providerRef: business.providerMerchantId });
}

/** Applies with sample details where the merchant has not applied, and approves. */
export async function approveEnach(business: Business): Promise<void> {
  const { enachMerchantId } =
    business.enachStatus === 'pending' ? business : await tell<Business>('enach', {});
  await tell('events', { type: 'enach_approved', providerRef: enachMerchantId });
}

export function fillWithSample(): Promise<unknown> {
  return tell('sample', {});
}

export function playPayer(mandate: Mandate, type: PayerEvent): Promise<unknown> {
  return tell('events', { type, providerRef: mandate.providerMandateRef });
}

/** Taps Pay now on the payer's page, and pays the request that it opens. */
export async function payByLink({ authUrl, providerMandateRef }: Mandate): Promise<void> {
  await fetch(`${API_ADDRESS}${new URL(authUrl ?? '').pathname}/pay`, { method: 'POST' });
  await tell('events', { type: 'paid_by_link', providerRef: providerMandateRef });
}

export function useDebitOutcome(): string | undefined {
  return useRecord<{ debits: string }>('/test/provider').data?.debits;
}

export type PayerText = Record<'id' | 'to' | 'text' | 'at', string>;

export function usePayerTexts(): PayerText[] | undefined {
  return useRecord<{ messages: PayerText[] }>('/test/messages').data?.messages;
}

export function setDebitOutcome(debits: DebitOutcome): Promise<unknown> {
  return tell('provider', { debits });
}

async function targetOf(move: ClockMove, now: Date): Promise<Date | null> {
  if (move === 'day') return later(now, DAY_MS);
  if (move !== 'next_debit') {
    return later(startOfDay(addMonths(dayOf(now), move === 'year' ? 12 : 1)), msIntoDay(now));
  }
  const query = { status: 'active', limit: 1 };
  const day = (await request<Page<Mandate>>('/mandates', { query })).items[0]?.nextDebitDate;
  if (!day) return null;
  const evening = later(startOfDay(day), LATE_EVENING_MS);
  return evening > now ? evening : startOfDay(addDays(dayOf(now), 1));
}

/** False where there is no next debit to move to. */
export async function moveClock(move: ClockMove): Promise<boolean> {
  const to = await targetOf(move, new Date((await request<Config>('/config')).now));
  if (to) await tell('clock', { to });
  return to !== null;
}
