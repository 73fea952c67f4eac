import type { Motif } from '@pressleaf/core';
import type { Config } from '../../../shared/config';
import { threadsFor } from '../../../shared/fair-queue';
import { DataPaths } from '../../../shared/files';
import { LimitedPool } from '../../../shared/worker-pool';
import type { Pictures } from '../../fabric-pictures/domain/picture.entities';

export interface QuiltToDraw {
  /** The design's JSON. Only workers parse it. */
  readonly document: string;
  readonly pictures: Pictures;
}

/** A quilt becomes a JPEG. A motif becomes a WebP. */
export type PictureJob = (QuiltToDraw & { readonly sidePx: number }) | { readonly motif: Motif };

export interface PictureTask {
  /** Each task opens the catalog anew, so that it knows what staff published a moment ago. */
  readonly catalogDir: string;
  readonly job: PictureJob;
}

/** Draws pictures, which is too slow for the thread that answers requests. */
export abstract class PictureRenderer {
  abstract picture: (job: PictureJob, signal: AbortSignal) => Promise<Uint8Array>;
  /** Rejects whatever is under way. */
  abstract close: () => Promise<void>;
}

export const PICTURE_WORKERS = 1;

/** Pictures have threads of their own, so that a long pattern never holds up the gallery. */
export function workerPictureRenderer(config: Config, execArgv?: string[]): PictureRenderer {
  const catalogDir = new DataPaths(config.DATA_DIR).catalog;
  const pool = new LimitedPool({
    filename: require.resolve('./picture-worker'),
    name: 'picture',
    execArgv,
    maxThreads: threadsFor(PICTURE_WORKERS),
    seconds: config.PATTERN_TIMEOUT_SEC,
    heapMb: 512,
    tooSlow: 'The picture took too long to draw.',
    tooLarge: 'The picture needs more memory than we can give it.',
  });
  return {
    picture: (job, signal) => pool.run({ catalogDir, job } satisfies PictureTask, { signal }),
    close: () => pool.close(),
  };
}
