// A page of a few lines around the app's real modules, built with the app's real configuration.
import { execFile } from 'node:child_process';
import { mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

const PROJECT = join(import.meta.dirname, '../..');
const PAGE = `<!doctype html><html><head><meta name="viewport" content="width=device-width"></head>
<body><div id="root"></div><script type="module" src="/main.tsx"></script></body></html>`;

/** `files` must hold main.tsx, and may import from './src'. Building again is a new release. */
export async function startTinyApp() {
  const root = await mkdtemp(join(tmpdir(), 'tiny-app-'));
  for (const name of ['node_modules', 'src', 'public']) {
    await symlink(join(PROJECT, name), join(root, name));
  }
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: join(root, 'dist/app'), prefix: '/app/' });
  server.get('/app/screens/*', (_request, reply) => reply.sendFile('index.html'));
  server.get('/customers', async () => ({ items: [] }));
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    url: `${origin}/app/`,
    async build(files, sentryDsn = '') {
      for (const [name, text] of Object.entries({ 'index.html': PAGE, ...files })) {
        await writeFile(join(root, name), text);
      }
      const vite = join(PROJECT, 'node_modules/vite/bin/vite.js');
      await promisify(execFile)(
        process.execPath,
        [vite, 'build', '--config', join(PROJECT, 'vite.config.ts')],
        { cwd: root, env: { ...process.env, NODE_ENV: 'production', VITE_SENTRY_DSN: sentryDsn } },
      );
    },
    stopServing: () => server.close(),
    async remove() {
      await server.close();
      await rm(root, { recursive: true });
    },
  };
}
