// Fields that recur across forms, each with the keyboard that it needs.
import type { ReactNode } from 'react';
import { useTranslation } from '../wording/use-translation';
import { TextField, type TextFieldProps } from './fields';

type Props = Partial<TextFieldProps>;

export function MobileField(props: Props): ReactNode {
  const { t } = useTranslation();
  return <TextField label={t('field.mobile')} prefix="+91" type="tel" {...props} />;
}

export function EmailField(props: Props): ReactNode {
  const { t } = useTranslation();
  return <TextField label={t('field.email')} inputMode="email" autoCapitalize="none" {...props} />;
}

export function AmountField({ small, ...props }: Props & { small?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('field.amount')}
      prefix="₹"
      inputMode="decimal"
      className={small ? undefined : 'amount-input'}
      {...props}
    />
  );
}

export function NameField(props: Props): ReactNode {
  const { t } = useTranslation();
  return <TextField label={t('field.name')} autoCapitalize="words" {...props} />;
}

/** For a PAN or an IFSC. */
export function CodeField(props: TextFieldProps): ReactNode {
  return (
    <TextField autoCapitalize="characters" autoCorrect="off" className="capitals" {...props} />
  );
}

export function AccountField(props: Props): ReactNode {
  const { t } = useTranslation();
  return <TextField label={t('field.account')} inputMode="numeric" {...props} />;
}
