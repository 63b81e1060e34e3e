import { type ReactNode, use } from 'react';
import { useDelayed } from '../components/use-delayed';
import { PageReads } from '../store/navigation/page-shown';

/** Its children are painted from what the store holds, and only after `ms` read again. */
export function ReadLater({ ms, children }: { ms: number; children: ReactNode }): ReactNode {
  const hasWaited = useDelayed(true, ms, false);
  return <PageReads value={use(PageReads) && hasWaited}>{children}</PageReads>;
}
