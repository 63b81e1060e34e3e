import * as z from 'zod/mini';
import { type PaymentRequest, paymentRequest } from '../../../domain/schemas/payment-requests';
import type { PaymentMethod } from '../../../domain/vocabulary';
import { fromRupees } from './typed-amount';

interface PaymentForm {
  amountPaise: string;
  method: PaymentMethod;
  /** Blank for today. */
  receivedOn?: string | null;
  note?: string | null;
}

type Checked = Omit<PaymentRequest, 'mandateId' | 'debitId'>;

export function typedPayment(payablePaise: number): z.ZodMiniType<Checked, PaymentForm> {
  return z.extend(z.omit(paymentRequest, { mandateId: true, debitId: true }), {
    amountPaise: fromRupees(paymentRequest.shape.amountPaise).check(
      z.refine((paise) => paise <= payablePaise, 'exceeds_outstanding'),
    ),
  });
}
