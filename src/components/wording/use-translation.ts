import i18next, { type TFunction } from 'i18next';
import { create } from 'zustand';
import type { Language } from '../../../domain/vocabulary';

interface Translation {
  language: Language;
  t: TFunction;
}

const translationInto = (language: Language): Translation => ({
  language,
  t: i18next.getFixedT(language),
});

/** One for the whole app. react-i18next's hook would copy the i18next instance for every row. */
export const useTranslation = create<Translation>((set) => {
  i18next.on('languageChanged', (language: Language) => set(translationInto(language)));
  // The language is restored while this file is being fetched, so either may come first.
  return translationInto((i18next.language as Language | undefined) ?? 'en');
});
