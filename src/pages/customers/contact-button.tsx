import { personCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/button';
import { useTranslation } from '../../components/wording/use-translation';
import { canPickContacts, pickContact } from '../../store/device/contacts';
import { showToast } from '../overlays';

interface Props {
  onPick: (contact: { name: string; mobile: string }) => void;
}

/** Never busy: the picker may not answer, and the fields can always be typed. */
export function ContactButton({ onPick }: Props): ReactNode {
  const { t } = useTranslation();
  if (!canPickContacts) return null;

  async function pick(): Promise<void> {
    const contact = await pickContact();
    if (contact === 'denied') showToast(t('customers.contactsDenied'));
    else if (contact) onPick(contact);
  }

  return (
    <Button look="tonal" icon={personCircleOutline} onClick={pick}>
      {t('customers.fromContacts')}
    </Button>
  );
}
