import { type DestinationStream, type Logger, pino, stdTimeFunctions } from 'pino';

/** PANs, account numbers, mobiles, and the tokens of approval links. */
const PRIVATE = /\b(?:[A-Z]{5}\d{4}[A-Z]|\d{9,18})\b|(?<=\/a\/)\w+/gi;
/** PostgreSQL's messages about bad data (class 22) quote the value. */
const BAD_DATA = /^22\w{3}$/;

/** Keeps only what explains an error. A database error also carries rows and parameters. */
function describe(error: unknown, depth = 0): unknown {
  if (!(error instanceof Error)) return String(error).replace(PRIVATE, '…');
  const { name, message, stack = '', cause, code } = error as NodeJS.ErrnoException;
  const unquoted = BAD_DATA.test(String(code)) ? message.replace(/".*"/s, '"…"') : message;
  return {
    type: name,
    code,
    message: describe(unquoted),
    stack: stack
      .replace(message, '')
      .match(/^ +at .*/gm)
      ?.join('\n'),
    cause: cause && depth < 3 ? describe(cause, depth + 1) : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    // A line without a message of its own takes the error's.
    msg: describe,
    err: describe,
    error: describe,
    req: ({ method }: { method: string }) => ({ method }),
  };
  return pino({ level, timestamp: stdTimeFunctions.isoTime, serializers }, destination);
}
