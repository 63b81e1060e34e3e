import { expect, test } from 'vitest';
import { businessRequest, customerRequest, feedbackRequest } from './requests';

const problems = (schema, input) =>
  schema
    .safeParse(input)
    .error?.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`) ?? [];

test.each([
  '9160912345',
  '+91 91609 12345',
  '09160912345',
  '919160912345',
  '91609-12345',
  '0091 9160912345',
  '(+91) 91609.12345',
  '+91 09160912345',
  '९१६०९१२३४५',
  '\u202a+91 91609 12345\u202c',
])('%j is the mobile 9160912345', (mobile) => {
  expect(customerRequest.parse({ name: 'Asha', mobile }).mobile).toBe('9160912345');
});

test.each(['12345', '5160912345', '91609123456', '+44 9160912345', '916091234a'])(
  '%j is no mobile',
  (mobile) => {
    expect(problems(customerRequest, { name: 'Asha', mobile })).toEqual(['mobile: invalid_mobile']);
  },
);

test('blank optional fields are null, and the rest is tidied', () => {
  const typed = { name: '  आशा \n देवी ', mobile: '9160912345', upiId: ' Asha@OKSBI ', email: ' ' };
  expect(customerRequest.parse(typed)).toEqual({
    name: 'आशा देवी',
    mobile: '9160912345',
    upiId: 'asha@oksbi',
    email: null,
    notes: null,
  });
});

test.each([
  ['\u202aAsha Verma\u202c', 'Asha Verma'],
  ['\u2068As\u00adha\u2069 \u200b Verma\u200d\ufeff', 'Asha Verma'],
  ['\u202eAsha', 'Asha'],
  ['लक्\u200dष्मी', 'लक्\u200dष्मी'],
])('the pasted name %j loses its invisible marks, but not the joiners of Hindi', (name, kept) => {
  const pasted = { name, mobile: '9160912345', notes: '\u200e', email: '\u200b' };
  expect(customerRequest.parse(pasted)).toMatchObject({ name: kept, notes: null, email: null });
});

test.each([
  [' ', 'required'],
  ['\u202a\u200d \u3164\u2800\u202c', 'required'],
  ['\u200b', 'required'],
  ['a\u0000b', 'invalid_characters'],
  ['a\ud800', 'invalid_characters'],
  ['a'.repeat(121), 'too_long'],
])('refuses the name %j', (name, code) => {
  expect(problems(customerRequest, { name, mobile: '9160912345' })).toEqual([`name: ${code}`]);
});

test('PAN, IFSC and account number are taken as people type them', () => {
  const typed = {
    name: 'Shop',
    category: 'grocery',
    pan: 'abcpe 1234 f',
    bankIfsc: ' hdfc0001234',
    bankAccount: '0012-3456 ७८९०',
  };
  expect(businessRequest.parse(typed)).toMatchObject({
    pan: 'ABCPE1234F',
    bankIfsc: 'HDFC0001234',
    bankAccount: '001234567890',
  });
});

test.each([
  ['   short    ', false],
  ['कि'.repeat(9), false],
  ['कि'.repeat(10), true],
  ['👨‍👩‍👧‍👦'.repeat(1000), true],
  ['a'.repeat(1001), false],
])('feedback is counted as a person sees it (%#)', (text, accepted) => {
  expect(problems(feedbackRequest, { category: 'issue', text })).toEqual(
    accepted ? [] : ['text: feedback_length'],
  );
});
