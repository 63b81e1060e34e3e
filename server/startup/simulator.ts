// The sandbox as start-up sees it. The entry file hands it in, and live mode never loads it.
import { join } from 'node:path';
import type { FastifyPluginAsync } from 'fastify';
import type { Language } from '../../domain/vocabulary';
import type { EnachRequestFor } from '../actions/accounts/turn-on-enach';
import type { Clock } from '../actions/context';
import { lockDirectory } from '../db/directory-lock';
import type { HttpRequest, Transport } from '../providers/transport';
import type { OnClose } from './parts';
import type { Settings } from './settings';

interface Address {
  host: string;
  port: number;
  /** Where webhooks go. */
  publicUrl: string;
}

interface Work {
  drain?: () => Promise<void>;
  backlog(): Promise<{ due: number; claimed: number; nextDueAt: Date | null }>;
}

interface Sale {
  customerId: string;
  mandateId: string;
  mandateRef: string;
}

export interface SampleShop {
  sell(
    sale: { name: Record<Language, string>; mobile: string; terms: object },
    startDate: string,
  ): Promise<Sale>;
  textLink(sale: Sale): Promise<void>;
  takeCash(sale: Sale, amountPaise: number): Promise<void>;
  openPayNow(sale: Sale): Promise<void>;
  nextDueAt(): Promise<Date | null>;
  collect(): Promise<void>;
  receive(webhook: Omit<Required<HttpRequest>, 'method'>): Promise<boolean>;
}

interface SampleStage {
  publicUrl: string;
  openShop(providers: { now(): Date; transport: Transport }): SampleShop;
}

export interface SimulatorKit<Control = unknown> {
  listenSandbox(
    options: Address & { journalDir?: string },
  ): Promise<{ url: string; control: Control; close(): Promise<void> }>;
  runSandbox(options: { publicUrl: string; journalDir?: string }): {
    control: Control;
    transport: Transport;
    close(): Promise<void>;
  };
  remoteControl(url: string): Control;
  sandboxSettings(url: string): Record<string, string>;
  simulateNetwork(transport: Transport): Transport;
  sandboxClock(control: Control): Clock;
  sampleEnach: EnachRequestFor;
  approveBusiness(control: Control, account: string): Promise<void>;
  playSample(control: Control, stage: SampleStage): Promise<void>;
  testRoutes(sides: { control: Control; work: Work }): FastifyPluginAsync;
}

export interface Simulator {
  env: Record<string, string>;
  clock: Clock;
  sampleEnach: EnachRequestFor;
  simulateNetwork(transport: Transport): Transport;
  approveBusiness(account: string): Promise<void>;
  playSample(stage: SampleStage): Promise<void>;
  testRoutes(work: Work): FastifyPluginAsync;
}

/** Takes the directory for the sandbox's books, which only one process may have. */
function lockJournal(dataDir: string | undefined, onClose: OnClose): string | undefined {
  const journalDir = dataDir && join(dataDir, 'sandbox');
  try {
    if (journalDir) onClose(lockDirectory(journalDir));
  } catch (cause) {
    const advice = 'Processes share one sandbox through `upi-autopay sandbox` and SANDBOX_URL.';
    throw new Error(`${(cause as Error).message}\n${advice}`);
  }
  return journalDir;
}

export async function startSimulator(
  kit: SimulatorKit,
  { dataDir, ...address }: Address & Pick<Settings, 'dataDir'>,
  onClose: OnClose,
): Promise<{ url: string }> {
  const sandbox = await kit.listenSandbox({
    ...address,
    journalDir: lockJournal(dataDir, onClose),
  });
  onClose(() => sandbox.close());
  return sandbox;
}

/** A sandbox in this process is called directly, and reads only a call's path. */
const NO_ADDRESS = 'http://sandbox.invalid';

/** The sandbox at SANDBOX_URL, or else one started in this process. */
export async function openSimulator(
  kit: SimulatorKit,
  {
    sandboxUrl,
    dataDir,
    publicUrl,
  }: Pick<Settings, 'sandboxUrl' | 'dataDir'> & { publicUrl: string },
  onClose: OnClose,
): Promise<Simulator> {
  const local = sandboxUrl
    ? undefined
    : kit.runSandbox({ publicUrl, journalDir: lockJournal(dataDir, onClose) });
  onClose(() => local?.close());
  const url = sandboxUrl ?? NO_ADDRESS;
  const control = local?.control ?? kit.remoteControl(url);
  const clock = kit.sandboxClock(control);
  await clock.sync().catch((cause: Error) => {
    throw new Error(`SANDBOX_URL: ${cause.message}`);
  });
  return {
    env: kit.sandboxSettings(url),
    clock,
    sampleEnach: kit.sampleEnach,
    simulateNetwork: (http) => local?.transport ?? kit.simulateNetwork(http),
    approveBusiness: (account) => kit.approveBusiness(control, account),
    playSample: (stage) => kit.playSample(control, stage),
    testRoutes: (work) => kit.testRoutes({ control, work }),
  };
}
