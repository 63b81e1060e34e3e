import { Capacitor } from '@capacitor/core';

export function confirmTap(): void {
  if (!Capacitor.isNativePlatform()) return;
  import('@capacitor/haptics')
    .then(({ Haptics, ImpactStyle }) => Haptics.impact({ style: ImpactStyle.Medium }))
    // A phone that cannot vibrate has still done what was asked.
    .catch(() => {});
}
