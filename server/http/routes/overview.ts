import { dayOf, monthOf } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import { pageQuery, statementQuery } from '../../../domain/schemas/queries';
import { attentionRow, dashboard, mandate, pageOf } from '../../../domain/schemas/records';
import { dismissRequest } from '../../../domain/schemas/requests';
import { findBusiness } from '../../actions/accounts/find-business';
import { setDismissed } from '../../actions/dismiss-attention';
import { listAttention } from '../../db/reads/attention';
import { readDashboard } from '../../db/reads/dashboard';
import { findMandate } from '../../db/reads/mandates';
import { streamStatement } from '../../db/reads/statement';
import { answers, type Api, type HttpOptions } from '../api';
import { viewOf } from './view-of';

const ROW_STEPS = [
  ['dismiss', true, 'Dismiss a row'],
  ['restore', false, 'Bring a dismissed row back'],
] as const;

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

  for (const [step, dismissed, summary] of ROW_STEPS) {
    api.post(
      `/attention/${step}`,
      { schema: { summary, body: dismissRequest, response: answers(mandate) } },
      async (request) => {
        await setDismissed(context, request.businessId, request.body, dismissed);
        return findMandate(viewOf(context, request), request.body.mandateId);
      },
    );
  }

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
