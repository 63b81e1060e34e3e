// The app starts in two parts: src/main.tsx restores the store while the browser is still fetching
// and compiling React and Ionic, which draw it. Both are the first download.
import type { Plugin } from 'vite';

const DRAWING_PART = /\/src\/routes\/draw-app\.tsx$/;

/**
 * Each takes what it matches, and what that imports, unless an earlier one has. Left alone, the
 * bundler would make a file of everything that Home shares with a lazy page: over forty of them.
 */
const FILES = [
  { name: 'store', tags: ['$initial' as const] },
  { name: 'react-dom', test: /\/node_modules\/react-dom\// },
  { name: 'draw-app', test: DRAWING_PART },
];

export function firstDownload(): Plugin {
  let base: string;
  return {
    name: 'first-download',
    apply: 'build',
    configResolved(config) {
      base = config.base;
    },
    outputOptions: (options) => ({ ...options, codeSplitting: { groups: FILES } }),
    transformIndexHtml(html, { bundle = {} }) {
      const drawing = Object.values(bundle)
        .filter((file) => file.type === 'chunk')
        .find(({ moduleIds }) => moduleIds.some((id) => DRAWING_PART.test(id)));
      return (drawing ? [drawing.fileName, ...drawing.imports] : [])
        .filter((fileName) => !html.includes(fileName))
        .map((fileName) => ({
          tag: 'link',
          attrs: { rel: 'modulepreload', crossorigin: true, href: base + fileName },
          injectTo: 'head',
        }));
    },
  };
}
