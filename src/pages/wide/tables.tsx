import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { Payment } from '../../../domain/schemas/payments';
import type { AttentionRow, Customer, Debit, Mandate } from '../../../domain/schemas/records';
import { useOverdueFor } from '../../components/customers/balance-panel';
import { DebitPill, MandatePill } from '../../components/feedback/status';
import { causeOf } from '../../components/home/attention-card';
import { byId } from '../../components/lists/long-list';
import { type Column, Table } from '../../components/lists/table';
import { PaymentPill } from '../../components/payments/payment-row';
import { useDates } from '../../components/wording/dates';
import { kindOf } from '../../components/wording/payments';
import {
  amountAsked,
  amountOf,
  amountOfDebit,
  dotted,
  formatMobile,
  subjectOf,
} from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import type { List } from '../../store/cache/use-list';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { readBehindRow } from '../../store/records/read-ahead';
import type { Selection } from '../../store/selection';
import { AttentionActions, attentionKey, attentionPath } from '../home/attention-item';
import { SelectAll, SelectMandate } from '../selection/select-mandate';

interface Props<Item> {
  label: string;
  list: List<Item>;
  empty: ReactNode;
}

function useOpening<Item>(pathOf: (item: Item) => string): {
  pathOf: (item: Item) => string;
  onOpen: (item: Item) => void;
} {
  const { open } = useNavigation();
  return { pathOf, onOpen: (item) => open(pathOf(item)) };
}

function ticks<Item>(
  selection: Selection | undefined,
  mandateOf: (item: Item) => Mandate,
): Column<Item>[] {
  if (!selection) return [];
  const cell = (item: Item): ReactNode => (
    <SelectMandate selection={selection} mandate={mandateOf(item)} />
  );
  return [{ kind: 'tick', title: <SelectAll selection={selection} />, cell }];
}

const overdue = (paise: number): ReactNode =>
  paise > 0 && <span className="text-bad">{formatRupees(paise)}</span>;

function Mandates({ selection, ...table }: Props<Mandate> & { selection?: Selection }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const columns: Column<Mandate>[] = [
    ...ticks<Mandate>(selection, (row) => row),
    { kind: 'name', title: t('field.name'), cell: (row) => row.customerName },
    { kind: 'text', title: t('field.label'), cell: (row) => subjectOf(t, row) },
    { kind: 'money', title: t('field.amount'), cell: (row) => amountOf(t, row) },
    {
      kind: 'text',
      spare: true,
      title: t('field.frequency'),
      cell: (row) => t(`frequency.${row.frequency}`),
    },
    {
      kind: 'text',
      spare: true,
      title: t('table.next'),
      cell: ({ status, nextDebitDate }) =>
        status !== 'paused' && nextDebitDate && dates.nearDay(nextDebitDate),
    },
    { kind: 'status', title: t('mandates.status'), cell: (row) => <MandatePill mandate={row} /> },
    {
      kind: 'money',
      title: t('balance.overdue'),
      cell: (row) => overdue(row.balance.overduePaise),
    },
  ];
  return (
    <Table
      {...table}
      {...useOpening<Mandate>(({ id }) => paths.mandate(id))}
      onPress={readBehindRow.mandate}
      keyOf={byId}
      columns={columns}
    />
  );
}

function Customers(table: Props<Customer>): ReactNode {
  const { t } = useTranslation();
  const overdueFor = useOverdueFor();
  const columns: Column<Customer>[] = [
    { kind: 'name', title: t('field.name'), cell: (row) => row.name },
    { kind: 'text', title: t('field.label'), cell: (row) => row.label },
    {
      kind: 'text',
      spare: true,
      title: t('field.mobile'),
      cell: (row) => formatMobile(row.mobile),
    },
    {
      kind: 'text',
      spare: true,
      title: t('tab.mandates'),
      cell: (row) => t('customers.active', { count: row.activeMandates }),
    },
    {
      kind: 'status',
      title: t('table.since'),
      cell: (row) => row.overdueSince && overdueFor(row.overdueSince),
    },
    { kind: 'money', title: t('balance.overdue'), cell: (row) => overdue(row.overduePaise) },
  ];
  return (
    <Table
      {...table}
      {...useOpening<Customer>(({ id }) => paths.customer(id))}
      onPress={readBehindRow.customer}
      keyOf={byId}
      columns={columns}
    />
  );
}

function Debits({ asAsked, ...table }: Props<Debit> & { asAsked?: boolean }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const columns: Column<Debit>[] = [
    { kind: 'name', title: t('field.name'), cell: (row) => row.customerName },
    { kind: 'text', title: t('field.label'), cell: (row) => subjectOf(t, row) },
    {
      kind: 'text',
      title: t('table.date'),
      cell: (row) => dates.nearDay(row.runDate ?? row.scheduledDate),
    },
    { kind: 'status', title: t('mandates.status'), cell: (row) => <DebitPill debit={row} /> },
    { kind: 'money', title: t('field.amount'), cell: asAsked ? amountAsked : amountOfDebit },
  ];
  return (
    <Table
      {...table}
      {...useOpening<Debit>(({ id }) => paths.debit(id))}
      keyOf={byId}
      columns={columns}
    />
  );
}

function Payments(table: Props<Payment> & { onOpen: (row: Payment) => void }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const columns: Column<Payment>[] = [
    { kind: 'name', title: t('field.name'), cell: (row) => row.customerName },
    {
      kind: 'text',
      title: t('field.label'),
      cell: (row) => dotted(...new Set(row.covers.map((cover) => subjectOf(t, cover)))),
    },
    { kind: 'text', title: t('table.date'), cell: (row) => dates.nearDay(row.receivedOn) },
    { kind: 'text', spare: true, title: t('table.how'), cell: (row) => kindOf(t, row) },
    { kind: 'status', title: t('mandates.status'), cell: (row) => <PaymentPill payment={row} /> },
    { kind: 'money', title: t('field.amount'), cell: (row) => formatRupees(row.amountPaise) },
  ];
  return <Table {...table} keyOf={byId} columns={columns} />;
}

function Attention({
  selection,
  ...table
}: Props<AttentionRow> & { selection: Selection }): ReactNode {
  const { t } = useTranslation();
  const problemOf = (row: AttentionRow): string =>
    dotted(
      row.failedDebits > 1 && t('attention.failures', { number: row.failedDebits }),
      causeOf(t, row),
    );
  const columns: Column<AttentionRow>[] = [
    ...ticks<AttentionRow>(selection, (row) => row.mandate),
    { kind: 'name', title: t('field.name'), cell: (row) => row.customerName },
    { kind: 'text', title: t('field.label'), cell: (row) => row.label },
    { kind: 'problem', spare: true, title: t('table.problem'), cell: problemOf },
    { kind: 'money', title: t('field.amount'), cell: (row) => formatRupees(row.amountPaise) },
    { kind: 'actions', title: t('table.action'), cell: (row) => <AttentionActions row={row} /> },
  ];
  return <Table {...table} {...useOpening(attentionPath)} keyOf={attentionKey} columns={columns} />;
}

export const TABLES = { Mandates, Customers, Debits, Payments, Attention };
