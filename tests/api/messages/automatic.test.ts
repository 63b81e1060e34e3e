import { describe, expect, it } from 'vitest';
import { holdForRestore, resumeCollection } from '../../../server/actions/holds/operate-hold';
import { messagePayer } from '../../../server/actions/mandates/message-payer';
import { payNow } from '../../../server/actions/payments/pay-now';
import { createMessenger } from '../../../server/collector/send-messages';
import { reconcileWithReport } from '../../support/reconcile';
import { newMobile } from '../../support/samples';
import { HOUR } from '../collection/setting';
import { messageSetting } from './setting';

const at = messageSetting();
const date = (days: number) => at.day(days).split('-').toReversed().join('-');
const suspend = (suspended: boolean) =>
  at.server.context.db
    .updateTable('businesses')
    .set({ suspended })
    .where('id', '=', at.shop.business.id)
    .execute();

describe('a debit that fails', () => {
  it('is told with each retry date, and reminded 3, 10 and 24 days after the last', async () => {
    const mandate = await at.shop.activeMandate();
    await at.server.behave({ debits: 'fail' });
    await at.moveTo(10);
    await at.server.behave({ debits: 'succeed' });
    await at.moveTo(70);

    const shop = at.shop.business.name;
    const failed = `Your autopay of Rs 2,500.00 to ${shop} failed.`;
    expect(await at.texts(mandate)).toEqual([
      `3 09:00 ${failed} It will be tried again on ${date(6)}.`,
      `6 09:00 ${failed} It will be tried again on ${date(9)}.`,
      `9 09:00 ${failed}`,
      `12 09:00 Rs 2,500.00 is overdue to ${shop}.`,
      `19 09:00 Rs 2,500.00 is overdue to ${shop}.`,
      `33 09:00 Rs 2,500.00 is overdue to ${shop}.`,
    ]);
    expect(await at.timeline(mandate)).toEqual([
      ...Array(3).fill('failure_texted'),
      ...Array(3).fill('reminder_texted'),
    ]);
    const last = (await at.sentTo(mandate.customerMobile)).at(-1);
    expect(last.text.endsWith(mandate.authUrl.replace('/a/', '/a?'))).toBe(true);
    const { lastTextedAt } = await at.shop.mandate(mandate.id);
    expect(lastTextedAt.slice(0, 16)).toBe(`${at.day(33)}T03:30`);
  });

  it.each([
    ['18:50', ['3 18:50', '6 18:50']],
    ['19:00', ['4 09:00', '7 09:00']],
  ])('at %s is told within the hours, and three days before the reminder', async (time, times) => {
    const mandate = await at.shop.activeMandate();
    await at.server.behave({ debits: 'hold' });
    await at.moveTo(3, time);
    const { providerPaymentRef } = await at.debit(mandate);
    await at.server.event('debit_failed', providerPaymentRef, { reason: 'payer_declined' });
    await at.moveTo(8);
    // Day 6's reminder waits for the 72 hours to pass.
    expect(await at.times(mandate)).toEqual(times);
  });

  it('every day is told once in three days', async () => {
    const mandate = await at.shop.activeMandate({ frequency: 'daily', totalDebits: 10 });
    await at.server.behave({ debits: 'fail' });
    await at.moveTo(13);
    expect(await at.times(mandate)).toEqual(['3 09:00', '6 09:00', '9 09:00', '12 09:00']);
    const sent = (await at.sentTo(mandate.customerMobile)).map((each) => Date.parse(each.at));
    for (const [index, time] of sent.slice(1).entries()) {
      expect(time - sent[index]).toBeGreaterThanOrEqual(72 * HOUR);
    }
    await at.shop.put('/business', { reminders: false });
  });

  it('is not told if it is paid before 09:00', async () => {
    const { mandate } = await at.withFailedDebit();
    await at.pay(mandate, 2500_00);
    await at.moveTo(30);
    expect(await at.texts(mandate)).toEqual([]);
  });

  it('is told with the amount, mobile and language of the moment, until it is paid', async () => {
    const { mandate } = await at.withFailedDebit();
    await at.pay(mandate, 1000_00);
    await at.moveTo(4);
    expect(await at.texts(mandate)).toEqual([expect.stringContaining('of Rs 1,500.00 to')]);

    const mobile = newMobile();
    await at.shop.put(`/customers/${mandate.customerId}`, { name: 'Asha Verma', mobile });
    await at.shop.put('/business', { language: 'hi' });
    await at.pay(mandate, 600_00);
    await at.moveTo(7);
    await at.pay(mandate, 900_00);
    await at.moveTo(30);
    expect(await at.times(mandate)).toEqual(['3 09:00']);
    expect(await at.texts({ customerMobile: mobile })).toEqual([
      expect.stringMatching(/^6 09:00 .* के ₹900\.00 बकाया हैं/),
    ]);
  });

  it('is not told while the payer is paying it', async () => {
    const { mandate } = await at.withFailedDebit();
    await at.moveTo(3, '08:58');
    await payNow(at.server.context, mandate.id, { choice: 'overdue', form: 'qr' });
    await at.moveTo(3, '09:02');
    await at.server.event('paid_by_link', mandate.providerMandateRef);
    await at.moveTo(30);
    expect(await at.texts(mandate)).toEqual([]);
  });
});

