import { formatRupees } from '../../../domain/money';
import { useTranslation } from '../../components/wording/use-translation';
import type { ConfirmDuplicate } from '../../store/new-mandate/send-new-mandate';
import { ask } from '../overlays';

export function useConfirmDuplicate(): ConfirmDuplicate {
  const { t } = useTranslation();
  return ({ customerName: name, amountPaise, purpose }) =>
    ask({
      title: t('newMandate.duplicate.title'),
      message: t('newMandate.duplicate.text', {
        name,
        amount: formatRupees(amountPaise),
        purpose: t(`purpose.${purpose}`),
      }),
      yes: t('newMandate.duplicate.yes'),
    });
}
