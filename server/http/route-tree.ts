import type { Api, HttpOptions } from './api';
import { honourIdempotencyKeys, isWrite } from './idempotency';
import { payerRoutes } from './payer/payer-routes';
import { addressOf, limitRate, SESSIONS_PER_ADDRESS } from './request-rate';
import { requireBusiness, requireSignIn } from './require-sign-in';
import { batchFileRoutes, batchRoutes, importRoute } from './routes/batches';
import { businessRoutes, enachRoutes, sampleRoutes } from './routes/business';
import { customerRoutes } from './routes/customers';
import { debitRoutes } from './routes/debits';
import { feedbackRoute } from './routes/feedback';
import { mandateRoutes } from './routes/mandates';
import { overviewRoutes } from './routes/overview';
import { paymentWriteRoutes } from './routes/payment-writes';
import { paymentRoutes } from './routes/payments';
import { healthRoute, serviceRoutes } from './routes/service';
import { signInRoutes, signOutRoute } from './routes/sign-in';
import { statementRoutes } from './routes/statement';
import { termChangeRoutes, termPreviewRoutes } from './routes/term-changes';
import { webhookRoutes } from './routes/webhooks';

type Branch = (scope: Api, options: HttpOptions) => void;

/** Each branch's hooks cover all that is below it, so a route is guarded by where it is listed. */
export function routeTree(root: Api, options: HttpOptions): void {
  const { context, requestsPerMinute, testRoutes, wake } = options;
  const add = (parent: Api, ...branches: Branch[]): void => {
    for (const branch of branches) parent.register(async (scope: Api) => branch(scope, options));
  };

  function onTheClock(scope: Api): void {
    scope.addHook('preHandler', () => context.clock.sync());
    add(scope, webhookRoutes, counted);
  }

  function counted(scope: Api): void {
    const perAddress = requestsPerMinute * SESSIONS_PER_ADDRESS;
    scope.addHook('onRequest', limitRate(scope, perAddress, addressOf));
    add(scope, serviceRoutes, signInRoutes, payerRoutes, signedIn);
  }

  function signedIn(scope: Api): void {
    requireSignIn(scope, options);
    add(scope, signOutRoute, repeatable);
  }

  function repeatable(scope: Api): void {
    honourIdempotencyKeys(scope, options);
    scope.addHook('onSend', async ({ method }) => {
      if (isWrite(method)) wake();
    });
    add(scope, businessRoutes, withBusiness);
  }

  function withBusiness(scope: Api): void {
    requireBusiness(scope);
    add(scope, termChangeRoutes, termPreviewRoutes);
    add(scope, paymentWriteRoutes, sampleRoutes);
    add(scope, enachRoutes, customerRoutes, mandateRoutes, debitRoutes);
    add(scope, overviewRoutes, paymentRoutes, statementRoutes, feedbackRoute);
    add(scope, batchRoutes, batchFileRoutes, importRoute);
  }

  root.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  add(root, healthRoute, onTheClock);
  if (testRoutes) root.register(testRoutes);
}
