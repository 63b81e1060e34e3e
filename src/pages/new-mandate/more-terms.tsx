import { chevronDown } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { type Frequency, LONG_FREQUENCIES } from '../../../domain/vocabulary';
import { Choice } from '../../components/controls/choice';
import { optionsOf } from '../../components/controls/fields';
import { Icon } from '../../components/controls/icon';
import { AmountField } from '../../components/controls/typed-fields';
import { Section } from '../../components/layout/section';
import { Row } from '../../components/lists/row';
import { useTranslation } from '../../components/wording/use-translation';
import { hasRareTerms, type MandateForm } from '../../store/new-mandate/mandate-form';
import { useChoice, useTextField } from './form-fields';

/** `owesAlready` where the mandate takes over dues, which stand whatever becomes of it. */
interface Props {
  owesAlready: boolean;
}

function FixedTerms({ owesAlready }: Props): ReactNode {
  const { t } = useTranslation();
  const { register } = useFormContext<MandateForm>();
  return (
    <>
      <div className="pair">
        <AmountField {...useTextField('price')} label={t('more.price')} small />
        <AmountField {...useTextField('downPayment')} label={t('more.downPayment')} small />
      </div>
      <p className="quiet">{t('more.priceHint')}</p>
      <AmountField
        {...useTextField('maxAmountPaise')}
        label={t('more.maximum')}
        hint={t('more.maximumHint')}
        small
      />
      {!owesAlready && (
        <label className="agree">
          <input type="checkbox" {...register('keepDues')} />
          {t('more.keepDues')}
        </label>
      )}
    </>
  );
}

/** The rarer terms. They are never hidden while one of them is set. */
export function MoreTerms(props: Props): ReactNode {
  const { t } = useTranslation();
  const frequency = useChoice('frequency');
  const isFixed = useChoice('amountType').value === 'fixed';
  const isUsed = useWatch({ compute: hasRareTerms });
  const [open, setOpen] = useState(isUsed);
  if (isUsed && !open) setOpen(true);

  if (!open) {
    return (
      <div className="card">
        <Row
          title={t('more.title')}
          note={t('more.note')}
          end={<Icon icon={chevronDown} className="chevron" />}
          onOpen={() => setOpen(true)}
        />
      </div>
    );
  }
  return (
    <Section isCard title={t('more.title')}>
      <Choice
        {...frequency}
        look="segments"
        label={t('more.longer')}
        options={optionsOf<Frequency>(LONG_FREQUENCIES, (each) => t(`frequency.${each}`))}
      />
      {isFixed && <FixedTerms {...props} />}
    </Section>
  );
}
