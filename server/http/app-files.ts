import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import staticFiles from '@fastify/static';
import { Refusal } from '../../domain/problems';
import type { Api, HttpOptions } from './api';

/** Serves the built app under /app/. */
export async function appFiles(scope: Api, { appDir }: HttpOptions): Promise<void> {
  const hashedAssets = join(appDir, 'assets') + sep;
  const hidden = { schema: { hide: true } };
  for (const path of ['/', '/app']) {
    scope.get(path, hidden, (_request, reply) => reply.redirect('/app/'));
  }

  await scope.register(
    async (app) => {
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
        if (!isPage || !existsSync(join(appDir, 'index.html'))) throw new Refusal('not_found');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
