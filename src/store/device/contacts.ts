import type { ContactPayload } from '@capacitor-community/contacts';
import { Capacitor } from '@capacitor/core';
import { normaliseLine } from '../../../domain/normalise';

interface PickedContact {
  name: string;
  /** Empty when the contact has no Indian mobile, which leaves it to be typed. */
  mobile: string;
}

export const canPickContacts: boolean = Capacitor.isNativePlatform();

async function readContact({ name, phones = [] }: ContactPayload): Promise<PickedContact> {
  const { mobile } = await import('../../../domain/schemas/fields');
  // A landline with its area code can look like a mobile, so the contact's own labels come first.
  const likeliestFirst = [
    ...phones.filter((phone) => phone.type === 'mobile' && phone.isPrimary),
    ...phones.filter((phone) => phone.type === 'mobile'),
    ...phones,
  ];
  return {
    name: normaliseLine(name?.display ?? ''),
    mobile: likeliestFirst.map(({ number }) => mobile.safeParse(number).data).find(Boolean) ?? '',
  };
}

/** Answers null when the picker is closed without a choice, or cannot read the contact. */
export async function pickContact(): Promise<PickedContact | 'denied' | null> {
  if (!canPickContacts) return null;
  const finished = new AbortController();
  try {
    const { Contacts } = await import('@capacitor-community/contacts');
    const { contacts: permission } = await Contacts.requestPermissions();
    if (permission !== 'granted' && permission !== 'limited') return 'denied';

    // The plugin never answers when its picker is cancelled. A touch on the page shows it has gone.
    const cancelled = new Promise<null>((resolve) => {
      document.addEventListener('pointerdown', () => resolve(null), { signal: finished.signal });
    });
    const picking = Contacts.pickContact({ projection: { name: true, phones: true } });
    const picked = await Promise.race([picking, cancelled]);
    return picked && (await readContact(picked.contact));
  } catch {
    return null;
  } finally {
    finished.abort();
  }
}
