import { IonToggle } from '@ionic/react';
import {
  businessOutline,
  chatbubbleEllipsesOutline,
  downloadOutline,
  logOutOutline,
} from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/controls/button';
import { Icon } from '../../components/controls/icon';
import { Screen } from '../../components/layout/screen';
import { Section } from '../../components/layout/section';
import { Avatar, Row } from '../../components/lists/row';
import { dotted } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { useOffline } from '../../store/api/connection';
import { useTask } from '../../store/api/use-task';
import { refreshShown } from '../../store/cache/query-client';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { ask, toastProblem } from '../overlays';
import { changeBusiness, useOwnBusiness } from '../../store/records/business';
import { useConfig } from '../../store/records/config';
import { signOut } from '../../store/session/session';
import { SupportLinks } from '../support';
import { LanguageSection } from './language-section';

function Switch({ setting }: { setting: 'autoRetry' | 'reminders' }): ReactNode {
  const { t } = useTranslation();
  const saved = useOwnBusiness()[setting];
  const offline = useOffline();
  const task = useTask(toastProblem);
  const [wanted, setWanted] = useState(saved);
  return (
    <IonToggle
      checked={task.busy ? wanted : saved}
      disabled={offline || task.busy}
      justify="space-between"
      onIonChange={({ detail: { checked } }) => {
        setWanted(checked);
        void task.run(() => changeBusiness({ [setting]: checked }));
      }}
    >
      <span className="lines">
        <span className="row-title">{t(`settings.${setting}`)}</span>
        <span className="quiet">
          {offline ? t('connection.needed') : t(`settings.${setting}Note`)}
        </span>
      </span>
    </IonToggle>
  );
}

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const business = useOwnBusiness();
  const config = useConfig().data;
  const hasEnach = config?.rails.enach;

  async function confirmSignOut(): Promise<void> {
    const question = {
      title: t('settings.signOutTitle'),
      message: t('settings.signOutText'),
      yes: t('settings.signOutYes'),
      destructive: true,
    };
    if (await ask(question)) signOut();
  }

  return (
    <Screen title={t('tab.settings')} onRefresh={refreshShown}>
      <div className="card">
        <Row
          start={<Avatar name={business.name} />}
          title={business.name}
          note={dotted(t('business.profile'), t(`businessStatus.${business.status}`))}
          onOpen={() => open(paths.profile)}
        />
      </div>
      <LanguageSection ofBusiness={business.language} />
      <Section title={t('settings.collecting')}>
        <div className="card rows">
          <div className="row">
            <Switch setting="autoRetry" />
          </div>
          {config?.messages === false ? (
            <p className="row quiet">{t('settings.noMessages')}</p>
          ) : (
            <div className="row">
              <Switch setting="reminders" />
            </div>
          )}
          {hasEnach === false ? (
            <p className="row quiet">
              {t('newMandate.railUnavailable', { rail: t('rail.enach') })}
            </p>
          ) : (
            <Row
              start={<Icon icon={businessOutline} className="row-icon" />}
              title={t('rail.enach')}
              note={
                business.enachAwaitsBank
                  ? t('enach.stopped')
                  : t(`enachStatus.${business.enachStatus}`)
              }
              onOpen={() => open(paths.enach)}
            />
          )}
          <Row
            start={<Icon icon={downloadOutline} className="row-icon" />}
            title={t('statement.title')}
            note={t('statement.note')}
            onOpen={() => open(paths.statement)}
          />
        </div>
      </Section>
      <div className="card">
        <Row
          start={<Icon icon={chatbubbleEllipsesOutline} className="row-icon" />}
          title={t('feedback.title')}
          note={t('feedback.note')}
          onOpen={() => open(paths.feedback)}
        />
      </div>
      <SupportLinks />
      <Button look="danger" icon={logOutOutline} onClick={confirmSignOut}>
        {t('settings.signOut')}
      </Button>
    </Screen>
  );
}
