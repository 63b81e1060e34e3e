import { z } from 'zod';

export const reference = z.string().regex(/^[A-Za-z0-9]{1,80}$/, 'must be letters and digits');

export const shopperFields = {
  merchantAccount: z.string().min(1),
  shopperReference: z.string().regex(/^[A-Za-z0-9]{3,256}$/, 'must be 3 to 256 letters and digits'),
  reference,
};

export const paymentFields = {
  ...shopperFields,
  returnUrl: z.url().max(1024),
  recurringProcessingModel: z.enum(['Subscription', 'UnscheduledCardOnFile']),
};

export const upiType = z.enum(['upi_qr', 'upi_intent']);

export function amountFrom(minPaise: number): z.ZodType<{ currency: 'INR'; value: number }> {
  return z.object({ currency: z.literal('INR'), value: z.int().min(minPaise) });
}

/** Adyen's error for a token that it does not hold. */
export const CONTRACT_NOT_FOUND = { code: '800' };
