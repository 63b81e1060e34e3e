// Bills: each entry put on the one mandate that it can be for, and never on one of two.
import * as z from 'zod/mini';
import { groupBy } from '../group-by';
import type { Defaults } from '../schemas/batches';
import * as field from '../schemas/fields';
import type { AmountType } from '../vocabulary';
import { matchKey, partyKey } from './cells';
import type { Entry } from './entries';
import { billKey } from './place-bills';
import {
  firstProblem,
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
  amountType: AmountType;
  amountPaise: number;
  maxAmountPaise: number;
}

const MAX_CANDIDATES_SHOWN = 10;

const billFields = z.object({
  mobile: field.orBlank(field.mobile),
  label: field.orBlank(field.line(field.MAX_LABEL_LENGTH)),
  amountPaise: field.amountPaise,
  date: field.orBlank(field.day),
});

const takesBills = (party: Party): boolean =>
  party.amountType === 'variable_max' || party.maxAmountPaise > party.amountPaise;

type Matcher = (fields: Entry['fields'], mobile: string | null) => Party | RowProblem;

function matcherFor(parties: Party[]): Matcher {
  const byId = new Map(parties.map((party) => [party.mandateId, party]));
  const byMobile = groupBy(parties, (party) => party.mobile);
  const byLabel = groupBy(parties, (party) => matchKey(party.label));
  const byName = groupBy(parties, (party) => partyKey(party.name));

  return (fields, mobile) => {
    const { mandateId } = fields;
    if (mandateId) return byId.get(mandateId) ?? { field: 'mandateId', code: 'party_not_found' };
    const [label, name] = [matchKey(fields.mandateLabel), matchKey(fields.name)];
    const named = name
      ? [...new Set([...(byName.get(partyKey(fields.name)) ?? []), ...(byLabel.get(name) ?? [])])]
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

/** `placeBills` then tries the ready ones on their mandates. */
export function matchBillRows(
  entries: Entry[],
  parties: Party[],
  defaults: Pick<Defaults, 'label' | 'date'>,
): PlannedRow[] {
  const match = matcherFor(parties);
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
    const { amountPaise } = read.data;
    const label = read.data.label ?? defaults.label ?? null;
    const date = read.data.date ?? defaults.date ?? null;
    const values = { name, mobile, mandateLabel: party.label, label, amountPaise, date };
    const key = `${mandateId} ${billKey(values)}`;
    const row = { line, values, mandateId };
    if (seen.has(key))
      return { ...row, status: 'problem', problem: { field: 'label', code: 'duplicate_row' } };
    seen.add(key);
    return { ...row, status: 'ready' };
  });
}
