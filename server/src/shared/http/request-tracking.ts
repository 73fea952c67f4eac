import { Logger, type CallHandler, type ExecutionContext, type NestInterceptor } from '@nestjs/common';
import type { RequestHandler } from 'express';
import { finalize, type Observable } from 'rxjs';

const logger = new Logger('Requests');

/** Logs the route's pattern, never the address, headers or body that were sent. */
export const requestLog: RequestHandler = (request, response, next) => {
  const start = performance.now();
  response.on('finish', () => {
    const route = (request.route as { path: string } | undefined)?.path ?? '(no route)';
    logger.log(`${request.method} ${route} ${response.statusCode} ${Math.round(performance.now() - start)} ms`);
  });
  next();
};

/**
 * Counts the route handlers that are running, so that a shutdown can wait for them. Counting open connections would
 * miss a handler whose client has already left.
 */
export class RunningHandlers implements NestInterceptor {
  count = 0;
  /** Set once a shutdown stops waiting. Handlers that still run will fail, and that is not worth logging. */
  areCutOff = false;

  intercept(_context: ExecutionContext, next: CallHandler): Observable<unknown> {
    this.count++;
    return next.handle().pipe(finalize(() => this.count--));
  }
}
