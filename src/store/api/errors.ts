import { isProblemCode, type ProblemCode } from '../../../domain/problems';
import type { ErrorBody } from '../../../domain/schemas/error-body';

/** The server answered, and said no. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ProblemCode;
  readonly field: string | undefined;
  readonly providerReason: string | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, body: ErrorBody) {
    super(body.code);
    this.status = status;
    this.code = isProblemCode(body.code) ? body.code : 'internal_error';
    this.field = body.field;
    this.providerReason = body.providerReason;
    this.retryAfterSeconds = body.retryAfterSeconds;
  }
}

/** A timeout or a network error: the server may or may not have got the request. */
export class NoAnswer extends Error {}

/** A write that got no result however often it was repeated. It may have been done. */
export class Unconfirmed extends Error {}

/** The sign-in that began this work has ended, so there is nobody to go on for, or to tell. */
export class SignedOut extends Error {}

export function isRefusal(error: unknown, code: ProblemCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** The request was not at fault, so the same one may work later. */
export function isOutage(error: unknown): boolean {
  if (error instanceof ApiError) return error.status >= 500 || error.status === 429;
  return error instanceof NoAnswer;
}
