import { expect, test } from 'vitest';
import { addDays } from '../../domain/calendar';
import { sumPaise } from '../../domain/money';
import { checkBooks } from '../../server/admin/check-books';
import { BUSINESS } from '../support/samples';
import { serverForFile } from '../support/shared-server';

const server = await serverForFile();

async function newcomer(business = {}) {
  const merchant = await server.signIn();
  await merchant.post('/business', { ...BUSINESS, ...business });
  return merchant;
}

const byName = async (merchant) =>
  Object.fromEntries((await merchant.list('/mandates')).map((each) => [each.customerName, each]));

/** Gives what the providers took from this merchant's payers. */
async function expectTrueBooks(merchant) {
  const { charges, linkPayments, violations } = await server.ledger();
  let total = 0;
  for (const { id, customerId } of await merchant.list('/mandates')) {
    const { providerMandateRef } = await merchant.mandate(id);
    const taken = [...charges, ...linkPayments].filter(
      ({ mandateRef, status }) => mandateRef === providerMandateRef && status === 'succeeded',
    );
    const rows = await merchant.list(`/customers/${customerId}/payments`);
    expect(sumPaise(rows.filter(({ kind }) => kind !== 'paid_outside'))).toBe(sumPaise(taken));
    total += sumPaise(taken);
  }
  expect(violations).toEqual([]);
  expect(await checkBooks(server.context, { repair: false })).toEqual([
    expect.stringContaining('Money is conserved'),
  ]);
  return total;
}

test('straight after set-up it gives months of true books, which go on collecting', async () => {
  const merchant = await newcomer();
  const before = await server.now();
  expect(await merchant.post('/test/sample')).toMatchObject({ status: 'active' });
  expect((await server.now()).getTime() - before.getTime()).toBeLessThan(5 * 60_000);

  const mandates = await byName(merchant);
  expect(mandates['Imran Sheikh'].status).toBe('completed');
  expect(mandates['Sunita Rao'].status).toBe('pending_authorisation');
  const overdueOf = async (name) =>
    (await merchant.mandate(mandates[name].id)).balance.overduePaise;
  expect(await overdueOf('Ramesh Yadav')).toBe(3200_00);
  expect(await overdueOf('Meena Iyer')).toBe(4000_00 - 1500_00);
  expect(await merchant.get('/dashboard')).toMatchObject({ overduePaise: 3200_00 + 2500_00 });
  // Three EMIs each, but for Ramesh's last. Two rents, one of Meena's, four weeks and five days.
  const taken = 3 * (2500 + 1800 + 1450) + 2 * 3200 + 2 * 9000 + 4000 + 4 * 600 + 5 * 120;
  expect(await expectTrueBooks(merchant)).toBe(taken * 100);

  const { messages } = await server.get('/test/messages');
  for (const words of ['asks you to approve', 'failed', 'is overdue']) {
    expect(
      messages.some(({ text }) => text.includes(words)),
      words,
    ).toBe(true);
  }
  for (const { text } of messages) {
    const page = await fetch(/http\S+$/.exec(text)[0]);
    expect(await page.text()).toContain(BUSINESS.name);
  }

  const waiting = await merchant.mandate(mandates['Sunita Rao'].id);
  await server.event('authorised', waiting.providerMandateRef);
  await server.moveTo(addDays(await server.today(), 7));
  const paidOf = async (name) =>
    (await merchant.debitsOf(mandates[name].id)).filter(({ status }) => status === 'succeeded');
  expect(await paidOf('Sunita Rao')).toHaveLength(1);
  expect(await paidOf('Anita Desai')).toHaveLength(4);
  expect(await paidOf('Kavita Patil')).toHaveLength(12);
  await expectTrueBooks(merchant);
});

test('tapped twice, at once or later, it adds the shop once', async () => {
  const merchant = await newcomer({ language: 'hi' });
  await Promise.all([merchant.post('/test/sample'), merchant.post('/test/sample')]);
  const { tokens } = await server.ledger();
  await merchant.post('/test/sample');
  expect((await server.ledger()).tokens).toEqual(tokens);
  expect(await merchant.list('/customers')).toHaveLength(10);
  expect(await byName(merchant)).toHaveProperty('रमेश यादव');
  await expectTrueBooks(merchant);
});

test("it leaves the merchant's own mandates and the providers' script alone", async () => {
  const merchant = await server.merchant();
  const own = await merchant.activeMandate();
  const script = await server.behave({ debits: 'fail' });
  await merchant.post('/test/sample');
  expect(await server.get('/test/provider')).toEqual(script);
  await server.behave({ debits: 'succeed' });
  expect(await merchant.mandate(own.id)).toEqual(own);
  expect((await byName(merchant))['Imran Sheikh'].status).toBe('completed');

  const times = (await server.ledger()).charges.map(({ at }) => at);
  expect(times).toEqual(times.toSorted());
});

test('it needs a business', async () => {
  const answer = await (await server.signIn()).call('POST', '/test/sample');
  expect(answer.body.code).toBe('business_needed');
});
