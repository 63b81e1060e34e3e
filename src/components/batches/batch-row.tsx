import type { ReactNode } from 'react';
import type { Batch, BatchRow } from '../../../domain/schemas/batches';
import { Pill } from '../feedback/status';
import { amountOfRow, problemOfRow, termsOf } from '../wording/batches';
import { useDates } from '../wording/dates';
import { dotted } from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';

const APPROVAL_TONES = { approved: 'good', waiting: 'waiting', ended: 'bad' } as const;
export type Approval = keyof typeof APPROVAL_TONES;

export function ApprovalPill({ of, count }: { of: Approval; count?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill tone={APPROVAL_TONES[of]}>
      {t(`batch.approval.${of}`)} {count}
    </Pill>
  );
}

function approvalOf({ approved, status }: NonNullable<BatchRow['mandate']>): Approval {
  if (approved) return 'approved';
  return status === 'pending_authorisation' ? 'waiting' : 'ended';
}

interface Props {
  batch: Batch;
  row: BatchRow;
  onOpen?: () => void;
}

export function BatchRowView({ batch, row, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { line, status, values, leftOut, mandate } = row;
  const isChecked = status !== 'problem' && status !== 'left_out';
  const isCustomerAlone = isChecked && values.amountPaise === undefined;
  const problem = problemOfRow(t, dates, batch.kind, row);
  const cells = (
    <>
      <span className="batch-name row-title one-line">{values.name || t('batch.noName')}</span>
      <span className="amount one-line">{amountOfRow(t, values)}</span>
      <span className="batch-who quiet">
        {dotted(
          batch.sheet !== undefined && t('batch.line', { line }),
          ...[values.mandateLabel, values.label, values.mobile].map((cell) => String(cell ?? '')),
        )}
      </span>
      <span className="batch-what quiet">
        {isCustomerAlone && t('batch.customerAlone')}
        {isChecked && <span>{termsOf(t, dates, values)}</span>}
        {leftOut && t(`batch.leftOut.${leftOut}`)}
        {isChecked && batch.approvals && mandate && <ApprovalPill of={approvalOf(mandate)} />}
        {problem && <span className="row-warning">{problem}</span>}
      </span>
    </>
  );
  if (!onOpen) return <div className="row batch-row">{cells}</div>;
  return (
    <button type="button" className="row batch-row" onClick={onOpen}>
      {cells}
    </button>
  );
}
