import type { ReactNode } from 'react';
import mark from '../../../public/icon.svg?raw';

export function Welcome({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <div className="welcome">
      <img className="brand-mark" alt="" src={`data:image/svg+xml,${encodeURIComponent(mark)}`} />
      <h2>{title}</h2>
      <p className="quiet">{text}</p>
    </div>
  );
}
