import { dayOf, monthOf } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import { pageQuery, statementQuery } from '../../../domain/schemas/queries';
import { attentionRow, dashboard, mandate, pageOf } from '../../../domain/schemas/records';
import { dismissRequest } from '../../../domain/schemas/requests';
import { findBusiness } from '../../actions/accounts/find-business';
import { dismissAttention } from '../../actions/dismiss-attention';
import { listAttention } from '../../db/reads/attention';
import { readDashboard } from '../../db/reads/dashboard';
import { findMandate } from '../../db/reads/mandates';
import { streamStatement } from '../../db/reads/statement';
import { answers, type Api, type HttpOptions } from '../api';
import { viewOf } from './view-of';

export function overviewRoutes(api: Api, { context }: HttpOptions): void {
  api.get(
    '/dashboard',
    { schema: { summary: "Home's figures", response: answers(dashboard) } },
    (request) => readDashboard(viewOf(context, request)),
  );

  const rows = { querystring: pageQuery, response: answers(pageOf(attentionRow)) };
  api.get('/attention', { schema: { summary: 'List what needs attention', ...rows } }, (request) =>
    listAttention(viewOf(context, request), request.query),
  );

  api.post(
    '/attention/dismiss',
    { schema: { summary: 'Dismiss a row', body: dismissRequest, response: answers(mandate) } },
    async (request) => {
      await dismissAttention(context, request.businessId, request.body);
      return findMandate(viewOf(context, request), request.body.mandateId);
    },
  );

  api.get(
    '/statement.csv',
    { schema: { summary: 'Download debits as CSV', querystring: statementQuery } },
    async (request, reply) => {
      const view = viewOf(context, request);
      const month = monthOf(dayOf(view.now));
      const from = request.query.from ?? month.from;
      const to = request.query.to ?? month.to;
      if (to < from) throw new Refusal('end_before_start', 'to');
      const { language } = await findBusiness(context.db, request.session.ownerUid);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="statement-${from}-to-${to}.csv"`)
        .send(streamStatement(view, { from, to }, language));
    },
  );
}
