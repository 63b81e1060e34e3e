import { expect, test } from 'vitest';
import type { Database } from './database';
import { gathered } from './gathered';

const connection = (isTransaction: boolean) => ({ isTransaction }) as Database;
const company = () => gathered(async (_db, items: number[]) => items);

test('only those who ask together in one transaction share a statement', async () => {
  const [ask, one, other, pool] = [
    company(),
    connection(true),
    connection(true),
    connection(false),
  ];
  const afterAStep = Promise.resolve().then(() => ask(one, 6));
  const asked = [ask(one, 1), ask(other, 2), ask(one, 3), ask(pool, 4), ask(pool, 5), afterAStep];
  expect(await Promise.all(asked)).toEqual([[1, 3, 6], [2], [1, 3, 6], [4], [5], [1, 3, 6]]);
  expect(await ask(one, 7)).toEqual([7]);
});

test('a statement that fails does so for each who shared it', async () => {
  const [ask, trx] = [gathered(() => Promise.reject(new Error('down'))), connection(true)];
  const results = await Promise.allSettled([ask(trx, 1), ask(trx, 2)]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});
