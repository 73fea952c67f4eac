import {
  boxArea,
  cutListOf,
  isOffQuilt,
  LimitError,
  placedPieces,
  quiltBox,
  runWhole,
  sumOf,
  type Catalog,
  type CutList,
  type CutOptions,
  type Design,
} from '@pressleaf/core';
import type { Paper } from '@pressleaf/core/api';
import { materialsFor, type Materials } from '@pressleaf/core/yardage';
import { hasLook, requireArtwork, type FabricLine } from './artwork';
import { draftFusingGuide } from './layout/fusingGuide';
import { windowOf } from './layout/paper';
import { tileDrawing, type TiledSheet } from './layout/tiling';
import { layOutTracingGuide, type TracingPage } from './layout/tracingGuide';
import { stackPieces, type StackedPiece } from './pieces/stack';

/** Twenty reams. The editor allows thousands of quilt-sized pieces, whose pages would not fit in memory. */
const MOST_TEMPLATE_PAGES = 10_000;

export interface PlanRequest extends CutOptions {
  readonly design: Design;
  readonly catalog: Catalog;
  readonly paper: Paper;
}

/** Everything that a pattern says, before any of it is drawn. */
export interface Plan extends CutList, Required<CutOptions> {
  readonly design: Design;
  readonly paper: Paper;
  readonly materials: Materials;
  readonly lines: readonly FabricLine[];
  readonly pieces: readonly StackedPiece[];
  readonly tracing: readonly TracingPage[];
  readonly fusing: TiledSheet;
}

function requirePrintableSize({ design, catalog, paper }: PlanRequest): void {
  const { widthIn, heightIn } = windowOf(paper);
  const onQuilt = placedPieces(design, catalog).filter(placed => !isOffQuilt(design, placed));
  const area = sumOf(onQuilt, ({ bounds }) => Math.min(boxArea(bounds), boxArea(quiltBox(design))));
  if (area / (widthIn * heightIn) > MOST_TEMPLATE_PAGES) {
    const limit = MOST_TEMPLATE_PAGES.toLocaleString('en-US');
    throw new LimitError(`A pattern holds at most ${limit} pages of templates. Remove or shrink some large pieces.`);
  }
}

/** Throws `MissingArtworkError` or `LimitError`, both with a message fit to show. */
export function planPattern(request: PlanRequest, onProgress?: (done: number) => void): Plan {
  const { design, catalog, paper, wholeShapes = false } = request;
  requireArtwork(design, catalog);
  requirePrintableSize(request);
  const cutList = runWhole(cutListOf(design, catalog, { wholeShapes }));
  const materials = runWhole(materialsFor(design, catalog, cutList));
  const lines = materials.lines.filter(hasLook);
  onProgress?.(0.4);
  const stack = stackPieces(design, cutList.pieces);
  onProgress?.(0.6);
  const tracing = layOutTracingGuide(stack.pieces, lines, windowOf(paper));
  onProgress?.(0.8);
  const { drawing, grid } = draftFusingGuide(design, stack, windowOf(paper));
  const fusing = tileDrawing(drawing, grid);
  onProgress?.(1);
  return { ...cutList, design, paper, wholeShapes, materials, lines, pieces: stack.pieces, tracing, fusing };
}
