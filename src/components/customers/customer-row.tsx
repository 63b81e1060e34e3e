import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { Customer } from '../../../domain/schemas/records';
import { Pill } from '../feedback/status';
import { Avatar, Row } from '../lists/row';
import { formatMobile } from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';
import { useOverdueFor } from './balance-panel';

export function CustomerRow({
  customer,
  onOpen,
}: {
  customer: Customer;
  onOpen: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const overdueFor = useOverdueFor();
  const { name, mobile, label, overduePaise, overdueSince, activeMandates: count } = customer;
  return (
    <Row
      start={<Avatar name={name} />}
      title={name}
      note={<span className="one-line">{label ?? formatMobile(mobile)}</span>}
      end={
        overdueSince ? (
          <span className="lines owes">
            <span className="amount">{formatRupees(overduePaise)}</span>
            <span className="row-warning">{overdueFor(overdueSince)}</span>
          </span>
        ) : (
          <Pill tone={count > 0 ? 'good' : 'neutral'}>{t('customers.active', { count })}</Pill>
        )
      }
      onOpen={onOpen}
    />
  );
}
