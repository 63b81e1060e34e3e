import type { BusinessStatus, EnachStatus, RailName } from './vocabulary';

export interface Verdicts {
  status: BusinessStatus;
  enachStatus: EnachStatus;
}

/** Why a business may not collect on a rail, or null when it is active there. */
export function whyNotOnRail(
  { status, enachStatus }: Verdicts,
  rail: RailName,
): 'kyc_not_approved' | 'enach_not_active' | null {
  if (status !== 'active') return 'kyc_not_approved';
  return rail === 'enach' && enachStatus !== 'active' ? 'enach_not_active' : null;
}
