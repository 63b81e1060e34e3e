import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Customer } from '../../../domain/schemas/records';
import { Pill } from '../feedback/status';
import { Avatar, Row } from '../lists/row';
import { formatMobile } from '../wording/phrases';

export function CustomerRow({
  customer,
  onOpen,
}: {
  customer: Customer;
  onOpen: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { name, mobile, activeMandates: count } = customer;
  return (
    <Row
      start={<Avatar name={name} />}
      title={name}
      note={formatMobile(mobile)}
      end={<Pill tone={count > 0 ? 'good' : 'neutral'}>{t('customers.active', { count })}</Pill>}
      onOpen={onOpen}
    />
  );
}
