import fs from 'node:fs';
import path from 'node:path';
import { motifSchema, type Motif } from '@pressleaf/core';
import { bundledCatalog } from '../catalog/artCatalog';
import { readChecked } from '../catalog/files';
import { hashOf } from '../catalog/fingerprint';
import { svgUrlOf } from '../catalog/motifSvg';
import { slugOf } from '../finish/pieceNames';
import { cuttabilityProblems } from '../finish/rules';
import { messageOf } from '../messageOf';
import { writeWhole } from '../writeWhole';
import { convertSvg, type Conversion } from './convertSvg';
import type { FabricChoices } from './fabricLayers';
import { ImportError } from './ImportError';
import { previewOf } from './preview';

const MOST_BYTES = 5 * 1024 * 1024;
const TITLE_LENGTH = 80;
const DEFAULT_CATEGORY = 'More motifs';

export interface ImportJob {
  readonly file: string;
  readonly outDir: string;
  readonly sizeIn: number;
  readonly fabricChoices?: FabricChoices;
  /** What is left out stays as an earlier import into the same folder set it. */
  readonly words?: Partial<Pick<Motif, 'title' | 'category' | 'tags' | 'artistCredit'>>;
}

export type ImportOutcome =
  | { readonly file: string; readonly refusal: string }
  | ({ readonly file: string; readonly motif: Motif; readonly problems: string[] } & Omit<Conversion, 'geometry'>);

const stemOf = (file: string): string => path.parse(file).name.normalize();

export function motifIdOf(file: string): string {
  const slug = slugOf(stemOf(file));
  // A name in another script leaves no slug, and pack.json is not a motif.
  return slug === '' || slug === 'pack' ? `motif-${hashOf(stemOf(file))}` : slug;
}

const titleOf = (file: string): string =>
  stemOf(file)
    .replace(/[\s_-]+/g, ' ')
    .replace(/(?<=^| )\p{Ll}/gu, letter => letter.toUpperCase())
    .slice(0, TITLE_LENGTH);

function readSvgText(file: string): string {
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new ImportError('There is no such file', 'Check its name and folder');
  if (stats.size > MOST_BYTES)
    throw new ImportError('It is over the 5 MB limit', 'Delete any photos in it and simplify its paths');
  const bytes = fs.readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('It is not UTF-8 text', 'Save it as uncompressed SVG, with the encoding set to UTF-8');
  }
}

/** Writes <id>.json and its preview, <id>.png. A file that is refused writes nothing. */
export async function importFile({
  file,
  outDir,
  sizeIn,
  fabricChoices,
  words = {},
}: ImportJob): Promise<ImportOutcome> {
  try {
    const catalog = bundledCatalog();
    const { geometry, ...report } = convertSvg(readSvgText(file), sizeIn, catalog.fabrics, fabricChoices);
    const id = motifIdOf(file);
    const motifFile = path.join(outDir, `${id}.json`);
    const earlier = fs.existsSync(motifFile) ? readChecked(motifFile, motifSchema) : undefined;
    const motif: Motif = {
      id,
      title: words.title ?? earlier?.title ?? titleOf(file),
      category: words.category ?? earlier?.category ?? DEFAULT_CATEGORY,
      artistCredit: words.artistCredit ?? earlier?.artistCredit ?? '',
      // Publishing sets the license and the date, for the whole pack.
      license: '',
      addedAt: new Date().toISOString().slice(0, 10),
      svgUrl: svgUrlOf(id),
      tags: words.tags ?? earlier?.tags ?? [],
      retired: false,
      ...geometry,
    };
    const preview = await previewOf(motif, catalog);
    await writeWhole(motifFile, `${JSON.stringify(motif, null, 2)}\n`);
    await writeWhole(path.join(outDir, `${id}.png`), preview);
    return { file, motif, problems: cuttabilityProblems(motif), ...report };
  } catch (error) {
    return { file, refusal: messageOf(error) };
  }
}
