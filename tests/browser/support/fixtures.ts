import { test as base, expect } from '@playwright/test';
import type { Merchant } from '../../support/merchant';
import type { SandboxClient } from '../../support/sandbox-client';
import { App } from './app';
import { Servers } from './servers';

export { expect };

/** Days are given as '01-05', in the year that the test has to itself. */
export interface Calendar {
  year: number;
  day: (monthAndDay: string) => string;
  moveTo: (monthAndDay: string, time?: string) => Promise<unknown>;
}

interface Fixtures {
  server: SandboxClient;
  calendar: Calendar;
  /** A new merchant with an approved business, for set-up and checks through the API. */
  shop: Merchant;
  app: App;
  /** What each call to the API takes on top of the server's own time. */
  latencyMs: number;
}

function throwOnCspViolation() {
  addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
    throw new Error(`CSP: ${violatedDirective} blocked ${blockedURI}`);
  });
}

/** Half on the way out and half on the way back, by a timer that a test's own clock cannot move. */
function delayCalls(latencyMs) {
  const { fetch, setTimeout } = window;
  const travel = () => new Promise((arrive) => setTimeout(arrive, latencyMs / 2));
  window.fetch = async (...call) => {
    await travel();
    return fetch(...call).finally(travel);
  };
}

export const test = base.extend<Fixtures, { servers: Servers }>({
  servers: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const servers = new Servers();
      await provide(servers);
      await servers.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ servers }, provide) => provide(await servers.inNewYear()),
    { timeout: 120_000 },
  ],

  // Tests of the service worker allow it. Elsewhere it would only download the app once more.
  serviceWorkers: 'block',

  /** Each test starts at 08:00 on 2 January of a new year, and may break no provider's rule. */
  calendar: [
    async ({ server }, provide) => {
      const year = Number((await server.today()).slice(0, 4));
      const day = (monthAndDay) => `${year}-${monthAndDay}`;
      const earlier = (await server.ledger()).violations.length;
      await provide({ year, day, moveTo: (to, time) => server.moveTo(day(to), time) });
      expect((await server.ledger()).violations.slice(earlier)).toEqual([]);
    },
    { auto: true },
  ],

  // A good mobile connection. With none, a cached record is replaced before anyone can see it.
  latencyMs: [150, { option: true }],

  shop: async ({ server }, provide) => provide(await server.merchant()),

  async app({ page, context, server, latencyMs }, provide) {
    const errors = [];
    context.on('weberror', (report) => errors.push(report.error().stack));
    // React only logs an error that a boundary has caught.
    context.on('console', (message) => {
      const isOurs = !message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && isOurs) errors.push(message.text());
    });
    await context.addInitScript(throwOnCspViolation);
    await context.addInitScript(delayCalls, latencyMs);
    // Chromium has a share sheet on some systems only.
    await context.addInitScript(() => delete Navigator.prototype.share);
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await provide(new App(page, server.url));
    expect(errors, 'errors in the page').toEqual([]);
  },
});
