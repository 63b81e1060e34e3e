import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Business } from '../../../domain/schemas/records';
import { isOffline, useConnection } from '../api/connection';
import { changeBusiness } from '../records/business';
import { agreeLanguage } from './language';

/** Keeps the business's language, in which its customers are written to, the same as the app's. */
export function useBusinessLanguage(business: Business | null | undefined): void {
  const { language } = useTranslation().i18n;
  const agree = useEffectEvent(async () => {
    if (!business) return;
    const agreed = await agreeLanguage(business.language);
    if (agreed === business.language || isOffline(useConnection.getState())) return;
    await changeBusiness({ language: agreed });
  });
  // The app has already switched. What could not be saved now is saved at the next start.
  useEffect(() => void agree().catch(() => undefined), [language, business?.language]);
}
