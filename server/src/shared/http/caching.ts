import type { RequestHandler, Response } from 'express';

/** A phone's HTTP cache would keep an account's replies on disk after it signs out. Public files override this. */
export const noStore: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

const HEADERS = { private: {}, public: { 'Cache-Control': 'public, max-age=86400' } };

/** Express adds the media type, Last-Modified and Range support. */
export function sendFile(response: Response, path: string, audience: keyof typeof HEADERS): void {
  // The path is the server's own, and DATA_DIR may well lie in a dot folder.
  response.sendFile(path, { dotfiles: 'allow', cacheControl: false, headers: HEADERS[audience] });
}
