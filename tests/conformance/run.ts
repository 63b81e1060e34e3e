// Checks what the adapter sends to Adyen, and what the sandbox answers, against Adyen's schemas.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { openSpecification } from './specification';
import { recordAdyenTraffic } from './traffic';

const APIS = {
  ADYEN_CHECKOUT_URL: 'CheckoutService-v72.json',
  ADYEN_RECURRING_URL: 'RecurringService-v68.json',
  ADYEN_LEGAL_ENTITY_URL: 'LegalEntityService-v4.json',
  ADYEN_MANAGEMENT_URL: 'ManagementService-v3.json',
};
const WEBHOOKS = {
  'adyen/payments': 'Webhooks-v1.json',
  'adyen/tokens': 'TokenizationNotification-v1.json',
  'adyen/merchants': 'ManagementNotificationService-v3.json',
};
const OPERATIONS = [
  'POST /legalEntities',
  'PATCH /legalEntities/{id}',
  'POST /businessLines',
  'PATCH /businessLines/{id}',
  'POST /transferInstruments',
  'PATCH /transferInstruments/{id}',
  'POST /merchants',
  'POST /merchants/{merchantId}/payoutSettings',
  'POST /merchants/{merchantId}/activate',
  'POST /payments',
  'POST /payments/{paymentPspReference}/refunds',
  'POST /notifyShopper',
  'GET /storedPaymentMethods',
  'DELETE /storedPaymentMethods/{storedPaymentMethodId}',
  'AUTHORISATION',
  'CHARGEBACK',
  'CHARGEBACK_REVERSED',
  'SECOND_CHARGEBACK',
  'REFUND',
  'REFUND_FAILED',
  'recurring.token.created',
  'recurring.token.disabled',
  'merchant.updated',
];

const folder = process.argv[2];
const files = [...Object.values(APIS), ...Object.values(WEBHOOKS)];
const absent = files.filter((file) => !folder || !existsSync(join(folder, file)));
if (absent.length > 0) {
  console.error('Usage: npm run conformance -- <the json folder of Adyen/adyen-openapi>');
  console.error(`Not found: ${absent.join(', ')}`);
  process.exit(2);
}

const specifications = Object.fromEntries(
  files.map((file) => [file, openSpecification(folder, file)]),
);
const { env, exchanges, webhooks } = await recordAdyenTraffic();

const checks = [
  ...exchanges.map(({ request: { method, url, body }, result }) => {
    const [setting, file] = Object.entries(APIS).find(([name]) => url.startsWith(env[name]));
    return specifications[file].checkCall(method, url.slice(env[setting].length), body, result);
  }),
  ...webhooks.map(({ endpoint, body }) => {
    const { type, notificationItems } = JSON.parse(body);
    const name = type ?? notificationItems[0].NotificationRequestItem.eventCode;
    return specifications[WEBHOOKS[endpoint]].checkWebhook(name, body);
  }),
];

let failures = 0;
for (const name of new Set([...OPERATIONS, ...checks.map((check) => check.name)])) {
  const own = checks.filter((check) => check.name === name);
  const faults =
    own.length > 0 ? new Set(own.flatMap((check) => check.faults)) : new Set(['was not exercised']);
  console.log(`${faults.size > 0 ? 'FAIL' : 'ok  '} ${name} (${own.length})`);
  for (const fault of faults) console.log(`       ${fault}`);
  if (faults.size > 0) failures += 1;
}
console.log(`${checks.length} calls and webhooks checked; ${failures} operations failed.`);
process.exitCode = failures > 0 ? 1 : 0;
