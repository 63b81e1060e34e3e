import { useState, useSyncExternalStore } from 'react';
import { HOUR_MS } from '../../../domain/calendar';
import type { Business, EnachTerms, Feedback } from '../../../domain/schemas/accounts';
import type { BusinessEdit } from '../../../domain/schemas/edits';
import type {
  BusinessRequest,
  EnachRequest,
  FeedbackRequest,
} from '../../../domain/schemas/requests';
import { isRefusal } from '../api/errors';
import { request } from '../api/request';
import { write } from '../api/write';
import { keepRecord, queryClient, recordKey, watchCache } from '../cache/query-client';
import { type Loaded, useRecord } from '../cache/use-record';
import { keepOwner } from '../session/owner';
import { onSignOut } from '../session/token';

const PATH = '/business';
const REVIEW_POLL_MS = 8000;

async function readBusiness(): Promise<Business | null> {
  try {
    const business = await request<Business>(PATH);
    // A sign-in that release 1 stored does not say whose it is.
    void keepOwner(business.ownerMobile);
    return business;
  } catch (error) {
    if (isRefusal(error, 'not_found')) return null;
    throw error;
  }
}

export function prefetchBusiness(): Promise<void> {
  return queryClient.prefetchQuery({ queryKey: recordKey(PATH), queryFn: readBusiness });
}

/** Null until the business is set up. */
export function useBusiness(): Loaded<Business | null> {
  return useRecord(PATH, {
    read: readBusiness,
    pollMs: (business) =>
      (business?.status === 'kyc_pending' || business?.enachStatus === 'pending') && REVIEW_POLL_MS,
  });
}

/** Asks the server nothing, so it can be used before sign-in. */
export function useNeedsSetUp(): boolean {
  return useSyncExternalStore(watchCache, () => queryClient.getQueryData(recordKey(PATH)) === null);
}

/** For the pages behind the set-up gate. */
export function useOwnBusiness(): Business {
  const { data } = useBusiness();
  // Sign-out empties the cache a moment before these pages unmount.
  const [first] = useState(data as Business);
  return data ?? first;
}

let typedAccount: string | undefined;
onSignOut(() => (typedAccount = undefined));

/** The account number as typed since the app was opened. Neither phone nor server stores it. */
export function accountTypedEarlier(): string | undefined {
  return typedAccount;
}

export async function createBusiness(body: BusinessRequest): Promise<Business> {
  typedAccount = body.bankAccount;
  return keepRecord(PATH, await write<Business>(PATH, { body }));
}

export async function changeBusiness(body: BusinessEdit): Promise<Business> {
  typedAccount = body.bankAccount ?? typedAccount;
  return keepRecord(PATH, await write<Business>(PATH, { method: 'PUT', body }));
}

/** Each read is a call to Razorpay, and the pages seldom move. */
export function useEnachTerms(): Loaded<EnachTerms> {
  return useRecord<EnachTerms>(`${PATH}/enach/terms`, { pollMs: (terms) => !!terms && HOUR_MS });
}

export async function turnOnEnach(body: EnachRequest): Promise<Business> {
  return keepRecord(PATH, await write<Business>(`${PATH}/enach`, { body }));
}

export function sendFeedback(body: FeedbackRequest): Promise<Feedback> {
  return write('/feedback', { body });
}
