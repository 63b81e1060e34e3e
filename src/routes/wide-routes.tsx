// From 1024 px: a side menu, a list, and beside it whatever the address names.
import { type KeyboardEvent, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Route, Switch, useHistory, useLocation } from 'react-router-dom';
import { Icon } from '../components/controls/icon';
import { DetailBeside } from '../components/lists/table';
import '../components/theme/wide.css';
import { TABLES } from '../pages/wide/tables';
import { WideTables } from '../pages/wide/wide-tables';
import { ListAddress } from '../store/navigation/page-shown';
import { paths } from '../store/navigation/paths';
import { PageFrame } from './page-frame';
import { PUSHED, PushedPage } from './pushed-pages';
import { TABS } from './tabs';

/** These fill the middle. Any other page is a detail beside the last of them. */
const LIST_PATH = /^\/(tabs|attention|figures|import|batches)(\/|$)/;

/** For a detail that was opened by its address. */
function usualListFor(path: string): string {
  if (path.includes('customer')) return paths.customers;
  return /mandate|debit/.test(path) ? paths.mandates : paths.settings;
}

const ROUTES = [
  ...TABS.map(({ path, page }) => (
    <Route key={path} exact path={path}>
      {page}
    </Route>
  )),
  ...Object.entries(PUSHED).map(([path, draw]) => (
    <Route
      key={path}
      exact
      path={path}
      render={({ match }) => <PushedPage draw={draw} id={(match.params as { id: string }).id} />}
    />
  )),
];

function PageAt({ path }: { path: string }): ReactNode {
  const location = useLocation();
  // The list's own routes must match its address, and not that of the detail beside it.
  const own = useMemo(() => ({ ...location, pathname: path }), [location, path]);
  return (
    <PageFrame key={path} visit={location.key}>
      <Switch location={own}>{ROUTES}</Switch>
    </PageFrame>
  );
}

function SideMenu({ listPath }: { listPath: string }): ReactNode {
  const { t } = useTranslation();
  const current = TABS.find(({ path }) => path === listPath) ?? TABS[0];
  return (
    <nav className="side-menu">
      <strong>{t('appName')}</strong>
      {TABS.map(({ name, path, icon }) => (
        <Link key={name} to={path} aria-current={name === current.name ? 'page' : undefined}>
          <Icon icon={icon} />
          {t(`tab.${name}`)}
        </Link>
      ))}
    </nav>
  );
}

/** Takes the keyboard's focus, and on Escape gives it back to the row that opened it. */
function Detail({ path, onClose }: { path: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const pane = useRef<HTMLElement>(null);
  const opener = useRef<HTMLElement | null>(null);
  useEffect(() => {
    const focused = document.activeElement as HTMLElement | null;
    if (pane.current?.contains(focused)) return;
    if (focused?.closest('main')) opener.current = focused;
    pane.current?.focus();
  }, [path]);

  function closeOnEscape({ key, target }: KeyboardEvent): void {
    // A sheet's keys come here too, and a form would lose what is typed.
    const isOwn = pane.current?.contains(target as Node) && !pane.current.querySelector('form');
    if (key !== 'Escape' || !isOwn) return;
    opener.current?.focus();
    onClose();
  }

  return (
    <aside
      ref={pane}
      className="detail"
      aria-label={t('common.details')}
      tabIndex={-1}
      onKeyDown={closeOnEscape}
    >
      <PageAt path={path} />
    </aside>
  );
}

export function WideRoutes(): ReactNode {
  const history = useHistory();
  const { pathname } = useLocation();
  const isList = LIST_PATH.test(pathname);
  const [lastList, setLastList] = useState(() => usualListFor(pathname));
  if (isList && lastList !== pathname) setLastList(pathname);
  const listPath = isList ? pathname : lastList;
  return (
    <div className="wide">
      <SideMenu listPath={listPath} />
      <main>
        <WideTables value={TABLES}>
          <DetailBeside value={isList ? null : pathname}>
            <ListAddress value={listPath}>
              <PageAt path={listPath} />
            </ListAddress>
          </DetailBeside>
        </WideTables>
      </main>
      {!isList && <Detail path={pathname} onClose={() => history.push(listPath)} />}
    </div>
  );
}
