import { IonApp } from '@ionic/react';
import { IonReactRouter } from '@ionic/react-router';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { AppStatusContext } from '../components/app-status';
import { CrashBoundary } from '../components/feedback/crash-boundary';
import { StatusStrip } from '../components/feedback/status-strip';
import { ReadLater } from '../pages/read-later';
import { useChecking, useOffline } from '../store/api/connection';
import { useShownDataReadAt } from '../store/cache/old-data';
import { queryClient } from '../store/cache/query-client';
import { reportCrash } from '../store/crash-reports/crash-reports';
import { useWide } from '../store/device/layout';
import { useNeedsSetUp } from '../store/records/business';
import { useConfig } from '../store/records/config';
import { useToken } from '../store/session/token';
import { Gates } from './gates';
import { SandboxPanel } from './lazy-pages';

function TopStrip({ sandbox, signedIn }: { sandbox: boolean; signedIn: boolean }): ReactNode {
  const [panel, setPanel] = useState<'unused' | 'open' | 'closed'>('unused');
  return (
    <>
      <StatusStrip
        sandbox={sandbox}
        onOpenSandbox={signedIn ? () => setPanel('open') : undefined}
        dataReadAt={useShownDataReadAt()}
      />
      {panel !== 'unused' && (
        <SandboxPanel open={panel === 'open'} onClose={() => setPanel('closed')} />
      )}
    </>
  );
}

function Shell({ children }: { children: ReactNode }): ReactNode {
  const token = useToken();
  const config = useConfig().data;
  const [today, offline, checking] = [config?.today, useOffline(), useChecking()];
  const status = useMemo(() => ({ today, offline, checking }), [today, offline, checking]);
  return (
    <AppStatusContext value={status}>
      <TopStrip signedIn={token !== null} sandbox={config?.mode === 'sandbox'} />
      <div className="stage">{children}</div>
    </AppStatusContext>
  );
}

/** Long enough for the browser to paint what it has been handed. */
const FIRST_PAINT_MS = 100;

export function App(): ReactNode {
  // Each gate and layout gets a router of its own. One that remembers a tab from before the gate takes the
  // tabs for the page that is leaving, and never shows them again.
  const gate = `${useToken()} ${useNeedsSetUp()} ${useWide()}`;
  return (
    <QueryClientProvider client={queryClient}>
      <IonApp>
        <CrashBoundary onCrash={reportCrash}>
          <ReadLater ms={FIRST_PAINT_MS}>
            <IonReactRouter key={gate} basename={import.meta.env.BASE_URL}>
              <Shell>
                <Gates />
              </Shell>
            </IonReactRouter>
          </ReadLater>
        </CrashBoundary>
      </IonApp>
    </QueryClientProvider>
  );
}
