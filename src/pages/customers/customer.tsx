import { createOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { formatRupees } from '../../../domain/money';
import { Choice } from '../../components/controls/choice';
import { BalancePanel, OverpaidNotice } from '../../components/customers/balance-panel';
import { CustomerCard, CustomerNotes } from '../../components/customers/customer-card';
import { Notice } from '../../components/feedback/notice';
import { Screen } from '../../components/layout/screen';
import { Section } from '../../components/layout/section';
import { WaitingScreen } from '../../components/layout/waiting-screen';
import { paragraphs } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { useTask } from '../../store/api/use-task';
import { refreshShown } from '../../store/cache/query-client';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { ask, showToast } from '../overlays';
import { deleteCustomer, useCustomer } from '../../store/records/customers';
import { checkDeletable } from '../../store/records/check-deletable';
import { useDues } from '../../store/records/debits';
import { usePayments } from '../../store/records/payments';
import { DebitList } from '../debits/debit-list';
import { HeaderMenu } from '../header-menu';
import { MandateList } from '../mandates/mandate-list';
import { Remind } from '../mandates/remind';
import { NewMandateBar } from '../new-mandate/new-mandate-bar';
import { PaymentList } from '../payments/payment-list';
import { RecordPayment } from '../payments/record-payment';
import { OwedAfterCompletion } from './owed-after-completion';

function Payments({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const empty = <p className="card padded quiet">{t('payment.none')}</p>;
  return <PaymentList label={t('payment.list')} list={usePayments(id)} empty={empty} />;
}

function Dues({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const empty = <p className="card padded quiet">{t('customers.noDues')}</p>;
  return <DebitList withoutName label={t('customers.dues')} list={useDues(id)} empty={empty} />;
}

/** One at a time, since either list can be years long. */
function Account({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<'payments' | 'dues'>('payments');
  return (
    <>
      <Choice
        look="segments"
        label={t('mandate.show')}
        options={[
          { value: 'payments', label: t('payment.list') },
          { value: 'dues', label: t('customers.dues') },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'payments' ? <Payments id={id} /> : <Dues id={id} />}
    </>
  );
}

export function CustomerPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { open, back } = useNavigation(paths.customers);
  const loaded = useCustomer(id);
  const task = useTask();
  const title = t('customers.one');
  const mandates = (
    <Section title={t('tab.mandates')}>
      <MandateList
        filters={{ customerId: id }}
        empty={<p className="card padded quiet">{t('customers.noMandates')}</p>}
      />
    </Section>
  );

  if (loaded.isGone) {
    return (
      <Screen title={title} onBack={back}>
        <p className="card padded">{t('customers.wasDeleted')}</p>
        {mandates}
      </Screen>
    );
  }
  if (!loaded.data) return <WaitingScreen title={title} onBack={back} awaited={loaded} />;
  const { name, balance, refundingPaise = 0 } = loaded.data;

  const menu = [
    {
      label: t('customers.edit'),
      icon: createOutline,
      onChoose: () => open(paths.editCustomer(id)),
    },
    {
      label: t('customers.delete.action'),
      icon: trashOutline,
      danger: true,
      onChoose: () => task.run(remove),
    },
  ];

  async function remove(): Promise<void> {
    const owedPaise = await checkDeletable(id);
    const question = {
      title: t('customers.delete.title'),
      message: paragraphs(
        t('customers.delete.text', { name }),
        owedPaise > 0 && t('customers.delete.owed', { amount: formatRupees(owedPaise) }),
      ),
      yes: t('customers.delete.yes'),
      destructive: true,
    };
    if (!(await ask(question))) return;
    await deleteCustomer(id);
    showToast(t('customers.delete.done', { name }));
    back();
  }

  return (
    <Screen
      title={title}
      onBack={back}
      headerEnd={<HeaderMenu title={name} items={menu} />}
      onRefresh={refreshShown}
      footer={<NewMandateBar look="tonal" customerId={id} problem={task.problem} />}
    >
      <CustomerCard customer={loaded.data} />
      {balance && <BalancePanel balance={balance} overdueSince={loaded.data.overdueSince} />}
      {!balance && loaded.problem && <Notice tone="waiting">{t('connection.noBalance')}</Notice>}
      {balance && (
        <OverpaidNotice overpaidPaise={balance.overpaidPaise} refundingPaise={refundingPaise} />
      )}
      <OwedAfterCompletion customerId={id} />
      <RecordPayment customerName={name} offered target={{ customerId: id }}>
        <Remind offered={loaded.data.overduePaise > 0} target={{ customerId: id }} />
      </RecordPayment>
      <CustomerNotes customer={loaded.data} />
      {mandates}
      <Account id={id} />
    </Screen>
  );
}
