import { execFileSync } from 'node:child_process';
import { APP } from './paths';

/** Without these, Expo's tools call its servers. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a program in app/ and returns what it printed. Its complaints go straight to the terminal. */
export function run(program: string, args: string[]): string {
  const env = { ...process.env, ...OFFLINE, NODE_ENV: 'production' };
  return execFileSync(program, args, {
    cwd: APP,
    env,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export const runNode = (script: string, args: string[]): string =>
  run(process.execPath, [require.resolve(script, { paths: [APP] }), ...args]);
