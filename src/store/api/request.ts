import type { ErrorBody } from '../../../domain/schemas/error-body';
import { API_ADDRESS } from '../device/api-address';
import { currentSignIn, dropToken, type SignIn } from '../session/token';
import { useConnection } from './connection';
import { ApiError, NoAnswer, SignedOut } from './errors';

const READ_TIMEOUT_MS = 10_000;
/** A write may wait for a payment provider. */
const WRITE_TIMEOUT_MS = 15_000;

export type Query = Record<string, string | number | null | undefined>;

export interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Query;
  /** A Blob goes as it is, and anything else as JSON. */
  body?: unknown;
  idempotencyKey?: string;
  timeoutMs?: number;
  as?: 'json' | 'blob';
  /** Whose request it is, where that was settled before now. */
  signIn?: SignIn;
}

function addressOf(path: string, query: Query = {}): string {
  const filled = Object.entries(query).flatMap(([name, value]) =>
    value ? [[name, String(value)]] : [],
  );
  return `${API_ADDRESS}${path}${filled.length > 0 ? `?${new URLSearchParams(filled)}` : ''}`;
}

async function exchange(
  path: string,
  { method = 'GET', query, body, idempotencyKey, timeoutMs, as = 'json' }: RequestOptions,
  { token, ended }: SignIn,
): Promise<{ response: Response; content: unknown }> {
  const isFile = body instanceof Blob;
  const patience = new AbortController();
  const giveUp = (): void => patience.abort();
  ended.addEventListener('abort', giveUp);
  const timer = setTimeout(
    giveUp,
    timeoutMs ?? (method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS),
  );
  try {
    const response = await fetch(addressOf(path, query), {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
        }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      },
      body: isFile ? body : JSON.stringify(body),
      signal: patience.signal,
    });
    // A page that is not JSON comes from a proxy or a Wi-Fi portal, so it is no answer of ours.
    const content: unknown = await response[response.ok ? as : 'json']();
    useConnection.setState({ serverAnswers: true });
    return { response, content };
  } catch (cause) {
    if (ended.aborted) throw new SignedOut();
    useConnection.setState({ serverAnswers: false });
    throw new NoAnswer('The server did not answer', { cause });
  } finally {
    clearTimeout(timer);
    ended.removeEventListener('abort', giveUp);
  }
}

/** Nothing is sent for a sign-in that has ended, and no answer is given to one. */
export async function request<Answer>(path: string, options: RequestOptions = {}): Promise<Answer> {
  const { signIn = currentSignIn() } = options;
  if (signIn.ended.aborted) throw new SignedOut();
  const { response, content } = await exchange(path, options, signIn);
  if (signIn.ended.aborted) throw new SignedOut();
  if (response.ok) return content as Answer;
  if (response.status === 401 && signIn.token && signIn.token === currentSignIn().token) {
    void dropToken('expired');
    throw new SignedOut();
  }
  throw new ApiError(response.status, content as ErrorBody);
}
