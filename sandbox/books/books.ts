import type { Behaviour } from '../script';
import { type Change, openJournal } from './journal';
import type {
  AdyenAnswer,
  AdyenResource,
  Charge,
  Chargeback,
  Invoice,
  Job,
  LinkPayment,
  Message,
  Notice,
  Order,
  RazorpayAccount,
  RazorpayPayment,
  Refund,
  SetupRequest,
  Token,
  Violation,
  Webhook,
} from './records';
import { Table } from './table';

/** The name of a group that several values make up. */
export function groupName(...parts: (string | number | null | undefined)[]): string {
  return parts.join('/');
}

function createTables(record: (change: Change) => void) {
  const byName = new Map<string, Pick<Table<never>, 'restore'>>();
  function table<Row>(name: string, groupsOf?: (row: Row) => string[]): Table<Row> {
    const created = new Table<Row>((key, row) => record([name, key, row]), groupsOf);
    byName.set(name, created);
    return created;
  }
  const byReceipt = (row: Invoice | Order): string[] => [groupName(row.account, row.receipt)];

  const tables = {
    clock: table<number>('clock'),
    behaviour: table<Behaviour>('behaviour'),
    jobs: table<Job>('jobs'),
    sentEvents: table<Webhook[]>('sentEvents'),
    violations: table<Violation>('violations'),
    tokens: table<Token>('tokens', ({ mandateRef, customerId }) =>
      customerId ? [mandateRef, customerId] : [mandateRef],
    ),
    notices: table<Notice>('notices', (notice) => [
      notice.token
        ? groupName(notice.token, Number(notice.sequence))
        : groupName(notice.mandateRef, notice.billingDate, notice.amountPaise),
    ]),
    charges: table<Charge>('charges', (charge) => [charge.noticeId]),
    linkPayments: table<LinkPayment>('linkPayments', (payment) => [payment.mandateRef]),
    refunds: table<Refund>('refunds', (refund) => [refund.paymentRef]),
    refundKeys: table<{ body: string; refundId: string }>('refundKeys'),
    chargebacks: table<Chargeback>('chargebacks'),
    messages: table<Message>('messages'),
    setupRequests: table<SetupRequest>('setupRequests', (request) => [request.shopperReference]),
    adyenResources: table<AdyenResource>('adyenResources'),
    adyenAnswers: table<AdyenAnswer>('adyenAnswers'),
    razorpayAccounts: table<RazorpayAccount>('razorpayAccounts'),
    customerIds: table<string>('customerIds'),
    invoices: table<Invoice>('invoices', byReceipt),
    orders: table<Order>('orders', byReceipt),
    payments: table<RazorpayPayment>('payments', (payment) => [payment.orderId, payment.account]),
  };
  return { tables, byName };
}

export type Books = ReturnType<typeof createTables>['tables'] & {
  /** Every change is made inside this. All of an operation's are on disk before it returns. */
  transact<Result>(operation: () => Result): Result;
  close(): void;
};

/** Without a directory the books live in memory alone. */
export function openBooks(journalDir?: string, onChange?: (change: Change) => void): Books {
  let changes: Change[] = [];
  let isClosed = false;
  const { tables, byName } = createTables((change) => changes.push(change));
  const journal = journalDir
    ? openJournal(journalDir, ([name, key, row]) => byName.get(name)?.restore(key, row as never))
    : null;

  return {
    ...tables,
    transact(operation) {
      if (isClosed) throw new Error('The sandbox is closed.');
      try {
        return operation();
      } finally {
        if (changes.length > 0) journal?.append(changes);
        if (onChange) changes.forEach((change) => onChange(change));
        changes = [];
      }
    },
    close() {
      if (!isClosed) journal?.close();
      isClosed = true;
    },
  };
}
