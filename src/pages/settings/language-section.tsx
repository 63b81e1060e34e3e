import type { ReactNode } from 'react';
import type { Language } from '../../../domain/vocabulary';
import { Button } from '../../components/controls/button';
import { LanguageSwitch } from '../../components/controls/language-switch';
import { Section } from '../../components/layout/section';
import { useTranslation } from '../../components/wording/use-translation';
import { useOffline } from '../../store/api/connection';
import { useTask } from '../../store/api/use-task';
import { chooseLanguage } from '../../store/language/language';
import { changeBusiness } from '../../store/records/business';
import { toastProblem } from '../overlays';

/** The only place where the business's language, in which customers are written to, changes. */
export function LanguageSection({ ofBusiness }: { ofBusiness: Language }): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const task = useTask(toastProblem);
  const other = ofBusiness === 'en' ? 'hi' : 'en';
  const writeIn = (language: Language): Promise<void> =>
    task.run(() => changeBusiness({ language }));

  async function choose(language: Language): Promise<void> {
    await chooseLanguage(language);
    if (language !== ofBusiness && !offline) await writeIn(language);
  }

  return (
    <Section title={t('settings.language')}>
      <LanguageSwitch onChange={choose} />
      <p className="quiet" role="status">
        {t(`settings.smsLanguage.${ofBusiness}`)}
      </p>
      <Button look="plain" writes busy={task.busy} onClick={() => writeIn(other)}>
        {t(`settings.sendSmsIn.${other}`)}
      </Button>
    </Section>
  );
}
