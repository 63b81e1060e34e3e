import { Network } from '@capacitor/network';

/** Reports the present state, and then each change. */
export async function watchNetwork(onChange: (connected: boolean) => void): Promise<void> {
  let changed = false;
  await Network.addListener('networkStatusChange', ({ connected }) => {
    changed = true;
    onChange(connected);
  });
  const { connected } = await Network.getStatus();
  // A change that arrived while the phone was answering is the newer news.
  if (!changed) onChange(connected);
}
