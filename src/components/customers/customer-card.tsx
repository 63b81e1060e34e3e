import type { ReactNode } from 'react';
import type { Customer } from '../../../domain/schemas/records';
import { CallLink } from '../controls/button';
import { Avatar } from '../lists/row';
import { formatMobile } from '../wording/phrases';

export function CustomerCard({ customer }: { customer: Customer }): ReactNode {
  const { name, mobile } = customer;
  return (
    <div className="card">
      <div className="row">
        <Avatar name={name} />
        <div className="grow">
          <h2>{name}</h2>
          <p className="quiet">{formatMobile(mobile)}</p>
        </div>
        <CallLink mobile={mobile} iconOnly />
      </div>
    </div>
  );
}

export function CustomerNotes({ customer }: { customer: Customer }): ReactNode {
  const details = [customer.upiId, customer.email, customer.notes].filter(Boolean).join('\n');
  return details && <p className="card quiet notes">{details}</p>;
}
