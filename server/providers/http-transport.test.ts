import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createSocketServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpTransport } from './http-transport';

async function connectTo(server, { timeoutMs = 60_000, scheme = 'http' } = {}) {
  const sockets = [];
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen({ host: '127.0.0.1', port: 0, backlog: 2048 }), 'listening');
  const url = `${scheme}://127.0.0.1:${server.address().port}/pay?a=1`;
  const { transport, close } = createHttpTransport({ timeoutMs });
  onTestFinished(async () => {
    for (const socket of sockets) socket.destroy();
    server.close();
    await close();
  });
  const call = (more) => transport({ method: 'POST', url, headers: {}, body: 'किस्त', ...more });
  return { call, close, sockets };
}

test('carries a request and its answer, and keeps connections open', async () => {
  const { call, sockets } = await connectTo(
    createServer((request, response) =>
      request.pipe(response.writeHead(422, { 'X-Url': request.url })),
    ),
  );
  for (let count = 0; count < 10; count += 1) {
    expect(await call()).toMatchObject({
      status: 422,
      headers: { 'x-url': '/pay?a=1' },
      body: 'किस्त',
    });
  }
  expect(sockets.length).toBeLessThanOrEqual(2);
});

test('has 300 calls in flight at once', async () => {
  const held = [];
  const { call } = await connectTo(
    createServer((_request, response) => {
      if (held.push(response) === 300) for (const one of held) one.end();
    }),
  );
  const results = await Promise.all(Array.from({ length: 300 }, () => call()));
  expect(new Set(results.map(({ status }) => status))).toEqual(new Set([200]));
});

test('a refused connection, an unwritable request and a closed transport are never_sent', async () => {
  const server = createServer();
  const { call, close } = await connectTo(server);
  expect((await call({ headers: { key: 'a\nb' } })).kind).toBe('never_sent');
  await once(server.close(), 'close');
  expect(await call()).toEqual({
    kind: 'never_sent',
    detail: expect.stringContaining('ECONNREFUSED'),
  });
  await close();
  expect((await call()).kind).toBe('never_sent');
});

test('a TLS handshake that never ends is never_sent', async () => {
  const { call } = await connectTo(createSocketServer(), { timeoutMs: 100, scheme: 'https' });
  expect((await call()).kind).toBe('never_sent');
});

test.each([
  ['a cut connection', (response) => response.destroy()],
  ['half an answer', (response) => response.write('{', () => response.destroy())],
  ['an answer above the size limit', (response) => response.end('x'.repeat(2 ** 21))],
])('%s is unknown, and is not asked for again', async (_name, answer) => {
  let requests = 0;
  const { call } = await connectTo(
    createServer((_request, response) => {
      requests += 1;
      answer(response);
    }),
  );
  expect((await call({ method: 'GET', body: undefined })).kind).toBe('unknown');
  expect(requests).toBe(1);
});

test('an answer that drips past the deadline is unknown', async () => {
  const server = createServer((_request, response) => {
    const drip = setInterval(() => response.write('.'), 20);
    response.on('close', () => clearInterval(drip));
  });
  const { call } = await connectTo(server, { timeoutMs: 1500 });
  expect(await call()).toEqual({ kind: 'unknown', detail: 'No answer in 1500 ms' });
});
