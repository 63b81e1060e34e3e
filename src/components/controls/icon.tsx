import { IonIcon } from '@ionic/react';
import type { ReactNode } from 'react';

/** Decoration beside a word. It is never the only name of anything. */
export function Icon({ icon, className }: { icon: string; className?: string }): ReactNode {
  return <IonIcon icon={icon} className={className} aria-hidden="true" />;
}
