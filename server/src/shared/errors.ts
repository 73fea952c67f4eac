import type { ApiErrorBody, ErrorCode } from '@pressleaf/core/api';

/** The exception that refuses a request. Its message is shown to the quilter. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  get body(): ApiErrorBody {
    return { code: this.code, message: this.message, field: this.field };
  }
}

export const signedOut = (): ApiError => new ApiError('signed_out', 'Please sign in to continue.');

export const alreadyReviewed = (what: string, outcome: string): ApiError =>
  new ApiError('already_reviewed', `This ${what} was already ${outcome}.`);

export const notFound = (what: string): ApiError => new ApiError('not_found', `That ${what} could not be found.`);

/** Returns the value or throws not_found. Use it for other people's things too, so no reply reveals that they exist. */
export function found<Value>(value: Value | null | undefined, what: string): Value {
  if (value === null || value === undefined) throw notFound(what);
  return value;
}

/** Stops a command. Its message tells whoever ran it what to put right. */
export class OperatorError extends Error {}

/** What may be logged. The error itself can carry query parameters or a request body. */
export const stackOf = (error: unknown): string => (error as Partial<Error> | null)?.stack ?? String(error);

export const codeOf = (error: unknown): string | undefined => (error as NodeJS.ErrnoException | null)?.code;
