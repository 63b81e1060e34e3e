import { create } from 'zustand';
import { problemText } from './api/problem-text';

export interface Question {
  title: string;
  message: string;
  yes: string;
  no?: string;
  destructive?: boolean;
}

interface Overlays {
  toast: { id: number; message: string } | null;
  question: (Question & { id: number; answer: (yes: boolean) => void }) | null;
}

export const useOverlays = create<Overlays>(() => ({ toast: null, question: null }));

let lastId = 0;

export function showToast(message: string): void {
  useOverlays.setState({ toast: { id: ++lastId, message } });
}

/** For `useTask`, where the screen has no place of its own for the error. */
export function toastProblem(error: unknown): true {
  showToast(problemText(error));
  return true;
}

export function ask(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((answer) => {
    useOverlays.setState({ question: { ...question, id: ++lastId, answer } });
  });
}

export function closeOverlay(kind: keyof Overlays, id: number): void {
  if (useOverlays.getState()[kind]?.id === id) useOverlays.setState({ [kind]: null });
}
