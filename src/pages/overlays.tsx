import { IonAlert, IonToast } from '@ionic/react';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from 'react-router-dom';
import { closeOverlay, useOverlays } from '../store/overlays';

const TOAST_BASE_MS = 2500;
const READING_MS_PER_CHARACTER = 50;

/** The toast and the question that any page can raise. */
export function Overlays(): ReactNode {
  const { t } = useTranslation();
  const { toast, question } = useOverlays();
  const history = useHistory();
  const alert = useRef<HTMLIonAlertElement>(null);
  // A question is about the page that asked it, and must not be answered over another.
  useEffect(() => history.listen(() => void alert.current?.dismiss()), [history]);

  return (
    <>
      {toast && (
        <IonToast
          key={toast.id}
          isOpen
          message={toast.message}
          duration={TOAST_BASE_MS + toast.message.length * READING_MS_PER_CHARACTER}
          onDidDismiss={() => closeOverlay('toast', toast.id)}
        />
      )}
      {question && (
        <IonAlert
          key={question.id}
          ref={alert}
          isOpen
          cssClass="question"
          header={question.title}
          message={question.message}
          buttons={[
            { text: question.no ?? t('common.notNow'), role: 'cancel' },
            { text: question.yes, role: question.destructive ? 'destructive' : 'confirm' },
          ]}
          onWillDismiss={({ detail: { role } }) =>
            question.answer(role === 'destructive' || role === 'confirm')
          }
          onDidDismiss={() => closeOverlay('question', question.id)}
        />
      )}
    </>
  );
}
