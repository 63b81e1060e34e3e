import type { ReactNode } from 'react';
import { Section } from '../components/layout/section';
import { useDates } from '../components/wording/dates';
import { dotted, formatMobile } from '../components/wording/phrases';
import { useTranslation } from '../components/wording/use-translation';
import { type PayerText, usePayerTexts } from '../store/sandbox';

/** Every template that has a link ends with it. */
const WORDS_THEN_LINK = /^(.*?)(https?:\/\/\S+)?$/s;

function Text({ to, text, at }: PayerText): ReactNode {
  const dates = useDates();
  const [, words, link] = WORDS_THEN_LINK.exec(text) ?? [];
  return (
    <li className="row">
      <span className="grow lines">
        <span className="quiet">{dotted(formatMobile(to), dates.moment(at, 'shortMoment'))}</span>
        <span className="message-text">
          {words}
          {link && (
            <a href={link} target="_blank" rel="noreferrer">
              {link}
            </a>
          )}
        </span>
      </span>
    </li>
  );
}

export function PayerTexts(): ReactNode {
  const { t } = useTranslation();
  const texts = usePayerTexts();
  if (!texts) return null;
  return (
    <Section title={t('texts.inSandbox')}>
      {texts.length === 0 ? (
        <p className="quiet">{t('texts.noneInSandbox')}</p>
      ) : (
        <ul className="card rows message-list">
          {texts.map((each) => (
            <Text key={each.id} {...each} />
          ))}
        </ul>
      )}
    </Section>
  );
}
