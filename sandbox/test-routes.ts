import type { FastifyError, FastifyPluginAsync, FastifyReply } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { bankRoutes } from './bank-routes';
import { behaviourChangeSchema, instantSchema, readInstant, testEventSchema } from './script';
import { Settling, type Sides } from './settling';
import { DAY_MS, iso, MINUTE_MS } from './time';

/** A year more than the longest mandate. */
const MAX_MOVE_MS = 31 * 365.25 * DAY_MS;

const moveSchema = z.object({ to: instantSchema, outage: z.boolean().optional() });

const tags = ['sandbox'];

function refuse(reply: FastifyReply, field: string, message: string): FastifyReply {
  return reply.code(422).send({ code: 'invalid_value', field, message });
}

function answerBadInput(error: FastifyError, _request: unknown, reply: FastifyReply): FastifyReply {
  const issue = error.validation?.[0];
  if (issue) {
    const unknownKeys = issue.params.keys as string[] | undefined;
    const field = issue.instancePath.slice(1) || unknownKeys?.[0] || 'body';
    return refuse(reply, field, issue.message ?? error.message);
  }
  if (error.statusCode === 400 || error.statusCode === 415) {
    return refuse(reply, 'body', 'Send a JSON object.');
  }
  throw error;
}

/** The routes that script the sandbox. Each answers once its effects have been applied. */
export function testRoutes(sides: Sides): FastifyPluginAsync {
  const { control } = sides;
  const readClock = async (): Promise<{ now: Date }> => ({ now: await control.now() });
  let lastMove: Promise<unknown> = Promise.resolve();
  let lastTarget = Infinity;

  /** Returns what is wrong with the target, or null once the clock is there. */
  async function moveClock(target: number, outage: boolean): Promise<string | null> {
    const now = (await control.now()).getTime();
    // The clock runs on after a move, which must not turn a repeat of that move into a step back.
    const earliest = Math.max(Math.min(lastTarget, now), now - MINUTE_MS);
    if (target < earliest) return `The clock only moves forward, and it is ${iso(now)}.`;
    if (target - now > MAX_MOVE_MS) return 'The clock moves at most 31 years at a time.';
    const settling = await Settling.begin(sides);
    await (outage ? settling.jumpTo(target) : settling.walkTo(target));
    lastTarget = target;
    return null;
  }

  async function atRest<Result>(act: () => Promise<Result>): Promise<Result> {
    await Settling.begin(sides);
    return act();
  }

  return async (scope) => {
    const app = scope.withTypeProvider<ZodTypeProvider>();
    app.setValidatorCompiler(validatorCompiler);
    app.setErrorHandler(answerBadInput);

    app.post(
      '/test/events',
      { schema: { tags, summary: 'Have a provider send an event', body: testEventSchema } },
      async ({ body }, reply) => {
        const settling = await Settling.begin(sides);
        const sent = await control.sendEvent(body);
        if (!sent) {
          const message = `No provider has a record with this reference for ${body.type}.`;
          return reply.code(404).send({ code: 'not_found', message });
        }
        await settling.settle();
        return sent;
      },
    );

    app.get('/test/provider', { schema: { tags, summary: 'How the providers behave' } }, () =>
      atRest(() => control.setBehaviour({})),
    );

    app.post(
      '/test/provider',
      { schema: { tags, summary: 'Set how the providers behave', body: behaviourChangeSchema } },
      ({ body }) => atRest(() => control.setBehaviour(body)),
    );

    app.get('/test/clock', { schema: { tags, summary: "The sandbox's time" } }, () =>
      atRest(readClock),
    );

    app.post(
      '/test/clock',
      { schema: { tags, summary: 'Move the clock forward', body: moveSchema } },
      async ({ body }, reply) => {
        const move = lastMove.then(() => moveClock(readInstant(body.to), body.outage ?? false));
        lastMove = Promise.allSettled([move]);
        const problem = await move;
        return problem ? refuse(reply, 'to', problem) : readClock();
      },
    );

    app.get('/test/ledger', { schema: { tags, summary: "The providers' books" } }, () =>
      atRest(control.ledger),
    );

    app.get(
      '/test/messages',
      { schema: { tags, summary: 'The latest SMS that payers got' } },
      async () => ({ messages: await atRest(control.latestMessages) }),
    );

    app.get(
      '/test/adyen-report',
      { schema: { tags, summary: "Adyen's report of payments received, as CSV" } },
      async (_request, reply) =>
        reply.type('text/csv; charset=utf-8').send(await atRest(control.adyenReport)),
    );

    app.get(
      '/test/adyen-accounting-report',
      { schema: { tags, summary: "Adyen's report of refunds and chargebacks, as CSV" } },
      async (_request, reply) =>
        reply.type('text/csv; charset=utf-8').send(await atRest(control.adyenAccountingReport)),
    );

    await app.register(bankRoutes(sides));
  };
}
