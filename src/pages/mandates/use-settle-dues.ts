// The questions that decide what stays owed on a mandate: Cancel, Write off and Collect by hand.
import { sumOutstanding } from '../../../domain/allocation';
import { formatRupees } from '../../../domain/money';
import type { WriteOffScope } from '../../../domain/schemas/payment-requests';
import type { Mandate } from '../../../domain/schemas/records';
import { useDates } from '../../components/wording/dates';
import { nameMandate, paragraphs } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { confirmTap } from '../../store/device/haptics';
import { forgetUnsentOf } from '../../store/new-mandate/unsent';
import { actOnMandate } from '../../store/records/mandates';
import { readPayableDues, undoWriteOff } from '../../store/records/payments';
import { ask, askWhich, showToast } from '../overlays';
import { useConfirmWaiver } from '../payments/use-confirm-waiver';

type SettleDues = Record<'cancel' | 'writeOff' | 'keepDues', () => Promise<void>>;

export function useSettleDues(mandate: Mandate): SettleDues {
  const { t } = useTranslation();
  const dates = useDates();
  const { id, customerId, customerName: name, nextDebitDate, processingDebits } = mandate;
  const named = nameMandate(t, dates, mandate);
  const confirmWaiver = useConfirmWaiver({ customerId, mandateId: id }, name);
  const readDues = () => readPayableDues({ customerId, mandateId: id });

  /** Read anew, and without a debit that is with the bank, which no write-off touches. */
  async function readOwed() {
    const { dues, overduePaise } = await readDues();
    const allPaise = sumOutstanding(dues.filter((due) => due.holdsDues));
    return {
      isNothing: allPaise === 0,
      isPartOverdue: overduePaise > 0 && overduePaise < allPaise,
      all: formatRupees(allPaise),
      overdue: formatRupees(overduePaise),
      future: formatRupees(allPaise - overduePaise),
    };
  }

  async function cancel(): Promise<void> {
    const { isNothing, isPartOverdue, ...amounts } = await readOwed();
    const question = {
      title: t('mandate.cancel.title'),
      message: paragraphs(
        named,
        t('mandate.cancel.text'),
        processingDebits > 0
          ? t('mandate.processingNote')
          : nextDebitDate && t('mandate.cancel.next', { date: dates.day(nextDebitDate) }),
        !isNothing && t('dues.stillOwed'),
      ),
      yes: t('mandate.cancel.yes'),
      no: t('mandate.cancel.no'),
      destructive: true,
    };
    const choices: (WriteOffScope | 'none')[] = isPartOverdue
      ? ['none', 'future', 'all']
      : ['none', 'all'];
    const options = choices.map((value) => ({
      value,
      label: t(`dues.onCancel.${value}`, amounts),
    }));
    const choice = isNothing ? (await ask(question)) && 'none' : await askWhich(question, options);
    if (!choice) return;
    confirmTap();
    await actOnMandate(id, 'cancel', choice === 'none' ? {} : { writeOff: choice });
    await forgetUnsentOf(id);
    showToast(t('mandate.done.cancel', { name }));
  }

  async function writeOff(): Promise<void> {
    const { isNothing, isPartOverdue, ...amounts } = await readOwed();
    if (isNothing) return showToast(t('problems.nothing_to_write_off'));
    const question = {
      title: t('dues.writeOff.title'),
      message: paragraphs(named, t('dues.writeOff.text')),
      yes: t('dues.writeOff.action'),
      destructive: true,
    };
    const choices: WriteOffScope[] = isPartOverdue ? ['all', 'future'] : ['all'];
    const options = choices.map((value) => ({
      value,
      label: t(`dues.writeOff.${value}`, amounts),
    }));
    const scope = await askWhich(question, options);
    if (!scope || !(await confirmWaiver(scope, amounts[scope]))) return;
    await actOnMandate(id, 'write-off', { writeOff: scope });
    showToast(t('dues.writeOff.done', { name, amount: amounts[scope] }), () =>
      undoWriteOff(mandate),
    );
  }

  async function keepDues(): Promise<void> {
    const { payablePaise } = await readDues();
    if (payablePaise === 0) return showToast(t('dues.keep.nothing'));
    const owed = { name, amount: formatRupees(payablePaise) };
    const agreed = await ask({
      title: t('dues.keep.title'),
      message: paragraphs(named, t('dues.keep.text', owed)),
      yes: t('dues.keep.action'),
    });
    if (!agreed) return;
    await actOnMandate(id, 'keep-dues');
    showToast(t('dues.keep.done', owed));
  }

  return { cancel, writeOff, keepDues };
}
