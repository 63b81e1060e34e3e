import { logoWhatsapp, shareSocialOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { Mandate } from '../../../domain/schemas/records';
import { Button } from '../../components/controls/button';
import { Icon } from '../../components/controls/icon';
import { Notice } from '../../components/feedback/notice';
import { NotLoaded } from '../../components/feedback/placeholders';
import { Sheet } from '../../components/layout/sheet';
import { dotted, formatMobile, subjectOf } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { useWholeList } from '../../store/cache/use-whole-list';
import { useOwnBusiness } from '../../store/records/business';
import { useMandate, useMandates } from '../../store/records/mandates';
import { useSharing } from '../sharing';
import { TextPayer } from './text-payer';

export type RemindTarget = { mandateId: string } | { customerId: string };

/** Each mandate has its own page, so each has its own amount and link. */
function Reminder({ mandates }: { mandates: Mandate[] }): ReactNode {
  const { t } = useTranslation();
  const { name: business } = useOwnBusiness();
  const { shareReminder } = useSharing();
  const overdue = mandates.filter(({ balance }) => balance.overduePaise > 0);
  if (!overdue[0]) return <Notice>{t('remind.nothingOverdue')}</Notice>;

  const { customerName: customer, customerMobile: mobile } = overdue[0];
  const text = [
    t('remind.greeting', { customer, business }),
    ...overdue.map((mandate) =>
      t('remind.due', {
        amount: formatRupees(mandate.balance.overduePaise),
        subject: subjectOf(t, mandate),
        link: mandate.authUrl,
      }),
    ),
  ].join('\n');
  return (
    <>
      <p className="row-title">{dotted(customer, formatMobile(mobile))}</p>
      <p className="card padded message-text">{text}</p>
      <a
        className="button main"
        href={`https://wa.me/91${mobile}?text=${encodeURIComponent(text)}`}
        target="_blank"
        rel="noreferrer"
      >
        <Icon icon={logoWhatsapp} />
        <span>{t('remind.whatsApp')}</span>
      </a>
      <Button look="tonal" icon={shareSocialOutline} onClick={() => shareReminder(text)}>
        {t('remind.share')}
      </Button>
      {overdue.length === 1 && <TextPayer mandate={overdue[0]} label={t('remind.bySms')} />}
    </>
  );
}

function OfMandate({ mandateId }: { mandateId: string }): ReactNode {
  const loaded = useMandate(mandateId);
  return loaded.data ? <Reminder mandates={[loaded.data]} /> : <NotLoaded {...loaded} />;
}

function OfCustomer({ customerId }: { customerId: string }): ReactNode {
  const list = useWholeList(useMandates({ customerId }));
  return list.data ? <Reminder mandates={list.data} /> : <NotLoaded {...list} />;
}

interface RemindSheetProps {
  target: RemindTarget;
  open: boolean;
  onClose: () => void;
}

export function RemindSheet({ target, ...sheet }: RemindSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('remind.action')} {...sheet}>
      {'mandateId' in target ? <OfMandate {...target} /> : <OfCustomer {...target} />}
    </Sheet>
  );
}
