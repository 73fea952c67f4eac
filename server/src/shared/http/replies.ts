import { join } from 'node:path';
import { Eta } from 'eta';
import type { Request, RequestHandler, Response } from 'express';
import { ASSETS_DIR } from '../files';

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

const templates = new Eta({ views: join(ASSETS_DIR, 'pages'), cache: true, autoEscape: true, autoTrim: false });

/** Fills in a template from assets/pages. Every value is escaped, so users' text stays text. */
export const renderPage = (name: string, values: object): string => templates.render(name, values);

/** A page with only a heading and a sentence, for an address that leads nowhere. */
export const renderMessage = (title: string, message: string): string => renderPage('message', { title, message });

/** True when a person has opened the address in a browser. Programs and the app get JSON. */
export const wantsWebPage = (request: Request): boolean => request.accepts('json', 'html') === 'html';
