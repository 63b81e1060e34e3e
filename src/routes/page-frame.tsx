import { IonPage } from '@ionic/react';
import { type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { useLocation } from 'react-router-dom';
import { CrashBoundary } from '../components/feedback/crash-boundary';
import { StartingPage } from '../components/feedback/placeholders';
import { reportCrash } from '../store/crash-reports/crash-reports';
import { MayNavigate, PageShown } from '../store/navigation/page-shown';

interface PageFrameProps {
  /** The page's own address, where it stays mounted under others. */
  path?: string;
  /** Starts the page's way in first and draws it after, so that the tap is answered at once. */
  deferred?: boolean;
  /** Changes with each move, for a page that stays in sight and can be left again. */
  visit?: string;
  children: ReactNode;
}

/** Always there at once, so that Ionic can bring a page in before its code has arrived. */
export function PageFrame({ path, deferred = false, visit, children }: PageFrameProps): ReactNode {
  const { pathname } = useLocation();
  const shown = path === undefined || path === pathname;
  const mayNavigate = useRef(shown);
  useEffect(() => {
    mayNavigate.current = shown;
    return () => {
      mayNavigate.current = false;
    };
  }, [shown, visit]);
  // Being covered or uncovered redraws the whole page, which can wait until the tap is answered.
  const shownLately = useDeferredValue(shown);
  const ready = useDeferredValue(true, !deferred);
  return (
    <IonPage>
      <MayNavigate value={mayNavigate}>
        <PageShown value={shownLately}>
          <CrashBoundary onCrash={reportCrash}>{ready ? children : <StartingPage />}</CrashBoundary>
        </PageShown>
      </MayNavigate>
    </IonPage>
  );
}
