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

export async function startSimulator(
  kit: SimulatorKit,
  { dataDir, ...address }: Address & Pick<Settings, 'dataDir'>,
  onClose: OnClose,
): Promise<{ url: string; control: unknown }> {
  const journalDir = dataDir && join(dataDir, 'sandbox');
  try {
    if (journalDir) onClose(lockDirectory(journalDir));
  } catch (cause) {
    const advice = 'Processes share one sandbox through `upi-autopay sandbox` and SANDBOX_URL.';
    throw new Error(`${(cause as Error).message}\n${advice}`);
  }
  const sandbox = await kit.listenSandbox({ ...address, journalDir });
  onClose(() => sandbox.close());
  return sandbox;
}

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
  const { url, control } = sandboxUrl
    ? { url: sandboxUrl, control: kit.remoteControl(sandboxUrl) }
    : await startSimulator(kit, { host: '127.0.0.1', port: 0, publicUrl, dataDir }, onClose);
  const clock = kit.sandboxClock(control);
  await clock.sync().catch((cause: Error) => {
    throw new Error(`SANDBOX_URL: ${cause.message}`);
  });
  return {
    env: kit.sandboxSettings(url),
    clock,
    sampleEnach: kit.sampleEnach,
    simulateNetwork: kit.simulateNetwork,
    approveBusiness: (account) => kit.approveBusiness(control, account),
    playSample: (stage) => kit.playSample(control, stage),
    testRoutes: (work) => kit.testRoutes({ control, work }),
  };
}
