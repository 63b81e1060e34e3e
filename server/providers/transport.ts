export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export type HttpResult =
  | {
      kind: 'answered';
      status: number;
      headers: Record<string, string | string[] | undefined>;
      body: string;
    }
  /** No byte of the request left this machine. */
  | { kind: 'never_sent'; detail: string }
  /** The request may have arrived. */
  | { kind: 'unknown'; detail: string };

/** The one way out to a provider. It never throws and never repeats a request. */
export type Transport = (request: HttpRequest) => Promise<HttpResult>;
