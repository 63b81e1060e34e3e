import type { ReactNode } from 'react';
import { type Language, LANGUAGES } from '../../../domain/vocabulary';
import { useTranslation } from '../wording/use-translation';
import { Choice } from './choice';

/** Each in its own script, so that it can be found from the other. */
const NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

export function LanguageSwitch({ onChange }: { onChange: (to: Language) => void }): ReactNode {
  const { t, language } = useTranslation();
  return (
    <Choice
      look="segments"
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: NAMES[value], lang: value }))}
      value={language}
      onChange={onChange}
    />
  );
}
