import { createRequire } from 'node:module';
import type Client from '@adyen/api-library/lib/src/client';
import type getJsonResponse from '@adyen/api-library/lib/src/helpers/getJsonResponse';
import type AnyService from '@adyen/api-library/lib/src/service';
import type Resource from '@adyen/api-library/lib/src/services/resource';
import type { IRequest } from '@adyen/api-library/lib/src/typings/requestOptions';
import * as z from 'zod/mini';
import { ok, type Answer, type Gateway } from '../gateway';
import { optionalText } from '../json';
import type { Outcome, Setback } from '../rail';
import type { HttpRequest } from '../transport';

// The library's root takes over half a second to import, so each module is loaded when first used.
// `require` does that within the tick, which keeps the order of calls the same from run to run.
const requireModule = createRequire(import.meta.url);

export function loadModule<Module>(path: string): Module {
  return requireModule(`@adyen/api-library/lib/src/${path}.js`) as Module;
}

export function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

/** The library passes options that it does not know on to the HTTP client. */
export type CallOptions = IRequest.Options & { params?: Record<string, string>; sendBy?: Date };

export interface Endpoint {
  gateway: Gateway;
  /** Up to and including the API's version. */
  url: string;
  apiKey: string;
}

const ServiceError = z.object({ errorCode: z.string(), message: optionalText });
/** The legal entity and management APIs word their errors this way. */
const Problem = z.object({
  title: z.string(),
  detail: optionalText,
  invalidFields: z.catch(z.array(z.object({ name: z.string(), message: z.string() })), []),
});

/** Another call with the same idempotency key is still running. */
const IN_PROGRESS = '704';

class SetbackError extends Error {
  constructor(readonly setback: Setback) {
    super(setback.detail);
  }
}

const isTransient = (headers: Answer['headers']): boolean => headers['transient-error'] === 'true';

function readError({ json, headers }: Answer, gateway: Gateway): Setback {
  const error = ServiceError.safeParse(json).data;
  const problem = Problem.safeParse(json).data;
  if (!error && !problem) return gateway.unreadable();
  const text = [
    error?.errorCode,
    error?.message ?? problem?.detail ?? problem?.title,
    ...(problem?.invalidFields ?? []).map(({ name, message }) => `(${name}: ${message})`),
  ];
  const inDoubt = error?.errorCode === IN_PROGRESS || isTransient(headers);
  return gateway.setback(inDoubt ? 'unknown' : 'refused', text.filter(Boolean).join(' '));
}

function createClient({ gateway, url, apiKey }: Endpoint): Client {
  const request = async (endpoint: string, json: string, options: CallOptions): Promise<string> => {
    const path = endpoint.replace(/^.*?\/v\d+/, '');
    const query = options.params ? `?${new URLSearchParams(options.params)}` : '';
    const headers: HttpRequest['headers'] = { 'x-api-key': apiKey };
    if (json) headers['content-type'] = 'application/json';
    if (options.idempotencyKey) headers['idempotency-key'] = options.idempotencyKey;
    const method = options.method as HttpRequest['method'];

    const answer = await gateway.send(
      { method, url: url + path + query, headers, body: json || undefined },
      options.sendBy,
      isTransient,
    );
    if (answer.kind !== 'answered') throw new SetbackError(answer);
    if (!answer.accepted) throw new SetbackError(readError(answer, gateway));
    if (answer.status !== 204 && !answer.json) throw new SetbackError(gateway.unreadable());
    return answer.body;
  };

  // The environment only chooses the library's own hosts, which `url` replaces.
  const { default: AdyenClient } = loadModule<{ default: typeof Client }>('client');
  return new AdyenClient({ environment: 'TEST' } as Client['config'], {
    request: (endpoint, json, _config, _keyRequired, options = {}) =>
      request(endpoint, json.toString(), options as CallOptions),
  });
}

/** Runs one call on one of the library's API classes, and never throws. */
export type Api<Service> = <Value>(
  call: (service: Service) => Promise<Value>,
) => Promise<Outcome<Value>>;

export function connect<Service>(endpoint: Endpoint, path: string, name: string): Api<Service> {
  const service = once(() => {
    type Exports = Record<string, new (client: Client) => Service>;
    const ServiceClass = loadModule<Exports>(`services/${path}`)[name]!;
    return new ServiceClass(createClient(endpoint));
  });
  return async (call) => {
    const loaded = service();
    try {
      return ok(await call(loaded));
    } catch (error) {
      // Anything else is the library failing on an answer of the wrong shape.
      return error instanceof SetbackError ? error.setback : endpoint.gateway.unreadable();
    }
  };
}

const posting = once(() => ({
  Resource: loadModule<{ default: typeof Resource }>('services/resource').default,
  send: loadModule<{ default: typeof getJsonResponse }>('helpers/getJsonResponse').default,
}));

/**
 * What an API class's own method does, less its serializer, which took a tenth of a worker's time.
 * It is for a request and an answer with no dates in them, which the serializer leaves as they are.
 */
export function postPlain<Response>(
  service: AnyService,
  path: string,
  request: object,
  options: CallOptions,
): Promise<Response> {
  const { Resource, send } = posting();
  const resource = new Resource(service, path);
  return send(resource, request, { method: 'POST', ...options }) as Promise<Response>;
}
