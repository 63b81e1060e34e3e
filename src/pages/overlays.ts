import { problemText } from '../store/api/problem-text';
import type { Question } from '../components/feedback/overlays';

/** Kept out of the first download, which shows no toast and asks no question. */
export const loadOverlays = (): Promise<typeof import('../components/feedback/overlays')> =>
  import('../components/feedback/overlays');

export function showToast(message: string): void {
  void loadOverlays().then(({ presentToast }) => presentToast(message));
}

/** For `useTask`, where the screen has no place of its own for the error. */
export function toastProblem(error: unknown): true {
  showToast(problemText(error));
  return true;
}

export async function ask(question: Question): Promise<boolean> {
  return (await loadOverlays()).presentQuestion(question);
}
