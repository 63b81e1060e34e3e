import { createAdyenRail } from './adyen/adyen-rail';
import { createGateway, type Gateway, type GatewayOptions } from './gateway';
import { createSms } from './msg91/sms';
import { createPacer, type Pacer, type Urgency } from './pacer';
import type { Providers } from './rail';
import { createRazorpayRail } from './razorpay/razorpay-rail';
import type { ProviderSettings } from './settings';

/** A call that would wait longer for its turn is better handed back, and made again later. */
const MAX_WAIT_MS = 10_000;

export type ProviderName = 'Adyen' | 'Razorpay' | 'MSG91';

export type ProviderContext = Pick<GatewayOptions, 'transport' | 'now' | 'onSetback'>;

/** Its own calls are for a person who is waiting. */
export interface PacedProviders extends Providers {
  /** The same providers, for the collector: these calls give way to a person's. */
  inBackground: Providers;
  /** For a batch's rows, which share the collector's part of the rate. */
  inBatches: Providers;
  /** How many more background calls the provider's rate can take within about a second. */
  room(provider: ProviderName): number;
}

export function createProviders(
  settings: ProviderSettings,
  context: ProviderContext,
): PacedProviders {
  const maxWaitMs = Math.min(MAX_WAIT_MS, settings.timeoutMs);
  const pacerOf = (rate: number): Pacer => createPacer({ rate, maxWaitMs, now: context.now });
  const { adyen, razorpay, msg91 } = settings.rates;
  const pacers = { Adyen: pacerOf(adyen), Razorpay: pacerOf(razorpay), MSG91: pacerOf(msg91) };
  const calling = (urgency: Urgency): Providers =>
    connectProviders(settings, context, (provider, secrets) =>
      createGateway({ ...context, provider, secrets, urgency, pacer: pacers[provider] }),
    );
  return {
    ...calling('tap'),
    inBackground: calling('background'),
    inBatches: calling('batch'),
    room: (provider) => pacers[provider].room(),
  };
}

function connectProviders(
  { adyen, razorpay, msg91 }: ProviderSettings,
  context: ProviderContext,
  gatewayTo: (provider: ProviderName, secrets: string[]) => Gateway,
): Providers {
  const sms = msg91 && createSms(msg91, gatewayTo('MSG91', [msg91.authKey]));
  const rails: Providers['rails'] = {};
  if (adyen) {
    const keys = [adyen.apiKey, ...(adyen.onboarding ? [adyen.onboarding.legalEntityApiKey] : [])];
    rails.upi = createAdyenRail(adyen, gatewayTo('Adyen', keys), context.now);
  }
  if (razorpay && sms?.sendNotice) {
    const keys = [razorpay.clientSecret, razorpay.clientId];
    const gateway = gatewayTo('Razorpay', keys);
    rails.enach = createRazorpayRail(razorpay, gateway, sms.sendNotice, context.now);
  }

  return {
    rails,
    sendMessage: sms?.sendMessage ?? null,
    sendSignInCode:
      sms?.sendCode ?? (async () => ({ kind: 'never_sent', detail: 'MSG91_AUTH_KEY is not set' })),
  };
}
