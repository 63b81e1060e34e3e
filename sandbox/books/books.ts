import { join } from 'node:path';
import type { Behaviour } from '../script';
import { DAY_MS } from '../time';
import { Archive } from './archive';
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

/** The least that Adyen promises of an idempotency key. */
export const KEY_LIFE_MS = 7 * DAY_MS;

/** These tables do not grow with history, and stay in memory. The rest go to the archive. */
const PRESENT = ['clock', 'behaviour', 'jobs', 'adyenAnswers'];
/** The key of a row in these is its place in the table. */
const NUMBERED = ['messages', 'chargebacks', 'violations'];
/** Stands in the journal for a table's name, before how many of its rows the archive holds. */
const FILED = 'filed';

function createTables(record: (change: Change) => void, archive: Archive | undefined) {
  const byName = new Map<string, Table<unknown>>();
  function table<Row>(name: string, groupsOf?: (row: Row) => string[]): Table<Row> {
    const created = new Table<Row>({
      name,
      onChange: (key, row) => record([name, key, row]),
      groupsOf,
      archive: PRESENT.includes(name) ? undefined : archive,
    });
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
  /** Takes on the history that other books made, but not their clock, script or owed work. */
  adopt(changes: Change[]): void;
  close(): void;
};

/** Without a directory the books live in memory alone. */
export function openBooks(journalDir?: string, onChange?: (change: Change) => void): Books {
  let changes: Change[] = [];
  let isClosed = false;
  const archive = journalDir ? new Archive(join(journalDir, 'archive')) : undefined;
  const { tables, byName } = createTables((change) => changes.push(change), archive);
  const history = new Map([...byName].filter(([name]) => !PRESENT.includes(name)));
  const journal = journalDir ? openJournal(journalDir, replay) : null;

  function replay([name, key, row]: Change): void {
    if (name === FILED) byName.get(key)?.markFiled(row as number);
    else byName.get(name)?.restore(key, row);
  }

  function forgetOldAnswers(): void {
    const answers = tables.adyenAnswers.held();
    const newest = answers.reduce((latest, [, { at }]) => Math.max(latest, at), 0);
    for (const [key, { at }] of answers) {
      if (newest - at >= KEY_LIFE_MS) tables.adyenAnswers.restore(key, null);
    }
  }

  /** Until the journal is replaced it holds all that is being filed, so a death loses nothing. */
  function fileHistory(): void {
    if (!archive || !journal?.isLong()) return;
    archive.add([...history.values()].flatMap((table) => table.entries()));
    forgetOldAnswers();
    const counts = [...history].map(([name, { size }]): Change => [FILED, name, size]);
    const present = PRESENT.flatMap(
      (name) =>
        byName
          .get(name)
          ?.held()
          .map(([key, row]): Change => [name, key, row]) ?? [],
    );
    journal.replace([...counts, ...present]);
    counts.forEach(replay);
  }

  fileHistory();
  return {
    ...tables,
    transact(operation) {
      if (isClosed) throw new Error('The sandbox is closed.');
      fileHistory();
      try {
        return operation();
      } finally {
        if (changes.length > 0) journal?.append(changes);
        if (onChange) changes.forEach((change) => onChange(change));
        changes = [];
      }
    },
    adopt(made) {
      for (const [name, key, row] of made) {
        const table = history.get(name);
        table?.put(NUMBERED.includes(name) ? String(table.size) : key, row);
      }
    },
    close() {
      if (!isClosed) journal?.close();
      isClosed = true;
    },
  };
}
