import { HOUR_MS } from '../../../domain/calendar';
import { saved, type Saved } from '../saved';

/** Under a day, so that yesterday's unanswered Collect now or Retry never stands in for today's. */
const KEY_LIFE_MS = 20 * HOUR_MS;

interface OpenKey {
  path: string;
  key: string;
  madeAt: number;
}

/**
 * One key a record, so that Resume displaces the key of an unanswered Pause and the next Pause is a
 * new request. Bodies are not kept: they can hold an account number, and the server compares them.
 */
function slotOf(path: string): Saved<OpenKey> {
  return saved(`open-key:${path.split('/').slice(1, 3).join('/')}`);
}

function randomKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

/** The key of this write's unanswered try, or else a new one, saved before it is used. */
export async function openKey(path: string): Promise<string> {
  const open = await slotOf(path).read();
  if (open?.path === path && Date.now() - open.madeAt < KEY_LIFE_MS) return open.key;
  const key = randomKey();
  await slotOf(path).write({ path, key, madeAt: Date.now() });
  return key;
}

export async function closeKey(path: string, key: string): Promise<void> {
  if ((await slotOf(path).read())?.key === key) await slotOf(path).remove();
}
