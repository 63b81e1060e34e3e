// Customers with amounts: each entry checked by the forms' rules, and then against what exists.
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

export function checkMandateRows(entries: Entry[], rules: MandateRules): PlannedRow[] {
  // Month arithmetic is slow, and a sheet has few different schedules.
  const scheduleProblems = new Map<string, FieldProblem | null>();
  function problemWith(terms: Terms): FieldProblem | null {
    const railProblem = rules.railProblems[terms.rail];
    if (railProblem) return { field: 'rail', code: railProblem };
    const { amountType, frequency, startDate, endDate, totalDebits } = terms;
    const key = [amountType, frequency, startDate, endDate, totalDebits].join();
    if (!scheduleProblems.has(key)) {
      scheduleProblems.set(key, scheduleProblem(terms, rules.today, rules.noticeLeadHours));
    }
    return amountProblem(terms) ?? scheduleProblems.get(key) ?? null;
  }

  return entries.map((entry): PlannedRow => {
    const { line, fields } = entry;
    const hasAmount = (fields.amountPaise ?? rules.defaults.amountPaise) !== undefined;
    if (entry.leftOut) return leftOutRow(entry, entry.leftOut);
    if (entry.problem) return problemRow(entry, entry.problem);
    if (!hasAmount && !rules.addCustomers) return leftOutRow(entry, 'no_amount');

    const customer = importedCustomer.safeParse(fields);
    if (!customer.success) return problemRow(entry, firstProblem(customer.error));
    if (!hasAmount) return { line, status: 'ready', values: customer.data };

    const terms = importedTerms.safeParse(withDefaults(fields, rules));
    if (!terms.success) return problemRow(entry, firstProblem(terms.error));
    const problem = problemWith(terms.data);
    if (problem) return problemRow(entry, problem);
    return { line, status: 'ready', values: Object.assign(terms.data, customer.data) };
  });
}
