// A token stays on the phone after its sign-out only until the server has heard of that.
import { isRefusal } from '../api/errors';
import { request } from '../api/request';
import { saved } from '../saved';

const unended = saved<string[]>('sign-outs');

let lastChange: Promise<unknown> = Promise.resolve();

/** One after another, as each reads the list before it writes it. */
function changeUnended(change: (tokens: string[]) => string[]): Promise<unknown> {
  const apply = async (): Promise<void> => {
    const tokens = change((await unended.read()) ?? []);
    await (tokens.length > 0 ? unended.write(tokens) : unended.remove());
  };
  return (lastChange = lastChange.then(apply, apply));
}

const underWay = new Set<string>();

async function endOnServer(token: string): Promise<void> {
  if (underWay.has(token)) return;
  underWay.add(token);
  const signIn = { token, ended: new AbortController().signal };
  const isEnded = await request('/auth/sign-out', { method: 'POST', body: {}, signIn }).then(
    () => true,
    (error: unknown) => isRefusal(error, 'unauthorised'),
  );
  underWay.delete(token);
  if (isEnded) await changeUnended((tokens) => tokens.filter((each) => each !== token));
}

export async function endUnendedTokens(): Promise<void> {
  await Promise.all(((await unended.read()) ?? []).map(endOnServer));
}

export async function endToken(token: string): Promise<void> {
  await changeUnended((tokens) => [...tokens, token]);
  await endOnServer(token);
}
