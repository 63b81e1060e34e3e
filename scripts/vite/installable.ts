import { join } from 'node:path';
import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { APP_NAME, GROUND_COLOUR } from '../brand/brand.js';

/** The manifest, icon links and service worker that let the web app install and start offline. */
export function installable(base: string): Plugin[] {
  const iconLinks: Plugin = {
    name: 'icon-links',
    transformIndexHtml: () =>
      [
        { rel: 'icon', type: 'image/svg+xml', href: `${base}icon.svg` },
        { rel: 'apple-touch-icon', href: `${base}apple-touch-icon.png` },
      ].map((attrs) => ({ tag: 'link', attrs, injectTo: 'head' })),
  };

  return [
    iconLinks,
    ...VitePWA({
      strategies: 'injectManifest',
      srcDir: join(import.meta.dirname, '../../src/store/device'),
      filename: 'service-worker.ts',
      injectRegister: false,
      includeManifestIcons: false,
      injectManifest: { globPatterns: ['**/*.{js,css,html,svg}'], rollupFormat: 'iife' },
      manifest: {
        id: base,
        name: APP_NAME,
        short_name: APP_NAME,
        description: 'Collect dues by UPI Autopay and eNACH mandates',
        lang: 'en-IN',
        display: 'standalone',
        theme_color: GROUND_COLOUR,
        background_color: GROUND_COLOUR,
        icons: [
          { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
          { src: 'icon-maskable.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
        ],
      },
    }),
  ];
}
