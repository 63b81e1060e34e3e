import { payment } from '../../../domain/schemas/payments';
import { customerPaymentQuery, pageQuery, paymentQuery } from '../../../domain/schemas/queries';
import { debit, pageOf } from '../../../domain/schemas/records';
import { listCustomerDues } from '../../db/reads/debits';
import { findPayment, listCustomerPayments, listPayments } from '../../db/reads/payments';
import { answers, type Api, byId, type HttpOptions } from '../api';
import { viewOf } from './view-of';

export function paymentRoutes(api: Api, { context }: HttpOptions): void {
  const payments = { querystring: paymentQuery, response: answers(pageOf(payment)) };
  const ofCustomer = { params: byId, querystring: pageQuery };

  api.get('/payments', { schema: { summary: 'List payments', ...payments } }, (request) =>
    listPayments(viewOf(context, request), request.query),
  );

  api.get(
    '/payments/:id',
    { schema: { summary: 'Read a payment', params: byId, response: answers(payment) } },
    (request) => findPayment(viewOf(context, request), request.params.id),
  );

  api.get(
    '/customers/:id/payments',
    {
      schema: {
        summary: "List a customer's payments",
        ...payments,
        ...ofCustomer,
        querystring: customerPaymentQuery,
      },
    },
    (request) => listCustomerPayments(viewOf(context, request), request.params.id, request.query),
  );

  api.get(
    '/customers/:id/dues',
    {
      schema: {
        summary: 'List what a customer owes',
        ...ofCustomer,
        response: answers(pageOf(debit)),
      },
    },
    (request) => listCustomerDues(viewOf(context, request), request.params.id, request.query),
  );
}
