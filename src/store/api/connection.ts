import { create } from 'zustand';

interface Connection {
  hasNetwork: boolean;
  serverAnswers: boolean;
  /** The open screen shows saved data, because the server failed to give it anew. */
  readsFail: boolean;
  /** The open screen shows old data while a slow read of it is under way. */
  readsAreSlow: boolean;
  /** Writes that got no answer and are being repeated. */
  writesInDoubt: number;
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  serverAnswers: true,
  readsFail: false,
  readsAreSlow: false,
  writesInDoubt: 0,
}));

export function isUnreachable({ hasNetwork, serverAnswers }: Connection): boolean {
  return !hasNetwork || !serverAnswers;
}

export function isOffline(connection: Connection): boolean {
  return isUnreachable(connection) || connection.readsFail;
}

export function useOffline(): boolean {
  return useConnection(isOffline);
}

export function useChecking(): boolean {
  return useConnection(({ writesInDoubt }) => writesInDoubt > 0);
}
