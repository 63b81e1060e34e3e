import type { ReactNode } from 'react';
import { useRouteMatch } from 'react-router-dom';
import { isLive, mandateAllows } from '../../domain/mandate-lifecycle';
import { formatRupees } from '../../domain/money';
import { whyNotOnRail } from '../../domain/rail-standing';
import type { Business } from '../../domain/schemas/accounts';
import type { Mandate } from '../../domain/schemas/records';
import { Button } from '../components/controls/button';
import { Choice } from '../components/controls/choice';
import { Notice } from '../components/feedback/notice';
import { Section } from '../components/layout/section';
import { Sheet } from '../components/layout/sheet';
import { useDates } from '../components/wording/dates';
import { dotted } from '../components/wording/phrases';
import { useTranslation } from '../components/wording/use-translation';
import { type Task, useTask } from '../store/api/use-task';
import { paths } from '../store/navigation/paths';
import { showToast } from './overlays';
import { PayerTexts } from './sandbox-messages';
import { useBusiness } from '../store/records/business';
import { useServerTime } from '../store/records/config';
import { useMandate, useMandates } from '../store/records/mandates';
import * as sandbox from '../store/sandbox';

const WAITING_MANDATES_SHOWN = 3;

interface PartProps {
  task: Task;
}

interface ControlProps extends PartProps {
  name: string;
  work: () => Promise<unknown>;
  children: string;
}

function Control({ task, name, work, children }: ControlProps): ReactNode {
  return (
    <Button
      look="tonal"
      writes
      disabled={task.busy}
      busy={task.running === name}
      onClick={() => task.run(work, name)}
    >
      {children}
    </Button>
  );
}

function Sample({ task, onFilled }: PartProps & { onFilled: () => void }): ReactNode {
  const { t } = useTranslation();

  async function fill(): Promise<void> {
    await sandbox.fillWithSample();
    onFilled();
    showToast(t('sandbox.sample.filled'));
  }

  return (
    <Section title={t('sandbox.sample.title')}>
      <p className="quiet">{t('sandbox.sample.explanation')}</p>
      <Control task={task} name="sample" work={fill}>
        {t('sandbox.sample.fill')}
      </Control>
    </Section>
  );
}

function Reviews({ task, business }: PartProps & { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { status } = business;
  if (!whyNotOnRail(business, 'enach')) return null;
  return (
    <Section title={t('sandbox.provider')}>
      <div className="pair">
        {status !== 'active' && (
          <Control task={task} name="approve" work={() => sandbox.decideKyc(business, true)}>
            {t('sandbox.approveKyc')}
          </Control>
        )}
        {status === 'kyc_pending' && (
          <Control task={task} name="reject" work={() => sandbox.decideKyc(business, false)}>
            {t('sandbox.rejectKyc')}
          </Control>
        )}
      </div>
      {status === 'active' && (
        <Control task={task} name="enach" work={() => sandbox.approveEnach(business)}>
          {t('enach.turnOn')}
        </Control>
      )}
    </Section>
  );
}

function Payer({ task, mandate }: PartProps & { mandate: Mandate }): ReactNode {
  const { t } = useTranslation();
  const { id, status, customerName, amountPaise } = mandate;
  const waits = mandateAllows(status, 'approve');
  const events: sandbox.PayerEvent[] = waits ? ['authorised', 'declined'] : ['revoked'];

  async function typeWrongPin(): Promise<void> {
    await sandbox.playPayer(mandate, 'approval_failed');
    showToast(t('sandbox.stillOpen'));
  }

  return (
    <div className="card padded" role="group" aria-label={customerName}>
      <p className="row-title">{dotted(customerName, formatRupees(amountPaise))}</p>
      <div className="pair">
        {isLive(status) &&
          events.map((event) => (
            <Control
              key={event}
              task={task}
              name={`${event} ${id}`}
              work={() => sandbox.playPayer(mandate, event)}
            >
              {t(`sandbox.event.${event}`)}
            </Control>
          ))}
      </div>
      {waits && mandate.rail === 'upi' && (
        <Control task={task} name={`pin ${id}`} work={typeWrongPin}>
          {t('sandbox.event.approval_failed')}
        </Control>
      )}
      {!waits && mandate.balance.overduePaise > 0 && (
        <Control task={task} name={`pay ${id}`} work={() => sandbox.payByLink(mandate)}>
          {t('sandbox.payByLink')}
        </Control>
      )}
    </div>
  );
}

function WaitingPayers({ task }: PartProps): ReactNode {
  const { t } = useTranslation();
  const { data = [] } = useMandates({ status: 'pending_authorisation' });
  if (data.length === 0) return <p className="quiet">{t('sandbox.noPayer')}</p>;
  return data
    .slice(0, WAITING_MANDATES_SHOWN)
    .map((mandate) => <Payer key={mandate.id} task={task} mandate={mandate} />);
}

function OpenPayer({ task, id }: PartProps & { id: string }): ReactNode {
  const { data } = useMandate(id);
  return data && (isLive(data.status) || data.balance.overduePaise > 0) ? (
    <Payer task={task} mandate={data} />
  ) : (
    <WaitingPayers task={task} />
  );
}

function Clock({ task }: PartProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useServerTime();

  async function move(how: sandbox.ClockMove): Promise<void> {
    if (!(await sandbox.moveClock(how))) showToast(t('sandbox.noNextDebit'));
  }

  return (
    <Section
      title={t('sandbox.clock')}
      end={now && <span className="quiet">{dates.moment(now)}</span>}
    >
      <div className="pair">
        {sandbox.CLOCK_MOVES.map((how) => (
          <Control key={how} task={task} name={how} work={() => move(how)}>
            {t(`sandbox.move.${how}`)}
          </Control>
        ))}
      </div>
    </Section>
  );
}

function Controls({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const task = useTask();
  const business = useBusiness().data;
  const openId = useRouteMatch<{ id: string }>({ path: paths.mandate(':id'), exact: true })?.params
    .id;
  const outcome = sandbox.useDebitOutcome();
  if (!business) return <p className="quiet">{t('problems.business_needed')}</p>;
  return (
    <>
      <p className="quiet">{t('sandbox.explanation')}</p>
      {task.problem && <Notice tone="bad">{task.problem}</Notice>}
      <Sample task={task} onFilled={onClose} />
      <Reviews task={task} business={business} />
      <Section title={t('sandbox.payer')}>
        {openId ? <OpenPayer task={task} id={openId} /> : <WaitingPayers task={task} />}
      </Section>
      <Section title={t('sandbox.debits')}>
        <Choice
          look="segments"
          label={t('sandbox.debits')}
          options={sandbox.DEBIT_OUTCOMES.map((value) => ({
            value,
            label: t(`sandbox.outcome.${value}`),
            disabled: task.busy,
          }))}
          value={outcome ?? ''}
          onChange={(chosen) => task.run(() => sandbox.setDebitOutcome(chosen))}
        />
      </Section>
      <Clock task={task} />
      <PayerTexts />
    </>
  );
}

/** Lets a newcomer play the provider, the payer, the bank and the passing of time. */
export function SandboxPanel(props: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sandbox.title')} {...props}>
      <Controls onClose={props.onClose} />
    </Sheet>
  );
}
