import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { whyNotOnRail } from '../../../domain/rail-standing';
import type { SteadyConfig } from '../../../domain/schemas/accounts';
import { RAILS } from '../../../domain/vocabulary';
import { Choice } from '../../components/controls/choice';
import { EmailField } from '../../components/controls/typed-fields';
import { Notice } from '../../components/feedback/notice';
import { Section } from '../../components/layout/section';
import { useTranslation } from '../../components/wording/use-translation';
import { isAboveUpiLimit } from '../../store/new-mandate/check-form';
import type { MandateForm } from '../../store/new-mandate/mandate-form';
import { useOwnBusiness } from '../../store/records/business';
import { useChoice, useRail, useTextField } from './form-fields';

function EnachNeeds(): ReactNode {
  const { t } = useTranslation();
  const business = useOwnBusiness();
  const { enachStatus, enachAwaitsBank } = business;
  const pendingNote = enachAwaitsBank ? t('enach.stoppedNote') : t('enach.pendingNote');
  return (
    <>
      <EmailField
        {...useTextField('email')}
        label={t('newMandate.customerEmail')}
        hint={t('problems.email_needed')}
      />
      {whyNotOnRail(business, 'enach') && (
        <Notice tone="waiting">
          {enachStatus === 'pending' ? pendingNote : t('newMandate.enachOff')}
        </Notice>
      )}
    </>
  );
}

export function RailStep({ config }: { config: SteadyConfig }): ReactNode {
  const { rails } = config;
  const { t } = useTranslation();
  const rail = useRail(config);
  const upiIsOut = useWatch({ compute: (form: MandateForm) => isAboveUpiLimit(form, config) });
  return (
    <Section step={6} title={t('field.rail')}>
      <Choice
        look="segments"
        label={t('field.rail')}
        options={RAILS.map((value) => ({
          value,
          label: t(`rail.${value}`),
          disabled: !rails[value] || (value === 'upi' && upiIsOut),
        }))}
        value={rail}
        onChange={useChoice('rail').onChange}
      />
      <p className="quiet">{t(`newMandate.railNote.${rail}`)}</p>
      {RAILS.filter((each) => !rails[each]).map((each) => (
        <Notice key={each}>{t('newMandate.railUnavailable', { rail: t(`rail.${each}`) })}</Notice>
      ))}
      {rail === 'enach' && rails.enach && <EnachNeeds />}
    </Section>
  );
}
