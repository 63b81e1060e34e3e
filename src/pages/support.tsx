import { callOutline, chatbubbleEllipsesOutline, mailOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Button } from '../components/controls/button';
import { Icon } from '../components/controls/icon';
import { useTranslation } from '../components/wording/use-translation';
import { paths } from '../store/navigation/paths';
import { useNavigation } from '../store/navigation/use-navigation';
import { useConfig } from '../store/records/config';

/** The phone number and email address that the operator has set, if any. They need no sign-in. */
export function SupportLinks({ lead }: { lead?: string }): ReactNode {
  const { t } = useTranslation();
  const { phone, email } = useConfig().data?.support ?? {};
  if (!phone && !email) return null;
  return (
    <>
      {lead && <p className="quiet">{lead}</p>}
      {phone && (
        <a className="button tonal" href={`tel:${phone.replace(/[ -]/g, '')}`}>
          <Icon icon={callOutline} />
          <span>{t('support.call', { phone })}</span>
        </a>
      )}
      {email && (
        <a className="button tonal" href={`mailto:${email}`}>
          <Icon icon={mailOutline} />
          <span>{email}</span>
        </a>
      )}
    </>
  );
}

/** Goes wherever the app sends a merchant to support. Feedback reaches every operator. */
export function SupportWays(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  return (
    <>
      <Button look="tonal" icon={chatbubbleEllipsesOutline} onClick={() => open(paths.feedback)}>
        {t('support.write')}
      </Button>
      <SupportLinks />
    </>
  );
}
