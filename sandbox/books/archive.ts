import { appendFileSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A look-up reads one of them, and a filing syncs them all. Stored archives depend on the number. */
const FILES = 128;

/** A fixed 4 MB, which still answers 19 in 20 look-ups of a new name after 200,000 entries. */
const MARKS = 2 ** 22;

/** FNV-1a, which stored archives depend on too. */
function hashOf(name: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < name.length; at++) hash = Math.imul(hash ^ name.charCodeAt(at), 0x01000193);
  return hash >>> 0;
}

const fileOf = (name: string): string => `${hashOf(name) % FILES}.jsonl`;
const markOf = (shelf: string, name: string): number => hashOf(shelf + name) % MARKS;

export type Entry<Value = unknown> = [shelf: string, name: string, value: Value];

/** Entries on disk, only ever added to. A name picks its file, so memory holds no index. */
export class Archive {
  readonly #directory: string;
  readonly #files: Set<string>;
  /** Most look-ups are for a new name. One whose mark is not set needs no reading. */
  readonly #marks = new Uint8Array(MARKS);
  /** Files from before this start, which are marked when they are first wanted. */
  readonly #unmarked: Set<string>;

  constructor(directory: string) {
    mkdirSync(directory, { recursive: true });
    this.#directory = directory;
    this.#files = new Set(readdirSync(directory));
    this.#unmarked = new Set(this.#files);
  }

  add(entries: Entry[]): void {
    const texts = new Map<string, string>();
    this.#mark(entries);
    for (const entry of entries) {
      const file = fileOf(entry[1]);
      // The break comes first, so that a line cut short by a death spoils no later one.
      texts.set(file, `${texts.get(file) ?? ''}\n${JSON.stringify(entry)}`);
    }
    for (const [file, text] of texts) {
      appendFileSync(join(this.#directory, file), text, { flush: true });
      this.#files.add(file);
    }
  }

  /** Oldest first. */
  find<Value>(shelf: string, name: string): Value[] {
    const file = fileOf(name);
    if (this.#unmarked.delete(file)) this.#mark(this.#read(file, []));
    if (!this.#files.has(file) || !this.#marks[markOf(shelf, name)]) return [];
    return this.#read<Value>(file, [shelf, name]).map(([, , value]) => value);
  }

  /** The entries of one name are oldest first. */
  all<Value>(shelf: string): Entry<Value>[] {
    return [...this.#files].flatMap((file) => this.#read<Value>(file, [shelf]));
  }

  #mark(entries: Entry[]): void {
    for (const [shelf, name] of entries) this.#marks[markOf(shelf, name)] = 1;
  }

  #read<Value>(file: string, names: string[]): Entry<Value>[] {
    const bytes = readFileSync(join(this.#directory, file));
    const opening = `\n[${names.map((name) => `${JSON.stringify(name)},`).join('')}`;
    const entries: Entry<Value>[] = [];
    for (let at = bytes.indexOf(opening); at !== -1; at = bytes.indexOf(opening, at + 1)) {
      const end = bytes.indexOf('\n', at + 1);
      try {
        entries.push(JSON.parse(bytes.toString('utf8', at, end === -1 ? undefined : end)));
      } catch {
        // Its filing was cut short, so the journal kept it and it is filed again.
      }
    }
    return entries;
  }
}
