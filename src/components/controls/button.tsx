import { IonSpinner } from '@ionic/react';
import { callOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useAppStatus } from '../app-status';
import { useTranslation } from '../wording/use-translation';
import { Icon } from './icon';

interface ButtonProps {
  children: ReactNode;
  onClick?: () => void;
  look?: 'main' | 'tonal' | 'plain' | 'danger';
  icon?: string;
  /** The id of the form that it submits. */
  submits?: string;
  /** It changes something on the server, so it is disabled offline. */
  writes?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { children, onClick, look = 'main', icon, submits, writes, busy, disabled } = props;
  const { t } = useTranslation();
  const { offline, checking } = useAppStatus();
  return (
    <button
      type={submits ? 'submit' : 'button'}
      form={submits}
      className={`button ${look}`}
      disabled={!busy && (disabled || (writes && offline))}
      // Not `disabled`, which would drop the keyboard's focus. A task ignores a second tap.
      aria-disabled={busy || undefined}
      onClick={onClick}
    >
      {busy ? <IonSpinner name="crescent" aria-hidden="true" /> : icon && <Icon icon={icon} />}
      <span>{busy && checking ? t('connection.checking') : children}</span>
    </button>
  );
}

interface IconButtonProps {
  label: string;
  icon: string;
  onClick: () => void;
  disabled?: boolean;
}

export function IconButton({ label, icon, onClick, disabled }: IconButtonProps): ReactNode {
  return (
    <button type="button" className="icon-button" aria-label={label} {...{ onClick, disabled }}>
      <Icon icon={icon} />
    </button>
  );
}

export function CallLink({ mobile, iconOnly }: { mobile: string; iconOnly?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <a
      className={iconOnly ? 'icon-button' : 'button tonal'}
      href={`tel:+91${mobile}`}
      aria-label={t('common.call')}
    >
      <Icon icon={callOutline} />
      {!iconOnly && <span>{t('common.call')}</span>}
    </a>
  );
}
