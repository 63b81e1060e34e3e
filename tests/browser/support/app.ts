import { expect, type Locator, type Page } from '@playwright/test';
import { BUSINESS } from '../../support/samples';

type Text = string | RegExp;

/** Home's title is the business's name. */
export const HOME = BUSINESS.name;

/** The app as its user meets it. Ionic keeps covered pages in the document, and these skip them. */
export class App {
  readonly page: Page;
  readonly url: string;

  constructor(page: Page, url: string) {
    this.page = page;
    this.url = url;
  }

  /** Starts the app on a phone on which this merchant signed in earlier. */
  async start(merchant: { token?: string }, path = '/') {
    await this.page.goto(`${this.url}/app/icon.svg`);
    await this.page.evaluate(
      (token) => localStorage.setItem('CapacitorStorage.token', token),
      merchant.token,
    );
    await this.visit(path);
  }

  async visit(path = '/') {
    await this.page.goto(`${this.url}/app${path}`);
  }

  button(name: Text, within: Page | Locator = this.page) {
    return within.getByRole('button', { name, exact: true });
  }

  field(label: Text) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.#shown('input:not([type=radio]), select, textarea'));
  }

  radio(name: string) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  text(text: Text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  rows(list: string) {
    return this.page.getByRole('list', { name: list, exact: true }).getByRole('listitem');
  }

  /** The value beside a name, such as a debit's "Attempts". */
  fact(name: string) {
    const term = this.page.getByRole('term').and(this.page.getByText(name, { exact: true }));
    return term.locator('+ dd');
  }

  /** The word beside the amount on the page of a mandate or a debit. */
  get status() {
    return this.#shown('.headline').getByRole('status');
  }

  /** In the wide layout, that of the detail where one is open. */
  get title() {
    return this.#shown('h1:not(.wide:has(.detail) > main h1)');
  }

  get figures() {
    return this.page.getByRole('region', { name: 'Your figures' });
  }

  #shown(selector: string) {
    return this.page.locator(selector).filter({ visible: true });
  }

  /** Also waits until the screen before it has gone. */
  async expectScreen(title: string) {
    await expect(this.title).toHaveText([title]);
    // Ionic hides a page that it has not brought in by its opacity, which counts as visible here.
    await expect(this.#shown('.ion-page-invisible h1')).toHaveCount(0);
  }

  /** Ionic announces a toast through a second copy of its text. */
  async expectToast(text: Text) {
    await expect(this.page.locator('ion-toast').getByText(text).last()).toBeVisible();
  }

  async tap(name: Text, nextScreen?: string) {
    await this.button(name).tap();
    if (nextScreen) await this.expectScreen(nextScreen);
  }

  async back(nextScreen: string) {
    await this.tap(/^back$/i, nextScreen);
  }

  async tab(name: string, title = name === 'Home' ? HOME : name) {
    const link = this.page.getByRole('navigation').getByRole('link', { name });
    await this.page
      .getByRole('tab', { name })
      .or(link.and(this.page.locator('.side-menu a')))
      .tap();
    await this.expectScreen(title);
  }

  async openRow(list: string, text: Text, nextScreen: string) {
    await this.rows(list).filter({ hasText: text }).getByRole('button').first().tap();
    await this.expectScreen(nextScreen);
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Picks an item of the header's menu. */
  async choose(item: string, nextScreen?: string) {
    await this.tap('Menu');
    const menu = this.page
      .locator('ion-modal')
      .filter({ has: this.page.locator('.menu-item', { hasText: item }) });
    await this.button(item, menu).tap();
    await expect(menu).toBeHidden();
    if (nextScreen) await this.expectScreen(nextScreen);
  }

  /** Answers the question that is on screen. */
  async answer(button: string) {
    const question = this.page.getByRole('alertdialog');
    await this.button(button, question).tap();
    await expect(question).toBeHidden();
  }

  /** Opens the sandbox panel, taps one of its controls, and closes it once that has worked. */
  async inSandbox(control: string) {
    await this.tap(/Controls$/);
    const panel = this.page.locator('ion-modal').filter({ hasText: 'Sandbox controls' });
    const done = this.page.waitForResponse(/\/test\/(events|clock)$/, { timeout: 0 });
    await this.button(control, panel).tap();
    expect((await done).status()).toBe(200);
    await this.button('Close', panel).tap();
    await expect(panel).toBeHidden();
  }

  /** Pulls again where the gesture was not ready, as it loads after its screen. */
  async pullToRefresh() {
    const pulls = await this.page.evaluateHandle(() => {
      const seen = [];
      addEventListener('ionRefresh', ({ type }) => seen.push(type));
      return seen;
    });
    await expect(async () => {
      await this.#pullDown();
      await expect.poll(() => pulls.jsonValue(), { timeout: 2000 }).not.toEqual([]);
    }).toPass();
  }

  async #pullDown() {
    const screen = await this.page.context().newCDPSession(this.page);
    const touch = (type, ...touchPoints) =>
      screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x: 180, y: 200 });
    for (let y = 230; y <= 560; y += 30) {
      await touch('touchMove', { x: 180, y });
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await touch('touchEnd');
    await screen.detach();
  }

  /** Waits for the service worker first, so the test must allow one. */
  async goOffline() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    await this.page.context().setOffline(true);
  }

  /** Scrolls as far as it takes, through any pages that are still to be read. */
  async scrollTo(row: Locator) {
    await this.page.mouse.move(180, 400);
    await expect(async () => {
      await this.page.mouse.wheel(0, 3000);
      await expect(row).toBeInViewport({ timeout: 250 });
    }).toPass({ intervals: [0] });
  }

  /** With no-break spaces as plain ones. */
  async clipboard() {
    const text = await this.page.evaluate(() => navigator.clipboard.readText());
    return text.replaceAll('\u00A0', ' ');
  }

  /** All that the app has stored on the phone, once it has been told to save what it holds. */
  async saved() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    return this.page.evaluate(() => JSON.stringify({ ...localStorage }));
  }
}
