import { create } from 'zustand';

interface Connection {
  hasNetwork: boolean;
  serverAnswers: boolean;
  /** Writes that got no answer and are being repeated. */
  writesInDoubt: number;
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  serverAnswers: true,
  writesInDoubt: 0,
}));

export function isOffline({ hasNetwork, serverAnswers }: Connection): boolean {
  return !hasNetwork || !serverAnswers;
}

export function useOffline(): boolean {
  return useConnection(isOffline);
}

export function useChecking(): boolean {
  return useConnection(({ writesInDoubt }) => writesInDoubt > 0);
}
