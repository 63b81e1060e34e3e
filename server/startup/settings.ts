import { isIP } from 'node:net';
import { resolve } from 'node:path';
import * as z from 'zod/mini';
import type { Config } from '../../domain/schemas/accounts';
import { email } from '../../domain/schemas/fields';

export type Env = Record<string, string | undefined>;

const MIN_SECRET_LENGTH = 32;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** The sandbox's limits leave room for a whole test run from one address. */
const DEFAULTS = {
  sandbox: { sendsPerAddress: 100_000, requestsPerMinute: 60_000, logLevel: 'warn' },
  live: { sendsPerAddress: 30, requestsPerMinute: 600, logLevel: 'info' },
} as const;

function whole(least: number, most: number) {
  const error = `must be a whole number from ${least} to ${most}`;
  const fits = (text: string): boolean => /^\d+$/.test(text) && +text >= least && +text <= most;
  return z.optional(z.pipe(z.string().check(z.refine(fits, error)), z.transform(Number)));
}

function textThat(fits: (text: string) => boolean, error: string) {
  return z.optional(z.string().check(z.refine(fits, error)));
}

function isOrigin(text: string): boolean {
  const url = URL.parse(text);
  return url !== null && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`;
}

function isProxy(entry: string): boolean {
  const [, address = '', bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(entry) ?? [];
  const width = { 4: 32, 6: 128 }[isIP(address)];
  return NAMED_RANGES.includes(entry) || (width !== undefined && Number(bits ?? width) <= width);
}

const entriesOf = (list = ''): string[] => list.split(/[\s,]+/).filter(Boolean);
const originOf = (url: string | undefined): string | undefined => url && new URL(url).origin;
const origin = textThat(isOrigin, 'must be an http or https address with no path');
const anyText = z.optional(z.string());

const variables = z.object({
  MODE: z._default(z.enum(['sandbox', 'live'], 'must be sandbox or live'), 'sandbox'),
  HOST: anyText,
  PORT: whole(0, 65_535),
  PUBLIC_URL: origin,
  DATA_DIR: anyText,
  DATABASE_URL: textThat((url) => /^postgres(ql)?:\/\//.test(url), 'must begin with postgres://'),
  DATABASE_CONNECTIONS: whole(2, 500),
  SANDBOX_URL: origin,
  APP_DIR: anyText,
  SECRET: textThat(
    (secret) => secret.length >= MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters`,
  ),
  NOTICE_LEAD_HOURS: whole(24, 168),
  CALLS_IN_FLIGHT: whole(1, 10_000),
  TRUST_PROXY: textThat(
    (list) => entriesOf(list).every(isProxy),
    `must list your proxies: addresses, ranges such as 10.0.0.0/8, or ${NAMED_RANGES.join(', ')}`,
  ),
  METRICS_HOST: anyText,
  METRICS_PORT: whole(0, 65_535),
  SIGN_IN_SENDS_PER_ADDRESS: whole(1, 100_000_000),
  REQUESTS_PER_MINUTE: whole(1, 1_000_000_000),
  SUPPORT_PHONE: textThat(
    (phone) => /^\+?\d[\d -]{6,18}\d$/.test(phone),
    'must be a phone number: digits, with spaces, dashes or a leading +',
  ),
  SUPPORT_EMAIL: textThat((typed) => email.safeParse(typed).success, 'must be an email address'),
  LOG_LEVEL: z.optional(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)),
  VITE_SENTRY_DSN: textThat((dsn) => /^https?:/.test(dsn) && URL.canParse(dsn), 'must be a URL'),
});

export interface Settings {
  mode: 'sandbox' | 'live';
  host: string;
  port: number;
  /** Without it, the address that the server listens on. */
  publicUrl: string | undefined;
  /** Without it, as in tests, the embedded database and the sandbox live in memory. */
  dataDir: string | undefined;
  databaseUrl: string | undefined;
  databaseConnections: number | undefined;
  sandboxUrl: string | undefined;
  appDir: string;
  secret: string | undefined;
  noticeLeadHours: number;
  callsInFlight: number;
  trustedProxies: string[];
  metrics: { host: string; port: number } | undefined;
  signInSendsPerAddress: number;
  requestsPerMinute: number;
  logLevel: (typeof LOG_LEVELS)[number];
  crashReportOrigin: string | undefined;
  support: Config['support'];
  /** The variables that are set, for the providers to read theirs from. */
  env: Env;
}

