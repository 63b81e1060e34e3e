const SHORT_NUMBER = /^[1-9]\d{0,10}$/;
const NUMBER_OR_DATE =
  /^(?=.*\d)(?:[\d\s.,:/%()-]|(?<=\d)e\+?(?=\d)|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}(?![a-z]))+$/i;
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/**
 * A spreadsheet would run =A1, round an IMEI, drop the zeros of 007 and read flat 3-12 as a date.
 * The library's own guard against formulas would also turn a negative amount into text.
 */
export function keptAsText(text: string | null): string | null {
  if (!text || SHORT_NUMBER.test(text)) return text;
  return FORMULA.test(text) || NUMBER_OR_DATE.test(text) ? `'${text}` : text;
}
