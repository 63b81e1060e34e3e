import pino from 'pino';
import { Random } from '../../bench/support/random';
import { createSandbox } from '../../sandbox/sandbox';
import { sandboxSettings } from '../../sandbox/settings';
import { changeDebit } from '../../server/actions/change-books';
import { retryDebit } from '../../server/actions/debits/retry-debit';
import { createWebhookInbox } from '../../server/actions/events/webhook-inbox';
import { embeddedWatch } from '../../server/actions/holds/watch';
import { cancelMandate } from '../../server/actions/mandates/cancel-mandate';
import { createMandate } from '../../server/actions/mandates/create-mandate';
import { pauseMandate } from '../../server/actions/mandates/pause-mandate';
import { sendMandate } from '../../server/actions/mandates/send-mandate';
import { recordPayment } from '../../server/actions/payments/record-payment';
import { undoPayment } from '../../server/actions/payments/reverse-payment';
import { createCollector } from '../../server/collector/collector';
import { findCustomer } from '../../server/db/reads/customers';
import { readDashboard } from '../../server/db/reads/dashboard';
import { createProviders } from '../../server/providers/providers';
import { readProviderSettings } from '../../server/providers/settings';
import { openBusiness } from './people/businesses';
import { mandateRequest } from './people/sales';

/** An approved mandate for ₹2,500 on 10 March and 10 April. Nothing happens until it is told to. */
export async function approvedMandate(database, rail) {
  await database.empty();
  const { db } = database;
  const random = new Random(1);
  const publicUrl = 'http://server.invalid';
  let held = null;
  const receive = async ({ url, ...webhook }) =>
    (await inbox({ ...webhook, endpoint: url.split('/webhooks/')[1] })) === 'accepted';
  const sandbox = createSandbox({
    publicUrl,
    realNow: () => Date.parse('2027-03-01T08:00+05:30'),
    deliver: async (webhook) => (held ? held.push(webhook) > 0 : receive(webhook)),
  });
  const transport = async (request) => ({ kind: 'answered', ...(await sandbox.handle(request)) });
  const settings = readProviderSettings(sandboxSettings('http://sandbox.invalid'));
  const context = {
    db,
    providers: createProviders(settings, { transport, now: sandbox.now }),
    clock: { now: sandbox.now, sync: async () => {} },
    watch: embeddedWatch(db),
    newId: () => random.id(),
    log: pino(),
    publicUrl,
    noticeLeadHours: 24,
    providerTimeoutMs: 30_000,
  };
  const inbox = createWebhookInbox(context);
  const collector = createCollector(context, { callsInFlight: 1 });
  const goTo = (time) => sandbox.setClock(new Date(`2027-03-${time}+05:30`));
  async function work() {
    for (let round = 0; round < 2; round += 1) {
      await collector.drain();
      await sandbox.settle();
    }
  }

  const business = await openBusiness(context, sandbox, 0);
  await work();
  const [customer] = business.customers;
  const mandate = (id) =>
    db.selectFrom('mandates').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  async function send(more = {}) {
    const terms = {
      amountType: 'fixed',
      amountPaise: 250_000,
      frequency: 'monthly',
      totalDebits: 2,
    };
    const request = mandateRequest(customer, { ...terms, rail, startDate: '2027-03-10', ...more });
    const id = random.id();
    await createMandate(context, business.id, request, id);
    await sendMandate(context, business.id, id);
    return id;
  }
  async function tell(type, providerRef) {
    sandbox.sendEvent({ type, providerRef });
    await work();
  }
  const approve = async (id) => tell('authorised', (await mandate(id)).providerMandateRef);
  const id = await send();
  await approve(id);

  const debits = db.selectFrom('debits').selectAll().where('mandateId', '=', id);
  const debit = () => debits.orderBy('sequenceNo').executeTakeFirst();
  const view = () => ({ ...context, businessId: business.id, now: sandbox.now() });
  return {
    context,
    sandbox,
    id,
    goTo,
    debit,
    work,
    send,
    approve,
    tell,
    async workAt(...times) {
      for (const time of times) {
        goTo(time);
        await work();
      }
    },
    /** Keeps back the webhooks that the step causes, until the returned function is called. */
    async holdingWebhooks(step) {
      const webhooks = (held = []);
      await step();
      held = null;
      return async () => {
        for (const webhook of webhooks) await receive(webhook);
      };
    },
    async pay(amountPaise) {
      const paymentId = random.id();
      const payment = { amountPaise, method: 'cash', mandateId: id };
      await recordPayment(context, business.id, customer.id, payment, paymentId);
      return paymentId;
    },
    undo: (paymentId) => undoPayment(context, business.id, paymentId),
    balance: async () => (await findCustomer(view(), customer.id)).balance,
    home: () => readDashboard(view(), null),
    cancel: () => cancelMandate(context, business.id, id),
    pause: () => pauseMandate(context, business.id, id),
    retry: async () => retryDebit(context, business.id, (await debit()).id),
    change: async (change) => changeDebit(context, business.id, (await debit()).id, change),
  };
}
