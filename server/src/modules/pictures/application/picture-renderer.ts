import type { Motif } from '@pressleaf/core';
import type { Config } from '../../../shared/config';
import { DataPaths } from '../../../shared/files';
import { openPool } from '../../../shared/worker-pool';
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
  abstract picture: (job: PictureJob) => Promise<Uint8Array>;
  /** Rejects whatever is under way. */
  abstract close: () => Promise<void>;
}

/** Pictures have a thread of their own, so that a long pattern never holds up the gallery. */
export function workerPictureRenderer(config: Config, execArgv?: string[]): PictureRenderer {
  const catalogDir = new DataPaths(config.DATA_DIR).catalog;
  const filename = require.resolve('./picture-worker');
  const pool = openPool<PictureTask, Uint8Array>({ filename, name: 'picture', maxThreads: 1, execArgv });
  return {
    picture: job => pool.run({ catalogDir, job }, { signal: AbortSignal.timeout(config.PATTERN_TIMEOUT_SEC * 1000) }),
    close: () => pool.destroy(),
  };
}
