import { alertController, toastController } from '@ionic/core/components';
import { defineCustomElement as defineAlert } from '@ionic/core/components/ion-alert.js';
import { defineCustomElement as defineToast } from '@ionic/core/components/ion-toast.js';
import { t } from 'i18next';
import type { Option } from '../controls/fields';

const TOAST_BASE_MS = 2500;
/** Time to see a mistake and reach for the button. */
const UNDO_MS = 5000;
const READING_MS_PER_CHARACTER = 50;

export interface Question {
  title: string;
  message: string;
  yes: string;
  no?: string;
  destructive?: boolean;
}

defineAlert();
defineToast();

let lastToast: HTMLIonToastElement | undefined;

// A toast lies above these, where its Undo would cover their buttons or pass for one of them.
for (const opening of ['ionAlertWillPresent', 'ionModalWillPresent']) {
  document.addEventListener(opening, () => void lastToast?.dismiss());
}

export async function presentToast(message: string, onUndo?: () => void): Promise<void> {
  const toast = await toastController.create({
    message,
    duration: TOAST_BASE_MS + message.length * READING_MS_PER_CHARACTER + (onUndo ? UNDO_MS : 0),
    buttons: onUndo && [{ text: t('common.undo'), handler: onUndo }],
  });
  void lastToast?.dismiss();
  lastToast = toast;
  await toast.present();
}

/** With options, the first starts as chosen. Null where the answer is no. */
export async function presentQuestion<Value extends string>(
  { title, message, yes, no, destructive }: Question,
  options: Option<Value>[] = [],
): Promise<{ chosen?: Value } | null> {
  const yesRole = destructive ? 'destructive' : 'confirm';
  const alert = await alertController.create({
    cssClass: 'question',
    header: title,
    message,
    inputs: options.map((option, place) => ({ ...option, type: 'radio', checked: place === 0 })),
    buttons: [
      { text: no ?? t('common.notNow'), role: 'cancel' },
      { text: yes, role: yesRole },
    ],
  });
  // A question is about the page that asked it, and must not be answered over another.
  const withdraw = (): void => void alert.dismiss();
  window.addEventListener('popstate', withdraw);
  void alert.present();
  // Ionic leaves the page hidden from screen readers if a question and its sheet close together.
  const isOverSheet = document.querySelector('ion-modal.show-modal') !== null;
  const { role, data } = await alert[isOverSheet ? 'onDidDismiss' : 'onWillDismiss']<{
    values?: Value;
  }>();
  window.removeEventListener('popstate', withdraw);
  return role === yesRole ? { chosen: data?.values } : null;
}
