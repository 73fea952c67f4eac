import type { Design, Motif } from '@pressleaf/core';
import type { Paper } from '@pressleaf/core/api';

export interface PatternJob {
  readonly ownerId: string;
  readonly design: Design;
  readonly paper: Paper;
}

export interface RenderedPattern {
  readonly pdf: Uint8Array;
  readonly cutFiles: Uint8Array;
}

/** A quilt becomes a JPEG, and a motif a WebP. */
export type PictureJob = { readonly design: Design; readonly sidePx: number } | { readonly motif: Motif };

/** The work that is too slow for the thread that answers requests. */
export abstract class Renderer {
  /** Rejects with a `LimitError` for a design that is too much to print. */
  abstract pattern: (job: PatternJob, onProgress: (fraction: number) => void) => Promise<RenderedPattern>;
  abstract picture: (job: PictureJob) => Promise<Uint8Array>;
  /** Rejects whatever is under way. */
  abstract close: () => Promise<void>;
}
