import { afterEach, describe, expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/calendar';
import { purgeExpired } from '../../server/actions/accounts/purge-expired';
import { Client } from '../support/client';
import { dumpDatabase } from '../support/dump';
import { newMobile } from '../support/samples';
import { serverForFile } from '../support/shared-server';

const server = await serverForFile({
  env: { MODE: 'sandbox', TRUST_PROXY: 'loopback', SIGN_IN_SENDS_PER_ADDRESS: '8' },
});
const { db, providers } = server.context;

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

let lastAddress = 0;
const newAddress = () => `198.51.100.${(lastAddress += 1)}`;

/** One person, behind an address of their own as the proxy reports it. */
function visitor(mobile = newMobile(), address = newAddress()) {
  const options = { headers: { 'x-forwarded-for': address } };
  const ask = () => server.call('POST', '/auth/otp', { mobile }, options);
  const verify = (code: string) => server.call('POST', '/auth/verify', { mobile, code }, options);
  const code = async (): Promise<string> => (await ask()).body.sandboxCode;
  const signIn = async () => new Client(server.url, (await verify(await code())).body.token);
  return { ask, verify, code, signIn };
}

const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const times = <T>(count: number, make: () => Promise<T>) =>
  Promise.all(Array.from({ length: count }, make));
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;
const WRONG = { status: 422, body: { code: 'wrong_code', field: 'code' } };

function letRealTimePass(ms: number) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms, shouldAdvanceTime: true });
}

describe('codes', () => {
  test('the first sign-in is new, and the next is not, however the number is typed', async () => {
    const first = visitor('9812345670');
    const code = await first.code();
    expect(code).toMatch(/^\d{6}$/);
    expect((await first.verify(code)).body).toMatchObject({
      token: expect.any(String),
      isNew: true,
    });
    const again = visitor('+91 ९८१२३-45670');
    const spaced = (await again.code()).replace(/^.../, '$& ');
    expect((await again.verify(spaced)).body.isNew).toBe(false);
  });

  test('a bad number is refused by its field', async () => {
    const refused = { status: 422, body: { code: 'invalid_mobile', field: 'mobile' } };
    expect(await visitor('12345').ask()).toMatchObject(refused);
  });

  test('a code works once, also when sent four times at once', async () => {
    const person = visitor();
    const code = await person.code();
    expect(countOf(await times(4, () => person.verify(code)), 200)).toBe(1);
    expect(await person.verify(code)).toMatchObject(WRONG);
  });

  test('a code works only for its own number, and only until the next is sent', async () => {
    const [person, other] = [visitor(), visitor()];
    const old = await person.code();
    expect(await other.verify(old)).toMatchObject(WRONG);
    let fresh = await person.code();
    while (fresh === old) fresh = await person.code();
    expect(await person.verify(old)).toMatchObject(WRONG);
    expect((await person.verify(fresh)).status).toBe(200);
  });

  test('a code dies after ten minutes', async () => {
    const [prompt, late] = [visitor(), visitor()];
    const codes = [await prompt.code(), await late.code()];
    letRealTimePass(9 * MINUTE_MS);
    expect((await prompt.verify(codes[0])).status).toBe(200);
    letRealTimePass(MINUTE_MS);
    expect(await late.verify(codes[1])).toMatchObject(WRONG);
  });

  test('neither a code nor a token is stored', async () => {
    const mobile = newMobile();
    const { token } = await visitor().signIn();
    const code = await visitor(mobile).code();
    const dump = await dumpDatabase(db);
    expect(dump).toMatch(new RegExp(`sign_in_codes \\(${mobile},[0-9a-f]{64},`));
    expect(dump).not.toContain(`,${code},`);
    expect(dump).not.toContain(token);
  });

  test.each([
    ['never_sent', 'sms_unavailable'],
    ['unknown', 'sms_unavailable'],
    ['refused', 'sms_refused'],
  ])(
    'an SMS that is %s gives %s, spends no send and keeps the earlier code',
    async (kind, problem) => {
      const person = visitor();
      const code = await person.code();
      const down = vi.spyOn(providers, 'sendSignInCode');
      down.mockResolvedValue({ kind, detail: 'Down' });
      const body = {
        code: problem,
        message: expect.stringContaining('SMS'),
        providerReason: 'Down',
      };
      for (let tries = 0; tries < 5; tries += 1) {
        expect(await person.ask()).toMatchObject({ status: 502, body });
      }
      down.mockRestore();
      expect((await person.verify(code)).status).toBe(200);
      expect((await person.ask()).status).toBe(200);
    },
  );

  test('a code works from another address, as when a phone changes network', async () => {
    const mobile = newMobile();
    expect((await visitor(mobile).verify(await visitor(mobile).code())).status).toBe(200);
  });
});

