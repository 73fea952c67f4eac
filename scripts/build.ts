import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { failCommand } from '@pressleaf/library';
import { buildServer, SERVER_WORKSPACES } from './buildServer';
import { buildPhone } from './release/buildPhone';
import { assertNoDevCode, compiledSources } from './release/devCode';
import { BUILD, ROOT } from './release/paths';
import { PLATFORMS } from './release/phoneBundle';

async function build(): Promise<void> {
  rmSync(BUILD, { recursive: true, force: true });

  console.log('Compiling the server');
  await buildServer();
  assertNoDevCode(
    'The server',
    SERVER_WORKSPACES.flatMap(name => compiledSources(join(ROOT, name, 'dist'))),
  );
  console.log('  server/dist, with nothing from dev/');

  PLATFORMS.forEach(buildPhone);
}

build().catch(failCommand);
