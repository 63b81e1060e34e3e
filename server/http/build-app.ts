import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import { Refusal } from '../../domain/problems';
import type { Api, HttpOptions } from './api';
import { appFiles } from './app-files';
import { MAX_BODY_BYTES, readJsonBodies } from './bodies';
import { setBrowserRules } from './browser-rules';
import { answerError } from './errors';
import { answerWithPage, isPayersLink } from './payer/payer-routes';
import { routeTree } from './route-tree';

/** The whole HTTP side, ready to be handed requests. Listening is the caller's job. */
export async function buildApp(options: HttpOptions): Promise<Api> {
  const { context, trustedProxies, onAnswered } = options;
  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Its lines hold the path and query, and so tokens, names and mobiles.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: (error, request, reply) =>
      (isPayersLink(request) ? answerWithPage : answerError)(error, request, reply),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  readJsonBodies(app);
  setBrowserRules(app, options);

  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime * 10) / 10;
    const answered = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode, ms };
    reply.log.info(answered, 'Answered');
    onAnswered(answered);
    done();
  });

  app.register(rateLimit, { global: false });
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Upi Autopay Collection', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.register(async (scope: Api) => appFiles(scope, options));
  app.register(async (scope: Api) => routeTree(scope, options));
  await app.ready();
  return app;
}
