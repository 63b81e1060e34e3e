import {
  appendFileSync,
  closeSync,
  ftruncateSync,
  mkdirSync,
  openSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

/** A row of `null` is a deletion. */
export type Change = [table: string, key: string, row: unknown];

export interface Journal {
  append(changes: Change[]): void;
  /** Whether enough has been appended to be worth a `replace`. */
  isLong(): boolean;
  /** Starts it afresh with these. A killed process leaves the old one or the new. */
  replace(changes: Change[]): void;
  close(): void;
}

const NEWLINE = 0x0a;
/** About two thousand debits. */
const LONG_BYTES = 4 * 2 ** 20;

const lineOf = (changes: Change[]): string => `${JSON.stringify(changes)}\n`;

/**
 * One line for each operation, so that a killed process leaves an operation whole or absent.
 * Earlier changes are passed to `replay`, oldest first.
 */
export function openJournal(directory: string, replay: (change: Change) => void): Journal {
  mkdirSync(directory, { recursive: true });
  const path = join(directory, 'journal.jsonl');
  let file = openSync(path, 'a+');
  const bytes = readFileSync(file);
  let length = 0;
  for (let end = bytes.indexOf(NEWLINE); end !== -1; end = bytes.indexOf(NEWLINE, length)) {
    const changes: Change[] = JSON.parse(bytes.toString('utf8', length, end));
    for (const change of changes) replay(change);
    length = end + 1;
  }
  // A line without its end belongs to an operation that was never answered.
  if (length < bytes.length) ftruncateSync(file, length);
  let longAt = LONG_BYTES;

  return {
    append(changes) {
      const line = lineOf(changes);
      appendFileSync(file, line);
      length += line.length;
    },
    isLong: () => length >= longAt,
    replace(changes) {
      const line = lineOf(changes);
      writeFileSync(`${path}.next`, line, { flush: true });
      renameSync(`${path}.next`, path);
      closeSync(file);
      file = openSync(path, 'a');
      length = line.length;
      longAt = Math.max(LONG_BYTES, 2 * length);
    },
    close: () => closeSync(file),
  };
}
