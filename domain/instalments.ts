import { MIN_DEBIT_PAISE, UPI_PIN_THRESHOLD_PAISE } from './money';
import type { RailName } from './vocabulary';

export interface Instalments {
  amountPaise: number;
  /** Null when the last is like the others. */
  lastAmountPaise: number | null;
}

const PAISE_IN_A_RUPEE = 100;

/**
 * Instalments that add up exactly, of which only the last may be smaller. They are whole rupees
 * unless rounding up would leave the last less than ₹1. Null when even paise would.
 */
export function splitTotal(totalPaise: number, count: number): Instalments | null {
  if (count === 1 && totalPaise >= MIN_DEBIT_PAISE) {
    return { amountPaise: totalPaise, lastAmountPaise: null };
  }
  for (const unit of [PAISE_IN_A_RUPEE, 1]) {
    const amountPaise = Math.ceil(totalPaise / (count * unit)) * unit;
    const lastPaise = totalPaise - amountPaise * (count - 1);
    if (lastPaise < MIN_DEBIT_PAISE) continue;
    return { amountPaise, lastAmountPaise: lastPaise === amountPaise ? null : lastPaise };
  }
  return null;
}

export function termsTotal(
  { amountPaise, lastAmountPaise }: { amountPaise: number; lastAmountPaise?: number | null },
  count: number,
): number {
  return amountPaise * (count - 1) + (lastAmountPaise ?? amountPaise);
}

export function needsPin(rail: RailName, amountPaise: number): boolean {
  return rail === 'upi' && amountPaise > UPI_PIN_THRESHOLD_PAISE;
}
