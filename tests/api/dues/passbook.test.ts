import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { dumpDatabase } from '../../support/dump';
import { payerOf } from '../../support/payer';
import { newMobile } from '../../support/samples';
import { booksForFile } from './setting';

const at = booksForFile();
const payer = (mandate) => payerOf(at.server, mandate);
const seen = async (mandate, query = '') => (await payer(mandate).open(query)).text;
const written = (day) =>
  new Date(day).toLocaleDateString('en-IN', { dateStyle: 'long', timeZone: 'UTC' });
const missing = (text, parts) => parts.filter((part) => !text.includes(part));

test('an eNACH payer sees the schedule on our page, which leads to the bank', async () => {
  const mandate = await at.shop.pendingMandate({ rail: 'enach', frequency: 'weekly' });
  const { body, text } = await payer(mandate).open();
  expect(
    missing(text, ['approve eNACH', '₹2,500 every week', 'Total ₹7,500', written(at.day(14))]),
  ).toEqual([]);
  expect(text).not.toMatch(/₹2 is|UPI app/);
  const bank = await fetch(/href="([^"]+)">Approve at your bank/.exec(body)![1]);
  expect(await bank.text()).toContain('Approve this eNACH mandate?');

  await payer(mandate).answer('authorised');
  expect((await at.shop.mandate(mandate.id)).authUrl).toBe(mandate.authUrl);
  expect(
    missing(await seen(mandate), ['₹0 overdue', `₹2,500 on ${written(at.day(7))}`, 'net banking']),
  ).toEqual([]);
});

test("an SMS's form of the link opens the page, with what other apps add to it", async () => {
  const token = payer(await at.shop.pendingMandate()).path.slice('/a/'.length);
  for (const tail of ['', '.', '=&fbclid=1', '&lang=hi']) {
    const answer = await fetch(`${at.server.url}/a?${token}${tail}`);
    expect(await answer.text()).toContain('Sharma Electronics');
  }
  for (const tail of ['.', '।', ').', '/', '/?fbclid=1']) {
    const answer = await fetch(`${at.server.url}/a/${token}${tail}`);
    expect(await answer.text()).toContain('Sharma Electronics');
  }
  const mangled = [`/a/${token}%`, `/a/${token.repeat(3)}`, '/a/x/y'];
  for (const cut of [
    ...mangled,
    '/a',
    '/a/',
    '/a?',
    `/a?${token.slice(0, 25)}`,
    `/a/${token.slice(0, -1)}`,
  ]) {
    const answer = await fetch(at.server.url + cut);
    expect([answer.status, await answer.text()]).toEqual([
      cut.endsWith('%') ? 422 : 404,
      expect.stringMatching(/ask the shop.*उससे पूछें/s),
    ]);
  }
});

test('after a failure it shows what is overdue and why, and opening it changes nothing', async () => {
  const { mandate } = await at.withFailedDebit({}, 'insufficient_funds');
  const before = await dumpDatabase(at.server.context.db);
  const text = await seen(mandate);
  expect(await dumpDatabase(at.server.context.db)).toBe(before);
  expect(
    missing(text, [
      '₹2,500 overdue',
      'Not enough balance',
      `To be debited on ${written(at.day(6))}`,
      'Pay now: ₹2,500',
      'Pay all that is left: ₹7,500',
    ]),
  ).toEqual([]);
  expect(text).not.toMatch(/Autopay approved|Up to date/);
});

test("each payment has a receipt, with nothing of another mandate or the merchant's notes", async () => {
  const mandate = await at.shop.activeMandate();
  await at.shop.activeMandate({
    customerId: mandate.customerId,
    label: 'Fridge',
    amountPaise: 777_00,
  });
  await at.moveTo(3);
  await at.pay(mandate, 3000, { note: 'Slow payer' });
  const text = await seen(mandate);
  const { providerPaymentRef } = await at.debit(mandate);
  expect(
    missing(text, [
      `Amount ₹2,500 For Due on ${written(at.day(3))} Reference ${providerPaymentRef}`,
      'Cash · Receipt',
    ]),
  ).toEqual([]);
  const { paidPaise, toComePaise } = (await at.shop.mandate(mandate.id)).balance;
  expect(paidPaise).toBeLessThan(5500_00);
  expect(text.replaceAll(',', '')).toContain(
    `₹${paidPaise / 100} paid · ₹${toComePaise / 100} left`,
  );
  expect(text).not.toMatch(/Fridge|₹777|Slow payer/);
});

