import type { Answer, Reply } from './protocol';

/** Over HTTP the sandbox cannot refuse a connection for one kind of call, so it answers with this. */
export const UNREACHABLE_HEADER = 'x-sandbox-unreachable';

interface NeverSent {
  kind: 'never_sent';
  detail: string;
}

const NEVER_SENT: NeverSent = {
  kind: 'never_sent',
  detail: 'The provider could not be reached (simulated).',
};

/** How a call ended, as its caller sees it. */
export type CallResult =
  (Reply & { kind: 'answered' }) | NeverSent | { kind: 'unknown'; detail: string };

export function asResult(answer: Answer): CallResult {
  if (answer === 'unreachable') return NEVER_SENT;
  if (answer === 'cut') return { kind: 'unknown', detail: 'The connection was cut (simulated).' };
  return { kind: 'answered', ...answer };
}

/** Wraps a transport so that a provider scripted as unreachable looks like a refused connection. */
export function simulateNetwork<
  Request,
  Result extends { kind: string; headers?: Record<string, unknown> },
>(
  transport: (request: Request) => Promise<Result>,
): (request: Request) => Promise<Result | NeverSent> {
  return async (request) => {
    const result = await transport(request);
    return result.headers?.[UNREACHABLE_HEADER] ? NEVER_SENT : result;
  };
}