describe('limits', () => {
  test('a code takes five tries, however many come at once', async () => {
    const person = visitor();
    const code = await person.code();
    const answers = await times(20, () => person.verify(otherThan(code)));
    expect([countOf(answers, 422), countOf(answers, 429)]).toEqual([5, 15]);
    const spent = await person.verify(code);
    expect(spent).toMatchObject({ status: 429, body: { code: 'code_spent' } });
    expect(spent.headers.has('retry-after')).toBe(false);
    expect((await person.verify(await person.code())).status).toBe(200);
  });

  test('fresh codes do not reset the twenty wrong tries that a number has in a day', async () => {
    const mobile = newMobile();
    for (let round = 0; round < 4; round += 1) {
      const person = visitor(mobile);
      const code = await person.code();
      expect(countOf(await times(5, () => person.verify(otherThan(code))), 422)).toBe(5);
    }
    const person = visitor(mobile);
    expect((await person.verify(await person.code())).status).toBe(429);
    letRealTimePass(DAY_MS);
    expect((await person.verify(await person.code())).status).toBe(200);
  });

  test('a number gets ten codes an hour, from however many addresses', async () => {
    const mobile = newMobile();
    const answers = await times(12, () => visitor(mobile).ask());
    expect([countOf(answers, 200), countOf(answers, 429)]).toEqual([10, 2]);
    const refused = await visitor(mobile).ask();
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3000);
    expect(String(refused.body.retryAfterSeconds)).toBe(refused.headers.get('retry-after'));
    letRealTimePass(HOUR_MS);
    expect((await visitor(mobile).ask()).status).toBe(200);
  });

  test('one address has ten wrong tries a day, and is told that wait before any other', async () => {
    const person = visitor();
    let code;
    for (let round = 0; round < 2; round += 1) {
      code = await person.code();
      expect(countOf(await times(8, () => person.verify(otherThan(code))), 422)).toBe(5);
    }
    const { body } = await person.verify(code);
    expect(body.retryAfterSeconds).toBeGreaterThan(23 * 3600);
  });

  test('an address has its own limits on sends and tries', async () => {
    const address = newAddress();
    const anyNumber = () => visitor(newMobile(), address);
    expect(countOf(await times(12, () => anyNumber().ask()), 200)).toBe(8);
    expect(countOf(await times(45, () => anyNumber().verify('123456')), 429)).toBe(5);
    expect((await visitor().ask()).status).toBe(200);
  });

  test('an IPv6 network is one address, and only the hop that the proxy saw counts', async () => {
    let host = 0;
    const ask = () => visitor(newMobile(), `${newAddress()}, 2001:db8::${(host += 1)}`).ask();
    expect(countOf(await times(12, ask), 200)).toBe(8);
  });
});

describe('sessions', () => {
  // Without a business, a live session is told that there is none.
  const isLive = async (client: Client) => (await client.call('GET', '/business')).status === 404;

  test('sign-out ends that session only', async () => {
    const person = visitor();
    const [phone, tablet] = [await person.signIn(), await person.signIn()];
    await phone.post('/auth/sign-out');
    expect((await phone.call('GET', '/business')).status).toBe(401);
    expect(await isLive(tablet)).toBe(true);
  });

  test("a session lasts thirty real days, whatever the sandbox's clock does", async () => {
    const phone = await visitor().signIn();
    await server.moveTo('2042-01-01');
    letRealTimePass(29 * DAY_MS);
    expect(await isLive(phone)).toBe(true);
    letRealTimePass(DAY_MS);
    expect(await isLive(phone)).toBe(false);
  });

  test('the purge removes what has expired, and nothing else', async () => {
    const phone = await visitor().signIn();
    await phone.call('POST', '/business', {}, { key: 'k' });
    await visitor().code();
    const kinds = async () => {
      await purgeExpired(db);
      const found = (await dumpDatabase(db)).match(
        /^(sessions|sign_in_codes|try_counts|idem\w+)/gm,
      );
      return [...new Set(found)].toSorted();
    };
    expect(await kinds()).toEqual(['idempotency_keys', 'sessions', 'sign_in_codes', 'try_counts']);
    letRealTimePass(4 * DAY_MS);
    expect(await kinds()).toEqual(['sessions']);
    letRealTimePass(30 * DAY_MS);
    expect(await kinds()).toEqual([]);
  });
});
