import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { SERVER_BUNDLE } from './server-bundle';

const outdir = process.argv[2] ?? 'dist';

// Only the chunks: the app's build lives in the same folder.
await rm(join(outdir, 'server'), { recursive: true, force: true });
await build({
  entryPoints: { cli: 'server/cli.ts', 'server/sheet-reader': 'server/sheets/sheet-reader.ts' },
  outdir,
  chunkNames: 'server/[name]-[hash]',
  splitting: true,
  ...SERVER_BUNDLE,
});
