import { LimitError, placedPieces, sumOf, type Catalog, type Design } from '@pressleaf/core';
import type { Paper } from '@pressleaf/core/api';
import { patchMeasurer, type Materials } from '@pressleaf/core/yardage';
import { hasFabric, type FabricLine } from './artwork';
import { draftFusingGuide } from './layout/fusingGuide';
import { windowOf } from './layout/paper';
import { tileDrawing, type TiledSheet } from './layout/tiling';
import { layOutTracingGuide, type TracingPage } from './layout/tracingGuide';
import { patternPieces, type PatternPieces } from './pieces/patternPieces';
import { stackPieces, type StackedPiece } from './pieces/stack';

/** Twenty reams. The editor allows thousands of quilt-sized pieces, whose pages would not fit in memory. */
const MOST_TEMPLATE_PAGES = 10_000;

/** Everything that a pattern says, before any of it is drawn. */
export interface Plan extends PatternPieces {
  readonly design: Design;
  readonly paper: Paper;
  readonly lines: readonly FabricLine[];
  readonly onQuilt: readonly StackedPiece[];
  readonly tracing: readonly TracingPage[];
  readonly fusing: TiledSheet;
}

export function requirePrintableSize(design: Design, catalog: Catalog, paper: Paper): void {
  const { widthIn, heightIn } = windowOf(paper);
  const patches = placedPieces(design, catalog).map(patchMeasurer(design));
  const area = sumOf(patches, patch => (patch ? patch.widthIn * patch.heightIn : 0));
  if (area / (widthIn * heightIn) > MOST_TEMPLATE_PAGES) {
    const limit = MOST_TEMPLATE_PAGES.toLocaleString('en-US');
    throw new LimitError(`A pattern holds at most ${limit} pages of templates. Remove or shrink some large pieces.`);
  }
}

export function planPattern(
  design: Design,
  catalog: Catalog,
  materials: Materials,
  paper: Paper,
  onProgress: (done: number) => void,
): Plan {
  const lines = materials.lines.filter(hasFabric);
  const { onQuilt, offQuilt } = patternPieces(design, catalog);
  const stack = stackPieces(design, onQuilt);
  onProgress(0.6);
  const tracing = layOutTracingGuide(stack.pieces, lines, windowOf(paper));
  onProgress(0.8);
  const { drawing, grid } = draftFusingGuide(design, stack, windowOf(paper));
  const fusing = tileDrawing(drawing, grid);
  onProgress(1);
  return { design, paper, lines, onQuilt: stack.pieces, offQuilt, tracing, fusing };
}
