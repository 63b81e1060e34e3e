import { IonPage } from '@ionic/react';
import { type ReactNode, Suspense } from 'react';
import { useLocation } from 'react-router-dom';
import { Skeleton } from '../components/feedback/placeholders';
import { PageShown } from '../store/navigation/page-shown';

interface PageFrameProps {
  /** The page's own address, where it stays mounted under others. */
  path?: string;
  children: ReactNode;
}

/** Outside Suspense, so that Ionic can bring a page in before its code has arrived. */
export function PageFrame({ path, children }: PageFrameProps): ReactNode {
  const { pathname } = useLocation();
  const starting = (
    <div className="column starting">
      <Skeleton />
    </div>
  );
  return (
    <IonPage>
      <PageShown value={path === undefined || path === pathname}>
        <Suspense fallback={starting}>{children}</Suspense>
      </PageShown>
    </IonPage>
  );
}
