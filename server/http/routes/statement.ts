import { Readable } from 'node:stream';
import { dayOf, monthOf, type Period } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import { type StatementQuery, statementQuery } from '../../../domain/schemas/queries';
import { statementTotals } from '../../../domain/schemas/statement';
import { findBusiness } from '../../actions/accounts/find-business';
import { readStatementTotals } from '../../db/reads/statement';
import type { View } from '../../db/reads/view';
import { csvStatement } from '../../statement/csv';
import { answers, type Api, type HttpOptions } from '../api';
import { sendDownload } from '../download';
import { viewOf } from './view-of';

function periodOf({ now }: View, query: StatementQuery): Period {
  const month = monthOf(dayOf(now));
  const [from, to] = [query.from ?? month.from, query.to ?? month.to];
  if (to < from) throw new Refusal('end_before_start', 'to');
  return { from, to };
}

const DOWNLOADS = [
  ['csv', 'Download debits as CSV'],
  ['xlsx', 'Download a summary, payments and dues as a workbook'],
] as const;

export function statementRoutes(api: Api, { context }: HttpOptions): void {
  const totals = { querystring: statementQuery, response: answers(statementTotals) };
  api.get('/statement', { schema: { summary: "A period's totals", ...totals } }, (request) => {
    const view = viewOf(context, request);
    return readStatementTotals(view, periodOf(view, request.query));
  });

  for (const [format, summary] of DOWNLOADS) {
    const schema = { summary, querystring: statementQuery };
    api.get(`/statement.${format}`, { schema }, async (request, reply) => {
      const view = viewOf(context, request);
      const period = periodOf(view, request.query);
      const business = await findBusiness(context.db, request.session.ownerUid);
      const language = request.query.lang ?? business.language;
      const chunks =
        format === 'csv'
          ? csvStatement(view, period, language)
          : (await import('../../statement/xlsx')).xlsxStatement(view, period, {
              ...business,
              language,
            });
      const name = `statement-${period.from}-to-${period.to}`;
      return sendDownload(reply, name, format, Readable.from(chunks, { objectMode: false }));
    });
  }
}
