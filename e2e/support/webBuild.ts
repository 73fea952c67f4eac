import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { spawnExpo } from '@pressleaf/dev/tools/expo';
import express from 'express';

export interface ServedApp {
  readonly url: string;
  stop(): Promise<void>;
}

/** Exports the app for the browser, as a release build, and serves it on a free port. `options` are Expo's. */
export async function serveWebBuild(...options: string[]): Promise<ServedApp> {
  // Expo writes only inside its project.
  const root = path.resolve(__dirname, `../../dev/.cache/web-${process.pid}`);
  const [code] = await once(
    spawnExpo(['export', '--platform', 'web', '--output-dir', root, ...options], {
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
    'exit',
  );
  if (code !== 0) throw new Error('The web build failed');

  const server = express()
    .use(express.static(root, { maxAge: '1h' }))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await rm(root, { recursive: true });
    },
  };
}
