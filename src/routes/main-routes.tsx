import { IonRouterOutlet, useIonRouter } from '@ionic/react';
import { type ReactNode, useEffect } from 'react';
import { Route, useHistory, useLocation } from 'react-router-dom';
import { lazyPart } from '../components/lazy-part';
import { afterDrawing } from '../store/device/after-drawing';
import { fitLayout, useWide } from '../store/device/layout';
import { paths } from '../store/navigation/paths';
import { preloadPages } from './lazy-pages';
import { PageFrame } from './page-frame';
import { PUSHED, PushedPage } from './pushed-pages';
import { TABS, Tabs } from './tabs';

const WideRoutes = lazyPart(async () => (await import('./wide-routes')).WideRoutes);

export const MAIN_PATHS = [...TABS.map((tab) => tab.path), ...Object.keys(PUSHED)];

// Made once, since Ionic draws each route three times for a move and the tabs need only one.
const tabsRoute = (
  <Route path={paths.tabs}>
    <Tabs />
  </Route>
);

// The id comes from the page's own match and keys it, so no page ever holds another record's state.
const pushedRoutes = Object.entries(PUSHED).map(([path, draw]) => (
  <Route
    key={path}
    exact
    path={path}
    render={({ match }) => (
      <PageFrame key={match.url} path={match.url} deferred>
        <PushedPage draw={draw} id={(match.params as { id: string }).id} />
      </PageFrame>
    )}
  />
));

/** Ionic takes the browser's Forward for Back, and would show a page that the address does not name. */
function useAddressAsTruth(): void {
  const history = useHistory();
  const { routeInfo } = useIonRouter();
  useEffect(() => {
    if (routeInfo.pathname !== history.location.pathname) history.replace(history.location);
  }, [history, routeInfo]);
}

/** The data and code of other screens, once the first has had the network and the processor. */
function useGetAhead(): void {
  useEffect(() => {
    let isLeft = false;
    let stopReading: (() => void) | undefined;
    async function getAhead(): Promise<void> {
      await afterDrawing();
      const { prefetchTabs, readAheadOfHome } = await import('../store/records/read-ahead');
      if (isLeft) return;
      void prefetchTabs();
      stopReading = readAheadOfHome();
      await preloadPages();
    }
    // What cannot be fetched now is asked for again when its page is opened.
    getAhead().catch(() => undefined);
    return () => {
      isLeft = true;
      stopReading?.();
    };
  }, []);
}

function PhoneRoutes(): ReactNode {
  useAddressAsTruth();
  return (
    <IonRouterOutlet>
      {tabsRoute}
      {pushedRoutes}
    </IonRouterOutlet>
  );
}

export function MainRoutes(): ReactNode {
  const { pathname } = useLocation();
  useEffect(fitLayout, [pathname]);
  useGetAhead();

  return useWide() ? <WideRoutes /> : <PhoneRoutes />;
}
