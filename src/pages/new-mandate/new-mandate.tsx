import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useLocation } from 'react-router-dom';
import type { Customer, Mandate } from '../../../domain/schemas/records';
import type { SuccessorProposal } from '../../../domain/schemas/successor';
import { KycBanner } from '../../components/business/kyc-banner';
import { Notice } from '../../components/feedback/notice';
import { Screen } from '../../components/layout/screen';
import { WaitingScreen } from '../../components/layout/waiting-screen';
import { OPENING_MS } from '../../components/use-delayed';
import { useTranslation } from '../../components/wording/use-translation';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import {
  blankForm,
  type Calendar,
  draftForm,
  type MandateForm,
  type Presets,
  sendAgainForm,
} from '../../store/new-mandate/mandate-form';
import { finishLostSend } from '../../store/new-mandate/send-new-mandate';
import { type FormStart, readFormStart } from '../../store/new-mandate/unsent';
import { useOwnBusiness } from '../../store/records/business';
import { useConfig } from '../../store/records/config';
import { useCustomer } from '../../store/records/customers';
import { useMandate, useSuccessorProposal } from '../../store/records/mandates';
import { showToast } from '../overlays';
import { ReadLater } from '../read-later';
import { MandateFormScreen } from './mandate-form-screen';

/** The mandate that the form starts from, if any. */
interface Source {
  proposal?: SuccessorProposal;
  draft?: Mandate;
}

function Start({ customer, proposal, draft }: Source & { customer?: Customer }): ReactNode {
  const { t } = useTranslation();
  const { open, back } = useNavigation();
  const business = useOwnBusiness();
  const config = useConfig();
  const [path] = useState(useLocation().pathname);
  const [start, setStart] = useState<FormStart>();
  const { category } = business;
  useEffect(() => {
    void readFormStart(path, category).then(setStart);
  }, [path, category]);

  function startingForm(calendar: Calendar, presets: Presets): MandateForm {
    if (customer && draft) return draftForm(draft, customer, calendar);
    return customer && proposal ? sendAgainForm(proposal, customer) : blankForm(presets, customer);
  }

  const newTitle = proposal ? t('attention.action.send_again') : t('newMandate.title');
  const title = draft ? t('mandate.draft.edit') : newTitle;
  if (business.status !== 'active') {
    return (
      <Screen title={title} onBack={back}>
        <KycBanner business={business} onCorrect={() => open(paths.profile)} />
      </Screen>
    );
  }
  if (!config.data) return <WaitingScreen title={title} onBack={back} awaited={config} />;
  if (!start) return null;
  return (
    <MandateFormScreen
      title={title}
      path={path}
      config={config.data}
      proposal={proposal}
      draftId={draft?.id}
      blank={startingForm(config.data, start.presets)}
      unsent={start.unsent}
    />
  );
}

function ForCustomer({ id, ...source }: Source & { id: string }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation();
  const customer = useCustomer(id, { fresh: true });
  if (customer.isGone) {
    return (
      <Screen title={t('newMandate.title')} onBack={back}>
        <Notice>{t('customers.wasDeleted')}</Notice>
      </Screen>
    );
  }
  if (customer.data) return <Start customer={customer.data} {...source} />;
  return <WaitingScreen title={t('newMandate.title')} onBack={back} awaited={customer} />;
}

function SendAgain({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { back, replace } = useNavigation();
  const proposal = useSuccessorProposal(id);

  // A Send that went through unanswered is itself the reason why there is nothing to propose.
  const isRefused = !proposal.data && proposal.problem !== null;
  const openSent = useEffectEvent((sent: Mandate | null) => {
    if (!sent) return;
    showToast(t('newMandate.sentEarlier'));
    replace(paths.mandate(sent.id));
  });
  useEffect(() => {
    // If this read fails too, the screen already says that the server cannot be reached.
    if (isRefused) finishLostSend(paths.sendAgain(id)).then(openSent, () => undefined);
  }, [isRefused, id]);

  if (proposal.data) return <ForCustomer id={proposal.data.customerId} proposal={proposal.data} />;
  return (
    <WaitingScreen title={t('attention.action.send_again')} onBack={back} awaited={proposal} />
  );
}

function EditDraft({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation(paths.mandate(id));
  const draft = useMandate(id, { fresh: true });
  if (draft.data) return <ForCustomer id={draft.data.customerId} draft={draft.data} />;
  return <WaitingScreen title={t('mandate.draft.edit')} onBack={back} awaited={draft} />;
}

interface NewMandateProps {
  draftId?: string;
  customerId?: string;
  /** The ended mandate whose dues this one takes over. */
  replacesId?: string;
}

export function NewMandatePage({ customerId, replacesId, draftId }: NewMandateProps): ReactNode {
  if (draftId) return <EditDraft id={draftId} />;
  if (replacesId) return <SendAgain id={replacesId} />;
  if (customerId) return <ForCustomer id={customerId} />;
  return (
    <ReadLater ms={OPENING_MS}>
      <Start />
    </ReadLater>
  );
}
