import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimelineEntry } from '../../../domain/schemas/records';
import { useDates } from '../wording/dates';
import { dotted } from '../wording/phrases';

const TONES: Record<string, string> = {
  succeeded: 'good',
  active: 'good',
  completed: 'good',
  failed: 'bad',
};

export function TimelineRow({ entry }: { entry: TimelineEntry }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { cause, debitId, sequenceNo, to, at } = entry;
  const what = (): string => {
    if (to === 'removed') return t('timeline.removed');
    return debitId && cause === 'paused' ? t('debit.skippedInPause') : t(`cause.${cause}`);
  };
  return (
    <div className="row">
      <span className={`dot text-${TONES[to] ?? 'quiet'}`} />
      <span className="grow lines">
        <span>{what()}</span>
        <span className="quiet">
          {dotted(
            sequenceNo !== null && t('debit.numbered', { number: sequenceNo }),
            dates.moment(at),
          )}
        </span>
      </span>
    </div>
  );
}
