import type { ReactNode } from 'react';
import * as z from 'zod/mini';
import { normaliseCode } from '../../../domain/normalise';
import { businessRequest } from '../../../domain/schemas/requests';
import { BUSINESS_CATEGORIES } from '../../../domain/vocabulary';
import { optionsOf, SelectField } from '../../components/controls/fields';
import { AccountField, CodeField, NameField } from '../../components/controls/typed-fields';
import { Section } from '../../components/layout/section';
import { useTranslation } from '../../components/wording/use-translation';
import type { FieldBinding } from '../../store/forms/use-api-form';

/** An account number has no check digit, so only typing it twice catches a slip. */
export const businessForm = z.pipe(
  z.extend(businessRequest, { bankAccountAgain: z.string() }).check(
    z.refine((typed) => normaliseCode(typed.bankAccountAgain) === typed.bankAccount, {
      path: ['bankAccountAgain'],
      error: 'accounts_differ',
    }),
  ),
  z.transform(({ bankAccountAgain: _again, ...request }) => request),
);

interface Props<Name> {
  field: (name: Name) => FieldBinding;
}

export function IdentityFields({ field }: Props<'name' | 'category'>): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="card padded">
      <NameField {...field('name')} label={t('business.name')} hint={t('business.nameHint')} />
      <SelectField
        {...field('category')}
        label={t('business.category')}
        blank={t('common.choose')}
        options={optionsOf(BUSINESS_CATEGORIES, (category) => t(`category.${category}`))}
      />
    </div>
  );
}

export function PanField({ field }: Props<'pan'>): ReactNode {
  const { t } = useTranslation();
  return <CodeField {...field('pan')} label={t('field.pan')} hint={t('business.panHint')} />;
}

export function BankFields({
  field,
}: Props<'pan' | 'bankIfsc' | 'bankAccount' | 'bankAccountAgain'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('business.bank')}>
      <div className="card padded">
        <AccountField {...field('bankAccount')} hint={t('business.accountHint')} />
        <AccountField {...field('bankAccountAgain')} label={t('business.accountAgain')} />
        <CodeField {...field('bankIfsc')} label={t('field.ifsc')} hint={t('business.ifscHint')} />
        <PanField field={field} />
      </div>
    </Section>
  );
}
