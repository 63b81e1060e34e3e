import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'in.upiautopay.collect',
  appName: 'UPI Autopay',
  webDir: 'dist/native',
  // Even a debug build would otherwise log each plugin call, the sign-in token among them.
  loggingBehavior: 'none',
  plugins: {
    SystemBars: { insetsHandling: 'css', initialViewportFitValueHint: 'cover' },
    // The page shrinks, so a form's footer stays above the keyboard.
    Keyboard: { resize: 'native' },
  },
};

export default config;
