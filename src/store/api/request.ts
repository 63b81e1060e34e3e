import type { ErrorBody } from '../../../domain/schemas/records';
import { API_ADDRESS } from '../device/api-address';
import { useToken } from '../session/token';
import { useConnection } from './connection';
import { ApiError, NoAnswer } from './errors';

const READ_TIMEOUT_MS = 10_000;
/** A write may wait for a payment provider. */
const WRITE_TIMEOUT_MS = 15_000;

export type Query = Record<string, string | number | null | undefined>;

export interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Query;
  body?: unknown;
  idempotencyKey?: string;
  timeoutMs?: number;
  as?: 'json' | 'blob';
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
  token: string | null,
): Promise<{ response: Response; content: unknown }> {
  const patience = new AbortController();
  const timer = setTimeout(
    () => patience.abort(),
    timeoutMs ?? (method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS),
  );
  try {
    const response = await fetch(addressOf(path, query), {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      },
      body: JSON.stringify(body),
      signal: patience.signal,
    });
    // A page that is not JSON comes from a proxy or a Wi-Fi portal, so it is no answer of ours.
    const content: unknown = await response[response.ok ? as : 'json']();
    useConnection.setState({ serverAnswers: true });
    return { response, content };
  } catch (cause) {
    useConnection.setState({ serverAnswers: false });
    throw new NoAnswer('The server did not answer', { cause });
  } finally {
    clearTimeout(timer);
  }
}

export async function request<Answer>(path: string, options: RequestOptions = {}): Promise<Answer> {
  const token = useToken.getState();
  const { response, content } = await exchange(path, options, token);
  if (response.ok) return content as Answer;
  // A late 401 for an old token must not end the sign-in that followed it.
  if (response.status === 401 && token === useToken.getState()) useToken.setState(null);
  throw new ApiError(response.status, content as ErrorBody);
}
