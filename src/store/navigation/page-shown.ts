import { createContext, use } from 'react';

/** Ionic keeps visited pages mounted. A covered page closes its sheets. */
export const PageShown = createContext(true);

/** Whether the page keeps its data current, which a covered page does not. */
export const PageReads = createContext(true);

/** Cleared the moment that the page is left, and read without redrawing anything. */
export const MayNavigate = createContext({ current: true });

export function usePageShown(): boolean {
  return use(PageShown);
}

/** For the wide layout's list: its own address. Any other is that of a detail beside it. */
export const ListAddress = createContext<string | null>(null);
