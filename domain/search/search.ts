// The one rule by which typing finds a name, mobile or label, on the server and offline.
// The server stores `searchText`, so a change to it needs a migration that folds the rows again.
import { asciiDigits, normaliseMobile } from '../normalise';
import { soundOf } from './sound';

const ACCENTS_AND_NUKTA = /[\u0300-\u036F\u093C]/g;
const PUNCTUATION = /[\p{Pd}\p{Pi}\p{Pf}\p{Ps}\p{Pe}'"`ʼ´′.,:/#।]/gu;
const HALF_NASAL = /[ङञणनम]्(?=[क-घच-झट-ढत-धप-भ])/g;

function fold(text: string): string {
  return asciiDigits(text.replace(PUNCTUATION, ''))
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_NUKTA, '')
    .replace(/ँ/g, 'ं');
}

const wordsOf = (folded: string): string[] => folded.split(/\s+/).filter(Boolean);

/** चन्द्र is also written चंद्र. */
const spellingsOf = (word: string): string[] => [word, word.replace(HALF_NASAL, 'ं')];

type Script = 'HINDI' | 'LATIN';

function scriptOf(word: string): Script | null {
  if (/^\p{Script=Devanagari}+$/u.test(word)) return 'HINDI';
  return /^[a-z]+$/.test(word) ? 'LATIN' : null;
}

/** Marked with a script, since sounds are compared only across scripts and from a word's start. */
const soundIn = (script: Script, word: string): string => `${script[0]}:${soundOf(word)}`;

/** What a name or label is searched in: its folded words, and how each sounds. */
export function searchText(text: string | null | undefined): string {
  const folded = fold(text ?? '');
  // So that "B 179" is found as "B-179" is.
  const spellings = wordsOf(folded.replace(/\s+(?=\d)/g, '')).flatMap(spellingsOf);
  const sounds = wordsOf(folded.replace(/\d+/g, ' ')).flatMap((word) => {
    const script = scriptOf(word);
    return script ? soundIn(script, word) : [];
  });
  return [...new Set([...spellings, ...sounds])].join(' ');
}

/** One typed word. A record has it when any one of these is there. */
export interface SearchWord {
  inText: string[];
  inMobile: string | null;
  mobileStart: string | null;
}

function textsFor(word: string): string[] {
  const script = scriptOf(word);
  const sounds = script ? [soundIn(script === 'HINDI' ? 'LATIN' : 'HINDI', word)] : [];
  return [...new Set(spellingsOf(word)), ...sounds];
}

// A bare 91 may be part of the number itself, so it is a country code only when set apart.
const DIALLING_PREFIX = /^\(?(?:(?:\+|00) ?91|91(?=[ )-])|0)/;
/** Beside other words, fewer digits are a flat's number: "Flat 7" is not every mobile with a 7. */
const PART_OF_MOBILE = /^\d{4,}$/;

function asNumber(typed: string): SearchWord | null {
  const text = asciiDigits(typed).trim();
  const digits = normaliseMobile(text);
  if (!/^\+?\d+$/.test(digits)) return null;
  const isDialled = DIALLING_PREFIX.test(text);
  return {
    inText: [digits],
    inMobile: digits,
    mobileStart: isDialled ? normaliseMobile(text.replace(DIALLING_PREFIX, '')) : null,
  };
}

/** More than anyone types. It bounds the work that a pasted sentence makes. */
const MOST_WORDS = 8;

/** A record is found when it has all of these, in any order. */
export function searchWords(typed: string): SearchWord[] {
  const number = asNumber(typed);
  if (number) return [number];
  const words = new Set(wordsOf(fold(typed).replace(/\+91(?= ?\d{4})/, '')));
  return [...words].slice(0, MOST_WORDS).map((word) => ({
    inText: textsFor(word),
    inMobile: PART_OF_MOBILE.test(word) ? normaliseMobile(word) : null,
    mobileStart: null,
  }));
}

export interface Searched {
  name: string;
  mobile: string;
  label?: string | null;
}

export function matchesSearch(typed: string, { name, mobile, label }: Searched): boolean {
  const text = `${searchText(name)} ${searchText(label)}`;
  return searchWords(typed).every(
    ({ inText, inMobile, mobileStart }) =>
      inText.some((part) => text.includes(part)) ||
      (inMobile !== null && mobile.includes(inMobile)) ||
      (mobileStart !== null && mobile.startsWith(mobileStart)),
  );
}