test.each([
  { isApproved: true, changesNumber: false, leadsOn: true },
  { isApproved: true, changesNumber: true, leadsOn: true },
  { isApproved: false, changesNumber: false, leadsOn: true },
  { isApproved: false, changesNumber: true, leadsOn: false },
])('it leads on to a successor, unless it may have gone to a stranger: %o', async (given) => {
  const { isApproved, changesNumber, leadsOn } = given;
  const mandate = await (isApproved ? at.shop.activeMandate() : at.shop.pendingMandate());
  const { customerId, id: replacesMandateId } = mandate;
  await payer(mandate).answer(isApproved ? 'revoked' : 'declined');
  if (changesNumber)
    await at.shop.put(`/customers/${customerId}`, { name: 'Asha', mobile: newMobile() });
  const successor = await at.shop.pendingMandate({ customerId, replacesMandateId });
  const { body } = await payer(mandate).open();
  expect(body.includes(payer(successor).path)).toBe(leadsOn);
  expect((await seen(successor)).includes('You do not pay them twice')).toBe(isApproved);
});

test('it says until when the payer can approve, by a Hindi clock in Hindi', async () => {
  await at.server.moveTo(at.day(0), '15:30');
  const mandate = await at.shop.pendingMandate();
  expect(await seen(mandate)).toContain(`Approve by 3:30 pm on ${written(at.day(1))}.`);
  expect(await seen(mandate, '?lang=hi')).toContain('दोपहर 3:30 तक');
});

test('cash taken in a pause goes to its bills and the debit after it, and to no skipped fee', async () => {
  const mandate = await at.shop.activeMandate({ frequency: 'weekly', maxAmountPaise: 3000_00 });
  const books = { amountPaise: 400_00, label: 'Books', date: at.day(5) };
  await at.shop.post(`/mandates/${mandate.id}/collect`, books);
  await at.shop.post(`/mandates/${mandate.id}/pause`, { until: at.day(9) });
  expect(await seen(mandate)).toContain('Pay all that is left: ₹5,400');
  await at.pay(mandate, 2900);
  await at.moveTo(18);
  expect(await at.balance(mandate)).toEqual({ paid: 5400, waived: 2500 });
  expect(await at.taken(mandate)).toEqual([2500]);
});

test('what a pause will skip is not asked for, and is owed again if the pause ends early', async () => {
  const mandate = await at.shop.activeMandate({ frequency: 'weekly', totalDebits: 4 });
  const path = `/mandates/${mandate.id}`;
  await payer(mandate).tapPay('what=all');
  await at.shop.post(`${path}/pause`, { until: at.day(12) });
  const paused = await seen(mandate);
  expect(
    missing(paused, [
      '₹0 paid · ₹5,000 left',
      'Pay all that is left: ₹5,000',
      'Not charged during the pause ₹5,000',
      `Next debit ₹2,500 on ${written(at.day(17))}`,
    ]),
  ).toEqual([]);
  expect(paused).not.toContain('₹10,000 Paying');

  await at.moveTo(5);
  await at.shop.post(`${path}/resume`);
  expect(
    missing(await seen(mandate), ['₹7,500 left', 'Not charged during the pause · Details']),
  ).toEqual([]);

  await at.shop.post(`${path}/pause`, { until: at.day(12) });
  await payer(mandate).pay('what=all');
  await at.moveTo(30);
  expect(await at.balance(mandate)).toEqual({ paid: 5000, waived: 5000 });
  expect(await at.taken(mandate)).toEqual([]);
});

test('a withdrawn link reveals nothing', async () => {
  const [cancelled, deleted] = [await at.shop.pendingMandate(), await at.shop.activeMandate()];
  for (const { id } of [cancelled, deleted]) await at.shop.post(`/mandates/${id}/cancel`);
  await at.shop.call('DELETE', `/customers/${deleted.customerId}`);
  for (const mandate of [cancelled, deleted]) {
    const { body, text } = await payer(mandate).open();
    expect(text).toMatch(/ask the shop or person who sent/i);
    expect(body).not.toMatch(/Sharma|₹|tel:/);
  }
});

test('the terms say exactly what is approved', async () => {
  const amounts = { amountPaise: 2143_00, lastAmountPaise: 2141_00, maxAmountPaise: 16_000_00 };
  const mandate = await at.shop.pendingMandate({
    ...amounts,
    totalDebits: 7,
    frequency: 'quarterly',
  });
  expect(
    missing(await seen(mandate), [
      'Amount ₹2,143 every three months',
      'Never more than ₹16,000 every three months',
      'Last amount ₹2,141',
      'Total ₹14,999',
      `Valid until ${written(mandate.validUntil)}`,
      'asks for your UPI PIN',
    ]),
  ).toEqual([]);
});

