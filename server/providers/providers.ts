import { createAdyenRail } from './adyen/adyen-rail';
import { createGateway, type Gateway } from './gateway';
import { createSms } from './msg91/sms';
import type { Providers } from './rail';
import { createRazorpayRail } from './razorpay/razorpay-rail';
import type { ProviderSettings } from './settings';
import type { Transport } from './transport';

/** A call that would wait longer for its turn is better handed back, and made again later. */
const MAX_WAIT_MS = 10_000;

export interface ProviderContext {
  transport: Transport;
  now: () => Date;
}

export function createProviders(settings: ProviderSettings, context: ProviderContext): Providers {
  const { adyen, razorpay, msg91, rates } = settings;
  const maxWaitMs = Math.min(MAX_WAIT_MS, settings.timeoutMs);
  const gatewayTo = (provider: string, rate: number, secrets: string[]): Gateway =>
    createGateway({ ...context, provider, rate, secrets, maxWaitMs });

  const sms = msg91 && createSms(msg91, gatewayTo('MSG91', rates.msg91, [msg91.authKey]));
  const rails: Providers['rails'] = {};
  if (adyen) {
    const keys = [adyen.apiKey, ...(adyen.onboarding ? [adyen.onboarding.legalEntityApiKey] : [])];
    rails.upi = createAdyenRail(adyen, gatewayTo('Adyen', rates.adyen, keys), context.now);
  }
  if (razorpay && sms?.sendNotice) {
    const keys = [razorpay.clientSecret, razorpay.clientId];
    const gateway = gatewayTo('Razorpay', rates.razorpay, keys);
    rails.enach = createRazorpayRail(razorpay, gateway, sms.sendNotice, context.now);
  }

  return {
    rails,
    sendSignInCode:
      sms?.sendCode ?? (async () => ({ kind: 'never_sent', detail: 'MSG91_AUTH_KEY is not set' })),
  };
}
