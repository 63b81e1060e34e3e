import { afterAll, beforeAll, expect, test } from 'vitest';
import { Random } from '../../bench/support/random';
import { seedBusiness } from '../../bench/support/seed-business';
import { matchesSearch } from '../../domain/search/search';
import { startTestServer } from '../support/server';
import { idsOf } from './reading';

const CUSTOMERS = [
  ['Ravi Kumar', '9876543210', 'Flat A-102'],
  ['सुनीता शर्मा', '9198765000', 'दुकान 7'],
  ['Émile Öz', '7000012345', null],
  ['100% Cotton_House\\', '6123456789', '356938035643809'],
  ['\u202aAlpha Beta D’Souza\u202c', '8444444444', 'B-179'],
  ['ज़री चाँदी किराना', '8333333333', 'दुकान ४५'],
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
  names.map((name) => CUSTOMERS.findIndex(([known]) => known.includes(name))).sort();

test.each([
  ['kumar', [0]],
  ['  VI   KU ', [0]],
  ['ar', [0]],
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
  ['+91', [0, 1, 2, 3, 4, 5]],
  ['%', [3]],
  ['_', [3]],
  ['se\\', [3]],
  ['r_vi', []],
  ['é.*(', []],
  ["'; --", []],
  ['kumar 98', []],
  ['kumar 3210', [0]],
  ['beta alpha', [4]],
  ['ravi a-102', [0]],
  ['ravi b-179', []],
  ['flat a-1', [0]],
  ['b179', [4]],
  ["d'souza", [4]],
  ['D‘Souza', [4]],
  ['जरी', [5]],
  ['चांदी', [5]],
  ['kirana', [5]],
  ['sunita sharma', [1]],
  ['१०२', [0]],
  ['दुकान 45', [5]],
  ['दुकान', [1, 5]],
  ['5643809', [3]],
  ['\u202aalpha\u200b\u202c', [4]],
  ['\u200e', [0, 1, 2, 3, 4, 5]],
])('%s finds its customers and their mandates', async (q, expected) => {
  const customers = await search(merchant, 'customers', q);
  const mandates = await search(merchant, 'mandates', q);
  expect(positions(customers.map(({ name }) => name))).toEqual(expected);
  expect(positions(mandates.map(({ customerName }) => customerName))).toEqual(expected);
});

test("a label finds its own mandate, and not the customer's others", async () => {
  const own = await server.merchant();
  const { id: customerId } = await own.addCustomer({ name: 'Asha' });
  const flat = await own.draftMandate({ customerId, label: 'Flat 12' });
  await own.draftMandate({ customerId, label: 'Parking' });
  expect(idsOf(await search(own, 'mandates', 'flat asha'))).toEqual([flat.id]);
  expect(idsOf(await search(own, 'customers', 'flat asha'))).toEqual([customerId]);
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

test("rare and common terms alike give what the app's offline rule gives", async () => {
  // Enough that a common label, as well as a common name, has too many matches to be named first.
  const plan = { now: await server.now(), customers: 3600, debits: 3600, history: false };
  const { ownerMobile } = await seedBusiness(server.context.db, new Random(5), plan);
  const own = await server.signIn(ownerMobile);
  const [customers, mandates] = [await own.list('/customers'), await own.list('/mandates')];

  const sizes = [];
  const byOverdue = await own.list('/customers?sort=overdue');
  const words = ['a', 'd', 'flat', 'sharma', 'पटेल', 'zo', '482'];
  for (const q of [...words, '+91 9', 'a inv/', 'flat gupta', 'sharma d', 'ramesh kumar']) {
    const expected = mandates.filter(({ customerName: name, customerMobile: mobile, label }) =>
      matchesSearch(q, { name, mobile, label }),
    );
    const theirCustomers = new Set(expected.map(({ customerId }) => customerId));
    sizes.push(expected.length);
    expect(idsOf(await search(own, 'mandates', q)), q).toEqual(idsOf(expected));
    expect(idsOf(await search(own, 'customers', q)), q).toEqual(
      idsOf(customers).filter((id) => theirCustomers.has(id)),
    );
    expect(idsOf(await own.list(`/customers?sort=overdue&q=${encodeURIComponent(q)}`)), q).toEqual(
      idsOf(byOverdue).filter((id) => theirCustomers.has(id)),
    );
  }
  expect(Math.min(...sizes)).toBeGreaterThan(0);
  expect(Math.max(...sizes)).toBeGreaterThan(1000);
});
