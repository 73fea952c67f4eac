import fs from 'node:fs';
import path from 'node:path';
import { LIMITS, MOTIF_CATEGORIES, motifSchema, parseInches, slugOf } from '@pressleaf/core';
import { PHOTO_DEFAULTS } from '@pressleaf/core/photo';
import type { z } from 'zod';
import { serverCatalog } from '../catalog/artCatalog';
import { filesIn } from '../catalog/files';
import { CATALOG_DIR, PACKS_DIR } from '../folders';
import { isPhoto } from '../import/convertPhoto';
import { motifIdOf } from '../import/fileNames';
import type { ImportJob } from '../import/importFile';
import { fabricChoiceFrom, fabricsBy } from './importFabrics';

const SMALLEST_SIZE_IN = 1;

export interface ImportOptions extends Partial<
  Record<'title' | 'category' | 'tags' | 'credit' | 'maker' | 'dataDir', string>
> {
  readonly size: string;
  readonly out: string;
  readonly pieces?: number;
  readonly fabrics?: number;
  readonly fabric?: readonly string[];
}

function sizeFrom(typed: string): number {
  const inches = parseInches(typed);
  if (inches !== null && inches >= SMALLEST_SIZE_IN && inches <= LIMITS.motifSideIn) return inches;
  throw new Error(`--size must be from ${SMALLEST_SIZE_IN} to ${LIMITS.motifSideIn} inches, not "${typed}".`);
}

function outDirFrom(dir: string): string {
  if ([CATALOG_DIR, PACKS_DIR].every(built => !`${dir}${path.sep}`.startsWith(`${built}${path.sep}`))) return dir;
  throw new Error(
    '--out must lie outside library/catalog and library/packs, where a build deletes what it did not make.',
  );
}

function categoryFrom(typed: string): string {
  const category = MOTIF_CATEGORIES.find(name => slugOf(name) === slugOf(typed.replace('&', ' and ')));
  if (category) return category;
  throw new Error(`--category "${typed}" is not one of: ${MOTIF_CATEGORIES.join('; ')}.`);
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

/** Throws, before anything is written, if an option is wrong. */
export function jobsFrom(filesAndFolders: readonly string[], options: ImportOptions): ImportJob[] {
  const files = [...new Set(filesAndFolders.flatMap(svgFilesAt))];
  if (options.title && files.length > 1) throw new Error('--title names one motif, so give one file with it.');
  for (const file of files) {
    const namesake = files.find(other => motifIdOf(other) === motifIdOf(file));
    if (namesake !== file) throw new Error(`${namesake} and ${file} would both be "${motifIdOf(file)}". Rename one.`);
  }
  if ((options.pieces || options.fabrics) && !files.some(isPhoto))
    throw new Error('--pieces and --fabrics are for photos. An SVG keeps its own shapes and colors.');
  if (files.some(file => /\.png$/i.test(file) && path.dirname(file) === options.out))
    throw new Error('--out must not be the folder that a PNG photo is in, or its preview would replace it.');
  const rules = motifSchema.shape;
  const tags = options.tags?.split(/[,;]/).flatMap(tag => tag.trim().toLowerCase() || []);
  const fabrics = fabricsBy(options.maker, serverCatalog(options.dataDir).fabrics);
  const shared = {
    dataDir: options.dataDir,
    fabrics,
    batchIds: files.map(motifIdOf),
    outDir: outDirFrom(options.out),
    sizeIn: sizeFrom(options.size),
    fabricChoices: new Map(options.fabric?.map(typed => fabricChoiceFrom(typed, fabrics))),
    words: {
      title: checked('--title', rules.title, options.title?.trim()),
      category: options.category === undefined ? undefined : categoryFrom(options.category),
      tags: checked('--tags', rules.tags, tags),
      artistCredit: checked('--credit', rules.artistCredit, options.credit?.trim()),
    },
  };
  const { pieces: pieceCount = PHOTO_DEFAULTS.pieceCount, fabrics: fabricCount = PHOTO_DEFAULTS.fabricCount } = options;
  return files.map(file => ({ file, ...shared, photo: isPhoto(file) ? { pieceCount, fabricCount } : undefined }));
}
