import { type ReactNode, useId } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { formatRupees } from '../../../domain/money';
import type { SteadyConfig } from '../../../domain/schemas/accounts';
import type { SuccessorProposal } from '../../../domain/schemas/successor';
import { Form } from '../../components/controls/form';
import { Notice } from '../../components/feedback/notice';
import { Screen } from '../../components/layout/screen';
import { OPENING_MS, useDelayed } from '../../components/use-delayed';
import { useTranslation } from '../../components/wording/use-translation';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import type { KeptForm, MandateForm } from '../../store/new-mandate/mandate-form';
import { useMandateForm } from '../../store/new-mandate/use-mandate-form';
import { showToast } from '../overlays';
import { CustomerStep } from './customer-step';
import { MoreTerms } from './more-terms';
import { OldDues } from './old-dues';
import { RailStep } from './rail-step';
import { SendBar } from './send-bar';
import { AmountStep, DatesStep, FrequencyStep, PurposeStep } from './terms-steps';
import { useConfirmDuplicate } from './use-confirm-duplicate';

interface Props {
  title: string;
  path: string;
  config: SteadyConfig;
  blank: MandateForm;
  unsent: KeptForm | undefined;
  proposal: SuccessorProposal | undefined;
  /** The draft that the form edits. */
  draftId: string | undefined;
}

/** Keeps the customer and the purpose in sight once the page has scrolled. */
function ForWhom(): ReactNode {
  const { t } = useTranslation();
  const [name, purpose] = useWatch<MandateForm, ['name', 'purpose']>({ name: ['name', 'purpose'] });
  if (!name) return null;
  return (
    <span className="lines top-bar-note" aria-hidden="true">
      <b className="one-line">{name}</b>
      <span className="one-line">{t(`purpose.${purpose}`)}</span>
    </span>
  );
}

/** These steps start out of sight, so the form opens without them. */
function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDelayed(true, OPENING_MS, false) && children;
}

export function MandateFormScreen({ title, config, proposal, ...start }: Props): ReactNode {
  const { t } = useTranslation();
  const { replace, back } = useNavigation(start.draftId && paths.mandate(start.draftId));
  const formId = useId();
  const { form, submit, discardDraft, ...sending } = useMandateForm({
    ...start,
    calendar: config,
    confirmDuplicate: useConfirmDuplicate(),
    onSent({ mandate, earlier }) {
      if (earlier) showToast(t('newMandate.sentEarlier'));
      // An edited draft's own page lies under this one.
      if (mandate.id === start.draftId) back();
      else replace(paths.mandate(mandate.id));
    },
  });

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        onBack={back}
        headerEnd={<ForWhom />}
        footer={
          <SendBar formId={formId} config={config} {...sending}>
            {proposal && <OldDues proposal={proposal} calendar={config} />}
          </SendBar>
        }
      >
        <Form buttonOnly id={formId} onSubmit={submit} onDiscardDraft={discardDraft}>
          {proposal && proposal.owedPaise > 0 && (
            <Notice>{t('newMandate.owed', { amount: formatRupees(proposal.owedPaise) })}</Notice>
          )}
          <CustomerStep
            formId={formId}
            fixed={proposal ? proposal.owedPaise > 0 : start.blank.replacesMandateId !== ''}
          />
          <AmountStep calendar={config} />
          <PurposeStep />
          <BelowTheFold>
            <FrequencyStep />
            <DatesStep calendar={config} />
            <MoreTerms owesAlready={Boolean(proposal?.owedPaise)} />
            <RailStep config={config} />
          </BelowTheFold>
        </Form>
      </Screen>
    </FormProvider>
  );
}
