import { describe, expect, test } from 'vitest';
import { BOOKKEEPING, dumpDatabase } from '../../support/dump';
import { booksForFile } from './setting';

const at = booksForFile();

describe.each([
  ['upi', 3],
  ['enach', 7],
])('on %s', (rail, due) => {
  test('₹1,000 in cash on a notified ₹2,143 leaves exactly ₹1,143 to notify and debit', async () => {
    const mandate = await at.shop.activeMandate({ rail, amountPaise: 2143_00 });
    await at.moveTo(due - 1, '23:30');
    await at.pay(mandate, 1000);
    await at.moveTo(due);
    expect(await at.taken(mandate)).toEqual([]);
    await at.moveTo(due + 2);
    expect(await at.noticed(mandate)).toEqual([2143, 1143]);
    expect(await at.taken(mandate)).toEqual([1143]);
    expect(await at.balance(mandate)).toEqual({ paid: 2143, toCome: 4286 });
    const timeline = await at.shop.list(`/mandates/${mandate.id}/timeline`);
    expect(timeline.filter(({ to }) => to === 'failed')).toEqual([]);
  });

  test('cash undone after the rest was debited is overdue, and Retry takes only that', async () => {
    const mandate = await at.shop.activeMandate({ rail });
    const cash = await at.pay(mandate, 1000);
    await at.moveTo(due + 2);
    await at.shop.post(`/payments/${cash.id}/undo`);
    expect(await at.balance(mandate)).toEqual({ paid: 1500, overdue: 1000, toCome: 5000 });
    await at.moveTo(due + 5);
    expect(await at.taken(mandate)).toEqual([1500]);
    await at.shop.post(`/debits/${(await at.debit(mandate)).id}/retry`);
    await at.moveTo(due + 9);
    expect(await at.taken(mandate)).toEqual([1500, 1000]);
  });
});

