// How a merchant sets off each function of the store that writes. A new one is added here by its
// name, and ends on the tap that sends it. The write itself is never answered.
import { Merchant } from '../../support/merchant';
import { BUSINESS, newMobile } from '../../support/samples';
import { pasted, preview, society } from '../../support/sheets';
import {
  beginMandate,
  failedMandates,
  fillBusiness,
  fillEnach,
  openMandate,
  recordPayment,
} from './steps';

export const WRITES = {
  async createBusiness({ app, server }) {
    await app.start(await Merchant.signIn(server.url));
    await fillBusiness(app);
    await app.tap('Save');
  },
  async changeBusiness({ app, shop }) {
    await app.start(shop, '/profile');
    await app.fill({ 'Business name': `${BUSINESS.name} and Sons` });
    await app.tap('Save');
  },
  async turnOnEnach({ app, shop }) {
    await app.start(shop, '/enach');
    await fillEnach(app, shop);
    await app.tap('Turn on');
  },
  async sendFeedback({ app, shop }) {
    await app.start(shop, '/feedback');
    await app.page.getByRole('textbox').fill('Asha was charged late.');
    await app.tap(/^Send/);
  },
  async addCustomer({ app, shop }) {
    await app.start(shop, '/new-customer');
    await app.fill({ Name: 'Asha Verma', 'Mobile number': newMobile() });
    await app.tap('Save');
  },
  async changeCustomer({ app, shop }) {
    await app.start(shop, `/customers/${(await shop.addCustomer()).id}/edit`);
    await app.fill({ Name: 'Asha Rao' });
    await app.tap('Save');
  },
  async deleteCustomer({ app, shop }) {
    await app.start(shop, `/customers/${(await shop.addCustomer()).id}`);
    await app.choose('Delete');
    await app.answer('Delete customer');
  },
  async saveDraft({ app, shop }) {
    await beginMandate(app, shop);
    await app.fill({ Amount: '2500' });
    await app.tap('Send');
  },
  async actOnMandate({ app, shop }) {
    await openMandate(app, shop, await shop.activeMandate());
    await app.tap('Pause');
  },
  async deleteDraft({ app, shop }) {
    await openMandate(app, shop, await shop.draftMandate());
    await app.choose('Delete draft');
    await app.answer('Delete draft');
  },
  async collectNow({ app, shop }) {
    await openMandate(app, shop, await shop.activeMandate({ amountType: 'variable_max' }));
    await app.tap('Collect now');
    await app.fill({ Amount: '500' });
    await app.tap('Collect');
  },
  async changeDebit({ app, shop }) {
    const [{ id }] = await shop.debitsOf((await shop.activeMandate()).id);
    await app.start(shop, `/debits/${id}`);
    await app.choose('Change amount');
    await app.fill({ 'New amount': '2000' });
    await app.tap('Save amount');
  },
  async useUpiRequest({ app, shop }) {
    await openMandate(app, shop, await shop.pendingMandate());
    await app.page.getByRole('radio', { name: /UPI app/ }).tap();
  },
  async actOnDebit({ app, ...books }) {
    await failedMandates(books, ['Asha Verma']);
    await app.start(books.shop);
    await app.tap('Retry');
    await app.answer('Retry debit');
  },
  async recordPayment({ app, shop }) {
    await openMandate(app, shop, await shop.activeMandate());
    await recordPayment(app, '500');
  },
  async reversePayment({ app, shop }) {
    const path = `/customers/${(await shop.activeMandate()).customerId}`;
    await shop.post(`${path}/payments`, { amountPaise: 500_00, method: 'cash' });
    await app.start(shop, path);
    await app.tap(/^Cash/);
    await app.tap('Undo this entry');
  },
  async importSheet({ app, shop }) {
    await app.start(shop, '/import');
    await app.fill({ 'Or paste cells from a sheet': pasted(society(1)) });
    await app.tap('Preview');
  },
  async previewAction({ app, shop }) {
    await shop.activeMandate();
    await app.start(shop, '/tabs/mandates');
    await app.tap('Select');
    await app.page.getByRole('checkbox', { name: 'Select all' }).tap();
    await app.tap('Resume');
  },
  async changePreview({ app, shop }) {
    await app.start(shop, `/batches/${(await preview(shop, pasted(society(1)))).id}`);
    await app.page.getByRole('checkbox', { name: /^These dues stand/ }).tap();
  },
  async actOnBatch({ app, shop }) {
    await app.start(shop, `/batches/${(await preview(shop, pasted(society(1)))).id}`);
    await app.tap(/^Start/);
  },
  async actOnAttention({ app, ...books }) {
    await failedMandates(books, ['Asha Verma']);
    await app.start(books.shop);
    await app.tap(/^Dismiss/);
  },
};
