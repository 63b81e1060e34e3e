import { useEffect, useState } from 'react';
import { normaliseLine } from '../../../domain/normalise';
import { MAX_NAME_LENGTH } from '../../../domain/schemas/fields';

const TYPING_PAUSE_MS = 200;

/** What to search for, once typing pauses. */
export function useSearchTerm(typed: string): string {
  const term = normaliseLine(typed).slice(0, MAX_NAME_LENGTH);
  const [settled, setSettled] = useState(term);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(term), term ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [term]);
  return settled;
}
