import type { FastifyPluginAsync, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { BANK_PAGE_POLICY, bankPage } from './bank-page';
import type { LinkSummary } from './razorpay/registration';
import { Settling, type Sides } from './settling';

const PATH = '/test/bank/:invoiceId';
const params = z.object({ invoiceId: z.string() });
const body = z.object({ decision: z.enum(['authorised', 'declined']) });

function show(reply: FastifyReply, link: LinkSummary | null): FastifyReply {
  return reply
    .code(link ? 200 : 404)
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': BANK_PAGE_POLICY, 'cache-control': 'no-store' })
    .send(bankPage(link));
}

/** Where an eNACH link leads: it stands in for the payer's net banking. */
export function bankRoutes(sides: Sides): FastifyPluginAsync {
  const { control } = sides;
  return async (scope) => {
    const app = scope.withTypeProvider<ZodTypeProvider>();
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, form, done) => done(null, Object.fromEntries(new URLSearchParams(form))),
    );

    app.get(PATH, { schema: { hide: true, params } }, async (request, reply) =>
      show(reply, await control.link(request.params.invoiceId)),
    );

    app.post(PATH, { schema: { hide: true, params, body } }, async (request, reply) => {
      const providerRef = request.params.invoiceId;
      const settling = await Settling.begin(sides);
      const link = await control.link(providerRef);
      if (!link) return show(reply, link);
      if (link.state === 'issued') {
        // One id for the link, so that a double tap cannot make a second token.
        const id = `bank/${providerRef}`;
        await control.sendEvent({ type: request.body.decision, providerRef, id });
        await settling.settle();
      }
      return reply.redirect(providerRef, 303);
    });
  };
}
