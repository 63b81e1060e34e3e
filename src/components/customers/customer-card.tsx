import type { ReactNode } from 'react';
import type { Customer } from '../../../domain/schemas/records';
import { CallLink } from '../controls/button';
import { Avatar } from '../lists/row';
import { formatMobile } from '../wording/phrases';

export function CustomerCard({ customer }: { customer: Customer }): ReactNode {
  const { name, mobile, upiId, email, notes } = customer;
  const details = [upiId, email, notes].filter(Boolean).join('\n');
  return (
    <div className="card rows">
      <div className="row">
        <Avatar name={name} />
        <div className="grow">
          <h2>{name}</h2>
          <p className="quiet">{formatMobile(mobile)}</p>
        </div>
        <CallLink mobile={mobile} iconOnly />
      </div>
      {details && <p className="quiet notes">{details}</p>}
    </div>
  );
}
