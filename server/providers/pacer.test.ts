import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPacer } from './pacer';

const START = Date.parse('2027-01-05T01:30:00.123Z');
beforeEach(() => vi.useFakeTimers({ now: START }));
afterEach(() => vi.useRealTimers());

const pacerOf = (rate, maxWaitMs = 10_000) =>
  createPacer({ rate, maxWaitMs, now: () => new Date() });
const ask = (pacer, count, urgency = 'tap') => {
  const from = Date.now();
  const turn = async () => ((await pacer.takeTurn(urgency)) ? Date.now() - from : 'no');
  return Promise.all(Array.from({ length: count }, turn));
};
async function waits(pacer, count) {
  const asked = ask(pacer, count);
  await vi.runAllTimersAsync();
  return asked;
}

test('calls within the rate set no timer', async () => {
  const pacer = pacerOf(50);
  for (let second = 0; second < 5; second += 1) {
    const asked = ask(pacer, 50);
    expect(vi.getTimerCount()).toBe(0);
    expect(await asked).toEqual(Array(50).fill(0));
    vi.advanceTimersByTime(1000);
  }
});

test('calls above the rate wait, and those that would wait too long are turned away', async () => {
  expect(await waits(pacerOf(2, 2000), 7)).toEqual([0, 0, 1000, 1000, 2000, 2000, 'no']);
});

test('repeated 429s double the wait, and a quiet spell resets it', async () => {
  const pacer = pacerOf(100);
  for (const [quietMs, leastMs] of [
    [0, 1000],
    [0, 2000],
    [0, 4000],
    [120_000, 1000],
  ]) {
    vi.advanceTimersByTime(quietMs);
    pacer.backOff(undefined);
    pacer.backOff('soon');
    const [waited] = await waits(pacer, 1);
    expect(waited).toBeGreaterThan(leastMs);
    expect(waited).toBeLessThanOrEqual(leastMs * 1.25);
  }
});

test.each(['6', new Date(START + 7000).toUTCString()])(
  'Retry-After: %s is honoured',
  async (header) => {
    const pacer = pacerOf(100);
    pacer.backOff(header);
    expect((await waits(pacer, 1))[0]).toBeGreaterThanOrEqual(6000);
  },
);

test('a call that was already waiting respects a later 429', async () => {
  const pacer = pacerOf(1);
  const asked = ask(pacer, 2);
  pacer.backOff('3600');
  await vi.runAllTimersAsync();
  expect((await asked)[1]).toBe('no');
  vi.advanceTimersByTime(20 * 60_000);
  expect(await waits(pacer, 1)).toEqual([0]);
});

test('a clock that is set back stalls nothing', async () => {
  const pacer = pacerOf(1);
  await pacer.takeTurn('tap');
  vi.setSystemTime(START - 3_600_000);
  expect(await waits(pacer, 1)).toEqual([1000]);
});

test('beside a long line of background calls a tap goes first, and the rate still holds', async () => {
  const pacer = pacerOf(25);
  const background = ask(pacer, 200, 'background');
  expect(pacer.room()).toBe(0);
  await vi.advanceTimersByTimeAsync(2500);
  const taps = ask(pacer, 5);
  await vi.runAllTimersAsync();

  // Two turns a second are kept free, and the others come 1000 / 23 ms apart.
  const tapWaits = await taps;
  expect(tapWaits.slice(0, 2)).toEqual([0, 0]);
  expect(tapWaits[4]).toBeLessThanOrEqual(3 * 44);
  const starts = [...(await background), ...tapWaits.map((ms) => ms + 2500)].sort((a, b) => a - b);
  expect(starts.slice(25).filter((at, index) => !(at - starts[index] >= 1000))).toEqual([]);
  expect(starts.at(-1)).toBeLessThan((200 / (0.9 * 25)) * 1000);
  expect(pacer.room()).toBe(23);
});

test('however many batches wait, the collector may claim, and has every other turn', async () => {
  const pacer = pacerOf(25);
  const batches = ask(pacer, 150, 'batch');
  await vi.advanceTimersByTimeAsync(1000);
  expect(pacer.room()).toBe(23);
  const debits = ask(pacer, 23, 'background');
  await vi.runAllTimersAsync();

  // Of 23 turns a second, they have half.
  expect((await debits).at(-1)).toBeLessThanOrEqual(2100);
  expect((await debits).at(-1)).toBeGreaterThan(1900);
  expect(await batches).not.toContain('no');
});
