// Every kind of work that falls due in rows. The collector serves them in this order.
import type { Selectable } from 'kysely';
import type { MandateState } from '../../domain/book/book';
import type { Refund } from '../../domain/book/refunds';
import type { Message } from '../../domain/messages/message';
import { RAILS, type RailName } from '../../domain/vocabulary';
import { batched } from '../actions/batching';
import type { Context, HoldState } from '../actions/context';
import type { StoredRow } from '../db/batches/tables';
import { type DueRows, leaseDueRows } from '../db/books/due-work';
import type { CancellationRow, ProviderEventRow } from '../db/tables';
import { cancelAtProvider } from './cancel-at-provider';
import { createDebitClaimer } from './debit-claimer';
import type { Claimer, InSlot, Lane, LaneName } from './lanes';
import { leaseEnd } from './lease';
import { replayEvents } from './replay-events';
import { type MandateNews, pollMandate, reviewMandates } from './review-mandates';
import { createRowRunner } from './run-batch-rows';
import { createMessenger } from './send-messages';
import { sendRefund } from './send-refund';

export interface Queue extends DueRows {
  lane: LaneName;
  /** Its rows stay due, untouched, while a restore holds collection. */
  waitsOutRestore?: true;
  /** Its work can end by making another row due, which should not wait for the next tick. */
  handsOn?: true;
  /** Called once by each collector. */
  open(context: Context, lane: Lane): Claimer;
}

/** A queue whose rows are leased by moving `due_at` on. Their work must clear it or set it anew. */
function leased<Row>(
  queue: Omit<Queue, 'open'>,
  open: (context: Context, inSlot: InSlot) => (rows: Row[]) => Promise<void>[],
): Queue {
  return {
    ...queue,
    open(context, { inSlot }) {
      const start = open(context, inSlot);
      return async (limit, follow) => {
        const now = context.clock.now();
        const lease = { now, leaseEnd: leaseEnd(context, now), limit };
        const rows = await leaseDueRows<Row>(context.db, queue, lease);
        if (rows.length > 0) start(rows).forEach(follow);
        return rows.length;
      };
    },
  };
}

const storedEvents = leased<ProviderEventRow>(
  { table: 'providerEvents', lane: 'local' },
  (context) => (rows) => [replayEvents(context, rows)],
);

const mandates = (rail: RailName): Queue =>
  leased<MandateState>({ table: 'mandates', rail, lane: rail }, (context, inSlot) => {
    const review = batched<MandateNews>((news) => reviewMandates(context, news));
    return (rows) => rows.map((row) => inSlot(() => pollMandate(context, row)).then(review));
  });

/** Under a hold they are still stepped, and their books start no notice or attempt. */
const debits = (rail: RailName): Queue => ({
  table: 'debits',
  rail,
  lane: rail,
  open: (context, lane) => createDebitClaimer(context, lane, rail),
});

const cancellations = (rail: RailName): Queue =>
  leased<Selectable<CancellationRow>>(
    { table: 'cancellations', rail, lane: rail },
    (context, inSlot) => (rows) => rows.map((row) => inSlot(() => cancelAtProvider(context, row))),
  );

const refunds = (rail: RailName): Queue =>
  leased<Refund>(
    { table: 'refunds', rail, lane: rail, waitsOutRestore: true },
    (context, inSlot) => (rows) => rows.map((row) => inSlot(() => sendRefund(context, row))),
  );

const messages = leased<Message>(
  { table: 'messages', lane: 'sms', waitsOutRestore: true },
  (context, inSlot) => {
    const send = createMessenger(context, inSlot);
    return (rows) => rows.map(send);
  },
);

/** A batch keeps only a few of its rows due, so they need no slots. */
const batchRows = leased<StoredRow>(
  { table: 'batchRows', lane: 'batches', waitsOutRestore: true, handsOn: true },
  ({ providers, ...rest }) => {
    const run = createRowRunner({ ...rest, providers: { ...providers, ...providers.inBatches } });
    return (rows) => rows.map(run);
  },
);

export const QUEUES: readonly Queue[] = [
  storedEvents,
  ...RAILS.map(mandates),
  ...RAILS.map(debits),
  ...RAILS.map(cancellations),
  ...RAILS.map(refunds),
  messages,
  batchRows,
];

/** With a clock in doubt, nothing is known to be due. */
export function runsUnder({ hold }: HoldState, queue: Queue): boolean {
  return hold === null || (hold === 'restore' && !queue.waitsOutRestore);
}
