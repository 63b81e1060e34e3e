import { text } from 'node:stream/consumers';
import { Agent, request } from 'undici';
import { listen } from '../../server/startup/listener';

export interface Call {
  path: string;
  /** Passes the call on to `url`. The caller hears the answer only once the handler returns it. */
  forward(url: string): Promise<Answer>;
}

export interface Answer {
  status: number;
  type: string;
  body: string;
}

/**
 * Stands between two processes, so that a test can act at an exact moment of a call and not after a
 * guessed delay. Where `handle` throws, the caller's connection is cut.
 */
export async function startRelay(handle: (call: Call) => Promise<Answer>) {
  const dispatcher = new Agent();
  const listener = await listen({ host: '127.0.0.1', port: 0 }, 'a free port');

  listener.serve(async (incoming, response) => {
    const { method, headers, url: path = '' } = incoming;
    try {
      const body = (await text(incoming)) || undefined;
      const answer = await handle({
        path,
        async forward(url) {
          const reply = await request(url + path, { method, headers, body, dispatcher });
          const type = String(reply.headers['content-type'] ?? 'text/plain');
          return { status: reply.statusCode, type, body: await reply.body.text() };
        },
      });
      response.writeHead(answer.status, { 'content-type': answer.type }).end(answer.body);
    } catch {
      response.destroy();
    }
  });

  return {
    url: listener.url,
    async close() {
      await listener.close(0);
      await dispatcher.destroy();
    },
  };
}

/** Adyen's debits share this path with its approval requests, which no collector makes. */
export const isCharge = ({ path }: Call) => /\/payments(\/create\/recurring)?$/.test(path);

export const isNotice = ({ path }: Call) => /\/notifyShopper$|^\/msg91\//.test(path);
