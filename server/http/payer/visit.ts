import type { UpiForm, UpiRequest } from '../../../domain/upi';
import type { Language } from '../../../domain/vocabulary';
import type { LinkedBook, PayerLink } from './payer-link';
import type { Hitch } from './texts/en';
import type { Texts } from './texts/texts';

export type ListName = 'dues' | 'payments' | 'changes';

/** All that one drawing of the page needs. */
export interface Visit extends LinkedBook {
  link: PayerLink;
  language: Language;
  texts: Texts;
  sandbox: boolean;
  /** This server can take a one-off payment. */
  takesPayments: boolean;
  /** How this browser gets into a UPI app. */
  form: UpiForm;
  picksApp: boolean;
  /** Where a long list starts. */
  startOf(list: ListName): number;
  // What the tap that led here gave.
  hitch?: Hitch;
  approval?: UpiRequest;
  payRequestId?: string;
}