describe('a recorded payment', () => {
  test('pays off five EMIs in one entry, on the day that it came', async () => {
    const mandate = await at.shop.activeMandate({ totalDebits: 5 });
    const receivedOn = at.day(-1);
    const payment = await at.pay(mandate, 12_500, {
      receivedOn,
      method: 'upi',
      note: ' All  paid ',
    });
    const entry = { id: payment.id, kind: 'paid_outside', amountPaise: 12_500_00, receivedOn };
    expect(await at.payments(mandate)).toMatchObject([{ ...entry, note: 'All paid' }]);
    expect((await at.home(receivedOn)).paidOutsideThisMonthPaise).toBe(12_500_00);
    expect((await at.shop.mandate(mandate.id)).status).toBe('completed');
    await at.moveTo(4);
    expect(await at.notices(mandate)).toEqual([]);
  });

  test("goes to the oldest dues across the customer's mandates, as its preview says", async () => {
    const { mandate: first } = await at.withFailedDebit();
    const { customerId } = first;
    const second = await at.shop.activeMandate({ customerId, amountPaise: 1000_00 });
    const preview = await at.shop.get(
      `/customers/${customerId}/payments/preview?amountPaise=400000`,
    );
    expect(preview).toMatchObject({ payablePaise: 10_500_00, overduePaise: 2500_00 });
    expect(preview.dues.map((due) => [due.mandateId, due.clearsPaise / 100])).toEqual([
      [first.id, 2500],
      [second.id, 1000],
      [first.id, 500],
      [second.id, 0],
      [first.id, 0],
      [second.id, 0],
    ]);
    await at.pay(first, 4000);
    for (const { id, outstandingPaise, clearsPaise } of preview.dues) {
      const debit = await at.shop.get(`/debits/${id}`);
      expect(debit.outstandingPaise).toBe(outstandingPaise - clearsPaise);
    }
  });

  test('goes to the mandate or debit that is chosen', async () => {
    const { mandate } = await at.withFailedDebit();
    const other = await at.shop.activeMandate({ customerId: mandate.customerId });
    await at.pay(mandate, 2500, { mandateId: other.id });
    await at.pay(mandate, 2500, { debitId: (await at.debit(mandate, 2)).id });
    expect(await at.statuses(other)).toEqual(['skipped', 'scheduled', 'scheduled']);
    expect(await at.statuses(mandate)).toEqual(['failed', 'scheduled', 'skipped']);
  });

  test('passes over a debit that is with the bank', async () => {
    const mandate = await at.shop.activeMandate();
    await at.server.behave({ debits: 'hold' });
    await at.moveTo(3);
    await at.pay(mandate, 2500);
    expect(await at.statuses(mandate)).toEqual(['processing', 'skipped', 'scheduled']);
    const body = { amountPaise: 100, method: 'cash', debitId: (await at.debit(mandate)).id };
    expect(await at.refusal(`/customers/${mandate.customerId}/payments`, body)).toBe(
      '409 debit_processing',
    );
  });

  test('makes a notified retry collect only the rest', async () => {
    const { mandate } = await at.withFailedDebit({}, 'insufficient_funds');
    await at.moveTo(5, '23:30');
    await at.pay(mandate, 1250);
    expect(await at.balance(mandate)).toEqual({ paid: 1250, overdue: 1250, toCome: 5000 });
    await at.moveTo(8);
    expect(await at.taken(mandate)).toEqual([1250]);
  });

  test('that leaves under ₹1 is never followed by a debit', async () => {
    const mandate = await at.shop.activeMandate();
    await at.pay(mandate, 2499.5);
    await at.moveTo(5);
    expect(await at.notices(mandate)).toEqual([]);
    expect(await at.balance(mandate)).toEqual({ paid: 2499.5, overdue: 0.5, toCome: 5000 });
    await at.pay(mandate, 0.5);
    expect((await at.debit(mandate)).skipReason).toBe('paid_outside');
  });

  test('is made once under one key, and two at once never pass what is owed', async () => {
    const mandate = await at.shop.activeMandate();
    const send = (amountPaise: number, key?: string) =>
      at.shop.call(
        'POST',
        `/customers/${mandate.customerId}/payments`,
        { amountPaise, method: 'cash' },
        { key },
      );
    expect((await send(500_00, 'once')).body).toEqual((await send(500_00, 'once')).body);
    const answers = await Promise.all([send(4000_00), send(4000_00)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(await at.entries(mandate)).toEqual(['paid_outside 4000', 'paid_outside 500']);
  });

  test('with bad input gets 422 with the field, and nothing is saved', async () => {
    const mandate = await at.shop.activeMandate();
    const strangers = await at.shop.activeMandate();
    const send = async (fields) => {
      const body = { amountPaise: 100_00, method: 'cash', ...fields };
      const answer = await at.shop.call('POST', `/customers/${mandate.customerId}/payments`, body);
      expect(answer.status).toBe(422);
      return answer.body;
    };
    const before = await dumpDatabase(at.server.context.db, BOOKKEEPING);
    for (const [field, value, code] of [
      ['amountPaise', undefined, 'required'],
      ['amountPaise', 0, 'amount_not_positive'],
      ['amountPaise', -5, 'amount_not_positive'],
      ['amountPaise', 10.5, 'invalid_amount'],
      ['method', 'gold', 'invalid_value'],
      ['receivedOn', at.day(1), 'date_in_future'],
      ['mandateId', strangers.id, 'not_this_customers'],
      ['debitId', (await at.debit(strangers)).id, 'not_this_customers'],
    ]) {
      expect(await send({ [field]: value })).toMatchObject({ field, code });
    }
    expect(await send({ amountPaise: 7500_01 })).toMatchObject({
      field: 'amountPaise',
      message: 'This is more than the ₹7,500 that is outstanding.',
      outstandingPaise: 7500_00,
    });
    expect(await dumpDatabase(at.server.context.db, BOOKKEEPING)).toBe(before);
  });
});

describe('Undo', () => {
  test('of a payment adds a reversal, once, and the debits run as agreed', async () => {
    const mandate = await at.shop.activeMandate();
    const payment = await at.pay(mandate, 3000);
    await at.shop.post(`/payments/${payment.id}/undo`);
    expect(await at.refusal(`/payments/${payment.id}/undo`)).toBe('409 already_undone');
    expect(await at.entries(mandate)).toEqual(['undo -3000', 'paid_outside 3000']);
    await at.moveTo(40);
    expect(await at.taken(mandate)).toEqual([2500, 2500]);
    const [autopay] = await at.payments(mandate);
    expect(await at.refusal(`/payments/${autopay.id}/undo`)).toBe('409 cannot_undo');
  });

  test.each(['skip', 'paid-outside'])('of %s schedules the debit again', async (step) => {
    const mandate = await at.shop.activeMandate();
    const { id } = await at.debit(mandate);
    await at.shop.post(`/debits/${id}/${step}`);
    expect(await at.shop.post(`/debits/${id}/restore`)).toMatchObject({
      status: 'scheduled',
      skipReason: null,
      outstandingPaise: 2500_00,
    });
    expect(await at.refusal(`/debits/${id}/restore`)).toBe('409 wrong_debit_status');
    await at.moveTo(3);
    expect(await at.taken(mandate)).toEqual([2500]);
  });

  test('brings back a fee lost by resuming three days late, to run only on Retry', async () => {
    const mandate = await at.shop.activeMandate();
    await at.shop.post(`/mandates/${mandate.id}/pause`);
    await at.moveTo(6);
    await at.shop.post(`/mandates/${mandate.id}/resume`);
    expect(await at.balance(mandate)).toEqual({ waived: 2500, toCome: 5000 });
    const { id } = await at.debit(mandate);
    await at.shop.post(`/debits/${id}/restore`);
    await at.moveTo(12);
    expect(await at.balance(mandate)).toEqual({ overdue: 2500, toCome: 5000 });
    await at.shop.post(`/debits/${id}/retry`);
    await at.moveTo(14);
    expect(await at.taken(mandate)).toEqual([2500]);
  });

  test('while the rest is with the bank leaves that attempt its amount', async () => {
    const mandate = await at.shop.activeMandate();
    const cash = await at.pay(mandate, 1000);
    await at.server.behave({ debits: 'hold' });
    await at.moveTo(3);
    await at.shop.post(`/payments/${cash.id}/undo`);
    await at.server.event('debit_succeeded', (await at.debit(mandate)).providerPaymentRef);
    expect(await at.balance(mandate)).toEqual({ paid: 1500, overdue: 1000, toCome: 5000 });
    expect(await at.cases(mandate)).toEqual([]);
  });

  test("never puts two debits in a variable mandate's period", async () => {
    const mandate = await at.shop.activeMandate({ amountType: 'variable_max' });
    const collect = () => at.shop.post(`/mandates/${mandate.id}/collect`, { amountPaise: 2500_00 });
    const { id } = await collect();
    await at.shop.post(`/debits/${id}/skip`);
    await collect();
    expect(await at.refusal(`/debits/${id}/restore`)).toBe('409 period_already_collected');
  });
});

test('a failed ₹8,000 stays failed and overdue until it is paid', async () => {
  const { mandate } = await at.withFailedDebit({ amountPaise: 8000_00 }, 'insufficient_funds');
  const owed = { failedThisMonthPaise: 8000_00, overduePaise: 8000_00 };
  expect(await at.home(at.day(3))).toMatchObject({ ...owed, todayExpectedPaise: 8000_00 });
  await at.server.behave({ debits: 'hold' });
  for (const [day, status] of [
    [5, 'notified'],
    [6, 'processing'],
  ] as const) {
    await at.moveTo(day);
    expect((await at.debit(mandate)).status).toBe(status);
    expect(await at.home(at.day(3))).toMatchObject(owed);
  }
  await at.server.event('debit_succeeded', (await at.debit(mandate)).providerPaymentRef);
  expect(await at.home(at.day(3))).toMatchObject({ failedThisMonthPaise: 0, overduePaise: 0 });
});

test('what a pause will skip is not due in the statement, as its day moves and after Resume', async () => {
  const mandate = await at.shop.activeMandate({ frequency: 'weekly', startDate: at.day(3) });
  const due = async () => {
    const totals = await at.shop.get(`/statement?from=${at.day(0)}&to=${at.day(20)}`);
    return [totals.duePaise / 100, totals.outstandingPaise / 100];
  };
  const pauseUntil = (day) => at.shop.post(`/mandates/${mandate.id}/pause`, { until: at.day(day) });
  // ₹2,500 on days 3, 10 and 17. What was paid ahead on the first stays paid.
  await at.pay(mandate, 500);
  await pauseUntil(8);
  expect(await due()).toEqual([5500, 5000]);
  await pauseUntil(18);
  expect(await due()).toEqual([500, 0]);
  await at.shop.post(`/mandates/${mandate.id}/resume`);
  expect(await due()).toEqual([7500, 7000]);
  await pauseUntil(15);
  await at.moveTo(14);
  expect(await due()).toEqual([3000, 2500]);
});

test("cash on the mandate's last day leaves no day for a fresh notice, so the rest is overdue", async () => {
  const terms = {
    frequency: 'weekly',
    startDate: at.day(3),
    endDate: at.day(3),
    totalDebits: null,
  };
  const mandate = await at.shop.activeMandate(terms);
  await at.moveTo(3, '05:00');
  await at.pay(mandate, 1000);
  await at.moveTo(7);
  expect(await at.balance(mandate)).toEqual({ paid: 1000, overdue: 1500 });
  expect(await at.taken(mandate)).toEqual([]);
});
