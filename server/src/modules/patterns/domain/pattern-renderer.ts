import type { ExtraFileKind, PatternExtra, PatternVariant } from '@pressleaf/core/api';
import type { MaterialLine } from '@pressleaf/core/yardage';
import type { QuiltToDraw } from '../../pictures/application/picture-renderer';
import type { DesignOutline } from './design-outline';
import type { PatternFigures } from './pattern-figures';

export type FabricAmount = Pick<MaterialLine, 'fabricId' | 'yards' | 'buyYards'>;

export interface PatternJob extends PatternVariant, QuiltToDraw {
  readonly ownerId: string;
}

export const PATTERN_FILE_NAMES = { pdf: 'pattern.pdf', cutFiles: 'cut-files.zip' } as const;
export type PatternFile = keyof typeof PATTERN_FILE_NAMES;

export interface RenderedPattern {
  readonly files: Record<PatternFile, Uint8Array>;
  readonly materials: FabricAmount[];
}

/** For work that paints no pictures. */
export interface LayoutJob extends PatternVariant {
  readonly document: string;
}

export interface ExtraJob extends LayoutJob {
  readonly extra: PatternExtra;
}

export type RenderedExtra = Partial<Record<ExtraFileKind, Uint8Array>>;

interface JobWatch {
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
}

/** All the work on patterns that grows with the design, and so stays off the thread that answers requests. */
export abstract class PatternRenderer {
  abstract outline: (ownerId: string, document: string) => Promise<DesignOutline>;
  /** Rejects with a `LimitError`, whose message is fit to show, when the design itself is the cause. */
  abstract pattern: (job: PatternJob, watch: JobWatch) => Promise<RenderedPattern>;
  /** Rejects as `pattern` does. */
  abstract extra: (job: ExtraJob, signal: AbortSignal) => Promise<RenderedExtra>;
  /** Those who ask take turns, and none waits for a pattern. */
  abstract figures: (askerId: string, job: LayoutJob) => Promise<PatternFigures>;
  /** For a pattern made by release 1.0.0, which stored no materials. */
  abstract firstReleaseMaterials: (document: string, signal: AbortSignal) => Promise<FabricAmount[]>;
  /** Rejects whatever is under way. */
  abstract close: () => Promise<void>;
}
