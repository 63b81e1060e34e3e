import { debitQuery, figureQuery, pageQuery, scheduleQuery } from '../../../domain/schemas/queries';
import { debit, pageOf } from '../../../domain/schemas/records';
import { markPaidOutside } from '../../actions/debits/mark-paid-outside';
import { restoreDebit } from '../../actions/debits/restore-debit';
import { retryDebit } from '../../actions/debits/retry-debit';
import { skipDebit } from '../../actions/debits/skip-debit';
import { findDebit, listDebits, listMandateDebits, listUpcoming } from '../../db/reads/debits';
import { answers, type Api, byId, type HttpOptions } from '../api';
import { viewOf } from './view-of';

const STEPS = [
  ['retry', retryDebit, 'Book a retry of a failed debit'],
  ['skip', skipDebit, 'Skip a debit'],
  ['paid-outside', markPaidOutside, 'Mark a debit as paid in another way'],
  ['restore', restoreDebit, 'Undo a skip or Paid outside'],
] as const;

export function debitRoutes(api: Api, { context }: HttpOptions): void {
  const list = { querystring: debitQuery, response: answers(pageOf(debit)) };
  const one = { params: byId, response: answers(debit) };

  api.get(
    '/debits',
    { schema: { summary: 'List debits', ...list, querystring: figureQuery } },
    (request) => listDebits(viewOf(context, request), request.query),
  );

  api.get(
    '/debits/upcoming',
    { schema: { summary: "List the next seven days' debits", ...list, querystring: pageQuery } },
    (request) => listUpcoming(viewOf(context, request), request.query),
  );

  api.get(
    '/mandates/:id/debits',
    {
      schema: {
        summary: "List a mandate's debits",
        params: byId,
        ...list,
        querystring: scheduleQuery,
      },
    },
    (request) => listMandateDebits(viewOf(context, request), request.params.id, request.query),
  );

  api.get('/debits/:id', { schema: { summary: 'Read a debit', ...one } }, (request) =>
    findDebit(viewOf(context, request), request.params.id),
  );

  for (const [step, action, summary] of STEPS) {
    api.post(`/debits/:id/${step}`, { schema: { summary, ...one } }, async (request) => {
      await action(context, request.businessId, request.params.id);
      return findDebit(viewOf(context, request), request.params.id);
    });
  }
}
