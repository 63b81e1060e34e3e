import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { localUrl } from './settings';

/** Longer than a load balancer keeps its own idle connections. */
const KEEP_ALIVE_MS = 72_000;
/** For a request to arrive whole. */
const REQUEST_TIMEOUT_MS = 30_000;
const IDLE_SWEEP_MS = 50;

export interface Listener {
  url: string;
  /** Requests that came earlier have waited for this. */
  serve(handler: RequestListener): void;
  /** Takes no new connections, and gives requests under way this long to finish. */
  close(graceMs: number): Promise<void>;
}

/** Listens before there is anything to serve, since with port 0 the parts need to know the port. */
export async function listen(
  { host, port }: { host: string; port: number },
  settingNames: string,
): Promise<Listener> {
  let serve!: Listener['serve'];
  const ready = new Promise<RequestListener>((resolve) => (serve = resolve));
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    (request, response) => void ready.then((handler) => handler(request, response)),
  );
  await once(server.listen({ host, port }), 'listening').catch((cause: Error) => {
    throw new Error(`Cannot listen on ${settingNames}: ${cause.message}`);
  });

  async function close(graceMs: number): Promise<void> {
    const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
    await new Promise((resolve) => server.close(resolve));
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  return { url: localUrl(host, (server.address() as AddressInfo).port), serve, close };
}
