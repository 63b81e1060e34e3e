import { useState } from 'react';
import type { BulkRequest } from '../../domain/schemas/batches';
import type { List } from './cache/use-list';

/** The mandates that a bulk action is for. */
export interface Chosen {
  mandateIds?: string[];
  filter?: Partial<NonNullable<BulkRequest['filter']>>;
  exceptIds?: string[];
}

export interface Selection {
  /** Rows are being ticked, and the bar shows. */
  isOn: boolean;
  /** Null where it is all that the filter finds, and more than has been read. */
  count: number | null;
  isAll: boolean;
  chosen: Chosen;
  has: (mandateId: string) => boolean;
  toggle: (mandateId: string) => void;
  toggleAll: () => void;
  start: () => void;
  stop: () => void;
}

interface Ticks {
  /** The rows ticked, or with `allOf` the rows unticked since. */
  ids: ReadonlySet<string>;
  /** The filter under which Select all was ticked. It means nothing under another. */
  allOf?: string;
}

/** Ticks outlast a change of filter, so that rows can be gathered from several searches. */
export function useSelection<Item>(
  list: List<Item>,
  mandateIdOf: (item: Item) => string,
  filter: NonNullable<Chosen['filter']>,
): Selection {
  const [ticks, setTicks] = useState<Ticks | null>(null);
  const listed = list.isOutdated ? [] : (list.data ?? []).map(mandateIdOf);
  const filterKey = JSON.stringify(filter);
  if (ticks?.allOf && ticks.allOf !== filterKey) setTicks({ ids: new Set() });

  const byFilter = ticks?.allOf === filterKey;
  const ids = ticks?.ids ?? new Set<string>();
  const has = (id: string): boolean => ids.has(id) !== byFilter;
  const isAll = byFilter ? ids.size === 0 : !list.hasMore && listed.length > 0 && listed.every(has);
  const foundCount = list.hasMore ? null : new Set(listed.filter(has)).size;

  return {
    isOn: ticks !== null,
    count: byFilter ? foundCount : ids.size,
    isAll,
    chosen: byFilter ? { filter, exceptIds: [...ids] } : { mandateIds: [...ids] },
    has,
    toggle(id) {
      const next = new Set(ids);
      if (!next.delete(id)) next.add(id);
      setTicks({ ...ticks, ids: next });
    },
    toggleAll() {
      if (isAll) setTicks({ ids: new Set() });
      else if (byFilter || list.hasMore) setTicks({ ids: new Set(), allOf: filterKey });
      else setTicks({ ids: new Set([...ids, ...listed]) });
    },
    start: () => setTicks({ ids: new Set() }),
    stop: () => setTicks(null),
  };
}
