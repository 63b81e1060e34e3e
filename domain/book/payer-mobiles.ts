import type { Book } from './book';

/**
 * Where a notice by SMS goes: the customer's current mobile first. The first one after a change
 * goes to the old number too, so that an edit cannot hide a debit from its payer.
 */
export function noticeMobiles({ customerMobile, mandate }: Book): [string, ...string[]] {
  const lastTold = mandate.noticedMobile ?? mandate.payer?.mobile ?? customerMobile;
  return lastTold === customerMobile ? [customerMobile] : [customerMobile, lastTold];
}

/** Only for a notice that was accepted: until one is, the old number has not been told. */
export function keepNoticedMobile({ mandate }: Book, [current, old]: string[] = []): void {
  if (old) mandate.noticedMobile = current;
}