test('it shows each change that the merchant makes within the terms', async () => {
  const terms = { frequency: 'weekly', maxAmountPaise: 5000_00, totalDebits: 4 };
  const mandate = await at.shop.activeMandate(terms);
  const path = `/mandates/${mandate.id}`;
  const [first, second] = await at.shop.debitsOf(mandate.id);
  await at.shop.post(`${path}/change`, { amountPaise: 3000_00, fromDebitId: second.id });
  await at.shop.put(`/debits/${first.id}`, { scheduledDate: at.day(5) });
  await at.shop.post(`${path}/collect`, { amountPaise: 400_00, label: '<Lift>', date: at.day(11) });
  await at.shop.post(`${path}/pause`, { until: at.day(9) });
  expect(
    missing(await seen(mandate), [
      'From payment 2 on: ₹3,000 instead of ₹2,500',
      `Payment 1: moved from ${written(at.day(3))} to ${written(at.day(5))}`,
      `&#60;Lift&#62;: ₹400 added, due ${written(at.day(11))}`,
      `UPI Autopay Paused until ${written(at.day(9))}`,
      'Never more than ₹5,000 every week',
      'Total ₹11,500',
    ]),
  ).toEqual([]);
});

test('with 730 debits every due can be reached, and no page passes 25 kB gzipped', async () => {
  const daily = { frequency: 'daily', totalDebits: 730, amountPaise: 50_00 };
  const mandate = await at.shop.activeMandate(daily);
  for (let paid = 0; paid < 70; paid += 1) await at.pay(mandate, 50);
  await payer(mandate).tapPay('what=all');
  let rows = 0;
  for (let from = '0'; from;) {
    const { body } = await payer(mandate).open(`?lang=hi&payments=6&dues=${from}`);
    expect(gzipSync(body).length).toBeLessThan(25_000);
    const dues = /id="dues".*?<\/section>/s.exec(body)![0];
    rows += dues.split('class="row"').length - 1;
    from = /dues=(\d+)#dues">और/.exec(dues)?.[1];
  }
  expect(rows).toBe(660);
  await at.shop.post(`/mandates/${mandate.id}/cancel`);
});

test('in a pause that names its day, the merchant and the payer see the same amount left', async () => {
  const mandate = await at.shop.activeMandate({ frequency: 'weekly', startDate: at.day(3) });
  await at.shop.post(`/mandates/${mandate.id}/pause`, { until: at.day(8) });
  const cash = await at.pay(mandate, 1000);
  // Of 3 × ₹2,500, the fee of day 3 falls in the pause.
  const figures = { paid: 1000, waived: 2500, toCome: 4000 };
  expect(await at.balance(mandate)).toEqual(figures);
  expect(await seen(mandate)).toContain('₹4,000 left');
  expect(cash).toMatchObject({ leftPaise: 4000_00, leftAfterPaise: null });
  const customer = `/customers/${mandate.customerId}`;
  expect(await at.shop.get(`${customer}/payments/preview`)).toMatchObject({ payOffPaise: 4000_00 });
  const dues = await at.shop.list(`${customer}/dues`);
  expect(dues.map((due) => due.outstandingPaise)).toEqual([1500_00, 2500_00]);

  await at.shop.post(`/mandates/${mandate.id}/resume`);
  expect(await at.balance(mandate)).toEqual({ paid: 1000, toCome: 6500 });
  await at.shop.post(`/mandates/${mandate.id}/pause`, { until: at.day(8) });
  await at.moveTo(7);
  expect(await at.balance(mandate)).toEqual(figures);
});

test('a cheque that bounced has no receipt', async () => {
  const mandate = await at.shop.activeMandate();
  const cheque = await at.pay(mandate, 3000, { method: 'cheque' });
  expect(await seen(mandate)).toContain('Cheque · Receipt');
  await at.shop.post(`/payments/${cheque.id}/undo`);
  const text = await seen(mandate);
  expect(text).toContain('Cheque · Reversed · Details');
  expect(text).not.toContain('Paid to');
});

test('the list of payments names the bills that each was for', async () => {
  const mandate = await at.shop.activeMandate({ maxAmountPaise: 5000_00, startDate: at.day(3) });
  for (const [index, label] of ['Lift levy', 'INV <7>'].entries()) {
    await at.shop.post(`/mandates/${mandate.id}/collect`, {
      amountPaise: 500_00,
      label,
      date: at.day(5 + index),
    });
  }
  await at.pay(mandate, 3500);
  const { body } = await payer(mandate).open();
  const row = /<summary class="row">.*?<\/summary>/s.exec(body)![0];
  expect(row).toContain('Lift levy, INV &#60;7&#62;</bdi> and 1 other due');
});
