import fs from 'node:fs';
import path from 'node:path';
import { counted, formatSize, LIMITS, MOTIF_CATEGORIES, motifSchema, parseInches } from '@pressleaf/core';
import { formatHex } from 'culori';
import type { z } from 'zod';
import { bundledCatalog } from '../catalog/artCatalog';
import { filesIn } from '../catalog/files';
import { slugOf } from '../finish/pieceNames';
import { importFile, motifIdOf, type ImportJob, type ImportOutcome } from '../import/importFile';
import { inParallel } from '../inParallel';

const SMALLEST_SIZE_IN = 1;

export interface ImportOptions extends Partial<Record<'title' | 'category' | 'tags' | 'credit', string>> {
  readonly size: string;
  readonly out: string;
  readonly fabric?: readonly string[];
}

function sizeFrom(typed: string): number {
  const inches = parseInches(typed);
  if (inches !== null && inches >= SMALLEST_SIZE_IN && inches <= LIMITS.motifSideIn) return inches;
  throw new Error(`--size must be from ${SMALLEST_SIZE_IN} to ${LIMITS.motifSideIn} inches, not "${typed}".`);
}

function categoryFrom(typed: string): string {
  const category = MOTIF_CATEGORIES.find(name => slugOf(name) === slugOf(typed.replace('&', ' and ')));
  if (category) return category;
  throw new Error(`--category "${typed}" is not one of: ${MOTIF_CATEGORIES.join('; ')}.`);
}

function fabricChoiceFrom(typed: string): [string, string] {
  const [subject = '', wanted = ''] = typed
    .normalize()
    .toLowerCase()
    .split('=')
    .map(part => part.trim());
  const key = subject.startsWith('#') ? formatHex(subject) : subject;
  if (!key || !wanted) throw new Error(`--fabric "${typed}" must read like "#c08a5a=tan" or "antler=bark".`);
  const fabric = bundledCatalog().fabrics.find(({ id, sku, name }) =>
    [id, sku, name].some(word => word.toLowerCase() === wanted),
  );
  if (!fabric) throw new Error(`--fabric "${typed}": no bundled fabric has the id, SKU or name "${wanted}".`);
  return [key, fabric.id];
}

function checked<T>(option: string, rule: z.ZodType<T>, value: T | undefined): T | undefined {
  const { error } = rule.optional().safeParse(value);
  if (error) throw new Error(`${option}: ${error.issues[0]?.message}.`);
  return value;
}

/** A folder stands for its SVG files, since not every shell expands `*.svg`. */
function svgFilesAt(fileOrFolder: string): string[] {
  if (!fs.statSync(fileOrFolder, { throwIfNoEntry: false })?.isDirectory()) return [fileOrFolder];
  const files = filesIn(fileOrFolder).filter(file => /\.svgz?$/i.test(file));
  if (files.length === 0) throw new Error(`${fileOrFolder} has no SVG files.`);
  return files;
}

function jobsFrom(files: readonly string[], options: ImportOptions): ImportJob[] {
  if (options.title && files.length > 1) throw new Error('--title names one motif, so give one file with it.');
  for (const file of files) {
    const namesake = files.find(other => motifIdOf(other) === motifIdOf(file));
    if (namesake !== file) throw new Error(`${namesake} and ${file} would both be "${motifIdOf(file)}". Rename one.`);
  }
  const rules = motifSchema.shape;
  const tags = options.tags?.split(/[,;]/).flatMap(tag => tag.trim().toLowerCase() || []);
  const shared = {
    outDir: options.out,
    sizeIn: sizeFrom(options.size),
    fabricChoices: new Map(options.fabric?.map(fabricChoiceFrom)),
    words: {
      title: checked('--title', rules.title, options.title?.trim()),
      category: options.category === undefined ? undefined : categoryFrom(options.category),
      tags: checked('--tags', rules.tags, tags),
      artistCredit: checked('--credit', rules.artistCredit, options.credit?.trim()),
    },
  };
  return [...new Set(files)].map(file => ({ file, ...shared }));
}

function obstaclesTo({ motif: { id }, problems }: Extract<ImportOutcome, { problems: string[] }>): string[] {
  const cure = 'Simplify the drawing, import it larger, or give several colors one --fabric.';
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
  const jobs = jobsFrom(files.flatMap(svgFilesAt), options);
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
