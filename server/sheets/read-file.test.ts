import { randomBytes } from 'node:crypto';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { society, xlsx } from '../../tests/support/sheets';
import { readFile } from './read-file';

const cellsOf = async (file: Buffer) => (await readFile(file))[0].rows.map((row) => row.cells);
const refusalOf = (file: Uint8Array, maxMs?: number) =>
  readFile(Buffer.from(file), maxMs).then(
    () => 'read',
    (refusal) => refusal.code,
  );

const HINDI = [
  ['नाम', 'मोबाइल'],
  ['आशा वर्मा', '09876543210'],
];
const textOf = (cells: string[][], separator = ',') =>
  cells.map((row) => row.join(separator)).join('\r\n');
const html = `<html><table>${HINDI.map((row) => `<tr><td>${row.join('</td><td>')}</td></tr>`).join('')}</table></html>`;

test.each([
  ['UTF-8', Buffer.from(textOf(HINDI))],
  ['UTF-8 with a mark', Buffer.from(`\uFEFF${textOf(HINDI)}`)],
  ['UTF-16 with tabs', Buffer.from(`\uFEFF${textOf(HINDI, '\t')}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\uFEFF${textOf(HINDI)}`, 'utf16le').swap16()],
  ['semicolons', Buffer.from(textOf(HINDI, ';'))],
  ['HTML', Buffer.from(html)],
  ['xlsx', xlsx(HINDI)],
  ['xls', xlsx(HINDI, {}, 'xls')],
])('%s gives the same cells', async (_, file) => {
  expect(await cellsOf(file)).toEqual(HINDI);
});

test.each([
  ['Windows-1252', Buffer.from('Jos\xe9,D\x92Souza', 'latin1')],
  ['UTF-8', Buffer.from('José,D’Souza')],
])('accents in %s are kept', async (_, file) => {
  expect(await cellsOf(file)).toEqual([['José', 'D’Souza']]);
});

test('a workbook gives what is stored, and the side that only its format shows', async () => {
  const row = [
    { t: 'n', v: 919876543210, z: '0.00E+00' },
    { t: 'n', v: 0.1 + 0.2, z: '"Rs."#,###.00' },
    { t: 'n', v: 51_140, z: 'mm/dd/yy' },
    { t: 'n', v: 4000, z: '""0.00" Cr"' },
    { t: 'n', v: -4000, z: '0.00" Cr";0.00" Dr"' },
  ];
  expect(await cellsOf(xlsx([row]))).toEqual([
    ['919876543210', '0.3', '2040-01-05', '4000 Cr', '4000 Dr'],
  ]);
});

test('the commas in pasted amounts do not split them', async () => {
  const cells = [
    ['Party', 'Amount'],
    ['Gupta', '2,36,000.00'],
    ['Balaji', '1,10,000.00'],
  ];
  expect(await cellsOf(Buffer.from(textOf(cells, '\t')))).toEqual(cells);
});

test('rows keep their lines past empty ones', async () => {
  const [sheet] = await readFile(Buffer.from('\n\na,b\n,\n\nc,d'));
  expect(sheet.rows.map((row) => row.line)).toEqual([3, 6]);
});

function padded(megabytes: number) {
  const parts = {
    ...unzipSync(xlsx(society(1))),
    'xl/pad.xml': new Uint8Array(megabytes * 2 ** 20),
  };
  return Buffer.from(zipSync(parts, { level: 1 }));
}

test('a file that unpacks to something huge is refused, whatever size it claims', async () => {
  const file = padded(70);
  expect(await refusalOf(file)).toBe('file_unpacks_too_large');
  const listing = file.lastIndexOf('xl/pad.xml') - 46;
  file.writeUInt32LE(100, listing + 24);
  expect(await refusalOf(file)).toBe('file_unpacks_too_large');
});

test('a workbook with a password is refused', async () => {
  // A FilePass record with XOR obfuscation, in place of the record after the first.
  const file = Buffer.from(xlsx(society(1), {}, 'xls'));
  const start = file.indexOf(Buffer.from([0x09, 0x08, 0x10, 0x00, 0x00, 0x06, 0x05, 0x00]));
  Buffer.from([0x2f, 0, 8, 0, 0, 0, 1, 2, 3, 4, 0, 0]).copy(file, start + 20);
  expect(await refusalOf(file)).toBe('file_locked');
});

test.each([
  ['a PDF', Buffer.from('%PDF-1.7\n1 0 obj, 2 0 obj')],
  ['noise', Buffer.concat([randomBytes(5000), Buffer.alloc(8)])],
  ['an archive', zipSync({ 'notes.txt': Buffer.from('a,b') })],
  ['half a workbook', xlsx(society(50)).subarray(0, 3000)],
])('%s is no spreadsheet', async (_, file) => {
  expect(await refusalOf(file)).toBe('not_a_spreadsheet');
});

test('a read that runs out of time is refused, and the next file is read', async () => {
  expect(await refusalOf(xlsx(society(5000)), 1)).toBe('file_too_slow');
  expect(await cellsOf(xlsx(HINDI))).toEqual(HINDI);
});
