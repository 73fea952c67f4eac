import { serveWebBuild } from './webBuild';

/** With E2E_APP_URL set, as to a running `npm run dev`, the tests use that app and skip the export. */
export default async function globalSetup() {
  if (process.env.E2E_APP_URL) return undefined;
  // Minifying would double the CPU of a first export. More workers would add to it too, as each warms up its own Babel.
  const app = await serveWebBuild('--no-minify', '--max-workers', '1');
  process.env.E2E_APP_URL = app.url;
  return app.stop;
}
