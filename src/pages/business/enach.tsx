import type { ReactNode } from 'react';
import { extend } from 'zod/mini';
import { isPersonalPan, isPossiblePan } from '../../../domain/business';
import type { Business } from '../../../domain/schemas/accounts';
import { personalPan } from '../../../domain/schemas/fields';
import { enachRequest } from '../../../domain/schemas/requests';
import { BUSINESS_TYPES } from '../../../domain/vocabulary';
import { KycBanner } from '../../components/business/kyc-banner';
import { Button } from '../../components/controls/button';
import { optionsOf, SelectField, TextField } from '../../components/controls/fields';
import {
  AccountField,
  CodeField,
  EmailField,
  NameField,
} from '../../components/controls/typed-fields';
import { Notice } from '../../components/feedback/notice';
import { FormScreen } from '../../components/layout/form-screen';
import { Screen } from '../../components/layout/screen';
import { Section } from '../../components/layout/section';
import { useTranslation } from '../../components/wording/use-translation';
import { useApiForm } from '../../store/forms/use-api-form';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { showToast } from '../overlays';
import { SupportWays } from '../support';
import { AcceptTerms } from './accept-terms';
import { accountTypedEarlier, turnOnEnach, useOwnBusiness } from '../../store/records/business';

const withOwnerPan = extend(enachRequest, {
  ownerPan: personalPan,
}) as unknown as typeof enachRequest;

function EnachForm({ business, onBack }: { business: Business; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const asksOwnerPan = !isPersonalPan(business.pan);
  const form = useApiForm({
    schema: asksOwnerPan ? withOwnerPan : enachRequest,
    initial: {
      email: '',
      ownerName: '',
      businessType: 'proprietorship',
      address: { street: '', city: '', state: '', postalCode: '' },
      ...business.enachApplication,
      ownerPan: business.enachApplication?.ownerPan ?? '',
      bankAccount: accountTypedEarlier() ?? '',
    },
    draftName: 'enach',
    async save(body) {
      await turnOnEnach(body);
      showToast(t('enach.applied'));
      onBack();
    },
  });
  const { field } = form;
  const states = Object.entries(t('states', { returnObjects: true }));

  return (
    <FormScreen title={t('enach.turnOn')} action={t('enach.apply')} form={form} onBack={onBack}>
      {business.enachStatus === 'rejected' && (
        <Notice tone="bad" title={t('enach.rejected')}>
          {business.enachRejectionReason ?? t('kyc.noReason')}
        </Notice>
      )}
      <p className="quiet">{t('enach.explanation')}</p>
      <div className="card padded">
        <NameField {...field('ownerName')} label={t('enach.ownerName')} autoComplete="name" />
        {asksOwnerPan && <CodeField {...field('ownerPan')} label={t('enach.ownerPan')} />}
        <EmailField {...field('email')} autoComplete="email" />
        <SelectField
          {...field('businessType')}
          label={t('enach.businessType')}
          options={optionsOf(BUSINESS_TYPES, (type) => t(`businessType.${type}`))}
        />
        <AccountField
          {...field('bankAccount')}
          hint={t('enach.accountHint', { digits: business.bankAccountMasked.slice(-4) })}
        />
      </div>
      <Section title={t('enach.address')}>
        <div className="card padded">
          <NameField
            {...field('address.street')}
            label={t('enach.street')}
            autoComplete="address-line1"
          />
          <div className="pair">
            <NameField
              {...field('address.city')}
              label={t('enach.city')}
              autoComplete="address-level2"
            />
            <TextField
              {...field('address.postalCode')}
              label={t('enach.postalCode')}
              inputMode="numeric"
              autoComplete="postal-code"
            />
          </div>
          <SelectField
            {...field('address.state')}
            label={t('enach.state')}
            blank={t('common.choose')}
            options={states.map(([value, label]) => ({ value, label }))}
          />
        </div>
      </Section>
      <AcceptTerms {...field('acceptTerms')} />
    </FormScreen>
  );
}

export function EnachPage(): ReactNode {
  const { t } = useTranslation();
  const business = useOwnBusiness();
  const { back, open } = useNavigation(paths.settings);
  const { status, enachStatus, enachAwaitsBank } = business;
  const mayApply =
    status === 'active' && (enachStatus === 'not_started' || enachStatus === 'rejected');
  if (mayApply && isPossiblePan(business.pan))
    return <EnachForm business={business} onBack={back} />;
  return (
    <Screen title={t('rail.enach')} onBack={back}>
      <KycBanner business={business} />
      {mayApply && (
        <>
          <Notice tone="waiting">{t('business.panIsImpossible')}</Notice>
          <Button onClick={() => open(paths.profile)}>{t('kyc.correct')}</Button>
        </>
      )}
      {enachAwaitsBank && (
        <>
          <Notice tone="waiting" title={t('enach.stopped')}>
            {t('enach.stoppedNote')}
          </Notice>
          <SupportWays />
        </>
      )}
      {enachStatus === 'pending' && !enachAwaitsBank && (
        <Notice tone="waiting">{t('enach.pendingNote')}</Notice>
      )}
      {enachStatus === 'active' && <Notice tone="good">{t('enach.activeNote')}</Notice>}
    </Screen>
  );
}
