import { createContext, use } from 'react';

/** Ionic keeps visited pages mounted. A covered page neither reads nor navigates. */
export const PageShown = createContext(true);

export function usePageShown(): boolean {
  return use(PageShown);
}
