import { type Provider, reply } from '../protocol';
import { CREDENTIALS } from '../settings';
import { debitRoutes } from './debits';
import { linkRoutes } from './links';
import { onboardingRoutes } from './onboarding';
import { refundPayment } from './refunds';

const AUTHORIZATION = `Basic ${btoa(`${CREDENTIALS.RAZORPAY_CLIENT_ID}:${CREDENTIALS.RAZORPAY_CLIENT_SECRET}`)}`;

export const razorpay: Provider = {
  name: 'razorpay',
  routes: {
    ...debitRoutes,
    ...linkRoutes,
    ...onboardingRoutes,
    'POST /v1/payments/:id/refund': refundPayment,
  },
  isAuthorised: (call) => call.headers.authorization === AUTHORIZATION,
  wordRefusal({ message, wording }) {
    const error = {
      code: 'BAD_REQUEST_ERROR',
      description: message,
      field: wording.field ?? null,
      source: 'business',
      step: 'payment_initiation',
      reason: wording.code ?? 'input_validation_failed',
      metadata: {},
    };
    return reply({ error }, wording.status ?? 400);
  },
};
