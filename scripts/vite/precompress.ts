import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

const TEXT_FILE = /\.(js|css|html|svg|webmanifest)$/;

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  const [brotli, gzipped] = await Promise.all([
    // Quality 11 takes over twice as long, and the app is built at every start.
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
    promisify(gzip)(bytes, { level: 9 }),
  ]);
  await Promise.all([writeFile(`${path}.br`, brotli), writeFile(`${path}.gz`, gzipped)]);
}

/** Writes a .br and a .gz beside each text file, so that the server compresses nothing. */
export function precompress(): Plugin {
  let outDir: string;
  let written = false;
  return {
    name: 'precompress',
    apply: 'build',
    configResolved(config) {
      outDir = resolve(config.root, config.build.outDir);
    },
    writeBundle() {
      written = true;
    },
    closeBundle: {
      // After the service worker is written.
      order: 'post',
      async handler() {
        if (!written) return;
        const names = await readdir(outDir, { recursive: true });
        const textFiles = names.filter((name) => TEXT_FILE.test(name));
        await Promise.all(textFiles.map((name) => compress(join(outDir, name))));
      },
    },
  };
}
