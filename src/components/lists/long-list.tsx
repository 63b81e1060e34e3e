import { measureElement, useVirtualizer } from '@tanstack/react-virtual';
import { type ReactNode, type RefObject, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../feedback/notice';
import { NotLoaded } from '../feedback/placeholders';
import { Scroller } from '../layout/screen';

const USUAL_ROW_PX = 72;
/** Rows drawn beyond each edge of the screen: a fast flick's worth, and a year's schedule. */
const SPARE_ROWS = 12;

interface Source<Item> {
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
function useOffset(element: RefObject<HTMLElement | null>): number {
  const [offset, setOffset] = useState(0);
  useEffect(() => {
    const body = element.current?.closest('.screen-body');
    if (!body) return;
    const observer = new ResizeObserver(() => {
      if (!element.current?.offsetParent) return;
      setOffset(element.current.getBoundingClientRect().top - body.getBoundingClientRect().top);
    });
    observer.observe(body);
    return () => observer.disconnect();
  }, [element]);
  return offset;
}

function Rows<Item>({
  label,
  list: { hasMore, isPartial, loadMore, problem },
  items,
  keyOf,
  children,
}: LongListProps<Item> & { items: Item[] }): ReactNode {
  const { t } = useTranslation();
  const scroller = use(Scroller);
  const element = useRef<HTMLUListElement>(null);
  const offset = useOffset(element);
  // oxlint-disable-next-line react/incompatible-library -- nothing here is memoised.
  const virtualizer = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller,
    estimateSize: () => USUAL_ROW_PX,
    // A covered page measures as nothing, which would lose its place in the list.
    measureElement: (row, entry, self) =>
      measureElement(row, entry, self) ||
      (self.measurementsCache[self.indexFromElement(row)]?.size ?? USUAL_ROW_PX),
    initialRect: { width: 0, height: USUAL_ROW_PX },
    overscan: SPARE_ROWS,
    scrollMargin: offset,
    useFlushSync: false,
  });
  const rows = virtualizer.getVirtualItems();
  const lastRow = rows[rows.length - 1];
  const nearEnd = lastRow !== undefined && lastRow.index >= items.length - SPARE_ROWS;

  useEffect(() => {
    if (nearEnd && hasMore && !problem) loadMore();
  }, [nearEnd, hasMore, problem, loadMore, items.length]);

  return (
    <>
      {isPartial && <Notice tone="waiting">{t('connection.partial')}</Notice>}
      <ul
        ref={element}
        aria-label={label}
        className="card rows long-list"
        style={{
          minHeight: virtualizer.getTotalSize(),
          paddingTop: (rows[0]?.start ?? offset) - offset,
        }}
      >
        {rows.map(({ index }) => {
          const item = items[index] as Item;
          return (
            <li
              key={keyOf(item)}
              ref={virtualizer.measureElement}
              data-index={index}
              aria-posinset={index + 1}
              aria-setsize={hasMore ? -1 : items.length}
            >
              {children(item)}
            </li>
          );
        })}
      </ul>
      {hasMore && <p className="quiet centred">{problem ?? t('common.loading')}</p>}
    </>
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
