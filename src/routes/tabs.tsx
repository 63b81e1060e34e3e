import { IonRouterOutlet, IonTabBar, IonTabButton, IonTabs } from '@ionic/react';
import { documentTextOutline, homeOutline, peopleOutline, settingsOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Route } from 'react-router-dom';
import { Icon } from '../components/controls/icon';
import { useTranslation } from '../components/wording/use-translation';
import { HomePage } from '../pages/home/home';
import { paths } from '../store/navigation/paths';
import { pages } from './lazy-pages';
import { PageFrame } from './page-frame';

export const TABS = [
  { name: 'home', path: paths.home, icon: homeOutline, page: <HomePage /> },
  { name: 'customers', path: paths.customers, icon: peopleOutline, page: <pages.Customers /> },
  { name: 'mandates', path: paths.mandates, icon: documentTextOutline, page: <pages.Mandates /> },
  { name: 'settings', path: paths.settings, icon: settingsOutline, page: <pages.Settings /> },
] as const;

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <IonTabs>
      <IonRouterOutlet>
        {TABS.map(({ path, page }) => (
          <Route key={path} exact path={path}>
            <PageFrame path={path} deferred={path !== paths.home}>
              {page}
            </PageFrame>
          </Route>
        ))}
      </IonRouterOutlet>
      <nav slot="bottom">
        <IonTabBar>
          {TABS.map(({ name, path, icon }) => (
            <IonTabButton key={name} tab={name} href={path}>
              <Icon icon={icon} />
              <span className="tab-name one-line">{t(`tab.${name}`)}</span>
            </IonTabButton>
          ))}
        </IonTabBar>
      </nav>
    </IonTabs>
  );
}
