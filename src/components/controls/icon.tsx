import type { ReactNode } from 'react';

/**
 * Decoration beside a word. It is never the only name of anything. `icon` is one of Ionicons' data
 * addresses, drawn in place because IonIcon makes a component with a shadow root of each.
 */
export function Icon({ icon, className = '' }: { icon: string; className?: string }): ReactNode {
  const svg = { __html: icon.slice(icon.indexOf('<svg')) };
  return <i className={`icon ${className}`} aria-hidden="true" dangerouslySetInnerHTML={svg} />;
}
