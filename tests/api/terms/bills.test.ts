import { describe, expect, test } from 'vitest';
import { MAX_UPI_NOTICES } from '../../../domain/upi';
import { termsForFile } from './setting';

const at = termsForFile();

describe('Collect now', () => {
  test('says the period, its room, the day and the PIN', async () => {
    const mandate = await at.variable({ amountPaise: 40000_00 });
    await at.bill(mandate, 10000, 'INV-1');
    expect(await at.preview(mandate, 'collect', { amountPaise: 15000_01 })).toMatchObject({
      refusal: null,
      period: { from: at.today, to: at.day(6) },
      roomPaise: 30000_00,
      runDate: at.day(1),
      needsPin: true,
    });
    expect((await at.preview(mandate, 'collect', { amountPaise: 15000_00 })).needsPin).toBe(false);
    expect(await at.shop.debitsOf(mandate.id)).toHaveLength(1);
  });

  test("on a period's last day uses that period, also in the last one", async () => {
    const mandate = await at.variable();
    await at.moveTo(6, '23:45');
    await at.bill(mandate, 2500);
    expect(await at.refused(mandate, 'collect', { amountPaise: 100 })).toMatchObject({
      code: 'period_already_collected',
      nextDate: at.day(8),
    });
    await at.moveTo(13);
    await at.bill(mandate, 2400);
    await at.moveTo(15);
    expect(await at.ledger(mandate)).toEqual([
      [at.day(8), 2500_00],
      [at.day(14), 2400_00],
    ]);
    expect((await at.shop.mandate(mandate.id)).status).toBe('completed');
  });

  test.each([0, 1])('collects a daily × 1 mandate, asked on day %i, once', async (day) => {
    const mandate = await at.variable({ frequency: 'daily', totalDebits: 1 });
    await at.moveTo(day, '09:00');
    await at.bill(mandate, 2500);
    const second = await at.refused(mandate, 'collect', {
      amountPaise: 100,
      label: 'More',
      date: at.day(5),
    });
    expect(second).toMatchObject({ code: 'no_room_in_period', maxPaise: 0 });
    expect(second.nextDate).toBeUndefined();
    await at.moveTo(day + 2);
    expect(await at.taken(mandate)).toEqual([2500]);
  });
});

describe('a bill', () => {
  test('has a label of its own, however it is typed', async () => {
    const mandate = await at.variable();
    await at.bill(mandate, 100, 'INV-12');
    const again = { amountPaise: 100_00, label: ' inv 12', date: at.day(8) };
    expect((await at.refused(mandate, 'collect', again)).code).toBe('label_used');
  });

  test('needs time for its notice, and a date within validity', async () => {
    const mandate = await at.variable();
    const on = (day) =>
      at.refused(mandate, 'collect', { amountPaise: 100, label: 'A', date: at.day(day) });
    expect(await on(0)).toMatchObject({ status: 422, code: 'date_too_early', nextDate: at.day(1) });
    expect(await on(29)).toMatchObject({ code: 'past_validity', lastDate: at.day(28) });
  });

  test('finds no room on a mandate that asked for none', async () => {
    const refusal = await at.refused(await at.shop.activeMandate(), 'collect', {
      amountPaise: 100,
      label: 'Fee',
    });
    expect(refusal).toMatchObject({ code: 'no_room_in_period', maxPaise: 0 });
  });

  test('gains no room from a move or a part payment', async () => {
    const mandate = await at.roomy();
    await at.shop.put(`/debits/${(await at.debit(mandate)).id}`, { scheduledDate: at.day(12) });
    await at.pay(mandate, 1000, { debitId: (await at.debit(mandate)).id });
    const room = async (day) =>
      (await at.preview(mandate, 'collect', { date: at.day(day) })).roomPaise;
    expect([await room(4), await room(12)]).toEqual([1500_00, 1500_00]);
  });

  test('keeps its period when it is moved', async () => {
    const mandate = await at.variable();
    const { id } = await at.bill(mandate, 2500, 'A', at.day(3));
    await at.shop.put(`/debits/${id}`, { scheduledDate: at.day(9) });
    expect(await at.refused(mandate, 'collect', { amountPaise: 100, label: 'B' })).toMatchObject({
      nextDate: at.day(7),
    });
  });

  test("that took a skipped debit's room bars its undo", async () => {
    const mandate = await at.roomy();
    const { id } = await at.debit(mandate);
    await at.shop.post(`/debits/${id}/skip`);
    await at.bill(mandate, 1501, 'Repairs');
    expect(await at.refusal(`/debits/${id}/restore`)).toBe('409 no_room_in_period');
  });

  test('cannot use what autopay took on a debit that was then written off', async () => {
    const mandate = await at.roomy();
    const cash = await at.pay(mandate, 1000);
    await at.moveTo(3);
    await at.shop.post(`/payments/${cash.id}/undo`);
    await at.act(mandate, 'write-off');
    expect((await at.preview(mandate, 'collect')).roomPaise).toBe(2500_00);
  });

  test("leaves UPI's last notice numbers to the instalments, as a change does", async () => {
    const mandate = await at.roomy();
    await at.moveTo(1);
    await at.server.context.db
      .updateTable('mandates')
      .set({ noticesSent: MAX_UPI_NOTICES - 3 })
      .where('id', '=', mandate.id)
      .execute();
    const bill = await at.refused(mandate, 'collect', { amountPaise: 100, label: 'Fee' });
    const change = await at.refused(mandate, 'change', { amountPaise: 100 });
    expect([bill.code, change.code]).toEqual(['notices_exhausted', 'notices_exhausted']);
  });
});

describe('a bill dated in a pause', () => {
  test.each(['to a day', 'until Resume'])('%s stays owed, and runs on Retry', async (how) => {
    const mandate = await at.roomy();
    const bill = await at.bill(mandate, 1000, 'INV-9', at.day(5));
    expect(await at.preview(mandate, 'pause', { until: at.day(10) })).toMatchObject({
      skippedPaise: 2500_00,
      stillOwedPaise: 1000_00,
      nextDebitDate: at.day(10),
    });
    await at.act(mandate, 'pause', how === 'to a day' ? { until: at.day(10) } : {});
    await at.moveTo(8, '09:00');
    if (how === 'until Resume') await at.act(mandate, 'resume');
    expect(await at.balance(mandate)).toMatchObject({ overdue: 1000, waived: 2500 });
    expect(await at.taken(mandate)).toEqual([]);

    await at.shop.post(`/debits/${bill.id}/retry`);
    await at.moveTo(11, '09:00');
    expect(await at.taken(mandate)).toEqual([1000, 2500]);
  });
});

test("the guard holds back a debit that would pass its period's maximum by a paisa", async () => {
  const mandate = await at.roomy();
  const bill = await at.bill(mandate, 1500, 'Levy', at.day(6));
  // No route allows this, so it stands for a fault anywhere before the guard.
  await at.server.context.db
    .updateTable('mandates')
    .set({ maxAmountPaise: 3999_99 })
    .where('id', '=', mandate.id)
    .execute();
  await at.moveTo(11, '09:00');
  expect(await at.taken(mandate)).toEqual([2500, 2500]);
  expect(await at.shop.get(`/debits/${bill.id}`)).toMatchObject({ status: 'failed', attempts: 0 });
});

test("the payer's page tells of a Collect now as a bill, and not as a changed debit", async () => {
  const mandate = await at.variable();
  await at.bill(mandate, 500);
  const page = await (await fetch(mandate.authUrl)).text();
  expect(page).toContain('A bill: ₹500 added, due ');
  expect(page).not.toContain('instead of');
});
