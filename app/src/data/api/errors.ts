import type { ApiErrorBody, ErrorCode } from '@pressleaf/core/api';
import { DownloadError, PurchaseError, reportError } from '../../domain/services';
import { UnreadableDesignError } from '../designs/UnreadableDesignError';

/** No reply came: the device is offline, or the server is unreachable or too slow. The call may still have landed. */
export class OfflineError extends Error {}

/** The server refused. Its message is fit to show. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly field: string | undefined;

  constructor({ code, message, field }: ApiErrorBody) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export const signedOut = (): ApiError => new ApiError({ code: 'signed_out', message: 'Sign in first' });

export const isRefusal = (error: unknown, ...codes: ErrorCode[]): boolean =>
  error instanceof ApiError && codes.includes(error.code);

/** Being offline or refused is part of life. Anything else is a fault of ours. */
export function reportIfUnexpected(error: unknown): void {
  const expected = [OfflineError, ApiError, DownloadError, PurchaseError, UnreadableDesignError];
  if (!expected.some(kind => error instanceof kind)) reportError(error);
}
