// One record is cached many times over: alone, as a row of lists, and inside other answers.
import type { Query, QueryCache } from '@tanstack/react-query';

type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** Every record in an answer, however deep. Ids are unique across all kinds of record. */
function recordsIn(value: unknown, found = new Map<string, Fields>()): Map<string, Fields> {
  if (!hasFields(value)) return found;
  if (typeof value.id === 'string') {
    const other = found.get(value.id);
    found.set(value.id, other ? { ...other, ...value } : value);
  }
  for (const part of Object.values(value)) recordsIn(part, found);
  return found;
}

const knownIds = new WeakMap<Fields, Set<string>>();

/** An answer never changes, so it is searched once, and not each time that another arrives. */
function idsIn(answer: unknown): Set<string> {
  if (!hasFields(answer)) return new Set();
  const ids = knownIds.get(answer) ?? new Set(recordsIn(answer).keys());
  knownIds.set(answer, ids);
  return ids;
}

/** Each copy keeps its own fields, and whatever has not changed stays the same object. */
function withNewer(value: unknown, newer: Map<string, Fields>): unknown {
  if (!hasFields(value)) return value;
  const record = newer.get(value.id as string);
  let isChanged = false;
  const fields = Object.entries(value).map(([name, old]) => {
    const isRenewed = record && name in record;
    const now = isRenewed ? record[name] : withNewer(old, newer);
    if (now === old || (isRenewed && JSON.stringify(now) === JSON.stringify(old))) {
      return [name, old] as const;
    }
    isChanged = true;
    return [name, now] as const;
  });
  if (!isChanged) return value;
  return Array.isArray(value) ? fields.map(([, item]) => item) : Object.fromEntries(fields);
}

/** Writes each record that arrives over its older copies, so that no two screens disagree. */
export function keepCopiesAlike(cache: QueryCache): void {
  const askedAt = new WeakMap<Query, number>();
  cache.subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action } = event;
    const query = event.query as Query;
    if (action.type === 'fetch') askedAt.set(query, Date.now());
    if (action.type !== 'success') return;
    if (action.manual) askedAt.set(query, Date.now());

    const newer = recordsIn(query.state.data);
    const newIds = [...newer.keys()];
    if (newIds.length === 0) return;
    for (const other of cache.getAll()) {
      // A slow answer can be older than one that came before it.
      if (other === query || other.state.dataUpdatedAt > askedAt.get(query)!) continue;
      const ids = idsIn(other.state.data);
      if (!newIds.some((id) => ids.has(id))) continue;
      const data = withNewer(other.state.data, newer);
      if (data !== other.state.data) other.setState({ data });
    }
  });
}

/** When this record was last read, in any answer. */
export function copyReadAt(cache: QueryCache, id: string): number {
  const holders = cache.getAll().filter(({ state }) => idsIn(state.data).has(id));
  return Math.max(0, ...holders.map(({ state }) => state.dataUpdatedAt));
}
