import { readFileSync } from 'node:fs';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { TEMPLATES } from '../../sandbox/sms-templates';
import { newId } from './fixtures';
import { startRig, valueOf } from './rig';

let rig;
beforeEach(async () => {
  rig = await startRig('enach');
});
afterEach(() => rig.close());

const linkToken = newId();
const message = (changes) => ({
  kind: 'approve',
  mobile: '9123456789',
  language: 'en',
  businessName: 'Asha Stores',
  linkToken,
  ...changes,
});
const sent = async () => (await rig.control.ledger()).messages;

test("the sign-in code goes in MSG91's current request, and stays out of the ledger", async () => {
  valueOf(await rig.providers.sendSignInCode('9123456789', '012345'));
  const { url, body } = rig.exchanges[0].request;
  expect(url).toMatch(/\/api\/v5\/flow$/);
  expect(JSON.parse(body)).toEqual({
    template_id: rig.env.MSG91_CODE_TEMPLATE,
    short_url: '0',
    recipients: [{ mobiles: '919123456789', code: '012345' }],
  });
  expect(await sent()).toEqual([]);
});

const amountPaise = 1_50_000_50;
test.each([
  [{ kind: 'approve' }, ['approve'], ['मंज़ूर']],
  [{ kind: 'failed', amountPaise }, ['Rs 1,50,000.50', 'failed'], ['₹1,50,000.50', 'नहीं हो सका']],
  [
    { kind: 'failed_retry', amountPaise, retryDate: '2027-03-05' },
    ['05-03-2027'],
    ['05-03-2027 को'],
  ],
  [{ kind: 'reminder', amountPaise }, ['Rs 1,50,000.50 is overdue'], ['₹1,50,000.50 बकाया']],
])('the message %j reads in both languages, and ends in the link', async (changes, en, hi) => {
  for (const [language, parts] of Object.entries({ en, hi })) {
    valueOf(await rig.providers.sendMessage(message({ ...changes, language })));
    const { to, text } = (await sent()).at(-1);
    expect(to).toBe('9123456789');
    for (const part of ['Asha Stores', ...parts]) expect(text).toContain(part);
    expect(text).toMatch(new RegExp(` http://[\\d.:]+/a\\?${linkToken}$`));
  }
});

test("a business's name cannot add a link or a variable, or outgrow its own", async () => {
  const businessName = `pay.example.com/x ##token## ${'long '.repeat(20)}`;
  valueOf(await rig.providers.sendMessage(message({ businessName })));
  expect((await sent())[0].text).toMatch(/^pay example com x token long l asks/);
});

test.each([
  ['refuse', 'refused', 0],
  ['unreachable', 'never_sent', 0],
  ['drop_reply', 'unknown', 1],
])('a message while messages are set to %s is %s', async (messages, kind, count) => {
  await rig.control.setBehaviour({ messages });
  expect((await rig.providers.sendMessage(message())).kind).toBe(kind);
  expect(await sent()).toHaveLength(count);
});

test('without their templates there are no messages', () => {
  const names = Object.keys(rig.env).filter((name) => /APPROVE|FAILED|RETRY|REMINDER/.test(name));
  const unset = Object.fromEntries(names.map((name) => [name, '']));
  expect(rig.providersWith(unset).sendMessage).toBeNull();
});

test('a notice to two numbers is one notice', async () => {
  const mobiles = ['9123456789', '9876501234'];
  await rig.notified(await rig.approved(), { mobiles });
  expect((await sent()).map(({ to }) => to)).toEqual(mobiles);
  expect((await rig.control.ledger()).notices).toHaveLength(1);
});

test('the manual gives the operator the templates that are tested here', () => {
  const manual = readFileSync('docs/providers.md', 'utf8');
  for (const template of TEMPLATES.values()) expect(manual).toContain(template);
});
