import { calendarOutline, pauseOutline, pricetagOutline, receiptOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { isInForce } from '../../../domain/mandate-lifecycle';
import type { Debit, Mandate } from '../../../domain/schemas/records';
import { Sheet } from '../../components/layout/sheet';
import { useTranslation } from '../../components/wording/use-translation';
import { usePageShown } from '../../store/navigation/page-shown';
import type { MenuItem } from '../header-menu';
import { BillForm } from './bill-form';
import { DEBIT_FORMS, InstalmentsForm } from './debits-form';
import { PauseForm } from './pause-form';

const ICONS = {
  amount: pricetagOutline,
  date: calendarOutline,
  bill: receiptOutline,
  pause: pauseOutline,
};

type Change = keyof typeof ICONS;

/** Items for a header's menu, and the sheets that they open. */
interface ChangeSheets {
  items: MenuItem[];
  sheets: ReactNode;
}

function useChangeSheets<Kind extends Change>(
  offered: Record<Kind, boolean>,
  form: (kind: Kind, close: () => void) => ReactNode,
): ChangeSheets {
  const { t } = useTranslation();
  const shown = usePageShown();
  const [opened, setOpened] = useState<Kind>();
  const kinds = Object.keys(offered) as Kind[];
  const titleOf = (kind: Change): string => t(`change.${kind}.title`);
  return {
    items: kinds
      .filter((kind) => offered[kind])
      .map((kind) => ({
        label: titleOf(kind),
        icon: ICONS[kind],
        onChoose: () => setOpened(kind),
      })),
    sheets: (
      <div hidden>
        {kinds.map((kind) => {
          // A sheet says that it has closed only after sliding away, when another may be open.
          const close = (): void => setOpened((now) => (now === kind ? undefined : now));
          return (
            <Sheet key={kind} title={titleOf(kind)} open={opened === kind && shown} onClose={close}>
              {form(kind, close)}
            </Sheet>
          );
        })}
      </div>
    ),
  };
}

export function useMandateChanges(mandate: Mandate): ChangeSheets {
  const isApproved = isInForce(mandate.status);
  const isByHand = mandate.collectedByHand && !mandate.replacedByMandateId;
  const isFixed = mandate.amountType === 'fixed';
  return useChangeSheets(
    {
      amount: isFixed && (isApproved || isByHand),
      date: isFixed && isApproved,
      bill: mandate.status === 'active' || isByHand,
      pause: isApproved,
    },
    (kind, onClose) => {
      if (kind === 'bill') return <BillForm isBill {...{ mandate, onClose }} />;
      if (kind === 'pause') return <PauseForm {...{ mandate, onClose }} />;
      return <InstalmentsForm what={kind} {...{ mandate, onClose }} />;
    },
  );
}

export function useDebitChanges(debit: Debit): ChangeSheets {
  const { id: debitId, mandateId, customerName, canChange } = debit;
  const canMove = canChange && debit.status !== 'removed';
  return useChangeSheets({ amount: canChange, date: canMove }, (kind, onClose) => {
    const Form = DEBIT_FORMS[kind];
    return <Form target={{ mandateId, customerName, debitId, scope: 'one' }} onClose={onClose} />;
  });
}
