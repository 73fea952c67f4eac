import { Logger } from '@nestjs/common';
import type { RequestHandler } from 'express';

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
