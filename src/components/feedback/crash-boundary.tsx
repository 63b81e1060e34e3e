import { alertCircleOutline } from 'ionicons/icons';
import { Component, type ReactNode } from 'react';
import { useAppStatus } from '../app-status';
import { Button } from '../controls/button';
import { useTranslation } from '../wording/use-translation';
import { Empty } from './placeholders';

function Crashed(): ReactNode {
  const { t } = useTranslation();
  // Offline, the usual cause is a page whose code had not been fetched yet.
  const { offline } = useAppStatus();
  return (
    <Empty
      icon={alertCircleOutline}
      title={t('crash.title')}
      text={offline ? t('connection.needed') : t('crash.text')}
      action={<Button onClick={() => window.location.reload()}>{t('crash.reload')}</Button>}
    />
  );
}

interface Props {
  onCrash: (error: unknown) => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? <Crashed /> : this.props.children;
  }
}
