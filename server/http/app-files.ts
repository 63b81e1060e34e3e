import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import staticFiles from '@fastify/static';
import { Refusal } from '../../domain/problems';
import type { Api, HttpOptions } from './api';

/** Serves the built app under /app/. */
export async function appFiles(scope: Api, { appDir }: HttpOptions): Promise<void> {
  const hashedAssets = join(appDir, 'assets') + sep;
  if (!existsSync(join(appDir, 'index.html'))) {
    return scope.log.warn(`APP_DIR ${appDir} holds no built app, so only the API is served`);
  }
  const hidden = { schema: { hide: true } };
  for (const path of ['/', '/app']) {
    scope.get(path, hidden, (_request, reply) => reply.redirect('/app/'));
  }

  await scope.register(
    async (app) => {
      // Without this, a shared cache could hand Brotli to a browser that cannot read it.
      app.addHook('onRequest', async (_request, reply) => {
        reply.header('vary', 'Origin, Accept-Encoding');
      });
      await app.register(staticFiles, {
        root: appDir,
        preCompressed: true,
        cacheControl: false,
        dotfiles: 'ignore',
        setHeaders(response, path) {
          const hashed = path.startsWith(hashedAssets);
          response.setHeader(
            'cache-control',
            hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      // The app routes its own paths. A missing asset must fail, or a page would be run as a script.
      app.setNotFoundHandler(({ method, url }, reply) => {
        const isPage = (method === 'GET' || method === 'HEAD') && !url.startsWith('/app/assets/');
        if (!isPage) throw new Refusal('not_found');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
