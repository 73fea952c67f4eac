import { once } from 'node:events';
import { spawnApi, type Command } from './spawnApi';

export interface ServerProcess {
  readonly url: string;
  /** All that it has printed. */
  output(): string;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** For tests and benchmarks: resolves once the server listens, on a free port. */
export async function spawnServer(command: Command, cwd: string, env: NodeJS.ProcessEnv): Promise<ServerProcess> {
  let output = '';
  const { child, url } = spawnApi(command, cwd, { PORT: '0', ...env }, line => (output += `${line}\n`));
  const closed = once(child, 'close').then(() => child.exitCode);
  return {
    url: await url.catch(() => {
      throw new Error(`The server stopped with code ${child.exitCode}:\n${output}`);
    }),
    output: () => output,
    stop: signal => {
      child.kill(signal);
      return closed;
    },
  };
}
