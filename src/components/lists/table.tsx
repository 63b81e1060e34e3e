import {
  type ComponentProps,
  createContext,
  type KeyboardEvent,
  type ReactNode,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { NotLoaded } from '../feedback/placeholders';
import { ListEnds, type Source, useRowsInView } from './long-list';

const USUAL_ROW_PX = 30;
/** Fewer than a list's, since every row is laid out again when a detail opens beside it. */
const SPARE_ROWS = 6;
const CONTROLS = 'button, a, input';
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** The address of the detail that is open beside the table. */
export const DetailBeside = createContext<string | null>(null);

export interface Column<Item> {
  title: ReactNode;
  /** Sets its width and alignment. A `spare` one gives way where there is little room. */
  kind: 'tick' | 'name' | 'text' | 'problem' | 'money' | 'status' | 'actions';
  spare?: boolean;
  cell: (item: Item) => ReactNode;
}

interface TableProps<Item> {
  label: string;
  list: Source<Item>;
  keyOf: (item: Item) => string | number;
  columns: Column<Item>[];
  empty: ReactNode;
  /** The address of its detail. */
  pathOf?: (item: Item) => string;
  onOpen: (item: Item) => void;
  /** As a row is pressed, so that its detail's data travels while the table is drawn anew. */
  onPress?: (item: Item) => void;
}

const classOf = ({ kind, spare }: Column<never>): string => `cell-${kind} ${spare ? 'spare' : ''}`;

/** Up and Down go to the same column of the next row. */
function moveByArrow(event: KeyboardEvent): void {
  const step = STEPS[event.key];
  const cell = (event.target as Element).closest('td');
  if (!step || !cell) return;
  event.preventDefault();
  const row = cell.parentElement as HTMLTableRowElement;
  const next = row.closest('table')?.rows[row.rowIndex + step];
  next?.cells[cell.cellIndex]?.querySelector<HTMLElement>(CONTROLS)?.focus();
}

/** Only this is drawn again when another detail opens, and not its cells. */
function Row({ path, ...row }: ComponentProps<'tr'> & { path: string | undefined }): ReactNode {
  return <tr {...row} aria-current={path === use(DetailBeside) || undefined} />;
}

function Rows<Item>({ items, ...props }: TableProps<Item> & { items: Item[] }): ReactNode {
  const { label, list, keyOf, columns, pathOf, onOpen, onPress } = props;
  const body = useRef<HTMLTableSectionElement>(null);
  const { rows, measure, beforePx, afterPx } = useRowsInView(
    body,
    list,
    items.length,
    USUAL_ROW_PX,
    SPARE_ROWS,
  );

  // Tab stops in one row only, so that it leaves a table of hundreds in a few presses.
  const [focused, setFocused] = useState(0);
  const entered = rows.includes(focused) ? focused : rows[0];
  useEffect(() => {
    for (const control of body.current?.querySelectorAll<HTMLElement>(CONTROLS) ?? []) {
      control.tabIndex = control.closest('tr')?.dataset.index === String(entered) ? 0 : -1;
    }
  });

  return (
    <ListEnds list={list}>
      <table
        className="table"
        aria-label={label}
        aria-rowcount={list.hasMore ? -1 : items.length + 1}
      >
        <thead>
          <tr>
            {columns.map((column, place) => (
              <th key={place} scope="col" className={classOf(column)}>
                {column.title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody ref={body} onKeyDown={moveByArrow}>
          <tr aria-hidden="true" style={{ height: beforePx }} />
          {rows.map((index) => {
            const item = items[index] as Item;
            return (
              <Row
                key={keyOf(item)}
                ref={measure}
                data-index={index}
                aria-rowindex={index + 2}
                path={pathOf?.(item)}
                onFocus={() => setFocused(index)}
              >
                {columns.map((column, place) => (
                  <td key={place} className={classOf(column)}>
                    {column.kind === 'name' ? (
                      <button
                        type="button"
                        className="one-line"
                        onPointerDown={() => onPress?.(item)}
                        onClick={() => onOpen(item)}
                      >
                        {column.cell(item)}
                      </button>
                    ) : (
                      column.cell(item)
                    )}
                  </td>
                ))}
              </Row>
            );
          })}
          <tr aria-hidden="true" style={{ height: afterPx }} />
        </tbody>
      </table>
    </ListEnds>
  );
}

/** A long list with a line for each row. The button in its `name` column covers the row. */
export function Table<Item>(props: TableProps<Item>): ReactNode {
  const { list, empty } = props;
  if (!list.data) return <NotLoaded {...list} />;
  return list.data.length === 0 ? empty : <Rows {...props} items={list.data} />;
}
