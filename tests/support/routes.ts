// For tests that walk the OpenAPI document, so that a new route is covered unasked.
import { addDays } from '../../domain/calendar';
import type { Client } from './client';
import { BUSINESS, enachDetails, newMobile } from './samples';
import type { SandboxClient } from './sandbox-client';
import { preview } from './sheets';

export interface RouteRequest {
  /** Fills the path's first parameter. A row's `{line}` is 2. */
  id?: string;
  query?: Record<string, string>;
  body?: unknown;
  /** A file, in place of a JSON body. */
  raw?: string;
}

export async function listRoutes(server: Client) {
  const { paths } = await server.get('/openapi.json');
  return Object.entries<object>(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, { security, parameters = [], requestBody }]) => {
      const method = verb.toUpperCase();
      return {
        name: `${method} ${path}`,
        method,
        path,
        needsSignIn: security !== undefined,
        queryFields: parameters.filter((p) => p.in === 'query').map((p) => p.name) as string[],
        bodyFields: Object.keys(requestBody?.content['application/json'].schema.properties ?? {}),
        send(client: Client, { id = '', query, body, raw }: RouteRequest, options = {}) {
          const url = path.replace(/\{\w+\}/, () => encodeURIComponent(id)).replace('{line}', '2');
          return client.call(method, `${url}?${new URLSearchParams(query)}`, body, {
            raw,
            ...options,
          });
        },
      };
    }),
  );
}

export type Route = Awaited<ReturnType<typeof listRoutes>>[number];

/**
 * A new merchant with records in every state, and for each signed-in route a request of theirs
 * that succeeds once, in any order. It moves the clock by days, so the approval links of a
 * merchant furnished earlier lapse.
 */
