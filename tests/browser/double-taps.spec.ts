// Two quick taps on anything do what one tap does.
import type { Request } from '@playwright/test';
import { newMobile } from '../support/samples';
import { type App, HOME } from './support/app';
import { expect, test } from './support/fixtures';
import { type Action, type Name, SCREENS } from './support/screen-actions';
import { fillBusiness, fillEnach } from './support/steps';

const BETWEEN_TAPS_MS = 250;

function control({ page }: App, name: Name) {
  const named = (role) => page.getByRole(role, { name, exact: true });
  return named('button')
    .or(named('tab'))
    .or(named('switch'))
    .or(named('radio'))
    .or(named('checkbox'))
    .first();
}

const overlays = ({ page }: App) => page.locator('ion-alert, ion-modal').filter({ visible: true });

/** Waits until a tap on the same spot would count again. */
const calm = ({ page }: App) => expect(page.locator('#tap-shield')).toBeHidden();

/** The second tap goes to the same spot, whatever is there by then. */
async function tapTwice(app: App, name: Name) {
  const target = control(app, name);
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => app.page.touchscreen.tap(x + width / 2, y + height / 2);
  await Promise.all([tap(), new Promise((due) => setTimeout(due, BETWEEN_TAPS_MS)).then(tap)]);
}

async function tryAction(app: App, path: string, year: number, action: Action) {
  const { tap, after = [], opens, asks } = action;
  const dated = ([label, value]) => [label, value.replace(/^\d\d-\d\d$/, `${year}-$&`)];
  await app.visit(path);
  await control(app, (after[0] as Name) ?? tap).waitFor();
  const title = await app.title.innerText();
  for (const step of after) {
    if (typeof step === 'string' || step instanceof RegExp) await control(app, step).tap();
    else await app.fill(Object.fromEntries(Object.entries(step).map(dated)));
    await calm(app);
  }
  await tapTwice(app, tap);
  await calm(app);
  await app.expectScreen(opens ?? title);
  if (asks) await expect(overlays(app)).toContainText([asks]);
  await expect(overlays(app)).toHaveCount(asks ? 1 : 0);
  // A second tap on a form's Save, before anything is typed, would show its errors.
  await expect(app.page.locator('.field-problem')).toHaveCount(0);
}

/** Gives a way to list the writes so far, once each has been answered. */
async function watchWrites({ page }: App) {
  const names: string[] = [];
  const writes: Request[] = [];
  page.on('request', (request) => {
    const path = new URL(request.url()).pathname.replace(/\/[\w-]{16,}/, '');
    if (request.method() === 'GET' && !path.startsWith('/statement.')) return;
    writes.push(request);
    names.push(`${request.method()} ${path}`);
  });
  // With no share sheet here, sharing copies the text.
  await page.exposeFunction('noteShare', () => void names.push('share'));
  await page.addInitScript('navigator.clipboard.writeText = noteShare');
  return async () => {
    // Whatever a second tap set off has left by the time that a later call is back.
    await page.evaluate(() => fetch('/config').then(({ status }) => status));
    await Promise.all(writes.map((request) => request.response()));
    return names;
  };
}

test.describe.configure({ mode: 'parallel', timeout: 240_000 });

for (const [screen, [prepare, actions]] of Object.entries(SCREENS)) {
  test(screen, async ({ app, shop, server, calendar }) => {
    const path = await prepare({ shop, server, calendar });
    await app.start(shop, path);
    const writes = await watchWrites(app);
    const expected: string[] = [];
    for (const action of actions) {
      await test.step(String(action.tap), async () => {
        await tryAction(app, path, calendar.year, action);
        expected.push(...(action.writes ?? []));
        await expect.poll(writes).toEqual(expected);
      });
    }
  });
}

test('Sign in', async ({ app }) => {
  const writes = await watchWrites(app);
  await app.visit();
  await app.fill({ 'Mobile number': newMobile() });
  for (const button of ['Get code', 'Fill in', 'Sign in']) await tapTwice(app, button);
  await app.expectScreen('Set up your business');
  await expect(app.page.locator('.field-problem')).toHaveCount(0);
  expect(await writes()).toEqual(['POST /auth/otp', 'POST /auth/verify']);
});

test('Business Setup, and its review', async ({ app, server }) => {
  const writes = await watchWrites(app);
  await app.start(await server.signIn());
  await fillBusiness(app);
  await tapTwice(app, 'Save');
  await app.expectScreen(HOME);
  await app.tap(/Controls$/);
  for (const verdict of ['Reject KYC', 'Approve KYC']) {
    await tapTwice(app, verdict);
    await expect(app.button(verdict)).toBeHidden();
  }
  await calm(app);
  expect(await writes()).toEqual(['POST /business', 'POST /test/events', 'POST /test/events']);
});

test('Turn on eNACH', async ({ app, shop }) => {
  const writes = await watchWrites(app);
  await app.start(shop, '/enach');
  await fillEnach(app, shop);
  await tapTwice(app, 'Turn on');
  await app.expectScreen('Settings');
  await calm(app);
  expect(await writes()).toEqual(['POST /business/enach']);
});

test.describe('on a slow connection', () => {
  test.use({ latencyMs: 2500 });

  test('Resume takes no tap at the moment that it replaces Pause', async ({ app, shop }) => {
    await app.start(shop, `/mandates/${(await shop.activeMandate()).id}`);
    const { x, y, width, height } = await app.button('Pause').boundingBox();
    await app.tap('Pause');
    // Asked in the frame that first shows the new button, so that a busy machine cannot be late.
    const underFinger = await app.page.waitForFunction(
      ([left, top]) =>
        document.body.innerText.includes('Resume') && document.elementFromPoint(left, top),
      [x + width / 2, y + height / 2],
    );
    expect(await underFinger.evaluate((element: Element) => element.closest('button'))).toBeNull();
  });
});
