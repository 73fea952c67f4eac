import { copyFileSync, existsSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildServer, SERVER_WORKSPACES } from '../../../scripts/buildServer';
import { ROOT } from '../../../scripts/release/paths';

function link(target: string, path: string) {
  mkdirSync(dirname(path), { recursive: true });
  symlinkSync(target, path);
}

/** Builds the server into a folder with no sources, where each workspace finds only its production dependencies. */
export async function installForProduction(folder: string) {
  await buildServer(folder);
  mkdirSync(join(folder, 'scripts'));
  for (const file of ['package.json', 'scripts/run.js']) copyFileSync(join(ROOT, file), join(folder, file));
  for (const data of ['library/catalog', 'library/packs', 'server/assets']) link(join(ROOT, data), join(folder, data));

  for (const workspace of SERVER_WORKSPACES) {
    const manifest = join(workspace, 'package.json');
    copyFileSync(join(ROOT, manifest), join(folder, manifest));
    for (const name of Object.keys(JSON.parse(readFileSync(join(ROOT, manifest), 'utf8')).dependencies)) {
      const nested = join(ROOT, workspace, 'node_modules', name);
      const installed = existsSync(nested) ? nested : join(ROOT, 'node_modules', name);
      const target = name.startsWith('@pressleaf/') ? join(folder, name.replace('@pressleaf/', '')) : installed;
      link(target, join(folder, workspace, 'node_modules', name));
    }
  }
}
