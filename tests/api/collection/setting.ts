import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { addDays } from '../../../domain/calendar';
import { checkBooks } from '../../../server/admin/check-books';
import type { Merchant } from '../../support/merchant';
import { startTestServer, type TestServer } from '../../support/server';

export const HOUR = 3_600_000;

export const hoursBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / HOUR;

export const inIndia = (instant: string) =>
  new Date(Date.parse(instant) + 5.5 * HOUR).toISOString().slice(0, 16).replace('T', ' ');

/**
 * One server for the file. Each test starts at 08:00 on a new day with a new merchant and
 * well-behaved providers, and must end with no provider rule broken. The file must end with
 * books that pass `admin check`.
 */
export function settingForFile(options = {}) {
  const setting = {
    server: undefined as unknown as TestServer,
    shop: undefined as unknown as Merchant,
    today: '',
    /** Counted from the day on which the test began. */
    day: (days: number) => addDays(setting.today, days),
    moveTo: (days: number, time = '08:00', jump?) =>
      setting.server.moveTo(setting.day(days), time, jump),
    debit: async (mandate, index = 0) => (await setting.shop.debitsOf(mandate.id))[index],
    statuses: async (mandate) =>
      (await setting.shop.debitsOf(mandate.id)).map(({ status }) => status),
    charges: async (mandate) => (await setting.server.ledger(mandate)).charges,
    notices: async (mandate) => (await setting.server.ledger(mandate)).notices,
    tokens: async (mandate) =>
      (await setting.server.ledger()).tokens
        .filter(({ mandateRef }) => mandateRef === mandate.providerMandateRef)
        .map(({ status }) => status),
    cases: (mandate) =>
      setting.server.context.db
        .selectFrom('cases')
        .selectAll()
        .where('mandateId', '=', mandate.id)
        .orderBy('id')
        .execute(),
    refusal: async (path: string, body?: unknown) => {
      const answer = await setting.shop.call('POST', path, body);
      return `${answer.status} ${answer.body.code}`;
    },
    /** An active mandate whose first debit, due on day 3, has just failed. */
    async withFailedDebit(terms = {}, failureReason = 'payer_declined') {
      const mandate = await setting.shop.activeMandate({ startDate: setting.day(3), ...terms });
      await setting.server.behave({ debits: 'fail', failureReason });
      await setting.moveTo(3);
      await setting.server.behave({ debits: 'succeed' });
      return { mandate, debit: await setting.debit(mandate) };
    },
  };

  beforeAll(async () => void (setting.server = await startTestServer(options)));
  afterAll(() =>
    checkBooks(setting.server.context, { repair: false }).finally(setting.server.close),
  );
  beforeEach(async () => {
    const { server } = setting;
    await server.behave({
      debits: 'succeed',
      refunds: 'succeed',
      mandates: 'accept',
      notices: 'accept',
      bankDelayHours: 0,
      tokenWebhooks: 'send',
      webhookOrder: 'normal',
      failureReason: 'insufficient_funds',
    });
    setting.today = addDays(await server.today(), 1);
    await server.moveTo(setting.today);
    setting.shop = await server.merchant({ enach: true });
  });
  afterEach(async () => {
    expect((await setting.server.ledger()).violations).toEqual([]);
  });
  return setting;
}
