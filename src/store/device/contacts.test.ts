import { beforeEach, expect, test, vi } from 'vitest';
import { pickContact } from './contacts';

const Contacts = vi.hoisted(() => ({ requestPermissions: vi.fn(), pickContact: vi.fn() }));
vi.mock('@capacitor/core', () => ({ Capacitor: { isNativePlatform: () => true } }));
vi.mock('@capacitor-community/contacts', () => ({ Contacts }));
vi.stubGlobal('document', new EventTarget());

beforeEach(() => {
  vi.resetAllMocks();
  Contacts.requestPermissions.mockResolvedValue({ contacts: 'granted' });
});

const phone = (type, number, isPrimary = false) => ({ type, number, isPrimary });

test.each([
  [[phone('mobile', '+91 91609 12345')], '9160912345'],
  [[phone('work', '080 2345 6789'), phone('mobile', '091609-12345')], '9160912345'],
  [[phone('mobile', '9000000001'), phone('mobile', '९१६०९१२३४५', true)], '9160912345'],
  [[phone('mobile', '+1 650 555 0100'), phone('home', '9160912345')], '9160912345'],
  [[phone('home', '011 2345 6789'), phone('mobile', null)], ''],
  [undefined, ''],
])('the Indian mobile among %j is %j', async (phones, mobile) => {
  Contacts.pickContact.mockResolvedValue({ contact: { name: { display: ' रमेश  जी' }, phones } });
  expect(await pickContact()).toEqual({ name: 'रमेश जी', mobile });
});

test("iOS's limited access still picks, even a contact with no name", async () => {
  Contacts.requestPermissions.mockResolvedValue({ contacts: 'limited' });
  Contacts.pickContact.mockResolvedValue({ contact: { phones: [phone('mobile', '9160912345')] } });
  expect(await pickContact()).toEqual({ name: '', mobile: '9160912345' });
});

test.each(['denied', 'prompt-with-rationale'])('permission %s opens no picker', async (state) => {
  Contacts.requestPermissions.mockResolvedValue({ contacts: state });
  expect(await pickContact()).toBe('denied');
  expect(Contacts.pickContact).not.toHaveBeenCalled();
});

test('a cancelled picker, which never answers, ends at the next touch', async () => {
  Contacts.pickContact.mockReturnValue(new Promise(() => {}));
  const picking = pickContact();
  await vi.waitUntil(() => Contacts.pickContact.mock.calls.length);
  document.dispatchEvent(new Event('pointerdown'));
  expect(await picking).toBeNull();
});

test('a contact that cannot be read leaves manual entry', async () => {
  Contacts.pickContact.mockRejectedValue(new Error('Contact not found.'));
  expect(await pickContact()).toBeNull();
});
