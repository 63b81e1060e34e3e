export interface CallOptions {
  /** The Idempotency-Key. */
  key?: string;
  headers?: Record<string, string>;
  /** Sent as it is, in place of a JSON body. */
  raw?: string | Uint8Array<ArrayBuffer>;
}

export class Client {
  readonly url: string;
  readonly token: string | undefined;

  constructor(url: string, token?: string) {
    this.url = url;
    this.token = token;
  }

  /** Gives any answer. `body` is the parsed JSON, or else the text. */
  async call(method: string, path: string, body?: unknown, options: CallOptions = {}) {
    const payload = options.raw ?? JSON.stringify(body);
    const response = await fetch(this.url + path, {
      method,
      redirect: 'manual',
      body: payload,
      headers: {
        ...(payload !== undefined && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(options.key && { 'idempotency-key': options.key }),
        ...options.headers,
      },
    });
    const { status, headers } = response;
    const text = await response.text();
    const isJson = text !== '' && headers.get('content-type')?.startsWith('application/json');
    return { status, headers, body: isJson ? JSON.parse(text) : text };
  }

  /** Gives the body of a 200, and throws on any other answer. So do the four below. */
  async ok(method: string, path: string, body?: unknown, options?: CallOptions) {
    const answer = await this.call(method, path, body, options);
    if (answer.status === 200) return answer.body;
    throw new Error(`${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
  }

  get(path: string) {
    return this.ok('GET', path);
  }

  post(path: string, body?: unknown, options?: CallOptions) {
    return this.ok('POST', path, body, options);
  }

  put(path: string, body: unknown) {
    return this.ok('PUT', path, body);
  }

  delete(path: string) {
    return this.ok('DELETE', path);
  }

  /** Every item of a paged list. */
  async list(path: string) {
    const pagePath = `${path}${path.includes('?') ? '&' : '?'}limit=200&cursor=`;
    const items = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page = await this.get(pagePath + encodeURIComponent(cursor));
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }
}
