import { describe, expect, it } from 'vitest';
import { messagePayer } from '../../../server/actions/mandates/message-payer';
import { newMobile } from '../../support/samples';
import { messageSetting } from './setting';

const at = messageSetting();
const refusal = (mandate) => at.refusal(`/mandates/${mandate.id}/message`);

describe('the link to approve', () => {
  it('goes at once, even with reminders off, and once to each number', async () => {
    await at.shop.put('/business', { reminders: false });
    const mandate = await at.shop.pendingMandate();
    await Promise.all([1, 2, 3].map(() => at.shop.call('POST', `/mandates/${mandate.id}/message`)));
    expect(await at.texts(mandate)).toEqual([
      `0 08:00 ${at.shop.business.name} asks you to approve automatic payments.`,
    ]);
    expect(await at.timeline(mandate)).toEqual(['link_texted']);
    expect(await refusal(mandate)).toBe('409 told_recently');

    const mobile = newMobile();
    await at.shop.put(`/customers/${mandate.customerId}`, { name: 'Asha Verma', mobile });
    await at.text(mandate);
    expect(await at.sentTo(mobile)).toHaveLength(1);
  });

  it('is dropped if the payer approves before it could go', async () => {
    const mandate = await at.shop.pendingMandate();
    await at.server.behave({ messages: 'unreachable' });
    await at.text(mandate);
    await at.server.event('authorised', mandate.providerMandateRef);
    await at.server.behave({ messages: 'accept' });
    await at.moveTo(1);
    expect(await at.texts(mandate)).toEqual([]);
  });

  it("is queued once under a caller's key", async () => {
    const { id, businessId, customerMobile } = await at.shop.pendingMandate();
    for (const _ of [1, 2]) {
      await messagePayer(at.server.context, businessId, id, `${id}M`);
      expect(await at.sentTo(customerMobile)).toHaveLength(1);
    }
  });

  it.each([
    ['Pay at evil.example/x', 'Pay at evil example x'],
    ['Call 98765 43210 now', 'Call now'],
    ['फ़ोन ९८७६५-४३२१०', 'फ़ोन'],
    ['Block 12 Society 2024', 'Block 12 Society 2024'],
  ])('carries no link or number from the name %s', async (name, shown) => {
    await at.shop.put('/business', { name });
    const mandate = await at.text(await at.shop.pendingMandate());
    const [{ text }] = await at.sentTo(mandate.customerMobile);
    expect(text.split(' asks ')[0]).toBe(shown.normalize('NFKC'));
  });
});

describe('a reminder', () => {
  it('waits for the hours, and is refused within three days of the last message', async () => {
    await at.shop.put('/business', { reminders: false });
    const { mandate } = await at.withFailedDebit();
    await at.text(mandate);
    await at.text(mandate);
    await at.moveTo(6, '08:59');
    expect(await refusal(mandate)).toBe('409 told_recently');
    await at.moveTo(6, '12:00');
    await at.text(mandate);
    const overdue = `Rs 2,500.00 is overdue to ${at.shop.business.name}.`;
    expect(await at.texts(mandate)).toEqual([`3 09:00 ${overdue}`, `6 12:00 ${overdue}`]);
  });

  it('is refused where nothing is overdue, or under a hold', async () => {
    expect(await refusal(await at.shop.draftMandate())).toBe('409 nothing_to_tell');
    expect(await refusal(await at.shop.activeMandate())).toBe('409 nothing_to_tell');
    const { mandate } = await at.withFailedDebit();
    const { db } = at.server.context;
    await db
      .updateTable('businesses')
      .set({ suspended: true })
      .where('id', '=', mandate.businessId)
      .execute();
    expect(await refusal(mandate)).toBe('409 collection_held');
  });
});

describe('in a day', () => {
  async function flats(count: number, make) {
    const { id: customerId, mobile } = await at.shop.addCustomer();
    const mandates = [];
    while (mandates.length < count) {
      mandates.push(await make({ customerId, label: `Flat ${mandates.length + 1}` }));
    }
    return { mandates, owner: { customerMobile: mobile } };
  }

  it('a number can be asked for ten links', async () => {
    const { mandates, owner } = await flats(11, (terms) => at.shop.pendingMandate(terms));
    for (const mandate of mandates.slice(0, 10)) await at.text(mandate);
    expect(await refusal(mandates[10])).toBe('429 daily_messages_used');
    expect(await at.times(owner)).toHaveLength(10);
  });

  it('a number is told of ten failures, and of the rest on the next', async () => {
    const { owner } = await flats(12, (terms) => at.shop.activeMandate(terms));
    await at.server.behave({ debits: 'fail', failureReason: 'payer_declined' });
    await at.moveTo(5);
    expect(await at.times(owner)).toEqual([...Array(10).fill('3 09:00'), '4 09:00', '4 09:00']);
    await at.shop.put('/business', { reminders: false });
  });

  it('a business sends 15,000', async () => {
    const [last, next] = [await at.shop.pendingMandate(), await at.shop.pendingMandate()];
    await at.server.context.db
      .insertInto('messageCounts')
      .values({ businessId: last.businessId, day: at.today, sent: 14_999 })
      .execute();
    await at.text(last);
    expect(await at.times(last)).toEqual(['0 08:00']);
    expect(await refusal(next)).toBe('429 daily_messages_used');
    await at.moveTo(1, '07:00');
    await at.text(next);
    expect(await at.times(next)).toEqual(['1 07:00']);
  });
});
