import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { Batch } from '../../../domain/schemas/batches';
import { Pill } from '../feedback/status';
import { countRows, formatCount } from '../wording/batches';
import { useTranslation } from '../wording/use-translation';
import { type Approval, ApprovalPill } from './batch-row';
import './batches.css';

const TONES = { preview: 'neutral', running: 'waiting', done: 'good' } as const;
const APPROVALS: Approval[] = ['approved', 'waiting', 'ended'];

export function BatchPill({ batch: { status, counts } }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  if (status === 'done' && counts.failed > 0) {
    return <Pill tone="bad">{t('batch.someFailed', { number: formatCount(counts.failed) })}</Pill>;
  }
  return <Pill tone={TONES[status]}>{t(`batch.status.${status}`)}</Pill>;
}

function Progress({ counts: { ready, done, failed } }: Pick<Batch, 'counts'>): ReactNode {
  const { t } = useTranslation();
  const [finished, all] = [done + failed, ready + done + failed];
  const words = t('batch.progress', { done: formatCount(finished), all: formatCount(all) });
  return (
    <>
      <progress aria-label={words} value={finished} max={all} />
      <p className="quiet">{words}</p>
      <p className="quiet">{t('batch.goesOn')}</p>
    </>
  );
}

export function BatchSummary({ batch }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  const { kind, status, totalPaise, sheetTotalPaise, approvals } = batch;
  return (
    <div className="card headline">
      <div className="headline-top">
        <h2 className="batch-count">{countRows(t, batch)}</h2>
        <span role="status">
          <BatchPill batch={batch} />
        </span>
      </div>
      {totalPaise > 0 && (
        <p>
          <strong>{t(`batch.total.${kind}`, { amount: formatRupees(totalPaise) })}</strong>
        </p>
      )}
      {status === 'preview' && !!sheetTotalPaise && (
        <p className="quiet">{t('batch.sheetTotal', { amount: formatRupees(sheetTotalPaise) })}</p>
      )}
      {status === 'preview' && <p className="quiet">{t(`batch.willDo.${kind}`)}</p>}
      {status === 'running' && <Progress counts={batch.counts} />}
      {status === 'done' && approvals && (
        <p className="row-tags">
          {APPROVALS.filter((each) => approvals[each] > 0).map((each) => (
            <ApprovalPill key={each} of={each} count={formatCount(approvals[each])} />
          ))}
        </p>
      )}
    </div>
  );
}
