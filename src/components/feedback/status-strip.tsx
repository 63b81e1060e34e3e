import { cloudOfflineOutline, flaskOutline, syncOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useAppStatus } from '../app-status';
import { Icon } from '../controls/icon';
import { useDates } from '../wording/dates';
import { useTranslation } from '../wording/use-translation';

interface StatusStripProps {
  sandbox: boolean;
  /** Given once there is a business to play with. */
  onOpenSandbox?: () => void;
  dataReadAt: number | null;
}

/** Above every screen: that no real money moves, and that the server cannot be reached. */
export function StatusStrip({ sandbox, onOpenSandbox, dataReadAt }: StatusStripProps): ReactNode {
  const { t } = useTranslation();
  const { offline, checking } = useAppStatus();
  const dates = useDates();
  const mark = (
    <span className="strip-line">
      <Icon icon={flaskOutline} />
      <span className="grow">{t('sandbox.mark')}</span>
      {onOpenSandbox && <u>{t('sandbox.open')}</u>}
    </span>
  );
  const time = dataReadAt && dates.moment(dataReadAt, 'shortMoment');
  const offlineText = time ? t('connection.offlineSince', { time }) : t('connection.offline');
  const oldDataText = offline ? offlineText : time && t('connection.updatingSince', { time });

  return (
    <aside aria-label={t('connection.status')}>
      {sandbox &&
        (onOpenSandbox ? (
          <button type="button" className="strip sandbox" onClick={onOpenSandbox}>
            {mark}
          </button>
        ) : (
          <div className="strip sandbox">{mark}</div>
        ))}
      <div role="status">
        {(checking || oldDataText) && (
          <div className="strip tone-waiting">
            <span className="strip-line">
              <Icon icon={offline && !checking ? cloudOfflineOutline : syncOutline} />
              {checking ? t('connection.checkingLong') : oldDataText}
            </span>
          </div>
        )}
      </div>
    </aside>
  );
}
