import { IonPage } from '@ionic/react';
import { type ReactNode, use, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useLocation } from 'react-router-dom';
import { CrashBoundary } from '../components/feedback/crash-boundary';
import { StartingPage } from '../components/feedback/placeholders';
import { OPENING_MS, useDelayed } from '../components/use-delayed';
import { reportCrash } from '../store/crash-reports/crash-reports';
import { afterNextPaint } from '../store/device/after-drawing';
import { MayNavigate, PageReads, PageShown } from '../store/navigation/page-shown';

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
  const shownLately = useDeferredValue(shown);
  // Starting or ceasing to read redraws the whole page. That waits until the tap is answered, and
  // for a page that is being covered until the next one is open.
  const wasShown = useDelayed(shown, OPENING_MS);
  const reads = use(PageReads) && (shownLately || wasShown);
  const [ready, setReady] = useState(!deferred);
  // In one go: drawn in slices, it would wait for a frame between each two.
  useEffect(() => (deferred ? afterNextPaint(() => setReady(true)) : undefined), [deferred]);
  return (
    <IonPage>
      <MayNavigate value={mayNavigate}>
        <PageShown value={shownLately}>
          <PageReads value={reads}>
            <CrashBoundary onCrash={reportCrash}>
              {ready ? children : <StartingPage />}
            </CrashBoundary>
          </PageReads>
        </PageShown>
      </MayNavigate>
    </IonPage>
  );
}
