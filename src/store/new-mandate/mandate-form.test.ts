import { expect, test } from 'vitest';
import { addDays } from '../../../domain/calendar';
import { blankForm, checkForm, sendAgainForm } from './mandate-form';

const calendar = { today: '2027-01-05', noticeLeadHours: 24 };
const asha = { id: 'asha', name: 'Asha', mobile: '9160912345', email: null };
const presets = { purpose: 'loan', frequency: 'monthly', totalDebits: '12' };
const check = (typed) =>
  checkForm({ ...blankForm(presets, asha), amountPaise: '2500', ...typed }, calendar);

test('the presets and an amount are a whole mandate', () => {
  expect(check({ amountPaise: '159.20' }).checked.terms).toEqual({
    purpose: 'loan',
    amountPaise: 15920,
    amountType: 'fixed',
    frequency: 'monthly',
    rail: 'upi',
    startDate: '2027-01-07',
    endDate: null,
    totalDebits: 12,
    label: null,
    replacesMandateId: null,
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
    frequency: 'weekly',
    rail: 'upi',
    startDate: addDays(calendar.today, 20),
    totalDebits: 3,
    replacesMandateId: 'old',
  };
  const form = sendAgainForm({ ...terms, customerId: asha.id, owedPaise: 47760 }, asha);
  expect(checkForm(form, calendar).checked.terms).toMatchObject(terms);
});
