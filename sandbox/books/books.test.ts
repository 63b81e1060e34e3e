import {
  appendFileSync,
  copyFileSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
  truncateSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '../time';
import { openBooks } from './books';

const MEGABYTE = 2 ** 20;

function temporaryDir() {
  const directory = mkdtempSync(join(tmpdir(), 'books-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return { directory, journal: join(directory, 'journal.jsonl') };
}

/** Ten kilobytes, so that five hundred fill a journal. */
const charge = (n) => ({
  paymentRef: `P${n}`,
  noticeId: `N${n % 7}`,
  reference: `"\n₹${'x'.repeat(10_000)}`,
  status: 'pending',
  at: n,
});
const numbers = (count) => Array.from({ length: count }, (_, n) => n);
const refsOf = (charges) => charges.map(({ paymentRef }) => paymentRef);

function expectWhole(books, count) {
  const all = numbers(count).map(charge);
  expect(books.charges.size).toBe(count);
  expect(refsOf(books.charges.all())).toEqual(refsOf(all));
  expect(refsOf(books.charges.group('N3'))).toEqual(refsOf(all.filter(({ at }) => at % 7 === 3)));
  expect(books.charges.get('P1')).toEqual(charge(1));
}

/** As release 1.0.0 wrote it, with no archive and no bound. */
function writeLongJournal(journal) {
  const lines = numbers(500).map((n) => `${JSON.stringify([['charges', `P${n}`, charge(n)]])}\n`);
  appendFileSync(journal, `[["clock","offsetMs",5]]\n${lines.join('')}`);
}

test('history leaves memory and the journal, and can still be read and changed', () => {
  const { directory, journal } = temporaryDir();
  const books = openBooks(directory);
  for (const n of numbers(1500)) {
    books.transact(() => {
      books.charges.put(`P${n}`, charge(n));
      books.adyenAnswers.put(`K${n}`, { at: (n * DAY_MS) / 10 });
      if (n === 600) books.charges.update('P3', { status: 'succeeded' });
    });
    expect(statSync(journal).size).toBeLessThan(4.1 * MEGABYTE);
  }
  expect(books.charges.held().length).toBeLessThan(500);
  expect(books.adyenAnswers.held().length).toBeLessThan(500 + 70);
  books.close();

  const reopened = openBooks(directory);
  for (const each of [books, reopened]) {
    expectWhole(each, 1500);
    expect(each.charges.get('P3').status).toBe('succeeded');
    expect(each.adyenAnswers.get('K1430')).toBeDefined();
  }
  reopened.close();
});

test("1.0.0's long journal opens whole, and is short from then on", () => {
  const { directory, journal } = temporaryDir();
  writeLongJournal(journal);
  openBooks(directory).close();
  expect(statSync(journal).size).toBeLessThan(1000);

  const books = openBooks(directory);
  expectWhole(books, 500);
  expect(books.clock.get('offsetMs')).toBe(5);
  books.close();
});

test('a death in the middle of filing loses nothing and repeats nothing', () => {
  const { directory, journal } = temporaryDir();
  writeLongJournal(journal);
  copyFileSync(journal, `${journal}.before`);
  openBooks(directory).close();
  copyFileSync(`${journal}.before`, journal);
  for (const [index, name] of readdirSync(join(directory, 'archive')).entries()) {
    const file = join(directory, 'archive', name);
    truncateSync(file, Math.floor((statSync(file).size * (index % 4)) / 3.01));
  }

  openBooks(directory).close();
  const books = openBooks(directory);
  expectWhole(books, 500);
  expect(books.clock.get('offsetMs')).toBe(5);
  books.close();
});
