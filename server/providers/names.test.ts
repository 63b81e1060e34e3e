import { expect, test } from 'vitest';
import { asciiName, plainName } from './names';

test.each([
  ['  Sharma & Sons ❤️ 👨‍👩‍👧 ', 30, 'Sharma & Sons'],
  ['𝐁𝐨𝐥𝐝\r\n<i>##x##', 30, 'Bold i x'],
  ['शर्मा किराना', 30, 'शर्मा किराना'],
  ['राम किराना', 7, 'राम कि'],
])('plainName(%j, %i) is %j', (name, most, plain) => {
  expect(plainName(name, most)).toBe(plain);
});

test.each([
  ["Café D'Souza & Co.", 'Cafe DSouza Co'],
  ['Sharma Electronics and Sons', 'Sharma Electronics a'],
  ['शर्मा किराना 24', null],
])('asciiName(%j) is %j', (name, ascii) => {
  expect(asciiName(name, 20)).toBe(ascii);
});
