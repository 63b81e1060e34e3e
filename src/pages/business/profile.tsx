import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pick } from 'zod/mini';
import type { Business } from '../../../domain/schemas/records';
import { businessRequest } from '../../../domain/schemas/requests';
import { KycBanner } from '../../components/business/kyc-banner';
import { FormScreen } from '../../components/layout/form-screen';
import { Facts, Section } from '../../components/layout/section';
import { formatMobile } from '../../components/wording/phrases';
import { useApiForm } from '../../store/forms/use-api-form';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { showToast } from '../overlays';
import { changeBusiness, useOwnBusiness } from '../../store/records/business';
import { BankFields, IdentityFields } from './business-fields';

const identityRequest = pick(businessRequest, { name: true, category: true });

interface Props {
  business: Business;
  onBack: () => void;
}

function Correction({ business, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, category, pan, bankIfsc } = business;
  const form = useApiForm({
    schema: businessRequest,
    initial: { name, category, pan, bankIfsc, bankAccount: '' },
    draftName: 'kyc',
    editing: business,
    async save(body, seen) {
      await changeBusiness({ ...body, seen });
      showToast(t('kyc.sentAgain'));
      onBack();
    },
  });
  return (
    <FormScreen title={t('kyc.correct')} action={t('kyc.sendAgain')} form={form} onBack={onBack}>
      <KycBanner business={business} />
      <IdentityFields field={form.field} />
      <BankFields field={form.field} />
    </FormScreen>
  );
}

function Profile({ business, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: identityRequest,
    initial: { name: business.name, category: business.category },
    draftName: 'profile',
    editing: business,
    async save(body, seen) {
      await changeBusiness({ ...body, seen });
      showToast(t('common.saved'));
      onBack();
    },
  });
  return (
    <FormScreen title={t('business.profile')} action={t('common.save')} form={form} onBack={onBack}>
      <KycBanner business={business} />
      <IdentityFields field={form.field} />
      <Section title={t('business.bank')}>
        <Facts
          facts={[
            [t('field.account'), business.bankAccountMasked],
            [t('field.ifsc'), business.bankIfsc],
            [t('field.pan'), business.pan],
            [t('field.mobile'), formatMobile(business.ownerMobile)],
          ]}
        />
        <p className="quiet">{t('problems.bank_details_locked')}</p>
      </Section>
    </FormScreen>
  );
}

export function ProfilePage(): ReactNode {
  const business = useOwnBusiness();
  const { back } = useNavigation(paths.settings);
  // A rejection is shown as it comes. A correction that was saved stays while its page leaves.
  const [wasRejected, setWasRejected] = useState(false);
  if (business.status === 'rejected' && !wasRejected) setWasRejected(true);
  const Form = wasRejected && business.status !== 'active' ? Correction : Profile;
  return <Form business={business} onBack={back} />;
}
