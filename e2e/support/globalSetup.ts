import { serveWebBuild } from './webBuild';

/** With E2E_APP_URL set, as to a running `npm run dev`, the tests use that app and skip the export. */
export default async function globalSetup() {
  if (process.env.E2E_APP_URL) return undefined;
  const app = await serveWebBuild();
  process.env.E2E_APP_URL = app.url;
  return app.stop;
}
