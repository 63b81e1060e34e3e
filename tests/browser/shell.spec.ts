import { expect, test } from '@playwright/test';
import { startTinyApp } from './tiny-app';

let app;
test.beforeEach(async () => {
  app = await startTinyApp();
});
test.afterEach(() => app.remove());

const release = (version) => ({
  'main.tsx': `
    import { startShell } from './src/store/device/shell';
    startShell();
    document.body.innerHTML = '<h1>${version}</h1><input><button>Open</button><p></p>';
    document.querySelector('button').onclick = async () => {
      document.querySelector('p').textContent = (await import('./lazy')).default;
    };`,
  'lazy.ts': `export default 'Lazy ${version}';`,
});

async function install(page) {
  await app.build(release('one'));
  await page.goto(app.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

async function expectLazyScreen(page, version) {
  await page.getByRole('button').click();
  await expect(page.locator('p')).toHaveText(`Lazy ${version}`);
}

test('every screen opens with no server, and nothing of the API is kept', async ({ page }) => {
  await install(page);
  const askApi = () =>
    page.evaluate(() =>
      fetch('/customers').then(
        ({ status }) => status,
        () => 'failed',
      ),
    );
  expect(await askApi()).toBe(200);
  await app.stopServing();

  for (const path of ['', 'screens/42']) {
    await page.goto(app.url + path);
    await expectLazyScreen(page, 'one');
  }
  expect(await askApi()).toBe('failed');
});

test('a release waits for open pages, and arrives once they have closed', async ({
  page,
  context,
}) => {
  await install(page);
  await page.locator('input').fill('2,500');
  const other = await context.newPage();
  await other.goto(app.url);

  await app.build(release('two'));
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await other.reload();
  await expect(other.locator('h1')).toHaveText('one');
  await expectLazyScreen(page, 'one');
  await expect(page.locator('input')).toHaveValue('2,500');

  await Promise.all([page.close(), other.close()]);
  // The hand-over takes a moment, and a page that opens before it holds the old release again.
  await expect(async () => {
    const reopened = await context.newPage();
    try {
      await reopened.goto(app.url, { timeout: 10_000 });
      await expect(reopened.locator('h1')).toHaveText('two', { timeout: 1000 });
      await expectLazyScreen(reopened, 'two');
    } finally {
      await reopened.close();
    }
  }).toPass({ intervals: [1000, 2000, 5000] });
});

/** The globals through which @capacitor/core reaches Android. It records each plugin call. */
function pretendAndroid() {
  const record = async (plugin, method, options) => {
    window.calls.push([plugin, method, ...Object.values(options ?? {})].join(' '));
  };
  const methods = [{ name: 'addListener' }].concat(
    ['minimizeApp', 'setStyle'].map((name) => ({ name, rtype: 'promise' })),
  );
  window.calls = [];
  window.androidBridge = {};
  window.Capacitor = {
    PluginHeaders: ['App', 'StatusBar'].map((name) => ({ name, methods })),
    nativePromise: record,
    nativeCallback: record,
  };
}

test('on Android, Back closes a dialog, then a screen, then the app', async ({ page }) => {
  await app.build({
    'main.tsx': `
      import '@ionic/react/css/core.css';
      import { IonApp, IonButton, IonPage, IonRouterOutlet, setupIonicReact, useIonAlert } from '@ionic/react';
      import { IonReactRouter } from '@ionic/react-router';
      import { createRoot } from 'react-dom/client';
      import { Route } from 'react-router-dom';
      import { Screen } from './src/components/layout/screen';
      import { startShell } from './src/store/device/shell';
      import { restoreLanguage } from './src/store/language/language';
      void restoreLanguage();
      setupIonicReact({ animated: false });
      startShell();
      const Root = () => <IonPage><IonButton routerLink="/app/screens/1">Push</IonButton></IonPage>;
      function Pushed({ history }) {
        const [ask] = useIonAlert();
        return <IonPage><Screen title="Pushed" onBack={history.goBack}><IonButton onClick={() => ask('Sure?')}>Ask</IonButton></Screen></IonPage>;
      }
      createRoot(document.getElementById('root')).render(
        <IonApp><IonReactRouter><IonRouterOutlet>
          <Route exact path="/app/" component={Root} /><Route path="/app/screens/1" component={Pushed} />
        </IonRouterOutlet></IonReactRouter></IonApp>);`,
  });
  await page.addInitScript(pretendAndroid);
  await page.goto(app.url);
  const calls = () => page.evaluate(() => window.calls);
  const pressBack = () => page.evaluate(() => document.dispatchEvent(new Event('backbutton')));
  await expect.poll(calls).toEqual(['StatusBar setStyle LIGHT', 'App addListener backButton']);

  await page.getByText('Push').click();
  await page.getByText('Ask').click();
  await expect(page.getByText('Sure?')).toBeVisible();
  await pressBack();
  await expect(page.getByText('Sure?')).toBeHidden();
  await expect(page.getByText('Ask')).toBeVisible();
  await pressBack();
  await expect(page.getByText('Ask')).toBeHidden();
  expect(await calls()).not.toContain('App minimizeApp');
  await pressBack();
  await expect.poll(calls).toContain('App minimizeApp');

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(calls).toContain('StatusBar setStyle DARK');
});
