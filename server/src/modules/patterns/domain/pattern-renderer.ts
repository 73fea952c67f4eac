import type { Paper } from '@pressleaf/core/api';
import type { MaterialLine } from '@pressleaf/core/yardage';
import type { QuiltToDraw } from '../../pictures/application/picture-renderer';
import type { DesignOutline } from './design-outline';

/** The choices that change a pattern's files but not its price. Each is a column of the pattern's row. */
export interface PatternVariant {
  readonly paper: Paper;
}

export const variantOf = ({ paper }: PatternVariant): PatternVariant => ({ paper });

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

export interface JobWatch {
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
}

/** All the work on patterns that grows with the design, and so stays off the thread that answers requests. */
export abstract class PatternRenderer {
  abstract outline: (ownerId: string, document: string) => Promise<DesignOutline>;
  /** Rejects with a `LimitError`, whose message is fit to show, when the design itself is the cause. */
  abstract pattern: (job: PatternJob, watch: JobWatch) => Promise<RenderedPattern>;
  /** For a pattern made by release 1.0.0, which stored no materials. */
  abstract firstReleaseMaterials: (document: string, signal: AbortSignal) => Promise<FabricAmount[]>;
  /** Rejects whatever is under way. */
  abstract close: () => Promise<void>;
}
