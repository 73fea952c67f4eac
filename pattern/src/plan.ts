import {
  boxHeight,
  boxWidth,
  cutListOf,
  LimitError,
  runWhole,
  type Catalog,
  type CutList,
  type CutOptions,
  type Design,
  type Size,
} from '@pressleaf/core';
import type { Paper } from '@pressleaf/core/api';
import { materialsFor, type Materials } from '@pressleaf/core/yardage';
import { requireArtwork } from './artwork';
import { hasLook, lineOf, type FabricLine } from './fabricLines';
import { draftFusingGuide, tileFusingGuide } from './layout/fusingGuide';
import { windowOf } from './layout/paper';
import { layOutPlacementSheets, type PlacementPage } from './layout/placementSheets';
import type { TracingPage } from './layout/templatePage';
import type { TiledSheet } from './layout/tiling';
import { layOutTracingGuide } from './layout/tracingGuide';
import { pieceRuns, type PieceRun } from './pieces/pieceRuns';
import { rectangleSizeOf } from './pieces/rectangles';
import { stackPieces, type Stack, type StackedPiece } from './pieces/stack';
import { unitsOf } from './pieces/units';
import { refusalOf } from './workload';

export interface PlanRequest extends CutOptions {
  readonly design: Design;
  readonly catalog: Catalog;
  readonly paper: Paper;
}

/** What is cut, and from what. */
export interface PiecePlan extends Stack, Omit<CutList, 'pieces'>, Required<CutOptions> {
  readonly design: Design;
  readonly paper: Paper;
  readonly materials: Materials;
  readonly lines: readonly FabricLine[];
  /** Plain rectangles larger than a page, which are given as measurements and have no template. */
  readonly rectangles: ReadonlyMap<StackedPiece, Size>;
}

/** Everything that a pattern says, before any of it is drawn. */
export interface Plan extends PiecePlan {
  readonly runs: readonly PieceRun[];
  readonly tracing: readonly TracingPage[];
  readonly placement: readonly PlacementPage[];
  /** It has no tiles if the quilt has no appliqué. */
  readonly fusing: TiledSheet;
}

function largeRectangles({ pieces }: Stack, lines: readonly FabricLine[], paper: Paper): Map<StackedPiece, Size> {
  const page = windowOf(paper);
  const fitsPage = (...sides: number[]): boolean =>
    Math.min(...sides) <= page.widthIn && Math.max(...sides) <= page.heightIn;
  const rectangles = new Map<StackedPiece, Size>();
  for (const piece of pieces.filter(({ box }) => !fitsPage(boxWidth(box), boxHeight(box)))) {
    const size = rectangleSizeOf(piece, lineOf(piece, lines).look.directional === true);
    if (size && !fitsPage(size.widthIn, size.heightIn)) rectangles.set(piece, size);
  }
  return rectangles;
}

/** Throws `MissingArtworkError` or `LimitError`, both with a message fit to show. */
export function planPieces(request: PlanRequest, onProgress?: (done: number) => void): PiecePlan {
  const { design, catalog, paper, wholeShapes = false } = request;
  requireArtwork(design, catalog);
  const refusal = refusalOf(design, catalog);
  if (refusal) throw new LimitError(refusal);

  const cutList = runWhole(cutListOf(design, catalog, { wholeShapes }), done => onProgress?.(0.8 * done));
  const materials = runWhole(materialsFor(design, catalog, cutList));
  const stack = stackPieces(design, cutList.pieces);
  const lines = materials.lines.filter(hasLook);
  const rectangles = largeRectangles(stack, lines, paper);
  onProgress?.(1);
  return { ...cutList, ...stack, design, paper, wholeShapes, materials, lines, rectangles };
}

export function planPages(plan: PiecePlan, catalog: Catalog, onProgress?: (done: number) => void): Plan {
  const { design, pieces, rectangles, lines, wholeShapes } = plan;
  const window = windowOf(plan.paper);
  const tracing = layOutTracingGuide(
    pieces.filter(piece => !rectangles.has(piece)),
    lines,
    window,
  );
  onProgress?.(0.7);
  const runs = pieceRuns(design, pieces);
  const placement = layOutPlacementSheets(unitsOf(design, catalog, runs, wholeShapes), window);
  onProgress?.(0.85);
  const guide = tileFusingGuide(draftFusingGuide(design, plan, window));
  onProgress?.(1);
  return { ...plan, runs, tracing, placement, fusing: pieces.length > 0 ? guide : { ...guide, tiles: [] } };
}

/** Throws as `planPieces` does. */
export const planPattern = (request: PlanRequest): Plan => planPages(planPieces(request), request.catalog);
