import type { Config } from '../../../domain/schemas/accounts';
import type { Customer, Mandate } from '../../../domain/schemas/records';
import type { MandateRequest } from '../../../domain/schemas/requests';
import type { SuccessorProposal } from '../../../domain/schemas/successor';
import { earliestStart } from '../../../domain/terms';
import {
  type AmountType,
  type Frequency,
  LONG_FREQUENCIES,
  type Purpose,
  type RailName,
} from '../../../domain/vocabulary';
import { typedRupees } from '../forms/typed-amount';
import { type TypedAmounts, typedAmounts } from './typed-instalments';

/** New Mandate as it is typed. Fields have the API's names, so that its errors find them. */
export interface MandateForm extends TypedAmounts {
  customerId: string;
  isNewCustomer: boolean;
  name: string;
  mobile: string;
  email: string;
  /** The customer's email when they were picked, so that a newer one is not overwritten. */
  seenEmail: string;
  purpose: Purpose;
  label: string;
  maxAmountPaise: string;
  keepDues: boolean;
  amountType: AmountType;
  frequency: Frequency;
  /** Blank until the merchant picks one, so that the default follows the rail and the day. */
  startDate: string;
  endsBy: 'count' | 'date';
  totalDebits: string;
  endDate: string;
  /** The merchant's choice. `railOf` gives the rail that will be used. */
  rail: RailName;
  replacesMandateId: string;
  /** What Send again worked these terms out from. */
  unpaidPaise: number | null;
}

export type Presets = Pick<MandateForm, 'purpose' | 'frequency' | 'totalDebits'>;
export type FormTerms = Omit<MandateRequest, 'customerId'>;
export type Calendar = Pick<Config, 'today' | 'noticeLeadHours'>;
export type CustomerFields = Pick<
  MandateForm,
  'customerId' | 'isNewCustomer' | 'name' | 'mobile' | 'email' | 'seenEmail'
>;

export interface CheckedForm {
  /** With no id, the customer is new. */
  customer: { id: string | null; name: string; mobile: string; email: string | null };
  seenEmail: string | null;
  terms: FormTerms;
}

export function customerFields(customer?: Customer): CustomerFields {
  return {
    customerId: customer?.id ?? '',
    isNewCustomer: false,
    name: customer?.name ?? '',
    mobile: customer?.mobile ?? '',
    email: customer?.email ?? '',
    seenEmail: customer?.email ?? '',
  };
}

export function blankForm(presets: Presets, customer?: Customer): MandateForm {
  return {
    ...customerFields(customer),
    ...presets,
    label: '',
    amountPaise: '',
    price: '',
    downPayment: '',
    lastAmountPaise: '',
    maxAmountPaise: '',
    keepDues: false,
    amountType: 'fixed',
    startDate: '',
    endsBy: 'count',
    endDate: '',
    rail: 'upi',
    replacesMandateId: '',
    unpaidPaise: null,
  };
}

function typedRoom({ amountPaise, maxAmountPaise }: Mandate | SuccessorProposal): string {
  return maxAmountPaise && maxAmountPaise > amountPaise ? typedRupees(maxAmountPaise) : '';
}

/** A start date that has become too early gives way to the default. */
export function draftForm(draft: Mandate, customer: Customer, calendar: Calendar): MandateForm {
  const { purpose, frequency, amountType, rail, startDate, endDate } = draft;
  const earliest = earliestStart(draft, calendar.today, calendar.noticeLeadHours);
  return {
    ...blankForm({ purpose, frequency, totalDebits: String(draft.periodCount) }, customer),
    label: draft.label ?? '',
    ...typedAmounts(draft, draft.periodCount),
    maxAmountPaise: typedRoom(draft),
    keepDues: draft.keepDues,
    amountType,
    rail,
    startDate: startDate < earliest ? '' : startDate,
    endsBy: endDate ? 'date' : 'count',
    endDate: endDate ?? '',
    replacesMandateId: draft.replacesMandateId ?? '',
  };
}

export function sendAgainForm(proposal: SuccessorProposal, customer: Customer): MandateForm {
  const { purpose, amountType, frequency, rail, totalDebits } = proposal;
  return {
    ...blankForm({ purpose, frequency, totalDebits: String(totalDebits) }, customer),
    label: proposal.label ?? '',
    ...typedAmounts(proposal, totalDebits),
    maxAmountPaise: typedRoom(proposal),
    amountType,
    rail,
    startDate: proposal.startDate,
    replacesMandateId: proposal.replacesMandateId,
    unpaidPaise: proposal.unpaidPaise,
  };
}

/** A form that was left unsent, with what it started from. */
export interface KeptForm {
  form: Partial<MandateForm>;
  blank: Partial<MandateForm>;
}

/** What was typed stays. What came from a customer or an ended mandate is as that is now. */
export function resumeForm({ form, blank: earlier }: KeptForm, blank: MandateForm): MandateForm {
  const ofCustomer = form.customerId === blank.customerId ? customerFields() : {};
  const fromRecords = Object.keys(blank.replacesMandateId ? blank : ofCustomer);
  const typed = Object.entries(form).filter(
    ([name, value]) => !fromRecords.includes(name) || value !== earlier[name as keyof MandateForm],
  );
  const resumed = { ...blank, ...Object.fromEntries(typed) };
  const isEmailTyped = resumed.email !== blank.email;
  return isEmailTyped ? { ...resumed, seenEmail: form.seenEmail ?? resumed.email } : resumed;
}

export function isLong(frequency: Frequency): boolean {
  return (LONG_FREQUENCIES as readonly Frequency[]).includes(frequency);
}

/** Whether anything behind More is set. */
export function hasRareTerms(form: MandateForm): boolean {
  const typed = form.price + form.downPayment + form.maxAmountPaise;
  return isLong(form.frequency) || (form.amountType === 'fixed' && (typed !== '' || form.keepDues));
}
