import type { ImportKind } from '../../../domain/batch-words';
import { earliestRunDate } from '../../../domain/book/timing';
import { dayOf } from '../../../domain/calendar';
import { groupBy } from '../../../domain/group-by';
import { Refusal } from '../../../domain/problems';
import { whyNotOnRail } from '../../../domain/rail-standing';
import type { Defaults, SheetFacts } from '../../../domain/schemas/batches';
import { matchBillRows } from '../../../domain/sheets/bill-rows';
import { frequencyInHeading } from '../../../domain/sheets/cells';
import { type Entry, readEntries } from '../../../domain/sheets/entries';
import { markExisting } from '../../../domain/sheets/find-existing';
import { findLayout } from '../../../domain/sheets/layout';
import { checkMandateRows, type MandateRules } from '../../../domain/sheets/mandate-rows';
import { placeBills } from '../../../domain/sheets/place-bills';
import type { PlannedRow } from '../../../domain/sheets/planned-row';
import { MAX_ROWS, type Sheet } from '../../../domain/sheets/sheet';
import { defaultStart } from '../../../domain/terms';
import { usualPurpose } from '../../../domain/usual-purpose';
import type { Frequency } from '../../../domain/vocabulary';
import { billsComing, knownPeople, liveParties } from '../../db/batches/known-records';
import type { SheetChoices } from '../../db/batches/tables';
import { found } from '../../db/reads/paging';
import type { View } from '../../db/reads/view';
import type { Context } from '../context';
import { readWholeBooks } from '../read-books';

export interface OpenSheets {
  kind: ImportKind;
  sheets: Sheet[];
  choices: SheetChoices;
}

const USUAL_DEBITS = 12;
const DEBITS_IN_A_YEAR: Partial<Record<Frequency, number>> = {
  quarterly: 4,
  half_yearly: 2,
  yearly: 1,
};
/** How many whole books are in memory at once. */
export const CHUNK_MANDATES = 500;

export async function markWhatExists(view: View, rows: PlannedRow[]): Promise<void> {
  const ready = rows.filter((row) => row.status === 'ready');
  markExisting(
    rows,
    await knownPeople(
      view,
      ready.map((row) => String(row.values.mobile)),
    ),
  );
}

export async function tryBills(context: Context, view: View, rows: PlannedRow[]): Promise<void> {
  const ready = groupBy(
    rows.filter((row) => row.status === 'ready'),
    (row) => row.mandateId ?? '',
  );
  // Read before the books, so that a bill made meanwhile is in one or the other.
  const coming = groupBy(await billsComing(view), (row) => row.mandateId);
  const ids = [...ready.keys()];
  for (let from = 0; from < ids.length; from += CHUNK_MANDATES) {
    for (const book of await readWholeBooks(
      context,
      view.db,
      ids.slice(from, from + CHUNK_MANDATES),
    )) {
      const { id } = book.mandate;
      placeBills(book, ready.get(id) ?? [], coming.get(id)?.map(({ fields }) => fields) ?? []);
    }
  }
}

type Planner = (
  context: Context,
  view: View,
  entries: Entry[],
  choices: SheetChoices & { amountHeading: string },
) => Promise<{ rows: PlannedRow[]; defaults: Defaults }>;

const planMandates: Planner = async ({ providers }, view, entries, choices) => {
  const { db, businessId, now, noticeLeadHours } = view;
  const business = await db
    .selectFrom('businesses')
    .select(['category', 'status', 'enachStatus'])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow();
  const railProblems: MandateRules['railProblems'] = {};
  if (whyNotOnRail(business, 'enach')) railProblems.enach = 'enach_not_active';
  if (!providers.rails.enach) railProblems.enach = 'rail_unavailable';
  if (!providers.rails.upi) railProblems.upi = 'rail_unavailable';

  const today = dayOf(now);
  const frequency = frequencyInHeading(choices.amountHeading) ?? 'monthly';
  const terms = {
    purpose: usualPurpose(business.category),
    amountType: 'fixed',
    frequency,
    rail: 'upi',
    totalDebits: choices.defaults.endDate ? null : (DEBITS_IN_A_YEAR[frequency] ?? USUAL_DEBITS),
    ...choices.defaults,
  } satisfies Defaults;
  const defaults = { startDate: defaultStart(terms, today, noticeLeadHours), ...terms };
  const { addCustomers } = choices;
  const rows = checkMandateRows(entries, {
    defaults,
    addCustomers,
    today,
    noticeLeadHours,
    railProblems,
  });
  await markWhatExists(view, rows);
  return { rows, defaults };
};

const planBills: Planner = async (context, view, entries, { defaults }) => {
  const soonest = earliestRunDate({ ...view, rail: 'upi', lastFailedAt: null });
  const rows = matchBillRows(entries, await liveParties(view), defaults);
  await tryBills(context, view, rows);
  return { rows, defaults: { label: defaults.label ?? null, date: defaults.date ?? soonest } };
};

const PLANNERS: Record<ImportKind, Planner> = { mandates: planMandates, bills: planBills };

/** The preview that these cells and choices give today. It changes nothing. */
export async function planSheet(
  context: Context,
  view: View,
  { kind, sheets, choices }: OpenSheets,
): Promise<{ rows: PlannedRow[]; facts: SheetFacts }> {
  const sheet = found(sheets.slice(choices.sheet));
  const layout = findLayout(kind, sheet, choices.columns);
  const entries = readEntries(sheet, { kind, layout, ...choices });
  if (sheet.cutShort || entries.filter((entry) => !entry.leftOut).length > MAX_ROWS) {
    throw new Refusal('too_many_rows', 'file');
  }

  // An empty cell in a column of amounts is a flat that pays nothing, not one that pays the default.
  const { amountPaise: _, ...butAmount } = choices.defaults;
  const given = layout.columns.amountPaise == null ? choices.defaults : butAmount;
  const { rows, defaults } = await PLANNERS[kind](context, view, entries, {
    ...choices,
    defaults: given,
    amountHeading: layout.headings[layout.columns.amountPaise ?? -1] ?? '',
  });
  const total = entries.findLast((entry) => entry.leftOut === 'total')?.fields.amountPaise;
  const facts = {
    ...layout,
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
    defaults,
    addCustomers: choices.addCustomers,
    sheetTotalPaise: typeof total === 'number' ? total : null,
  };
  return { rows, facts };
}
