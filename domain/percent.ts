import { parseRupees } from './money';

/** As typed, with or without its sign. It is read as an amount is, to two decimals. */
export function parsePercent(typed: string): unknown {
  const hundredths = parseRupees(typed.replace('%', ''));
  return hundredths === null ? typed.trim() : hundredths / 100;
}

/** To the nearest rupee, halves up. */
export function changeByPercent(paise: number, percent: number): number {
  return Math.round((paise * (10_000 + Math.round(percent * 100))) / 1_000_000) * 100;
}