describe('reminders', () => {
  it('are counted afresh after a retry that fails', async () => {
    const { mandate, debit } = await at.withFailedDebit();
    await at.moveTo(7);
    await at.shop.post(`/debits/${debit.id}/retry`);
    const { runDate } = await at.debit(mandate);
    expect(runDate).toBe(at.day(8));
    await at.server.behave({ debits: 'fail', failureReason: 'payer_declined' });
    await at.moveTo(29);
    // The failure of day 8 waits for day 9, and so day 11's reminder for day 12. None on 13 or 27.
    expect(await at.times(mandate)).toEqual([
      '3 09:00',
      '6 09:00',
      '9 09:00',
      '12 09:00',
      '18 09:00',
    ]);
  });

  it("follow an ended mandate's dues from the day after their date, with all that is overdue", async () => {
    const mandate = await at.shop.activeMandate({ frequency: 'weekly', totalDebits: 2 });
    await at.server.event('revoked', mandate.providerMandateRef);
    await at.moveTo(60);
    // Overdue from days 4 and 11: days 7, 14 and 28, and days 14, 21 and 35.
    expect((await at.texts(mandate)).map((text) => text.split(' is ')[0])).toEqual([
      '7 09:00 Rs 2,500.00',
      ...[14, 21, 28, 35].map((day) => `${day} 09:00 Rs 5,000.00`),
    ]);
    expect(await at.timeline(mandate)).toHaveLength(5);
  });

  it('do not go for a mandate that was never approved, or whose dues were written off', async () => {
    const unapproved = await at.shop.pendingMandate();
    const writtenOff = await at.shop.activeMandate();
    await at.shop.post(`/mandates/${writtenOff.id}/cancel`, { writeOff: 'all' });
    await at.moveTo(30);
    expect([await at.texts(unapproved), await at.texts(writtenOff)]).toEqual([[], []]);
  });

  it('come as one when several fell due while no collector ran', async () => {
    const { mandate } = await at.withFailedDebit();
    await at.moveTo(13, '11:00', { outage: true });
    await at.moveTo(26);
    expect(await at.times(mandate)).toEqual(['13 11:00']);
  });

  it.each([
    ['the setting is off', (off) => at.shop.put('/business', { reminders: !off })],
    ['the business is suspended', suspend],
  ])('and failures do not go while %s, nor pile up', async (_, stop) => {
    const { mandate } = await at.withFailedDebit();
    await stop(true);
    await at.moveTo(8);
    await stop(false);
    await at.moveTo(14);
    expect(await at.times(mandate)).toEqual(['13 09:00']);
  });
});

describe("the SMS provider's answer", () => {
  it.each([
    ['unreachable', 1, 'failure_texted'],
    ['drop_reply', 1, 'text_unconfirmed'],
    ['refuse', 0, 'text_refused'],
  ])('%s ends in %i message', async (messages, count, cause) => {
    const { mandate } = await at.withFailedDebit();
    await at.server.behave({ messages });
    await at.moveTo(3, '10:00');
    await at.server.behave({ messages: 'accept' });
    await at.moveTo(4);
    expect(await at.texts(mandate)).toHaveLength(count);
    expect(await at.timeline(mandate)).toEqual([cause]);
  });
});

describe('a restore', () => {
  it('holds messages, and then drops those that may have gone in the time that it lost', async () => {
    const { mandate } = await at.withFailedDebit();
    await holdForRestore(at.server.context, await at.server.now());
    await at.moveTo(4, '12:00');
    await reconcileWithReport(at.server);
    await resumeCollection(at.server.context, { withoutReport: false });
    await at.moveTo(7);
    expect(await at.times(mandate)).toEqual(['6 09:00']);
  });
});

describe('a server without the templates', () => {
  it('refuses to text, and keeps nothing back for later', async () => {
    const { mandate } = await at.withFailedDebit();
    const { providers } = at.server.context;
    const without = { ...at.server.context, providers: { ...providers, sendMessage: null } };
    await expect(
      messagePayer(without, mandate.businessId, mandate.id, 'key'),
    ).rejects.toMatchObject({
      code: 'messages_unavailable',
    });

    const waiting = await without.db
      .selectFrom('messages')
      .selectAll()
      .where('mandateId', '=', mandate.id)
      .execute();
    await Promise.all(waiting.map(createMessenger(without, (call) => call())));
    await at.moveTo(30);
    expect([waiting.length, await at.texts(mandate)]).toEqual([4, []]);
  });
});
