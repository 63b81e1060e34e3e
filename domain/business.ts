import type { Business } from './schemas/accounts';

/** A PAN's fourth letter says who holds it: a person, a company, a firm, a trust and so on. */
const PAN_HOLDERS = /^...[PCFHATBLJG]/;

/** Release 1 took any fourth letter, so a stored PAN can fail this. */
export function isPossiblePan(pan: string): boolean {
  return PAN_HOLDERS.test(pan);
}

export function isPersonalPan(pan: string): boolean {
  return pan[3] === 'P';
}

type BankDetailsState = Pick<Business, 'status' | 'suspended' | 'bankUnlocked' | 'pan'>;

/** Once they are approved, only the operator opens them, so that a stolen phone redirects no money. */
export function mayChangeBankDetails({
  status,
  suspended,
  bankUnlocked,
}: BankDetailsState): boolean {
  return bankUnlocked || (status !== 'active' && !suspended);
}

/** An impossible PAN can be put right by itself, while the bank account stays locked. */
export function mayMendPan({ pan, suspended }: BankDetailsState): boolean {
  return !isPossiblePan(pan) && !suspended;
}
