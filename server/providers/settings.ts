import type { Language } from '../../domain/vocabulary';
import type { PayerMessage } from './rail';

export interface AdyenOnboardingSettings {
  companyId: string;
  pricingPlan: string | undefined;
  legalEntityUrl: string;
  legalEntityApiKey: string;
  managementUrl: string;
  hmacKeys: string[];
}

export interface AdyenSettings {
  apiKey: string;
  checkoutUrl: string;
  recurringUrl: string;
  hmacKeys: string[];
  tokenHmacKeys: string[];
  onboarding: AdyenOnboardingSettings | null;
}

export interface RazorpaySettings {
  url: string;
  clientId: string;
  clientSecret: string;
  webhookSecrets: string[];
}

type Templates = Record<Language, string>;

export interface Msg91Settings {
  url: string;
  authKey: string;
  codeTemplate: string;
  noticeTemplates: Templates | null;
  messageTemplates: Record<PayerMessage['kind'], Templates> | null;
  /** Each of the templates above, by its setting's name. */
  templateSettings: Record<string, string>;
}

export interface ProviderSettings {
  adyen: AdyenSettings | null;
  razorpay: RazorpaySettings | null;
  msg91: Msg91Settings | null;
  /** Calls a second, from each process. */
  rates: { adyen: number; razorpay: number; msg91: number };
  timeoutMs: number;
}

type Env = Record<string, string | undefined>;

const MAX_TIMEOUT_MS = 300_000;
const MAX_RATE = 1_000_000_000;

/** Gathers every fault, so that the operator can mend them all in one go. */
class Reader {
  readonly faults: string[] = [];

  constructor(private readonly env: Env) {}

  optional(name: string): string | undefined {
    return this.env[name]?.trim() || undefined;
  }

  anyOf(...names: string[]): boolean {
    return names.some((name) => this.optional(name) !== undefined);
  }

  private checked(name: string, fault: (value: string) => string | false): string {
    const value = this.optional(name);
    const problem = value === undefined ? 'is not set' : fault(value);
    if (problem) this.faults.push(`${name} ${problem}`);
    return value ?? '';
  }

  key(name: string): string {
    return this.checked(name, (value) => /[^!-~]/.test(value) && 'must be ASCII without spaces');
  }

  secrets(name: string): string[] {
    return split(
      this.checked(name, (value) => split(value).includes('') && 'has an empty entry in its list'),
    );
  }

  hexKeys(name: string): string[] {
    const isHex = (key: string): boolean => /^([0-9a-f]{2})+$/i.test(key);
    const fault = 'must be hexadecimal keys, separated by commas';
    return split(this.checked(name, (value) => !split(value).every(isHex) && fault));
  }

