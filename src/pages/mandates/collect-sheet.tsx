import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'zod/mini';
import { formatRupees } from '../../../domain/money';
import type { Mandate } from '../../../domain/schemas/records';
import { Button } from '../../components/controls/button';
import { Form } from '../../components/controls/form';
import { AmountField } from '../../components/controls/typed-fields';
import { Notice } from '../../components/feedback/notice';
import { Sheet } from '../../components/layout/sheet';
import { useDates } from '../../components/wording/dates';
import { confirmTap } from '../../store/device/haptics';
import { amountUpTo } from '../../store/forms/typed-amount';
import { useApiForm } from '../../store/forms/use-api-form';
import { showToast } from '../overlays';
import { collectNow } from '../../store/records/mandates';

interface Props {
  mandate: Mandate;
  onClose: () => void;
}

function CollectForm({ mandate, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { field, submit, busy, problem } = useApiForm({
    schema: object({ amountPaise: amountUpTo(mandate.amountPaise) }),
    initial: { amountPaise: '' },
    async save({ amountPaise }) {
      confirmTap();
      const debit = await collectNow(mandate.id, amountPaise);
      showToast(
        t('collect.booked', {
          amount: formatRupees(debit.amountPaise),
          date: dates.day(debit.scheduledDate),
        }),
      );
      onClose();
    },
  });
  return (
    <Form id="collect" onSubmit={submit}>
      <AmountField
        {...field('amountPaise')}
        hint={t('collect.maximum', { amount: formatRupees(mandate.amountPaise) })}
      />
      <Notice>{t('collect.explanation', { name: mandate.customerName })}</Notice>
      {problem && <Notice tone="bad">{problem}</Notice>}
      <Button submits="collect" writes busy={busy}>
        {t('collect.confirm')}
      </Button>
    </Form>
  );
}

export function CollectSheet({ open, ...props }: Props & { open: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('collect.title')} open={open} onClose={props.onClose}>
      <CollectForm {...props} />
    </Sheet>
  );
}
