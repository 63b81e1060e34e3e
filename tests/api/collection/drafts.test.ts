import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { settingForFile } from './setting';

const at = settingForFile();

describe('a draft', () => {
  test('that has gone stale is edited in place, and sends its new terms', async () => {
    const { id, customerId } = await at.shop.draftMandate({ startDate: at.day(1), label: 'Sofa' });
    await at.moveTo(2);
    const changes = { startDate: at.day(9), amountPaise: 900_00, totalDebits: 2, label: 'Table' };
    const terms = await at.shop.terms({ customerId, frequency: 'weekly', ...changes });
    expect(await at.shop.put(`/mandates/${id}`, terms)).toMatchObject({ id, ...changes });
    await at.shop.post(`/mandates/${id}/send`);

    expect(await at.shop.debitsOf(id)).toMatchObject([
      { scheduledDate: at.day(9), amountPaise: 900_00 },
      { scheduledDate: at.day(16), amountPaise: 900_00 },
    ]);
    expect(await at.shop.list('/mandates')).toMatchObject([{ id }]);
    expect(await at.shop.list('/mandates?q=table')).toMatchObject([{ id }]);
    expect(await at.shop.list('/mandates?q=sofa')).toEqual([]);
  });

  test('keeps its terms when an edit breaks a rule', async () => {
    const draft = await at.shop.draftMandate();
    const terms = await at.shop.terms({ amountPaise: 1_00_000_01 });
    const answer = await at.shop.call('PUT', `/mandates/${draft.id}`, terms);
    expect(answer).toMatchObject({ status: 422, body: { code: 'amount_above_upi_limit' } });
    expect(await at.shop.mandate(draft.id)).toEqual(draft);
  });

  test('that is deleted leaves no row', async () => {
    const { id } = await at.shop.draftMandate({ label: 'Sofa' });
    await at.shop.delete(`/mandates/${id}`);
    expect(await at.shop.list('/mandates')).toEqual([]);
    expect(await at.shop.list('/mandates?q=sofa')).toEqual([]);
  });

  test.each(['PUT', 'DELETE'])('refuses %s once it is sent', async (method) => {
    const sent = await at.shop.pendingMandate();
    const body = method === 'PUT' ? await at.shop.terms({ amountPaise: 5_00 }) : undefined;
    const answer = await at.shop.call(method, `/mandates/${sent.id}`, body);
    expect(answer).toMatchObject({ status: 409, body: { code: 'not_a_draft' } });
    expect(await at.shop.mandate(sent.id)).toEqual(sent);
  });

  test('edited while the provider registers it is not sent, and can still be deleted', async () => {
    const { id, customerId } = await at.shop.draftMandate({ rail: 'enach' });
    const rail = at.server.context.providers.rails.enach!;
    const register = rail.register.bind(rail);
    const spy = vi.spyOn(rail, 'register').mockImplementationOnce(async (offer) => {
      await at.shop.put(`/mandates/${id}`, await at.shop.terms({ customerId, amountPaise: 9_00 }));
      return register(offer);
    });
    onTestFinished(() => spy.mockRestore());

    expect(await at.refusal(`/mandates/${id}/send`)).toBe('409 draft_changed');
    expect(await at.shop.delete(`/mandates/${id}`)).toMatchObject({ status: 'draft' });
  });
});

test('dismissed rows can be brought back as they were', async () => {
  await at.withFailedDebit();
  await at.server.event('declined', (await at.shop.pendingMandate()).providerMandateRef);
  const rows = await at.shop.list('/attention');
  expect(rows).toHaveLength(2);
  const names = rows.map(({ kind, mandateId, debitId }) => ({ kind, mandateId, debitId }));
  for (const row of names) await at.shop.post('/attention/dismiss', row);
  expect(await at.shop.list('/attention')).toEqual([]);
  for (const row of names) await at.shop.post('/attention/restore', row);
  expect(await at.shop.list('/attention')).toMatchObject([
    { kind: 'debit_failed', debitId: rows[0].debitId },
    { kind: 'approval_declined', mandateId: rows[1].mandateId },
  ]);
});

test("a bank's rejection is not the payer's refusal, and needs attention", async () => {
  const { id, providerMandateRef: providerRef } = await at.shop.pendingMandate({ rail: 'enach' });
  await at.shop.post('/test/events', { type: 'declined', providerRef, reason: 'account_closed' });
  expect(await at.shop.list('/attention')).toMatchObject([
    { action: 'send_again', mandate: { id, status: 'failed', endReason: 'approval_rejected' } },
  ]);
});
