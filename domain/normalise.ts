// Turns what people really type or paste into the one form that we check and store.

// The zero of each script that an Indian keyboard may type digits in.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];

/** Such as the direction marks that chat apps wrap around a copied name or number. */
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** These shape the Hindi letter or the emoji that they follow. */
const SHAPING = /\u200C|\u200D|\uFE0F/;
const SHAPED = /[^\p{ASCII}\s]/u;

/** Most of what is typed, which has no mark to drop and no other form. */
const PLAIN = /^[ -~]*$/;

function visible(text: string): string {
  if (PLAIN.test(text)) return text;
  return text
    .replace(INVISIBLE, (mark) => (SHAPING.test(mark) ? mark : ''))
    .replace(/(?:\u200C|\u200D|\uFE0F)+/g, (marks, at: number, whole: string) =>
      SHAPED.test(whole.charAt(at - 1)) ? marks : '',
    );
}

/** Also drops every invisible mark. */
export function asciiDigits(text: string): string {
  if (PLAIN.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/[^\P{Nd}0-9]/gu, (digit) => {
      const code = digit.codePointAt(0) ?? 0;
      const zero = ZEROS.find((candidate) => code >= candidate && code <= candidate + 9);
      return zero === undefined ? digit : String(code - zero);
    });
}

/** For PAN, IFSC, account numbers, PIN codes and sign-in codes. */
export function normaliseCode(text: string): string {
  return asciiDigits(text)
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

export function normaliseMobile(text: string): string {
  // A ten-digit number may itself begin with 91, so a prefix goes only when ten digits follow it.
  return normaliseCode(text)
    .replace(/[().]/g, '')
    .replace(/^(?:(?:\+|00|0)?910?|0)(?=\d{10}$)/, '');
}

export function normaliseLine(text: string): string {
  return visible(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function normaliseParagraphs(text: string): string {
  return visible(text).normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** For UPI IDs and email addresses. */
export function normaliseAddress(text: string): string {
  return asciiDigits(text).trim().toLowerCase();
}

/** Counts characters as a person sees them, and stops one past `limit`. */
export function countCharacters(text: string, limit: number): number {
  const characters = new Intl.Segmenter().segment(text)[Symbol.iterator]();
  let count = 0;
  while (count <= limit && !characters.next().done) count += 1;
  return count;
}
