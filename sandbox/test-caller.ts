// For the tests: a merchant's calls, written from the providers' documents and not by our adapters.
import type { Answer } from './protocol';
import { createSandbox, type Sandbox, type SandboxOptions } from './sandbox';
import type { SentEvent, TestEvent } from './script';
import { CREDENTIALS } from './settings';

export type Json = ReturnType<typeof JSON.parse>;

/** `status` is the way the call was lost, if it was. */
export type Result = { status: number | Extract<Answer, string>; json: Json };

export const HEADERS = {
  'Content-Type': 'application/json',
  'X-API-Key': CREDENTIALS.ADYEN_API_KEY,
  Authorization: `Basic ${btoa(`${CREDENTIALS.RAZORPAY_CLIENT_ID}:${CREDENTIALS.RAZORPAY_CLIENT_SECRET}`)}`,
  'X-Razorpay-Account': 'acc_1',
  authkey: CREDENTIALS.MSG91_AUTH_KEY,
};

export const inr = (value: number): object => ({ currency: 'INR', value });

/** A time in India in March 2027, such as `03 06:00`. */
export const march = (time: string): Date => new Date(`2027-03-${time.replace(' ', 'T')}+05:30`);

export const SHOPPER = {
  merchantAccount: 'Shop',
  shopperReference: 'M01',
  returnUrl: 'https://shop.example/back',
  recurringProcessingModel: 'Subscription',
};

export const UPI_SETUP = {
  ...SHOPPER,
  reference: 'S1',
  amount: inr(0),
  additionalAmount: inr(200),
  paymentMethod: { type: 'upi_qr' },
  storePaymentMethod: true,
  shopperInteraction: 'Ecommerce',
  mandate: {
    amount: '250000',
    amountRule: 'max',
    frequency: 'adhoc',
    endsAt: '2027-03-20',
    remarks: 'Asha Stores',
  },
};

export const ENACH_LINK = {
  customer: { name: 'Ravi <b>Kumar</b>', email: 'ravi@example.com', contact: '9876543210' },
  type: 'link',
  amount: 0,
  currency: 'INR',
  description: 'Rent',
  receipt: 'R1',
  expire_by: march('02 06:00').getTime() / 1000,
  subscription_registration: {
    method: 'emandate',
    max_amount: 15000000,
    expire_at: march('20 23:59').getTime() / 1000,
  },
};

/** A sandbox whose real time stands still at 06:00 on 1 March 2027, and what it has delivered. */
export class TestCaller {
  readonly sandbox: Sandbox;
  readonly received: Parameters<SandboxOptions['deliver']>[0][] = [];

  constructor(options: Partial<SandboxOptions> = {}) {
    this.sandbox = createSandbox({
      publicUrl: 'http://shop.example/',
      realNow: () => march('01 06:00').getTime(),
      deliver: async (webhook) => this.received.push(webhook) > 0,
      ...options,
    });
  }

  async call(line: string, body?: object, headers: Record<string, string> = {}): Promise<Result> {
    const [method = '', url = ''] = line.split(' ');
    const answer = await this.sandbox.handle({
      method,
      url,
      headers: { ...HEADERS, ...headers },
      body: JSON.stringify(body),
    });
    await this.sandbox.settle();
    if (typeof answer === 'string') return { status: answer, json: null };
    return { status: answer.status, json: answer.body ? JSON.parse(answer.body) : null };
  }

  async event(event: TestEvent): Promise<SentEvent | null> {
    const sent = this.sandbox.sendEvent(event);
    await this.sandbox.settle();
    return sent;
  }

  async at(time: string): Promise<void> {
    this.sandbox.setClock(march(time));
    await this.sandbox.settle();
  }

  /** The bodies delivered since the last call of this. */
  take(): Json[] {
    return this.received.splice(0).map(({ body }) => JSON.parse(body));
  }

  brokenRules(): string[] {
    return this.sandbox.ledger().violations.map(({ rule }) => rule);
  }

  statusesOf(list: 'charges' | 'tokens'): string[] {
    return this.sandbox.ledger()[list].map(({ status }) => status);
  }
}
