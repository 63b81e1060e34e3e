import { Agent, request } from 'undici';
import { localControl, type SandboxControl } from './control';
import { asResult, type CallResult } from './network';
import type { Answer, SandboxRequest } from './protocol';
import { createSandbox, type Sandbox } from './sandbox';
import { SECOND_MS } from './time';

export interface RunOptions {
  publicUrl: string;
  journalDir?: string;
}

export interface RunningSandbox {
  sandbox: Sandbox;
  control: SandboxControl;
  handle(request: SandboxRequest): Promise<Answer>;
  /** For a server in the same process, which then needs no socket to call a provider. */
  transport(request: SandboxRequest): Promise<CallResult>;
  close(): Promise<void>;
}

/** Only work that time makes due waits for this; a call's own webhooks leave at once. */
const TICK_MS = 200;
/** How long Adyen waits for an acknowledgement. */
const WEBHOOK_TIMEOUT_MS = 10 * SECOND_MS;

/** A sandbox that does its own due work, and sends its webhooks over HTTP. */
export function runSandbox({ publicUrl, journalDir }: RunOptions): RunningSandbox {
  const dispatcher = new Agent({
    headersTimeout: WEBHOOK_TIMEOUT_MS,
    bodyTimeout: WEBHOOK_TIMEOUT_MS,
  });
  const sandbox = createSandbox({
    publicUrl,
    journalDir,
    async deliver({ url, headers, body }) {
      const answer = await request(url, { method: 'POST', headers, body, dispatcher });
      await answer.body.dump();
      return answer.statusCode >= 200 && answer.statusCode < 300;
    },
  });

  function doDueWork(): void {
    sandbox.settle().catch((error: unknown) => console.error('The sandbox could not work', error));
  }

  async function handle(call: SandboxRequest): Promise<Answer> {
    const answer = await sandbox.handle(call);
    setImmediate(doDueWork);
    return answer;
  }

  const tick = setInterval(doDueWork, TICK_MS).unref();
  return {
    sandbox,
    control: localControl(sandbox),
    handle,
    transport: (call) =>
      handle(call).then(asResult, (error: Error) => ({ kind: 'unknown', detail: error.message })),
    async close() {
      clearInterval(tick);
      sandbox.close();
      await dispatcher.destroy();
    },
  };
}
