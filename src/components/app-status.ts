import { createContext, use } from 'react';
import type { Day } from '../../domain/calendar';

export interface AppStatus {
  /** The server's date in India. Unknown until the server has answered once. */
  today: Day | undefined;
  offline: boolean;
  /** A write got no answer, and is being repeated. */
  checking: boolean;
}

export const AppStatusContext = createContext<AppStatus>({
  today: undefined,
  offline: false,
  checking: false,
});

export function useAppStatus(): AppStatus {
  return use(AppStatusContext);
}
