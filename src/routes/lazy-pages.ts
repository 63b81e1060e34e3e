// Only Home is in the first download.
import { lazyPart } from '../components/lazy-part';
import { loadOverlays } from '../pages/overlays';

export const SignInPage = lazyPart(async () => (await import('../pages/sign-in')).SignInPage);
export const SandboxPanel = lazyPart(
  async () => (await import('../pages/sandbox-panel')).SandboxPanel,
);

export const BusinessSetupPage = lazyPart(
  async () => (await import('../pages/business/business-setup')).BusinessSetupPage,
);

// These two are fetched only when they are opened.
export const ImportPage = lazyPart(
  async () => (await import('../pages/batches/import')).ImportPage,
);
export const BatchPage = lazyPart(async () => (await import('../pages/batches/batch')).BatchPage);

/** In the order in which they are likely to be wanted, which is the order of preloading. */
export const pages = {
  NewMandate: lazyPart(
    async () => (await import('../pages/new-mandate/new-mandate')).NewMandatePage,
  ),
  Mandate: lazyPart(async () => (await import('../pages/mandates/mandate')).MandatePage),
  Mandates: lazyPart(async () => (await import('../pages/mandates/mandates')).MandatesPage),
  Customers: lazyPart(async () => (await import('../pages/customers/customers')).CustomersPage),
  Settings: lazyPart(async () => (await import('../pages/settings/settings')).SettingsPage),
  Debit: lazyPart(async () => (await import('../pages/debits/debit')).DebitPage),
  Customer: lazyPart(async () => (await import('../pages/customers/customer')).CustomerPage),
  Attention: lazyPart(async () => (await import('../pages/home/attention')).AttentionPage),
  Figure: lazyPart(async () => (await import('../pages/home/figure')).FigurePage),
  CustomerForm: lazyPart(
    async () => (await import('../pages/customers/customer-form')).CustomerFormPage,
  ),
  Profile: lazyPart(async () => (await import('../pages/business/profile')).ProfilePage),
  Enach: lazyPart(async () => (await import('../pages/business/enach')).EnachPage),
  Statement: lazyPart(async () => (await import('../pages/settings/statement')).StatementPage),
  Feedback: lazyPart(async () => (await import('../pages/settings/feedback')).FeedbackPage),
};

/** One at a time, so that a tap never waits behind more than one page's code. */
export async function preloadPages(): Promise<void> {
  for (const page of Object.values(pages)) await page.preload();
  await loadOverlays();
}
