import { appendFileSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A look-up reads one of them, and a filing syncs them all. Stored archives depend on the number. */
const FILES = 128;

/** FNV-1a, which stored archives depend on too. */
function fileOf(name: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < name.length; at++) hash = Math.imul(hash ^ name.charCodeAt(at), 0x01000193);
  return `${(hash >>> 0) % FILES}.jsonl`;
}

export type Entry<Value = unknown> = [shelf: string, name: string, value: Value];

/** Entries on disk, only ever added to. A name picks its file, so memory holds no index. */
export class Archive {
  readonly #directory: string;
  readonly #files: Set<string>;

  constructor(directory: string) {
    mkdirSync(directory, { recursive: true });
    this.#directory = directory;
    this.#files = new Set(readdirSync(directory));
  }

  add(entries: Entry[]): void {
    const texts = new Map<string, string>();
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
    if (!this.#files.has(file)) return [];
    return this.#read<Value>(file, [shelf, name]).map(([, , value]) => value);
  }

  /** The entries of one name are oldest first. */
  all<Value>(shelf: string): Entry<Value>[] {
    return [...this.#files].flatMap((file) => this.#read<Value>(file, [shelf]));
  }

  #read<Value>(file: string, names: string[]): Entry<Value>[] {
    const bytes = readFileSync(join(this.#directory, file));
    const opening = `\n${JSON.stringify(names).slice(0, -1)},`;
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
