// A total, or a price and a down payment, as the instalments that it comes to.
import { type Instalments, splitTotal, termsTotal } from '../../../domain/instalments';
import { parseRupees } from '../../../domain/money';
import { typedRupees } from '../forms/typed-amount';

export interface TypedAmounts {
  amountPaise: string;
  /** While this is filled in, the instalments are worked out from it. */
  price: string;
  downPayment: string;
  /** Of the mandate that the form started from, whose total may have been split another way. */
  lastAmountPaise: string;
}

export type Split =
  | { instalments: Instalments; problems?: undefined }
  | { instalments?: undefined; problems: Partial<Record<keyof TypedAmounts, string>> };

/** `count` is null while the length of the mandate is not known. */
export function splitPrice(typed: TypedAmounts, count: number | null): Split {
  const pricePaise = parseRupees(typed.price);
  const downPaise = typed.downPayment.trim() ? parseRupees(typed.downPayment) : 0;
  if (pricePaise === null)
    return { problems: { price: typed.price.trim() ? 'invalid_amount' : 'required' } };
  if (downPaise === null) return { problems: { downPayment: 'invalid_amount' } };
  if (downPaise > 0 && downPaise >= pricePaise) {
    return { problems: { downPayment: 'down_payment_too_large' } };
  }
  if (count === null) return { problems: {} };

  const totalPaise = pricePaise - downPaise;
  const earlier = {
    amountPaise: parseRupees(typed.amountPaise) ?? 0,
    lastAmountPaise: parseRupees(typed.lastAmountPaise),
  };
  const stillFits =
    earlier.lastAmountPaise && count > 1 && termsTotal(earlier, count) === totalPaise;
  const instalments = stillFits ? earlier : splitTotal(totalPaise, count);
  return instalments ? { instalments } : { problems: { price: 'total_too_small' } };
}

/** Uneven instalments come back as their total, so that another count splits it anew. */
export function typedAmounts(instalments: Instalments, count: number): TypedAmounts {
  const { amountPaise, lastAmountPaise } = instalments;
  return {
    amountPaise: typedRupees(amountPaise),
    price: lastAmountPaise ? typedRupees(termsTotal(instalments, count)) : '',
    downPayment: '',
    lastAmountPaise: lastAmountPaise ? typedRupees(lastAmountPaise) : '',
  };
}
