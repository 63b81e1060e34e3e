import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BUSINESS_CATEGORIES } from '../../../domain/vocabulary';
import { optionsOf, SelectField } from '../../components/controls/fields';
import { AccountField, CodeField, NameField } from '../../components/controls/typed-fields';
import { Section } from '../../components/layout/section';
import type { FieldBinding } from '../../store/forms/use-api-form';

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

export function BankFields({ field }: Props<'pan' | 'bankIfsc' | 'bankAccount'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('business.bank')}>
      <div className="card padded">
        <AccountField {...field('bankAccount')} hint={t('business.accountHint')} />
        <CodeField {...field('bankIfsc')} label={t('field.ifsc')} hint={t('business.ifscHint')} />
        <CodeField {...field('pan')} label={t('field.pan')} hint={t('business.panHint')} />
      </div>
    </Section>
  );
}
