import { IonRouterOutlet, useIonRouter } from '@ionic/react';
import { memo, type ReactNode, useEffect } from 'react';
import { Route, useHistory } from 'react-router-dom';
import { FIGURES } from '../../domain/figures';
import { paths } from '../store/navigation/paths';
import { prefetchTabs } from '../store/records/home';
import { pages, preloadPages } from './lazy-pages';
import { PageFrame } from './page-frame';
import { TABS, Tabs } from './tabs';

const ID = ':id';
/** Leaves the network and the processor to the first screen. */
const PRELOAD_AFTER_MS = 400;

/** The pages that are pushed over the tabs. */
const PUSHED: Record<string, (id: string) => ReactNode> = {
  [paths.attention]: () => <pages.Attention />,
  ...Object.fromEntries(
    FIGURES.flatMap((figure) => [
      [paths.figure(figure), () => <pages.Figure figure={figure} />],
      [paths.figure(figure, ID), (month: string) => <pages.Figure figure={figure} month={month} />],
    ]),
  ),
  [paths.newCustomer]: () => <pages.CustomerForm />,
  [paths.customer(ID)]: (id) => <pages.Customer id={id} />,
  [paths.editCustomer(ID)]: (id) => <pages.CustomerForm id={id} />,
  [paths.newMandate]: () => <pages.NewMandate />,
  [paths.newMandateFor(ID)]: (id) => <pages.NewMandate customerId={id} />,
  [paths.sendAgain(ID)]: (id) => <pages.NewMandate replacesId={id} />,
  [paths.editDraft(ID)]: (id) => <pages.NewMandate draftId={id} />,
  [paths.mandate(ID)]: (id) => <pages.Mandate id={id} />,
  [paths.debit(ID)]: (id) => <pages.Debit id={id} />,
  [paths.profile]: () => <pages.Profile />,
  [paths.enach]: () => <pages.Enach />,
  [paths.statement]: () => <pages.Statement />,
  [paths.feedback]: () => <pages.Feedback />,
};

export const MAIN_PATHS = [...TABS.map((tab) => tab.path), ...Object.keys(PUSHED)];

/** Every move redraws each route that is mounted, and must not redraw the pages in them. */
const PushedPage = memo(({ draw, id }: { draw: (id: string) => ReactNode; id: string }) =>
  draw(id),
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

export function MainRoutes(): ReactNode {
  useAddressAsTruth();
  useEffect(() => {
    // A page whose code cannot be fetched now is asked for again when it is opened.
    void prefetchTabs().then(() =>
      setTimeout(() => preloadPages().catch(() => undefined), PRELOAD_AFTER_MS),
    );
  }, []);
  useEffect(() => {
    const following = import('../store/records/read-ahead').then(
      ({ readAheadOfHome }) => readAheadOfHome(),
      () => undefined,
    );
    return () => void following.then((stop) => stop?.());
  }, []);

  return (
    <IonRouterOutlet>
      <Route path={paths.tabs} component={Tabs} />
      {pushedRoutes}
    </IonRouterOutlet>
  );
}
