import { expect, test } from 'vitest';
import { newMobile } from '../../support/samples';
import { serverForFile } from '../../support/shared-server';

const server = await serverForFile();

test('eNACH notices follow the mobile, and the first after a change reaches the old one too', async () => {
  const merchant = await server.merchant({ enach: true });
  const customer = await merchant.addCustomer();
  const terms = { customerId: customer.id, rail: 'enach', startDate: '2040-01-16', totalDebits: 4 };
  await merchant.activeMandate(terms);
  const [first, passing, second] = [customer.mobile, newMobile(), newMobile()];
  const edit = (mobile) => merchant.put(`/customers/${customer.id}`, { ...customer, mobile });

  let seen = 0;
  async function toldUntil(day: string) {
    await server.moveTo(day);
    const { messages } = await server.ledger();
    const fresh = messages.slice(seen).map(({ to }) => to.slice(-10));
    seen = messages.length;
    return fresh;
  }

  expect(await toldUntil('2040-01-20')).toEqual([first]);
  // Editing twice must not shake off the number that the payer last heard on.
  await edit(passing);
  await edit(second);
  await merchant.put('/business', { autoRetry: false, reminders: false });
  await server.behave({ notices: 'refuse' });
  expect(await toldUntil('2040-02-20')).toEqual([]);
  await server.behave({ notices: 'accept' });
  expect(await toldUntil('2040-03-20')).toEqual([second, first]);
  expect(await toldUntil('2040-04-20')).toEqual([second]);
});
