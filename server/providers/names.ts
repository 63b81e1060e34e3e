const NOT_PLAIN =
  /[^\p{L}\p{Mn}\p{Mc}\p{Nd}&'().,/-]|[\u{10000}-\u{10FFFF}]|\p{Variation_Selector}/gu;

let graphemes: Intl.Segmenter | undefined;

/** Single spaces, and at most `most` UTF-16 units without cutting a letter from its marks. */
function fit(text: string, most: number): string {
  const tidy = text.replace(/ +/g, ' ').trim();
  if (tidy.length <= most) return tidy;
  graphemes ??= new Intl.Segmenter('hi');
  return tidy.slice(0, graphemes.segment(tidy).containing(most)?.index).trimEnd();
}

/** Any script's letters and digits and a name's punctuation: no emoji, markup or controls. */
export function plainName(name: string, most: number): string {
  const joined = name.normalize('NFKC').replace(/\p{Join_Control}/gu, '');
  return fit(joined.replace(NOT_PLAIN, ' '), most);
}

/** ASCII letters, digits and spaces. Null where too little is left, as of a name in Hindi. */
export function asciiName(name: string, most: number): string | null {
  const unaccented = name.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
  const ascii = fit(unaccented.replace(/[^a-z0-9]/gi, ' '), most);
  return /[a-z]/i.test(ascii) ? ascii : null;
}
