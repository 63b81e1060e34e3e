import { expect, test } from 'vitest';
import { blankForm, customerFields, resumeForm } from './mandate-form';

const PRESETS = { purpose: 'emi_credit', frequency: 'monthly', totalDebits: '12' };
const ASHA = { id: 'asha', name: 'Asha', mobile: '9876543210', email: null };
const blank = blankForm(PRESETS, ASHA);
const newer = blankForm({ ...PRESETS, frequency: 'weekly' }, { ...ASHA, email: 'a@example.com' });

test("a kept form has its own terms, and its customer's newest details", () => {
  expect(resumeForm({ blank, form: { ...blank, amountPaise: '500' } }, newer)).toMatchObject({
    amountPaise: '500',
    frequency: 'monthly',
    email: 'a@example.com',
  });
});

test("a form that was changed to another customer takes none of the first one's details", () => {
  const form = { ...blank, ...customerFields({ ...ASHA, id: 'bina', name: 'Bina' }) };
  expect(resumeForm({ blank, form }, newer)).toEqual(form);
});

test('a kept Send again offers what is owed now, unless its length was typed', () => {
  const earlier = { ...blank, replacesMandateId: 'ended', totalDebits: '2' };
  const now = { ...earlier, totalDebits: '3' };
  const resumed = (typed) => resumeForm({ blank: earlier, form: { ...earlier, ...typed } }, now);
  expect(resumed({ label: 'Flat 4' })).toMatchObject({ label: 'Flat 4', totalDebits: '3' });
  expect(resumed({ totalDebits: '6' }).totalDebits).toBe('6');
});
