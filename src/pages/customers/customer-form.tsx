import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import type { Customer } from '../../../domain/schemas/records';
import { customerRequest } from '../../../domain/schemas/requests';
import { TextArea } from '../../components/controls/fields';
import { EmailField, MobileField, NameField } from '../../components/controls/typed-fields';
import { MobileInUse } from '../../components/customers/mobile-in-use';
import { FormScreen } from '../../components/layout/form-screen';
import { WaitingScreen } from '../../components/layout/waiting-screen';
import { useTranslation } from '../../components/wording/use-translation';
import { useApiForm } from '../../store/forms/use-api-form';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { showToast } from '../overlays';
import {
  addCustomer,
  changeCustomer,
  useCustomer,
  useMobileOwner,
} from '../../store/records/customers';
import { ContactButton } from './contact-button';

function CustomerForm({ customer }: { customer?: Customer }): ReactNode {
  const { t } = useTranslation();
  const { replace, back } = useNavigation(paths.customers);
  const apiForm = useApiForm({
    schema: customerRequest,
    initial: {
      name: customer?.name ?? '',
      mobile: customer?.mobile ?? '',
      upiId: customer?.upiId ?? '',
      email: customer?.email ?? '',
      notes: customer?.notes ?? '',
    },
    draftName: `customer ${customer?.id ?? 'new'}`,
    editing: customer,
    async save(body, seen) {
      await (customer ? changeCustomer(customer.id, { ...body, seen }) : addCustomer(body));
      showToast(t('customers.saved', { name: body.name }));
      back();
    },
  });
  const { form, field } = apiForm;
  const owner = useMobileOwner(useWatch({ control: form.control, name: 'mobile' }), customer?.id);
  // Whoever leaves on being told that the customer is already in the books has given them up.
  const onLeaving = useEffectEvent(() => !customer && owner && apiForm.forgetDraft());
  useEffect(() => () => void onLeaving(), []);

  return (
    <FormScreen
      title={customer ? t('customers.editTitle') : t('customers.add')}
      action={t('common.save')}
      form={apiForm}
      onBack={back}
    >
      {!customer && (
        <ContactButton
          onPick={({ name, mobile }) => {
            form.setValue('name', name);
            form.setValue('mobile', mobile);
          }}
        />
      )}
      <div className="card padded">
        <NameField {...field('name')} />
        <MobileField {...field('mobile')} />
        {owner && (
          <MobileInUse
            owner={owner}
            action={t('customers.openOwner')}
            onAction={() => replace(paths.customer(owner.id))}
          />
        )}
      </div>
      <div className="card padded">
        <EmailField {...field('upiId')} label={t('field.upiId')} placeholder="name@bank" optional />
        <EmailField {...field('email')} hint={t('customers.emailHint')} optional />
        <TextArea {...field('notes')} label={t('field.notes')} optional />
      </div>
    </FormScreen>
  );
}

function EditCustomer({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation(paths.customers);
  const loaded = useCustomer(id, { fresh: true });
  if (loaded.data) return <CustomerForm customer={loaded.data} />;
  return <WaitingScreen title={t('customers.editTitle')} onBack={back} awaited={loaded} />;
}

export function CustomerFormPage({ id }: { id?: string }): ReactNode {
  return id ? <EditCustomer id={id} /> : <CustomerForm />;
}
