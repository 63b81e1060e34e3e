import { expect, test } from 'vitest';
import { hoursBetween, settingForFile } from './setting';

const at = settingForFile({ env: { NOTICE_LEAD_HOURS: '48' } });

test('a longer notice lead moves the earliest date, the debit and its retry', async () => {
  expect(await at.refusal('/mandates', await at.shop.terms({ startDate: at.day(1) }))).toBe(
    '422 start_too_early',
  );
  const { mandate, debit } = await at.withFailedDebit({ startDate: at.day(2) });
  await at.shop.post(`/debits/${debit.id}/retry`);
  await at.moveTo(6);
  const { notices, charges } = await at.server.ledger(mandate);
  expect(
    charges.map((charge, index) => Math.floor(hoursBetween(notices[index].at, charge.at))),
  ).toEqual([48, 48]);
});
