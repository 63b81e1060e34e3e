import { dashboardQuery, pageQuery } from '../../../domain/schemas/queries';
import { attentionRow, dashboard, mandate, pageOf } from '../../../domain/schemas/records';
import { dismissRequest } from '../../../domain/schemas/requests';
import { setDismissed } from '../../actions/dismiss-attention';
import { listAttention } from '../../db/reads/attention';
import { readDashboard } from '../../db/reads/dashboard';
import { findMandate } from '../../db/reads/mandates';
import { answers, type Api, type HttpOptions } from '../api';
import { viewOf } from './view-of';

const ROW_STEPS = [
  ['dismiss', true, 'Dismiss a row'],
  ['restore', false, 'Bring a dismissed row back'],
] as const;

export function overviewRoutes(api: Api, { context }: HttpOptions): void {
  api.get(
    '/dashboard',
    {
      schema: {
        summary: "Home's figures",
        querystring: dashboardQuery,
        response: answers(dashboard),
      },
    },
    (request) => readDashboard(viewOf(context, request), request.query.month),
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
}
