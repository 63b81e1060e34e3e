import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ExceedsOutstanding } from '../../domain/book/recorded-payments';
import { isProblemCode, PastLimit, type ProblemCode, Refusal } from '../../domain/problems';
import type { ErrorBody } from '../../domain/schemas/error-body';
import { TooManyTries } from '../actions/accounts/try-limits';
import { ProviderFailure } from '../actions/provider-failure';

const STATUSES: Partial<Record<ProblemCode, number>> = {
  unauthorised: 401,
  not_found: 404,
  changed_elsewhere: 409,
  too_large: 413,
  file_too_large: 413,
  too_many_requests: 429,
  code_spent: 429,
  daily_messages_used: 429,
  internal_error: 500,
  provider_refused: 502,
  provider_unreachable: 502,
  clock_in_doubt: 503,
  sms_refused: 502,
  sms_unavailable: 502,
};

// The socket's errors, and PostgreSQL's classes for connections, resources and shutdown.
const OUTAGE_CODE =
  /^(?:E(?:CONN\w+|PIPE|TIMEDOUT|\w+UNREACH|NOTFOUND|AI_AGAIN)|(?:08|53|57)\w{3})$/;
// The driver gives these no code.
const OUTAGE_MESSAGE =
  /^Connection terminated|timeout exceeded when trying to connect|not queryable/;

/** For callers of the API, where the code's own wording is vague or is meant for a form. */
function whatIsAllowed(code: ProblemCode, issue: Record<string, unknown>): string | undefined {
  if (code === 'invalid_amount') return 'This must be a whole number of paise.';
  if (code !== 'invalid_value' && code !== 'too_long') return undefined;
  const { values, origin, maximum, minimum, expected } = issue;
  const unit = origin === 'string' ? ' characters' : '';
  if (Array.isArray(values)) return `This must be one of: ${values.join(', ')}.`;
  if (maximum !== undefined) return `This must be at most ${maximum}${unit}.`;
  if (minimum !== undefined) return `This must be at least ${minimum}${unit}.`;
  return expected === undefined ? undefined : `This must be of the type ${expected}.`;
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    // What cannot be an id names no record.
    if (error.validationContext === 'params') return new Refusal('not_found');
    const { message = '', instancePath } = issue;
    const field = instancePath.slice(1).replaceAll('/', '.') || 'body';
    const code = isProblemCode(message) ? message : 'invalid_value';
    return new Refusal(code, field, whatIsAllowed(code, issue.params));
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('too_large');
  if ([403, 404, 414].includes(statusCode)) return new Refusal('not_found');
  if (statusCode >= 500) return new Refusal('internal_error');
  return new Refusal('malformed_request', error.code === 'FST_ERR_BAD_URL' ? 'url' : 'body');
}

/** Sets the status and headers that an error calls for, logs it if it is ours, and describes it. */
export function describeError(error: FastifyError, reply: FastifyReply): ErrorBody {
  const refusal = refusalFor(error);
  const { code, message, field } = refusal;
  const status = STATUSES[code] ?? (field ? 422 : 409);
  reply.code(status);

  if (status === 500) {
    reply.log.error({ err: error, route: reply.request.routeOptions.url }, 'A request failed');
    if (OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message)) reply.code(503);
  }
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  const retryAfterSeconds = refusal instanceof TooManyTries ? refusal.retryAfterSeconds : undefined;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return {
    code,
    message,
    field,
    reason: status === 409 ? message : undefined,
    providerReason: refusal instanceof ProviderFailure ? refusal.providerReason : undefined,
    retryAfterSeconds,
    ...(refusal instanceof PastLimit && refusal.limits),
    outstandingPaise: refusal instanceof ExceedsOutstanding ? refusal.outstandingPaise : undefined,
  };
}

export function answerError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  void reply.type('application/json').send(describeError(error, reply));
}
