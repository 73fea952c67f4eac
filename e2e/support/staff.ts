import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { test } from '@playwright/test';
import fox from '@pressleaf/library/catalog/motifs/red-fox.json';
import type { Backend } from './Backend';

export const admin = ({ dataDir }: Backend, ...words: string[]) =>
  promisify(execFile)('npm', ['run', '--silent', 'admin', '--', ...words], {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, DATA_DIR: dataDir },
  });

/** A pack of one motif, released in June 2026 and so published late. */
export async function publishPack(backend: Backend, packTitle: string, motifTitle: string) {
  const motif = { ...fox, id: `added-${randomUUID()}`, title: motifTitle, tags: ['tundra'] };
  const folder = test.info().outputPath(motif.id);
  await mkdir(folder);
  await writeFile(path.join(folder, `${motif.id}.json`), JSON.stringify(motif));
  const details = { title: packTitle, date: '2026-06-01', credit: 'Pressleaf Studio', license: fox.license };
  await admin(
    backend,
    'packs',
    'publish',
    folder,
    ...Object.entries(details).map(([name, value]) => `--${name}=${value}`),
  );
  return motif;
}
