import { type ReactNode, useState } from 'react';
import { Button } from '../../components/controls/button';
import { Notice } from '../../components/feedback/notice';
import { NotLoaded } from '../../components/feedback/placeholders';
import { Sheet } from '../../components/layout/sheet';
import { useTranslation } from '../../components/wording/use-translation';
import { usePageShown } from '../../store/navigation/page-shown';
import { type PaymentTarget, usePayableDues } from '../../store/records/payments';
import { RecordPaymentForm } from './record-payment-form';

interface Payer {
  target: PaymentTarget;
  customerName: string;
}

function Dues({ onClose, ...payer }: Payer & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const payable = usePayableDues(payer.target);
  // Once shown the form stays, so that an answer or a question still has somewhere to land.
  const [hadDues, setHadDues] = useState(false);
  if (!payable.data) return <NotLoaded {...payable} />;
  if (payable.data.payablePaise > 0 && !hadDues) setHadDues(true);
  if (!hadDues) return <Notice>{t('record.nothingOwed')}</Notice>;
  return <RecordPaymentForm {...payer} payable={payable.data} onClose={onClose} />;
}

interface RecordPaymentProps extends Payer {
  offered: boolean;
  look?: 'main' | 'tonal';
  /** Buttons that stand beside it. */
  children?: ReactNode;
}

/** The button, and the sheet that it opens. */
export function RecordPayment({
  offered,
  look,
  children,
  ...payer
}: RecordPaymentProps): ReactNode {
  const { t } = useTranslation();
  const shown = usePageShown();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <div className="pair uneven">
        {offered && (
          <Button look={look} writes onClick={() => setOpen(true)}>
            {t('record.title')}
          </Button>
        )}
        {children}
      </div>
      <div hidden>
        <Sheet title={t('record.title')} open={open && shown} onClose={close}>
          <Dues {...payer} onClose={close} />
        </Sheet>
      </div>
    </>
  );
}
