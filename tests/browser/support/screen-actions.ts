// What can be tapped on each screen, and what one tap does. A new action is one more line here.
import { BUSINESS, newMobile } from '../../support/samples';
import { pasted, preview, runBatch, society } from '../../support/sheets';
import { HOME } from './app';
import { failedMandates } from './steps';

export type Name = string | RegExp;

export interface Action {
  /** The button, tab or switch to tap twice. */
  tap: Name;
  /** Buttons to tap and fields to fill first. A value such as '01-12' is a day of the test's year. */
  after?: (Name | Record<string, string>)[];
  /** The screen that it leads to, where that is another. */
  opens?: string;
  /** The question or sheet that it leaves open, by some of its words. */
  asks?: Name;
  /** Every request that changes something or fetches a file, and every share, those of `after` too, with ids left out. */
  writes?: string[];
}

/** Each gives the screen's address. It is opened afresh for each action, in this order. */
export const SCREENS: Record<string, [(world) => Promise<string> | string, Action[]]> = {
  Home: [
    (world) => withFailures(world, '/'),
    [
      { tap: /^Failed this month/, opens: 'Failed this month' },
      { tap: /^Collected this month/, opens: 'Collected this month' },
      { tap: /^Paid outside/, opens: 'Paid outside' },
      { tap: /^Expected today/, opens: 'Expected today' },
      { tap: /^Active mandates/, opens: 'Active mandates' },
      { tap: /^Total overdue/, opens: 'Total overdue' },
      { tap: /^See all/, opens: 'Needs attention' },
      { tap: /^Tenant/, opens: 'Debit 1' },
      { tap: 'New mandate', opens: 'New mandate' },
      { tap: 'Import', opens: 'Import' },
      { tap: 'Customers', opens: 'Customers' },
      { tap: /Controls$/, asks: 'Sandbox controls' },
      { tap: 'Close', after: [/Controls$/] },
      ...attentionActions(),
    ],
  ],
  'Needs attention': [(world) => withFailures(world, '/attention'), attentionActions()],
  'A row of several failed debits': [
    async (world) => {
      await failedMandates(world, ['Asha Verma'], { frequency: 'weekly', totalDebits: 8 });
      await world.server.behave({ debits: 'fail', failureReason: 'payer_declined' });
      await world.calendar.moveTo('01-13');
      return '/attention';
    },
    [
      { tap: 'Select' },
      { tap: 'Retry all', asks: /Asha Verma.*₹5,000 in all, for 5\sJan, 12\sJan/ },
      {
        tap: 'Retry debits',
        after: ['Retry all'],
        writes: ['POST /debits/retry', 'POST /debits/retry'],
      },
    ],
  ],
  'Failed this month': [
    (world) => withFailures(world, '/figures/failed'),
    [
      { tap: /^Tenant/, opens: 'Debit 1' },
      { tap: /^back$/i, after: [/^Tenant/] },
    ],
  ],
  'A failed debit': [
    async (world) => {
      const [{ id }] = await failedMandates(world, ['Asha Verma']);
      return `/debits/${(await world.shop.debitsOf(id))[0].id}`;
    },
    [
      { tap: /^Asha Verma/, opens: 'Customer' },
      { tap: /^Mandate/, opens: 'Mandate' },
      { tap: 'Retry', asks: /Asha Verma.*₹2,500.*5\sJan/ },
      { tap: 'Retry debit', after: ['Retry'], writes: ['POST /debits/retry'] },
      { tap: 'Record payment', asks: 'Pay off everything' },
      { tap: 'Remind', asks: 'Send on WhatsApp' },
      { tap: 'Share another way', after: ['Remind'], asks: 'Send on WhatsApp', writes: ['share'] },
      {
        tap: 'Have us send an SMS',
        after: ['Remind'],
        asks: 'Send on WhatsApp',
        writes: ['POST /mandates/message'],
      },
      { tap: 'Paid outside', writes: ['POST /debits/paid-outside'] },
      { tap: 'Share receipt', writes: ['share'] },
    ],
  ],
  Import: [
    () => '/import',
    [
      { tap: 'Sample sheet' },
      {
        tap: 'Preview',
        after: ['Sample sheet', { 'Or paste cells from a sheet': pasted(society(2)) }],
        opens: 'Import customers',
        writes: ['POST /batches/import'],
      },
    ],
  ],
  "An import's preview": [
    async ({ shop }) => `/batches/${(await preview(shop, pasted(society(2)))).id}`,
    [
      { tap: /^Terms/, asks: 'wherever the sheet does not say' },
      { tap: 'Save', after: [/^Terms/], writes: ['PUT /batches'] },
      { tap: /^Columns/, asks: 'are not kept' },
      { tap: /^These dues stand/, writes: ['PUT /batches'] },
      { tap: /^Owner 1/, asks: 'Line 2' },
      { tap: 'Leave out', after: [/^Owner 1/], writes: ['PUT /batches/rows/2'] },
      { tap: /^Start/, writes: ['POST /batches/start'] },
    ],
  ],
  "An import's result": [
    async ({ shop }) =>
      `/batches/${(await runBatch(shop, await preview(shop, pasted(society(2))))).id}`,
    [
      { tap: 'Download' },
      { tap: /^Owner 1/, opens: 'Mandate' },
      { tap: /^Send again to all/, opens: 'Send again', writes: ['POST /batches/send-again'] },
    ],
  ],
  'A selection': [
    ({ shop }) => shop.activeMandate().then(() => '/tabs/mandates'),
    [
      ...['Retry', 'Resume', 'Send again', 'Remind'].map((tap) => ({
        tap,
        after: ['Select', 'Select all'],
        opens: tap,
        writes: ['POST /batches'],
      })),
      { tap: 'Change amount', after: ['Select', 'Select all'], asks: 'Raise by %' },
      {
        tap: 'Preview',
        after: ['Select', 'Select all', 'Pause until'],
        opens: 'Pause until',
        writes: ['POST /batches'],
      },
    ],
  ],
  'A debit to come': [
    async ({ shop }) => `/debits/${(await shop.debitsOf((await shop.activeMandate()).id))[0].id}`,
    [
      { tap: 'Change amount', after: ['Menu'], asks: 'At most ₹2,500' },
      {
        tap: 'Save amount',
        after: ['Menu', 'Change amount', { 'New amount': '2000' }],
        writes: ['PUT /debits'],
      },
      { tap: 'Skip', writes: ['POST /debits/skip'] },
      { tap: 'Restore', writes: ['POST /debits/restore'] },
      { tap: 'Undo', after: ['Skip'], writes: ['POST /debits/skip', 'POST /debits/restore'] },
    ],
  ],
  'An active mandate': [
    async ({ shop }) => `/mandates/${(await shop.activeMandate()).id}`,
    [
      { tap: 'Pause', writes: ['POST /mandates/pause'] },
      { tap: 'Resume', writes: ['POST /mandates/resume'] },
      { tap: 'Undo', after: ['Pause'], writes: ['POST /mandates/pause', 'POST /mandates/resume'] },
      { tap: 'Menu', asks: 'Cancel mandate' },
      { tap: 'Cancel mandate', after: ['Menu'], asks: /Asha Verma: ₹2,500 monthly, from 5\sJan/ },
      { tap: 'Keep it', after: ['Menu', 'Cancel mandate'] },
      {
        tap: 'Cancel mandate',
        after: ['Menu', 'Cancel mandate'],
        writes: ['POST /mandates/cancel'],
      },
      { tap: 'Send again', opens: 'Send again' },
    ],
  ],
  'A mandate with room': [
    async ({ shop }) => `/mandates/${(await shop.activeMandate({ maxAmountPaise: 5000_00 })).id}`,
    [
      { tap: 'Change amount', after: ['Menu'], asks: 'At most ₹5,000' },
      { tap: 'Move date', after: ['Menu'], asks: 'New date' },
      { tap: 'Add a bill', after: ['Menu'], asks: 'Room left in it' },
      { tap: 'Pause until', after: ['Menu'], asks: 'Collect again from' },
      {
        tap: 'Save amount',
        after: ['Menu', 'Change amount', { 'New amount': '3000' }],
        writes: ['POST /mandates/change'],
      },
      {
        tap: 'Save date',
        after: ['Menu', 'Move date', { 'New date': '01-12' }],
        writes: ['POST /mandates/change'],
      },
      {
        tap: 'Add bill',
        after: ['Menu', 'Add a bill', { Amount: '90', 'Bill label': 'Levy' }],
        writes: ['POST /mandates/collect'],
      },
      {
        tap: 'Pause mandate',
        after: ['Menu', 'Pause until', { 'Collect again from': '02-01' }],
        writes: ['POST /mandates/pause'],
      },
    ],
  ],
  'A mandate that was resumed late': [
    async ({ shop, calendar }) => {
      const path = `/mandates/${(await shop.activeMandate()).id}`;
      await shop.post(`${path}/pause`);
      await calendar.moveTo('01-08');
      return shop.post(`${path}/resume`).then(() => path);
    },
    [
      { tap: /skipped while paused Restore/, asks: 'Owed from' },
      {
        tap: 'Restore 1 debit',
        after: [/skipped while paused Restore/],
        writes: ['POST /mandates/restore'],
      },
    ],
  ],
  'A mandate that is not approved': [
    async ({ shop }) => `/mandates/${(await shop.pendingMandate()).id}`,
    [
      { tap: 'Collect by hand', after: ['Menu'], asks: 'Asha Verma will owe ₹7,500' },
      {
        tap: 'Collect by hand',
        after: ['Menu', 'Collect by hand'],
        writes: ['POST /mandates/keep-dues'],
      },
      { tap: 'Write off', after: ['Menu'], asks: 'All ₹7,500' },
      { tap: 'Write off', after: ['Menu', 'Write off'], writes: ['POST /mandates/write-off'] },
    ],
  ],
  "A customer's payments": [
    async ({ shop }) => `/customers/${(await shop.activeMandate()).customerId}`,
    [
      { tap: 'Record payment', asks: 'Pay off everything' },
      { tap: /^Pay off everything/, after: ['Record payment'], asks: 'Cleared' },
      {
        tap: 'Save',
        after: ['Record payment', { Amount: '500' }],
        writes: ['POST /customers/payments'],
      },
      {
        tap: 'Yes, record it too',
        after: ['Record payment', { Amount: '500' }, 'Save'],
        writes: ['POST /customers/payments'],
      },
      { tap: /^Cash/, asks: 'Share receipt' },
      { tap: 'Share receipt', after: [/^Cash/], asks: 'Share receipt', writes: ['share'] },
      { tap: 'Undo this entry', after: [/^Cash/], writes: ['POST /payments/undo'] },
    ],
  ],
  'A customer who paid twice': [
    async (world) => {
      const [{ id, customerId }] = await failedMandates(world, ['Asha Verma']);
      const [debit] = await world.shop.debitsOf(id);
      await world.shop.post(`/debits/${debit.id}/paid-outside`);
      await world.server.event('debit_succeeded', debit.providerPaymentRef);
      return `/customers/${customerId}`;
    },
    [
      {
        tap: 'Send refund',
        after: [/^Autopay/, 'Refund'],
        asks: 'Provider reference',
        writes: ['POST /payments/refund'],
      },
    ],
  ],
  'A variable mandate': [
    async ({ shop }) =>
      `/mandates/${(await shop.activeMandate({ amountType: 'variable_max' })).id}`,
    [
      { tap: 'Collect now', asks: /Room left in it\s*₹2,500/ },
      {
        tap: 'Collect',
        after: ['Collect now', { Amount: '90' }],
        writes: ['POST /mandates/collect'],
      },
    ],
  ],
  'A draft that is sent': [
    async ({ shop }) => `/mandates/${(await shop.draftMandate()).id}`,
    [
      { tap: 'Edit draft', after: ['Menu'], opens: 'Edit draft' },
      { tap: 'Send', writes: ['POST /mandates/send'] },
      { tap: 'Share link', writes: ['share'] },
      { tap: 'Copy link', writes: ['share'] },
      { tap: 'Text the link', writes: ['POST /mandates/message'] },
    ],
  ],
  'A draft that is deleted': [
    async ({ shop }) => `/mandates/${(await shop.draftMandate()).id}`,
    [
      { tap: 'Delete draft', after: ['Menu'], asks: /Asha Verma: ₹2,500 monthly, from 5\sJan/ },
      {
        tap: 'Delete draft',
        after: ['Menu', 'Delete draft'],
        opens: 'Mandates',
        writes: ['DELETE /mandates'],
      },
    ],
  ],
  'Mandates and New mandate': [
    ({ shop }) => shop.activeMandate().then(() => '/tabs/mandates'),
    [
      { tap: /^Asha Verma/, opens: 'Mandate' },
      { tap: 'New mandate', opens: 'New mandate' },
      { tap: /^More/, after: ['New mandate'], opens: 'New mandate' },
      { tap: /^Asha Verma \d/, after: ['New mandate'], opens: 'New mandate' },
      {
        tap: 'Send',
        after: ['New mandate', /^Asha Verma \d/, { Amount: '700' }],
        opens: 'Mandate',
        writes: ['POST /mandates', 'POST /mandates/send'],
      },
    ],
  ],
  Customers: [
    ({ shop }) => shop.addCustomer().then(() => '/tabs/customers'),
    [
      { tap: /^Asha Verma/, opens: 'Customer' },
      { tap: 'Add customer', opens: 'Add customer' },
      {
        tap: 'Save',
        after: ['Add customer', { Name: 'Bina Shah', 'Mobile number': newMobile() }],
        writes: ['POST /customers'],
      },
    ],
  ],
  'A customer': [
    async ({ shop }) => `/customers/${(await shop.addCustomer()).id}`,
    [
      { tap: 'New mandate', opens: 'New mandate' },
      { tap: 'Edit', after: ['Menu'], opens: 'Edit customer' },
      { tap: 'Save', after: ['Menu', 'Edit', { Name: 'Asha Rao' }], writes: ['PUT /customers'] },
      { tap: 'Delete', after: ['Menu'], asks: 'Asha Rao will leave your list' },
      {
        tap: 'Delete customer',
        after: ['Menu', 'Delete'],
        opens: 'Customers',
        writes: ['DELETE /customers'],
      },
    ],
  ],
  "The sandbox's controls": [
    async ({ shop }) => {
      await shop.pendingMandate();
      return `/mandates/${(await shop.pendingMandate()).id}`;
    },
    [
      inSandbox('Turn on eNACH', 'POST /test/enach', 'POST /test/events'),
      inSandbox('Type a wrong PIN', 'POST /test/events'),
      inSandbox('Approve', 'POST /test/events'),
      inSandbox('Fail debits', 'POST /test/provider'),
      inSandbox('To next debit', 'POST /test/clock'),
      inSandbox('Pay by link', 'POST /a/pay', 'POST /test/events'),
      inSandbox('+1 day', 'POST /test/clock'),
      inSandbox('Revoke', 'POST /test/events'),
    ],
  ],
  "The sandbox's payer who declines": [
    async ({ shop }) => {
      await shop.pendingMandate();
      return shop.pendingMandate().then(() => '/');
    },
    [inSandbox('Decline', 'POST /test/events')],
  ],
  Settings: [
    () => '/tabs/settings',
    [
      { tap: /^Automatic retry/, writes: ['PUT /business'] },
      { tap: /^Remind customers/, writes: ['PUT /business'] },
      { tap: new RegExp(`^${HOME}`), opens: 'Business profile' },
      { tap: /^eNACH/, opens: 'Turn on eNACH' },
      { tap: /^Statement/, opens: 'Statement' },
      {
        tap: 'Excel file',
        after: [/^Statement/],
        opens: 'Statement',
        writes: ['GET /statement.xlsx'],
      },
      {
        tap: 'CSV file',
        after: [/^Statement/],
        opens: 'Statement',
        writes: ['GET /statement.csv'],
      },
      {
        tap: 'Save',
        after: [new RegExp(`^${HOME}`), { 'Business name': `${BUSINESS.name} and Sons` }],
        writes: ['PUT /business'],
      },
      {
        tap: 'Send feedback',
        after: [/^Feedback/, { 'Your message': 'It works well.' }],
        writes: ['POST /feedback'],
      },
      { tap: 'Sign out', asks: 'Sign out of this phone?' },
      {
        tap: 'Yes, sign out',
        after: ['Sign out'],
        opens: 'Sign in',
        writes: ['POST /auth/sign-out'],
      },
    ],
  ],
};

async function withFailures(world, path: string) {
  await failedMandates(world, ['Tenant A', 'Tenant B', 'Tenant C', 'Tenant D', 'Tenant E']);
  return path;
}

function attentionActions(): Action[] {
  return [
    { tap: 'Dismiss', writes: ['POST /attention/dismiss'] },
    {
      tap: 'Undo',
      after: ['Dismiss'],
      writes: ['POST /attention/dismiss', 'POST /attention/restore'],
    },
    { tap: 'Retry', asks: /Tenant.*₹2,500.*5\sJan/ },
    { tap: 'Remind', asks: 'Send on WhatsApp' },
    { tap: 'Not now', after: ['Retry'] },
    { tap: 'Retry debit', after: ['Retry'], writes: ['POST /debits/retry'] },
  ];
}

function inSandbox(tap: Name, ...writes: string[]): Action {
  return { tap, after: [/Controls$/], asks: 'Sandbox controls', writes };
}
