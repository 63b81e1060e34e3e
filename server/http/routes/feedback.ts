import { feedback } from '../../../domain/schemas/accounts';
import { feedbackRequest } from '../../../domain/schemas/requests';
import { sendFeedback } from '../../actions/accounts/send-feedback';
import { answers, type Api, type HttpOptions } from '../api';
import { newRecordId } from '../idempotency';

export function feedbackRoute(api: Api, { context }: HttpOptions): void {
  api.post(
    '/feedback',
    { schema: { summary: 'Send feedback', body: feedbackRequest, response: answers(feedback) } },
    (request) =>
      sendFeedback(context, request.businessId, request.body, newRecordId(context, request)),
  );
}
