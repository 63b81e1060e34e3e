import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/calendar';
import { judgeReading } from './judge-reading';

const at = (ms) => new Date(Date.parse('2040-01-05T06:00:00Z') + ms);
const HOME = { identity: '1/2/3', timeline: '00000001' };
const STORED = {
  ...HOME,
  beatAt: at(0),
  beatOnBooks: at(0),
  clockDoubtedAt: null,
  endingsWaitUntil: null,
  restoredTo: null,
  resumedAt: null,
};

/** The row as it stands after a reading `ms` after the last heartbeat. */
function after(ms, { stored = STORED, witness = null, booksMs = ms, ...found } = {}) {
  const reading = { ...HOME, ...found, stored, databaseNow: at(ms) };
  return { ...stored, ...judgeReading(reading, at(booksMs), witness) };
}
const running = (ms) => ({ expectedNow: at(ms), beatOnBooks: at(0) });
const NO_HOLD = { restoredTo: null, clockDoubtedAt: null };

test('a database from before the heartbeat, an outage and a prompt failover hold nothing', () => {
  const stored = { ...STORED, identity: null, timeline: null, beatAt: null, beatOnBooks: null };
  expect(after(400 * DAY_MS, { stored })).toMatchObject({ ...NO_HOLD, ...HOME });
  expect(after(2 * DAY_MS)).toMatchObject(NO_HOLD);
  expect(after(DAY_MS, { witness: running(DAY_MS) })).toMatchObject(NO_HOLD);
  const timeline = '00000002';
  expect(after(1000, { timeline })).toMatchObject({ ...NO_HOLD, timeline });
});

test("the sandbox's clock may move any distance", () => {
  const moved = after(1000, { booksMs: 4000 * DAY_MS, witness: running(1000) });
  expect(moved).toMatchObject({ ...NO_HOLD, endingsWaitUntil: null });
});

test('a copy, a late new timeline and a heartbeat that went back are restores', () => {
  const held = { restoredTo: at(0), resumedAt: null, clockDoubtedAt: null };
  expect(after(1000, { identity: '1/2/4' })).toMatchObject(held);
  expect(after(30 * DAY_MS, { identity: '9/2/3' })).toMatchObject(held);
  expect(after(HOUR_MS, { timeline: '00000002' })).toMatchObject(held);
  const witness = { expectedNow: at(HOUR_MS), beatOnBooks: at(HOUR_MS) };
  expect(after(HOUR_MS, { witness })).toMatchObject(held);
});

test('a copy made during a hold is as old as the first, and one made after it is not', () => {
  const stored = { ...STORED, restoredTo: at(-DAY_MS) };
  expect(after(1000, { stored, identity: 'new' }).restoredTo).toEqual(at(-DAY_MS));
  const resumed = { ...stored, resumedAt: at(-HOUR_MS) };
  const again = after(1000, { stored: resumed, identity: 'new' });
  expect(again).toMatchObject({ restoredTo: at(0), resumedAt: null });
});

test("a second restore keeps the first one's gap while no report has covered it", () => {
  const stored = {
    ...STORED,
    restoredTo: at(-DAY_MS),
    resumedAt: at(-HOUR_MS),
    upiUnchecked: true,
  };
  expect(after(1000, { stored, identity: 'new' }).restoredTo).toEqual(at(-DAY_MS));
});

test.each([
  ['seen, ahead', 5.5 * HOUR_MS, running(1000)],
  ['unseen, a year ahead', 365 * DAY_MS, null],
  ['unseen, back', -HOUR_MS, null],
])('a jump of both clocks (%s) is doubted until they are put right', (_name, ms, witness) => {
  const stored = after(ms, { witness });
  expect(stored).toMatchObject({ clockDoubtedAt: at(ms), beatAt: at(0) });
  expect(after(ms + 10 * MINUTE_MS, { stored }).clockDoubtedAt).toEqual(at(ms));
  expect(after(20 * MINUTE_MS, { stored })).toMatchObject(NO_HOLD);
});

test('after a silence that may have been a jump, endings wait as long again', () => {
  expect(after(5.5 * HOUR_MS).endingsWaitUntil).toEqual(at(11 * HOUR_MS));
  expect(after(MINUTE_MS).endingsWaitUntil).toBeNull();
});
