import { type ReactNode, useId } from 'react';

interface SectionProps {
  title: string;
  /** Its place among the steps of a form. */
  step?: number;
  /** Drawn like a step, without a number. */
  isCard?: boolean;
  end?: ReactNode;
  children: ReactNode;
}

export function Section({ title, step, isCard, end, children }: SectionProps): ReactNode {
  const id = useId();
  return (
    <section aria-labelledby={id} className={step || isCard ? 'card padded step' : 'section'}>
      <div className="section-head">
        {step && <span className="step-number">{step}</span>}
        <h2 id={id} className="grow">
          {title}
        </h2>
        {end}
      </div>
      {children}
    </section>
  );
}

export type Fact = [name: string, value: ReactNode];

/** Names and values. A fact with no value is left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <dl className="card rows facts">
      {facts
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
