import { createHmac } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { CREDENTIALS } from '../settings';
import { ENACH_LINK, march, TestCaller } from '../test-caller';

const PAID = ['payment.authorized', 'payment.captured', 'order.paid'];
const FLOW = 'POST /msg91/api/v5/flow';
const eventsOf = (shop) => shop.take().map(({ event }) => event);

async function linked(behaviour = {}) {
  const shop = new TestCaller();
  shop.sandbox.setBehaviour(behaviour);
  const link = await shop.call(
    'POST /razorpay/v1/subscription_registration/auth_links',
    ENACH_LINK,
  );
  const send = (type) => shop.event({ type, providerRef: link.json.id });
  return { shop, invoice: link.json, send };
}

async function notified(sms = {}, behaviour = {}) {
  const { shop, invoice, send } = await linked(behaviour);
  await send('authorised');
  const token = shop.take()[0].payload.payment.entity.token_id;
  const money = { amount: 15000000, currency: 'INR' };
  const newOrder = async () => (await shop.call('POST /razorpay/v1/orders', money)).json.id;
  const order = await newOrder();
  const notify = (change) =>
    shop.call(FLOW, {
      template_id: CREDENTIALS.MSG91_NOTICE_TEMPLATE_HI,
      recipients: [
        {
          mobiles: '919876543210',
          business: 'Asha Stores',
          amount: '1,50,000.00',
          date: '02-03-2027',
          ref: invoice.id,
          ...change,
        },
      ],
    });
  await notify(sms);
  const pay = (order_id = order) =>
    shop.call('POST /razorpay/v1/payments/create/recurring', {
      ...ENACH_LINK.customer,
      ...money,
      order_id,
      customer_id: invoice.customer_id,
      token,
      recurring: true,
      notes: { attempt: 'D1N1' },
    });
  return { shop, invoice, send, order, newOrder, notify, pay };
}

describe('registration', () => {
  test('an approval sends signed events, the token last', async () => {
    const { shop, invoice, send } = await linked();
    expect(invoice.short_url).toBe(`http://shop.example/test/bank/${invoice.id}`);
    await send('authorised');
    const { headers, body } = shop.received[0];
    const signature = createHmac('sha256', CREDENTIALS.RAZORPAY_WEBHOOK_SECRET).update(body);
    expect(headers['x-razorpay-signature']).toBe(signature.digest('hex'));
    expect(eventsOf(shop)).toEqual([...PAID, 'invoice.paid', 'token.confirmed']);
  });

  test('a slow bank confirms after the link would have expired', async () => {
    const { shop, send } = await linked({ bankDelayHours: 72 });
    await send('authorised');
    await shop.at('04 05:59');
    expect(eventsOf(shop)).toEqual([...PAID, 'invoice.paid']);
    expect(shop.sandbox.nextDueAt()).toEqual(march('04 06:00'));
    await shop.at('04 06:00');
    expect(eventsOf(shop)).toEqual(['token.confirmed']);
  });

  test('a withheld rejection is found by polling', async () => {
    const { shop, invoice, send } = await linked({ tokenWebhooks: 'withhold' });
    await send('declined');
    expect(eventsOf(shop)).toEqual([...PAID, 'invoice.paid']);
    const read = async (path) => (await shop.call(`GET /razorpay/v1/${path}`)).json;
    const payment = await read(`payments/${(await read(`invoices/${invoice.id}`)).payment_id}`);
    expect((await read(`customers/${invoice.customer_id}/tokens`)).items).toMatchObject([
      { id: payment.token_id, recurring_details: { status: 'rejected' } },
    ]);
  });

  test('an unanswered link expires, and cancelling it then is no violation', async () => {
    const { shop, invoice } = await linked();
    await shop.at('02 06:00');
    expect(eventsOf(shop)).toEqual(['invoice.expired']);
    expect((await shop.call(`POST /razorpay/v1/invoices/${invoice.id}/cancel`)).status).toBe(400);
    expect(shop.brokenRules()).toEqual([]);
  });

  test("one account cannot read another's link", async () => {
    const { shop, invoice } = await linked();
    const other = { 'X-Razorpay-Account': 'acc_2' };
    const read = await shop.call(`GET /razorpay/v1/invoices/${invoice.id}`, undefined, other);
    expect(read.status).toBe(400);
    const list = 'GET /razorpay/v1/invoices?receipt=R1';
    expect((await shop.call(list, undefined, other)).json.count).toBe(0);
    expect((await shop.call(list)).json.count).toBe(1);
  });
});

