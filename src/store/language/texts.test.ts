import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PROBLEMS } from '../../../domain/problems';
import * as words from '../../../domain/vocabulary';
import en from './en';
import hi from './hi';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

const english = new Map(flatten({ ...en, problems: PROBLEMS }));
const hindi = new Map(flatten(hi));
const names = [...new Set([...english.keys()].map((key) => key.replace(/_(one|other)$/, '')))];

const appFolder = join(import.meta.dirname, '../..');
const source = readdirSync(appFolder, { recursive: true })
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => readFileSync(join(appFolder, file), 'utf8'))
  .join('\n');

/** Each `t('a.b')` and t(`a.${b}`) in the app, as a pattern for the texts that it can name. */
const uses = [...source.matchAll(/\bt\(\s*(['`])((?:\$\{[^}]*\}|[\w.-])+)\1/g)].map(
  ([, , key]) => ({
    key,
    pattern: new RegExp(`^${key.replace(/\$\{[^}]*\}/g, '[\\w-]+')}(\\.|$)`),
  }),
);

test('Hindi has every English text, and no other', () => {
  expect([...hindi.keys()].sort()).toEqual([...english.keys()].sort());
});

test('each Hindi text has the placeholders of its English one', () => {
  const placeholders = (text = '') => (text.match(/\{\{.*?\}\}/g) ?? []).sort().join();
  const unlike = [...english].filter(
    ([key, text]) => placeholders(text) !== placeholders(hindi.get(key)),
  );
  expect(unlike).toEqual([]);
});

test('only abbreviations stay in Latin letters in Hindi', () => {
  const latin = [...hindi.values()].filter((text) => !/\p{Script=Devanagari}|\{\{/u.test(text));
  expect(latin.sort()).toEqual(['IFSC', 'LLP', 'PAN', 'UPI', 'eNACH']);
});

test('Hindi has one word, and one spelling, for each thing', () => {
  const otherWords = /व्यापार|विफल|असफल|डेबिट(?! कार्ड)|लेबल|यूपीआई|बाक़ी|नक़द|तारीख(?!़)/;
  const strays = [...hindi].filter(([, text]) => otherWords.test(text));
  expect(strays).toEqual([]);
});

test('every text that the app asks for exists', () => {
  expect(uses.length).toBeGreaterThan(200);
  expect(uses.filter(({ pattern }) => !names.some((name) => pattern.test(name)))).toEqual([]);
});

test('every text is used', () => {
  expect(names.filter((name) => !uses.some(({ pattern }) => pattern.test(name)))).toEqual([]);
});

test.each([
  ['category', words.BUSINESS_CATEGORIES],
  ['businessType', words.BUSINESS_TYPES],
  ['businessStatus', words.BUSINESS_STATUSES],
  ['enachStatus', words.ENACH_STATUSES],
  ['purpose', words.PURPOSES],
  ['amountType', words.AMOUNT_TYPES],
  ['frequency', words.FREQUENCIES],
  ['rail', words.RAILS],
  ['mandateStatus', words.MANDATE_STATUSES],
  ['debitStatus', words.STORED_DEBIT_STATUSES],
  ['cause', words.HISTORY_CAUSES],
])('%s words exactly the codes that the server sends', (group, codes) => {
  expect(Object.keys(en[group]).sort()).toEqual([...new Set(codes)].sort());
});
