const UNITS = [
  { name: 'crore', paise: 1_00_00_000_00 },
  { name: 'lakh', paise: 1_00_000_00 },
  { name: 'thousand', paise: 1_000_00 },
] as const;

interface ShortAmount {
  /** Rupees, where there is none. */
  unit: (typeof UNITS)[number]['name'] | undefined;
  number: number;
}

/** Three digits in an Indian unit. They are cut and not rounded, so never more than is due. */
export function shortAmount(paise: number): ShortAmount {
  const unit = UNITS.find((candidate) => paise >= candidate.paise);
  if (!unit) return { unit, number: Math.floor(paise / 100) };
  const wholeDigits = String(Math.floor(paise / unit.paise)).length;
  const parts = 10 ** Math.max(0, 3 - wholeDigits);
  return { unit: unit.name, number: Math.floor(paise / (unit.paise / parts)) / parts };
}
