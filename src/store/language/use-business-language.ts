import { useEffect } from 'react';
import type { Business } from '../../../domain/schemas/accounts';
import { followLanguage } from './language';

export function useBusinessLanguage(business: Business | null | undefined): void {
  const language = business?.language;
  useEffect(() => {
    // The app stays as it is where the other language's texts cannot be fetched.
    if (language) followLanguage(language).catch(() => undefined);
  }, [language]);
}
