import * as z from 'zod/mini';
import type { Day } from '../../../domain/calendar';
import { MAX_DEBIT_PAISE, parseRupees } from '../../../domain/money';
import { asciiDigits } from '../../../domain/normalise';
import * as rule from '../../../domain/schemas/fields';
import type { Config, Customer, Mandate } from '../../../domain/schemas/records';
import { type MandateRequest, mandateRequest } from '../../../domain/schemas/requests';
import type { SuccessorProposal } from '../../../domain/schemas/successor';
import { defaultStart, earliestStart, termsProblem } from '../../../domain/terms';
import type { AmountType, Frequency, Purpose, RailName } from '../../../domain/vocabulary';
import { typedAmount, typedRupees } from '../forms/typed-amount';

/** New Mandate as it is typed. Fields have the API's names, so that its errors find them. */
export interface MandateForm {
  customerId: string;
  isNewCustomer: boolean;
  name: string;
  mobile: string;
  email: string;
  /** The customer's email when they were picked, so that a newer one is not overwritten. */
  seenEmail: string;
  purpose: Purpose;
  label: string;
  amountPaise: string;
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
    amountType: 'fixed',
    startDate: '',
    endsBy: 'count',
    endDate: '',
    rail: 'upi',
    replacesMandateId: '',
  };
}

/** A start date that has become too early gives way to the default. */
export function draftForm(draft: Mandate, customer: Customer, calendar: Calendar): MandateForm {
  const { purpose, frequency, amountType, rail, startDate, endDate } = draft;
  const earliest = earliestStart(draft, calendar.today, calendar.noticeLeadHours);
  return {
    ...blankForm({ purpose, frequency, totalDebits: String(draft.periodCount) }, customer),
    label: draft.label ?? '',
    amountPaise: typedRupees(draft.amountPaise),
    amountType,
    rail,
    startDate: startDate < earliest ? '' : startDate,
    endsBy: endDate ? 'date' : 'count',
    endDate: endDate ?? '',
    replacesMandateId: draft.replacesMandateId ?? '',
  };
}

export function sendAgainForm(proposal: SuccessorProposal, customer: Customer): MandateForm {
  const { purpose, amountPaise, amountType, frequency, rail, totalDebits } = proposal;
  return {
    ...blankForm({ purpose, frequency, totalDebits: String(totalDebits) }, customer),
    label: proposal.label ?? '',
    amountPaise: typedRupees(amountPaise),
    amountType,
    rail,
    startDate: proposal.startDate,
    replacesMandateId: proposal.replacesMandateId,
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

export function isAboveUpiLimit({ amountPaise }: Pick<MandateForm, 'amountPaise'>): boolean {
  return (parseRupees(amountPaise) ?? 0) > MAX_DEBIT_PAISE.upi;
}

export function railOf(form: Pick<MandateForm, 'amountPaise' | 'rail'>): RailName {
  return isAboveUpiLimit(form) ? 'enach' : form.rail;
}

export function startOf(
  terms: Pick<MandateForm, 'startDate' | 'amountType' | 'rail'>,
  { today, noticeLeadHours }: Calendar,
): Day {
  return terms.startDate || defaultStart(terms, today, noticeLeadHours);
}

function lengthOf({ frequency, endsBy, endDate, totalDebits }: MandateForm): object {
  if (frequency === 'one_time') return {};
  if (endsBy === 'date') return { endDate };
  const digits = asciiDigits(totalDebits).trim();
  return { totalDebits: /^\d+$/.test(digits) ? Number(digits) : 0 };
}

const typedTerms = z.extend(z.omit(mandateRequest, { customerId: true }), {
  amountPaise: typedAmount,
});

type Problems = Partial<Record<keyof MandateForm, string>>;

function problemsOf(error: z.core.$ZodError | undefined): Problems {
  // The first issue of a field is the one to show, and later entries would overwrite it.
  const issues = [...(error?.issues ?? [])].reverse();
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

export function checkTerms(
  form: MandateForm,
  calendar: Calendar,
): { terms: FormTerms | null; problems: Problems } {
  const { data, error } = typedTerms.safeParse({
    ...form,
    rail: railOf(form),
    startDate: startOf({ ...form, rail: railOf(form) }, calendar),
    endDate: null,
    totalDebits: null,
    ...lengthOf(form),
  });
  if (!data) return { terms: null, problems: problemsOf(error) };
  const problem = termsProblem(data, calendar.today, calendar.noticeLeadHours);
  if (!problem) return { terms: data, problems: {} };
  return problem.code === 'end_date_or_count'
    ? { terms: null, problems: { endDate: 'required' } }
    : { terms: null, problems: { [problem.field]: problem.code } };
}

const typedCustomer = z.object({
  name: rule.requiredLine(rule.MAX_NAME_LENGTH),
  mobile: rule.mobile,
  email: z.nullable(rule.email),
});

export function checkForm(
  form: MandateForm,
  calendar: Calendar,
): { checked: CheckedForm | null; problems: Problems } {
  const { terms, problems } = checkTerms(form, calendar);
  if (!form.customerId && !form.isNewCustomer) {
    return { checked: null, problems: { customerId: 'required', ...problems } };
  }
  const email = railOf(form) === 'enach' ? form.email : null;
  const { data, error } = typedCustomer.safeParse({ ...form, email });
  return {
    checked:
      data && terms
        ? {
            customer: { ...data, id: form.customerId || null },
            seenEmail: form.seenEmail || null,
            terms,
          }
        : null,
    problems: { ...problemsOf(error), ...problems },
  };
}
