import { expect, test } from 'vitest';
import { batched, isolating } from './batching';

test('one bad item leaves the others done, each once', async () => {
  const items = Array.from({ length: 50 }, (_, index) => index);
  const [done, bad] = [[], []];
  await isolating(
    items,
    async (some) => {
      if (some.includes(0) || some.includes(17)) throw new Error('bad');
      done.push(...some);
    },
    (item) => void bad.push(item),
  );
  expect(bad).toEqual([0, 17]);
  expect(done).toEqual(items.filter((item) => !bad.includes(item)));
});

test('items that arrive together share a write, and share its failure', async () => {
  const writes = [];
  const add = batched(async (items) => {
    writes.push(items);
    if (items.includes('bad')) throw new Error('refused');
  });
  await Promise.all([add('a'), add('b'), add('c')]);
  await expect(add('bad')).rejects.toThrow('refused');
  await add('d');
  expect(writes).toEqual([['a', 'b', 'c'], ['bad'], ['d']]);
});
