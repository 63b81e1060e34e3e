import { expect, test } from 'vitest';
import { statementOf } from '../reading';
import { booksForFile } from './setting';

const at = booksForFile();

const leftAfterEach = async (mandate) =>
  (await at.payments(mandate)).map(({ leftAfterPaise }) => leftAfterPaise).reverse();

test('a receipt keeps what its payment left, whatever is paid or undone later', async () => {
  const mandate = await at.shop.activeMandate();
  const first = await at.pay(mandate, 1000);
  const second = await at.pay(mandate, 3000);
  await at.shop.post(`/payments/${second.id}/undo`);
  await at.shop.post(`/mandates/${mandate.id}/write-off`);
  expect(await leftAfterEach(mandate)).toEqual([6500_00, 3500_00, 6500_00, 0]);
  expect(await at.shop.get(`/payments/${first.id}`)).toMatchObject({
    leftAfterPaise: 6500_00,
    leftPaise: 0,
  });
});

test('a payment from before a change of amount does not say what it left', async () => {
  const mandate = await at.shop.activeMandate();
  await at.pay(mandate, 1000);
  await at.shop.post(`/mandates/${mandate.id}/change`, { amountPaise: 2000_00 });
  await at.moveTo(1);
  await at.pay(mandate, 500);
  expect(await leftAfterEach(mandate)).toEqual([null, 4500_00]);
});

test('a debit that was moved is not counted as paid, nor one that was paid as moved', async () => {
  const old = await at.shop.activeMandate();
  await at.shop.post(`/mandates/${old.id}/cancel`);
  const successor = await at.shop.pendingMandate(
    await at.shop.get(`/mandates/${old.id}/send-again`),
  );
  await at.pay(old, 500);
  await at.server.event('authorised', successor.providerMandateRef);
  await at.pay(successor, 2000);

  expect((await at.shop.mandate(old.id)).paidDebits).toBe(0);
  expect((await at.shop.mandate(successor.id)).paidDebits).toBe(1);
  const [first] = await at.shop.debitsOf(successor.id);
  expect(first).toMatchObject({ skipReason: 'paid_outside', carriedOver: false });
  const rows = await statementOf(at.shop, at.today, first.scheduledDate);
  const cash = rows.find((row) => row['Paid outside (₹)'] === '2000.00');
  expect(cash.Status).toBe('Paid outside');
});
