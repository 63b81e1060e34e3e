import { personAddOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { flushSync } from 'react-dom';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import type { Customer } from '../../../domain/schemas/records';
import { matchesSearch } from '../../../domain/search/search';
import { Button } from '../../components/controls/button';
import { Icon } from '../../components/controls/icon';
import { MobileField, NameField } from '../../components/controls/typed-fields';
import { useSearchTerm } from '../../components/controls/use-search-term';
import { MobileInUse } from '../../components/customers/mobile-in-use';
import { Section } from '../../components/layout/section';
import { Avatar, Row } from '../../components/lists/row';
import { formatMobile } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import {
  type CustomerFields,
  customerFields,
  type MandateForm,
} from '../../store/new-mandate/mandate-form';
import { useCustomerSuggestions, useMobileOwner } from '../../store/records/customers';
import { digitsOf } from '../../store/records/search';
import { ContactButton } from '../customers/contact-button';
import { useTextField } from './form-fields';

interface PickProps {
  onPick: (customer: Customer) => void;
}

function Finder({
  onPick,
  onNew,
}: PickProps & { onNew: (known: { name: string; mobile: string }) => void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { field, fieldState } = useController<MandateForm>({ name: 'customerId' });
  const term = useSearchTerm(typed);
  const { data = [], isOutdated } = useCustomerSuggestions(term);
  const text = typed.trim();
  // Until the search catches up, a row that no longer matches must not be there to be tapped.
  const found =
    isOutdated || term !== text ? data.filter((customer) => matchesSearch(text, customer)) : data;

  return (
    <>
      <NameField
        ref={field.ref}
        name={field.name}
        label={t('newMandate.findCustomer')}
        placeholder={t('newMandate.findCustomer')}
        hideLabel
        value={typed}
        onChange={(event) => setTyped(event.target.value)}
        problem={fieldState.error?.message}
      />
      {!text && <ContactButton onPick={onNew} />}
      <div className="bleed">
        {found.map((customer) => (
          <Row
            key={customer.id}
            start={<Avatar name={customer.name} />}
            title={customer.name}
            note={formatMobile(customer.mobile)}
            end={false}
            onOpen={() => onPick(customer)}
          />
        ))}
        <Row
          start={<Icon icon={personAddOutline} className="row-icon" />}
          title={text ? t('newMandate.addTyped', { text }) : t('newMandate.newCustomer')}
          end={false}
          onOpen={() =>
            onNew(digitsOf(text) ? { name: '', mobile: text } : { name: text, mobile: '' })
          }
        />
      </div>
    </>
  );
}

function NewCustomer({ onPick }: PickProps): ReactNode {
  const { t } = useTranslation();
  const owner = useMobileOwner(useWatch<MandateForm, 'mobile'>({ name: 'mobile' }));
  return (
    <>
      <NameField {...useTextField('name')} />
      <MobileField {...useTextField('mobile')} />
      {owner && (
        <MobileInUse
          owner={owner}
          action={t('newMandate.useOwner')}
          onAction={() => onPick(owner)}
        />
      )}
    </>
  );
}

function Picked(): ReactNode {
  const [name, mobile] = useWatch<MandateForm, ['name', 'mobile']>({ name: ['name', 'mobile'] });
  return (
    <div className="row-line">
      <Avatar name={name} />
      <span className="grow lines">
        <span className="row-title">{name}</span>
        <span className="quiet">{formatMobile(mobile)}</span>
      </span>
    </div>
  );
}

/** `fixed` where the mandate takes over one customer's dues. */
export function CustomerStep({ formId, fixed }: { formId: string; fixed: boolean }): ReactNode {
  const { t } = useTranslation();
  const { setValue, clearErrors } = useFormContext<MandateForm>();
  const [id, isNew] = useWatch<MandateForm, ['customerId', 'isNewCustomer']>({
    name: ['customerId', 'isNewCustomer'],
  });

  /** Focus moves within the tap itself, as a phone raises its keyboard only then. */
  function fill(fields: CustomerFields, next: keyof MandateForm): void {
    flushSync(() => {
      for (const [name, value] of Object.entries(fields))
        setValue(name as keyof CustomerFields, value);
      clearErrors(['customerId', 'name', 'mobile']);
    });
    const form = document.getElementById(formId) as HTMLFormElement;
    (form.elements.namedItem(next) as HTMLElement).focus();
  }

  const pick = (customer: Customer): void => fill(customerFields(customer), 'amountPaise');
  const change = (
    <Button look="plain" onClick={() => fill(customerFields(), 'customerId')}>
      {t('newMandate.change')}
    </Button>
  );

  return (
    <Section step={1} title={t('customers.one')} end={!fixed && (id || isNew) && change}>
      {id && <Picked />}
      {isNew && <NewCustomer onPick={pick} />}
      {!id && !isNew && (
        <Finder
          onPick={pick}
          onNew={(known) =>
            fill(
              { ...customerFields(), ...known, isNewCustomer: true },
              !known.name ? 'name' : known.mobile ? 'amountPaise' : 'mobile',
            )
          }
        />
      )}
    </Section>
  );
}
