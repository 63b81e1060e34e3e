import { queryClient, recordKey } from '../cache/query-client';
import { prefetchList } from '../cache/use-list';
import { prefetchRecord } from '../cache/use-record';
import { useToken } from '../session/token';
import { prefetchBusiness } from './business';

/** After this the app is drawn anyway, and its screens say what they wait for. */
const PATIENCE_MS = 500;

/**
 * With nothing saved, the gate would ask for the business and only then Home for its figures, with
 * a screen drawn for each wait. This asks for all of it at once, so that Home is drawn once.
 */
export async function readHomeUnlessSaved(): Promise<void> {
  const isSaved = queryClient.getQueryData(recordKey('/business')) !== undefined;
  if (useToken.getState() === null || isSaved) return;
  const reads = Promise.all([
    prefetchBusiness(),
    prefetchRecord('/dashboard', Date.now()),
    prefetchList('/attention'),
    prefetchRecord('/config', Date.now()),
  ]);
  await Promise.race([reads, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
}
