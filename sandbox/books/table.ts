import type { Archive, Entry } from './archive';

/** `place` counts the rows that were first put before it. */
type Placed<Row> = [place: number, row: Row];

/** A debit's notice, charge and result all read its token. */
const MAX_RECALLED = 5000;

interface TableOptions<Row> {
  name: string;
  onChange(key: string, row: Row | null): void;
  /** Names the groups that a row joins when it is first put. */
  groupsOf?(row: Row): string[];
  /** Where rows go when they leave memory. They can still be read and changed. */
  archive?: Archive;
}

/** Rows by key, in the order of their first `put`. Every change is reported to `onChange`. */
export class Table<Row> {
  /** How many rows were ever added. */
  size = 0;
  readonly #rows = new Map<string, Placed<Row>>();
  readonly #groups = new Map<string, string[]>();
  /** What has been read back from the archive since the last filing. */
  readonly #recalled = new Map<string, Placed<Row>>();
  readonly #options: TableOptions<Row>;
  readonly #groupShelf: string;
  /** How many of them the archive is known to hold whole. */
  #filed = 0;

  constructor(options: TableOptions<Row>) {
    this.#options = options;
    this.#groupShelf = `${options.name}.groups`;
  }

  #find(key: string): Placed<Row> | undefined {
    const { archive, name } = this.#options;
    const known = this.#rows.get(key) ?? this.#recalled.get(key);
    if (known) return known;
    const filed = archive?.find<Placed<Row>>(name, key).at(-1);
    if (this.#recalled.size >= MAX_RECALLED) this.#recalled.clear();
    if (filed) this.#recalled.set(key, filed);
    return filed;
  }

  get(key: string): Readonly<Row> | undefined {
    return this.#find(key)?.[1];
  }

  /** For a key that the books themselves hold. */
  require(key: string): Readonly<Row> {
    const row = this.get(key);
    if (row === undefined) throw new Error(`The sandbox's books have lost ${key}.`);
    return row;
  }

  /** Oldest first. */
  group(name: string): Readonly<Row>[] {
    const filed = this.#options.archive?.find<string[]>(this.#groupShelf, name).flat() ?? [];
    const keys = new Set([...filed, ...(this.#groups.get(name) ?? [])]);
    return [...keys].map((key) => this.require(key));
  }

  #placed(): Map<string, Placed<Row>> {
    const { archive, name } = this.#options;
    const filed = archive?.all<Placed<Row>>(name).map(([, key, row]) => [key, row] as const) ?? [];
    return new Map([...filed, ...this.#rows]);
  }

  all(): Readonly<Row>[] {
    return [...this.#placed().values()].sort(([a], [b]) => a - b).map(([, row]) => row);
  }

  keys(): string[] {
    return [...this.#placed().keys()];
  }

  /** The rows that are in memory, with their keys. */
  held(): [key: string, row: Row][] {
    return [...this.#rows].map(([key, [, row]]) => [key, row]);
  }

  put(key: string, row: Row): Readonly<Row> {
    this.restore(key, row);
    this.#options.onChange(key, row);
    return row;
  }

  update(key: string, change: Partial<Row>): Readonly<Row> {
    return this.put(key, { ...this.require(key), ...change });
  }

  /** Only for tables without groups or an archive. */
  delete(key: string): void {
    this.restore(key, null);
    this.#options.onChange(key, null);
  }

  /** Applies a change without reporting it. */
  restore(key: string, row: Row | null): void {
    if (row === null) {
      this.#rows.delete(key);
      return;
    }
    const place = this.#find(key)?.[0] ?? this.size;
    this.size = Math.max(this.size, place + 1);
    // A filing that was cut short may have kept the row and not its groups.
    const isNew = place >= this.#filed && !this.#rows.has(key);
    for (const name of (isNew && this.#options.groupsOf?.(row)) || []) {
      const members = this.#groups.get(name);
      if (members) members.push(key);
      else this.#groups.set(name, [key]);
    }
    this.#rows.set(key, [place, row]);
  }

  /** What the archive needs of the rows in memory. */
  entries(): Entry[] {
    return [
      ...[...this.#rows].map(([key, row]): Entry => [this.#options.name, key, row]),
      ...[...this.#groups].map(([name, keys]): Entry => [this.#groupShelf, name, keys]),
    ];
  }

  /** Frees memory, now that the archive holds all `count` rows. */
  markFiled(count: number): void {
    this.size = this.#filed = count;
    this.#rows.clear();
    this.#groups.clear();
    this.#recalled.clear();
  }
}
