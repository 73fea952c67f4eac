import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface SpawnedServer {
  readonly child: ChildProcess;
  /** Resolves once it listens. */
  readonly url: Promise<string>;
}

/** Runs the dev API in a process of its own. */
export function spawnDevServer(env: Record<string, string>, onLine: (line: string) => void): SpawnedServer {
  const child = spawn(process.execPath, ['-r', '@swc-node/register', 'dev/server/main.ts'], {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  createInterface(child.stderr).on('line', onLine);
  const url = new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /API listening on (http\S+)/.exec(line)?.[1];
      if (address) resolve(address);
      else onLine(line);
    });
    child.once('close', code => reject(new Error(`The API stopped with code ${code} before it was listening`)));
  });
  return { child, url };
}
