import { downloadOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/button';
import { optionsOf, SelectField } from '../../components/controls/fields';
import { ActionBar } from '../../components/layout/action-bar';
import { Screen } from '../../components/layout/screen';
import { WaitingScreen } from '../../components/layout/waiting-screen';
import { useDates } from '../../components/wording/dates';
import { useTask } from '../../store/api/use-task';
import { shareFile } from '../../store/device/share';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { showToast } from '../overlays';
import { useOwnBusiness } from '../../store/records/business';
import { useConfig } from '../../store/records/config';
import { readStatement, statementMonths } from '../../store/records/statement';

export function StatementPage(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { back } = useNavigation(paths.settings);
  const business = useOwnBusiness();
  const config = useConfig();
  const task = useTask();
  const [chosen, setChosen] = useState<string>();
  if (!config.data)
    return <WaitingScreen title={t('statement.title')} onBack={back} awaited={config} />;

  const months = statementMonths(business, config.data.today);
  const month = chosen ?? months[0]!;

  async function share(): Promise<void> {
    const file = await readStatement(month);
    if ((await shareFile(file)) === 'downloaded')
      showToast(t('statement.downloaded', { name: file.name }));
  }

  return (
    <Screen
      title={t('statement.title')}
      onBack={back}
      footer={
        <ActionBar problem={task.problem}>
          <Button icon={downloadOutline} writes busy={task.busy} onClick={() => task.run(share)}>
            {t('statement.get')}
          </Button>
        </ActionBar>
      }
    >
      <div className="card padded">
        <SelectField
          label={t('statement.month')}
          hint={t('statement.explanation')}
          options={optionsOf(months, (each) => dates.day(each, 'month'))}
          value={month}
          onChange={(event) => setChosen(event.target.value)}
        />
      </div>
    </Screen>
  );
}
