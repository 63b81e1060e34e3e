import { expect, test } from 'vitest';
import { addDays } from '../../../domain/calendar';
import { checkForm } from './check-form';
import { blankForm, draftForm, sendAgainForm } from './mandate-form';

const calendar = { today: '2027-01-05', noticeLeadHours: 24 };
const asha = { id: 'asha', name: 'Asha', mobile: '9160912345', email: null };
const presets = { purpose: 'loan', frequency: 'monthly', totalDebits: '12' };
const check = (typed) =>
  checkForm({ ...blankForm(presets, asha), amountPaise: '2500', ...typed }, calendar);

test('the presets and an amount are a whole mandate', () => {
  expect(check({ amountPaise: '159.20' }).checked.terms).toEqual({
    purpose: 'loan',
    amountPaise: 15920,
    maxAmountPaise: null,
    lastAmountPaise: null,
    amountType: 'fixed',
    frequency: 'monthly',
    rail: 'upi',
    startDate: '2027-01-07',
    endDate: null,
    totalDebits: 12,
    label: null,
    replacesMandateId: null,
    unpaidPaise: null,
    keepDues: false,
  });
});

test('one paisa above the UPI limit moves to eNACH, its later start and its email', () => {
  expect(check({ amountPaise: '1,00,000' }).checked.terms.rail).toBe('upi');
  expect(check({ amountPaise: '1,00,000.01' }).problems).toEqual({ email: 'required' });
  expect(check({ amountPaise: '1,00,000.01', email: ' A@Example.com' }).checked).toMatchObject({
    customer: { email: 'a@example.com' },
    terms: { rail: 'enach', startDate: '2027-01-12' },
  });
});

test.each([
  [{ amountPaise: '' }, { amountPaise: 'required' }],
  [{ amountPaise: '10.005' }, { amountPaise: 'invalid_amount' }],
  [{ amountPaise: '0.99' }, { amountPaise: 'amount_too_small' }],
  [{ amountPaise: '10,00,001', email: 'a@example.com' }, { amountPaise: 'amount_too_large' }],
  [{ totalDebits: '' }, { totalDebits: 'invalid_count' }],
  [{ totalDebits: '1.5' }, { totalDebits: 'invalid_count' }],
  [{ totalDebits: '-3' }, { totalDebits: 'invalid_count' }],
  [{ totalDebits: '731' }, { totalDebits: 'too_many_debits' }],
  [{ endsBy: 'date' }, { endDate: 'required' }],
  [{ endsBy: 'date', endDate: '2027-01-06' }, { endDate: 'end_before_start' }],
  [{ startDate: '2027-01-05' }, { startDate: 'start_too_early' }],
  [{ price: '14,99x' }, { price: 'invalid_amount' }],
  [{ downPayment: '500' }, { price: 'required' }],
  [{ price: '500', downPayment: 'half' }, { downPayment: 'invalid_amount' }],
  [{ price: '500', downPayment: '500' }, { downPayment: 'down_payment_too_large' }],
  [{ price: '11' }, { price: 'total_too_small' }],
  [{ price: '500', totalDebits: '' }, { totalDebits: 'invalid_count' }],
  [{ price: '500', endsBy: 'date' }, { endDate: 'required' }],
  [{ price: '500', endsBy: 'date', endDate: '2026-01-06' }, { endDate: 'end_before_start' }],
  [{ maxAmountPaise: '2499.99' }, { maxAmountPaise: 'maximum_below_amount' }],
  [{ maxAmountPaise: 'lots' }, { maxAmountPaise: 'invalid_amount' }],
  [{ maxAmountPaise: '1,00,001' }, { email: 'required' }],
  [{ customerId: '' }, { customerId: 'required' }],
  [{ customerId: '', isNewCustomer: true, mobile: '12345' }, { mobile: 'invalid_mobile' }],
])('%j is refused with %j', (typed, problems) => {
  expect(check(typed)).toEqual({ checked: null, problems });
});

test('only the way of ending that is on screen is sent', () => {
  const both = { totalDebits: '१२', endDate: '2027-06-30' };
  expect(check(both).checked.terms).toMatchObject({ totalDebits: 12, endDate: null });
  expect(check({ ...both, endsBy: 'date' }).checked.terms).toMatchObject({
    totalDebits: null,
    endDate: '2027-06-30',
  });
  expect(check({ ...both, frequency: 'one_time' }).checked.terms).toMatchObject({
    totalDebits: null,
    endDate: null,
  });
});

test('Send again starts from the terms and the date that the server proposes', () => {
  const terms = {
    purpose: 'loan',
    label: 'Flat 4',
    amountType: 'fixed',
    amountPaise: 15920,
    lastAmountPaise: 100,
    maxAmountPaise: 20000,
    frequency: 'weekly',
    rail: 'upi',
    startDate: addDays(calendar.today, 20),
    totalDebits: 3,
    replacesMandateId: 'old',
  };
  const form = sendAgainForm({ ...terms, customerId: asha.id, owedPaise: 47760 }, asha);
  expect(checkForm(form, calendar).checked.terms).toMatchObject(terms);
});

test.each([
  [{ price: '14,999', totalDebits: '7' }, 2143_00, 2141_00],
  [{ price: '17,999', downPayment: '3000', totalDebits: '7' }, 2143_00, 2141_00],
  [{ price: '14999', endsBy: 'date', endDate: '2027-07-20' }, 2143_00, 2141_00],
  [{ price: '12,00,000', downPayment: '0' }, 1_00_000_00, null],
  [{ price: '999.50', frequency: 'one_time' }, 999_50, null],
])('%j is split into %i and a last of %s', (typed, amountPaise, lastAmountPaise) => {
  expect(check(typed).checked.terms).toMatchObject({ amountPaise, lastAmountPaise, rail: 'upi' });
});

test('a variable mandate is sent without the terms that its form hides', () => {
  const hidden = { price: '9', downPayment: '99', maxAmountPaise: '5,00,000', keepDues: true };
  expect(check({ ...hidden, amountType: 'variable_max' }).checked.terms).toMatchObject({
    amountPaise: 2500_00,
    maxAmountPaise: null,
    keepDues: false,
    rail: 'upi',
  });
});

test('an edited draft keeps every term, and another count splits its total anew', () => {
  const terms = {
    ...check({ frequency: 'quarterly', totalDebits: '3' }).checked.terms,
    lastAmountPaise: 1000_00,
    maxAmountPaise: 5000_00,
    keepDues: true,
  };
  const form = draftForm({ ...terms, periodCount: 3 }, asha, calendar);
  expect(checkForm(form, calendar).checked.terms).toEqual(terms);
  expect(checkForm({ ...form, totalDebits: '4' }, calendar).checked.terms).toMatchObject({
    amountPaise: 1500_00,
    lastAmountPaise: null,
  });
});
