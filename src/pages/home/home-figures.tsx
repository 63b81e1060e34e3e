import { type ReactNode, useState } from 'react';
import type { Dashboard } from '../../../domain/schemas/records';
import { Notice } from '../../components/feedback/notice';
import { Figures } from '../../components/home/figures';
import { MonthPicker } from '../../components/home/month-picker';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useOwnBusiness } from '../../store/records/business';
import { useDashboard } from '../../store/records/home';
import { monthsToShow } from '../../store/records/months';

export function HomeFigures({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { open } = useNavigation();
  const months = monthsToShow(useOwnBusiness(), dashboard.today);
  // None stands for this month, so that a Home left open moves on with the calendar.
  const [earlier, setEarlier] = useState<string>();
  const ofMonth = useDashboard(earlier);
  const month = earlier ?? dashboard.month;
  const pick = (picked: string): void =>
    setEarlier(picked === dashboard.month ? undefined : picked);
  return (
    <>
      <Figures
        dashboard={dashboard}
        month={month}
        ofMonth={ofMonth.data}
        monthPicker={<MonthPicker months={months} value={month} onChange={pick} />}
        onOpen={(figure) => open(paths.figure(figure, earlier))}
      />
      {!ofMonth.data && ofMonth.problem && <Notice tone="bad">{ofMonth.problem}</Notice>}
    </>
  );
}
