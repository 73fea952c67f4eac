import path from 'node:path';
import { counted, formatSize } from '@pressleaf/core';
import { bundledCatalog } from '../catalog/artCatalog';
import { importFile, type ImportOutcome } from '../import/importFile';
import { inParallel } from '../inParallel';
import { jobsFrom, type ImportOptions } from './importJobs';

function obstaclesTo({ motif: { id }, problems }: Extract<ImportOutcome, { problems: string[] }>): string[] {
  const cure = 'Simplify the drawing, try another --size, or give several colors one --fabric.';
  return [
    ...(bundledCatalog().motif(id)
      ? [`the library has a "${id}". Delete ${id}.json, rename the SVG and import it.`]
      : []),
    ...(problems.length > 0 ? [`${problems.join(', and ')}. ${cure}`] : []),
  ];
}

function describe(outcome: ImportOutcome): string {
  const name = path.basename(outcome.file);
  if ('refusal' in outcome) return `${name} was not imported. ${outcome.refusal}`;
  const { motif, matches, notes } = outcome;
  return [
    `${name} is now ${motif.id}.json: "${motif.title}" in ${motif.category}, ${formatSize(motif)}, ${counted(motif.pieces.length, 'piece')}`,
    `fabrics: ${[...matches].map(match => match.join('=')).join(', ')}`,
    ...notes,
    ...obstaclesTo(outcome).map(obstacle => `Cannot be published yet: ${obstacle}`),
  ].join('\n  ');
}

/** Imports every file that it can, and returns whether that was all of them. */
export async function importSvgs(files: readonly string[], options: ImportOptions): Promise<boolean> {
  const jobs = jobsFrom(files, options);
  const outcomes = await inParallel(require.resolve('../import/importFile'), importFile, jobs);
  for (const outcome of outcomes) console['refusal' in outcome ? 'error' : 'log'](describe(outcome));

  const imported = outcomes.filter(outcome => 'motif' in outcome);
  for (const key of jobs[0]?.fabricChoices?.keys() ?? []) {
    if (!imported.some(({ matches }) => matches.has(key)))
      console.log(`--fabric: nothing has the color or name "${key}".`);
  }
  console.log(`Imported ${imported.length} of ${outcomes.length} into ${options.out}`);
  const unready = imported.filter(outcome => obstaclesTo(outcome).length > 0).map(({ file }) => path.basename(file));
  if (unready.length > 0) console.log(`Fix before publishing: ${unready.join(', ')}`);
  return imported.length === outcomes.length;
}
