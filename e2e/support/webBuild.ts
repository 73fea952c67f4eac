import { once } from 'node:events';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { spawnExpo } from '@pressleaf/dev/tools/expo';
import { minify } from '@swc/core';
import express from 'express';

export interface ServedApp {
  readonly url: string;
  stop(): Promise<void>;
}

async function exportTo(root: string): Promise<void> {
  // The other checks keep the other cores busy, and each further worker would load and warm up a Babel of its own.
  const args = ['export', '--platform', 'web', '--no-minify', '--max-workers', '1', '--output-dir', root];
  const [exitCode] = await once(spawnExpo(args, { stdio: ['ignore', 'ignore', 'inherit'] }), 'exit');
  if (exitCode !== 0) throw new Error('The web build failed');

  // Minified scripts load faster in every test. Metro's own minifier would double the time of a first export.
  const scripts = path.join(root, '_expo/static/js/web');
  for (const name of await readdir(scripts)) {
    const file = path.join(scripts, name);
    const { code } = await minify(await readFile(file, 'utf8'), { compress: false, format: { asciiOnly: true } });
    await writeFile(file, code);
  }
}

/** Exports the app for the browser, as a release build, and serves it on a free port. */
export async function serveWebBuild(): Promise<ServedApp> {
  // Expo writes only inside its project.
  const root = path.resolve(__dirname, `../../dev/.cache/web-${process.pid}`);
  await exportTo(root);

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
