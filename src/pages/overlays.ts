import { t } from 'i18next';
import { problemText } from '../store/api/problem-text';
import { refreshShown } from '../store/cache/query-client';
import { currentSignIn, onSignOut } from '../store/session/token';
import type { Option } from '../components/controls/fields';
import type { Question } from '../components/feedback/overlays';

/** Kept out of the first download, which shows no toast and asks no question. */
export const loadOverlays = (): Promise<typeof import('../components/feedback/overlays')> =>
  import('../components/feedback/overlays');

// A toast or a question names a customer, and its buttons act: none is left for the next owner.
onSignOut(() => {
  for (const overlay of document.querySelectorAll<HTMLIonAlertElement>('ion-toast, ion-alert')) {
    void overlay.dismiss();
  }
});

/** With `undo`, the toast offers it. It outlives its screen, so it shows its own result. */
export function showToast(message: string, undo?: () => Promise<unknown>): void {
  const { ended } = currentSignIn();
  let isUndone = false;

  async function onUndo(): Promise<void> {
    if (isUndone || ended.aborted) return;
    isUndone = true;
    const result = await undo?.().then(() => t('common.undone'), problemText);
    if (ended.aborted || !result) return;
    showToast(result);
    await refreshShown();
  }

  void loadOverlays().then(({ presentToast }) =>
    ended.aborted ? undefined : presentToast(message, undo && (() => void onUndo())),
  );
}

/** For `useTask`, where the screen has no place of its own for the error. */
export function toastProblem(error: unknown): true {
  showToast(problemText(error));
  return true;
}

async function answerTo<Value extends string>(
  question: Question,
  options?: Option<Value>[],
): Promise<{ chosen?: Value } | null> {
  const { ended } = currentSignIn();
  const { presentQuestion } = await loadOverlays();
  const answer = ended.aborted ? null : await presentQuestion(question, options);
  return ended.aborted ? null : answer;
}

export async function ask(question: Question): Promise<boolean> {
  return (await answerTo(question)) !== null;
}

/** Null where the merchant thought better of it. */
export async function askWhich<Value extends string>(
  question: Question,
  options: Option<Value>[],
): Promise<Value | null> {
  return (await answerTo(question, options))?.chosen ?? null;
}
