import { messageOf } from '@pressleaf/library';
import { OperatorError, stackOf } from './errors';

/** An operator's mistake is shown as a message, and a bug as a stack trace. */
function describeFailure(error: unknown): string {
  const { code, syscall, path } = (error ?? {}) as Partial<NodeJS.ErrnoException>;
  if (code === 'ENOENT' && path) return `There is no file or folder ${path}.`;
  return error instanceof OperatorError || syscall ? messageOf(error) : stackOf(error);
}

export function exitWithError(error: unknown): never {
  console.error(describeFailure(error));
  process.exit(1);
}

export function closeOnSignal(server: { close(): Promise<void> }): void {
  // Ctrl-C arrives twice under npm, which passes on its own.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= server.close().then(() => process.exit(0), exitWithError);
    });
  }
}
