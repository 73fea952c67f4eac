import path from 'node:path';
import { counted, formatSize, type Catalog } from '@pressleaf/core';
import { bundledCatalog, serverCatalog } from '../catalog/artCatalog';
import { isInShippedPack } from '../catalog/packs';
import { isPhoto } from '../import/convertPhoto';
import { importFile, type Imported, type ImportOutcome } from '../import/importFile';
import { inParallel } from '../inParallel';
import { jobsFrom, type ImportOptions } from './importJobs';

const isOurs = (id: string): boolean => bundledCatalog().motif(id) !== undefined || isInShippedPack(id);

function obstaclesTo({ file, motif: { id }, problems }: Imported): string[] {
  const cure = isPhoto(file)
    ? 'Ask for fewer --pieces or --fabrics.'
    : 'Simplify the drawing, try another --size, or give several colors one --fabric.';
  return [
    ...(isOurs(id) ? [`the library has a "${id}". Delete ${id}.json, rename the file and import it.`] : []),
    ...(problems.length > 0 ? [`${problems.join(', and ')}. ${cure}`] : []),
  ];
}

function describe(outcome: ImportOutcome, catalog: Catalog): string {
  const name = path.basename(outcome.file);
  if ('refusal' in outcome) return `${name} was not imported. ${outcome.refusal}`;
  const { motif, matches, notes } = outcome;
  const nameOf = (fabricId: string): string => catalog.fabric(fabricId)?.name ?? fabricId;
  const fabrics = isPhoto(outcome.file)
    ? [...new Set(motif.pieces.map(piece => nameOf(piece.defaultFabricId)))]
    : [...matches].map(([key, fabricId]) => `${key}=${nameOf(fabricId)}`);
  const isPublished = !isOurs(motif.id) && catalog.motif(motif.id) !== undefined;
  return [
    `${name} is now ${motif.id}.json: "${motif.title}" in ${motif.category}, ${formatSize(motif)}, ${counted(motif.pieces.length, 'piece')}`,
    `fabrics: ${fabrics.join(', ')}`,
    ...notes,
    ...(isPublished ? [`"${motif.id}" is published already. Unless you are correcting it, rename the file.`] : []),
    ...obstaclesTo(outcome).map(obstacle => `Cannot be published yet: ${obstacle}`),
  ].join('\n  ');
}

/** Imports every file that it can, and returns whether that was all of them. */
export async function importArtwork(files: readonly string[], options: ImportOptions): Promise<boolean> {
  const jobs = jobsFrom(files, options);
  const outcomes = (await inParallel(require.resolve('../import/importFile'), importFile, jobs)).flat();
  const catalog = serverCatalog(options.dataDir);
  for (const outcome of outcomes) console['refusal' in outcome ? 'error' : 'log'](describe(outcome, catalog));

  const imported = outcomes.filter(outcome => 'motif' in outcome);
  for (const key of jobs[0]?.fabricChoices?.keys() ?? []) {
    if (!imported.some(({ matches }) => matches.has(key)))
      console.log(`--fabric: nothing has the color or name "${key}".`);
  }
  console.log(`Imported ${imported.length} of ${outcomes.length} into ${options.out}`);
  const unready = imported.filter(outcome => obstaclesTo(outcome).length > 0).map(({ file }) => path.basename(file));
  if (unready.length > 0) console.log(`Fix before publishing: ${[...new Set(unready)].join(', ')}`);
  return imported.length === outcomes.length;
}
