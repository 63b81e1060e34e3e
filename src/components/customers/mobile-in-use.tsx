import type { ReactNode } from 'react';
import type { Customer } from '../../../domain/schemas/records';
import { Button } from '../controls/button';
import { Notice } from '../feedback/notice';
import { useTranslation } from '../wording/use-translation';

interface Props {
  owner: Customer;
  action: string;
  onAction: () => void;
}

export function MobileInUse({ owner, action, onAction }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      action={
        <Button look="plain" onClick={onAction}>
          {action}
        </Button>
      }
    >
      {t('customers.mobileInUse', { name: owner.name })}
    </Notice>
  );
}
