import { Children, type ReactNode } from 'react';
import { useAppStatus } from '../app-status';
import { Notice } from '../feedback/notice';
import { useTranslation } from '../wording/use-translation';

interface ActionBarProps {
  problem?: string | null;
  /** The provider's own words about the problem. */
  detail?: string;
  /** The screen has actions that are disabled offline. */
  writes?: boolean;
  children?: ReactNode;
}

/** A screen's main action, under the thumb, with whatever stands in its way. */
export function ActionBar({ problem, detail, writes = true, children }: ActionBarProps): ReactNode {
  const { t } = useTranslation();
  const { offline, checking } = useAppStatus();
  const blocked = writes && offline && !checking;
  if (!problem && !blocked && Children.toArray(children).length === 0) return null;
  return (
    <div className="action-bar">
      <div className="column">
        {problem && (
          <Notice tone="bad" detail={detail}>
            {problem}
          </Notice>
        )}
        {blocked && problem !== t('connection.needed') && (
          <p className="quiet centred">{t('connection.needed')}</p>
        )}
        {children}
      </div>
    </div>
  );
}
