import { expect, test } from 'vitest';
import { ROW_WORK } from '../../../server/actions/batches/row-work';
import { changingTogether } from '../../../server/actions/change-together';
import { sendMandate } from '../../../server/actions/mandates/send-mandate';
import { serverForFile } from '../../support/shared-server';

const server = await serverForFile();
const { context } = server;
const change = changingTogether(context);

test('a refusal in a shared transaction stops only its own mandate', async () => {
  const [merchant, other] = [await server.merchant(), await server.merchant()];
  const mandates = [
    await merchant.draftMandate(),
    await merchant.pendingMandate(),
    await other.draftMandate(),
    await merchant.draftMandate(),
  ];
  const outcomes = mandates.map(({ id }) =>
    sendMandate(context, merchant.business.id, id, change).then(
      () => 'sent',
      ({ code }) => code,
    ),
  );
  expect(await Promise.all(outcomes)).toEqual([
    'sent',
    'wrong_mandate_status',
    'not_found',
    'sent',
  ]);
  expect(await merchant.list('/mandates?status=pending_authorisation')).toHaveLength(3);
  expect(await other.list('/mandates?status=draft')).toHaveLength(1);
});

test('a row that runs twice at once, as when its lease has run out, is sent once and does not fail', async () => {
  const merchant = await server.merchant();
  const { id, customerId } = await merchant.draftMandate();
  const job = {
    businessId: merchant.business.id,
    id,
    mandateId: id,
    customerId,
    debitId: '',
    values: {},
    change,
  };
  await Promise.all([job, job].map((each) => ROW_WORK.mandates.call(context, each)));
  expect(await merchant.debitsOf(id)).toHaveLength(3);
});
