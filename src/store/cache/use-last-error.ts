import type { QueryObserverBaseResult } from '@tanstack/react-query';
import { useState } from 'react';

/** A query with no data drops its error at each new try, and what stands in for it would blink. */
export function useLastError(result: QueryObserverBaseResult<unknown>): Error | null {
  const [last, setLast] = useState(result.error);
  if (result.error && result.error !== last) setLast(result.error);
  const isTryingAgain = result.errorUpdatedAt > 0 && (result.isPending || result.isPlaceholderData);
  return result.error ?? (isTryingAgain ? last : null);
}
