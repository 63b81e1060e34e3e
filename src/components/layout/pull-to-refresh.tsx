import { IonRefresher, IonRefresherContent } from '@ionic/react';
import type { ReactNode } from 'react';

export function PullToRefresh({ onRefresh }: { onRefresh: () => Promise<unknown> }): ReactNode {
  return (
    <IonRefresher
      slot="fixed"
      onIonRefresh={({ detail }) => void onRefresh().then(() => detail.complete())}
    >
      <IonRefresherContent />
    </IonRefresher>
  );
}
