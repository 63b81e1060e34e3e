import { randomInt } from 'node:crypto';
import { accountingReport, receivedPaymentsReport } from './adyen/report';
import { openBooks } from './books/books';
import type { Change } from './books/journal';
import { Courier, type Deliver } from './courier';
import { performTask, sendEvent } from './events';
import { latestMessages, type Ledger, type ListedMessage, readLedger } from './ledger';
import type { Answer, SandboxRequest } from './protocol';
import { type LinkSummary, summariseLink } from './razorpay/registration';
import { route } from './router';
import type { Behaviour, BehaviourChange, SentEvent, TestEvent } from './script';
import { withoutTrailingSlash } from './settings';
import { World } from './world';

export interface SandboxOptions {
  /** Where the server is: webhooks and approval links lead there. */
  publicUrl: string;
  deliver: Deliver;
  journalDir?: string;
  /** Like `Date.now`. */
  realNow?: () => number;
  /** Like `Math.random`. */
  random?: () => number;
  /** Hears of each row written to the books, once its operation is over. */
  onChange?: (change: Change) => void;
}

/** Adyen, Razorpay and MSG91, with no socket or timer. Webhooks leave only during `settle`. */
export interface Sandbox {
  handle(request: SandboxRequest): Promise<Answer>;
  /** Null if no provider knows the reference. */
  sendEvent(event: TestEvent): SentEvent | null;
  /** Fields left out keep their values. */
  setBehaviour(change: BehaviourChange): Behaviour;
  /** Takes on the history that another sandbox reported to its `onChange`. */
  adopt(changes: Change[]): void;
  ledger(): Ledger;
  latestMessages(): ListedMessage[];
  /** As CSV. */
  adyenReport(): string;
  adyenAccountingReport(): string;
  /** What the bank's page shows for an eNACH link. */
  link(invoiceId: string): LinkSummary | null;
  now(): Date;
  /** How far the clock is ahead of real time. */
  offsetMs(): number;
  /** Jumps forward, doing no work. An earlier time changes nothing. */
  setClock(to: Date): void;
  nextDueAt(): Date | null;
  /** Does all due work. Returns a running count of acknowledged webhooks, to tell when it is quiet. */
  settle(): Promise<number>;
  /** Makes due now the webhooks that are waiting out a back-off. */
  retryWebhooks(): void;
  close(): void;
}

const RANDOM_STEPS = 2 ** 32;

export function createSandbox({
  publicUrl,
  deliver,
  journalDir,
  onChange,
  realNow = Date.now,
  random = () => randomInt(RANDOM_STEPS) / RANDOM_STEPS,
}: SandboxOptions): Sandbox {
  const books = openBooks(journalDir, onChange);
  const world = new World(books, withoutTrailingSlash(publicUrl), realNow, random);
  const courier = new Courier(world, deliver, (task, at) => {
    world.send(performTask(world, task, at));
  });

  return {
    handle: async (request) => books.transact(() => route(world, request)),
    sendEvent: (event) => books.transact(() => sendEvent(world, event)),
    setBehaviour(change) {
      const given = Object.entries(change).filter(([, value]) => value !== undefined);
      if (given.length === 0) return world.behaviour;
      const behaviour = { ...world.behaviour, ...Object.fromEntries(given) };
      return books.transact(() => books.behaviour.put('current', behaviour));
    },
    adopt: (changes) => books.transact(() => books.adopt(changes)),
    ledger: () => readLedger(books),
    latestMessages: () => latestMessages(books),
    adyenAccountingReport: () => accountingReport(world),
    adyenReport: () => receivedPaymentsReport(world),
    link: (invoiceId) => summariseLink(world, invoiceId),
    now: () => new Date(world.now()),
    offsetMs: () => world.offsetMs,
    setClock: (to) => books.transact(() => world.advanceTo(to.getTime())),
    nextDueAt() {
      const dueAt = world.agenda.nextDueAt();
      return dueAt === null ? null : new Date(dueAt);
    },
    settle: () => courier.settle(),
    retryWebhooks: () => books.transact(() => courier.retryNow()),
    close() {
      courier.stop();
      books.close();
    },
  };
}
