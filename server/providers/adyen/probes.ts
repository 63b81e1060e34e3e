import * as z from 'zod/mini';
import { fine, type Probe, type Verdict, wrong } from '../findings';
import type { AdyenSettings } from '../settings';
import type { HttpRequest } from '../transport';

/** Adyen checks the key before the account, so the refusal of this one shows that the key is good. */
const NO_SUCH_ACCOUNT = 'UpiAutopayDoctor';

const Methods = z.object({ paymentMethods: z.array(z.object({ type: z.string() })) });
const ServiceError = z.object({ errorCode: z.string() });

function requestTo(url: string, apiKey: string, body?: object): HttpRequest {
  const headers = { 'x-api-key': apiKey, 'content-type': 'application/json' };
  return { method: body ? 'POST' : 'GET', url, headers, body: body && JSON.stringify(body) };
}

function judgeKey(urlSetting: string, account: string | undefined): Probe['judge'] {
  return (json, status): Verdict => {
    if (status === 200) return fine('The key is accepted.');
    const code = ServiceError.safeParse(json).data?.errorCode;
    if (status === 404 || !code) return wrong(`${urlSetting} is not this API (HTTP ${status}).`);
    // 800: the made-up shopper has no token.
    if (code === '800' || (code === '901' && !account)) return fine('The key is accepted.');
    return wrong(`Adyen answered error ${code}. Check the key's roles and merchant accounts.`);
  };
}

/** `account` is any business's merchant account, if there is one yet. */
export function adyenProbes(settings: AdyenSettings, account: string | undefined): Probe[] {
  const { apiKey, onboarding } = settings;
  const merchantAccount = account ?? NO_SUCH_ACCOUNT;
  const shopper = { merchantAccount, shopperReference: 'Doctor' };
  const inIndia = { merchantAccount, countryCode: 'IN', amount: { currency: 'INR', value: 100 } };
  const probes: Probe[] = [
    {
      subject: 'Adyen payments',
      keySetting: 'ADYEN_API_KEY',
      urlSetting: 'ADYEN_CHECKOUT_URL',
      request: requestTo(`${settings.checkoutUrl}/paymentMethods`, apiKey, inIndia),
      judge(json, status) {
        const methods = Methods.safeParse(json).data?.paymentMethods ?? [];
        return status !== 200 || methods.some(({ type }) => type.startsWith('upi'))
          ? judgeKey('ADYEN_CHECKOUT_URL', account)(json, status)
          : wrong(`UPI is not turned on for ${merchantAccount}.`);
      },
    },
    {
      subject: 'Adyen notices',
      keySetting: 'ADYEN_API_KEY',
      urlSetting: 'ADYEN_RECURRING_URL',
      request: requestTo(`${settings.recurringUrl}/listRecurringDetails`, apiKey, shopper),
      judge: judgeKey('ADYEN_RECURRING_URL', account),
    },
  ];
  if (!onboarding) return probes;

  const { companyId, managementUrl, legalEntityUrl, legalEntityApiKey } = onboarding;
  return [
    ...probes,
    {
      subject: 'Adyen accounts',
      keySetting: 'ADYEN_API_KEY',
      urlSetting: 'ADYEN_MANAGEMENT_URL',
      request: requestTo(`${managementUrl}/companies/${encodeURIComponent(companyId)}`, apiKey),
      judge: (_json, status) =>
        status === 200
          ? fine('The key can read the company.')
          : wrong(`The key cannot read ADYEN_COMPANY_ID at ADYEN_MANAGEMENT_URL (HTTP ${status}).`),
    },
    {
      subject: 'Adyen KYC',
      keySetting: 'ADYEN_LEGAL_ENTITY_API_KEY',
      urlSetting: 'ADYEN_LEGAL_ENTITY_URL',
      request: requestTo(`${legalEntityUrl}/legalEntities/${NO_SUCH_ACCOUNT}`, legalEntityApiKey),
      judge: (_json, status) =>
        status === 403
          ? wrong('ADYEN_LEGAL_ENTITY_API_KEY may not manage legal entities.')
          : fine('The key is accepted.'),
    },
  ];
}
