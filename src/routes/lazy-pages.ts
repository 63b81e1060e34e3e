// Only Home is in the first download.
import type { ComponentType } from 'react';
import { StartingPage } from '../components/feedback/placeholders';
import { type LazyPart, lazyPart } from '../components/lazy-part';
import { loadOverlays } from '../pages/overlays';

function lazyPage<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LazyPart<Props> {
  return lazyPart(load, StartingPage);
}

export const SignInPage = lazyPage(async () => (await import('../pages/sign-in')).SignInPage);
export const SandboxPanel = lazyPart(
  async () => (await import('../pages/sandbox-panel')).SandboxPanel,
);

export const BusinessSetupPage = lazyPage(
  async () => (await import('../pages/business/business-setup')).BusinessSetupPage,
);

// These two are fetched only when they are opened.
export const ImportPage = lazyPage(
  async () => (await import('../pages/batches/import')).ImportPage,
);
export const BatchPage = lazyPage(async () => (await import('../pages/batches/batch')).BatchPage);

/** In the order in which they are likely to be wanted, which is the order of preloading. */
export const pages = {
  NewMandate: lazyPage(
    async () => (await import('../pages/new-mandate/new-mandate')).NewMandatePage,
  ),
  Mandate: lazyPage(async () => (await import('../pages/mandates/mandate')).MandatePage),
  Mandates: lazyPage(async () => (await import('../pages/mandates/mandates')).MandatesPage),
  Customers: lazyPage(async () => (await import('../pages/customers/customers')).CustomersPage),
  Settings: lazyPage(async () => (await import('../pages/settings/settings')).SettingsPage),
  Debit: lazyPage(async () => (await import('../pages/debits/debit')).DebitPage),
  Customer: lazyPage(async () => (await import('../pages/customers/customer')).CustomerPage),
  Attention: lazyPage(async () => (await import('../pages/home/attention')).AttentionPage),
  Figure: lazyPage(async () => (await import('../pages/home/figure')).FigurePage),
  CustomerForm: lazyPage(
    async () => (await import('../pages/customers/customer-form')).CustomerFormPage,
  ),
  Profile: lazyPage(async () => (await import('../pages/business/profile')).ProfilePage),
  Enach: lazyPage(async () => (await import('../pages/business/enach')).EnachPage),
  Statement: lazyPage(async () => (await import('../pages/settings/statement')).StatementPage),
  Feedback: lazyPage(async () => (await import('../pages/settings/feedback')).FeedbackPage),
};

/** One at a time, so that a tap never waits behind more than one page's code. */
export async function preloadPages(): Promise<void> {
  await import('./page-transition');
  for (const page of Object.values(pages)) await page.preload();
  await loadOverlays();
}
