import type { RequestHandler } from 'express';

/** A phone's HTTP cache would keep an account's replies on disk after it signs out. Public files override this. */
export const noStore: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
