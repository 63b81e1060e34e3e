import type { ImportKind } from '../batch-words';
import { addDays, type Day } from '../calendar';
import type { Language } from '../vocabulary';

const HEADINGS: Record<ImportKind, Record<Language, string[]>> = {
  mandates: {
    en: ['Name', 'Mobile', 'Flat or label', 'Amount', 'Start date'],
    hi: ['नाम', 'मोबाइल', 'फ़्लैट या लेबल', 'रकम', 'शुरू की तारीख'],
  },
  bills: {
    en: ['Party', 'Mobile', 'Bill no.', 'Amount', 'Due date'],
    hi: ['पार्टी', 'मोबाइल', 'बिल नंबर', 'रकम', 'देय तारीख'],
  },
};
const NAMES: Record<Language, string[]> = {
  en: ['Asha Verma', 'Imran Khan'],
  hi: ['आशा वर्मा', 'इमरान ख़ान'],
};
const LABELS: Record<ImportKind, string[]> = {
  mandates: ['A-101', 'A-102'],
  bills: ['INV-2041', 'INV-2042'],
};

/** Its mobiles are nobody's, so that a sample row that is left in texts no stranger. */
export function sampleSheet(
  kind: ImportKind,
  language: Language,
  today: Day,
): (string | number)[][] {
  const date = addDays(today, 10).split('-').toReversed().join('/');
  const rows = NAMES[language].map((name, index) => [
    name,
    '98XXXXXXXX',
    LABELS[kind][index] ?? '',
    2500 + 700 * index,
    date,
  ]);
  return [HEADINGS[kind][language], ...rows];
}
