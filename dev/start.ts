import type { ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawnDevServer } from './tools/spawnApi';
import { spawnExpo } from './tools/expo';
import { isPortTaken } from './tools/ports';

const POLL_MS = 250;

async function freePort(setting: string, fallback: number, purpose: string): Promise<number> {
  const port = Number(process.env[setting] ?? fallback);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) throw new Error(`${setting} must be from 1 to 65535.`);
  if (await isPortTaken(port)) {
    throw new Error(
      `Port ${port}, for ${purpose}, is in use. Stop what is using it, or run: ${setting}=${port + 1} npm run dev`,
    );
  }
  return port;
}

/** When one ends, or Ctrl-C is pressed, they all end. */
function stopTogether(children: ChildProcess[]): AbortSignal {
  const stopping = new AbortController();
  stopping.signal.addEventListener('abort', () => children.forEach(child => child.kill()));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());
  for (const child of children) {
    child.once('exit', code => {
      if (code && !stopping.signal.aborted) process.exitCode = code;
      stopping.abort();
    });
  }
  return stopping.signal;
}

/** Waits for Metro, then has it build the bundle, so that the printed address opens at once. */
async function warmUp(appUrl: string, signal: AbortSignal): Promise<void> {
  let page: Response | null = null;
  while (!page) {
    await sleep(POLL_MS, undefined, { signal });
    page = await fetch(appUrl, { signal }).catch(() => null);
  }
  const bundle = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (bundle) await (await fetch(new URL(bundle, appUrl), { signal })).arrayBuffer();
}

async function main(): Promise<void> {
  const apiPort = await freePort('PORT', 3000, 'the API');
  const appPort = await freePort('APP_PORT', 8081, 'the app');
  const apiUrl = `http://localhost:${apiPort}`;
  const appUrl = `http://localhost:${appPort}`;

  // The API's greeting names the inbox and the test logins. It waits, so that Metro's chatter does not bury it.
  let greeting: string[] | null = [];
  const api = spawnDevServer({ PORT: String(apiPort) }, line => (greeting ? greeting.push(line) : console.log(line)));
  const metro = spawnExpo(['start', '--localhost', '--port', String(appPort)], {
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  });
  try {
    await Promise.all([api.url, warmUp(appUrl, stopTogether([api.child, metro]))]);
    console.log(`\nPressleaf is running. Ctrl-C stops it.\n\n  App: ${appUrl}\n  API: ${apiUrl}`);
  } finally {
    console.log(`${greeting.join('\n')}\n`);
    greeting = null;
  }
}

main().catch((error: Error) => {
  if (error.name === 'AbortError') return;
  console.error(error.message);
  process.exitCode = 1;
});
