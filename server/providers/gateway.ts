import { parseJson } from './json';
import type { Pacer, Urgency } from './pacer';
import type { Outcome, Setback } from './rail';
import { scrub } from './redact';
import type { HttpRequest, Transport } from './transport';

/** A 2xx, or a 4xx whose meaning only the adapter knows. */
export interface Answer {
  kind: 'answered';
  accepted: boolean;
  status: number;
  headers: Record<string, string | string[] | undefined>;
  body: string;
  /** Undefined where the body is not JSON. */
  json: unknown;
}

type MayRepeat = (headers: Answer['headers']) => boolean;

/** The paced way to one provider, which settles what HTTP alone can tell. */
export interface Gateway {
  /** `mayRepeat` reads from a server error's headers whether the call may be sent again. */
  send(request: HttpRequest, sendBy?: Date, mayRepeat?: MayRepeat): Promise<Answer | Setback>;
  setback<Kind extends Setback['kind']>(kind: Kind, text: string): { kind: Kind; detail: string };
  unreadable(): Setback;
  /** The provider did not act, and will not until the operator mends our keys. */
  keysRejected(text: string): Setback;
}

/** A call that did not work, as the operator hears of it. */
export interface ProviderSetback {
  provider: string;
  kind: Setback['kind'] | 'keys_rejected';
  detail: string;
}

export interface GatewayOptions {
  provider: string;
  pacer: Pacer;
  urgency: Urgency;
  now: () => Date;
  onSetback?: (setback: ProviderSetback) => void;
  transport: Transport;
  /** Our keys, in case the provider quotes one back. */
  secrets: string[];
}

export const ok = <Value>(value: Value): Outcome<Value> => ({ kind: 'ok', value });

/** A request timeout or a conflict does not say that the provider did nothing. */
const isInDoubt = (status: number): boolean =>
  status >= 500 || (status >= 300 && status < 400) || status === 408 || status === 409;

export function createGateway(options: GatewayOptions): Gateway {
  const { provider, transport, secrets, now, pacer, urgency, onSetback } = options;

  function report(kind: ProviderSetback['kind'], text: string): string {
    const detail = scrub(text, secrets);
    onSetback?.({ provider, kind, detail });
    return detail;
  }
  const setback: Gateway['setback'] = (kind, text) => ({ kind, detail: report(kind, text) });
  const keysRejected: Gateway['keysRejected'] = (text) => ({
    kind: 'never_sent',
    detail: report('keys_rejected', text),
  });

  async function send(
    request: HttpRequest,
    sendBy?: Date,
    mayRepeat?: MayRepeat,
  ): Promise<Answer | Setback> {
    if (!(await pacer.takeTurn(urgency))) {
      return setback('never_sent', `Too many calls are waiting for ${provider}`);
    }
    if (sendBy && now() >= sendBy) return setback('never_sent', 'The time to send it had passed');

    const result = await transport(request);
    if (result.kind !== 'answered') return setback(result.kind, `${provider}: ${result.detail}`);

    const { status, headers, body } = result;
    if (status === 429) {
      pacer.backOff(headers['retry-after']?.toString());
      return setback('never_sent', `${provider} asked us to slow down (HTTP 429)`);
    }
    if (status === 401 || status === 403) {
      return keysRejected(`${provider} rejected our credentials (HTTP ${status}) ${body}`);
    }
    if (isInDoubt(status)) {
      const doubt = setback('unknown', `${provider} answered HTTP ${status} ${body}`);
      return status >= 500 && mayRepeat?.(headers) === false ? { ...doubt, final: true } : doubt;
    }
    return {
      kind: 'answered',
      accepted: status < 300,
      status,
      headers,
      body,
      json: parseJson(body),
    };
  }

  return {
    send,
    setback,
    keysRejected,
    unreadable: () => setback('unknown', `${provider}'s answer could not be read`),
  };
}
