import { measureElement, useVirtualizer } from '@tanstack/react-virtual';
import { type ReactNode, type RefObject, use, useEffect, useRef, useState } from 'react';
import { Notice } from '../feedback/notice';
import { NotLoaded } from '../feedback/placeholders';
import { Scroller } from '../layout/screen';
import { OPENING_MS, useDelayed } from '../use-delayed';
import { useTranslation } from '../wording/use-translation';

const USUAL_ROW_PX = 72;
/** Rows drawn beyond each edge of the screen: a fast flick's worth, and a year's schedule. */
const SPARE_ROWS = 12;

export interface Source<Item> {
  data: Item[] | undefined;
  problem: string | null;
  reload: () => void;
  hasMore: boolean;
  isPartial?: boolean;
  loadMore: () => void;
}

interface LongListProps<Item> {
  label: string;
  list: Source<Item>;
  keyOf: (item: Item) => string | number;
  empty: ReactNode;
  children: (item: Item) => ReactNode;
}

/** How far below the top of the scrolled content an element starts. */
function useOffset(element: RefObject<HTMLElement | null>, enabled: boolean): number {
  const [offset, setOffset] = useState(0);
  useEffect(() => {
    const body = element.current?.closest('.screen-body');
    if (!body || !enabled) return;
    const observer = new ResizeObserver(() => {
      if (!element.current?.offsetParent) return;
      setOffset(element.current.getBoundingClientRect().top - body.getBoundingClientRect().top);
    });
    observer.observe(body);
    return () => observer.disconnect();
  }, [element, enabled]);
  return offset;
}

interface RowsInView {
  /** The indexes of the rows to draw, each of which takes `measure` as its ref. */
  rows: number[];
  measure?: (row: Element | null) => void;
  /** The room of the rows that are not drawn. */
  beforePx: number;
  afterPx: number;
  totalPx: number;
}

/** As many as fill the screen. */
function firstRows(count: number, usualRowPx: number): RowsInView {
  const length = Math.min(count, Math.ceil(screen.height / usualRowPx));
  return {
    rows: Array.from({ length }, (_, index) => index),
    beforePx: 0,
    afterPx: (count - length) * usualRowPx,
    totalPx: count > length ? count * usualRowPx : 0,
  };
}

/** Reads the next page as the last rows come near the screen. */
export function useRowsInView(
  element: RefObject<HTMLElement | null>,
  { hasMore, loadMore, problem }: Source<unknown>,
  count: number,
  usualRowPx: number,
  spareRows = SPARE_ROWS,
): RowsInView {
  const scroller = use(Scroller);
  // Measuring draws a list several times over, so that waits until its first rows are in sight.
  const enabled = useDelayed(true, OPENING_MS, false);
  const offset = useOffset(element, enabled);
  // oxlint-disable-next-line react/incompatible-library -- nothing here is memoised.
  const virtualizer = useVirtualizer({
    enabled,
    count,
    getScrollElement: () => scroller,
    estimateSize: () => usualRowPx,
    // A covered page measures as nothing, which would lose its place in the list.
    measureElement: (row, entry, self) =>
      measureElement(row, entry, self) ||
      (self.measurementsCache[self.indexFromElement(row)]?.size ?? usualRowPx),
    initialRect: { width: 0, height: screen.height },
    overscan: spareRows,
    scrollMargin: offset,
    useFlushSync: false,
  });
  const rows = virtualizer.getVirtualItems();
  const lastRow = rows[rows.length - 1];
  const nearEnd = lastRow !== undefined && lastRow.index >= count - SPARE_ROWS;

  useEffect(() => {
    if (nearEnd && hasMore && !problem) loadMore();
  }, [nearEnd, hasMore, problem, loadMore, count]);

  if (!enabled) return firstRows(count, usualRowPx);
  const totalPx = virtualizer.getTotalSize();
  return {
    rows: rows.map(({ index }) => index),
    measure: virtualizer.measureElement,
    beforePx: (rows[0]?.start ?? offset) - offset,
    afterPx: totalPx - ((lastRow?.end ?? offset) - offset),
    totalPx,
  };
}

/** Says above and below the rows what is missing from them. */
export function ListEnds({
  list,
  children,
}: {
  list: Source<unknown>;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {list.isPartial && <Notice tone="waiting">{t('connection.partial')}</Notice>}
      {children}
      {list.hasMore && <p className="quiet centred">{list.problem ?? t('common.loading')}</p>}
    </>
  );
}

function Rows<Item>({ items, ...props }: LongListProps<Item> & { items: Item[] }): ReactNode {
  const { label, list, keyOf, children } = props;
  const element = useRef<HTMLUListElement>(null);
  const { rows, measure, beforePx, totalPx } = useRowsInView(
    element,
    list,
    items.length,
    USUAL_ROW_PX,
  );
  return (
    <ListEnds list={list}>
      <ul
        ref={element}
        aria-label={label}
        className="card rows long-list"
        style={{ minHeight: totalPx, paddingTop: beforePx }}
      >
        {rows.map((index) => {
          const item = items[index] as Item;
          return (
            <li
              key={keyOf(item)}
              ref={measure}
              data-index={index}
              aria-posinset={index + 1}
              aria-setsize={list.hasMore ? -1 : items.length}
            >
              {children(item)}
            </li>
          );
        })}
      </ul>
    </ListEnds>
  );
}

/** Any list that can grow: it keeps only the rows near the screen, and pages as it scrolls. */
export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  const { list, empty } = props;
  if (!list.data) return <NotLoaded {...list} />;
  return list.data.length === 0 ? empty : <Rows {...props} items={list.data} />;
}

export function byId({ id }: { id: string | number }): string | number {
  return id;
}
