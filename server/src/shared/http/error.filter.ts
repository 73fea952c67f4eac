import { Catch, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { ERROR_STATUS, type ApiErrorBody } from '@pressleaf/core/api';
import type { Response } from 'express';
import { ApiError, stackOf } from '../errors';

/** Above the largest legal design, even when its JSON is indented. */
export const BODY_LIMIT_MB = 4;

/** Refusals that Express and Nest make before a route runs. */
const FRAMEWORK_ERRORS: Record<number, ApiErrorBody> = {
  404: { code: 'not_found', message: 'There is nothing at that address.' },
  413: { code: 'too_large', message: `A request holds at most ${BODY_LIMIT_MB} MB.` },
  416: { code: 'bad_range', message: 'That range lies outside the file.' },
  429: { code: 'too_many_requests', message: 'Too many tries from this connection. Please try again in an hour.' },
};
const UNREADABLE: ApiErrorBody = { code: 'bad_request', message: 'The request could not be read.' };
const FAULT: ApiErrorBody = { code: 'server_error', message: 'Something went wrong on our side. Please try again.' };

function bodyFor(error: unknown): ApiErrorBody {
  if (error instanceof ApiError) return { code: error.code, message: error.message, field: error.field };
  const status = (error as { status?: number } | null)?.status ?? 500;
  return FRAMEWORK_ERRORS[status] ?? (status < 500 ? UNREADABLE : FAULT);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger('Requests');

  catch(error: unknown, host: ArgumentsHost): void {
    const body = bodyFor(error);
    if (body === FAULT) this.logger.error('A request failed', stackOf(error));
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) response.destroy();
    else response.status(ERROR_STATUS[body.code]).type('json').set('Cache-Control', 'no-store').json(body);
  }
}
