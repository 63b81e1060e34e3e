import type { ReactNode } from 'react';
import type { BusinessCategory } from '../../../domain/vocabulary';
import { Button } from '../../components/controls/button';
import { FormScreen } from '../../components/layout/form-screen';
import { useTranslation } from '../../components/wording/use-translation';
import { useApiForm } from '../../store/forms/use-api-form';
import { currentLanguage } from '../../store/language/language';
import { createBusiness } from '../../store/records/business';
import { signOut } from '../../store/session/session';
import { BankFields, businessForm, IdentityFields } from './business-fields';

export function BusinessSetupPage(): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: businessForm,
    initial: {
      name: '',
      category: '' as BusinessCategory,
      pan: '',
      bankIfsc: '',
      bankAccount: '',
      bankAccountAgain: '',
    },
    save: (body) => createBusiness({ ...body, language: currentLanguage() }),
  });
  return (
    <FormScreen title={t('business.setUp')} action={t('common.save')} form={form}>
      <p className="quiet">{t('business.setUpNote')}</p>
      <IdentityFields field={form.field} />
      <BankFields field={form.field} />
      <Button look="plain" onClick={signOut}>
        {t('settings.signOut')}
      </Button>
    </FormScreen>
  );
}
