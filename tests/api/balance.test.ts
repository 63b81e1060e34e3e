import { beforeEach, expect, test } from 'vitest';
import { HOUR_MS, later } from '../../domain/calendar';
import { serverForFile } from '../support/shared-server';
import { idsOf, runNextDebit } from './reading';

const NOTHING = {
  paidPaise: 0,
  overduePaise: 0,
  toComePaise: 0,
  uncollectedPaise: 0,
  waivedPaise: 0,
  overpaidPaise: 0,
};

const server = await serverForFile();
let merchant;

beforeEach(async () => {
  merchant = await server.merchant();
});

const balanceOf = async ({ customerId }) =>
  (await merchant.get(`/customers/${customerId}`)).balance;
const sendAgain = ({ id, customerId }, totalDebits) =>
  merchant.pendingMandate({ customerId, replacesMandateId: id, totalDebits });

test("each debit counts once on its customer's page, across their mandates", async () => {
  const mandate = await merchant.activeMandate({ amountPaise: 100_25, totalDebits: 6 });
  const debits = await merchant.debitsOf(mandate.id);
  await runNextDebit(server, merchant, mandate);
  await runNextDebit(server, merchant, mandate, 'insufficient_funds');
  await merchant.post(`/debits/${debits[2].id}/paid-outside`);
  await merchant.post(`/debits/${debits[3].id}/skip`);
  const own = {
    ...NOTHING,
    paidPaise: 200_50,
    overduePaise: 100_25,
    toComePaise: 200_50,
    waivedPaise: 100_25,
  };
  expect(await merchant.mandate(mandate.id)).toMatchObject({
    balance: own,
    paidDebits: 2,
    owedPaise: 0,
    canSendAgain: false,
  });

  const paused = await merchant.activeMandate({ customerId: mandate.customerId });
  await merchant.post(`/mandates/${paused.id}/pause`);
  await merchant.pendingMandate({ customerId: mandate.customerId });
  expect(await balanceOf(mandate)).toEqual({ ...own, toComePaise: 200_50 + 7500_00 });
});

test('dues stay with the old mandate until its successor is approved', async () => {
  const old = await merchant.activeMandate();
  await runNextDebit(server, merchant, old, 'account_closed');
  const owed = { ...NOTHING, overduePaise: 2500_00, uncollectedPaise: 5000_00 };
  const failedDebit = async () => (await merchant.debitsOf(old.id))[0];
  expect(await merchant.mandate(old.id)).toMatchObject({ owedPaise: 7500_00, canSendAgain: true });
  expect(await failedDebit()).toMatchObject({ canMarkPaid: true, retryBar: 'mandate_not_active' });

  const declined = await sendAgain(old, 3);
  expect(await balanceOf(old)).toEqual(owed);
  expect(await merchant.mandate(old.id)).toMatchObject({
    canSendAgain: false,
    replacedByMandateId: declined.id,
  });
  expect(await failedDebit()).toMatchObject({ canMarkPaid: true, carriedOver: false });

  await server.event('declined', declined.providerMandateRef);
  expect(await balanceOf(old)).toEqual(owed);
  expect(await merchant.mandate(declined.id)).toMatchObject({ owedPaise: 0, canSendAgain: true });

  await server.event('authorised', (await sendAgain(old, 3)).providerMandateRef);
  expect(await balanceOf(old)).toEqual({ ...NOTHING, toComePaise: 7500_00 });
  expect(await merchant.mandate(old.id)).toMatchObject({ owedPaise: 0, canSendAgain: false });
  expect(await failedDebit()).toMatchObject({ canMarkPaid: false, carriedOver: true });
});

test('a mandate that was never approved owes nothing, but can be sent again', async () => {
  for (const amountType of ['fixed', 'variable_max']) {
    const mandate = await merchant.pendingMandate({ amountType });
    expect(mandate).toMatchObject({ linkExpired: false, canSendAgain: false });
    await server.event('declined', mandate.providerMandateRef);
    expect(await merchant.mandate(mandate.id)).toMatchObject({
      balance: NOTHING,
      owedPaise: 0,
      linkExpired: true,
      canSendAgain: true,
    });
  }
});

test('a cancelled draft has no link and nothing to send again', async () => {
  const draft = await merchant.draftMandate({ amountType: 'variable_max' });
  expect(await merchant.post(`/mandates/${draft.id}/cancel`)).toMatchObject({
    authUrl: null,
    linkExpired: false,
    canSendAgain: false,
  });
});

test('a debit with the bank is still to come after a cancel, and holds up Send again', async () => {
  const mandate = await merchant.activeMandate();
  await server.behave({ debits: 'hold' });
  await runNextDebit(server, merchant, mandate);
  expect(await merchant.post(`/mandates/${mandate.id}/cancel`)).toMatchObject({
    balance: { ...NOTHING, toComePaise: 2500_00, uncollectedPaise: 5000_00 },
    processingDebits: 1,
    canSendAgain: false,
  });
});

test('one sale is one row, however often its link lapses, and can still be sent again', async () => {
  const listed = async (query = '') => idsOf(await merchant.list(`/mandates${query}`));
  const tries = [await merchant.pendingMandate()];
  for (const _ of [1, 2]) {
    await server.moveClock(later(await server.now(), 25 * HOUR_MS));
    const lapsed = tries.at(-1);
    expect(await merchant.list('/mandates')).toMatchObject([{ id: lapsed.id, canSendAgain: true }]);
    tries.push(await sendAgain(lapsed, 3));
    expect(await listed()).toEqual([tries.at(-1).id]);
  }
  await server.event('authorised', tries[2].providerMandateRef);
  expect(await listed()).toEqual([tries[2].id]);
  expect(await listed('?status=failed')).toEqual([]);
  expect((await listed('?replaced=show')).sort()).toEqual(idsOf(tries).sort());
  expect((await merchant.mandate(tries[1].id)).canSendAgain).toBe(false);
});

test('a replaced mandate that was approved keeps its row', async () => {
  const old = await merchant.activeMandate();
  await merchant.post(`/mandates/${old.id}/cancel`);
  const successor = await sendAgain(old, 3);
  expect(idsOf(await merchant.list('/mandates')).sort()).toEqual([old.id, successor.id].sort());
});
