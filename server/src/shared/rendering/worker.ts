import type { MessagePort } from 'node:worker_threads';
import { LimitError } from '@pressleaf/core';
import { catalogWith, motifThumbnail } from '@pressleaf/library';
import { generatePattern, renderQuiltPicture } from '@pressleaf/pattern';
import type { PatternJob, PictureJob, RenderedPattern } from './renderer';

// Each task opens the catalog anew, so that it knows what staff published a moment ago.
export interface PictureTask {
  readonly catalogDir: string;
  readonly job: PictureJob;
}

export interface PatternTask {
  readonly catalogDir: string;
  readonly job: PatternJob;
  readonly progress: MessagePort;
}

/** An error loses its class on the way between threads, so a refusal travels as a result. */
export type PatternResult = RenderedPattern | { readonly refusal: string };

export async function pattern({ catalogDir, job, progress }: PatternTask): Promise<PatternResult> {
  try {
    const { pdf, cutFiles } = await generatePattern({
      design: job.design,
      paper: job.paper,
      catalog: catalogWith(catalogDir),
      onProgress: fraction => progress.postMessage(fraction),
    });
    return { pdf, cutFiles };
  } catch (error) {
    if (error instanceof LimitError) return { refusal: error.message };
    throw error;
  }
}

export function picture({ catalogDir, job }: PictureTask): Promise<Uint8Array> {
  const catalog = catalogWith(catalogDir);
  return 'motif' in job ? motifThumbnail(job.motif, catalog) : renderQuiltPicture(job.design, catalog, job.sidePx);
}
