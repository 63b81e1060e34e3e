import type { FastifyError, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { MINUTE_MS } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import * as field from '../../../domain/schemas/fields';
import { UPI_FORMS, type UpiForm } from '../../../domain/upi';
import { type Language, LANGUAGES } from '../../../domain/vocabulary';
import { countTries, TooManyTries } from '../../actions/accounts/try-limits';
import type { Context } from '../../actions/context';
import { requestApproval } from '../../actions/mandates/request-approval';
import { answers, type Api, type HttpOptions } from '../api';
import { readTextBodies, textOf } from '../bodies';
import { answerError, describeError } from '../errors';
import { PAGE_HEADERS } from './frame';
import { findOffer, type Offer } from './offer';
import { noticePage, offerPage, type Tap } from './pages';

/** Each tap is a call to the provider, and anyone who has the link can tap. */
const TAPS = { most: 10, windowMs: 10 * MINUTE_MS };
const MAX_FORM_BYTES = 1024;

const params = z.object({ token: field.id });

function chosenLanguage({ query }: FastifyRequest): Language | undefined {
  return LANGUAGES.find((language) => language === (query as { lang?: unknown }).lang);
}

/** An iPhone opens a plain `upi://` link in an app of its own choosing, if at all. */
const mustPickApp = ({ headers }: FastifyRequest): boolean =>
  /iPhone|iPad/.test(headers['user-agent'] ?? '');

/** An Android phone offers its own UPI apps. Anything else shows a code for a phone to scan. */
function chosenForm(request: FastifyRequest): UpiForm {
  const { body, headers } = request;
  const asked = new URLSearchParams(textOf(body)).get('form');
  const hasChooser = /Android|Mobile/.test(headers['user-agent'] ?? '') && !mustPickApp(request);
  return UPI_FORMS.find((form) => form === asked) ?? (hasChooser ? 'intent' : 'qr');
}

async function tap(
  context: Context,
  { mandate }: Offer,
  form: UpiForm,
): Promise<[status: number, Tap]> {
  try {
    await countTries(context.db, [{ name: `tap on ${mandate.id}`, ...TAPS }]);
    const request = await requestApproval(context, mandate.businessId, mandate.id, form);
    return [200, { request, form }];
  } catch (error) {
    if (error instanceof TooManyTries) return [429, { hitch: 'too_many_taps' }];
    // Should the mandate have just ended, the page finds that out by itself.
    if (error instanceof Refusal) return [502, { hitch: 'provider_down' }];
    throw error;
  }
}

export function payerRoutes(api: Api, { context, mode }: HttpOptions): void {
  const sandbox = mode === 'sandbox';
  readTextBodies(api, MAX_FORM_BYTES);
  api.setErrorHandler((error: FastifyError, request, reply) => {
    const notice = describeError(error, reply).code === 'not_found' ? 'unknown' : 'broken';
    const language = chosenLanguage(request) ?? 'en';
    return reply.headers(PAGE_HEADERS).send(noticePage(notice, { language, sandbox }));
  });

  // An SMS may hold only a registered address, and all that varies must follow its `?`.
  api.get('/a', { schema: { hide: true } }, (request, reply) => {
    const token = /\?([A-Za-z0-9]+)/.exec(request.url)?.[1];
    if (!token) throw new Refusal('not_found');
    return reply.redirect(`/a/${token}`);
  });

  // Only POST asks the provider for anything, because chat apps fetch links to preview them.
  api.route({
    method: ['GET', 'POST'],
    url: '/a/:token',
    schema: { summary: "The payer's page. POST gets a fresh UPI request", params },
    async handler(request, reply) {
      const offer = await findOffer(context, request.params.token);
      const language = chosenLanguage(request) ?? offer.language;
      reply.headers(PAGE_HEADERS);
      if (offer.state !== 'waiting') {
        return noticePage(offer.state, { language, sandbox }, offer.businessName);
      }

      const [status, result] =
        request.method === 'POST' ? await tap(context, offer, chosenForm(request)) : [200];
      reply.code(status);
      return offerPage(offer, { language, sandbox, tap: result, picksApp: mustPickApp(request) });
    },
  });

  const response = answers(z.object({ state: z.string() }));
  api.get(
    '/a/:token/state',
    { schema: { summary: 'Whether it still waits', params, response }, errorHandler: answerError },
    async (request) => ({ state: (await findOffer(context, request.params.token)).state }),
  );
}
