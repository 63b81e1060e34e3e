// Bills: each entry put on the one mandate that it can be for, and never on one of two.
import * as z from 'zod/mini';
import type { Day } from '../calendar';
import { mandateAllows } from '../mandate-lifecycle';
import type { FieldProblem } from '../problems';
import * as field from '../schemas/fields';
import type { AmountType, MandateStatus } from '../vocabulary';
import { matchKey } from './cells';
import type { Entry } from './entries';
import {
  firstProblem,
  groupBy,
  leftOutRow,
  type PlannedRow,
  problemRow,
  type RowProblem,
} from './planned-row';

/** A live mandate and its customer. */
export interface Party {
  mandateId: string;
  name: string;
  mobile: string;
  label: string | null;
  status: MandateStatus;
  amountType: AmountType;
  amountPaise: number;
  startDate: Day;
  validUntil: Day;
}

export interface Bill {
  mandateId: string;
  label: string | null;
  amountPaise: number;
  date: Day;
}

export interface BillRules {
  parties: Party[];
  billed: Bill[];
  defaultDate: Day | null | undefined;
  /** The first day that leaves time for a notice. */
  soonest: Day;
}

const MAX_CANDIDATES_SHOWN = 10;

const billFields = z.object({
  mobile: field.orBlank(field.mobile),
  label: field.orBlank(field.line(field.MAX_LABEL_LENGTH)),
  amountPaise: field.amountPaise,
  date: field.orBlank(field.day),
});

const takesBills = (party: Party): boolean => party.amountType === 'variable_max';

type Matcher = (fields: Entry['fields'], mobile: string | null) => Party | RowProblem;

function matcherFor(parties: Party[]): Matcher {
  const byId = new Map(parties.map((party) => [party.mandateId, party]));
  const byMobile = groupBy(parties, (party) => party.mobile);
  const byLabel = groupBy(parties, (party) => matchKey(party.label));
  const byName = groupBy(parties, (party) => matchKey(party.name));

  return (fields, mobile) => {
    const { mandateId } = fields;
    if (mandateId) return byId.get(mandateId) ?? { field: 'mandateId', code: 'party_not_found' };
    const [label, name] = [matchKey(fields.mandateLabel), matchKey(fields.name)];
    const named = name
      ? [...new Set([...(byName.get(name) ?? []), ...(byLabel.get(name) ?? [])])]
      : [];
    const clues = [
      ...(mobile ? [byMobile.get(mobile) ?? []] : []),
      ...(label ? [byLabel.get(label) ?? []] : []),
      // Names are spelt many ways, so one that is nobody's does not contradict a mobile or a label.
      ...(named.length > 0 ? [named] : []),
    ].toSorted((one, other) => one.length - other.length);
    const about = mobile ? 'mobile' : label ? 'mandateLabel' : 'name';
    if (!mobile && !label && !name) return { field: about, code: 'required' };
    if (!clues.at(-1)?.length) return { field: about, code: 'party_not_found' };

    const agreed = clues.reduce((left, clue) => left.filter((party) => clue.includes(party)));
    const isOneCustomer = new Set(agreed.map((party) => party.mobile + party.name)).size === 1;
    const fitting = isOneCustomer && agreed.some(takesBills) ? agreed.filter(takesBills) : agreed;
    if (fitting.length === 1 && fitting[0]) return fitting[0];
    const candidates = fitting.length > 0 ? fitting : [...new Set(clues.flat())];
    const mandateIds = candidates.slice(0, MAX_CANDIDATES_SHOWN).map((party) => party.mandateId);
    return { field: about, code: 'party_unclear', mandateIds };
  };
}

function billProblem(party: Party, { amountPaise, date }: Bill): FieldProblem | null {
  if (!takesBills(party)) return { field: 'mandateId', code: 'not_variable' };
  if (!mandateAllows(party.status, 'collect')) {
    return { field: 'mandateId', code: 'mandate_not_active' };
  }
  if (amountPaise > party.amountPaise)
    return { field: 'amountPaise', code: 'amount_above_maximum' };
  return date > party.validUntil ? { field: 'date', code: 'past_validity' } : null;
}

/** A number is used once on a mandate. Without one, only the amount tells two bills apart. */
const keyOf = ({ mandateId, label, amountPaise }: Bill): string =>
  `${mandateId} ${matchKey(label) || `₹${amountPaise}`}`;

export function planBillRows(entries: Entry[], rules: BillRules): PlannedRow[] {
  const match = matcherFor(rules.parties);
  const billed = new Set(rules.billed.map(keyOf));
  const seen = new Set<string>();

  return entries.map((entry): PlannedRow => {
    const { line, fields } = entry;
    if (entry.leftOut) return leftOutRow(entry, entry.leftOut);
    if (entry.problem) return problemRow(entry, entry.problem);
    if (fields.amountPaise === 0) return leftOutRow(entry, 'no_amount');
    const read = billFields.safeParse(fields);
    if (!read.success) return problemRow(entry, firstProblem(read.error));
    const party = match(fields, read.data.mobile);
    if ('code' in party) return problemRow(entry, party);

    const { mandateId, name, mobile } = party;
    const { label, amountPaise } = read.data;
    // A bill that is overdue already runs as soon as it can.
    const date = [read.data.date ?? rules.defaultDate ?? '', party.startDate].reduce(
      (latest, day) => (day > latest ? day : latest),
      rules.soonest,
    );
    const bill = { mandateId, label, amountPaise, date };
    const values = { name, mobile, mandateLabel: party.label, label, amountPaise, date };
    const key = keyOf(bill);
    const isRepeat = seen.has(key);
    seen.add(key);
    if (!isRepeat && billed.has(key)) return { line, status: 'exists', values, mandateId };
    const problem: FieldProblem | null = isRepeat
      ? { field: 'label', code: 'duplicate_row' }
      : billProblem(party, bill);
    return {
      line,
      status: problem ? 'problem' : 'ready',
      values,
      problem: problem ?? undefined,
      mandateId,
    };
  });
}
