import { afterAll, beforeAll, expect, test } from 'vitest';
import { Random } from '../../bench/support/random';
import { seedBusiness } from '../../bench/support/seed-business';
import { startTestServer } from '../support/server';
import { idsOf } from './reading';

const CUSTOMERS = [
  ['Ravi Kumar', '9876543210', 'Flat A-102'],
  ['सुनीता शर्मा', '9198765000', 'दुकान 7'],
  ['Émile Öz', '7000012345', null],
  ['100% Cotton_House\\', '6123456789', '356938035643809'],
];

let server, merchant;

beforeAll(async () => {
  server = await startTestServer({ worker: false });
  merchant = await server.merchant();
  for (const [name, mobile, label] of CUSTOMERS) {
    const { id } = await merchant.addCustomer({ name, mobile });
    await merchant.draftMandate({ customerId: id, label });
  }
});
afterAll(() => server.close());

const search = (client, list, q) => client.list(`/${list}?q=${encodeURIComponent(q)}`);
const positions = (names) =>
  names.map((name) => CUSTOMERS.findIndex(([known]) => known === name)).sort();

test.each([
  ['kumar', [0]],
  ['  VI   KU ', [0]],
  ['r', [0]],
  ['शर्मा', [1]],
  ['सु', [1]],
  ['éMILE ö', [2]],
  ['9876543210', [0]],
  ['+91 98765-43210', [0]],
  ['919876543210', [0]],
  ['098765 43210', [0]],
  ['९८७६५४३२१०', [0]],
  ['+91 987', [0]],
  ['91 987', [0, 1]],
  ['91987', [1]],
  ['0612', [3]],
  ['00012', [2]],
  ['98765', [0, 1]],
  ['+91', [0, 1, 2, 3]],
  ['%', [3]],
  ['_', [3]],
  ['se\\', [3]],
  ['r_vi', []],
  ['é.*(', []],
  ["'; --", []],
  ['kumar 98', []],
])('%s finds its customers and their mandates', async (q, expected) => {
  const customers = await search(merchant, 'customers', q);
  const mandates = await search(merchant, 'mandates', q);
  expect(positions(customers.map(({ name }) => name))).toEqual(expected);
  expect(positions(mandates.map(({ customerName }) => customerName))).toEqual(expected);
});

test.each([
  ['flat a-1', 0],
  ['१०२', 0],
  ['दुकान', 1],
  ['5643809', 3],
])('%s finds a mandate by its label', async (q, index) => {
  const labels = (await search(merchant, 'mandates', q)).map(({ label }) => label);
  expect(labels).toEqual([CUSTOMERS[index][2]]);
});

test('search follows a new name, and a deleted customer leaves only their mandates', async () => {
  const own = await server.merchant();
  const { id, mobile } = await own.addCustomer({ name: 'Before' });
  const mandate = await own.pendingMandate({ customerId: id });
  await own.put(`/customers/${id}`, { name: 'After', mobile });
  expect(await search(own, 'customers', 'before')).toEqual([]);
  expect(idsOf(await search(own, 'customers', 'after'))).toEqual([id]);

  await own.post(`/mandates/${mandate.id}/cancel`);
  await own.delete(`/customers/${id}`);
  expect(await search(own, 'customers', 'after')).toEqual([]);
  expect(idsOf(await search(own, 'mandates', 'after'))).toEqual([mandate.id]);
});

test('rare and common terms alike give what filtering the whole list gives', async () => {
  const { db } = server.context;
  const plan = { now: await server.now(), customers: 2000, debits: 2000, history: false };
  const { id, ownerMobile } = await seedBusiness(db, new Random(5), plan);
  // A term that far more customers share than the index is asked to name.
  await db
    .updateTable('customers')
    .set((row) => ({ name: row('name', '||', ' & Sons') }))
    .where('businessId', '=', id)
    .where('mobile', '<', '8')
    .execute();
  const own = await server.signIn(ownerMobile);
  const [customers, mandates] = [await own.list('/customers'), await own.list('/mandates')];

  for (const q of ['sons', 'flat', 'inv/', 'sharma', 'पटेल', 'zo', '482']) {
    const has = (...texts) => texts.some((text) => text?.toLowerCase().includes(q));
    const expected = mandates.filter((row) => has(row.customerName, row.customerMobile, row.label));
    expect(expected.length, q).toBeGreaterThan(0);
    expect(idsOf(await search(own, 'mandates', q)), q).toEqual(idsOf(expected));
    expect(idsOf(await search(own, 'customers', q)), q).toEqual(
      idsOf(customers.filter(({ name, mobile }) => has(name, mobile))),
    );
  }
});
