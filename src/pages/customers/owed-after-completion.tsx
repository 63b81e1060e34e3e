import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import { Button } from '../../components/controls/button';
import { Notice } from '../../components/feedback/notice';
import { useTranslation } from '../../components/wording/use-translation';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useMandates } from '../../store/records/mandates';

/** An undo brings back the dues of a completed mandate, but its token is cancelled for good. */
export function OwedAfterCompletion({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const mandates = useMandates({ customerId }).data ?? [];
  return mandates
    .filter(({ status, canSendAgain }) => status === 'completed' && canSendAgain)
    .map(({ id, owedPaise }) => (
      <Notice
        key={id}
        tone="waiting"
        action={
          <Button look="plain" writes onClick={() => open(paths.sendAgain(id))}>
            {t('attention.action.send_again')}
          </Button>
        }
      >
        {t('customers.owedAfterCompletion', { amount: formatRupees(owedPaise) })}
      </Notice>
    ));
}
