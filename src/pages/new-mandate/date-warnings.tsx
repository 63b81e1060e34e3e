import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { lastPeriodStart, periodCount } from '../../../domain/schedule';
import { defaultStart } from '../../../domain/terms';
import { leavesNoRoomToRetry, leavesNoTimeToApprove } from '../../../domain/terms-warnings';
import { Button } from '../../components/controls/button';
import { Notice } from '../../components/feedback/notice';
import { useDates } from '../../components/wording/dates';
import { useTranslation } from '../../components/wording/use-translation';
import { checkTerms } from '../../store/new-mandate/check-form';
import type { Calendar, MandateForm } from '../../store/new-mandate/mandate-form';
import { useChoice } from './form-fields';

/** Dates that can be sent but may disappoint, each with the tap that mends it. */
export function DateWarnings({ calendar }: { calendar: Calendar }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [startDate, endsBy, totalDebits] = [
    useChoice('startDate'),
    useChoice('endsBy'),
    useChoice('totalDebits'),
  ];
  const { terms } = checkTerms(useWatch<MandateForm>() as MandateForm, calendar);
  if (!terms) return null;
  const { today, noticeLeadHours } = calendar;
  const count = periodCount(terms);

  function endByCount(): void {
    totalDebits.onChange(String(count));
    endsBy.onChange('count');
  }

  return (
    <>
      {leavesNoTimeToApprove(terms, today, noticeLeadHours) && (
        <Notice
          tone="waiting"
          action={
            <Button look="plain" onClick={() => startDate.onChange('')}>
              {t('limit.useDate', { date: dates.day(defaultStart(terms, today, noticeLeadHours)) })}
            </Button>
          }
        >
          {t(`termsWarning.${terms.rail}`)}
        </Notice>
      )}
      {leavesNoRoomToRetry(terms, noticeLeadHours) && (
        <Notice
          tone="waiting"
          action={
            <Button look="plain" onClick={endByCount}>
              {t('termsWarning.endByCount', { count })}
            </Button>
          }
        >
          {t('termsWarning.noRetry', { date: dates.day(lastPeriodStart(terms)) })}
        </Notice>
      )}
    </>
  );
}
