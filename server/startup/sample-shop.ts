// The server's side of the sandbox's sample shop. Only a server in sandbox mode loads this file.
import type { Logger } from 'pino';
import { Refusal } from '../../domain/problems';
import { paymentRequest } from '../../domain/schemas/payment-requests';
import { customerRequest, mandateRequest } from '../../domain/schemas/requests';
import type { Language } from '../../domain/vocabulary';
import type { AccountContext } from '../actions/accounts/account-context';
import { createCustomer } from '../actions/accounts/create-customer';
import { findBusiness } from '../actions/accounts/find-business';
import { derivedId } from '../actions/accounts/ids';
import { createWebhookInbox } from '../actions/events/webhook-inbox';
import { createMandate } from '../actions/mandates/create-mandate';
import { messagePayer } from '../actions/mandates/message-payer';
import { sendMandate } from '../actions/mandates/send-mandate';
import { payNow } from '../actions/payments/pay-now';
import { recordPayment } from '../actions/payments/record-payment';
import { collectAmong, nextDueAmong } from '../collector/collect-apart';
import type { Database } from '../db/database';
import { createProviders } from '../providers/providers';
import { readProviderSettings } from '../providers/settings';
import type { SampleShop, Simulator } from './simulator';

const customerIdOf = (context: AccountContext, businessId: string, place: number): string =>
  derivedId(context, 'sample', businessId, String(place));

/** Transactions begun on it are parts of `trx`. */
function joining(trx: Database): Database {
  const joined = { execute: (work: (trx: Database) => unknown) => work(trx) };
  return new Proxy(trx, {
    get(target, name) {
      const value = name === 'transaction' ? () => joined : Reflect.get(target, name);
      return typeof value === 'function' && name !== 'fn' ? value.bind(target) : value;
    },
  });
}

/** The collector logs what it cannot save and tries again, which here would go on for months. */
function throwingErrors(log: Logger): Logger {
  return Object.assign(log.child({}), {
    error(details: { err?: unknown }) {
      throw details.err;
    },
  });
}

function shopOf(context: AccountContext, business: { id: string; language: Language }): SampleShop {
  const { db, newId } = context;
  const businessId = business.id;
  const inbox = createWebhookInbox(context);
  const mandateIds: string[] = [];
  return {
    async sell({ name, mobile, terms }, startDate) {
      const customerId = customerIdOf(context, businessId, mandateIds.length);
      const customer = customerRequest.parse({ name: name[business.language], mobile });
      await createCustomer(context, businessId, customer, customerId);

      const mandateId = newId();
      const asked = { ...terms, customerId, startDate, amountType: 'fixed', rail: 'upi' };
      await createMandate(context, businessId, mandateRequest.parse(asked), mandateId);
      await sendMandate(context, businessId, mandateId);
      mandateIds.push(mandateId);
      const sent = db
        .selectFrom('mandates')
        .select('providerMandateRef')
        .where('id', '=', mandateId);
      const { providerMandateRef } = await sent.executeTakeFirstOrThrow();
      return { customerId, mandateId, mandateRef: providerMandateRef ?? '' };
    },
    textLink: ({ mandateId }) => messagePayer(context, businessId, mandateId, newId()),
    takeCash({ customerId }, amountPaise) {
      const payment = paymentRequest.parse({ amountPaise, method: 'cash' });
      return recordPayment(context, businessId, customerId, payment, newId());
    },
    async openPayNow({ mandateId }) {
      await payNow(context, mandateId, { choice: 'overdue', form: 'qr' });
    },
    nextDueAt: () => nextDueAmong(context, mandateIds),
    collect: () => collectAmong(context, mandateIds),
    async receive({ url, headers, body }) {
      const endpoint = url.slice(`${context.publicUrl}/webhooks/`.length);
      return (await inbox({ endpoint, headers, body })) === 'accepted';
    },
  };
}

/**
 * Runs the ordinary actions on a clock of their own, all in one transaction: so the collector never
 * sees the months half played, and a failure leaves nothing. A business is filled only once.
 */
export async function fillWithSample(
  context: AccountContext,
  simulator: Simulator,
  ownerUid: string,
): Promise<void> {
  const business = await findBusiness(context.db, ownerUid);
  if (business.suspended || (await context.watch.check()).hold) {
    throw new Refusal('collection_held');
  }
  if (business.status !== 'active' && business.providerMerchantId) {
    await simulator.approveBusiness(business.providerMerchantId);
  }

  await context.db.transaction().execute(async (trx) => {
    await trx
      .selectFrom('businesses')
      .select('id')
      .where('id', '=', business.id)
      .forNoKeyUpdate()
      .execute();
    const first = trx
      .selectFrom('customers')
      .select('id')
      .where('id', '=', customerIdOf(context, business.id, 0));
    if (await first.executeTakeFirst()) return;

    await simulator.playSample({
      publicUrl: context.publicUrl,
      openShop({ now, transport }) {
        const providers = createProviders(readProviderSettings(simulator.env), { now, transport });
        const clock = { now, sync: async () => {} };
        const log = throwingErrors(context.log);
        return shopOf({ ...context, db: joining(trx), providers, clock, log }, business);
      },
    });
  });
}
