import { add } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/button';
import { ActionBar } from '../../components/layout/action-bar';
import { useTranslation } from '../../components/wording/use-translation';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';

interface Props {
  customerId?: string;
  problem?: string | null;
  look?: 'main' | 'tonal';
}

export function NewMandateBar({ customerId, problem, look }: Props): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  return (
    <ActionBar problem={problem}>
      <div className="pair">
        {!customerId && (
          <Button look="tonal" onClick={() => open(paths.import)}>
            {t('import.title')}
          </Button>
        )}
        <Button
          look={look}
          icon={add}
          writes
          onClick={() => open(customerId ? paths.newMandateFor(customerId) : paths.newMandate)}
        >
          {t('newMandate.title')}
        </Button>
      </div>
    </ActionBar>
  );
}
