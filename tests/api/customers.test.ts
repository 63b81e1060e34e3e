import { expect, test } from 'vitest';
import { serverForFile } from '../support/shared-server';

const server = await serverForFile();

test('what people type is saved in one form', async () => {
  const merchant = await server.merchant();
  const typed = {
    name: '  आशा   वर्मा ',
    mobile: '+91 98765-43210',
    upiId: 'Asha@OkHDFC ',
    email: '',
  };
  const made = await merchant.post('/customers', typed);
  expect(made).toMatchObject({
    name: 'आशा वर्मा',
    mobile: '9876543210',
    upiId: 'asha@okhdfc',
    email: null,
    notes: null,
    activeMandates: 0,
  });
  expect(await merchant.get(`/customers/${made.id}`)).toEqual(made);
});

test.each([
  ['name', undefined, 'required'],
  ['name', 'a'.repeat(121), 'too_long'],
  ['name', 'A\0sha', 'invalid_characters'],
  ['mobile', '12345', 'invalid_mobile'],
  ['mobile', 9876543210, 'invalid_mobile'],
  ['upiId', 'asha', 'invalid_upi_id'],
  ['notes', 'a'.repeat(1001), 'too_long'],
])('a bad %s is refused, and nothing is saved (%#)', async (field, value, code) => {
  const merchant = await server.merchant();
  const customer = { name: 'Asha', mobile: '9876543210', [field]: value };
  expect(await merchant.call('POST', '/customers', customer)).toMatchObject({
    status: 422,
    body: { code, field },
  });
  expect(await merchant.list('/customers')).toEqual([]);
});

test('an edit replaces the details, and the list and search follow', async () => {
  const merchant = await server.merchant();
  const { id, mobile } = await merchant.addCustomer({ notes: 'Old note' });
  await merchant.addCustomer({ mobile });
  const edited = await merchant.put(`/customers/${id}`, { name: "D'Souza 100%", mobile });
  expect(edited).toMatchObject({ id, name: "D'Souza 100%", notes: null });
  expect(await merchant.list('/customers?q=%25')).toMatchObject([{ id }]);
  expect(await merchant.list(`/customers?q=${mobile}`)).toHaveLength(2);
});

test('a pending, active or paused mandate blocks deletion, and history outlives it', async () => {
  const merchant = await server.merchant();
  const { id, customerId, providerMandateRef } = await merchant.pendingMandate();
  const path = `/customers/${customerId}`;
  const blocked = {
    status: 409,
    body: { code: 'customer_has_mandate', reason: expect.any(String) },
  };
  expect(await merchant.call('DELETE', path)).toMatchObject(blocked);
  await server.event('authorised', providerMandateRef);
  expect(await merchant.call('DELETE', path)).toMatchObject(blocked);
  await merchant.post(`/mandates/${id}/pause`);
  expect(await merchant.call('DELETE', path)).toMatchObject(blocked);

  await merchant.post(`/mandates/${id}/cancel`);
  expect((await merchant.delete(path)).id).toBe(customerId);
  expect(await merchant.list('/customers')).toEqual([]);
  expect((await merchant.mandate(id)).customerName).toBe('Asha Verma');
  const edit = { name: 'Back', mobile: '9876543210' };
  for (const [method, body] of [['GET'], ['DELETE'], ['PUT', edit]] as const) {
    expect((await merchant.call(method, path, body)).status).toBe(404);
  }
});

test('a debit that is with the bank blocks deletion until its result', async () => {
  const merchant = await server.merchant();
  const { id, customerId, startDate } = await merchant.activeMandate();
  await server.behave({ debits: 'hold' });
  await server.moveTo(startDate);
  await server.behave({ debits: 'succeed' });
  await merchant.post(`/mandates/${id}/cancel`);
  const path = `/customers/${customerId}`;
  expect((await merchant.call('DELETE', path)).body.code).toBe('customer_has_debit');
  const [debit] = await merchant.debitsOf(id);
  await server.event('debit_succeeded', debit.providerPaymentRef);
  expect((await merchant.call('DELETE', path)).status).toBe(200);
});

test('of Delete and Send at once, exactly one wins', async () => {
  const merchant = await server.merchant();
  for (let round = 0; round < 12; round += 1) {
    const { id, customerId } = await merchant.draftMandate();
    const sending = merchant.call('POST', `/mandates/${id}/send`);
    // Each round meets Send at a later point of its work.
    await new Promise((resolve) => setTimeout(resolve, round * 2));
    const deleted = await merchant.call('DELETE', `/customers/${customerId}`);
    const statuses = [(await sending).status, deleted.status];
    expect(statuses).toBeOneOf([
      [200, 409],
      [404, 200],
    ]);
  }
});