  url(name: string, liveDefault?: string): string {
    const live = this.optional('MODE') === 'live';
    if (live && liveDefault && !this.anyOf(name)) return liveDefault;
    const shape = live ? /^https:\/\/[^\s?#@]+$/i : /^https?:\/\/[^\s?#@]+$/i;
    const fault = `must be an ${live ? 'https' : 'http or https'} URL, without a query or password`;
    const url = this.checked(name, (value) => !(shape.test(value) && URL.canParse(value)) && fault);
    return url.replace(/\/+$/, '');
  }

  count(name: string, fallback: number, most: number): number {
    if (!this.anyOf(name)) return fallback;
    const fits = (value: string): boolean => /^[1-9]\d*$/.test(value) && Number(value) <= most;
    const fault = `must be a whole number from 1 to ${most}`;
    return Number(this.checked(name, (value) => !fits(value) && fault));
  }
}

const split = (list: string): string[] => list.split(',').map((entry) => entry.trim());

function readAdyenOnboarding(read: Reader): AdyenOnboardingSettings | null {
  if (!read.anyOf('ADYEN_COMPANY_ID', 'ADYEN_LEGAL_ENTITY_API_KEY', 'ADYEN_MANAGEMENT_HMAC_KEY')) {
    return null;
  }
  return {
    companyId: read.key('ADYEN_COMPANY_ID'),
    pricingPlan: read.optional('ADYEN_PRICING_PLAN'),
    legalEntityUrl: read.url('ADYEN_LEGAL_ENTITY_URL'),
    legalEntityApiKey: read.key('ADYEN_LEGAL_ENTITY_API_KEY'),
    managementUrl: read.url('ADYEN_MANAGEMENT_URL'),
    hmacKeys: read.hexKeys('ADYEN_MANAGEMENT_HMAC_KEY'),
  };
}

function readAdyen(read: Reader): AdyenSettings | null {
  const onboarding = readAdyenOnboarding(read);
  if (!onboarding && !read.anyOf('ADYEN_API_KEY', 'ADYEN_HMAC_KEY', 'ADYEN_TOKEN_HMAC_KEY')) {
    return null;
  }
  return {
    apiKey: read.key('ADYEN_API_KEY'),
    checkoutUrl: read.url('ADYEN_CHECKOUT_URL'),
    recurringUrl: read.url('ADYEN_RECURRING_URL'),
    hmacKeys: read.hexKeys('ADYEN_HMAC_KEY'),
    tokenHmacKeys: read.hexKeys('ADYEN_TOKEN_HMAC_KEY'),
    onboarding,
  };
}

function readRazorpay(read: Reader): RazorpaySettings | null {
  if (!read.anyOf('RAZORPAY_CLIENT_ID', 'RAZORPAY_CLIENT_SECRET', 'RAZORPAY_WEBHOOK_SECRET')) {
    return null;
  }
  return {
    url: read.url('RAZORPAY_URL', 'https://api.razorpay.com'),
    clientId: read.key('RAZORPAY_CLIENT_ID'),
    clientSecret: read.key('RAZORPAY_CLIENT_SECRET'),
    webhookSecrets: read.secrets('RAZORPAY_WEBHOOK_SECRET'),
  };
}

function readMsg91(read: Reader, enachIsOn: boolean): Msg91Settings | null {
  const isSet = (name: string): boolean =>
    read.anyOf(`MSG91_${name}_TEMPLATE_EN`, `MSG91_${name}_TEMPLATE_HI`);
  const templateSettings: Record<string, string> = {};
  const template = (setting: string): string => (templateSettings[setting] = read.key(setting));
  const templates = (name: string): Templates => ({
    en: template(`MSG91_${name}_TEMPLATE_EN`),
    hi: template(`MSG91_${name}_TEMPLATE_HI`),
  });
  const notices = enachIsOn || isSet('NOTICE');
  const messages = ['APPROVE', 'FAILED', 'RETRY', 'REMINDER'].some(isSet);
  if (!notices && !messages && !read.anyOf('MSG91_AUTH_KEY', 'MSG91_CODE_TEMPLATE')) return null;
  return {
    url: read.url('MSG91_URL', 'https://control.msg91.com'),
    authKey: read.key('MSG91_AUTH_KEY'),
    templateSettings,
    codeTemplate: template('MSG91_CODE_TEMPLATE'),
    noticeTemplates: notices ? templates('NOTICE') : null,
    messageTemplates: messages
      ? {
          approve: templates('APPROVE'),
          failed: templates('FAILED'),
          failed_retry: templates('RETRY'),
          reminder: templates('REMINDER'),
        }
      : null,
  };
}

/** A provider with none of its keys is null. Errors name settings and never show their values. */
export function readProviderSettings(env: Env): ProviderSettings {
  const read = new Reader(env);
  const adyen = readAdyen(read);
  const razorpay = readRazorpay(read);
  const settings = {
    adyen,
    razorpay,
    msg91: readMsg91(read, razorpay !== null),
    rates: {
      adyen: read.count('ADYEN_RATE', 100, MAX_RATE),
      razorpay: read.count('RAZORPAY_RATE', 25, MAX_RATE),
      msg91: read.count('MSG91_RATE', 50, MAX_RATE),
    },
    timeoutMs: read.count('PROVIDER_TIMEOUT_MS', 30_000, MAX_TIMEOUT_MS),
  };
  if (read.faults.length > 0) throw new Error(`${read.faults.join('. ')}.`);
  return settings;
}
