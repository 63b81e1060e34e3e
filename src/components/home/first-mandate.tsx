import type { ReactNode } from 'react';
import { useTranslation } from '../wording/use-translation';

const STEPS = ['fill', 'approve', 'collect'] as const;

export function FirstMandate(): ReactNode {
  const { t } = useTranslation();
  return (
    <section className="card padded">
      <h2>{t('home.first.title')}</h2>
      <ol className="how-to">
        {STEPS.map((step, index) => (
          <li key={step}>
            <span className="step-number" aria-hidden="true">
              {index + 1}
            </span>
            {t(`home.first.${step}`)}
          </li>
        ))}
      </ol>
    </section>
  );
}
