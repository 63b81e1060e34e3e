import { type ReactNode, useId, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { formatRupees, parseRupees } from '../../../domain/money';
import type { PaymentPreview } from '../../../domain/schemas/payment-requests';
import type { Payment } from '../../../domain/schemas/payments';
import { PAYMENT_METHODS } from '../../../domain/vocabulary';
import { useAppStatus } from '../../components/app-status';
import { Button } from '../../components/controls/button';
import { Choice } from '../../components/controls/choice';
import { DateField } from '../../components/controls/date-field';
import { optionsOf, TextField } from '../../components/controls/fields';
import { Form } from '../../components/controls/form';
import { AmountField } from '../../components/controls/typed-fields';
import { Notice } from '../../components/feedback/notice';
import { ClearedDues } from '../../components/payments/cleared-dues';
import { useDates } from '../../components/wording/dates';
import { namesOfPayment } from '../../components/wording/payments';
import { useTranslation } from '../../components/wording/use-translation';
import { confirmTap } from '../../store/device/haptics';
import { typedPayment } from '../../store/forms/typed-payment';
import { typedRupees } from '../../store/forms/typed-amount';
import { useApiForm } from '../../store/forms/use-api-form';
import { type PaymentTarget, recordPayment, reversePayment } from '../../store/records/payments';
import { ask, showToast } from '../overlays';
import { useConfirmCompletion } from './use-confirm-completion';

interface Props {
  target: PaymentTarget;
  customerName: string;
  payable: PaymentPreview;
  onClose: () => void;
}

export function RecordPaymentForm({ target, customerName, payable, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { today } = useAppStatus();
  const formId = useId();
  const { customerId, mandateId = null, debitId = null } = target;
  const { payablePaise, payOffPaise, overduePaise } = payable;

  const confirmCompletion = useConfirmCompletion(target, customerName);
  const isAnother = (earlier: Payment): Promise<boolean> =>
    ask({
      title: t('record.again.title'),
      message: t('record.again.text', {
        ...namesOfPayment(dates, earlier),
        time: dates.moment(earlier.recordedAt, 'shortMoment'),
      }),
      yes: t('record.again.yes'),
      no: t('record.again.no'),
    });

  const { form, field, submit, busy, problem, discardDraft } = useApiForm({
    schema: typedPayment(payablePaise),
    initial: { amountPaise: '', method: 'cash', receivedOn: '', note: '' },
    draftName: `payment ${debitId ?? mandateId ?? customerId}`,
    async save(typed) {
      if (!(await confirmCompletion(typed.amountPaise, typed.receivedOn))) return;
      confirmTap();
      const body = { ...typed, mandateId, debitId };
      const payment = await recordPayment(customerId, body, { today, isAnother });
      if (payment) {
        const undo = (): Promise<Payment> => reversePayment(payment.id, 'undo');
        showToast(t('record.done', namesOfPayment(dates, payment)), undo);
      }
      onClose();
    },
  });
  const { control } = form;
  const method = useController({ control, name: 'method' }).field;
  const [amount, receivedOn, note] = useWatch({
    control,
    name: ['amountPaise', 'receivedOn', 'note'],
  });
  const [showsMore, setShowsMore] = useState(Boolean(receivedOn || note));
  const amountPaise = parseRupees(amount) ?? 0;

  const fill = (label: string, paise: number): ReactNode => (
    <Button
      look="tonal"
      onClick={() => form.setValue('amountPaise', typedRupees(paise), { shouldValidate: true })}
    >
      {label}
      <br />
      {formatRupees(paise)}
    </Button>
  );

  return (
    <Form id={formId} onSubmit={submit} onDiscardDraft={discardDraft}>
      {payable.dues.some((due) => due.isBeingPaid) && (
        <Notice tone="waiting" title={t('debit.beingPaid')}>
          {t('debit.mayBePaidTwice')}
        </Notice>
      )}
      <AmountField {...field('amountPaise')} autoFocus />
      <div className="pair">
        {overduePaise > 0 && overduePaise < payOffPaise && fill(t('record.overdue'), overduePaise)}
        {payOffPaise > 0 && fill(t('record.everything'), payOffPaise)}
      </div>
      <Choice
        look="segments"
        label={t('record.how')}
        options={optionsOf(PAYMENT_METHODS, (each) => t(`payment.method.${each}`))}
        value={method.value}
        onChange={method.onChange}
      />
      {amountPaise <= payablePaise && <ClearedDues dues={payable.dues} amountPaise={amountPaise} />}
      {showsMore ? (
        <>
          <DateField
            {...field('receivedOn')}
            day={receivedOn}
            blankAs={t('common.today')}
            label={t('record.receivedOn')}
            max={today}
          />
          <TextField {...field('note')} label={t('payment.note')} optional />
        </>
      ) : (
        <Button look="plain" onClick={() => setShowsMore(true)}>
          {t('record.more')}
        </Button>
      )}
      <div className="sheet-action">
        {problem && <Notice tone="bad">{problem}</Notice>}
        <Button submits={formId} writes busy={busy}>
          {t('common.save')}
        </Button>
      </div>
    </Form>
  );
}