function liveFaults(set: z.output<typeof variables>, env: Env): (string | false)[] {
  return [
    !set.DATABASE_URL && 'DATABASE_URL is needed in live mode: money belongs on PostgreSQL',
    !set.PUBLIC_URL?.startsWith('https:') && 'PUBLIC_URL must be an https address in live mode',
    !set.SECRET && 'SECRET is needed in live mode. Make one with: openssl rand -hex 32',
    !env.MSG91_AUTH_KEY && 'MSG91_AUTH_KEY is needed in live mode, to send sign-in codes',
    !env.ADYEN_API_KEY &&
      !env.RAZORPAY_CLIENT_ID &&
      'ADYEN_API_KEY or RAZORPAY_CLIENT_ID is needed in live mode, for at least one rail',
    Boolean(set.SANDBOX_URL) && 'SANDBOX_URL must not be set in live mode',
  ];
}

function isLoopback(host: string): boolean {
  const name = URL.parse(`http://${isIP(host) === 6 ? `[${host}]` : host}`)?.hostname ?? '';
  return /^(127(\.\d+){3}|\[::1\]|(.+\.)?localhost)$/.test(name);
}

/** Sandbox mode shows sign-in codes on screen, so a forgotten MODE must not put it before others. */
function unnamedModeFaults(set: z.output<typeof variables>): string[] {
  const exposing = Object.entries({
    HOST: set.HOST && !isLoopback(set.HOST),
    PUBLIC_URL: set.PUBLIC_URL && !isLoopback(new URL(set.PUBLIC_URL).hostname),
    TRUST_PROXY: set.TRUST_PROXY,
  }).flatMap(([name, exposes]) => (exposes ? name : []));
  if (exposing.length === 0) return [];
  return [
    `MODE must be set, since others can reach this server (${exposing.join(', ')}): live, or ` +
      'sandbox, in which anyone can sign in as anyone else',
  ];
}

function refuse(faults: (string | false)[]): void {
  const found = faults.filter(Boolean);
  if (found.length > 0) throw new Error(found.join('\n'));
}

export const DEFAULT_PORT = 8100;

/** Errors name every setting at fault and never show a value. A blank setting counts as unset. */
export function readSettings(given: Env, builtAppDir: string): Settings {
  const trimmed = Object.entries(given).map(([name, value]) => [name, value?.trim()]);
  const env: Env = Object.fromEntries(trimmed.filter(([, value]) => value));
  const { data: set, error } = variables.safeParse(env);
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'),
    );
  }

  const port = set.PORT ?? DEFAULT_PORT;
  refuse([
    ...(set.MODE === 'live' ? liveFaults(set, env) : []),
    ...(env.MODE ? [] : unnamedModeFaults(set)),
    port > 0 && set.METRICS_PORT === port && 'METRICS_PORT must not be the public PORT',
  ]);

  const defaults = DEFAULTS[set.MODE];
  return {
    mode: set.MODE,
    host: set.HOST ?? '127.0.0.1',
    port,
    publicUrl: originOf(set.PUBLIC_URL),
    dataDir: resolve(set.DATA_DIR ?? '.data'),
    databaseUrl: set.DATABASE_URL,
    databaseConnections: set.DATABASE_CONNECTIONS,
    sandboxUrl: originOf(set.SANDBOX_URL),
    appDir: resolve(set.APP_DIR ?? builtAppDir),
    secret: set.SECRET,
    noticeLeadHours: set.NOTICE_LEAD_HOURS ?? 24,
    callsInFlight: set.CALLS_IN_FLIGHT ?? 200,
    trustedProxies: entriesOf(set.TRUST_PROXY),
    metrics:
      set.METRICS_PORT === undefined
        ? undefined
        : { host: set.METRICS_HOST ?? '127.0.0.1', port: set.METRICS_PORT },
    signInSendsPerAddress: set.SIGN_IN_SENDS_PER_ADDRESS ?? defaults.sendsPerAddress,
    requestsPerMinute: set.REQUESTS_PER_MINUTE ?? defaults.requestsPerMinute,
    logLevel: set.LOG_LEVEL ?? defaults.logLevel,
    crashReportOrigin: originOf(set.VITE_SENTRY_DSN),
    support: { phone: set.SUPPORT_PHONE ?? null, email: set.SUPPORT_EMAIL ?? null },
    env,
  };
}

/** The address at which this machine reaches a server that listens on `host`. */
export function localUrl(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${isIP(reachable) === 6 ? `[${reachable}]` : reachable}:${port}`;
}

/** For a process that is not itself the server. */
export function serverUrl({ publicUrl, host, port }: Settings): string {
  return publicUrl ?? localUrl(host, port);
}
