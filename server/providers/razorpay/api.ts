import * as z from 'zod/mini';
import { ok, type Gateway } from '../gateway';
import { optionalText } from '../json';
import type { Outcome, Setback } from '../rail';
import type { RazorpaySettings } from '../settings';
import type { HttpRequest } from '../transport';

export interface Call<Value> {
  method: HttpRequest['method'];
  path: string;
  /** The sub-merchant that a `/v1` call is for. */
  account?: string;
  body?: object;
  headers?: HttpRequest['headers'];
  sendBy?: Date;
  reply: z.ZodMiniType<Value>;
}

/** A refusal's detail reads "reason: description". */
export type Api = <Value>(call: Call<Value>) => Promise<Outcome<Value>>;

const ErrorReply = z.object({
  error: z.object({ code: z.string(), description: optionalText, reason: optionalText }),
});

function readError(json: unknown, gateway: Gateway): Setback {
  const error = ErrorReply.safeParse(json).data?.error;
  if (!error) return gateway.unreadable();
  const reason = error.reason === 'NA' ? undefined : error.reason;
  const text = [reason, error.description].filter(Boolean).join(': ') || error.code;
  if (error.code !== 'BAD_REQUEST_ERROR') return gateway.setback('unknown', text);
  // Razorpay reports some bad keys under HTTP 400.
  const isOurKey = /^(Authentication failed|The api (key|secret))/i.test(error.description ?? '');
  return isOurKey ? gateway.keysRejected(text) : gateway.setback('refused', text);
}

export function authorizationOf({ clientId, clientSecret }: RazorpaySettings): string {
  return `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`;
}

export function createApi(settings: RazorpaySettings, gateway: Gateway): Api {
  const authorization = authorizationOf(settings);

  return async ({ method, path, account, body, sendBy, reply, ...call }) => {
    const headers: HttpRequest['headers'] = { ...call.headers, authorization };
    if (account) headers['x-razorpay-account'] = account;
    if (body) headers['content-type'] = 'application/json';
    const answer = await gateway.send(
      { method, url: settings.url + path, headers, body: body && JSON.stringify(body) },
      sendBy,
    );
    if (answer.kind !== 'answered') return answer;
    if (!answer.accepted) return readError(answer.json, gateway);
    const read = reply.safeParse(answer.json);
    return read.success ? ok(read.data) : gateway.unreadable();
  };
}
