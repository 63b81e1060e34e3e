import type { Database } from './database';

/**
 * Lets code that is written for one item share a statement with the others that ask in the same
 * tick of the same transaction. Each is given the whole result, to pick its own part from.
 */
export function gathered<Item, Result>(
  run: (trx: Database, items: Item[]) => Promise<Result>,
): (trx: Database, item: Item) => Promise<Result> {
  const open = new WeakMap<Database, { items: Item[]; result: Promise<Result> }>();

  async function runSoon(trx: Database, items: Item[]): Promise<Result> {
    // A tick that a promise schedules comes after every other promise that is ready.
    await Promise.resolve();
    await new Promise((resolve) => process.nextTick(resolve));
    open.delete(trx);
    return run(trx, items);
  }

  return (trx, item) => {
    if (!trx.isTransaction) return run(trx, [item]);
    const items = open.get(trx)?.items ?? [];
    const result = open.get(trx)?.result ?? runSoon(trx, items);
    items.push(item);
    open.set(trx, { items, result });
    return result;
  };
}
