import { arrowUndoOutline, shareSocialOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import type { Payment } from '../../../domain/schemas/payments';
import { Button } from '../../components/controls/button';
import { Notice } from '../../components/feedback/notice';
import { Sheet } from '../../components/layout/sheet';
import { byId, LongList } from '../../components/lists/long-list';
import { PaymentDetails } from '../../components/payments/payment-details';
import { PaymentRow } from '../../components/payments/payment-row';
import { useDates } from '../../components/wording/dates';
import { namesOfPayment } from '../../components/wording/payments';
import { useTranslation } from '../../components/wording/use-translation';
import { useTask } from '../../store/api/use-task';
import type { List } from '../../store/cache/use-list';
import { usePageShown } from '../../store/navigation/page-shown';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { hasReceipt, reversePayment, usePayment } from '../../store/records/payments';
import { showToast } from '../overlays';
import { useSharing } from '../sharing';
import { useRefund } from './use-refund';
import { useTables } from '../wide/wide-tables';

interface OpenedProps {
  row: Payment;
  withName?: boolean;
  onClose: () => void;
}

function OpenedPayment({ row, withName, onClose }: OpenedProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { open } = useNavigation();
  const payment = usePayment(row);
  const task = useTask();
  const refund = useRefund();
  const { shareReceipt } = useSharing();

  async function undo(): Promise<void> {
    await reversePayment(payment.id, 'undo');
    showToast(t('payment.undone', namesOfPayment(dates, payment)));
    onClose();
  }

  function openCustomer(): void {
    onClose();
    open(paths.customer(payment.customerId));
  }

  return (
    <>
      <PaymentDetails payment={payment} onOpenCustomer={withName ? openCustomer : undefined} />
      {payment.canRefund && <Notice tone="waiting">{t('payment.overpaidNote')}</Notice>}
      {task.problem && <Notice tone="bad">{task.problem}</Notice>}
      {payment.canRefund && (
        <Button
          look="tonal"
          writes
          busy={task.busy}
          onClick={() => task.run(() => refund(payment))}
        >
          {t('payment.refund.action')}
        </Button>
      )}
      {payment.canUndo && (
        <Button
          look="tonal"
          icon={arrowUndoOutline}
          writes
          busy={task.busy}
          onClick={() => task.run(undo)}
        >
          {t('payment.undo')}
        </Button>
      )}
      {hasReceipt(payment) && (
        <Button icon={shareSocialOutline} onClick={() => shareReceipt(payment)}>
          {t('debit.shareReceipt')}
        </Button>
      )}
    </>
  );
}

interface PaymentListProps {
  label: string;
  list: List<Payment>;
  empty: ReactNode;
  /** For a list of many customers' payments. */
  withName?: boolean;
}

/** A row opens its payment in a sheet, with the receipt, Undo and Refund. */
export function PaymentList({ withName, ...list }: PaymentListProps): ReactNode {
  const { t } = useTranslation();
  const shown = usePageShown();
  // The row outlasts `isOpen`, so that the sheet is not empty while it slides away.
  const [opened, setOpened] = useState<{ row?: Payment; isOpen: boolean }>({ isOpen: false });
  const tables = useTables();
  const openRow = (row: Payment): void => setOpened({ row, isOpen: true });
  const close = (): void => setOpened(({ row }) => ({ row, isOpen: false }));
  return (
    <div className="stack">
      {tables ? (
        <tables.Payments {...list} onOpen={openRow} />
      ) : (
        <LongList {...list} keyOf={byId}>
          {(row) => <PaymentRow payment={row} withName={withName} onOpen={() => openRow(row)} />}
        </LongList>
      )}
      <div hidden>
        <Sheet title={t('payment.title')} open={opened.isOpen && shown} onClose={close}>
          {opened.row && (
            <OpenedPayment
              key={opened.row.id}
              row={opened.row}
              withName={withName}
              onClose={close}
            />
          )}
        </Sheet>
      </div>
    </div>
  );
}
