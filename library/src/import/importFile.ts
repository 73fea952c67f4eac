import fs from 'node:fs';
import path from 'node:path';
import { cuttabilityProblems, type Motif, motifSchema } from '@pressleaf/core';
import { bundledCatalog } from '../catalog/artCatalog';
import { readChecked } from '../catalog/files';
import { svgUrlOf } from '../catalog/motifSvg';
import { messageOf } from '../messageOf';
import { writeWhole } from '../writeWhole';
import { convertSvg, type Conversion } from './convertSvg';
import type { FabricChoices } from './fabricLayers';
import { motifIdOf, titleOf } from './fileNames';
import { previewOf } from './preview';
import { readSvgText } from './readSvgText';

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
      title: words.title ?? earlier?.title ?? (titleOf(file) || id),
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
    // Both can be made again, so a batch need not wait for the disk.
    await writeWhole(motifFile, `${JSON.stringify(motif, null, 2)}\n`, { flush: false });
    await writeWhole(path.join(outDir, `${id}.png`), preview, { flush: false });
    return { file, motif, problems: cuttabilityProblems(motif), ...report };
  } catch (error) {
    return { file, refusal: messageOf(error) };
  }
}
