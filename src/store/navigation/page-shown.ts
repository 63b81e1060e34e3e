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

/** For the wide layout's list: the address of the detail that is open beside it. */
export const DetailBeside = createContext<string | null>(null);
