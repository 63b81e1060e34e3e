import { mandateQuery, pageQuery } from '../../../domain/schemas/queries';
import { mandate, pageOf, timelineEntry, upiRequest } from '../../../domain/schemas/records';
import { mandateRequest } from '../../../domain/schemas/requests';
import { cancelMandate } from '../../actions/mandates/cancel-mandate';
import { deleteDraft, editDraft } from '../../actions/mandates/change-draft';
import { createMandate } from '../../actions/mandates/create-mandate';
import { pauseMandate } from '../../actions/mandates/pause-mandate';
import { requestApproval } from '../../actions/mandates/request-approval';
import { resendMandate } from '../../actions/mandates/resend-mandate';
import { resumeMandate } from '../../actions/mandates/resume-mandate';
import { sendMandate } from '../../actions/mandates/send-mandate';
import { findMandate, listMandates } from '../../db/reads/mandates';
import { listTimeline } from '../../db/reads/timeline';
import { answers, type Api, byId, type HttpOptions } from '../api';
import { newRecordId } from '../idempotency';
import { viewOf } from './view-of';

const STEPS = [
  ['send', sendMandate, 'Register a draft with the provider'],
  ['resend', resendMandate, 'Share the approval link again'],
  ['pause', pauseMandate, 'Pause a mandate'],
  ['resume', resumeMandate, 'Resume a mandate'],
  ['cancel', cancelMandate, 'Cancel a mandate'],
] as const;

export function mandateRoutes(api: Api, { context }: HttpOptions): void {
  const list = { querystring: mandateQuery, response: answers(pageOf(mandate)) };
  const response = answers(mandate);
  const one = { params: byId, response };

  api.get('/mandates', { schema: { summary: 'List or search mandates', ...list } }, (request) =>
    listMandates(viewOf(context, request), request.query),
  );

  api.post(
    '/mandates',
    { schema: { summary: 'Make a draft', body: mandateRequest, response } },
    async (request) => {
      const id = newRecordId(context, request);
      await createMandate(context, request.businessId, request.body, id);
      return findMandate(viewOf(context, request), id);
    },
  );

  api.get('/mandates/:id', { schema: { summary: 'Read a mandate', ...one } }, (request) =>
    findMandate(viewOf(context, request), request.params.id),
  );

  api.put(
    '/mandates/:id',
    { schema: { summary: "Replace a draft's terms", body: mandateRequest, ...one } },
    async (request) => {
      await editDraft(context, request.businessId, request.params.id, request.body);
      return findMandate(viewOf(context, request), request.params.id);
    },
  );

  api.delete(
    '/mandates/:id',
    { schema: { summary: 'Delete a draft', ...one } },
    async (request) => {
      const record = await findMandate(viewOf(context, request), request.params.id);
      await deleteDraft(context, request.businessId, record.id);
      return record;
    },
  );

  for (const [step, action, summary] of STEPS) {
    api.post(`/mandates/:id/${step}`, { schema: { summary, ...one } }, async (request) => {
      await action(context, request.businessId, request.params.id);
      return findMandate(viewOf(context, request), request.params.id);
    });
  }

  api.post(
    '/mandates/:id/upi-request',
    { schema: { summary: 'Get a upi:// request', params: byId, response: answers(upiRequest) } },
    async ({ businessId, params }) => {
      const { uri, expiresAt } = await requestApproval(context, businessId, params.id, 'qr');
      return { uri, expiresAt: expiresAt.toISOString() };
    },
  );

  api.get(
    '/mandates/:id/timeline',
    {
      schema: {
        summary: "List a mandate's history",
        params: byId,
        querystring: pageQuery,
        response: answers(pageOf(timelineEntry)),
      },
    },
    (request) => listTimeline(viewOf(context, request), request.params.id, request.query),
  );
}