export async function furnishMerchant(server: SandboxClient, name = 'Asha Verma') {
  const merchant = await server.merchant();
  const customer = await merchant.addCustomer({ name });
  const own = { customerId: customer.id };
  const bouncing = [await merchant.activeMandate(own), await merchant.activeMandate(own)];
  const paidTwice = await merchant.activeMandate(own);
  const pausedLong = await merchant.activeMandate({
    ...own,
    startDate: addDays(paidTwice.startDate, -1),
  });
  await merchant.post(`/mandates/${pausedLong.id}/pause`);
  await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
  await server.moveTo(bouncing[0].startDate, '09:00');
  await server.behave({ debits: 'succeed' });

  const [toRetry, toSkip, toMarkPaid] = await merchant.debitsOf(bouncing[0].id);
  const [toDismiss] = await merchant.debitsOf(bouncing[1].id);
  const pending = await merchant.pendingMandate(own);
  const paused = await merchant.post(`/mandates/${(await merchant.activeMandate(own)).id}/pause`);
  const variable = await merchant.activeMandate({ ...own, amountType: 'variable_max' });
  const ended = async () =>
    merchant.post(`/mandates/${(await merchant.activeMandate(own)).id}/cancel`);
  const [toRestore] = await merchant.debitsOf((await merchant.activeMandate(own)).id);
  await merchant.post(`/debits/${toRestore.id}/skip`);
  const sheet = `Name,Mobile,Amount\n${name},${newMobile()},2500`;
  const batch = { id: (await preview(merchant, sheet)).id };
  const pauseMany = { action: 'pause', mandateIds: [paused.id] };
  const [overpaid] = await merchant.debitsOf(paidTwice.id);
  const payments = `/customers/${customer.id}/payments`;
  const cash = { amountPaise: 100_00, method: 'cash' };
  await merchant.post(payments, { ...cash, debitId: overpaid.id });
  await server.event('debit_succeeded', overpaid.providerPaymentRef);
  const toRefund = (await merchant.list(payments)).find(({ kind }) => kind === 'autopay');
  const toUndo = await merchant.post(payments, { ...cash, mandateId: pending.id });
  const roomy = await merchant.activeMandate({ ...own, maxAmountPaise: 5000_00 });
  const [, toChange] = await merchant.debitsOf(roomy.id);
  const rise = { amountPaise: 3000_00 };
  const risen = { amountPaise: '300000' };
  const page = { query: { limit: '1' } };

  const requests: Record<string, RouteRequest> = {
    'GET /business': {},
    'PUT /business': { body: { name: `${name} Stores`, autoRetry: false } },
    'GET /business/enach/terms': {},
    'POST /business/enach': { body: enachDetails(merchant.mobile) },
    'GET /customers': page,
    'POST /customers': { body: { name, mobile: newMobile() } },
    'GET /customers/{id}': { id: customer.id },
    'PUT /customers/{id}': { id: customer.id, body: { name, mobile: newMobile() } },
    'DELETE /customers/{id}': { id: (await merchant.addCustomer({ name })).id },
    'GET /mandates': page,
    'POST /mandates': { body: await merchant.terms({ ...own, startDate: '2041-01-01' }) },
    'GET /mandates/{id}': { id: pending.id },
    'PUT /mandates/{id}': {
      id: (await merchant.draftMandate(own)).id,
      body: await merchant.terms({ ...own, startDate: '2041-01-01' }),
    },
    'DELETE /mandates/{id}': { id: (await merchant.draftMandate(own)).id },
    'GET /mandates/{id}/debits': { id: pending.id, ...page },
    'GET /mandates/{id}/timeline': { id: pending.id, ...page },
    'POST /mandates/{id}/send': { id: (await merchant.draftMandate(own)).id },
    'POST /mandates/{id}/resend': { id: pending.id },
    'POST /mandates/{id}/message': { id: pending.id },
    'POST /mandates/{id}/upi-request': { id: pending.id },
    'POST /mandates/{id}/pause': { id: (await merchant.activeMandate(own)).id },
    'POST /mandates/{id}/resume': { id: paused.id },
    'POST /mandates/{id}/cancel': { id: (await merchant.activeMandate(own)).id },
    'POST /mandates/{id}/collect': { id: variable.id, body: { amountPaise: 500_00 } },
    'POST /mandates/{id}/change': { id: roomy.id, body: rise },
    'PUT /debits/{id}': { id: toChange.id, body: rise },
    'GET /mandates/{id}/change/preview': { id: roomy.id, query: risen },
    'GET /debits/{id}/change/preview': { id: toChange.id, query: risen },
    'GET /mandates/{id}/collect/preview': { id: roomy.id, query: { ...risen, label: 'Levy' } },
    'GET /mandates/{id}/pause/preview': { id: roomy.id },
    'POST /mandates/{id}/write-off': { id: (await ended()).id, body: { writeOff: 'future' } },
    'POST /mandates/{id}/keep-dues': { id: (await merchant.pendingMandate(own)).id },
    'POST /mandates/{id}/restore': { id: pausedLong.id, body: { from: pausedLong.startDate } },
    'GET /mandates/{id}/send-again': { id: (await ended()).id },
    'POST /debits/{id}/restore': { id: toRestore.id },
    'GET /customers/{id}/payments/preview': { id: customer.id, query: { amountPaise: '100' } },
    'POST /customers/{id}/payments': { id: customer.id, body: { ...cash, mandateId: pending.id } },
    'POST /payments/{id}/undo': { id: toUndo.id },
    'POST /payments/{id}/refund': { id: toRefund.id },
    'GET /debits': page,
    'GET /debits/upcoming': page,
    'GET /debits/{id}': { id: toRetry.id },
    'POST /debits/{id}/retry': { id: toRetry.id },
    'POST /debits/{id}/skip': { id: toSkip.id },
    'POST /debits/{id}/paid-outside': { id: toMarkPaid.id },
    'GET /customers/{id}/dues': { id: customer.id, ...page },
    'GET /customers/{id}/payments': { id: customer.id, ...page },
    'GET /payments': page,
    'GET /payments/{id}': { id: (await merchant.get('/payments')).items[0].id },
    'GET /statement': {},
    'GET /statement.xlsx': {},
    'GET /dashboard': {},
    'GET /attention': page,
    'POST /attention/dismiss': {
      body: { kind: 'debit_failed', mandateId: toDismiss.mandateId, debitId: toDismiss.id },
    },
    'POST /attention/restore': {
      body: { kind: 'debit_failed', mandateId: toRetry.mandateId, debitId: toRetry.id },
    },
    'GET /statement.csv': { query: { from: '2040-01-01', to: '2040-12-31' } },
    'GET /batches': page,
    'POST /batches': { body: pauseMany },
    'POST /batches/import': { query: { kind: 'mandates' }, raw: sheet },
    'GET /batches/sample.xlsx': { query: { kind: 'bills' } },
    'GET /batches/{id}': batch,
    'PUT /batches/{id}': { ...batch, body: { defaults: { totalDebits: 6 } } },
    'GET /batches/{id}/cells': batch,
    'GET /batches/{id}/rows': { ...batch, ...page },
    'PUT /batches/{id}/rows/{line}': { ...batch, body: { amountPaise: 900_00 } },
    'POST /batches/{id}/start': { id: (await merchant.post('/batches', pauseMany)).id },
    'POST /batches/{id}/send-again': batch,
    'GET /batches/{id}/result.csv': batch,
    'POST /feedback': { body: { category: 'issue', text: `Something ${name} noticed` } },
  };
  /** These cannot succeed for this merchant in any order: they repeat a step, or end the session. */
  const others: Record<string, RouteRequest> = {
    'POST /business': { body: BUSINESS },
    'POST /test/enach': {},
    'POST /test/sample': {},
    'POST /auth/sign-out': {},
  };

  function requestFor(route: Route): RouteRequest {
    const request = requests[route.name] ?? others[route.name];
    if (!request) throw new Error(`Give ${route.name} a request in tests/support/routes.ts.`);
    return request;
  }

  /** The routes of `all` that need sign-in and have a request that succeeds. */
  function succeeding(all: Route[]) {
    return all.filter((route) => route.needsSignIn && requestFor(route) && !others[route.name]);
  }

  return { merchant, customer, pending, toDismiss, requestFor, succeeding };
}
