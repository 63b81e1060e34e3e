import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, test } from '@playwright/test';
import { startTinyApp } from './tiny-app';

const PRIVATE = ['ABCPK1234L', '50100234567891', '9160912345', 'Ramesh', 'रमेश', 'tok_s3cr3tvalue'];
const [PAN, , MOBILE, NAME, , TOKEN] = PRIVATE;

const MAIN = `
import { reportCrash, startCrashReports, tagCrashReports } from './src/store/crash-reports/crash-reports';
const secrets = ${JSON.stringify(PRIVATE.join(' '))};
startCrashReports();
tagCrashReports('biz_1');

async function leaveTraces() {
  console.error(secrets);
  history.pushState(null, '', '/app/screens/${MOBILE}?q=' + secrets);
  await fetch('/customers?q=' + secrets, { headers: { authorization: 'Bearer ${TOKEN}' } });
}
const crashes = {
  throw() { throw new TypeError(secrets, { cause: new Error(secrets) }); },
  reject() { Promise.reject({ [secrets]: secrets }); },
  disguise() {
    const error = new Error('x\\n    at ${NAME} (' + location.href + ':1:${MOBILE})');
    reportCrash(Object.assign(error, { name: secrets, pan: '${PAN}' }));
  },
  nameFunction() { ({ [secrets]() { throw new RangeError('x'); } })[secrets](); },
  signedOut() { tagCrashReports(null); throw new SyntaxError(secrets); },
};
for (const [id, crash] of Object.entries(crashes)) {
  const button = Object.assign(document.createElement('button'), { id, title: secrets, textContent: secrets });
  button.onclick = () => leaveTraces().then(() => setTimeout(crash));
  document.body.append(button);
}
if (location.hash === '#early') throw new ReferenceError(secrets);
`;

let app;
let collector;
let received;

const events = () => received.map(({ body }) => JSON.parse(body.split('\n')[2]));

test.beforeEach(async () => {
  received = [];
  collector = createServer(async (request, response) => {
    received.push({ url: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(200, { 'access-control-allow-origin': '*', connection: 'close' }).end('{}');
  }).listen(0, '127.0.0.1');
  await once(collector, 'listening');
  app = await startTinyApp();
});

test.afterEach(async () => {
  collector.close();
  await app.remove();
});

const buildWithSentry = () =>
  app.build({ 'main.tsx': MAIN }, `http://key@127.0.0.1:${collector.address().port}/1`);

test('a crash arrives with no PAN, account number, mobile, name or token', async ({ page }) => {
  await buildWithSentry();
  await page.goto(`${app.url}?q=${PRIVATE.join('+')}#early`);
  await expect.poll(() => received.length).toBe(1);
  for (const id of ['throw', 'reject', 'disguise', 'nameFunction', 'signedOut']) {
    const before = received.length;
    await page.locator(`#${id}`).click();
    await expect.poll(() => received.length, id).toBe(before + 1);
  }

  const everything = JSON.stringify(received);
  for (const secret of PRIVATE) {
    expect(everything).not.toContain(secret);
    expect(everything).not.toContain(encodeURIComponent(secret));
  }
  const tagged = { businessId: 'biz_1' };
  expect(events().map(({ exception, tags }) => [exception.values[0].type, tags])).toEqual([
    ['ReferenceError', tagged],
    ['TypeError', tagged],
    ['Error', tagged],
    ['Error', tagged],
    ['RangeError', tagged],
    ['SyntaxError', {}],
  ]);
  for (const event of events()) {
    expect(Object.keys(event).sort().join(' ')).toBe(
      'event_id exception level platform release sdk tags timestamp',
    );
    expect(event.release).toMatch(/^upi-autopay@\d/);
    expect(event.sdk.settings.infer_ip).toBe('never');
  }
  expect(events()[1].exception.values[0].stacktrace.frames.at(-1)).toEqual({
    filename: expect.stringMatching(/^app:\/\/\/assets\/index-.+\.js$/),
    lineno: expect.any(Number),
    colno: expect.any(Number),
    in_app: true,
  });
  expect(received.filter(({ headers }) => headers.referer)).toEqual([]);
});

test('an unreachable Sentry is silent', async ({ page }) => {
  await buildWithSentry();
  collector.close();
  const errors = [];
  const attempts = [];
  page.on('pageerror', (error) => errors.push(error.name));
  page.on('requestfailed', (request) => attempts.push(request.url()));
  await page.goto(app.url);
  const before = await page.content();

  await page.locator('#throw').click();
  await expect.poll(() => attempts.length).toBe(1);
  await page.locator('#nameFunction').click();
  await expect.poll(() => attempts.length).toBe(2);

  expect(errors).toEqual(['TypeError', 'RangeError']);
  expect(await page.content()).toBe(before);
});

test('Sentry loads only with a DSN, and only at the first crash', async ({ page }) => {
  const crash = async () => {
    await Promise.all([page.waitForEvent('pageerror'), page.locator('#throw').click()]);
    await page.waitForLoadState('networkidle');
  };
  const loaded = [];
  page.on('request', (request) => request.url().includes('/sentry-') && loaded.push(request.url()));

  await app.build({ 'main.tsx': MAIN });
  await page.goto(app.url);
  await crash();

  await buildWithSentry();
  await page.goto(app.url, { waitUntil: 'networkidle' });
  expect(loaded).toEqual([]);
  await crash();
  await expect.poll(() => [loaded.length, received.length]).toEqual([1, 1]);
});
