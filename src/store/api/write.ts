import { isDefinite } from '../../../domain/definite-answer';
import { currentSignIn, type SignIn } from '../session/token';
import { useConnection } from './connection';
import { ApiError, isRefusal, NoAnswer, SignedOut, Unconfirmed } from './errors';
import { closeKey, openKey } from './idempotency-keys';
import { request, type RequestOptions } from './request';

const REPEAT_AFTER_MS = [1000, 2000, 4000, 8000];

interface WriteOptions<Answer> extends Pick<
  RequestOptions,
  'method' | 'body' | 'signIn' | 'timeoutMs'
> {
  /** Runs before the key is dropped, so that a restart finds either the key or what this saved. */
  keep?: (answer: Answer) => Promise<void>;
}

const isInDoubt = (error: unknown): boolean =>
  error instanceof NoAnswer || isRefusal(error, 'request_in_progress');

function countInDoubt(change: number): void {
  useConnection.setState(({ writesInDoubt }) => ({ writesInDoubt: writesInDoubt + change }));
}

/** Cut short by a sign-out, so that the next owner never sees "Checking". */
function pause(ms: number, { ended }: SignIn): Promise<void> {
  return new Promise((resolve, reject) => {
    const stop = (): void => reject(new SignedOut());
    ended.addEventListener('abort', stop);
    setTimeout(() => {
      ended.removeEventListener('abort', stop);
      resolve();
    }, ms);
  });
}

async function check<Answer>(send: () => Promise<Answer>, signIn: SignIn): Promise<Answer> {
  countInDoubt(1);
  try {
    for (const wait of REPEAT_AFTER_MS) {
      await pause(wait, signIn);
      // Waiting for the network to return would be a queue, and could act long after the tap.
      if (!useConnection.getState().hasNetwork) break;
      try {
        return await send();
      } catch (error) {
        if (!isInDoubt(error)) throw error;
      }
    }
    throw new Unconfirmed();
  } finally {
    countInDoubt(-1);
  }
}

/**
 * Sends a write so that it is done at most once, through timeouts and restarts of the app, and only
 * under the sign-in that began it.
 */
export async function write<Answer>(
  path: string,
  options: WriteOptions<Answer> = {},
): Promise<Answer> {
  const { method = 'POST', body = method === 'DELETE' ? undefined : {}, keep, timeoutMs } = options;
  const { signIn = currentSignIn() } = options;
  if (signIn.token === null) throw new SignedOut();
  const idempotencyKey = await openKey(path);
  const send = (): Promise<Answer> =>
    request(path, { method, body, idempotencyKey, signIn, timeoutMs });
  try {
    const answer = await send().catch((error: unknown) => {
      if (isInDoubt(error)) return check(send, signIn);
      throw error;
    });
    await keep?.(answer);
    await closeKey(path, idempotencyKey);
    if (signIn.ended.aborted) throw new SignedOut();
    return answer;
  } catch (error) {
    if (error instanceof ApiError && isDefinite(error)) await closeKey(path, idempotencyKey);
    // The key was left by an unanswered write with another body: this one is a new request.
    if (isRefusal(error, 'idempotency_key_reused')) return write(path, { ...options, signIn });
    throw error;
  }
}

export async function deleteRecord(path: string): Promise<void> {
  try {
    await write(path, { method: 'DELETE' });
  } catch (error) {
    // The repeat of a delete whose answer was lost finds the record gone.
    if (!isRefusal(error, 'not_found')) throw error;
  }
}
