import type { Dispatcher } from 'undici';
import type { HttpRequest, HttpResult, Transport } from './transport';

/** For each provider host. */
const MAX_CONNECTIONS = 1024;
/** The largest real reply is a few kilobytes. */
const MAX_REPLY_BYTES = 1024 * 1024;
/** Adyen closes idle connections at 60 s, and a request that races that close is left in doubt. */
const IDLE_MS = 30_000;

export interface HttpTransport {
  transport: Transport;
  /** Waits for the calls in flight. */
  close(): Promise<void>;
}

function exchange(agent: Dispatcher, request: HttpRequest, timeoutMs: number): Promise<HttpResult> {
  return new Promise((resolve) => {
    // undici hands this over just before it writes the first byte.
    let writing: Dispatcher.DispatchController | undefined;
    let failure: Error | undefined;
    let head: Pick<Extract<HttpResult, { kind: 'answered' }>, 'status' | 'headers'>;
    const chunks: Buffer[] = [];
    let bytes = 0;

    const fail = (error: Error & { code?: string }): void => {
      if (failure) return;
      failure = error;
      clearTimeout(deadline);
      const detail = error.message || (error.code ?? error.name);
      resolve({ kind: writing ? 'unknown' : 'never_sent', detail });
      writing?.abort(error);
    };
    const deadline = setTimeout(() => fail(new Error(`No answer in ${timeoutMs} ms`)), timeoutMs);

    const handler: Dispatcher.DispatchHandler = {
      onRequestStart(controller) {
        // A call already reported as never sent must stay so, and none is written twice.
        if (failure || writing) controller.abort(failure ?? new Error('The connection was cut'));
        else writing = controller;
      },
      onResponseStart(_controller, status, headers) {
        head = { status, headers };
      },
      onResponseData(_controller, chunk) {
        bytes += chunk.length;
        if (bytes > MAX_REPLY_BYTES) fail(new Error('The answer is too large'));
        else chunks.push(chunk);
      },
      onResponseEnd() {
        clearTimeout(deadline);
        resolve({ kind: 'answered', ...head, body: Buffer.concat(chunks).toString() });
      },
      onResponseError: (_controller, error) => fail(error),
    };

    try {
      const { origin, pathname, search } = new URL(request.url);
      const { method, headers, body } = request;
      agent.dispatch({ origin, path: pathname + search, method, headers, body }, handler);
    } catch (error) {
      fail(error as Error);
    }
  });
}

export function createHttpTransport({ timeoutMs }: { timeoutMs: number }): HttpTransport {
  let agent: Promise<Dispatcher> | undefined;
  let closing: Promise<void> | undefined;

  // Loaded on first use, to keep undici out of the start-up time.
  const open = async (): Promise<Dispatcher> => {
    const { Agent } = await import('undici');
    return new Agent({
      connections: MAX_CONNECTIONS,
      keepAliveTimeout: IDLE_MS,
      keepAliveMaxTimeout: IDLE_MS,
      connectTimeout: timeoutMs,
      // Each call has one deadline of its own instead.
      headersTimeout: 0,
      bodyTimeout: 0,
    });
  };

  return {
    async transport(request) {
      if (closing) return { kind: 'never_sent', detail: 'The server is shutting down' };
      return exchange(await (agent ??= open()), request, timeoutMs);
    },
    close: () => (closing ??= Promise.resolve(agent).then((opened) => opened?.close())),
  };
}
