import { IonSpinner } from '@ionic/react';
import { copyOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import type { Mandate } from '../../../domain/schemas/records';
import { Button, IconButton } from '../../components/controls/button';
import { Choice } from '../../components/controls/choice';
import { lazyPart } from '../../components/lazy-part';
import { useDates } from '../../components/wording/dates';
import { useTranslation } from '../../components/wording/use-translation';
import { useOffline } from '../../store/api/connection';
import { problemText } from '../../store/api/problem-text';
import { usePageShown } from '../../store/navigation/page-shown';
import { useUpiRequest } from '../../store/records/mandates';
import { useSharing } from '../sharing';
import { TextPayer } from './text-payer';

const QrCode = lazyPart(async () => (await import('../../components/mandates/qr-code')).QrCode);

function UpiQr({ mandateId }: { mandateId: string }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useUpiRequest(mandateId, usePageShown());
  if (error) {
    return (
      <div className="stack">
        <p role="alert">{problemText(error)}</p>
        <Button look="tonal" writes onClick={() => refetch()}>
          {t('common.tryAgain')}
        </Button>
      </div>
    );
  }
  if (!data) return <IonSpinner name="crescent" aria-label={t('common.loading')} />;
  const label = t('approval.upiQr');
  if (data.uri) return <QrCode value={data.uri} label={label} />;
  return <img className="qr" src={data.qrImage ?? undefined} alt={label} />;
}

export function ApprovalCard({ mandate, link }: { mandate: Mandate; link: string }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const offline = useOffline();
  const { copyLink } = useSharing();
  const [chosen, setChosen] = useState<'camera' | 'upi'>('camera');
  const scanner = offline ? 'camera' : chosen;

  return (
    <section className="card padded approval" aria-label={t('approval.title')}>
      <div className="qr-frame">
        {scanner === 'upi' ? (
          <UpiQr mandateId={mandate.id} />
        ) : (
          <QrCode value={link} label={t('approval.linkQr')} />
        )}
      </div>
      {mandate.rail === 'upi' && (
        <Choice
          look="segments"
          label={t('approval.scanWith')}
          options={[
            { value: 'camera', label: t('approval.camera') },
            { value: 'upi', label: t('approval.upiApp'), disabled: offline },
          ]}
          value={scanner}
          onChange={setChosen}
        />
      )}
      <p className="quiet">
        {t(`approval.howTo.${scanner}`)}{' '}
        {mandate.approveBy &&
          t('approval.deadline', { time: dates.moment(mandate.approveBy, 'shortMoment') })}
      </p>
      <div className="approval-link">
        <a className="grow one-line" href={link} target="_blank" rel="noreferrer">
          {link}
        </a>
        <IconButton label={t('approval.copy')} icon={copyOutline} onClick={() => copyLink(link)} />
      </div>
      <TextPayer mandate={mandate} label={t('texts.link')} />
    </section>
  );
}
