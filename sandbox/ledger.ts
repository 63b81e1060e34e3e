import type { Books } from './books/books';
import type { Charge, Message, Notice, Taken, Token, Violation } from './books/records';
import type { Table } from './books/table';
import { iso } from './time';

type Dated<Row> = Omit<Row, 'at'> & { at: string };

/** The providers' books, oldest first and without set-up charges. */
export interface Ledger {
  notices: Dated<Pick<Notice, 'mandateRef' | 'amountPaise' | 'billingDate'>>[];
  charges: Dated<Omit<Charge, 'token' | 'noticeId' | 'failure'>>[];
  linkPayments: Dated<Taken>[];
  refunds: Dated<Taken>[];
  chargebacks: (Dated<Omit<Taken, 'status'>> & { wonAt?: string })[];
  /** Every SMS but sign-in codes. */
  messages: Dated<Message>[];
  tokens: { mandateRef: string; token: string; status: Token['status'] }[];
  violations: Dated<Violation>[];
}

const dated = <Row extends { at: number }>(row: Row): Dated<Row> => ({ ...row, at: iso(row.at) });

function moneyRow(row: Taken & { at: number }): Dated<Taken> {
  const { mandateRef, paymentRef, amountPaise, status, at } = row;
  return dated({ mandateRef, paymentRef, amountPaise, status, at });
}

export type ListedMessage = Dated<Message> & { id: string };

const MESSAGES_LISTED = 20;

/** Newest first. A message's key is its place in the order of sending. */
export function latestMessages({ messages }: Books): ListedMessage[] {
  const length = Math.min(MESSAGES_LISTED, messages.size);
  return Array.from({ length }, (_, back) => {
    const id = String(messages.size - 1 - back);
    return { id, ...dated(messages.require(id)) };
  });
}

/** A sample shop's past joins the books after rows that are younger. */
function byTime<Row extends { at: number }>(table: Table<Row>): Row[] {
  return table.all().sort((a, b) => a.at - b.at);
}

export function readLedger(books: Books): Ledger {
  const { notices, charges, refunds, chargebacks, messages, tokens, violations } = books;
  return {
    notices: byTime(notices).map(({ mandateRef, amountPaise, billingDate, at }) => ({
      mandateRef,
      amountPaise,
      billingDate,
      at: iso(at),
    })),
    charges: byTime(charges).map((charge) => ({
      ...moneyRow(charge),
      reference: charge.reference,
    })),
    linkPayments: byTime(books.linkPayments).map(moneyRow),
    refunds: byTime(refunds).map(moneyRow),
    chargebacks: byTime(chargebacks).map(({ paymentRef, mandateRef, amountPaise, at, wonAt }) => ({
      ...dated({ paymentRef, mandateRef, amountPaise, at }),
      ...(wonAt === undefined ? {} : { wonAt: iso(wonAt) }),
    })),
    messages: byTime(messages).map(dated),
    tokens: byTime(tokens).map(({ mandateRef, id, status }) => ({ mandateRef, token: id, status })),
    violations: byTime(violations).map(dated),
  };
}
