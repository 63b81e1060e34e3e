import { create } from 'zustand';

const WIDE_SCREEN = '(min-width: 1024px)';

/** A side menu, tables and a detail beside them, in place of tabs and pushed pages. */
export const useWide = create(() => matchMedia(WIDE_SCREEN).matches);

/** A change of layout starts every page anew, so it waits while a form is open on a tablet that is turned. */
export function fitLayout(): void {
  const isTyping = [...document.forms].some((form) => form.offsetParent !== null);
  if (!isTyping) useWide.setState(matchMedia(WIDE_SCREEN).matches, true);
}

matchMedia(WIDE_SCREEN).addEventListener('change', fitLayout);
