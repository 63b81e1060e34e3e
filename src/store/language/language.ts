import i18next from 'i18next';
import { PROBLEMS } from '../../../domain/problems';
import type { Language } from '../../../domain/vocabulary';
import { saved } from '../saved';
import english from './en';

const ENGLISH = { ...english, problems: PROBLEMS };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH };
  }
}

const chosenLanguage = saved<Language>('language');

async function showLanguage(language: Language): Promise<void> {
  if (language === 'hi') {
    i18next.addResourceBundle(language, 'translation', (await import('./hi')).default);
  }
  await i18next.changeLanguage(language);
  document.documentElement.lang = language;
}

export async function restoreLanguage(): Promise<void> {
  await i18next.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: ENGLISH } },
    // React escapes what it draws, and shared messages are plain text.
    interpolation: { escapeValue: false },
  });
  const phoneLanguage = navigator.language.startsWith('hi') ? 'hi' : 'en';
  // The app can start in English where the Hindi texts cannot be fetched.
  await showLanguage((await chosenLanguage.read()) ?? phoneLanguage).catch(() => undefined);
}

export function currentLanguage(): Language {
  return i18next.language as Language;
}

export async function chooseLanguage(language: Language): Promise<void> {
  await chosenLanguage.write(language);
  await showLanguage(language);
}

/** A phone on which no language was ever chosen takes the business's. */
export async function followLanguage(ofBusiness: Language): Promise<void> {
  const chosen = await chosenLanguage.read();
  if (chosen === null && ofBusiness !== currentLanguage()) await showLanguage(ofBusiness);
}
