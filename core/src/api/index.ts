/**
 * The wire format. Each file lists its routes.
 *
 * A route needs `Authorization: Bearer TOKEN` unless it is marked open. A failure is an `ApiErrorBody`. Times are ISO
 * strings. A `…Url` that starts with a slash is relative to the API's address.
 */
export * from './account';
export * from './address';
export * from './auth';
export * from './catalog';
export * from './comments';
export * from './designs';
export * from './errors';
export * from './feedback';
export * from './gallery';
export * from './kits';
export * from './moderation';
export * from './paging';
export * from './patternExtras';
export * from './patterns';
export * from './patternSummary';
export * from './shelves';
export * from './store';
export * from './values';
export * from './videos';
