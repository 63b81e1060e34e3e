// How a word sounds, roughly enough that किराना and its usual Latin spellings come out the same.

const LATIN_OF: Record<string, string> = Object.fromEntries(
  Object.entries({
    a: 'अआऄा',
    i: 'इईिी',
    u: 'उऊुू',
    e: 'एऍेॅ',
    ai: 'ऐै',
    o: 'ओऑोॉ',
    au: 'औौ',
    ri: 'ऋृ',
    k: 'कख',
    g: 'गघ',
    ch: 'चछ',
    j: 'जझ',
    t: 'टठतथ',
    d: 'डढदध',
    n: 'ङञणनं',
    p: 'प',
    f: 'फ',
    b: 'बभ',
    m: 'म',
    y: 'य',
    r: 'र',
    l: 'लळ',
    v: 'व',
    s: 'शषस',
    h: 'हः',
    '': '्',
  }).flatMap(([latin, letters]) => [...letters].map((letter) => [letter, latin])),
);

function inLatin(word: string): string {
  return (
    word
      .replace(/ज्ञ/g, 'ग्य')
      .replace(/ंह/g, 'ंघ')
      // A consonant with no sign after it carries an "a".
      .replace(/[क-ह](?![\u093E-\u094D])/g, '$&ा')
      .replace(/\p{Script=Devanagari}/gu, (letter) => LATIN_OF[letter] ?? '')
  );
}

/** In order. Each evens out a way in which people spell one name differently. */
const EVENINGS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/c(?![ch])|q/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/w/g, 'v'],
  [/m(?=[pb])/g, 'n'],
  [/ee|(?<=[^aeiou])y$/g, 'i'],
  [/oo|ou/g, 'u'],
  [/(.)\1+/g, '$1'],
  // Hindi leaves many an "a" unsaid, and English many an "e": Kamla and Kamala, store and स्टोर.
  [/(?<=.)[ae]/g, ''],
  [/(?<=[^aeiou])h/g, ''],
];

/** Takes a folded word. Gives capitals, which folded text never has. */
export function soundOf(word: string): string {
  return EVENINGS.reduce(
    (sound, [spelling, evened]) => sound.replace(spelling, evened),
    inLatin(word),
  ).toUpperCase();
}
