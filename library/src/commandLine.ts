import path from 'node:path';
import { messageOf } from './messageOf';

/** npm runs scripts from the repository's root, and keeps the user's folder in INIT_CWD. */
export const userPath = (typed: string): string => path.resolve(process.env.INIT_CWD ?? '.', typed);

export function failCommand(error: unknown): void {
  console.error(messageOf(error));
  process.exitCode = 1;
}