describe('debits', () => {
  test.each([
    [{ amount: '1,49,999.00' }, {}, 'no_notice'],
    [{ date: '03-03-2027' }, {}, 'no_notice'],
    [{}, { notices: 'refuse' }, 'no_notice'],
    [{}, { bankDelayHours: 72 }, 'token_unconfirmed'],
  ])('with SMS %j and behaviour %j, a payment breaks %s', async (sms, behaviour, rule) => {
    const { shop, pay } = await notified(sms, behaviour);
    await shop.at('02 06:00');
    expect((await pay()).status).toBe(400);
    expect(shop.brokenRules()).toEqual([rule]);
  });

  test('a notice must be a day old, and serves one payment', async () => {
    const { shop, invoice, pay, newOrder } = await notified();
    await shop.at('02 05:59');
    await pay();
    await shop.at('02 06:00');
    await pay();
    await pay();
    await pay(await newOrder());
    expect(shop.brokenRules()).toEqual(['notice_lead', 'order_paid', 'no_notice']);
    expect(eventsOf(shop)).toEqual(PAID);
    expect(shop.sandbox.ledger()).toMatchObject({
      notices: [{ mandateRef: invoice.id, amountPaise: 15000000, billingDate: '2027-03-02' }],
      charges: [{ mandateRef: invoice.id, reference: 'D1N1', status: 'succeeded' }],
    });
  });

  test.each([
    ['08:59:59', []],
    ['09:00', ['after_cut_off']],
  ])('a payment at %s breaks %j', async (time, rules) => {
    const { shop, pay } = await notified();
    await shop.at(`02 ${time}`);
    await pay();
    expect(shop.brokenRules()).toEqual(rules);
  });

  test('a pending payment blocks its order, and a failed one frees it', async () => {
    const { shop, pay, notify, order } = await notified();
    await shop.at('02 06:00');
    shop.sandbox.setBehaviour({ debits: 'fail', bankDelayHours: 48 });
    await pay();
    await pay();
    expect((await shop.call(`GET /razorpay/v1/orders/${order}`)).json.attempts).toBe(1);
    await notify({ date: '04-03-2027' });
    await shop.at('04 06:00');
    expect(shop.take()[0].payload.payment.entity.error_reason).toBe('insufficient_funds');

    shop.sandbox.setBehaviour({ debits: 'drop_reply', bankDelayHours: 0 });
    expect((await pay()).status).toBe('cut');
    const { json } = await shop.call(`GET /razorpay/v1/orders/${order}/payments`);
    expect(json.items.map(({ status }) => status)).toEqual(['captured', 'failed']);
    expect(shop.brokenRules()).toEqual(['order_pending']);
  });

  test('a token that the payer revoked refuses without blame', async () => {
    const { shop, pay, send } = await notified();
    await shop.at('02 06:00');
    await send('revoked');
    expect((await pay()).json.error.reason).toBe('mandate_not_active');
    expect(shop.sandbox.ledger()).toMatchObject({ charges: [], violations: [] });
  });
});

test('the script for notices leaves the sign-in SMS alone', async () => {
  const { shop, notify } = await notified({}, { notices: 'unreachable' });
  const code = { mobiles: '919876543210', code: '123456' };
  const flow = { template_id: CREDENTIALS.MSG91_CODE_TEMPLATE, recipients: [code] };
  expect((await notify()).status).toBe('unreachable');
  expect((await shop.call(FLOW, flow)).json.type).toBe('success');
  expect(shop.sandbox.ledger().notices).toEqual([]);
});
