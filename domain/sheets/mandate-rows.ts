// Customers with amounts: each entry checked by the forms' rules, and then against what exists.
import * as z from 'zod/mini';
import type { Day } from '../calendar';
import type { FieldProblem, ProblemCode } from '../problems';
import { type Defaults, importedCustomer, importedTerms } from '../schemas/batches';
import { amountProblem, defaultStart, scheduleProblem, type Terms } from '../terms';
import type { RailName } from '../vocabulary';
import type { Entry } from './entries';
import { firstProblem, leftOutRow, type PlannedRow, problemRow } from './planned-row';

export interface MandateRules {
  defaults: Defaults;
  addCustomers: boolean;
  today: Day;
  noticeLeadHours: number;
  /** Why the business cannot use a rail, where it cannot. */
  railProblems: Partial<Record<RailName, ProblemCode>>;
}

/** The row's own cells win, and a length of its own replaces the default's. */
function withDefaults(fields: Entry['fields'], rules: MandateRules): Record<string, unknown> {
  const terms: Record<string, unknown> = { ...rules.defaults };
  const isOneTime = (fields.frequency ?? terms.frequency) === 'one_time';
  if (fields.endDate || fields.totalDebits || isOneTime) terms.endDate = terms.totalDebits = null;
  for (const [key, value] of Object.entries(fields)) if (value !== undefined) terms[key] = value;
  terms.startDate ??= defaultStart(terms as unknown as Terms, rules.today, rules.noticeLeadHours);
  return terms;
}

const { amountPaise: amountRule, label: labelRule } = importedTerms.shape;
const ownTerms = z.object({ amountPaise: amountRule, label: labelRule });
const sharedTerms = z.omit(importedTerms, { amountPaise: true, label: true });
type SharedTerms = z.output<typeof sharedTerms>;

function checkShared(cells: Entry['fields'], rules: MandateRules): SharedTerms | FieldProblem {
  const read = sharedTerms.safeParse(withDefaults(cells, rules));
  if (!read.success) return firstProblem(read.error);
  const railProblem = rules.railProblems[read.data.rail];
  if (railProblem) return { field: 'rail', code: railProblem };
  return scheduleProblem(read.data, rules.today, rules.noticeLeadHours) ?? read.data;
}

export function checkMandateRows(entries: Entry[], rules: MandateRules): PlannedRow[] {
  const { defaults } = rules;
  // Month arithmetic is slow, and rows seldom differ in more than person, label and amount.
  const checked = new Map<string, SharedTerms | FieldProblem>();

  return entries.map((entry): PlannedRow => {
    const { line, fields } = entry;
    const {
      name,
      mobile,
      email,
      label = defaults.label,
      amountPaise = defaults.amountPaise,
      ...rest
    } = fields;
    if (entry.leftOut) return leftOutRow(entry, entry.leftOut);
    if (entry.problem) return problemRow(entry, entry.problem);
    if (amountPaise === undefined && !rules.addCustomers) return leftOutRow(entry, 'no_amount');

    const customer = importedCustomer.safeParse({ name, mobile, email });
    if (!customer.success) return problemRow(entry, firstProblem(customer.error));
    if (amountPaise === undefined) return { line, status: 'ready', values: customer.data };
    const own = ownTerms.safeParse({ amountPaise, label });
    if (!own.success) return problemRow(entry, firstProblem(own.error));

    const key = JSON.stringify(rest);
    const shared = checked.get(key) ?? checkShared(rest, rules);
    checked.set(key, shared);
    if ('code' in shared) return problemRow(entry, shared);
    const values = Object.assign(customer.data, own.data, shared);
    const problem = amountProblem(values);
    return problem ? problemRow(entry, problem) : { line, status: 'ready', values };
  });
}
