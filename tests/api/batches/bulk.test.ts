import { expect, test } from 'vitest';
import { serverForFile } from '../../support/shared-server';
import { rowsOf, runBatch } from '../../support/sheets';

const server = await serverForFile();
const idsOf = (mandates) => mandates.map(({ id }) => id);

test('the selected are paused only at Start, and all that a filter finds resume', async () => {
  const merchant = await server.merchant();
  const [first, spared, ended] = [
    await merchant.activeMandate(),
    await merchant.activeMandate(),
    await merchant.activeMandate(),
  ];
  const mandateIds = idsOf([first, spared, ended, await merchant.pendingMandate(), first]);
  const batch = await merchant.post('/batches', { action: 'pause', mandateIds });
  await merchant.put(`/batches/${batch.id}/rows/2`, { leaveOut: true });
  await merchant.post(`/mandates/${ended.id}/cancel`);
  expect(await merchant.list('/mandates?status=paused')).toEqual([]);

  await runBatch(merchant, batch);
  expect(await rowsOf(merchant, batch)).toMatchObject([
    { line: 1, status: 'done' },
    { line: 3, status: 'failed', problem: { code: 'wrong_mandate_status' } },
    { line: 4, status: 'problem', problem: { code: 'wrong_mandate_status' } },
  ]);
  expect(idsOf(await merchant.list('/mandates?status=paused'))).toEqual([first.id]);

  const resume = await merchant.post('/batches', {
    action: 'resume',
    filter: { status: 'paused' },
  });
  expect(await runBatch(merchant, resume)).toMatchObject({ counts: { done: 1, exists: 0 } });
  expect(await merchant.list('/mandates?status=active')).toHaveLength(2);
});

test('Retry for all that need attention books each failed debit once', async () => {
  const merchant = await server.merchant();
  const failing = [await merchant.activeMandate(), await merchant.activeMandate()];
  await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
  await server.moveTo(failing[0].startDate, '09:00');
  await server.behave({ debits: 'succeed' });

  const batch = await merchant.post('/batches', { action: 'retry', filter: { attention: true } });
  expect(batch).toMatchObject({ counts: { ready: 2 }, totalPaise: 5000_00 });
  await runBatch(merchant, batch);
  const again = await merchant.post('/batches', { action: 'retry', mandateIds: idsOf(failing) });
  expect(again.counts.ready).toBe(0);

  await server.moveTo('2040-01-12');
  for (const mandate of failing) {
    const { charges } = await server.ledger(mandate);
    expect(charges.map(({ status }) => status)).toEqual(['failed', 'succeeded']);
  }
});

test('a request that selects nothing is refused', async () => {
  const answer = await (await server.merchant()).call('POST', '/batches', { action: 'pause' });
  expect(answer).toMatchObject({ status: 422, body: { field: 'mandateIds', code: 'required' } });
});
