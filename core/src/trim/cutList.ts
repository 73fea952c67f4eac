import type { Box } from '../geometry/box';
import { fitPathData } from '../geometry/curveFit';
import { partsOf } from '../geometry/cuttable';
import type { Matrix } from '../geometry/matrix';
import { keptBounds } from '../geometry/neighbors';
import { regionArea, transformRegion, type Region } from '../geometry/region';
import type { Catalog } from '../quilt/catalog';
import type { PlacedPiece } from '../quilt/placedPieces';
import { bareRegionsOf, keptOutline, sortByShowing, type Surroundings } from '../quilt/showing';
import { exactOutlineOf, isCrumb, outlineOnQuilt, runsOffQuilt } from '../quilt/trimming';
import type { Design } from '../schema/design';
import { letterCode } from '../units/format';
import { asStage, type Work } from '../work';
import { partsThatShow, withoutHiddenCloth } from './hiddenCloth';

/** A piece smaller than this is easier to handle whole. */
const SMALL_PIECE_SQ_IN = 3;
/** Nearly twice that of the flattened outline, or its vertices would be taken for corners. */
const FITTING_TOLERANCE_IN = 0.0055;
/** Curves are fitted to an enlarged outline, so that rounding their numbers loses next to nothing. */
const FITTING_SCALE = 10;
/** No l or o, which read as digits after a number. */
const PART_LETTERS = 'abcdefghijkmnpqrstuvwxyz';

export interface CutOptions {
  /** Leaves the hidden cloth on pieces that partly show. */
  readonly wholeShapes?: boolean;
}

/** One piece of cloth as it is cut, in the quilt's inches and the right way round. */
export interface CutPiece {
  readonly placed: PlacedPiece;
  /** Its turn in the fusing order, from 1. The parts of a piece that trimming divides share one number. */
  readonly number: number;
  /** "12", or for such parts, "12a" and "12b". No two are alike. */
  readonly label: string;
  readonly outline: Region;
  readonly box: Box;
  /** False if it is the whole shape, as drawn. */
  readonly trimmed: boolean;
  /** Roughly what shows of it, if trimming happened to work that out. */
  readonly uncovered?: Region;
}

export interface CutList {
  /** In fusing order. */
  readonly pieces: readonly CutPiece[];
  /** Those that are not cut, since they are wholly covered or off the quilt. */
  readonly hidden: readonly PlacedPiece[];
  readonly outside: readonly PlacedPiece[];
}

interface Parts {
  readonly outlines: readonly Region[];
  readonly trimmed: boolean;
}

const leftToRight = (outlines: readonly Region[]): Parts => ({
  outlines: [...outlines].sort((a, b) => keptBounds(a).left - keptBounds(b).left),
  trimmed: true,
});

function withoutCrumbs(design: Design, parts: readonly Region[]): readonly Region[] {
  const kept = parts.filter(part => !isCrumb(design, part));
  return kept.length > 0 ? kept : parts;
}

function wholeShape(design: Design, placed: PlacedPiece): Parts {
  const onQuilt = runsOffQuilt(design, placed) ? outlineOnQuilt(design, placed) : [];
  if (onQuilt.length > 0) return leftToRight(partsOf(onQuilt));
  // The outline that is already at hand is too coarse for an enlarged piece, and needlessly fine for a much smaller one.
  const { scale } = placed.placement;
  return { outlines: [scale > 0.7 && scale <= 1 ? keptOutline(placed) : exactOutlineOf(placed)], trimmed: false };
}

function* trimmedShape(design: Design, surroundings: Surroundings): Work<Parts> {
  const { placed, above } = surroundings;
  const whole = wholeShape(design, placed);
  const mayTrim = above.length > 0 && regionArea(whole.outlines.flat()) >= SMALL_PIECE_SQ_IN;
  if (!mayTrim && whole.outlines.length === 1) return whole;
  yield;
  const showing = yield* bareRegionsOf(design, surroundings);
  if (!showing) return whole;
  const trimmed = mayTrim ? yield* withoutHiddenCloth(whole.outlines.flat(), showing) : undefined;
  if (!trimmed && whole.outlines.length === 1) return whole;
  const parts = trimmed ?? (yield* partsThatShow(whole.outlines, showing));
  return parts.length > 0 ? leftToRight(withoutCrumbs(design, parts)) : whole;
}

const trimmedShapes = new WeakMap<Surroundings, Parts>();

/**
 * The one source of the outlines in the templates, the cut files and Buy. After an edit, only the pieces that moved and
 * those under them are trimmed again. Pieces whose artwork is unknown are left out.
 */
export function* cutListOf(design: Design, catalog: Catalog, { wholeShapes }: CutOptions = {}): Work<CutList> {
  const { showing, hidden, outside } = yield* asStage(0, 0.2, sortByShowing(design, catalog));
  const pieces: CutPiece[] = [];
  let number = 0;
  for (const { placed, surroundings } of showing) {
    let parts = wholeShapes ? wholeShape(design, placed) : trimmedShapes.get(surroundings);
    if (!parts) trimmedShapes.set(surroundings, (parts = yield* trimmedShape(design, surroundings)));
    const { outlines, trimmed } = parts;
    const uncovered = outlines.length === 1 ? surroundings.uncovered : undefined;
    number += 1;
    outlines.forEach((outline, index) => {
      const label = `${number}${outlines.length > 1 ? letterCode(index, PART_LETTERS) : ''}`;
      pieces.push({ placed, number, label, outline, box: keptBounds(outline), trimmed, uncovered });
    });
    yield 0.2 + (0.8 * number) / showing.length;
  }
  return { pieces, hidden, outside };
}

/** Absolute M/L/C/Z commands, and the matrix that takes them to their place. Reading and writing them is slow. */
export interface Curves {
  readonly pathData: string;
  readonly matrix: Matrix;
}

/** A piece's outline on the quilt as smooth curves, which a blade follows better than short lines. */
export function curvesOf({ placed, outline, trimmed }: CutPiece): Curves {
  if (!trimmed) return { pathData: placed.piece.pathData, matrix: placed.matrix };
  const enlarged = transformRegion(outline, [FITTING_SCALE, 0, 0, FITTING_SCALE, 0, 0]);
  return {
    pathData: fitPathData(enlarged, FITTING_TOLERANCE_IN * FITTING_SCALE),
    matrix: [1 / FITTING_SCALE, 0, 0, 1 / FITTING_SCALE, 0, 0],
  };
}
