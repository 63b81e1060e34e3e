import { expect, test } from 'vitest';
import { newMobile } from '../support/samples';
import { serverForFile } from '../support/shared-server';

const server = await serverForFile();

async function openedForm() {
  const shop = await server.merchant();
  const { id, name, mobile, upiId, email, notes } = await shop.addCustomer();
  return { shop, path: `/customers/${id}`, seen: { name, mobile, upiId, email, notes } };
}

test('with seen, a field that was not edited keeps its newer value', async () => {
  const { shop, path, seen } = await openedForm();
  const theirs = { ...seen, mobile: newMobile(), upiId: 'asha@okhdfc' };
  await shop.put(path, theirs);
  const mine = { name: 'Asha Rao', email: null };
  expect(await shop.put(path, { ...seen, ...mine, seen })).toMatchObject({ ...theirs, ...mine });
  expect(await shop.list('/customers?q=rao')).toHaveLength(1);
});

test('of two edits of one field at once, one is refused and saves nothing', async () => {
  const { shop, path, seen } = await openedForm();
  const edits = ['Asha Rao', 'Asha Sen'].map((name) => ({ ...seen, name, notes: name }));
  const answers = await Promise.all(edits.map((edit) => shop.call('PUT', path, { ...edit, seen })));
  const winner = answers.findIndex(({ status }) => status === 200);
  expect(answers[1 - winner]).toMatchObject({
    status: 409,
    body: { code: 'changed_elsewhere', field: 'name' },
  });
  expect(await shop.get(path)).toMatchObject(edits[winner]);
});

test('an edit that is sent twice does not dispute itself', async () => {
  const { shop, path, seen } = await openedForm();
  const edit = { ...seen, name: 'Asha Rao', seen };
  await shop.put(path, edit);
  expect(await shop.put(path, edit)).toMatchObject({ name: 'Asha Rao' });
});

test('without seen, a PUT replaces every field', async () => {
  const { shop, path, seen } = await openedForm();
  await shop.put(path, { ...seen, notes: 'Newer' });
  expect(await shop.put(path, seen)).toMatchObject(seen);
});

test("a business's profile is edited by the same rule", async () => {
  const shop = await server.merchant();
  const seen = { name: shop.business.name, category: shop.business.category };
  await shop.put('/business', { name: 'Newer Name' });
  expect(await shop.put('/business', { ...seen, category: 'tuition', seen })).toMatchObject({
    name: 'Newer Name',
    category: 'tuition',
  });
  const { status, body } = await shop.call('PUT', '/business', { name: 'Mine', seen });
  expect([status, body.code]).toEqual([409, 'changed_elsewhere']);
});
