import type { PageQuery } from '../../../domain/schemas/queries';
import type { AttentionRow, Debit, Mandate, Page } from '../../../domain/schemas/records';
import type { AttentionAction, AttentionKind } from '../../../domain/vocabulary';
import { attentionSections, type Section } from './attention-sections';
import { loadDebits } from './debit-records';
import { loadMandates } from './mandates';
import { badCursor, byId, decodeCursor, type Place, readPlaces, toPage } from './paging';
import type { View } from './view';

interface SectionPlace extends Place {
  section: Section['name'];
}

/** Reads section after section until the page is full. A cursor starts with its section's name. */
async function readSections(view: View, query: PageQuery): Promise<Page<SectionPlace>> {
  const sections = attentionSections(view);
  const cursor = decodeCursor(query.cursor);
  const first = cursor ? sections.findIndex(({ name }) => name === cursor[0]) : 0;
  if (first < 0) throw badCursor();

  const places: SectionPlace[] = [];
  for (const section of sections.slice(first)) {
    const count = query.limit + 1 - places.length;
    if (count === 0) break;
    const after = cursor && section === sections[first] ? cursor.slice(1) : null;
    for (const { id, keys } of await readPlaces(view.db, section, { after, count })) {
      places.push({ id, section: section.name, keys: [section.name, ...keys] });
    }
  }
  return toPage(places, query.limit);
}

function actionFor(kind: AttentionKind, mandate: Mandate, debit?: Debit): AttentionAction {
  if (kind === 'link_expiring') return 'share';
  if (debit?.canRetry) return 'retry';
  return mandate.canSendAgain ? 'send_again' : 'call';
}

function toRow(kind: AttentionKind, mandate: Mandate, debit?: Debit): AttentionRow {
  return {
    kind,
    mandateId: mandate.id,
    customerName: mandate.customerName,
    customerMobile: mandate.customerMobile,
    // A mandate that was never approved is known by its instalment, and any other by its dues.
    amountPaise:
      debit?.amountPaise ??
      (kind === 'link_expiring' || mandate.status === 'failed'
        ? mandate.amountPaise
        : mandate.owedPaise),
    action: actionFor(kind, mandate, debit),
    mandate,
    ...(debit && { debitId: debit.id, debit }),
  };
}

export async function listAttention(view: View, query: PageQuery): Promise<Page<AttentionRow>> {
  const { items: places, nextCursor } = await readSections(view, query);
  const idsIn = (...sections: Section['name'][]): string[] =>
    places.filter(({ section }) => sections.includes(section)).map(({ id }) => id);

  const debits = byId(await loadDebits(view, idsIn('debits')));
  const mandates = byId(
    await loadMandates(view, [
      ...idsIn('links', 'revoked', 'unapproved'),
      ...[...debits.values()].map(({ mandateId }) => mandateId),
    ]),
  );
  const predecessorIds = idsIn('unapproved').flatMap(
    (id) => mandates.get(id)?.replacesMandateId ?? [],
  );
  const predecessors = byId(await loadMandates(view, predecessorIds));

  const items = places.flatMap(({ section, id }) => {
    const debit = debits.get(id);
    const mandate = mandates.get(debit?.mandateId ?? id);
    if (!mandate) return [];
    if (section === 'links') return toRow('link_expiring', mandate);
    if (section === 'debits') return toRow('debit_failed', mandate, debit);
    if (section === 'revoked') return toRow('mandate_revoked', mandate);
    const kind = mandate.endReason === 'approval_lapsed' ? 'approval_lapsed' : 'approval_declined';
    return toRow(kind, predecessors.get(mandate.replacesMandateId ?? id) ?? mandate);
  });
  return { items, nextCursor };
}
