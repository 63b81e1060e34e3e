// From New Mandate as it is typed to what is sent, or to each field's problem.
import * as z from 'zod/mini';
import type { Day } from '../../../domain/calendar';
import { MAX_DEBIT_PAISE, MIN_DEBIT_PAISE, parseRupees } from '../../../domain/money';
import { asciiDigits } from '../../../domain/normalise';
import { periodCount } from '../../../domain/schedule';
import * as rule from '../../../domain/schemas/fields';
import { mandateRequest } from '../../../domain/schemas/requests';
import { defaultStart, termsProblem } from '../../../domain/terms';
import type { RailName } from '../../../domain/vocabulary';
import { typedAmount, typedRupees } from '../forms/typed-amount';
import type { Calendar, CheckedForm, FormTerms, MandateForm } from './mandate-form';
import { type Split, splitPrice } from './typed-instalments';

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

function typedSchedule(form: MandateForm, calendar: Calendar): object {
  const startDate = startOf(form, calendar);
  return { ...form, startDate, endDate: null, totalDebits: null, ...lengthOf(form) };
}

const scheduleRule = z.pick(mandateRequest, {
  amountType: true,
  frequency: true,
  startDate: true,
  endDate: true,
  totalDebits: true,
});

function countOf(form: MandateForm, calendar: Calendar): number | null {
  const { data } = scheduleRule.safeParse(typedSchedule(form, calendar));
  if (!data) return null;
  const isKnown = data.frequency === 'one_time' || data.endDate || data.totalDebits;
  return isKnown && periodCount(data) > 0 ? periodCount(data) : null;
}

/** Null where the amount is typed, and not worked out from a total. */
function splitOf(form: MandateForm, calendar: Calendar): Split | null {
  const hasTotal = form.amountType === 'fixed' && (form.price + form.downPayment).trim() !== '';
  return hasTotal ? splitPrice(form, countOf(form, calendar)) : null;
}

/** The rail's limit applies to the most that the customer is asked to approve. */
export function isAboveUpiLimit(form: MandateForm, calendar: Calendar): boolean {
  const split = splitOf(form, calendar);
  const eachPaise = split ? split.instalments?.amountPaise : parseRupees(form.amountPaise);
  const maxPaise = form.amountType === 'fixed' ? parseRupees(form.maxAmountPaise) : null;
  return Math.max(eachPaise ?? 0, maxPaise ?? 0) > MAX_DEBIT_PAISE.upi;
}

export function railOf(form: MandateForm, calendar: Calendar): RailName {
  return isAboveUpiLimit(form, calendar) ? 'enach' : form.rail;
}

/** The instalment that a total comes to, blank until it can be worked out. Null with no total. */
export function splitAmountOf(form: MandateForm, calendar: Calendar): string | null {
  const split = splitOf({ ...form, rail: railOf(form, calendar) }, calendar);
  return split && (split.instalments ? typedRupees(split.instalments.amountPaise) : '');
}

const typedTerms = z.extend(z.omit(mandateRequest, { customerId: true }), {
  amountPaise: typedAmount,
  maxAmountPaise: z.nullable(typedAmount),
});

type Problems = Partial<Record<keyof MandateForm, string>>;

function problemsOf(error: z.core.$ZodError | undefined): Problems {
  // The first issue of a field is the one to show, and later entries would overwrite it.
  const issues = [...(error?.issues ?? [])].reverse();
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

export function checkTerms(
  typed: MandateForm,
  calendar: Calendar,
): { terms: FormTerms | null; problems: Problems } {
  const form = { ...typed, rail: railOf(typed, calendar) };
  const isFixed = form.amountType === 'fixed';
  const split = splitOf(form, calendar);
  // A total that cannot be split yet must not hide what is wrong with the other fields.
  const splitPaise = split?.instalments?.amountPaise ?? MIN_DEBIT_PAISE;
  const { data, error } = typedTerms.safeParse({
    ...typedSchedule(form, calendar),
    amountPaise: split ? typedRupees(splitPaise) : form.amountPaise,
    lastAmountPaise: split?.instalments?.lastAmountPaise ?? null,
    maxAmountPaise: (isFixed && form.maxAmountPaise.trim()) || null,
    keepDues: isFixed && form.keepDues,
  });
  const problem = data && termsProblem(data, calendar.today, calendar.noticeLeadHours);
  const problems: Problems = { ...problemsOf(error), ...split?.problems };
  if (problem?.code === 'end_date_or_count') problems.endDate = 'required';
  else if (problem) problems[problem.field as keyof MandateForm] = problem.code;
  return { terms: data && !problem && !split?.problems ? data : null, problems };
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
  const email = railOf(form, calendar) === 'enach' ? form.email : null;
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
