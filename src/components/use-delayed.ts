import { startTransition, useEffect, useState } from 'react';

/** Long enough for a screen to be drawn and to slide in. */
export const OPENING_MS = 350;

/** Follows `value` after `ms`, without holding up a tap. For work that must not slow a screen's opening. */
export function useDelayed<Value>(value: Value, ms: number, first = value): Value {
  const [delayed, setDelayed] = useState(first);
  useEffect(() => {
    if (value === delayed) return;
    const timer = setTimeout(() => startTransition(() => setDelayed(value)), ms);
    return () => clearTimeout(timer);
  }, [value, delayed, ms]);
  return delayed;
}
