import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { termsTotal } from '../../../domain/instalments';
import { whyNotOnRail } from '../../../domain/rail-standing';
import { lastPeriodStart, periodCount } from '../../../domain/schedule';
import type { SteadyConfig } from '../../../domain/schemas/accounts';
import { Button } from '../../components/controls/button';
import { ActionBar } from '../../components/layout/action-bar';
import { useDates } from '../../components/wording/dates';
import { amountOf, instalmentsOf, roomOf } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { checkTerms, railOf } from '../../store/new-mandate/check-form';
import type { FormTerms, MandateForm } from '../../store/new-mandate/mandate-form';
import { useOwnBusiness } from '../../store/records/business';

function Summary({ terms }: { terms: FormTerms }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const times = periodCount(terms);
  const amount = amountOf(t, terms);
  const start = dates.day(terms.startDate);
  if (terms.frequency === 'one_time') {
    return (
      <>
        <strong>{t('newMandate.summary.once', { amount })}</strong>{' '}
        {t(`newMandate.summary.day.${terms.amountType}`, { start })}
      </>
    );
  }
  return (
    <>
      <strong>
        {t('newMandate.summary.repeated', {
          instalments: instalmentsOf(t, terms, times),
          frequency: t(`every.${terms.frequency}`),
        })}
      </strong>{' '}
      {t('newMandate.summary.span', {
        start,
        end: dates.day(lastPeriodStart(terms)),
        total: amountOf(t, { ...terms, amountPaise: termsTotal(terms, times) }),
      })}
    </>
  );
}

interface SendBarProps {
  formId: string;
  config: SteadyConfig;
  busy: boolean;
  problem: string | null;
  detail: string | undefined;
  /** What must be read before Send. */
  children?: ReactNode;
}

export function SendBar({
  formId,
  config,
  busy,
  problem,
  detail,
  children,
}: SendBarProps): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const business = useOwnBusiness();
  const form = useWatch<MandateForm>() as MandateForm;
  const { terms, problems } = checkTerms(form, config);
  const rail = railOf(form, config);
  const awaitsEnach = rail === 'enach' && config.rails.enach && whyNotOnRail(business, rail);

  return (
    <ActionBar problem={problem} detail={detail}>
      {children}
      <div className="send-line">
        <p className="grow">
          {terms ? (
            <>
              <Summary terms={terms} /> <b className="lines">{roomOf(t, terms)}</b>
            </>
          ) : (
            <span className="quiet">
              {problems.amountPaise === 'required'
                ? t('newMandate.summary.empty')
                : t('newMandate.summary.incomplete')}
            </span>
          )}
        </p>
        {awaitsEnach ? (
          <Button key="enach" writes onClick={() => open(paths.enach)}>
            {business.enachStatus === 'pending' ? t('newMandate.enachInReview') : t('enach.turnOn')}
          </Button>
        ) : (
          <Button key="send" submits={formId} writes busy={busy} disabled={!config.rails[rail]}>
            {t('mandate.action.send')}
          </Button>
        )}
      </div>
    </ActionBar>
  );
}
