import { alertCircle, checkmarkCircle, informationCircle } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Icon } from '../controls/icon';
import { useTranslation } from '../wording/use-translation';

export type Tone = 'neutral' | 'good' | 'waiting' | 'bad';

const ICONS: Record<Tone, string> = {
  neutral: informationCircle,
  good: checkmarkCircle,
  waiting: informationCircle,
  bad: alertCircle,
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  children?: ReactNode;
  /** A provider's own words, which only support can use. They are folded away. */
  detail?: string | null;
  /** A button under the text. */
  action?: ReactNode;
  /** A short button beside the text. */
  aside?: ReactNode;
}

export function Notice({
  tone = 'neutral',
  title,
  children,
  detail,
  action,
  aside,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className={`notice tone-${tone}`} role={tone === 'bad' ? 'alert' : 'status'}>
      <Icon icon={ICONS[tone]} />
      <div className="grow">
        {title && <strong>{title}</strong>}
        {children && <p>{children}</p>}
        {detail && (
          <details>
            <summary>{t('common.details')}</summary>
            <p>{detail}</p>
          </details>
        )}
        {action}
      </div>
      {aside}
    </div>
  );
}
