import { request } from 'undici';
import { z } from 'zod';
import type { Sandbox } from './sandbox';
import { behaviourChangeSchema, testEventSchema } from './script';
import { withoutTrailingSlash } from './settings';

export const CONTROL_PATH = '/control/';

const changesSchema = z.array(z.tuple([z.string(), z.string(), z.unknown()]));

/** Each operation as it is served over HTTP, with its argument checked. */
const OPERATIONS = {
  sendEvent: (sandbox, event) => sandbox.sendEvent(testEventSchema.parse(event)),
  setBehaviour: (sandbox, change) => sandbox.setBehaviour(behaviourChangeSchema.parse(change)),
  adopt: (sandbox, changes) => sandbox.adopt(changesSchema.parse(changes)),
  ledger: (sandbox) => sandbox.ledger(),
  latestMessages: (sandbox) => sandbox.latestMessages(),
  adyenAccountingReport: (sandbox) => sandbox.adyenAccountingReport(),
  adyenReport: (sandbox) => sandbox.adyenReport(),
  link: (sandbox, invoiceId) => sandbox.link(z.string().parse(invoiceId)),
  now: (sandbox) => sandbox.now(),
  setClock: (sandbox, to) => sandbox.setClock(new Date(z.iso.datetime().parse(to))),
  nextDueAt: (sandbox) => sandbox.nextDueAt(),
  settle: (sandbox) => sandbox.settle(),
  retryWebhooks: (sandbox) => sandbox.retryWebhooks(),
} satisfies Partial<Record<keyof Sandbox, (sandbox: Sandbox, argument: unknown) => unknown>>;

type Operation = keyof typeof OPERATIONS;

/** The sandbox's own operations, wherever it runs. */
export type SandboxControl = {
  [Name in Operation]: (
    ...args: Parameters<Sandbox[Name]>
  ) => Promise<Awaited<ReturnType<Sandbox[Name]>>>;
} & {
  /** The time without asking: exact in process, else by the offset that the last answer carried. */
  estimateNow(): Date;
};

const callSchema = z.object({ argument: z.unknown().optional() });

/** Answers one of `remoteControl`'s calls. Throws if it is not one. */
export async function serveControl(sandbox: Sandbox, name: string, body: string): Promise<object> {
  if (!Object.hasOwn(OPERATIONS, name)) throw new Error('There is no such control operation.');
  const { argument } = callSchema.parse(JSON.parse(body));
  const result = await OPERATIONS[name as Operation](sandbox, argument);
  return { result, offsetMs: sandbox.offsetMs() };
}

export function localControl(sandbox: Sandbox): SandboxControl {
  return {
    sendEvent: async (event) => sandbox.sendEvent(event),
    setBehaviour: async (change) => sandbox.setBehaviour(change),
    adopt: async (changes) => sandbox.adopt(changes),
    ledger: async () => sandbox.ledger(),
    latestMessages: async () => sandbox.latestMessages(),
    adyenAccountingReport: async () => sandbox.adyenAccountingReport(),
    adyenReport: async () => sandbox.adyenReport(),
    link: async (invoiceId) => sandbox.link(invoiceId),
    now: async () => sandbox.now(),
    setClock: async (to) => sandbox.setClock(to),
    nextDueAt: async () => sandbox.nextDueAt(),
    settle: () => sandbox.settle(),
    retryWebhooks: async () => sandbox.retryWebhooks(),
    estimateNow: () => sandbox.now(),
  };
}

/** For a sandbox that was started separately. */
export function remoteControl(url: string): SandboxControl {
  const base = withoutTrailingSlash(url) + CONTROL_PATH;
  let offsetMs = 0;

  async function call<Result>(name: Operation, argument?: unknown): Promise<Result> {
    const { statusCode, body } = await request(base + name, {
      method: 'POST',
      body: JSON.stringify({ argument }),
    }).catch((cause: unknown) => {
      throw new Error(`No sandbox answers at ${url}.`, { cause });
    });
    if (statusCode !== 200) {
      throw new Error(`The sandbox at ${url} refused ${name}: ${await body.text()}`);
    }
    const answer = (await body.json()) as { result: Result; offsetMs: number };
    // The offset only grows, so a smaller one is an answer that was overtaken.
    offsetMs = Math.max(offsetMs, answer.offsetMs);
    return answer.result;
  }

  return {
    sendEvent: (event) => call('sendEvent', event),
    setBehaviour: (change) => call('setBehaviour', change),
    adopt: (changes) => call('adopt', changes),
    ledger: () => call('ledger'),
    latestMessages: () => call('latestMessages'),
    adyenAccountingReport: () => call('adyenAccountingReport'),
    adyenReport: () => call('adyenReport'),
    link: (invoiceId) => call('link', invoiceId),
    now: async () => new Date(await call<string>('now')),
    setClock: (to) => call('setClock', to),
    async nextDueAt() {
      const dueAt = await call<string | null>('nextDueAt');
      return dueAt === null ? null : new Date(dueAt);
    },
    settle: () => call('settle'),
    retryWebhooks: () => call('retryWebhooks'),
    estimateNow: () => new Date(Date.now() + offsetMs),
  };
}
