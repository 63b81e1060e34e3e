/**
 * Runs `work` on all the items at once. If that throws, it runs on each half, and so on down, so
 * that one bad item costs a few more statements and never stops the rest.
 */
export async function isolating<Item>(
  items: readonly Item[],
  work: (items: readonly Item[]) => Promise<void>,
  onBadItem: (item: Item, error: unknown) => void | Promise<void>,
): Promise<void> {
  if (items[0] === undefined) return;
  try {
    await work(items);
  } catch (error) {
    if (items.length === 1) return onBadItem(items[0], error);
    const half = Math.ceil(items.length / 2);
    await isolating(items.slice(0, half), work, onBadItem);
    await isolating(items.slice(half), work, onBadItem);
  }
}

/** While one batch waits for the database, the next can be prepared. */
const USUAL_BATCHES = { maxSize: 500, atOnce: 2 };

/**
 * Gathers items that arrive while earlier ones are being written, so that a busy moment shares
 * commits and a quiet one waits for nothing. Each promise settles with its item's batch.
 */
export function batched<Item>(
  write: (items: Item[]) => Promise<void>,
  { maxSize, atOnce } = USUAL_BATCHES,
): (item: Item) => Promise<void> {
  const waiting: { item: Item; resolve(): void; reject(error: unknown): void }[] = [];
  let writers = 0;

  async function writeAll(): Promise<void> {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, maxSize);
      await write(batch.map(({ item }) => item)).then(
        () => batch.forEach(({ resolve }) => resolve()),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      );
    }
    writers -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (writers === atOnce) return;
      writers += 1;
      setImmediate(writeAll);
    });
}
