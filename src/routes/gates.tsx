import { type ReactNode, useEffect } from 'react';
import { matchPath, Redirect, useLocation } from 'react-router-dom';
import { WaitingScreen } from '../components/layout/waiting-screen';
import { useTranslation } from '../components/wording/use-translation';
import { tagCrashReports } from '../store/crash-reports/crash-reports';
import { useBusinessLanguage } from '../store/language/use-business-language';
import { paths } from '../store/navigation/paths';
import { useBusiness } from '../store/records/business';
import { useToken } from '../store/session/token';
import { BusinessSetupPage, SignInPage } from './lazy-pages';
import { PageFrame } from './page-frame';
import { MainRoutes, MAIN_PATHS } from './main-routes';

interface OnlyAtProps {
  /** Any other address leads to the first of these. */
  allowed: string[];
  children: ReactNode;
}

function OnlyAt({ allowed, children }: OnlyAtProps): ReactNode {
  const { pathname } = useLocation();
  if (matchPath(pathname, { path: allowed, exact: true, strict: true })) return children;
  return <Redirect to={allowed[0]!} />;
}

function BusinessGate(): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const id = business.data?.id ?? null;
  useBusinessLanguage(business.data);
  useEffect(() => {
    tagCrashReports(id);
    return () => tagCrashReports(null);
  }, [id]);

  if (business.data === undefined) {
    return (
      <PageFrame>
        <WaitingScreen title={t('appName')} awaited={business} />
      </PageFrame>
    );
  }
  if (business.data === null) {
    return (
      <OnlyAt allowed={[paths.setUp]}>
        <PageFrame>
          <BusinessSetupPage />
        </PageFrame>
      </OnlyAt>
    );
  }
  return (
    <OnlyAt allowed={MAIN_PATHS}>
      <MainRoutes />
    </OnlyAt>
  );
}

/** Sign-in comes first, then Business Setup, and only then the rest of the app. */
export function Gates(): ReactNode {
  const token = useToken();
  if (token !== null) return <BusinessGate key={token} />;
  return (
    <OnlyAt allowed={[paths.signIn]}>
      <PageFrame>
        <SignInPage />
      </PageFrame>
    </OnlyAt>
  );
}
