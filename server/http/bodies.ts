import type { FastifyInstance } from 'fastify';
import { Refusal } from '../../domain/problems';

/** The longest feedback fits even with every character escaped. */
export const MAX_BODY_BYTES = 100 * 1024;
/** Our own bodies go two deep, and providers' about eight. */
const MAX_NESTING = 20;

/** Reads the text once without building anything, so nothing later recurses far. */
export function refuseDeepNesting(json: string): void {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (inString) {
      if (character === '\\') index += 1;
      else if (character === '"') inString = false;
    } else if (character === '"') inString = true;
    else if (character === '}' || character === ']') depth -= 1;
    else if ((character === '{' || character === '[') && ++depth > MAX_NESTING) {
      const message = `The request is nested more than ${MAX_NESTING} deep.`;
      throw new Refusal('malformed_request', 'body', message);
    }
  }
}

/** Bodies are JSON. A missing or empty one, of any type, reads as `{}`. */
export function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') return done(null);
    // Any other site's page can post other types without asking first.
    if (!/^application\/json\b/i.test(request.headers['content-type'] ?? '')) {
      return done(new Refusal('malformed_request', 'Content-Type'));
    }
    try {
      refuseDeepNesting(text);
    } catch (error) {
      return done(error as Error);
    }
    void parseJson(request, text, done);
  });
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}

/** Within this scope a body of any type arrives as its text, and a missing one as `{}`. */
export function readTextBodies(scope: FastifyInstance, bodyLimit: number): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'string', bodyLimit }, (_request, text, done) =>
    done(null, text),
  );
}

export function textOf(body: unknown): string {
  return typeof body === 'string' ? body : '';
}
