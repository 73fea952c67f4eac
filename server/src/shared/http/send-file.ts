import type { Response } from 'express';

const CACHE_CONTROL = { private: 'private, no-cache', public: 'public, max-age=86400' };

/** Express adds the media type, the validators and Range support. */
export function sendFile(response: Response, path: string, audience: keyof typeof CACHE_CONTROL): void {
  // The path is the server's own, and DATA_DIR may well lie in a dot folder.
  response.sendFile(path, { dotfiles: 'allow', headers: { 'Cache-Control': CACHE_CONTROL[audience] } });
}
