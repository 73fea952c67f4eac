import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { preProcessFile } from 'typescript';
import { ROOT } from './paths';
import { sourcesOf } from './sourceMaps';

const DEV_FOLDERS = [join(ROOT, 'dev'), join(ROOT, 'node_modules/@pressleaf/dev')];

export function assertNoDevCode(product: string, sources: string[]): void {
  const found = sources.filter(source => DEV_FOLDERS.some(folder => `${source}${sep}`.startsWith(`${folder}${sep}`)));
  if (found.length) {
    throw new Error(`${product} holds code from dev/: ${found.map(source => relative(ROOT, source)).join(', ')}`);
  }
}

/** What each compiled file was made from, and what it loads: the server is not bundled, so no map names that. */
export function compiledSources(folder: string): string[] {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter(name => /\.[cm]?js$/.test(name));
  return names.flatMap(name => {
    const file = join(folder, name);
    const beside = (path: string): string => resolve(dirname(file), path);
    const loaded = preProcessFile(readFileSync(file, 'utf8'), true, true).importedFiles.map(({ fileName }) =>
      fileName.startsWith('.') ? beside(fileName) : join(ROOT, 'node_modules', fileName),
    );
    return [...sourcesOf(`${file}.map`).map(beside), ...loaded];
  });
}
