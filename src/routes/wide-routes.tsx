// From 1024 px: a side menu, a list, and beside it whatever the address names.
import { type KeyboardEvent, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { Link, matchPath, useHistory, useLocation } from 'react-router-dom';
import { Icon } from '../components/controls/icon';
import { DetailBeside } from '../components/lists/table';
import '../components/theme/wide.css';
import { useTranslation } from '../components/wording/use-translation';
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

/** By the address that it is given, since a list's is not the browser's once a detail is open. */
function pageAt(address: string): ReactNode {
  for (const [path, draw] of Object.entries(PUSHED)) {
    const match = matchPath<{ id: string }>(address, { path, exact: true });
    if (match) return <PushedPage draw={draw} id={match.params.id} />;
  }
  return TABS.find(({ path }) => path === address)?.page;
}

function PageAt({ path }: { path: string }): ReactNode {
  const page = useMemo(() => pageAt(path), [path]);
  return (
    <PageFrame key={path} visit={useLocation().key}>
      {page}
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
