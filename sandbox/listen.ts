import Fastify from 'fastify';
import { Agent, request } from 'undici';
import { CONTROL_PATH, localControl, type SandboxControl, serveControl } from './control';
import { UNREACHABLE_HEADER } from './network';
import { createSandbox } from './sandbox';
import { SECOND_MS } from './time';

export interface ListenOptions {
  host: string;
  /** 0 takes a free one. */
  port: number;
  publicUrl: string;
  journalDir?: string;
}

export interface ListeningSandbox {
  url: string;
  control: SandboxControl;
  close(): Promise<void>;
}

/** Only work that time makes due waits for this; a call's own webhooks leave at once. */
const TICK_MS = 200;
/** How long Adyen waits for an acknowledgement. */
const WEBHOOK_TIMEOUT_MS = 10 * SECOND_MS;

export async function listenSandbox(options: ListenOptions): Promise<ListeningSandbox> {
  const { host, port, publicUrl, journalDir } = options;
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

  const app = Fastify({ forceCloseConnections: true, logger: { level: 'error' } });
  function doDueWork(): void {
    sandbox.settle().catch((error: unknown) => app.log.error(error, 'The sandbox could not work'));
  }

  // The providers judge bodies themselves, malformed ones included.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_call, body, done) => done(null, body));

  app.post<{ Params: { name: string }; Body: string }>(`${CONTROL_PATH}:name`, (call, reply) =>
    serveControl(sandbox, call.params.name, call.body).catch((error: Error) =>
      reply.code(422).send({ message: error.message }),
    ),
  );

  app.all<{ Body?: string }>('/*', async ({ method, url, headers, body, socket }, reply) => {
    const answer = await sandbox.handle({ method, url, headers, body });
    setImmediate(doDueWork);
    if (answer === 'unreachable') return reply.code(503).header(UNREACHABLE_HEADER, 'true').send();
    if (answer !== 'cut')
      return reply.code(answer.status).headers(answer.headers).send(answer.body);
    socket.destroy();
    return reply.hijack();
  });

  const tick = setInterval(doDueWork, TICK_MS).unref();
  async function close(): Promise<void> {
    clearInterval(tick);
    await app.close();
    sandbox.close();
    await dispatcher.destroy();
  }

  try {
    return { url: await app.listen({ host, port }), control: localControl(sandbox), close };
  } catch (error) {
    await close();
    throw error;
  }
}
