import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Button } from '../controls/button';
import { Icon } from '../controls/icon';
import { useTranslation } from '../wording/use-translation';

interface EmptyProps {
  icon: string;
  title: string;
  text?: string;
  action?: ReactNode;
}

export function Empty({ icon, title, text, action }: EmptyProps): ReactNode {
  return (
    <div className="empty">
      <Icon icon={icon} />
      <h2>{title}</h2>
      {text && <p className="quiet">{text}</p>}
      {action}
    </div>
  );
}

function Skeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="card skeleton" role="status" aria-label={t('common.loading')}>
      <div />
      <div />
      <div />
    </div>
  );
}

export function StartingPage(): ReactNode {
  return (
    <div className="column starting">
      <Skeleton />
    </div>
  );
}

interface NotLoadedProps {
  problem: string | null;
  reload: () => void;
}

/** Stands in for data that has not come: a skeleton, or why it did not and a way to try again. */
export function NotLoaded({ problem, reload }: NotLoadedProps): ReactNode {
  const { t } = useTranslation();
  if (!problem) return <Skeleton />;
  return (
    <Empty
      icon={cloudOfflineOutline}
      title={t('common.notLoaded')}
      text={problem}
      action={
        <Button look="tonal" onClick={reload}>
          {t('common.tryAgain')}
        </Button>
      }
    />
  );
}
