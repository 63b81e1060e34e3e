import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { serverForFile } from '../support/shared-server';

const appDir = mkdtempSync(join(tmpdir(), 'upi-autopay-app-'));
mkdirSync(join(appDir, 'assets'));
for (const name of ['index.html', 'service-worker.js', 'assets/main-abc123.js']) {
  writeFileSync(join(appDir, name), `This is ${name}`);
  writeFileSync(join(appDir, `${name}.br`), brotliCompressSync(`This is ${name}`));
}
afterAll(() => rmSync(appDir, { recursive: true }));

const server = await serverForFile({
  env: { APP_DIR: appDir, VITE_SENTRY_DSN: 'https://key@reports.example.com/7' },
});

async function ask(path: string, headers = {}, method = 'GET') {
  const answer = await server.call(method, path, undefined, { headers });
  return { ...Object.fromEntries(answer.headers), status: answer.status, body: answer.body };
}

test('the root leads to the app, whose own paths all give its page, checked each time', async () => {
  for (const path of ['/', '/app'])
    expect(await ask(path)).toMatchObject({ status: 302, location: '/app/' });
  for (const path of ['/app/', '/app/index.html', '/app/mandates/abc?x=1']) {
    const page = { status: 200, body: 'This is index.html', 'cache-control': 'no-cache' };
    expect(await ask(path)).toMatchObject(page);
  }
  expect((await ask('/app/service-worker.js'))['cache-control']).toBe('no-cache');
});

test('hashed assets come precompressed and are kept for good, and a missing one is 404', async () => {
  expect(await ask('/app/assets/main-abc123.js', { 'accept-encoding': 'gzip, br' })).toMatchObject({
    body: 'This is assets/main-abc123.js',
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect(await ask('/app/assets/gone.js')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
  expect(await ask('/nothing')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test('pages may call only us and the crash reporter, and plain http is left alone', async () => {
  const page = await ask('/app/');
  expect(page['content-security-policy']).toContain(
    "connect-src 'self' data: https://reports.example.com;",
  );
  expect(page['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(page).not.toHaveProperty('strict-transport-security');
});

test("the API's answers are never cached", async () => {
  for (const path of ['/config', '/business'])
    expect((await ask(path))['cache-control']).toBe('no-store');
});

test.each(['capacitor://localhost', 'https://localhost'])('%s may call the API', async (origin) => {
  const preflight = await ask(
    '/customers/1',
    { origin, 'access-control-request-method': 'PUT' },
    'OPTIONS',
  );
  expect(preflight).toMatchObject({
    status: 204,
    'access-control-allow-origin': origin,
    'access-control-allow-methods': expect.stringContaining('PUT, DELETE'),
    'access-control-allow-headers': expect.stringContaining('Idempotency-Key'),
  });
  expect(await ask('/business', { origin })).toMatchObject({
    status: 401,
    'access-control-allow-origin': origin,
  });
});

test.each(['http://localhost', 'https://localhost.example.com', 'null'])(
  '%s may not',
  async (origin) => {
    expect(await ask('/config', { origin })).not.toHaveProperty('access-control-allow-origin');
  },
);
