import { Client } from './client';
import { Merchant } from './merchant';

/** A visitor to any server in sandbox mode, in this process or another, with its controls. */
export class SandboxClient extends Client {
  /** Signed in, with no business yet. */
  signIn(mobile?: string) {
    return Merchant.signIn(this.url, mobile);
  }

  /** A new merchant whose business is active. */
  async merchant({ enach = false, business = {} } = {}) {
    const merchant = await this.signIn();
    await merchant.setUp(business);
    if (enach) await merchant.turnOnEnach();
    return merchant;
  }

  event(type: string, providerRef: string, more = {}) {
    return this.post('/test/events', { type, providerRef, ...more });
  }

  /** How the providers behave from now on, for every merchant on this server. */
  behave(behaviour: Record<string, unknown>) {
    return this.post('/test/provider', behaviour);
  }

  async now() {
    return new Date((await this.get('/test/clock')).now);
  }

  async today(): Promise<string> {
    return (await this.get('/config')).today;
  }

  moveClock(to: Date | string, { outage = false } = {}) {
    return this.post('/test/clock', { to, outage });
  }

  /** To a day and a time of day in India. */
  moveTo(day: string, time = '08:00', options?: { outage: boolean }) {
    return this.moveClock(`${day}T${time}:00+05:30`, options);
  }

  /** With a mandate, its own notices and charges only. */
  async ledger(mandate?: { providerMandateRef: string }) {
    const { notices, charges, ...rest } = await this.get('/test/ledger');
    const its = (entry: { mandateRef: string }) =>
      !mandate || entry.mandateRef === mandate.providerMandateRef;
    return { ...rest, notices: notices.filter(its), charges: charges.filter(its) };
  }
}
