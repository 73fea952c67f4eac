import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

const DEV_DIR = path.resolve(__dirname, '..');

/** Without these, Expo calls its servers and announces itself on the local network. */
const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };

/** Babel makes many short-lived objects, and in Node's default heap much of its time goes to collecting them. */
const ROOMY_HEAP = '--max-semi-space-size=64';

function publishPdfJs(): void {
  for (const file of ['pdf.min.mjs', 'pdf.worker.min.mjs']) {
    cpSync(require.resolve(`pdfjs-dist/legacy/build/${file}`), path.join(DEV_DIR, 'public/dist', file));
  }
}

interface Options extends Pick<SpawnOptions, 'stdio'> {
  readonly env?: Record<string, string>;
}

/** Runs Expo's CLI on dev/. */
export function spawnExpo(args: string[], { env, ...options }: Options = {}): ChildProcess {
  publishPdfJs();
  return spawn(process.execPath, [ROOMY_HEAP, require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_DIR,
    env: { ...process.env, ...QUIET, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
}
