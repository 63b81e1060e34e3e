import { type ProblemCode, Refusal } from '../../domain/problems';
import type { RailName } from '../../domain/vocabulary';
import type { Outcome, Rail, Setback } from '../providers/rail';
import type { Context } from './context';

/** A provider call that someone is waiting on did not work: 502, with the provider's reason. */
export class ProviderFailure extends Refusal {
  readonly providerReason: string;

  constructor(
    setback: Setback,
    code: ProblemCode = setback.kind === 'refused' ? 'provider_refused' : 'provider_unreachable',
  ) {
    super(code);
    this.providerReason = setback.detail;
  }
}

export class SmsFailure extends ProviderFailure {
  constructor(setback: Setback) {
    super(setback, setback.kind === 'refused' ? 'sms_refused' : 'sms_unavailable');
  }
}

export function valueOrFailure<Value>(outcome: Outcome<Value>): Value {
  if (outcome.kind !== 'ok') throw new ProviderFailure(outcome);
  return outcome.value;
}

export function availableRail({ providers }: Context, name: RailName): Rail {
  const rail = providers.rails[name];
  if (!rail) throw new Refusal('rail_unavailable');
  return rail;
}
