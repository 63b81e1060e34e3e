/** Rows by key, in the order of their first `put`. Every change is reported to `onChange`. */
export class Table<Row> {
  readonly #rows = new Map<string, Row>();
  readonly #groups = new Map<string, string[]>();
  readonly #onChange: (key: string, row: Row | null) => void;
  readonly #groupsOf: (row: Row) => string[];

  /** `groupsOf` names the groups that a row joins when it is first put. */
  constructor(
    onChange: (key: string, row: Row | null) => void,
    groupsOf: (row: Row) => string[] = () => [],
  ) {
    this.#onChange = onChange;
    this.#groupsOf = groupsOf;
  }

  get size(): number {
    return this.#rows.size;
  }

  get(key: string): Readonly<Row> | undefined {
    return this.#rows.get(key);
  }

  /** For a key that the books themselves hold. */
  require(key: string): Readonly<Row> {
    const row = this.#rows.get(key);
    if (row === undefined) throw new Error(`The sandbox's books have lost ${key}.`);
    return row;
  }

  /** Oldest first. */
  group(name: string): Readonly<Row>[] {
    return (this.#groups.get(name) ?? []).map((key) => this.require(key));
  }

  all(): Readonly<Row>[] {
    return [...this.#rows.values()];
  }

  put(key: string, row: Row): Readonly<Row> {
    this.restore(key, row);
    this.#onChange(key, row);
    return row;
  }

  update(key: string, change: Partial<Row>): Readonly<Row> {
    return this.put(key, { ...this.require(key), ...change });
  }

  /** Only for tables without groups. */
  delete(key: string): void {
    this.restore(key, null);
    this.#onChange(key, null);
  }

  /** Applies a change without reporting it. */
  restore(key: string, row: Row | null): void {
    if (row === null) {
      this.#rows.delete(key);
      return;
    }
    for (const name of this.#rows.has(key) ? [] : this.#groupsOf(row)) {
      const members = this.#groups.get(name);
      if (members) members.push(key);
      else this.#groups.set(name, [key]);
    }
    this.#rows.set(key, row);
  }
}
