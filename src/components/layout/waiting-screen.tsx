import type { ReactNode } from 'react';
import { NotLoaded } from '../feedback/placeholders';
import { Screen } from './screen';

interface WaitingScreenProps {
  title: string;
  onBack?: () => void;
  awaited: { problem: string | null; reload: () => void };
}

/** A screen whose record has not come. */
export function WaitingScreen({ awaited, ...screen }: WaitingScreenProps): ReactNode {
  return (
    <Screen {...screen}>
      <NotLoaded {...awaited} />
    </Screen>
  );
}
