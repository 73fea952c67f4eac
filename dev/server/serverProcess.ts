import { spawn } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  readonly url: string;
  /** All that it has printed. */
  output(): string;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** For tests and benchmarks: runs `node ARGS`, and resolves once it prints the API's address. */
export async function spawnServer(args: string[], cwd: string, env: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, args, { cwd, env: { PORT: '0', ...env } });
  const closed = once(child, 'close').then(() => child.exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => (output += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function lookForAddress(): void {
      const address = /listening on (http:\/\/[\d.]+:\d+)\D/.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', lookForAddress);
      resolve(address);
    });
    closed.then(code => reject(new Error(`The server stopped with code ${code}:\n${output}`)), reject);
  });

  return {
    url,
    output: () => output,
    stop: signal => {
      child.kill(signal);
      return closed;
    },
  };
}
