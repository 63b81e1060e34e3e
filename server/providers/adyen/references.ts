// Adyen's standard signature covers `merchantReference` and nothing else of ours, so each
// reference says by itself what it is for.

export const shopperReferenceOf = (mandateId: string): string => `M${mandateId}`;

export const isOurShopper = (reference: string): boolean => /^M[A-Za-z0-9]+$/.test(reference);

export const setUpReference = (mandateId: string, requestId: string): string =>
  `S${mandateId}${requestId}`;

/** The request that Send makes only to try the terms. No payer ever sees it. */
export const trialRequestId = (requestId: string): string => `${requestId}Trial`;

export const isTrial = (reference: string): boolean => reference.endsWith('Trial');

/** The shopper reference of the mandate that a set-up was for. */
export function mandateOfSetUp(reference: string): string | null {
  const mandateId = /^S([A-Za-z0-9]{20})/.exec(reference)?.[1];
  return mandateId ? shopperReferenceOf(mandateId) : null;
}

export const isAttemptRef = (reference: string): boolean =>
  /^D[A-Za-z0-9]+[AN]\d+$/.test(reference);

export const payReference = (payRequestId: string): string => `P${payRequestId}`;

export const payRequestIdOf = (reference: string): string | undefined =>
  /^P([A-Za-z0-9]{20,})$/.exec(reference)?.[1];

export const refundReference = (refundId: string): string => `R${refundId}`;

export const refundIdOf = (reference: string): string | undefined =>
  /^R([A-Za-z0-9]{10,})$/.exec(reference)?.[1];

export const noticeReference = (attemptRef: string): string => `N${attemptRef}`;

/** Adyen takes 2 to 999, each once. */
export const sequenceNumber = (noticeNo: number): string => String(noticeNo + 1);
