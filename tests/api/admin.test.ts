import { afterEach, expect, test, vi } from 'vitest';
import { runJob } from '../../server/admin/admin';
import { BUSINESS } from '../support/samples';
import { serverForFile } from '../support/shared-server';

const server = await serverForFile();
const upi = server.context.providers.rails.upi!;

afterEach(() => vi.restoreAllMocks());

const admin = async (...args: string[]) => runJob(args, (job) => job(server.context));
const rows = async (...args: string[]) => (await admin(...args)).map((line) => JSON.parse(line));

test('a business is linked to an account made by hand, and can then collect', async () => {
  // The sandbox opens an account that no business here holds.
  const opened = await upi.onboard!(
    { ...BUSINESS, businessId: 'byHand', mobile: '9876543210' },
    { saved: {}, save: async () => {} },
  );
  await server.event('kyc_approved', opened.value);
  const owner = await server.signIn();
  const { id } = await owner.post('/business', BUSINESS);
  expect(await rows('businesses')).toMatchObject([
    { id, mobile: owner.mobile, status: 'kyc_pending' },
  ]);

  expect(await admin('link', `+91 ${owner.mobile}`, opened.value)).toEqual([
    `Sharma Electronics (${id}) is active on upi.`,
  ]);
  expect((await owner.get('/business')).providerMerchantId).toBe(opened.value);
  expect((await owner.activeMandate()).status).toBe('active');
  expect(await rows('businesses')).toEqual([]);
  expect(await rows('businesses', '--all')).toHaveLength(1);

  const other = await server.merchant();
  await expect(admin('link', other.business.id, opened.value)).rejects.toThrow(`business ${id}`);
});

test('eNACH is activated only with an account, and leaves UPI as it was', async () => {
  const merchant = await server.merchant();
  const { id } = merchant.business;
  await expect(admin('activate', id, '--rail', 'enach')).rejects.toThrow('no eNACH account');
  await admin('link', id, 'acc_ByHand', '--rail', 'enach');
  const linked = { ...merchant.business, enachMerchantId: 'acc_ByHand', enachStatus: 'active' };
  expect(await merchant.get('/business')).toEqual(linked);
});

test("a rejection lets the owner change the bank account, and an older verdict doesn't undo it", async () => {
  const merchant = await server.merchant();
  const { id, providerMerchantId } = merchant.business;
  await admin('reject', id, '--reason', 'Enter your new account');
  await server.event('kyc_approved', providerMerchantId, { at: '2040-01-01' });
  expect((await merchant.get('/business')).rejectionReason).toBe('Enter your new account');
  await merchant.put('/business', { bankAccount: '30987654321' });
  await admin('activate', id);
  expect(await merchant.get('/business')).toMatchObject({
    status: 'active',
    bankAccountMasked: 'XXXXXXX4321',
  });
});

test('an unresolved debit is listed as a case, and settled with its result', async () => {
  await server.moveTo('2040-06-01');
  const merchant = await server.merchant();
  const { id: mandateId } = await merchant.activeMandate();
  vi.spyOn(server.context.providers.inBackground.rails.upi, 'charge').mockResolvedValue({
    kind: 'unknown',
    detail: 'Timed out',
  });
  await server.moveTo('2040-06-06');
  const unresolved = async (...options) =>
    (await rows('cases', ...options)).filter((row) => row.mandateId === mandateId);
  const [raised] = await unresolved();
  expect(raised).toMatchObject({ kind: 'unresolved_debit', amountPaise: 2500_00, rail: 'upi' });

  const settle = ['settle', String(raised.id), '--note', 'Seen in the report'];
  await expect(admin(...settle)).rejects.toThrow('needs a result');
  await admin(...settle, '--result', 'succeeded');
  expect((await merchant.get(`/debits/${raised.debitId}`)).status).toBe('succeeded');
  expect(await unresolved()).toEqual([]);
  expect(await unresolved('--all')).toMatchObject([{ settlement: 'Seen in the report' }]);
});

test('feedback is read newest first, with whom to call', async () => {
  const merchant = await server.merchant();
  await merchant.post('/feedback', { category: 'issue', text: 'An earlier thought' });
  await server.moveTo('2040-07-01');
  await merchant.post('/feedback', { category: 'suggestion', text: 'तमिल भी जोड़ें\nधन्यवाद' });
  expect(await rows('feedback', '--limit', '1')).toMatchObject([
    { text: 'तमिल भी जोड़ें\nधन्यवाद', mobile: merchant.mobile, name: BUSINESS.name },
  ]);
});

test.each([
  ['activate nobody', 'No business has the id or mobile nobody'],
  ['activate x --rail cards', '--rail must be upi or enach'],
  ['activate x enach', '"enach" was not expected'],
  ['check repair', '"repair" was not expected'],
  ['transfer x', '<mobile> is needed'],
  ['transfer x 12345', '<mobile> must be 10 digits'],
  ['suspend nobody', 'No business has the id or mobile nobody'],
  ['link x', '<account> is needed'],
  ['settle 1', '--note is needed'],
  ['settle one --note x', '<case> must be a number'],
  ['settle 999 --note x', 'Not found'],
])('admin %s says what is wrong', async (line, message) => {
  await expect(admin(...line.split(' '))).rejects.toThrow(message);
});
