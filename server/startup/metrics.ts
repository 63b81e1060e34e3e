import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { dayOf, later, MINUTE_MS } from '../../domain/calendar';
import { RAILS } from '../../domain/vocabulary';
import type { Context } from '../actions/context';
import { DEBIT_DUE } from '../db/books/due-work';
import type { AnsweredRequest } from '../http/api';
import { listen } from './listener';
import type { OnClose } from './parts';
import type { SetbackWatch } from './setbacks';

/** Work that has waited this long is late, and not merely queued. */
const OVERDUE_AFTER_MS = 5 * MINUTE_MS;

export interface Metrics {
  url: string;
  onAnswered(request: AnsweredRequest): void;
}

function countFromDatabase({ db, clock, watch }: Context, registry: Registry): void {
  const count = db.fn.countAll<number>().as('count');
  type Query = { executeTakeFirstOrThrow(): Promise<{ count: number }> };
  const gauge = (name: string, help: string, query: () => Query): Gauge =>
    new Gauge({
      name: `upi_autopay_${name}`,
      help,
      registers: [registry],
      async collect() {
        this.set((await query().executeTakeFirstOrThrow()).count);
      },
    });

  gauge('overdue_debits', 'Debits whose next step is over five minutes late', () =>
    db
      .selectFrom('debits')
      .select(count)
      .where('mandateRail', 'in', RAILS)
      .where(DEBIT_DUE, '<', later(clock.now(), -OVERDUE_AFTER_MS)),
  );
  gauge('unsent_debits', 'Debits that are to run today and have not been sent', () =>
    db
      .selectFrom('debits')
      .select(count)
      .where('runDate', '=', dayOf(clock.now()))
      .where('status', '=', 'notified'),
  );
  gauge('collection_held', '1 while this process collects nothing: see its log', () => ({
    executeTakeFirstOrThrow: async () => ({ count: (await watch.check()).hold ? 1 : 0 }),
  }));
  gauge('unknown_debits', 'Debits that the provider may or may not have taken', () =>
    db
      .selectFrom('debits')
      .innerJoin('attempts', 'attempts.debitId', 'debits.id')
      .select(count)
      .where('debits.runDate', 'is not', null)
      .where('debits.status', '=', 'processing')
      .where('attempts.state', '=', 'unknown'),
  );
  gauge('open_cases', 'Cases that wait for the operator', () =>
    db.selectFrom('cases').select(count).where('settledAt', 'is', null),
  );
  gauge('waiting_events', 'Provider events that are stored but not yet applied', () =>
    db.selectFrom('providerEvents').select(count).where('processed', '=', false),
  );
}

function countSetbacks(setbacks: SetbackWatch, registry: Registry): Counter {
  return new Counter({
    name: 'upi_autopay_provider_setbacks_total',
    help: "This process's calls that did not work",
    labelNames: ['provider', 'kind'],
    registers: [registry],
    collect() {
      this.reset();
      for (const { provider, kind, count } of setbacks.counts())
        this.inc({ provider, kind }, count);
    },
  });
}

/** Serves /metrics on a port of its own. */
export async function serveMetrics(
  context: Context,
  setbacks: SetbackWatch,
  address: { host: string; port: number },
  onClose: OnClose,
): Promise<Metrics> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  countFromDatabase(context, registry);
  countSetbacks(setbacks, registry);
  const durations = new Histogram({
    name: 'upi_autopay_request_duration_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  const listener = await listen(address, 'METRICS_HOST and METRICS_PORT');
  onClose(() => listener.close(0));
  listener.serve(async (request, response) => {
    if (request.url !== '/metrics') return response.writeHead(404).end();
    try {
      const text = await registry.metrics();
      return response.writeHead(200, { 'content-type': registry.contentType }).end(text);
    } catch (err) {
      context.log.error({ err }, 'The metrics could not be read');
      return response.writeHead(503).end();
    }
  });

  return {
    url: `${listener.url}/metrics`,
    onAnswered: ({ ms, ...labels }) => durations.observe(labels, ms / 1000),
  };
}
