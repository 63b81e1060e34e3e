import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { dropToken, keepToken } from '../session/token';
import { useConnection } from './connection';
import { SignedOut, Unconfirmed } from './errors';
import { write } from './write';

const disk = vi.hoisted(() => new Map());
vi.mock('@capacitor/preferences', () => ({
  Preferences: {
    get: async ({ key }) => ({ value: disk.get(key) ?? null }),
    set: async ({ key, value }) => void disk.set(key, value),
    remove: async ({ key }) => void disk.delete(key),
  },
}));

const LOST = 'lost';
const DONE = [200, { id: 'made' }];
const refusal = (status, code) => [status, { code, message: code }];

let keys;
let diskAtSending;

/** Plays these answers to one write, and gives what the write returned or threw. */
async function play(answers, path = '/mandates/1/pause', body = {}) {
  vi.stubGlobal('fetch', async (_address, { headers }) => {
    keys.push(headers['Idempotency-Key']);
    diskAtSending = [...disk.values()].join();
    const answer = answers.shift() ?? LOST;
    if (answer === LOST) throw new TypeError('Failed to fetch');
    return Response.json(answer[1], { status: answer[0] });
  });
  const outcome = write(path, { body }).catch((error) => error);
  await vi.runAllTimersAsync();
  return outcome;
}

beforeEach(async () => {
  await keepToken('first');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  keys = [];
  disk.clear();
  useConnection.setState({ hasNetwork: true });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('the key is saved before the write goes out, and the body is not', async () => {
  await play([DONE], '/business', { bankAccount: '123456789012' });
  expect(diskAtSending).toContain(keys[0]);
  expect(diskAtSending).not.toContain('123456789012');
  expect(disk.size).toBe(0);
});

test('a write with no answer repeats under the same key', async () => {
  expect(await play([LOST, DONE])).toEqual({ id: 'made' });
  expect(keys).toEqual([keys[0], keys[0]]);
});

test('a write that stays unanswered is unconfirmed, and the next tap uses its key', async () => {
  expect(await play([])).toBeInstanceOf(Unconfirmed);
  await play([DONE]);
  expect(new Set(keys).size).toBe(1);
  expect(useConnection.getState().writesInDoubt).toBe(0);
});

test('nothing is repeated once the phone has no network', async () => {
  useConnection.setState({ hasNetwork: false });
  expect(await play([])).toBeInstanceOf(Unconfirmed);
  expect(keys).toHaveLength(1);
});

test.each([
  [409, 'wrong_mandate_status', 2],
  [422, 'invalid_amount', 2],
  [502, 'provider_refused', 2],
  [429, 'too_many_requests', 1],
  [500, 'internal_error', 1],
])('after %i %s, two taps use %i keys', async (status, code, count) => {
  expect(await play([refusal(status, code)])).toMatchObject({ code });
  await play([DONE]);
  expect(new Set(keys).size).toBe(count);
});

test('a Pause after a Resume is not taken for an earlier, unanswered Pause', async () => {
  await play([]);
  await play([DONE], '/mandates/1/resume');
  await play([DONE]);
  expect(keys.at(-1)).not.toBe(keys[0]);
});

test("yesterday's unanswered Collect now does not stand in for today's", async () => {
  await play([], '/mandates/1/collect');
  vi.advanceTimersByTime(24 * 3_600_000);
  await play([DONE], '/mandates/1/collect');
  expect(keys.at(-1)).not.toBe(keys[0]);
});

test('a key left by another body gives way to a new one', async () => {
  await play([], '/customers', { name: 'Asha' });
  const answers = [refusal(409, 'idempotency_key_reused'), DONE];
  expect(await play(answers, '/customers', { name: 'Ravi' })).toEqual({ id: 'made' });
  expect(keys.at(-1)).not.toBe(keys[0]);
});

test.each([
  ['is on its way', 0, () => new Promise((done) => setTimeout(done, 500, Response.json({})))],
  ['waits to be repeated', 500, () => Promise.reject(new TypeError('Failed to fetch'))],
])('a write that %s at sign-out goes no further', async (_when, ms, answer) => {
  const senders = [];
  vi.stubGlobal('fetch', (_address, { headers }) => {
    senders.push(headers.Authorization);
    return answer();
  });
  const keep = vi.fn();
  const outcome = write('/business', { keep }).catch((error) => error);
  await vi.advanceTimersByTimeAsync(ms);
  await dropToken('signed_out');
  await keepToken('second');
  await vi.runAllTimersAsync();

  expect(await outcome).toBeInstanceOf(SignedOut);
  expect(senders).toEqual(['Bearer first']);
  expect(keep).not.toHaveBeenCalled();
  expect(useConnection.getState().writesInDoubt).toBe(0);
});
