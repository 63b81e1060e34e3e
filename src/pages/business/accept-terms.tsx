import { openOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { FieldProblem } from '../../components/controls/fields';
import { Icon } from '../../components/controls/icon';
import { NotLoaded } from '../../components/feedback/placeholders';
import { Section } from '../../components/layout/section';
import { useTranslation } from '../../components/wording/use-translation';
import type { FieldBinding } from '../../store/forms/use-api-form';
import { useEnachTerms } from '../../store/records/business';

const PAGES = ['terms', 'privacy', 'agreement'] as const;

/** The box can be ticked only once the pages that it accepts are there to read. */
export function AcceptTerms({ problem, ...checkbox }: FieldBinding): ReactNode {
  const { t } = useTranslation();
  const pages = useEnachTerms();
  const { data } = pages;
  return (
    <Section title={t('enach.readTerms')}>
      {data ? (
        <div className="card padded">
          {PAGES.map((page) => (
            <a
              key={page}
              href={data[page]}
              target="_blank"
              rel="noreferrer"
              className="button tonal"
            >
              <Icon icon={openOutline} />
              <span>{t(`enach.pages.${page}`)}</span>
            </a>
          ))}
          <label className="agree">
            <input type="checkbox" {...checkbox} />
            {t('enach.acceptTerms')}
          </label>
        </div>
      ) : (
        <NotLoaded {...pages} />
      )}
      {problem && <FieldProblem code={problem} />}
    </Section>
  );
}
