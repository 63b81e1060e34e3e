import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { BatchKind } from '../../../domain/batch-words';
import { AMOUNT_TYPES, FREQUENCIES, PURPOSES, RAILS } from '../../../domain/vocabulary';
import { DateField } from '../../components/controls/date-field';
import { optionsOf, SelectField, TextField } from '../../components/controls/fields';
import { AmountField, EmailField, MobileField } from '../../components/controls/typed-fields';
import { nameField, type RowField } from '../../components/wording/batches';
import { useTranslation } from '../../components/wording/use-translation';
import type { ValuesForm } from '../../store/forms/use-values-form';

interface Props {
  form: ValuesForm;
  kind: BatchKind;
  name: RowField;
  hint?: string;
}

/** One value of a row or of the terms, with the control that it needs. */
export function ValueField({ form: { form, field }, kind, name, hint }: Props): ReactNode {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name });
  const props = { ...field(name), label: nameField(t, kind, name), hint };
  const options = {
    purpose: optionsOf(PURPOSES, (each) => t(`purpose.${each}`)),
    amountType: optionsOf(AMOUNT_TYPES, (each) => t(`amountType.${each}`)),
    frequency: optionsOf(FREQUENCIES, (each) => t(`frequency.${each}`)),
    rail: optionsOf(RAILS, (each) => t(`rail.${each}`)),
  };
  switch (name) {
    case 'purpose':
    case 'amountType':
    case 'frequency':
    case 'rail':
      return <SelectField {...props} options={options[name]} />;
    case 'startDate':
    case 'endDate':
    case 'date':
      return <DateField {...props} day={typed} />;
    case 'amountPaise':
    case 'maxAmountPaise':
      return <AmountField {...props} />;
    case 'mobile':
      return <MobileField {...props} />;
    case 'email':
      return <EmailField {...props} />;
    default:
      return <TextField {...props} inputMode={name === 'totalDebits' ? 'numeric' : undefined} />;
  }
}
