import { type ReactNode, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { formatRupees } from '../../../domain/money';
import type { SuccessorProposal } from '../../../domain/schemas/successor';
import { duesTakenOver } from '../../../domain/send-again';
import { Notice } from '../../components/feedback/notice';
import { useTranslation } from '../../components/wording/use-translation';
import { checkTerms } from '../../store/new-mandate/check-form';
import type { Calendar, MandateForm } from '../../store/new-mandate/mandate-form';

interface Props {
  proposal: SuccessorProposal;
  calendar: Calendar;
}

/** How much of the old mandate's dues the terms cover, as they are typed. */
export function OldDues({ proposal, calendar }: Props): ReactNode {
  const { t } = useTranslation();
  const { setValue } = useFormContext<MandateForm>();
  const form = useWatch<MandateForm>() as MandateForm;
  const { owedPaise } = proposal;

  // Corrected to another customer, it is no longer sent in the old one's place.
  const replacesId = form.customerId === proposal.customerId ? proposal.replacesMandateId : '';
  useEffect(() => {
    if (form.replacesMandateId !== replacesId) setValue('replacesMandateId', replacesId);
  }, [form.replacesMandateId, replacesId, setValue]);

  const { terms } = checkTerms(form, calendar);
  if (owedPaise === 0 || !terms) return null;
  const leftPaise = owedPaise - duesTakenOver(terms, owedPaise);
  const owed = formatRupees(owedPaise);
  return leftPaise > 0 ? (
    <Notice tone="waiting">{t('dues.staysOwed', { owed, left: formatRupees(leftPaise) })}</Notice>
  ) : (
    <p className="quiet">{t('dues.covered', { owed })}</p>
  );
}
