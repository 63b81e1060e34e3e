import { addDays } from '../../domain/calendar';
import type { Business } from '../../domain/schemas/accounts';
import { Client } from './client';
import { BUSINESS, enachDetails, newMobile } from './samples';

/** A signed-in owner. Each step takes fields that replace its defaults, and gives the record. */
export class Merchant extends Client {
  mobile = '';
  /** As it was after the last step here that changed it. */
  business!: Business;

  static async signIn(url: string, mobile = newMobile()) {
    const visitor = new Client(url);
    const { sandboxCode } = await visitor.post('/auth/otp', { mobile });
    const { token } = await visitor.post('/auth/verify', { mobile, code: sandboxCode });
    return Object.assign(new Merchant(url, token), { mobile });
  }

  async #verdict(type: string, providerRef: string) {
    await this.post('/test/events', { type, providerRef });
    return (this.business = await this.get('/business'));
  }

  /** Saves the business and has the provider approve it. */
  async setUp(fields = {}) {
    const { providerMerchantId } = await this.post('/business', { ...BUSINESS, ...fields });
    return this.#verdict('kyc_approved', providerMerchantId);
  }

  async turnOnEnach() {
    const { enachMerchantId } = await this.post('/business/enach', enachDetails(this.mobile));
    return this.#verdict('enach_approved', enachMerchantId);
  }

  addCustomer(fields = {}) {
    const mobile = newMobile();
    const customer = { name: 'Asha Verma', mobile, email: `asha${mobile}@example.com` };
    return this.post('/customers', { ...customer, ...fields });
  }

  /** ₹2,500 monthly × 3 on UPI, for a new customer, from three days ahead (eNACH: seven). */
  async terms(fields: Record<string, unknown> = {}) {
    const daysAhead = fields.rail === 'enach' ? 7 : 3;
    return {
      customerId: fields.customerId ?? (await this.addCustomer()).id,
      purpose: 'emi_credit',
      amountPaise: 2500_00,
      amountType: 'fixed',
      frequency: 'monthly',
      rail: 'upi',
      startDate: fields.startDate ?? addDays((await this.get('/config')).today, daysAhead),
      totalDebits: fields.endDate || fields.frequency === 'one_time' ? undefined : 3,
      ...fields,
    };
  }

  async draftMandate(fields = {}) {
    return this.post('/mandates', await this.terms(fields));
  }

  async pendingMandate(fields = {}) {
    return this.post(`/mandates/${(await this.draftMandate(fields)).id}/send`);
  }

  async activeMandate(fields = {}) {
    const { id, providerMandateRef } = await this.pendingMandate(fields);
    await this.post('/test/events', { type: 'authorised', providerRef: providerMandateRef });
    return this.mandate(id);
  }

  mandate(id: string) {
    return this.get(`/mandates/${id}`);
  }

  debitsOf(mandateId: string) {
    return this.list(`/mandates/${mandateId}/debits`);
  }
}
