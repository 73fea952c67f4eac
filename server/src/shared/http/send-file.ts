import type { Response } from 'express';

const HEADERS = { private: {}, public: { 'Cache-Control': 'public, max-age=86400' } };

/** Express adds the media type, Last-Modified and Range support. */
export function sendFile(response: Response, path: string, audience: keyof typeof HEADERS): void {
  // The path is the server's own, and DATA_DIR may well lie in a dot folder.
  response.sendFile(path, { dotfiles: 'allow', cacheControl: false, headers: HEADERS[audience] });
}
