import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { TimelineEntry } from '../../../domain/schemas/records';
import type { HistoryChange } from '../../../domain/schemas/term-changes';
import { useDates } from '../wording/dates';
import { dotted, nameDebit } from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';

const TONES: Record<string, string> = {
  succeeded: 'good',
  active: 'good',
  completed: 'good',
  failed: 'bad',
};

function Figures({ change }: { change: HistoryChange }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [oldAmount, amount] = [change.oldPaise, change.newPaise].map(
    (paise) => paise && formatRupees(paise),
  );
  const [oldDate, date] = [change.oldDate, change.newDate].map((day) => day && dates.day(day));
  return (
    <b>
      {dotted(
        oldAmount ? t('change.row.fromTo', { before: oldAmount, after: amount }) : null,
        oldDate && t('change.row.fromTo', { before: oldDate, after: date }),
        !oldAmount &&
          !oldDate &&
          (amount ? t('change.row.onDate', { amount, date }) : t('change.row.until', { date })),
      )}
    </b>
  );
}

export function TimelineRow({ entry }: { entry: TimelineEntry }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { cause, debitId, sequenceNo, billLabel, change, to, at } = entry;
  const what = (): string => {
    if (to === 'removed' && !change) return t('timeline.removed');
    return debitId && cause === 'paused' ? t('debit.skippedInPause') : t(`cause.${cause}`);
  };
  return (
    <div className="row">
      <span className={`dot text-${TONES[to] ?? 'quiet'}`} />
      <span className="grow lines">
        <span>{what()}</span>
        {change && <Figures change={change} />}
        <span className="quiet">
          {dotted(
            sequenceNo !== null && nameDebit(t, { billLabel, sequenceNo }),
            change?.firstSequenceNo !== undefined &&
              t('change.row.fromDebit', { number: change.firstSequenceNo }),
            dates.moment(at),
          )}
        </span>
      </span>
    </div>
  );
}
