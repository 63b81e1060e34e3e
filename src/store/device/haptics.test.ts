import { expect, test, vi } from 'vitest';
import { confirmTap } from './haptics';

const { impact, isNativePlatform } = vi.hoisted(() => ({
  impact: vi.fn(() => Promise.reject(new Error('No vibrator'))),
  isNativePlatform: vi.fn(),
}));
vi.mock('@capacitor/core', () => ({ Capacitor: { isNativePlatform } }));
vi.mock('@capacitor/haptics', () => ({ Haptics: { impact }, ImpactStyle: { Medium: 'MEDIUM' } }));

test('only a phone is asked to vibrate, and its refusal is quiet', async () => {
  for (const native of [false, true]) {
    isNativePlatform.mockReturnValue(native);
    confirmTap();
    await vi.dynamicImportSettled();
    expect(impact.mock.calls).toEqual(native ? [[{ style: 'MEDIUM' }]] : []);
  }
});
