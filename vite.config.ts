import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';
import manifest from './package.json' with { type: 'json' };
import { readBuildSettings } from './scripts/vite/build-settings.js';
import { compileAhead } from './scripts/vite/compile-ahead.js';
import { firstDownload } from './scripts/vite/first-download.js';
import { installable } from './scripts/vite/installable.js';
import { precompress } from './scripts/vite/precompress.js';
import { splitIonic } from './scripts/vite/split-ionic.js';

const WEB_BASE = '/app/';

export default defineConfig(({ mode }) => {
  const native = mode === 'native';
  const { apiAddress } = readBuildSettings(loadEnv(mode, import.meta.dirname), native);

  return {
    base: native ? '/' : WEB_BASE,
    // public/ holds the web app's icons; the phone projects have their own.
    publicDir: native ? false : 'public',
    plugins: [
      react(),
      splitIonic(),
      firstDownload(),
      compileAhead(),
      !native && [installable(WEB_BASE), precompress()],
    ],
    define: {
      'import.meta.env.VITE_API_URL': JSON.stringify(apiAddress),
      'import.meta.env.VITE_RELEASE': JSON.stringify(`upi-autopay@${manifest.version}`),
    },
    build: {
      outDir: native ? 'dist/native' : 'dist/app',
      // The oldest browsers that Ionic 8 supports.
      target: ['chrome89', 'safari15', 'firefox125'],
      reportCompressedSize: false,
    },
    server: {
      host: '127.0.0.1',
      proxy: { '^/(?!app(/|$)).': 'http://127.0.0.1:8100' },
    },
  };
});
