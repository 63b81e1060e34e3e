// A job is the provider call that a claim has committed to. It runs outside any transaction.
import type { RailName } from '../../domain/vocabulary';
import type { Context } from '../actions/context';
import type {
  ChargeCall,
  NoticeCall,
  NoticeOutcome,
  PaymentState,
  Rail,
  Setback,
} from '../providers/rail';

interface Claim {
  mandateId: string;
  debitId: string;
  rail: RailName;
  /** The debit's `leasedUntil` for as long as this worker's claim stands. */
  leaseEnd: Date;
}

export type NoticeJob = Claim & { kind: 'notice'; call: NoticeCall };
export type ChargeJob = Claim & {
  /** `charge` is an attempt's first call. The others follow up one that has no result. */
  kind: 'charge' | 'resend' | 'look_up';
  call: ChargeCall;
  /** When its attempt started. */
  startedAt: Date;
};
export type DebitJob = NoticeJob | ChargeJob;

export type NoticeReport = NoticeJob & { outcome: NoticeOutcome };
export type ChargeReport = ChargeJob & { outcome: PaymentState | Setback | { kind: 'absent' } };
export type DebitReport = NoticeReport | ChargeReport;

export function canLookUp({ providers }: Context, rail: RailName): boolean {
  return providers.rails[rail]?.lookUp !== undefined;
}

async function chargeOrLookUp(
  rail: Rail,
  { kind, call }: ChargeJob,
): Promise<ChargeReport['outcome']> {
  if (kind === 'charge' || !rail.lookUp) return rail.charge(call);
  const found = await rail.lookUp(call);
  return kind === 'resend' && found.kind === 'absent' ? rail.charge(call) : found;
}

export async function performJob(context: Context, job: DebitJob): Promise<DebitReport> {
  const rail = context.providers.rails[job.rail];
  if (!rail) return { ...job, outcome: { kind: 'never_sent', detail: 'This rail has no keys.' } };
  try {
    return job.kind === 'notice'
      ? { outcome: await rail.notify(job.call), ...job }
      : { outcome: await chargeOrLookUp(rail, job), ...job };
  } catch (error) {
    context.log.error({ err: error, debitId: job.debitId }, 'An adapter threw');
    return { ...job, outcome: { kind: 'unknown', detail: 'The adapter failed.' } };
  }
}
