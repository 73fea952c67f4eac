import fs from 'node:fs';
import path from 'node:path';
import { cuttabilityProblems, type Fabric, type Motif, motifSchema } from '@pressleaf/core';
import { serverCatalog } from '../catalog/artCatalog';
import { readChecked } from '../catalog/files';
import { svgUrlOf } from '../catalog/motifSvg';
import { messageOf } from '../messageOf';
import { writeWhole } from '../writeWhole';
import { convertPhoto, type PhotoCounts } from './convertPhoto';
import { convertSvg, type Conversion } from './convertSvg';
import type { FabricChoices } from './fabricLayers';
import { namesOf } from './fileNames';
import { ImportError } from './ImportError';
import { previewOf } from './preview';
import { readSvgText } from './readSvgText';

const DEFAULT_CATEGORY = 'More motifs';

export interface ImportJob {
  readonly file: string;
  readonly outDir: string;
  readonly sizeIn: number;
  /** A server's data folder, for the pictures of its suppliers' fabrics. */
  readonly dataDir?: string;
  readonly fabrics: readonly Fabric[];
  /** The ids of all the files that are imported together, which no page may take. */
  readonly batchIds: readonly string[];
  readonly fabricChoices?: FabricChoices;
  /** Given when the file is a photo, not an SVG. */
  readonly photo?: PhotoCounts;
  /** What is left out stays as an earlier import into the same folder set it. */
  readonly words?: Partial<Pick<Motif, 'title' | 'category' | 'tags' | 'artistCredit'>>;
}

export interface Imported extends Omit<Conversion, 'geometry'> {
  readonly file: string;
  readonly motif: Motif;
  readonly problems: string[];
}

export type ImportOutcome = Imported | { readonly file: string; readonly refusal: string };

async function writeMotif(
  { file, outDir, dataDir, words = {} }: ImportJob,
  { geometry, ...report }: Conversion,
): Promise<Imported> {
  const { id, title } = namesOf(file, report.pageName);
  const motifFile = path.join(outDir, `${id}.json`);
  const earlier = fs.existsSync(motifFile) ? readChecked(motifFile, motifSchema) : undefined;
  const motif: Motif = {
    id,
    title: words.title ?? earlier?.title ?? title,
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
  const preview = await previewOf(motif, serverCatalog(dataDir));
  // Both can be made again, so a batch need not wait for the disk.
  await writeWhole(motifFile, `${JSON.stringify(motif, null, 2)}\n`, { flush: false });
  await writeWhole(path.join(outDir, `${id}.png`), preview, { flush: false });
  return { file, motif, problems: cuttabilityProblems(motif), ...report };
}

function refuseClashingPages({ file, batchIds, words }: ImportJob, pages: readonly Conversion[]): void {
  if (words?.title && pages.length > 1) {
    throw new ImportError(
      'It has several pages, and --title names one motif',
      'Give each page a label in Inkscape instead',
    );
  }
  const ids = pages.flatMap(({ pageName }) => (pageName ? namesOf(file, pageName).id : []));
  const taken = ids.find((id, index) => batchIds.includes(id) || ids.indexOf(id) < index);
  if (taken) throw new ImportError(`A page of it would be "${taken}", like another page or file`, 'Rename one');
}

/** Writes <id>.json and its preview, <id>.png, for each page. A file that is refused writes nothing. */
export async function importFile(job: ImportJob): Promise<ImportOutcome[]> {
  const { file, sizeIn, fabrics } = job;
  try {
    const pages = job.photo
      ? [await convertPhoto(file, sizeIn, fabrics, job.photo)]
      : convertSvg(readSvgText(file), sizeIn, fabrics, job.fabricChoices);
    refuseClashingPages(job, pages);
    return await Promise.all(pages.map(page => writeMotif(job, page)));
  } catch (error) {
    return [{ file, refusal: messageOf(error) }];
  }
}
