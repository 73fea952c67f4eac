import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface SpawnedServer {
  readonly child: ChildProcess;
  /** Resolves once it listens. */
  readonly url: Promise<string>;
}

export type Command = readonly [program: string, ...args: string[]];
type OnLine = (line: string) => void;

/** Runs a command, and reads the API's address from what it prints. */
export function spawnApi(
  [program, ...args]: Command,
  cwd: string,
  env: NodeJS.ProcessEnv,
  onLine: OnLine,
): SpawnedServer {
  const child = spawn(program, args, { cwd, env, stdio: ['ignore', 'pipe', 'pipe'] });
  createInterface(child.stderr).on('line', onLine);
  const url = new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /API listening on (http[^\s"]+)/.exec(line)?.[1];
      if (address) resolve(address);
      else onLine(line);
    });
    child.once('close', code => reject(new Error(`The API stopped with code ${code} before it was listening`)));
  });
  return { child, url };
}

export const ROOT = path.resolve(__dirname, '../..');
export const DEV_SERVER: Command = [process.execPath, '-r', '@swc-node/register', 'dev/server/main.ts'];

/** Runs the dev API in a process of its own. */
export const spawnDevServer = (env: Record<string, string>, onLine: OnLine): SpawnedServer =>
  spawnApi(DEV_SERVER, ROOT, { ...process.env, ...env }, onLine);
