import {
  appendFileSync,
  closeSync,
  ftruncateSync,
  mkdirSync,
  openSync,
  readFileSync,
} from 'node:fs';
import { join } from 'node:path';

/** A row of `null` is a deletion. */
export type Change = [table: string, key: string, row: unknown];

export interface Journal {
  append(changes: Change[]): void;
  close(): void;
}

const NEWLINE = 0x0a;

/**
 * One line for each operation, so that a killed process leaves an operation whole or absent.
 * Earlier changes are passed to `replay`, oldest first.
 */
export function openJournal(directory: string, replay: (change: Change) => void): Journal {
  mkdirSync(directory, { recursive: true });
  const file = openSync(join(directory, 'journal.jsonl'), 'a+');
  const bytes = readFileSync(file);
  let start = 0;
  for (let end = bytes.indexOf(NEWLINE); end !== -1; end = bytes.indexOf(NEWLINE, start)) {
    const changes: Change[] = JSON.parse(bytes.toString('utf8', start, end));
    for (const change of changes) replay(change);
    start = end + 1;
  }
  // A line without its end belongs to an operation that was never answered.
  if (start < bytes.length) ftruncateSync(file, start);

  return {
    append: (changes) => appendFileSync(file, `${JSON.stringify(changes)}\n`),
    close: () => closeSync(file),
  };
}
