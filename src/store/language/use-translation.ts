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
export const useTranslation = create(() => translationInto('en'));

export function redrawIn(language: Language): void {
  useTranslation.setState(translationInto(language));
}
