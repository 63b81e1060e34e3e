// Plays the sample shop's months on providers of their own, whose clock starts in the past.
import type { Change } from '../books/journal';
import type { SandboxControl } from '../control';
import type { Deliver } from '../courier';
import { asResult, type CallResult } from '../network';
import type { SandboxRequest } from '../protocol';
import { createSandbox, type Sandbox } from '../sandbox';
import { DAY_MS, HOUR_MS, indianDay, startOfIndianDay } from '../time';
import { SAMPLE_PAYERS, type SamplePayer } from './payers';

interface Sale {
  customerId: string;
  mandateId: string;
  mandateRef: string;
}

/** The server's side: the merchant's taps, and the collector's work on these sales alone. */
interface Shop {
  sell(sale: Pick<SamplePayer, 'name' | 'mobile' | 'terms'>, startDate: string): Promise<Sale>;
  textLink(sale: Sale): Promise<void>;
  takeCash(sale: Sale, amountPaise: number): Promise<void>;
  openPayNow(sale: Sale): Promise<void>;
  nextDueAt(): Promise<Date | null>;
  collect(): Promise<void>;
  receive: Deliver;
}

interface Stage {
  publicUrl: string;
  openShop(providers: {
    now(): Date;
    transport(request: SandboxRequest): Promise<CallResult>;
  }): Shop;
}

interface Step {
  at: number;
  act(): Promise<unknown>;
}

const DAYS_TO_FIRST_DEBIT = 4;
const SHOP_HOUR_MS = 14 * HOUR_MS;

function stepsOf(
  payer: SamplePayer,
  { shop, past, now, sales }: { shop: Shop; past: Sandbox; now: number; sales: Sales },
): Step[] {
  const { firstDebitDaysAgo, paysCash, paysByLinkDaysAgo } = payer;
  const ago = (days: number): number => startOfIndianDay(indianDay(now)) - days * DAY_MS;
  let sale: Sale;

  async function sell(): Promise<void> {
    sale = await shop.sell(payer, indianDay(ago(firstDebitDaysAgo ?? -DAYS_TO_FIRST_DEBIT)));
    sales.set(sale.mandateRef, payer);
  }

  if (firstDebitDaysAgo === undefined) {
    return [{ at: now, act: () => sell().then(() => shop.textLink(sale)) }];
  }
  const steps: Step[] = [];
  const on = (daysAgo: number, act: Step['act']): number =>
    steps.push({ at: ago(daysAgo) + SHOP_HOUR_MS, act });
  on(firstDebitDaysAgo + DAYS_TO_FIRST_DEBIT, async () => {
    await sell();
    past.sendEvent({ type: 'authorised', providerRef: sale.mandateRef });
  });
  if (paysCash) on(paysCash.daysAgo, () => shop.takeCash(sale, paysCash.amountPaise));
  if (paysByLinkDaysAgo) {
    on(paysByLinkDaysAgo, async () => {
      await shop.openPayNow(sale);
      past.sendEvent({ type: 'paid_by_link', providerRef: sale.mandateRef });
    });
  }
  return steps;
}

/** By mandate reference. */
type Sales = Map<string, SamplePayer>;

function isShort(payer: SamplePayer | undefined, at: number, now: number): boolean {
  const daysAgo = (Date.parse(indianDay(now)) - Date.parse(indianDay(at))) / DAY_MS;
  const short = payer?.shortOfMoney;
  return short !== undefined && daysAgo <= short.fromDaysAgo && daysAgo >= short.toDaysAgo;
}

/** A business that has only just been set up can send no mandate until then. */
export async function approveBusiness(control: SandboxControl, providerRef: string): Promise<void> {
  await control.sendEvent({ type: 'kyc_approved', providerRef });
  await control.settle();
}

/** When the past has caught up with the shared clock, its books join the shared ones. */
export async function playSample(control: SandboxControl, stage: Stage): Promise<void> {
  const now = (await control.now()).getTime();
  const sales: Sales = new Map();
  const changes: Change[] = [];
  const past = createSandbox({
    publicUrl: stage.publicUrl,
    realNow: () => 0,
    deliver: (webhook) => shop.receive(webhook),
    onChange: (change) => changes.push(change),
  });
  const shop = stage.openShop({
    now: past.now,
    async transport(request) {
      const payer = sales.get(JSON.parse(request.body ?? '{}').shopperReference);
      past.setBehaviour({ debits: isShort(payer, past.now().getTime(), now) ? 'fail' : 'succeed' });
      return asResult(await past.handle(request));
    },
  });

  const steps = SAMPLE_PAYERS.flatMap((payer) => stepsOf(payer, { shop, past, now, sales }));
  steps.sort((a, b) => a.at - b.at);
  for (;;) {
    const workAt = (await shop.nextDueAt())?.getTime() ?? Infinity;
    const step = steps[0] && steps[0].at < workAt ? steps.shift() : undefined;
    if (!step && workAt > now) break;
    past.setClock(new Date(step?.at ?? workAt));
    await (step ? step.act() : shop.collect());
    await past.settle();
  }
  await control.adopt(changes);
}
