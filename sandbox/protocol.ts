import type { z } from 'zod';
import type { World } from './world';

export interface SandboxRequest {
  method: string;
  /** A whole URL, or its path and query. */
  url: string;
  headers: Record<string, string | string[] | undefined>;
  body?: string;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** `cut`: the request was acted on and the connection then lost. `unreachable`: it never arrived. */
export type Answer = Reply | 'cut' | 'unreachable';

export interface Call {
  path: string;
  query: URLSearchParams;
  /** By lower-case name. */
  headers: Record<string, string | undefined>;
  body: string;
  /** The body, once `readBody` has parsed it. */
  json?: unknown;
}

/** `ids` are the path's `:name` parts, in order. */
export type Handler = (world: World, call: Call, ...ids: string[]) => Answer;

export interface Provider {
  /** Also the first part of its paths. */
  name: string;
  /** By method and path, such as `GET /v1/orders/:id`. */
  routes: Record<string, Handler>;
  isAuthorised(call: Call): boolean;
  wordRefusal(refusal: Refusal, call: Call): Reply;
}

interface Wording {
  status?: number;
  /** The provider's own error code or reason. */
  code?: string;
  field?: string;
}

/** Thrown before anything is written. With a `rule`, the caller was at fault: a violation. */
export class Refusal extends Error {
  readonly rule: string | null;
  readonly wording: Wording;

  constructor(rule: string | null, detail: string, wording: Wording = {}) {
    super(detail);
    this.rule = rule;
    this.wording = wording;
  }
}

export function enforce(
  holds: unknown,
  rule: string,
  detail: string,
  wording?: Wording,
): asserts holds {
  if (!holds) throw new Refusal(rule, detail, wording);
}

export function reply(body: unknown, status = 200): Reply {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

export function readBody<Body>(call: Call, schema: z.ZodType<Body>): Body {
  const parsed = schema.safeParse((call.json ??= parseJson(call.body)));
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join('.') || 'body';
  throw new Refusal('invalid_field', `${field}: ${issue?.message}`, { field });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid_json', 'The body is not JSON.', { status: 400 });
  }
}
