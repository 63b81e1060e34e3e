import cors from '@fastify/cors';
import helmet from 'helmet';
import type { Api, HttpOptions } from './api';

/** Where Capacitor serves the app from, on iOS and on Android. */
const NATIVE_ORIGINS = ['capacitor://localhost', 'https://localhost'];
const PREFLIGHT_LIFE_SECONDS = 7200;

/** What a browser may load into our pages, and which other origins may call us. */
export function setBrowserRules(app: Api, { context, crashReportOrigin }: HttpOptions): void {
  const secure = context.publicUrl.startsWith('https:');
  // Made once: Fastify's own plugin would parse these rules again for every request.
  const setHeaders = helmet({
    strictTransportSecurity: secure,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Ionic's components add their own style elements, and its icons are data: addresses.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', ...(crashReportOrigin ? [crashReportOrigin] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  app.register(cors, {
    origin: NATIVE_ORIGINS,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    allowedHeaders: ['Authorization', 'Content-Type', 'Idempotency-Key'],
    exposedHeaders: ['Content-Disposition', 'Retry-After'],
    maxAge: PREFLIGHT_LIFE_SECONDS,
    strictPreflight: false,
  });
}
