import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { Refusal } from '../../../domain/problems';
import * as field from '../../../domain/schemas/fields';
import { UPI_FORMS, type UpiForm } from '../../../domain/upi';
import { type Language, LANGUAGES } from '../../../domain/vocabulary';
import { takesPayments } from '../../actions/payments/pay-now';
import { answers, type Api, type HttpOptions } from '../api';
import { readTextBodies, textOf } from '../bodies';
import { answerError, describeError } from '../errors';
import { framed, PAGE_HEADERS } from './frame';
import { noticeInBothLanguages, noticePage, pageFor } from './pages';
import { findLink, type PayerLink, readLinkedBook } from './payer-link';
import { type Tap, tapApprove, tapPay } from './taps';
import { TEXTS } from './texts/texts';

const MAX_FORM_BYTES = 1024;

const params = z.object({ token: field.id });

const queryOf = ({ query }: FastifyRequest): Record<string, unknown> => Object(query);
const fieldOf = ({ body }: FastifyRequest, name: string): string | null =>
  new URLSearchParams(textOf(body)).get(name);

function chosenLanguage(request: FastifyRequest): Language | undefined {
  return LANGUAGES.find((language) => language === queryOf(request).lang);
}

function listStart(request: FastifyRequest, name: string): number {
  const start = Number(queryOf(request)[name]);
  return Number.isInteger(start) && start > 0 ? start : 0;
}

/** An iPhone opens a plain `upi://` link in an app of its own choosing, if at all. */
const mustPickApp = ({ headers }: FastifyRequest): boolean =>
  /iPhone|iPad/.test(headers['user-agent'] ?? '');

/** An Android phone offers its own UPI apps. Anything else shows a code for a phone to scan. */
function chosenForm(request: FastifyRequest): UpiForm {
  const asked = fieldOf(request, 'form');
  const isPhone = /Android|Mobile/.test(request.headers['user-agent'] ?? '');
  const usual = isPhone && !mustPickApp(request) ? 'intent' : 'qr';
  return UPI_FORMS.find((form) => form === asked) ?? usual;
}

export const isPayersLink = ({ url }: FastifyRequest): boolean => url.startsWith('/a/');

export function answerWithPage(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, field: part } = describeError(error, reply);
  const notice = code === 'not_found' || part === 'url' ? 'unknown' : 'broken';
  const language = chosenLanguage(request);
  const page = language ? noticePage(notice, TEXTS[language]) : noticeInBothLanguages(notice);
  void reply.headers(PAGE_HEADERS).send(framed(page, language ?? 'en'));
}

export function payerRoutes(api: Api, { context, mode }: HttpOptions): void {
  readTextBodies(api, MAX_FORM_BYTES);
  api.setErrorHandler(answerWithPage);

  async function show(reply: FastifyReply, link: PayerLink, tap?: Tap): Promise<string> {
    const { request } = reply;
    const language = chosenLanguage(request) ?? link.business.language;
    const page = pageFor({
      ...(await readLinkedBook(context, link)),
      ...tap,
      link,
      language,
      texts: TEXTS[language],
      sandbox: mode === 'sandbox',
      takesPayments: takesPayments(context),
      form: chosenForm(request),
      picksApp: mustPickApp(request),
      startOf: (list) => listStart(request, list),
    });
    reply.code(tap?.status ?? 200).headers(PAGE_HEADERS);
    return framed(page, language, link);
  }

  // An SMS may hold only a registered address, and all that varies must follow its `?`. Chat apps
  // and full stops add to the end of either form.
  const hidden = { schema: { hide: true } };
  for (const url of ['/a', '/a/*']) {
    api.get(url, hidden, async (request, reply) => {
      const token = /[/?&]([A-Za-z0-9]{20,64})(?![A-Za-z0-9])/.exec(request.url)?.[1];
      if (!token) throw new Refusal('not_found');
      const language = chosenLanguage(request);
      return reply.redirect(`/a/${token}${language ? `?lang=${language}` : ''}`);
    });
  }

  // Only POST asks the provider for anything, because chat apps fetch links to preview them.
  api.route({
    method: ['GET', 'POST'],
    url: '/a/:token',
    schema: { summary: "The payer's page. POST gets a fresh UPI request to approve", params },
    async handler(request, reply) {
      const link = await findLink(context, request.params.token);
      const approves =
        request.method === 'POST' && link.state === 'waiting' && !link.mandate.providerLink;
      const tap = approves ? await tapApprove(context, link, chosenForm(request)) : undefined;
      return show(reply, link, tap);
    },
  });

  api.post(
    '/a/:token/pay',
    { schema: { summary: 'Opens a Pay now request, and answers the page', params } },
    async (request, reply) => {
      const { token } = request.params;
      const asked = { what: fieldOf(request, 'what'), form: chosenForm(request) };
      const tap = await tapPay(context, await findLink(context, token), asked);
      return show(reply, await findLink(context, token), tap);
    },
  );
  // Where a browser without JavaScript stays after that tap.
  api.get('/a/:token/pay', { schema: { hide: true, params } }, async (request, reply) =>
    show(reply, await findLink(context, request.params.token)),
  );

  const response = answers(z.object({ state: z.string() }));
  api.get(
    '/a/:token/state',
    { schema: { summary: 'Whether it still waits', params, response }, errorHandler: answerError },
    async (request, reply) => {
      const { state, stamp } = await findLink(context, request.params.token);
      reply.header('x-stamp', stamp);
      return { state };
    },
  );
}
