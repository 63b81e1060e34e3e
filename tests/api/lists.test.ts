import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { idsOf, pagesOf } from './reading';

let server, merchant, stranger;
let later, sooner, weekly, draft, cancelled, removedDebits;

beforeAll(async () => {
  server = await startTestServer();
  [merchant, stranger] = [await server.merchant(), await server.merchant()];
  const customer = async (name) => (await merchant.addCustomer({ name })).id;
  later = await merchant.activeMandate({
    customerId: await customer('zoya'),
    startDate: '2040-01-20',
    purpose: 'loan',
  });
  sooner = await merchant.activeMandate({ customerId: await customer('Bela') });
  weekly = await merchant.activeMandate({
    customerId: later.customerId,
    frequency: 'weekly',
    startDate: '2040-01-08',
    amountPaise: 100_50,
  });
  cancelled = await merchant.activeMandate({ customerId: await customer('amit') });
  removedDebits = await merchant.debitsOf(cancelled.id);
  await merchant.post(`/mandates/${cancelled.id}/cancel`);
  draft = await merchant.draftMandate({ customerId: await customer('Amit') });
  await customer('अमित');
});
afterAll(() => server.close());

const lists = () => [
  '/customers',
  '/customers?sort=recent',
  '/customers?sort=overdue',
  `/customers/${cancelled.customerId}/dues`,
  '/mandates',
  '/debits',
  '/debits?status=scheduled',
  '/debits/upcoming',
  `/mandates/${weekly.id}/debits`,
  `/mandates/${weekly.id}/timeline`,
];

describe('order and filters', () => {
  test('customers come by name in any letter case, with their active mandates', async () => {
    const customers = await merchant.list('/customers');
    expect(customers.map((row) => [row.name.toLowerCase(), row.activeMandates])).toEqual([
      ['amit', 0],
      ['amit', 0],
      ['bela', 1],
      ['zoya', 2],
      ['अमित', 0],
    ]);
  });

  test('recent customers are those last added or given a mandate', async () => {
    const names = (await merchant.list('/customers?sort=recent')).map(({ name }) => name);
    expect(names).toEqual(['अमित', 'Amit', 'amit', 'zoya', 'Bela']);
  });

  test('mandates come by next debit date, then those without one, newest first', async () => {
    expect(idsOf(await merchant.list('/mandates'))).toEqual(
      idsOf([sooner, weekly, later, draft, cancelled]),
    );
  });

  test('mandate filters combine', async () => {
    const found = async (query) => idsOf(await merchant.list(`/mandates?${query}`));
    expect(await found('status=revoked')).toEqual([cancelled.id]);
    expect(await found('purpose=loan')).toEqual([later.id]);
    expect(await found(`customerId=${later.customerId}`)).toEqual([weekly.id, later.id]);
    expect(await found('status=active&purpose=emi_credit&q=zoya')).toEqual([weekly.id]);
  });

  test('debits come newest first, and both ends of a range count', async () => {
    const debits = await merchant.list('/debits?from=2040-01-08&to=2040-01-20');
    expect(debits.map(({ scheduledDate }) => scheduledDate)).toEqual([
      '2040-01-20',
      '2040-01-15',
      '2040-01-08',
    ]);
    expect(await merchant.list('/debits?status=failed')).toEqual([]);
  });

  test('upcoming debits reach to the seventh day, and Home adds them up by day', async () => {
    const home = await merchant.get('/dashboard');
    expect(home.upcoming.map(({ mandateId }) => mandateId)).toEqual([sooner.id, weekly.id]);
    expect(home.upcomingDays).toHaveLength(7);
    expect(home.upcomingDays.filter(({ debits }) => debits > 0)).toEqual([
      { date: '2040-01-05', amountPaise: 2500_00, debits: 1 },
      { date: '2040-01-08', amountPaise: 100_50, debits: 1 },
    ]);
    expect(home).toMatchObject({ activeMandates: 3, hasMandates: true, upcomingCursor: null });
  });

  test('a debit that an ending removed leaves the schedule, and stays among its customer’s dues', async () => {
    const dues = await merchant.list(`/customers/${cancelled.customerId}/dues`);
    expect(idsOf(dues)).toEqual(idsOf(removedDebits));
    expect(dues[0]).toMatchObject({
      status: 'removed',
      standing: 'uncollected',
      canMarkPaid: true,
    });
    expect(await merchant.debitsOf(cancelled.id)).toEqual([]);
    expect(await merchant.list('/debits')).toHaveLength(9);
    const timeline = await merchant.list(`/mandates/${cancelled.id}/timeline`);
    expect(timeline.map(({ cause }) => cause)).toEqual([
      'cancelled_by_merchant',
      'approved',
      'sent',
      'created',
    ]);
  });
});

describe('paging', () => {
  test('pages of any size add up to the whole list, with no empty last page', async () => {
    for (const path of lists()) {
      const whole = await merchant.list(path);
      expect(whole.length, path).toBeGreaterThan(1);
      for (const limit of [1, 2, whole.length]) {
        const pages = await pagesOf(merchant, path, limit);
        expect(pages.flat(), path).toEqual(whole);
        expect(pages, path).toHaveLength(Math.ceil(whole.length / limit));
      }
    }
  });

  test('rows added or deleted before the cursor neither repeat nor hide a row', async () => {
    const own = await server.merchant();
    const [first] = await Promise.all(['B', 'C', 'D'].map((name) => own.addCustomer({ name })));
    const { nextCursor } = await own.get('/customers?limit=1');
    await own.delete(`/customers/${first.id}`);
    await own.addCustomer({ name: 'A' });
    await own.addCustomer({ name: 'AA' });
    const { items } = await own.get(`/customers?cursor=${nextCursor}`);
    expect(items.map(({ name }) => name)).toEqual(['C', 'D']);
  });

  test('the longest Hindi name still fits in a cursor', async () => {
    const own = await server.merchant();
    for (const letter of 'कख') await own.addCustomer({ name: letter.repeat(120) });
    expect(await pagesOf(own, '/customers', 1)).toHaveLength(2);
  });

  test('a cursor that is not ours is refused by name', async () => {
    const cursors = [
      null,
      {},
      [],
      [1.5],
      [1e30],
      ['\0', '\0'],
      ['2040-02-30', '\0'],
      ['0000-01-01', 0, 'a'],
      ['2040-01-01', '1', 'a'],
      ['debits', '0000-01-01', 'a'],
      ['links', '2040-01-01T25:00:00.000Z', 'a'],
      ['nowhere', '2040-01-01', 'a'],
    ].map((keys) => Buffer.from(JSON.stringify(keys)).toString('base64url'));

    for (const path of [...lists(), '/attention']) {
      for (const cursor of ['nonsense', '!', ...cursors]) {
        const url = `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`;
        expect(await merchant.call('GET', url), url).toMatchObject({
          status: 422,
          body: { code: 'invalid_cursor', field: 'cursor' },
        });
      }
    }
  });
});

test("another business sees none of them, even with this one's ids", async () => {
  const filtered = [`/mandates?customerId=${later.customerId}`, '/mandates?q=zoya', '/attention'];
  for (const path of [...lists(), ...filtered, '/customers?q=zoya']) {
    const answer = await stranger.call('GET', path);
    const namesRecord = path.includes(weekly.id) || path.includes(cancelled.customerId);
    const expected = namesRecord ? 'not_found' : [];
    expect(answer.body.code ?? answer.body.items, path).toEqual(expected);
  }
  expect(await stranger.get('/dashboard')).toMatchObject({ activeMandates: 0, hasMandates: false });
});
