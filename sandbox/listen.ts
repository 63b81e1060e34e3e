import Fastify from 'fastify';
import { CONTROL_PATH, type SandboxControl, serveControl } from './control';
import { UNREACHABLE_HEADER } from './network';
import { type RunOptions, runSandbox } from './run';

export interface ListenOptions extends RunOptions {
  host: string;
  /** 0 takes a free one. */
  port: number;
}

export interface ListeningSandbox {
  url: string;
  control: SandboxControl;
  close(): Promise<void>;
}

/** For servers in other processes. */
export async function listenSandbox(options: ListenOptions): Promise<ListeningSandbox> {
  const { host, port } = options;
  const running = runSandbox(options);
  const { sandbox, control } = running;
  const app = Fastify({ forceCloseConnections: true, logger: { level: 'error' } });

  // The providers judge bodies themselves, malformed ones included.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_call, body, done) => done(null, body));

  app.post<{ Params: { name: string }; Body: string }>(`${CONTROL_PATH}:name`, (call, reply) =>
    serveControl(sandbox, call.params.name, call.body).catch((error: Error) =>
      reply.code(422).send({ message: error.message }),
    ),
  );

  app.all<{ Body?: string }>('/*', async ({ method, url, headers, body, socket }, reply) => {
    const answer = await running.handle({ method, url, headers, body });
    if (answer === 'unreachable') return reply.code(503).header(UNREACHABLE_HEADER, 'true').send();
    if (answer !== 'cut')
      return reply.code(answer.status).headers(answer.headers).send(answer.body);
    socket.destroy();
    return reply.hijack();
  });

  async function close(): Promise<void> {
    await app.close();
    await running.close();
  }

  try {
    return { url: await app.listen({ host, port }), control, close };
  } catch (error) {
    await close();
    throw error;
  }
}
