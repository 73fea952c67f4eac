import { join } from 'node:path';
import { Eta } from 'eta';
import type { Request } from 'express';
import { ASSETS_DIR } from '../files';

const templates = new Eta({ views: join(ASSETS_DIR, 'pages'), cache: true, autoEscape: true, autoTrim: false });

/** Fills in a template from assets/pages. Every value is escaped, so users' text stays text. */
export const renderPage = (name: string, values: object): string => templates.render(name, values);

/** A page with only a heading and a sentence, for an address that leads nowhere. */
export const renderMessage = (title: string, message: string): string => renderPage('message', { title, message });

/** True when a person has opened the address in a browser. Programs and the app get JSON. */
export const wantsWebPage = (request: Request): boolean => request.accepts('json', 'html') === 'html';
