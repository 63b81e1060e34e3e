import { afterAll, beforeAll, expect, test } from 'vitest';
import { openDatabase } from './machinery/database';
import { simulate } from './simulate';

const SALES = 8;
let database;
beforeAll(async () => (database = await openDatabase()));
afterAll(() => database.close());

test.each([2, 3])('seed %i breaks no rule', async (seed) => {
  const { violation, figures } = await simulate(database, { seed, sales: SALES });
  const replay = `npm run simulate -- --first ${seed} --seeds 1 --size ${SALES} --database embedded`;
  expect(violation, replay).toBeNull();
  expect(figures['Charges, with retries']).toBeGreaterThan(0);
});

test('a seed replays exactly, and another seed differs', async () => {
  const first = await simulate(database, { seed: 4, sales: 3 });
  const other = await simulate(database, { seed: 5, sales: 1 });
  expect(await simulate(database, { seed: 4, sales: 3 })).toEqual(first);
  expect(first.violation).toBeNull();
  expect(first.figures['Charges, with retries']).toBeGreaterThan(0);
  expect(other.trace).not.toBe(first.trace);
});
