import { chatbubbleOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/controls/button';
import { lazyPart } from '../../components/lazy-part';
import { useTranslation } from '../../components/wording/use-translation';
import { usePageShown } from '../../store/navigation/page-shown';
import type { RemindTarget } from './remind-sheet';

const RemindSheet = lazyPart(async () => (await import('./remind-sheet')).RemindSheet);

interface RemindProps {
  target: RemindTarget;
  /** The sheet stays when the button goes, as it does if the payer pays meanwhile. */
  offered: boolean;
  withoutIcon?: boolean;
}

/** The button, and the sheet that it opens. A list has one in each row, so the sheet comes on a tap. */
export function Remind({ target, offered, withoutIcon }: RemindProps): ReactNode {
  const { t } = useTranslation();
  const shown = usePageShown();
  const [sheet, setSheet] = useState<'unused' | 'open' | 'closed'>('unused');
  return (
    <>
      {offered && (
        <Button
          look="tonal"
          icon={withoutIcon ? undefined : chatbubbleOutline}
          onClick={() => setSheet('open')}
        >
          {t('remind.action')}
        </Button>
      )}
      {sheet !== 'unused' && (
        <div hidden>
          <RemindSheet
            target={target}
            open={sheet === 'open' && shown}
            onClose={() => setSheet('closed')}
          />
        </div>
      )}
    </>
  );
}
