import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addDays } from '../../domain/calendar';
import { newMobile } from '../support/samples';
import { Cluster } from './cluster';

const NEW_BANK = { bankIfsc: 'SBIN0004321', bankAccount: '30987654321' };
const LOCKED = { status: 409, body: { code: 'bank_details_locked' } };

const cluster = new Cluster();
beforeAll(() =>
  cluster.start({ servers: 2, workers: 1, env: { MODE: 'sandbox', TRUST_PROXY: 'loopback' } }),
);
afterAll(() => cluster.close());

async function admin(...args: string[]) {
  const { code, stdout, stderr } = await cluster.admin(...args);
  if (code !== 0) throw new Error(stderr);
  return stdout;
}

const event = (type, providerRef) => cluster.visitor().event(type, providerRef);
const chargesOf = async (mandate) => (await cluster.visitor().ledger(mandate)).charges.length;

/** Runs each day from tomorrow until the one after `day`. */
async function runPast(day: string) {
  for (let next = await cluster.visitor().today(); next <= day;) {
    next = addDays(next, 1);
    await cluster.runDays([next]);
  }
}

async function weeklyOnBothRails() {
  const merchant = await cluster.visitor().merchant({ enach: true });
  const startDate = addDays(await cluster.visitor().today(), 7);
  const terms = { frequency: 'weekly', startDate };
  const upi = await merchant.activeMandate(terms);
  const enach = await merchant.activeMandate({ ...terms, rail: 'enach' });
  const charges = () => Promise.all([upi, enach].map(chargesOf));
  const overdue = () =>
    Promise.all(
      [upi, enach].map(async ({ id }) => (await merchant.mandate(id)).balance.overduePaise),
    );
  return { merchant, startDate, charges, overdue };
}

test('a suspension outlasts any verdict, keeps the bank locked and blames no payer', async () => {
  const { merchant, startDate, charges, overdue } = await weeklyOnBothRails();
  const { id, providerMerchantId } = merchant.business;
  const other = await (await cluster.visitor().merchant()).activeMandate({ startDate });
  await admin('unlock-bank', id);
  await admin('suspend', merchant.mobile);

  await event('kyc_rejected', providerMerchantId);
  expect(await merchant.call('PUT', '/business', NEW_BANK)).toMatchObject(LOCKED);
  await event('kyc_approved', providerMerchantId);
  expect((await merchant.get('/business')).suspended).toBe(true);
  await runPast(startDate);
  expect(await charges()).toEqual([0, 0]);
  expect(await overdue()).toEqual([0, 0]);
  expect(await chargesOf(other)).toBe(1);

  await admin('unsuspend', id);
  await runPast(addDays(startDate, 7));
  expect(await charges()).toEqual([1, 1]);
});

test('a new bank account stops eNACH until Razorpay has it, while UPI goes on', async () => {
  const { merchant, startDate, charges, overdue } = await weeklyOnBothRails();
  const { id, providerMerchantId, enachMerchantId } = merchant.business;
  expect(await merchant.call('PUT', '/business', NEW_BANK)).toMatchObject(LOCKED);
  expect(await admin('unlock-bank', id)).toContain(enachMerchantId);
  await merchant.put('/business', NEW_BANK);
  await event('kyc_approved', providerMerchantId);
  await event('enach_approved', enachMerchantId);
  const third = { bankAccount: '11122233344' };
  expect(await merchant.call('PUT', '/business', third)).toMatchObject(LOCKED);
  expect(JSON.parse(await admin('businesses'))).toMatchObject({ id, enachAwaitsBank: true });

  await runPast(startDate);
  expect(await charges()).toEqual([1, 0]);
  // Unlike a suspension, this lets no due go.
  expect(await overdue()).toEqual([0, 2500_00]);

  await admin('activate', id, '--rail', 'enach');
  await runPast(addDays(startDate, 7));
  expect(await charges()).toEqual([2, 1]);
});

test('a transfer gives the new number everything, and the old one nothing', async () => {
  const leaver = await cluster.visitor().merchant({ enach: true });
  const customer = await leaver.addCustomer();
  const neighbour = await cluster.visitor().merchant();
  await expect(admin('transfer', leaver.mobile, neighbour.mobile)).rejects.toThrow('already owns');
  const { mobile } = await cluster.visitor().signIn();
  await admin('transfer', leaver.mobile, `+91 ${mobile}`);

  expect((await cluster.through(1, leaver).call('GET', '/customers')).status).toBe(401);
  const treasurer = await cluster.visitor().signIn(mobile);
  const expected = { ...leaver.business, ownerMobile: mobile, enachApplication: null };
  expect(await treasurer.get('/business')).toEqual(expected);
  expect(await treasurer.list('/customers')).toMatchObject([{ id: customer.id }]);
  const returning = await cluster.visitor().signIn(leaver.mobile);
  expect((await returning.call('GET', '/business')).status).toBe(404);
});

describe("others' tries at a number", () => {
  let turn = 0;

  /** The address is only a label, as the proxy in front would pass it on. */
  function person(mobile: string, host: number, phoneToken?: string) {
    const headers = { 'x-forwarded-for': `192.0.2.${host}` };
    const post = (path, body) =>
      cluster.visitor(turn++ % 2).call('POST', path, { mobile, phoneToken, ...body }, { headers });
    const ask = () => post('/auth/otp', {});
    const verify = (code) => post('/auth/verify', { code });
    return {
      ask,
      verify,
      async signIn() {
        const asked = await ask();
        return asked.status === 200 ? verify(asked.body.sandboxCode) : asked;
      },
      async keepGettingItWrong(rightCode?: string) {
        for (let round = 0; round < 7; round += 1) {
          const { sandboxCode = rightCode } = (await ask()).body;
          const wrong = sandboxCode === '000000' ? '000001' : '000000';
          await Promise.all(Array.from({ length: 6 }, () => verify(wrong)));
        }
      },
    };
  }

  test('one address neither bars a new phone nor spoils its code', async () => {
    const mobile = newMobile();
    const owner = person(mobile, 1);
    const { sandboxCode } = (await owner.ask()).body;
    await person(mobile, 2).keepGettingItWrong();
    expect((await owner.verify(sandboxCode)).status).toBe(200);
    expect((await person(mobile, 3).signIn()).status).toBe(200);
  });

  test('many addresses do not bar a known phone, and the operator can let a new one in', async () => {
    const mobile = newMobile();
    const { phoneToken } = (await person(mobile, 10).signIn()).body;
    const elsewhere = (await person(newMobile(), 10).signIn()).body.phoneToken;
    for (const host of [11, 12, 13]) await person(mobile, host).keepGettingItWrong();

    expect((await person(mobile, 11, phoneToken).signIn()).status).toBe(200);
    expect((await person(mobile, 14, elsewhere).signIn()).status).toBe(429);
    await admin('unlock-sign-in', mobile);
    expect((await person(mobile, 14).signIn()).status).toBe(200);
  });
});
