import { execFileSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from './release/paths';

export const SERVER_WORKSPACES = ['core', 'library', 'pattern', 'server'];

/** Compiles the server, and the workspaces that it imports, each into its dist/ under `outRoot`. */
export async function buildServer(outRoot = ROOT): Promise<void> {
  for (const workspace of SERVER_WORKSPACES) {
    const outDir = join(outRoot, workspace, 'dist');
    await rm(outDir, { recursive: true, force: true });
    const options = ['-p', join(ROOT, workspace, 'tsconfig.build.json'), '--outDir', outDir];
    execFileSync(process.execPath, [require.resolve('typescript/bin/tsc'), ...options], { stdio: 'inherit' });
  }
}

if (require.main === module) void buildServer();
