import { downloadOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { addDays, type Day, monthOf, type Period } from '../../../domain/calendar';
import { day as dayRule } from '../../../domain/schemas/fields';
import { Button } from '../../components/controls/button';
import { SelectField, TextField } from '../../components/controls/fields';
import { ActionBar } from '../../components/layout/action-bar';
import { Screen } from '../../components/layout/screen';
import { WaitingScreen } from '../../components/layout/waiting-screen';
import { useDates } from '../../components/wording/dates';
import { useTranslation } from '../../components/wording/use-translation';
import { useTask } from '../../store/api/use-task';
import { shareFile } from '../../store/device/share';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useOwnBusiness } from '../../store/records/business';
import { useConfig } from '../../store/records/config';
import { financialYearOf, monthsToShow } from '../../store/records/months';
import { readStatement, type StatementFormat } from '../../store/records/statement';
import { showToast } from '../overlays';
import { StatementTotals } from './statement-totals';

const isDay = (typed: string): boolean => dayRule.safeParse(typed).success;

function problemsOf({ from, to }: Period): Partial<Record<keyof Period, string>> {
  if (!isDay(from)) return { from: 'invalid_date' };
  if (!isDay(to)) return { to: 'invalid_date' };
  return to < from ? { to: 'end_before_start' } : {};
}

interface PeriodFieldsProps {
  today: Day;
  period: Period;
  onChange: (period: Period) => void;
}

function PeriodFields({ today, period, onChange }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const thisYear = financialYearOf(today);
  const months = monthsToShow(useOwnBusiness(), today);
  const options = [
    ...[thisYear, financialYearOf(addDays(thisYear.from, -1))].map((year) => ({
      ...year,
      label: t('statement.year', { from: year.from.slice(0, 4), to: year.to.slice(2, 4) }),
    })),
    ...months.map((month) => ({ ...monthOf(month), label: dates.day(month, 'month') })),
  ].map((option) => ({ ...option, value: `${option.from} ${option.to}` }));
  const picked = options.find(({ from, to }) => from === period.from && to === period.to);

  function pick(value: string): void {
    const { from, to } = options.find((option) => option.value === value) ?? period;
    onChange({ from, to });
  }

  return (
    <div className="card padded">
      <SelectField
        label={t('statement.period')}
        blank={picked ? undefined : t('statement.ownDates')}
        options={options}
        value={picked?.value ?? ''}
        onChange={(event) => pick(event.target.value)}
      />
      <div className="pair">
        {(['from', 'to'] as const).map((end) => (
          <TextField
            key={end}
            type="date"
            label={t(`statement.${end}`)}
            value={period[end]}
            shownAs={isDay(period[end]) ? dates.day(period[end]) : undefined}
            problem={problemsOf(period)[end]}
            onChange={(event) => onChange({ ...period, [end]: event.target.value })}
          />
        ))}
      </div>
    </div>
  );
}

export function StatementPage(): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation(paths.settings);
  const config = useConfig();
  const task = useTask();
  const [chosen, setChosen] = useState<Period>();
  if (!config.data)
    return <WaitingScreen title={t('statement.title')} onBack={back} awaited={config} />;

  const { today } = config.data;
  const period = chosen ?? monthOf(today);
  const isValid = Object.keys(problemsOf(period)).length === 0;

  async function share(format: StatementFormat): Promise<void> {
    const file = await readStatement(period, format);
    if ((await shareFile(file)) === 'downloaded')
      showToast(t('statement.downloaded', { name: file.name }));
  }

  return (
    <Screen
      title={t('statement.title')}
      onBack={back}
      footer={
        <ActionBar problem={task.problem}>
          <div className="pair">
            {(['csv', 'xlsx'] as const).map((format) => (
              <Button
                key={format}
                look={format === 'csv' ? 'tonal' : 'main'}
                icon={downloadOutline}
                writes
                disabled={!isValid}
                busy={task.running === format}
                onClick={() => task.run(() => share(format), format)}
              >
                {t(`statement.get.${format}`)}
              </Button>
            ))}
          </div>
        </ActionBar>
      }
    >
      <PeriodFields today={today} period={period} onChange={setChosen} />
      {isValid && <StatementTotals period={period} />}
    </Screen>
  );
}
