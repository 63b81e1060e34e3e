import { type ReactNode, useState } from 'react';
import { pick } from 'zod/mini';
import { mayChangeBankDetails, mayMendPan } from '../../../domain/business';
import type { Business } from '../../../domain/schemas/accounts';
import { businessRequest } from '../../../domain/schemas/requests';
import { KycBanner } from '../../components/business/kyc-banner';
import { Button } from '../../components/controls/button';
import { Notice } from '../../components/feedback/notice';
import { FormScreen } from '../../components/layout/form-screen';
import { Facts, Section } from '../../components/layout/section';
import { formatMobile } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { useApiForm } from '../../store/forms/use-api-form';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { showToast } from '../overlays';
import { changeBusiness, useOwnBusiness } from '../../store/records/business';
import { SupportWays } from '../support';
import { BankFields, businessForm, IdentityFields, PanField } from './business-fields';

const identityRequest = pick(businessRequest, { name: true, category: true });
const identityAndPanRequest = pick(businessRequest, { name: true, category: true, pan: true });

interface Props {
  business: Business;
  onBack: () => void;
}

function Correction({ business, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, category, pan, bankIfsc } = business;
  const form = useApiForm({
    schema: businessForm,
    initial: { name, category, pan, bankIfsc, bankAccount: '', bankAccountAgain: '' },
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
      {business.status === 'active' && <Notice>{t('business.newBankNote')}</Notice>}
      <IdentityFields field={form.field} />
      <BankFields field={form.field} />
    </FormScreen>
  );
}

function Profile({ business, onBack, onCorrect }: Props & { onCorrect: () => void }): ReactNode {
  const { t } = useTranslation();
  const asksPan = mayMendPan(business);
  const form = useApiForm({
    schema: (asksPan ? identityAndPanRequest : identityRequest) as typeof identityAndPanRequest,
    initial: { name: business.name, category: business.category, pan: business.pan },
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
      {asksPan && (
        <>
          <Notice tone="waiting">{t('business.panIsImpossible')}</Notice>
          <div className="card padded">
            <PanField field={form.field} />
          </div>
        </>
      )}
      <IdentityFields field={form.field} />
      <Section title={t('business.bank')}>
        <Facts
          facts={[
            [t('field.account'), business.bankAccountMasked],
            [t('field.ifsc'), business.bankIfsc],
            [t('field.pan'), !asksPan && business.pan],
            [t('field.mobile'), formatMobile(business.ownerMobile)],
          ]}
        />
        {mayChangeBankDetails(business) ? (
          <Button look="tonal" onClick={onCorrect}>
            {t('business.changeBank')}
          </Button>
        ) : (
          <>
            <p className="quiet">{t('problems.bank_details_locked')}</p>
            <SupportWays />
          </>
        )}
      </Section>
    </FormScreen>
  );
}

export function ProfilePage(): ReactNode {
  const business = useOwnBusiness();
  const { back } = useNavigation(paths.settings);
  // A rejection is shown as it comes. A correction that was saved stays while its page leaves.
  const [isCorrecting, setCorrecting] = useState(false);
  if (business.status === 'rejected' && !isCorrecting) setCorrecting(true);
  return isCorrecting && mayChangeBankDetails(business) ? (
    <Correction business={business} onBack={back} />
  ) : (
    <Profile business={business} onBack={back} onCorrect={() => setCorrecting(true)} />
  );
}
