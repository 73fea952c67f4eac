import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { ERROR_STATUS, type ApiErrorBody } from '@pressleaf/core/api';
import type { Request, Response } from 'express';
import { ApiError, codeOf, stackOf } from '../errors';
import { UNREADABLE_REQUEST } from './input';
import { renderMessage, wantsWebPage } from './replies';
import type { RunningHandlers } from './request-tracking';

/** Above the largest legal design, even when its JSON is indented. */
export const BODY_LIMIT_MB = 8;

/** Refusals that Express and Nest make before a route runs. */
const FRAMEWORK_ERRORS: Record<number, ApiErrorBody> = {
  404: { code: 'not_found', message: 'There is nothing at that address.' },
  413: { code: 'too_large', message: `A request holds at most ${BODY_LIMIT_MB} MB.` },
  416: { code: 'bad_range', message: 'That range lies outside the file.' },
  429: { code: 'too_many_requests', message: 'Too many tries from this connection. Please try again in an hour.' },
};
const UNREADABLE: ApiErrorBody = { code: 'bad_request', message: UNREADABLE_REQUEST };
const FAULT: ApiErrorBody = {
  code: 'server_error',
  message: 'Our server could not finish that. Please try again in a few minutes.',
};

/** A vendor's error and a missing file have a `status` too, but neither is the request's fault. */
function frameworkStatus(error: unknown): number | undefined {
  if (error instanceof HttpException) return error.getStatus();
  const { expose, status } = (error ?? {}) as { expose?: boolean; status?: number };
  return expose && codeOf(error) !== 'ENOENT' ? status : undefined;
}

function bodyFor(error: unknown): ApiErrorBody {
  if (error instanceof ApiError) return error.body;
  const status = frameworkStatus(error) ?? 500;
  return FRAMEWORK_ERRORS[status] ?? (status < 500 ? UNREADABLE : FAULT);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger('Requests');

  constructor(private readonly handlers: RunningHandlers) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const body = bodyFor(error);
    if (body === FAULT && !this.handlers.areCutOff) this.logger.error('A request failed', stackOf(error));
    const http = host.switchToHttp();
    const response = http.getResponse<Response>();
    if (response.headersSent) return void response.destroy();
    response.status(ERROR_STATUS[body.code]).set('Cache-Control', 'no-store');
    if (wantsWebPage(http.getRequest<Request>()))
      response.type('html').send(renderMessage('Not available', body.message));
    else response.type('json').json(body);
  }
}
