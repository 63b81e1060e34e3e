import {
  paymentPreview,
  paymentRequest,
  previewQuery,
} from '../../../domain/schemas/payment-requests';
import { payment } from '../../../domain/schemas/payments';
import { previewPayment } from '../../actions/payments/preview-payment';
import { recordPayment } from '../../actions/payments/record-payment';
import { refundPayment, undoPayment } from '../../actions/payments/reverse-payment';
import { findPayment } from '../../db/reads/payments';
import { answers, type Api, byId, type HttpOptions } from '../api';
import { newRecordId } from '../idempotency';
import { viewOf } from './view-of';

const REVERSALS = [
  ['undo', undoPayment, 'Undo a recorded payment, a skip or a write-off'],
  ['refund', refundPayment, 'Send back what was overpaid'],
] as const;

export function paymentWriteRoutes(api: Api, { context }: HttpOptions): void {
  const one = { params: byId, response: answers(payment) };

  api.get(
    '/customers/:id/payments/preview',
    {
      schema: {
        summary: 'See which dues a payment would clear',
        params: byId,
        querystring: previewQuery,
        response: answers(paymentPreview),
      },
    },
    ({ businessId, params, query }) => previewPayment(context, businessId, params.id, query),
  );

  api.post(
    '/customers/:id/payments',
    { schema: { summary: 'Record a payment that came another way', body: paymentRequest, ...one } },
    async (request) => {
      const id = newRecordId(context, request);
      await recordPayment(context, request.businessId, request.params.id, request.body, id);
      return findPayment(viewOf(context, request), id);
    },
  );

  for (const [step, action, summary] of REVERSALS) {
    api.post(`/payments/:id/${step}`, { schema: { summary, ...one } }, async (request) => {
      await action(context, request.businessId, request.params.id);
      return findPayment(viewOf(context, request), request.params.id);
    });
  }
}
