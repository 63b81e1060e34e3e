import type { Books } from './books/books';
import type { Charge, Notice, Token, Violation } from './books/records';
import { iso } from './time';

type Dated<Row> = Omit<Row, 'at'> & { at: string };

/** The providers' books, oldest first and without set-up charges. */
export interface Ledger {
  notices: Dated<Pick<Notice, 'mandateRef' | 'amountPaise' | 'billingDate'>>[];
  charges: Dated<Omit<Charge, 'token' | 'noticeId'>>[];
  tokens: { mandateRef: string; token: string; status: Token['status'] }[];
  violations: Dated<Violation>[];
}

export function readLedger({ notices, charges, tokens, violations }: Books): Ledger {
  return {
    notices: notices.all().map(({ mandateRef, amountPaise, billingDate, at }) => ({
      mandateRef,
      amountPaise,
      billingDate,
      at: iso(at),
    })),
    charges: charges.all().map((charge) => ({
      mandateRef: charge.mandateRef,
      paymentRef: charge.paymentRef,
      reference: charge.reference,
      amountPaise: charge.amountPaise,
      status: charge.status,
      at: iso(charge.at),
    })),
    tokens: tokens.all().map(({ mandateRef, id, status }) => ({ mandateRef, token: id, status })),
    violations: violations.all().map((violation) => ({ ...violation, at: iso(violation.at) })),
  };
}
