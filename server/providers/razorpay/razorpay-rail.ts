import type { Gateway } from '../gateway';
import type { SendNotice } from '../msg91/sms';
import type { Rail } from '../rail';
import type { RazorpaySettings } from '../settings';
import { createApi } from './api';
import { createDebits } from './debits';
import { listMandates, listPayments, listReversals } from './listing';
import { createMandates } from './mandates';
import { correctProfile, fetchTerms, onboard } from './onboarding';
import { refund } from './refunds';
import { readWebhook } from './webhooks';

export function createRazorpayRail(
  settings: RazorpaySettings,
  gateway: Gateway,
  sendNotice: SendNotice,
  now: () => Date,
): Rail {
  const api = createApi(settings, gateway);
  return {
    name: 'enach',
    webhookEndpoints: ['razorpay'],
    onboard: (merchant, progress) => onboard(api, merchant, progress),
    correctProfile: (profile, progress) => correctProfile(api, profile, progress),
    terms: () => fetchTerms(api),
    ...createMandates(api, now),
    ...createDebits(api, sendNotice, now),
    refund: (call) => refund(api, call),
    listPayments: (account, since) => listPayments(api, account, since),
    listMandates: (account, since) => listMandates(api, account, since),
    listReversals: (account, since) => listReversals(api, account, since),
    readWebhook: (webhook) => readWebhook(webhook, settings.webhookSecrets, now),
  };
}
