import { restoreRequest, writeOffRequest } from '../../../domain/schemas/payment-requests';
import { mandateQuery, pageQuery } from '../../../domain/schemas/queries';
import { mandate, pageOf, timelineEntry, upiRequest } from '../../../domain/schemas/records';
import { mandateRequest } from '../../../domain/schemas/requests';
import { successorProposal } from '../../../domain/schemas/successor';
import { cancelMandate } from '../../actions/mandates/cancel-mandate';
import { deleteDraft, editDraft } from '../../actions/mandates/change-draft';
import { createMandate } from '../../actions/mandates/create-mandate';
import { keepMandateDues } from '../../actions/mandates/keep-dues';
import { messagePayer } from '../../actions/mandates/message-payer';
import { proposeSuccessor } from '../../actions/mandates/propose-successor';
import { requestApproval } from '../../actions/mandates/request-approval';
import { resendMandate } from '../../actions/mandates/resend-mandate';
import { restorePausedDebits } from '../../actions/mandates/restore-paused';
import { resumeMandate } from '../../actions/mandates/resume-mandate';
import { sendMandate } from '../../actions/mandates/send-mandate';
import { writeOffMandate } from '../../actions/mandates/write-off';
import { findMandate, listMandates } from '../../db/reads/mandates';
import { listTimeline } from '../../db/reads/timeline';
import { answers, type Api, byId, type HttpOptions } from '../api';
import { newRecordId } from '../idempotency';
import { viewOf } from './view-of';

const STEPS = [
  ['send', sendMandate, 'Register a draft with the provider'],
  ['resend', resendMandate, 'Share the approval link again'],
  ['resume', resumeMandate, 'Resume a mandate'],
  ['keep-dues', keepMandateDues, 'Collect by hand what a mandate that was never approved owes'],
] as const;

const WRITING_OFF = [
  ['cancel', cancelMandate, 'Cancel a mandate'],
  ['write-off', writeOffMandate, "Write off a mandate's dues"],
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

  for (const [step, action, summary] of WRITING_OFF) {
    const schema = { summary, body: writeOffRequest, ...one };
    api.post(`/mandates/:id/${step}`, { schema }, async (request) => {
      await action(context, request.businessId, request.params.id, request.body.writeOff);
      return findMandate(viewOf(context, request), request.params.id);
    });
  }

  api.post(
    '/mandates/:id/message',
    { schema: { summary: 'Text the link: to approve, or as a reminder', ...one } },
    async (request) => {
      const { businessId, params } = request;
      await messagePayer(context, businessId, params.id, newRecordId(context, request));
      return findMandate(viewOf(context, request), params.id);
    },
  );

  api.post(
    '/mandates/:id/restore',
    {
      schema: { summary: 'Restore the debits that a pause skipped', body: restoreRequest, ...one },
    },
    async (request) => {
      await restorePausedDebits(context, request.businessId, request.params.id, request.body.from);
      return findMandate(viewOf(context, request), request.params.id);
    },
  );

  api.get(
    '/mandates/:id/send-again',
    {
      schema: {
        summary: 'Get the terms that Send again offers',
        params: byId,
        response: answers(successorProposal),
      },
    },
    ({ businessId, params }) => proposeSuccessor(context, businessId, params.id),
  );

  api.post(
    '/mandates/:id/upi-request',
    { schema: { summary: 'Get a upi:// request', params: byId, response: answers(upiRequest) } },
    async ({ businessId, params }) => {
      const request = await requestApproval(context, businessId, params.id, 'qr');
      return { ...request, expiresAt: request.expiresAt.toISOString() };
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
