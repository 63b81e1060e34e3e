import type { Logger } from 'pino';
import { dayOf, MINUTE_MS } from '../../domain/calendar';
import type { Context } from '../actions/context';
import { saveCases } from '../db/books/cases';
import type { ProviderSetback } from '../providers/gateway';

/** An outage fails thousands of calls alike, and one line a minute says as much as all of them. */
const LOG_EVERY_MS = MINUTE_MS;

export interface SetbackCount extends Pick<ProviderSetback, 'provider' | 'kind'> {
  count: number;
}

/** Keeps a provider's trouble from passing in silence. */
export interface SetbackWatch {
  note(setback: ProviderSetback): void;
  /** Since this process started. */
  counts(): SetbackCount[];
}

export function watchSetbacks(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  log: Logger,
): SetbackWatch {
  const tallies = new Map<string, SetbackCount & { loggedAt: number }>();

  async function raiseRejectedKeys(provider: string, detail: string): Promise<void> {
    const raisedAt = clock.now();
    const about = { subject: `${provider} ${dayOf(raisedAt)}`, mandateId: null, debitId: null };
    await saveCases(db, [{ kind: 'keys_rejected', ...about, detail, raisedAt }]);
  }

  function note(setback: ProviderSetback): void {
    const { provider, kind } = setback;
    const tally = tallies.get(provider + kind) ?? { provider, kind, count: 0, loggedAt: -Infinity };
    tallies.set(provider + kind, tally);
    tally.count += 1;
    if (performance.now() - tally.loggedAt < LOG_EVERY_MS) return;
    tally.loggedAt = performance.now();

    // A provider may quote the sign-in code or the mobile that it was sent.
    const detail = setback.detail.replace(/\d{6,}/g, '…');
    const fields = { provider, kind, soFar: tally.count, error: detail };
    // A refusal is an answer, and some are expected, such as to cancelling a link that has expired.
    if (kind === 'refused') return log.info(fields, `${provider} refused a call`);
    if (kind !== 'keys_rejected') return log.warn(fields, `A call to ${provider} did not work`);
    log.error(fields, `${provider} rejects our keys`);
    raiseRejectedKeys(provider, detail).catch((err: unknown) =>
      log.warn({ err }, 'Could not raise a case'),
    );
  }

  return { note, counts: () => [...tallies.values()] };
}
